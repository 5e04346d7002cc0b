// Each row is a name and a position, then a street address and a postal code if it has them.

export const MALLS = `
ION Orchard | 3040,8319 | 2 Orchard Turn | 238801
Ngee Ann City | 3025,8345 | 391 Orchard Road | 238872
Wisma Atria | 3037,8333 | 435 Orchard Road | 238877
Paragon | 3038,8357 | 290 Orchard Road | 238859
Lucky Plaza | 3045,8340 | 304 Orchard Road | 238863
Far East Plaza | 3072,8338 | 14 Scotts Road | 228213
313@somerset | 3010,8385 | 313 Orchard Road | 238895
Plaza Singapura | 3007,8450 | 68 Orchard Road | 238839
Tanglin Mall | 3049,8238 | 163 Tanglin Road | 247933
Great World | 2935,8320 | 1 Kim Seng Promenade | 237994
Raffles City | 2939,8532 | 252 North Bridge Road | 179103
Funan | 2913,8500 | 107 North Bridge Road | 179105
Suntec City | 2950,8585 | 3 Temasek Boulevard | 038983
Marina Square | 2912,8577 | 6 Raffles Boulevard | 039594
Bugis Junction | 2993,8555 | 200 Victoria Street | 188021
Sim Lim Square | 3030,8530 | 1 Rochor Canal Road | 188504
Mustafa Centre | 3100,8554 | 145 Syed Alwi Road | 207704
City Square Mall | 3114,8566 | 180 Kitchener Road | 208539
Chinatown Point | 2853,8448 | 133 New Bridge Road | 059413
VivoCity | 2643,8222 | 1 HarbourFront Walk | 098585
Tiong Bahru Plaza | 2865,8272 | 302 Tiong Bahru Road | 168732
IKEA Alexandra | 2880,8060 | 317 Alexandra Road | 159965
The Star Vista | 3068,7884 | 1 Vista Exchange Green | 138617
The Clementi Mall | 3150,7644 | 3155 Commonwealth Avenue West | 129588
Jem | 3332,7433 | 50 Jurong Gateway Road | 608549
Westgate | 3342,7428 | 3 Gateway Drive | 608532
IMM | 3349,7468 | 2 Jurong East Street 21 | 609601
Jurong Point | 3397,7067 | 1 Jurong West Central 2 | 648886
West Mall | 3500,7492 | 1 Bukit Batok Central Link | 658713
Lot One | 3851,7450 | 21 Choa Chu Kang Avenue 4 | 689812
Hillion Mall | 3785,7632 | 17 Petir Road | 678278
Causeway Point | 4360,7860 | 1 Woodlands Square | 738099
Sun Plaza | 4482,8195 | 30 Sembawang Drive | 757713
Northpoint City | 4295,8360 | 930 Yishun Avenue 2 | 769098
AMK Hub | 3693,8484 | 53 Ang Mo Kio Avenue 3 | 569933
Junction 8 | 3504,8488 | 9 Bishan Place | 579837
Thomson Plaza | 3547,8309 | 301 Upper Thomson Road | 574408
United Square | 3172,8436 | 101 Thomson Road | 307591
NEX | 3507,8722 | 23 Serangoon Central | 556083
Hougang Mall | 3726,8938 | 90 Hougang Avenue 10 | 538766
Compass One | 3921,8950 | 1 Sengkang Square | 545078
The Seletar Mall | 3915,8760 | 33 Sengkang West Avenue | 797653
Waterway Point | 4065,9020 | 83 Punggol Central | 828761
White Sands | 3724,9497 | 1 Pasir Ris Central Street 3 | 518457
IKEA Tampines | 3740,9325 | 60 Tampines North Drive 2 | 528764
Tampines Mall | 3526,9448 | 4 Tampines Central 5 | 529510
Tampines 1 | 3543,9451 | 10 Tampines Central 1 | 529536
Eastpoint Mall | 3427,9530 | 3 Simei Street 6 | 528833
Changi City Point | 3342,9627 | 5 Changi Business Park Central 1 | 486038
Jewel Changi Airport | 3602,9898 | 78 Airport Boulevard | 819666
Bedok Mall | 3248,9293 | 311 New Upper Changi Road | 467360
Parkway Parade | 3013,9052 | 80 Marine Parade Road | 449269
PLQ Mall | 3176,8930 | 10 Paya Lebar Road | 409057
`;

