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

/** Estates of houses and factories, whose roads all bear the estate's name. */
export const ESTATES = `
Ang Mo Kio Industrial Park | 3750,8620
Begonia | 3870,8620
Belmont | 3150,7990
Benoi | 3200,6800
Binjai | 3390,7850
Braddell Heights | 3470,8650
Burghley | 3610,8670
Cairnhill | 3070,8380
Caldecott | 3370,8370
Cashew | 3720,7660
Chancery | 3220,8340
Changi North | 3520,9700
Changi South | 3320,9640
Chartwell | 3620,8640
Chestnut | 3690,7710
Chiltern | 3490,8660
Chuan | 3560,8660
Chwee Chian | 2790,7890
Cluny | 3190,8160
Coronation | 3230,8040
Countryside | 3880,8350
Dairy Farm | 3650,7740
Defu | 3560,8970
Duchess | 3250,8050
Eastwood | 3220,9540
Emerald Hill | 3035,8390
Eng Kong | 3380,7680
Eng Neo | 3360,8040
Eunos | 3220,9030
Faber | 3220,7560
Fidelio | 3170,9250
Florence | 3660,8870
Frankel | 3150,9190
Gerald | 3890,8690
Greenleaf | 3230,7860
Greenwood | 3320,8070
Gul | 3140,6700
Highland | 3570,8800
Hillcrest | 3310,8080
Hillview | 3600,7630
Hindhede | 3470,7750
Holland Grove | 3150,7820
Hume | 3550,7680
Jervois | 2950,8200
Joo Koon | 3270,6750
Kasau | 4200,7590
Kembangan | 3210,9130
Kew | 3190,9480
Kheam Hock | 3270,8190
King Albert Park | 3340,7810
Kingsmead | 3210,8020
Kismis | 3370,7710
Kovan | 3610,8840
Kranji | 4300,7540
Leedon | 3150,8010
Lentor | 3860,8330
Leonie Hill | 2980,8330
Li Hwan | 3560,8620
Limau | 3250,9470
Lok Yang | 3250,6870
Lucky Heights | 3170,9360
MacPherson | 3290,8840
Marymount | 3510,8400
Mayflower | 3720,8350
Meng Suan | 4020,8170
Merryn | 3240,8270
Mimosa | 3840,8610
Mount Sinai | 3150,7850
Namly | 3240,7970
Nassim | 3090,8230
Neram | 3850,8660
Newton | 3130,8390
Neythal | 3260,7030
Nim | 3830,8630
Oei Tiong Ham Park | 3150,7930
Opera Estate | 3190,9230
Oxley | 2970,8420
Pandan | 3100,7490
Parry | 3620,8770
Paya Lebar | 3350,8880
Penjuru | 3110,7350
Poh Huat | 3680,8800
Potong Pasir | 3330,8680
Rosyth | 3610,8750
Saraca | 3840,8620
Senoko | 4600,8040
Sennett | 3170,9390
Sian Tuan | 3370,7890
Sommerville | 3450,8690
Springleaf | 3980,8210
Springside | 4040,8200
Sunrise | 3830,8570
Sunset Way | 3250,7700
Tagore | 3860,8270
Tai Hwan | 3580,8590
Tai Keng | 3460,8840
Tai Seng | 3380,8900
Tanah Merah | 3270,9460
Tanjong Rhu | 2970,8750
Tavistock | 3700,8660
Telok Kurau | 3140,9110
Thomson Hills | 3740,8300
Toh Tuck | 3390,7660
Tuas South | 2950,6280
Tuas View | 3000,6300
Watten | 3300,8100
Westwood | 3520,7010
Windsor Park | 3570,8260
Woo Mon Chew | 3150,9280
Woodgrove | 4290,7810
Woodlands Industrial Park | 4500,7950
Yunnan | 3390,6920
`;
