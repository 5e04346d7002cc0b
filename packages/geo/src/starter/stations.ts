/** MRT stations by line. An interchange stands under the first of its lines only. */
export const STATIONS = `
Jurong East | 3332,7422
Bukit Batok | 3490,7496
Bukit Gombak | 3587,7519
Choa Chu Kang | 3854,7443
Yew Tee | 3973,7474
Kranji | 4251,7620
Marsiling | 4326,7741
Woodlands | 4370,7865
Admiralty | 4406,8010
Sembawang | 4491,8201
Canberra | 4431,8297
Yishun | 4295,8350
Khatib | 4174,8330
Yio Chu Kang | 3817,8449
Ang Mo Kio | 3700,8495
Bishan | 3510,8485
Braddell | 3404,8468
Toa Payoh | 3327,8475
Novena | 3204,8438
Newton | 3127,8381
Orchard | 3040,8323
Somerset | 3003,8390
Dhoby Ghaut | 2990,8457
City Hall | 2931,8520
Raffles Place | 2840,8515
Marina Bay | 2763,8546
Marina South Pier | 2712,8633

Pasir Ris | 3730,9493
Tampines | 3533,9452
Simei | 3432,9533
Tanah Merah | 3272,9465
Bedok | 3240,9300
Kembangan | 3210,9129
Eunos | 3197,9030
Paya Lebar | 3178,8926
Aljunied | 3164,8829
Kallang | 3115,8714
Lavender | 3073,8630
Bugis | 3007,8560
Tanjong Pagar | 2765,8457
Outram Park | 2803,8395
Tiong Bahru | 2862,8270
Redhill | 2896,8168
Queenstown | 2945,8060
Commonwealth | 3025,7983
Buona Vista | 3072,7902
Dover | 3114,7786
Clementi | 3151,7652
Chinese Garden | 3424,7326
Lakeside | 3442,7210
Boon Lay | 3386,7060
Pioneer | 3376,6974
Joo Koon | 3277,6783
Gul Circle | 3195,6605
Tuas Crescent | 3210,6491
Tuas West Road | 3300,6397
Tuas Link | 3404,6368
Expo | 3350,9615
Changi Airport | 3574,9885

HarbourFront | 2653,8215
Chinatown | 2845,8440
Clarke Quay | 2885,8466
Little India | 3068,8494
Farrer Park | 3124,8542
Boon Keng | 3194,8617
Potong Pasir | 3313,8690
Woodleigh | 3392,8708
Serangoon | 3498,8736
Kovan | 3602,8851
Hougang | 3713,8924
Buangkok | 3829,8931
Sengkang | 3917,8955
Punggol | 4052,9024
Punggol Coast | 4150,9105

Bras Basah | 2969,8507
Esplanade | 2934,8554
Promenade | 2932,8610
Nicoll Highway | 2998,8636
Stadium | 3028,8753
Mountbatten | 3063,8825
Dakota | 3083,8886
MacPherson | 3266,8900
Tai Seng | 3357,8880
Bartley | 3428,8797
Lorong Chuan | 3516,8642
Marymount | 3490,8392
Caldecott | 3376,8395
Botanic Gardens | 3224,8153
Farrer Road | 3174,8075
Holland Village | 3118,7962
one-north | 2997,7874
Kent Ridge | 2935,7845
Haw Par Villa | 2825,7818
Pasir Panjang | 2762,7914
Labrador Park | 2722,8027
Telok Blangah | 2707,8098
Bayfront | 2819,8591

Bukit Panjang | 3790,7616
Cashew | 3693,7646
Hillview | 3624,7674
Beauty World | 3412,7758
King Albert Park | 3357,7832
Sixth Avenue | 3308,7972
Tan Kah Kee | 3260,8074
Stevens | 3200,8260
Rochor | 3038,8526
Downtown | 2794,8528
Telok Ayer | 2822,8486
Fort Canning | 2924,8443
Bencoolen | 2987,8502
Jalan Besar | 3052,8553
Bendemeer | 3137,8630
Geylang Bahru | 3213,8716
Mattar | 3269,8832
Ubi | 3300,8992
Kaki Bukit | 3350,9085
Bedok North | 3347,9180
Bedok Reservoir | 3366,9322
Tampines West | 3455,9384
Tampines East | 3562,9546
Upper Changi | 3417,9614

Woodlands North | 4483,7857
Woodlands South | 4274,7933
Springleaf | 3976,8180
Lentor | 3850,8360
Mayflower | 3715,8366
Bright Hill | 3633,8333
Upper Thomson | 3544,8329
Napier | 3068,8190
Orchard Boulevard | 3024,8240
Great World | 2935,8320
Havelock | 2884,8336
Maxwell | 2805,8440
Shenton Way | 2777,8505
Gardens by the Bay | 2790,8680
Tanjong Rhu | 2970,8735
Katong Park | 2978,8855
Tanjong Katong | 2994,8974
Marine Parade | 3028,9055
Marine Terrace | 3067,9153
Siglap | 3100,9300
Bayshore | 3130,9420
`;