export const HOSPITALS = `
Singapore General Hospital | 2795,8350 | Outram Road | 169608
National University Hospital | 2940,7832 | 5 Lower Kent Ridge Road | 119074
Tan Tock Seng Hospital | 3214,8458 | 11 Jalan Tan Tock Seng | 308433
KK Women's and Children's Hospital | 3106,8468 | 100 Bukit Timah Road | 229899
Changi General Hospital | 3404,9495 | 2 Simei Street 3 | 529889
Khoo Teck Puat Hospital | 4245,8385 | 90 Yishun Central | 768828
Ng Teng Fong General Hospital | 3337,7455 | 1 Jurong East Street 21 | 609606
Sengkang General Hospital | 3950,8932 | 110 Sengkang East Way | 544886
Alexandra Hospital | 2866,8012 | 378 Alexandra Road | 159964
Mount Elizabeth Hospital | 3053,8356 | 3 Mount Elizabeth | 228510
Gleneagles Hospital | 3074,8198 | 6A Napier Road | 258500
Raffles Hospital | 3011,8572 | 585 North Bridge Road | 188770
Mount Alvernia Hospital | 3417,8378 | 820 Thomson Road | 574623
Institute of Mental Health | 3815,8840 | 10 Buangkok View | 539747
`;

export const CAMPUSES = `
National University of Singapore (NUS) | 2966,7764 | 21 Lower Kent Ridge Road | 119077
Nanyang Technological University (NTU) | 3483,6831 | 50 Nanyang Avenue | 639798
Singapore Management University (SMU) | 2963,8502 | 81 Victoria Street | 188065
Singapore University of Technology and Design (SUTD) | 3413,9638 | 8 Somapah Road | 487372
Singapore University of Social Sciences (SUSS) | 3290,7760 | 463 Clementi Road | 599494
Singapore Polytechnic | 3098,7775 | 500 Dover Road | 139651
Ngee Ann Polytechnic | 3325,7745 | 535 Clementi Road | 599489
Temasek Polytechnic | 3455,9325 | 21 Tampines Avenue 1 | 529757
Nanyang Polytechnic | 3800,8490 | 180 Ang Mo Kio Avenue 8 | 569830
Republic Polytechnic | 4430,7850 | 9 Woodlands Avenue 9 | 738964
ITE College Central | 3780,8562 | 2 Ang Mo Kio Drive | 567720
ITE College East | 3355,9545 | 10 Simei Avenue | 486047
ITE College West | 3752,7522 | 1 Choa Chu Kang Grove | 688236
`;

export const LANDMARKS = `
One Raffles Quay | 2812,8519 | 1 Raffles Quay | 048583
One Raffles Place | 2844,8510 | 1 Raffles Place | 048616
Marina Bay Financial Centre | 2800,8542 | 8 Marina Boulevard | 018981
Marina Bay Sands | 2835,8605 | 10 Bayfront Avenue | 018956
Gardens by the Bay | 2816,8636 | 18 Marina Gardens Drive | 018953
Guoco Tower | 2770,8458 | 1 Wallich Street | 078881
Lau Pa Sat | 2806,8504 | 18 Raffles Quay | 048582
Maxwell Food Centre | 2803,8447 | 1 Kadayanallur Street | 069184
The Fullerton Hotel | 2862,8531 | 1 Fullerton Square | 049178
Raffles Hotel | 2949,8545 | 1 Beach Road | 189673
Esplanade Theatres on the Bay | 2898,8558 | 1 Esplanade Drive | 038981
National Gallery Singapore | 2903,8519 | 1 Saint Andrew's Road | 178957
National Museum of Singapore | 2967,8485 | 93 Stamford Road | 178897
National Library | 2976,8543 | 100 Victoria Street | 188064
Singapore Flyer | 2893,8631 | 30 Raffles Avenue | 039803
National Stadium | 3044,8743 | 1 Stadium Drive | 397629
ICA Building | 3058,8630 | 10 Kallang Road | 208718
HDB Hub | 3322,8485 | 480 Lorong 6 Toa Payoh | 310480
SingPost Centre | 3190,8947 | 10 Eunos Road 8 | 408600
Our Tampines Hub | 3530,9404 | 1 Tampines Walk | 528523
Singapore Expo | 3335,9595 | 1 Expo Drive | 486150
Changi Airport Terminal 1 | 3620,9903 | 80 Airport Boulevard | 819642
Changi Airport Terminal 2 | 3553,9893 | 60 Airport Boulevard | 819643
Changi Airport Terminal 3 | 3560,9865 | 65 Airport Boulevard | 819663
Changi Airport Terminal 4 | 3385,9832 | 10 Airport Boulevard | 819665
Changi Business Park | 3350,9660
Seletar Airport | 4130,8680
Downtown East | 3785,9550 | 1 Pasir Ris Close | 519599
East Coast Park | 3010,9120
Singapore Botanic Gardens | 3138,8159 | 1 Cluny Road | 259569
Singapore Zoo | 4043,7930 | 80 Mandai Lake Road | 729826
Sembawang Park | 4615,8365
Woodlands Checkpoint | 4450,7688 | 21 Woodlands Crossing | 738203
Science Centre Singapore | 3332,7358 | 15 Science Centre Road | 609081
International Business Park | 3275,7470
Fusionopolis | 2990,7875 | 1 Fusionopolis Way | 138632
Mapletree Business City | 2750,7990 | 10 Pasir Panjang Road | 117438
Resorts World Sentosa | 2565,8205 | 8 Sentosa Gateway | 098269
`;
