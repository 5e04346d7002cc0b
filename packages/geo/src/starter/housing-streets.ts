/**
 * The streets of public housing, town by town. Each row is one or more names (see `readNames`) and
 * the middle of the flats on them.
 */
export const HOUSING_STREETS = `
Ang Mo Kio Avenue 1 | 3650,8440
Ang Mo Kio Avenue 2 | 3730,8345
Ang Mo Kio Avenue 3 | 3690,8480
Ang Mo Kio Avenue 4 | 3760,8385
Ang Mo Kio Avenue 5 | 3770,8460
Ang Mo Kio Avenue 6 | 3740,8450
Ang Mo Kio Avenue 8 | 3710,8490
Ang Mo Kio Avenue 9 | 3835,8410
Ang Mo Kio Avenue 10 | 3670,8560
Ang Mo Kio Street {11,12,13} | 3715,8390
Ang Mo Kio Street {21,22,23} | 3675,8385
Ang Mo Kio Street {31,32} | 3645,8490
Ang Mo Kio Street {41,42,43,44} | 3660,8560
Ang Mo Kio Street {51,52,53,54} | 3725,8520
Ang Mo Kio Street {61,62,63,64,65} | 3820,8440
Ang Mo Kio Central {1,2,3} | 3710,8465

Bedok Central | 3255,9330
Bedok North Avenue 1 | 3280,9270
Bedok North Avenue {2,3} | 3290,9340
Bedok North Avenue 4; Bedok North Street {4,5} | 3335,9420
Bedok North Road | 3310,9330
Bedok North Street {1,2} | 3275,9330
Bedok North Street 3 | 3325,9270
Bedok Reservoir Road | 3345,9190
Bedok Reservoir Crescent | 3360,9230
Bedok Reservoir View | 3370,9360
Bedok South Avenue 1 | 3210,9330
Bedok South Avenue 2; Bedok South Road | 3210,9390
Bedok South Avenue 3 | 3200,9440
New Upper Changi Road | 3245,9340
Chai Chee {Avenue,Drive,Lane,Road,Street} | 3255,9230
Jalan Damai; Jalan Tenaga | 3320,9080
Lengkong Tiga | 3245,9110

Bishan Street {11,12,13} | 3470,8510
Bishan Street {14,15}; Bishan Place | 3515,8510
Bishan Street {21,22,23,24} | 3575,8460
Bright Hill Drive; Sin Ming {Avenue,Drive,Lane,Walk} | 3620,8340
Sin Ming Road; Shunfu Road | 3530,8380

Bukit Batok Central; Bukit Batok Central Link | 3510,7490
Bukit Batok East Avenue {2,3,4,5} | 3490,7570
Bukit Batok East Avenue 6 | 3420,7600
Bukit Batok Street 11 | 3490,7430
Bukit Batok Street {21,22,23,24,25} | 3430,7550
Bukit Batok Street {31,32,33,34} | 3600,7490
Bukit Batok Street 41 | 3560,7380
Bukit Batok Street {51,52} | 3550,7530
Bukit Batok West Avenue {2,4,7} | 3620,7450
Bukit Batok West Avenue 5 | 3590,7480
Bukit Batok West Avenue {6,8,9} | 3500,7420

Bukit Merah Central; Bukit Merah View | 2840,8200
Bukit Merah Lane {1,2,3,4} | 2860,8040
Jalan Bukit Merah | 2810,8230
Beo Crescent; Jalan Bukit Ho Swee; Taman Ho Swee; Bukit Ho Swee {Crescent,Link}; Jalan Klinik | 2880,8290
Havelock Road; Indus Road; Delta Avenue; Ganges Avenue | 2905,8280
Boon Tiong Road; Kim Tian {Place,Road}; Jalan Membina | 2840,8280
Kim Pong Road; Kim Cheng Street; Lim Liak Street; Moh Guan Terrace; Seng Poh {Lane,Road}; Tiong Poh Road | 2845,8320
Chay Yan Street; Eng Hoon Street; Eng Watt Street; Guan Chuan Street; Yong Siak Street | 2835,8320
Tiong Bahru Road | 2870,8240
Henderson {Crescent,Road} | 2860,8200
Redhill {Close,Lane,Road} | 2875,8175
Lengkok Bahru; Hoy Fatt Road; Jalan Rumah Tinggi | 2880,8110
Depot Road | 2810,8090
Bukit Purmei Road; Bukit Purmei Avenue; Lower Delta Road | 2740,8260
Kampong Bahru Road; Silat Avenue | 2765,8310
Telok Blangah {Crescent,Rise,Way} | 2750,8200
Telok Blangah {Drive,Heights}; Telok Blangah Street {31,32} | 2745,8090
Everton Park; Spottiswoode Park Road; Cantonment {Close,Road} | 2765,8395

Bangkit Road; Pending Road | 3780,7720
Bukit Panjang Ring Road | 3830,7680
Fajar Road; Saujana Road | 3830,7700
Gangsa Road; Petir Road; Lompang Road; Jelebu Road | 3770,7670
Jelapang Road; Segar Road | 3870,7690
Senja {Close,Link,Road,Way} | 3850,7610
Cashew Road | 3720,7700

Toh Yi Drive | 3390,7735
Empress Road; Queen's Road; Farrer Road | 3170,8070

Bain Street; Queen Street; Waterloo Street | 2985,8530
Selegie Road; Short Street | 3025,8505
Buffalo Road; Chander Road; Klang Lane; Veerasamy Road; Rowell Road; Kelantan Road | 3075,8535
Chin Swee Road; Jalan Kukoh; Jalan Minyak; York Hill | 2870,8395
Upper Cross Street; New Market Road; Park Crescent; Smith Street | 2845,8435
Banda Street; Sago Lane; Kreta Ayer Road | 2810,8430
Tanjong Pagar Plaza | 2765,8428

Choa Chu Kang Avenue {1,2,3,4}; Choa Chu Kang Central | 3800,7420
Choa Chu Kang Avenue {5,7} | 3790,7370
Choa Chu Kang Loop | 3840,7455
Choa Chu Kang Crescent; Choa Chu Kang North 7 | 4015,7490
Choa Chu Kang Drive; Choa Chu Kang North {5,6} | 3960,7470
Choa Chu Kang Street {51,52,53,54} | 3925,7450
Choa Chu Kang Street {62,64} | 3985,7470
Keat Hong {Close,Link} | 3760,7460
Teck Whye {Avenue,Crescent,Lane}; Jalan Teck Whye | 3805,7535

Clementi Avenue 1 | 3090,7690
Clementi Avenue {2,3} | 3130,7640
Clementi Avenue {4,5,6} | 3185,7650
Clementi Street {11,12,13,14} | 3225,7700
Clementi West Street {1,2} | 3030,7640
Commonwealth Avenue West | 3110,7720
West Coast {Drive,Road} | 3110,7590

Aljunied {Crescent,Road}; Aljunied Avenue {1,2,3,4,5} | 3200,8840
Geylang East Avenue {1,2,3}; Geylang East Central | 3180,8870
Balam Road; Circuit Road; Pipit Road; Paya Lebar Way | 3260,8860
Cassia Crescent; Dakota Crescent; Pine Close; Old Airport Road; Jalan {Satu,Dua,Tiga,Empat} | 3085,8850
Jalan Batu; Kampong Arang Road; Kampong Kayu Road | 3020,8830
Eunos Crescent; Eunos Road {2,5,8} | 3210,9020
Geylang Serai; Haig Road | 3140,8970
Sims {Drive,Place} | 3170,8790
Ubi Avenue 1 | 3280,9020

Hougang Avenue 1; Lorong Ah Soo | 3540,8870
Hougang Avenue {2,9} | 3700,8820
Hougang Avenue 3 | 3590,8910
Hougang Avenue {4,6,8,10}; Hougang Central | 3740,8900
Hougang Avenue {5,7} | 3670,8950
Hougang Street 11; Lorong Lew Lian | 3510,8790
Hougang Street {21,22} | 3590,8880
Hougang Street {31,32} | 3640,8920
Hougang Street {51,52,61} | 3780,8880
Hougang Street {91,92,93} | 3760,8810
Buangkok {Crescent,Green,Link} | 3820,8820
Upper Serangoon {Crescent,View} | 3760,9020
Upper Serangoon Road | 3690,8950

Jurong East Avenue 1; Jurong East Street {31,32} | 3460,7320
Jurong East Street {11,12,13}; Jurong Gateway Road | 3360,7390
Jurong East Street {21,24} | 3400,7420
Toh Guan Road | 3400,7460
Teban Gardens {Crescent,Road}; Pandan Gardens | 3210,7420

Boon Lay {Avenue,Drive,Place} | 3465,7120
Corporation Drive; Ho Ching Road; Kang Ching Road; Tah Ching Road; Tao Ching Road; Hu Ching Road | 3360,7230
Yung {An,Ho,Kuang,Loh,Ping,Sheng} Road; Yuan Ching Road | 3290,7220
Jurong West Avenue 1; Jurong West Street {41,42} | 3510,7220
Jurong West Street {51,52} | 3480,7180
Jurong West Avenue 3; Jurong West Street {23,24,25} | 3520,7040
Jurong West Avenue 5; Jurong West Street {71,72,73,74,75} | 3470,6990
Jurong West Central {1,3} | 3430,7070
Jurong West Street {61,62,63,64,65} | 3395,7010
Jurong West Street {81,82} | 3480,6950
Jurong West Street {91,92,93} | 3400,6890

Beach Road; Crawford Lane; Jalan Sultan | 3040,8620
North Bridge Road | 3030,8600
French Road; King George's Avenue; Jellicoe Road; Maude Road; Jalan Berseh | 3080,8605
Bendemeer Road; Boon Keng Road; Whampoa {East,South,West} | 3195,8635
Upper Boon Keng Road; Lorong {1,3} Geylang | 3140,8720
Geylang Bahru; Kallang Bahru | 3215,8700
Jalan {Bahagia,Tenteram,Dusun,Rajah,Ma'mor}; Kim Keat Road; Lorong Limau; Whampoa {Drive,Road} | 3255,8560
Ah Hood Road | 3280,8470
McNair Road; Towner Road; Saint George's {Lane,Road} | 3225,8610
Cambridge Road; Dorset Road; Owen Road; Kent Road; Gloucester Road; Farrer Park Road; Race Course Road; Tessensohn Road | 3135,8510

Marine {Crescent,Drive,Terrace}; Marine Parade Central | 3040,9120

Changi Village Road | 3890,9875
Elias Road; Pasir Ris Drive 10; Pasir Ris Street {71,72} | 3780,9380
Pasir Ris Drive {1,3}; Pasir Ris Central | 3730,9480
Pasir Ris Drive {2,4,6}; Pasir Ris Street 41 | 3720,9580
Pasir Ris Street {11,12,13,21} | 3655,9610
Pasir Ris Street {51,52,53} | 3720,9450

Edgedale Plains; Edgefield Plains; Punggol East | 3980,9120
Punggol {Central,Field,Place,Road,Walk}; Punggol Field Walk | 4010,9060
Punggol Drive | 4040,9120
Punggol Way; Sumang {Crescent,Lane,Link,Walk} | 4050,8970
Northshore {Crescent,Drive,Link,Walk} | 4160,9030

Commonwealth {Avenue,Close,Crescent,Drive}; Tanglin Halt Road; Queensway | 3030,7990
Dawson Road; Margaret Drive; Strathmore Avenue; Clarence Lane | 2945,8100
Mei Chin Road; Mei Ling Street; Stirling Road; Queen's Close | 2940,8030
Dover {Crescent,Road}; Dover Close East | 3040,7830
Ghim Moh {Link,Road} | 3100,7870
Holland {Avenue,Close,Drive} | 3085,7940

Admiralty {Drive,Link}; Sembawang {Close,Drive,Vista}; Canberra Road | 4510,8180
Montreal {Drive,Link}; Wellington Circle | 4515,8240
Sembawang Crescent | 4440,8180
Canberra {Crescent,Drive,Link,Street,View,Walk,Way} | 4470,8300

Anchorvale {Crescent,Drive,Lane,Link,Road,Street,Walk} | 3940,8880
Compassvale {Bow,Lane,Link} | 3840,8950
Compassvale {Crescent,Drive,Road,Street,Walk}; Sengkang Central | 3920,8970
Fernvale {Close,Crescent,Lane,Link,Road,Street}; Sengkang West {Avenue,Road,Way}; Jalan Kayu | 3930,8760
Rivervale {Close,Crescent,Drive,Link,Street,Walk} | 3880,9040
Sengkang East {Avenue,Road,Way} | 3900,8950

Serangoon Avenue {1,2,3,4}; Serangoon Central; Serangoon Central Drive | 3520,8710
Serangoon North Avenue {1,2,3,4,5,6} | 3720,8730

Simei {Lane,Road}; Simei Street {1,2,3,4,5,6} | 3440,9540
Tampines Avenue {1,3,4,8} | 3490,9340
Tampines Avenue 5; Tampines Central {1,2,3,4,5,6,7,8} | 3545,9410
Tampines Avenue {2,7} | 3540,9550
Tampines Avenue 9 | 3600,9480
Tampines Street {11,12} | 3460,9460
Tampines Street {21,22,23,24} | 3520,9510
Tampines Street {31,32,33,34} | 3530,9590
Tampines Street {41,42,43,44,45} | 3595,9530
Tampines Street {61,62,64}; Tampines North Drive {1,2} | 3650,9380
Tampines Street {71,72,73} | 3570,9350
Tampines Street {81,82,83,84} | 3510,9340
Tampines Street {85,86} | 3530,9280
Tampines Street {91,92,93,94,96} | 3450,9380

Plantation Crescent; Tengah {Drive,Boulevard}; Tengah Garden {Avenue,Walk} | 3580,7320

Lorong {1,1A,2,3} Toa Payoh; Toa Payoh {Central,North,Rise} | 3370,8465
Lorong {4,5,6} Toa Payoh | 3355,8520
Lorong {7,8} Toa Payoh; Toa Payoh East; Kim Keat {Avenue,Link} | 3345,8570
Potong Pasir Avenue {1,2,3} | 3340,8660
Alkaff Crescent; Bidadari Park Drive; Woodleigh Link | 3370,8730
Joo Seng Road; Upper Aljunied {Lane,Road} | 3350,8790

Admiralty Road; Marsiling {Crescent,Drive,Lane,Road}; Woodlands Centre Road | 4420,7760
Marsiling {Grove,Rise}; Woodlands Street {11,12,13} | 4365,7800
Champions Way; Woodlands Avenue 1 | 4305,7850
Woodlands Avenue 3; Woodlands Street {31,32,41} | 4305,7760
Woodlands Avenue {4,5}; Woodlands Drive {14,17,42,43,44,53} | 4325,7930
Woodlands Avenue 6; Woodlands Ring Road; Woodlands Drive {15,16,40,50,52} | 4360,7980
Woodlands Drive {60,61,62,63,64,65,70,71,72,73,75} | 4410,8020
Woodlands {Circle,Crescent,Rise} | 4450,8020
Woodlands Avenue 9; Woodlands Street {81,82,83} | 4420,7900

Yishun Avenue {2,3,4}; Yishun Central; Yishun Central 1; Yishun Ring Road | 4260,8370
Yishun Avenue 5; Yishun Street 11 | 4315,8310
Yishun Avenue {6,11}; Yishun Street {31,41,42,43,44} | 4260,8460
Yishun Avenue {7,9}; Yishun Street {20,21,22,23} | 4350,8380
Yishun Avenue 1; Yishun Street {51,52} | 4165,8430
Yishun Street 61 | 4210,8370
Yishun Street {71,72} | 4260,8290
Yishun Street 81 | 4145,8350
`;
