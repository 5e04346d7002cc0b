export const TOWNS = `
Ang Mo Kio | 3700,8460
Bedok | 3250,9300
Bishan | 3520,8490
Bukit Batok | 3500,7510
Bukit Merah | 2830,8200
Bukit Panjang | 3790,7690
Bukit Timah | 3300,7950
Changi | 3560,9800
Choa Chu Kang | 3850,7450
Clementi | 3150,7650
Geylang | 3160,8860
Hougang | 3700,8900
Jurong East | 3340,7410
Jurong West | 3440,7080
Kallang | 3110,8680
Marine Parade | 3030,9070
Pasir Ris | 3730,9490
Punggol | 4040,9050
Queenstown | 2950,8030
Sembawang | 4490,8190
Sengkang | 3910,8940
Serangoon | 3540,8700
Tampines | 3530,9440
Tengah | 3620,7290
Toa Payoh | 3350,8500
Tuas | 3200,6450
Woodlands | 4370,7880
Yishun | 4290,8360
`;

export const NEIGHBOURHOODS = `
Balestier | 3250,8500
Boon Lay | 3450,7120
Changi Village | 3890,9875
Chinatown | 2830,8440
Dempsey Hill | 3040,8095
Holland Village | 3110,7955
Jalan Kayu | 3960,8730
Joo Chiat | 3120,9010
Jurong Island | 2680,6950
Kaki Bukit | 3360,9070
Kampong Glam | 3025,8590
Katong | 3050,9030
Lim Chu Kang | 4270,7100
Little India | 3075,8520
Loyang | 3730,9720
Mandai | 4120,7900
Marina Bay | 2800,8560
Novena | 3210,8430
Orchard | 3035,8340
Pasir Panjang | 2800,7850
Raffles Place | 2842,8512
River Valley | 2955,8350
Seletar | 4070,8690
Sentosa | 2510,8250
Sentosa Cove | 2470,8400
Serangoon Gardens | 3640,8660
Siglap | 3130,9240
Simei | 3430,9540
Sungei Kadut | 4150,7520
Taman Jurong | 3350,7210
Tanglin | 3060,8200
Tanjong Pagar | 2770,8440
Telok Blangah | 2740,8090
Tiong Bahru | 2850,8310
Ubi | 3290,8970
Upper Thomson | 3540,8330
West Coast | 3050,7630
`;
