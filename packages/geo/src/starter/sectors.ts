/**
 * The first two digits of a postal code, their middle, the area they cover and, where that is long
 * or wide, its outskirts. 74 is unused.
 */
export const SECTORS = `
01 | 2810,8560 | Marina Bay
02 | 2880,8760 | Marina East
03 | 2925,8585 | Marina Centre
04 | 2835,8510 | Raffles Place
05 | 2850,8450 | Chinatown
06 | 2800,8480 | Cecil Street
07 | 2760,8450 | Anson
08 | 2780,8410 | Tanjong Pagar
09 | 2600,8280 | HarbourFront and Sentosa | 2470,8400
10 | 2760,8120 | Telok Blangah
11 | 2840,7860 | Pasir Panjang | 2740,8020 2960,7720
12 | 3140,7630 | Clementi | 2980,7640
13 | 3030,7880 | Dover | 2960,7900
14 | 2970,8030 | Queenstown
15 | 2860,8170 | Bukit Merah
16 | 2850,8300 | Tiong Bahru
17 | 2920,8500 | City Hall
18 | 2995,8540 | Middle Road
19 | 3020,8600 | Kampong Glam
20 | 3090,8570 | Jalan Besar
21 | 3120,8530 | Farrer Park
22 | 3080,8380 | Cairnhill
23 | 2980,8370 | Orchard and River Valley
24 | 2990,8240 | Tanglin
25 | 3140,8230 | Nassim | 3180,8120
26 | 3200,8050 | Farrer Road | 3250,7950
27 | 3170,7900 | Holland | 3280,7880 3120,8050
28 | 3310,8040 | Dunearn | 3400,7930
29 | 3270,8320 | Mount Pleasant | 3400,8380
30 | 3190,8400 | Novena
31 | 3350,8500 | Toa Payoh
32 | 3240,8540 | Balestier
33 | 3170,8650 | Boon Keng
34 | 3310,8740 | MacPherson
35 | 3420,8680 | Potong Pasir and Braddell
36 | 3340,8800 | Aljunied
37 | 3260,8860 | Circuit Road
38 | 3150,8820 | Geylang
39 | 3100,8850 | Guillemard
40 | 3240,8980 | Ubi
41 | 3260,9100 | Kembangan
42 | 3110,9050 | Joo Chiat
43 | 3040,8930 | Tanjong Katong | 2980,8740
44 | 3050,9130 | Marine Parade
45 | 3160,9230 | Siglap
46 | 3240,9370 | Bedok | 3140,9400
47 | 3350,9220 | Bedok Reservoir
48 | 3330,9530 | Upper Changi | 3400,9620
49 | 3550,9720 | Changi North | 3200,9950
50 | 3660,9720 | Loyang | 3880,9870 3560,9660
51 | 3730,9490 | Pasir Ris
52 | 3520,9460 | Tampines
53 | 3620,8870 | Hougang | 3400,8850 3780,8900
54 | 3880,8930 | Sengkang | 3640,8780
55 | 3600,8680 | Serangoon | 3500,8680
56 | 3700,8470 | Ang Mo Kio
57 | 3540,8380 | Bishan | 3520,8500 3760,8280
58 | 3400,7740 | Upper Bukit Timah | 3360,7880 3560,7700
59 | 3350,7760 | Clementi Park | 3200,7750 3400,7620
60 | 3340,7400 | Jurong East | 3120,7450
61 | 3290,7190 | Taman Jurong | 3120,7150 3400,7220
62 | 3170,6900 | Pioneer | 3300,6720 2700,7000
63 | 3210,6450 | Tuas | 2800,6250 3200,6650
64 | 3460,7060 | Jurong West
65 | 3520,7500 | Bukit Batok | 3680,7520
66 | 3600,7630 | Hillview
67 | 3790,7680 | Bukit Panjang | 3680,7720 3950,7560
68 | 3880,7460 | Choa Chu Kang | 3780,7450
69 | 3750,7100 | Tengah | 3600,7300 3900,7000
70 | 3900,6950 | Western Water Catchment
71 | 4250,7130 | Lim Chu Kang | 4100,7000 4380,7250
72 | 4140,7540 | Sungei Kadut
73 | 4370,7900 | Woodlands | 4320,7580 4480,8000
75 | 4490,8200 | Sembawang | 4620,8020 4520,8400
76 | 4270,8370 | Yishun | 4100,8300
77 | 4020,8200 | Springleaf
78 | 3880,8300 | Lentor | 3850,8220
79 | 3960,8730 | Fernvale | 4120,8680
80 | 3860,8660 | Seletar Hills | 3850,8550
81 | 3580,9880 | Changi Airport | 3400,9900 3780,9980
82 | 4020,9080 | Punggol
91 | 3650,9920 | Changi Airport post office boxes
`;
