/** Well-known roads that the map does not draw. Each row is one or more names and their middle. */
export const OTHER_STREETS = `
Anson Road; Tanjong Pagar Road; Peck Seah Street; Tras Street; Enggor Street; Wallich Street | 2760,8450
Robinson Road; Cecil Street; McCallum Street; Maxwell Road; Boon Tat Street | 2795,8485
Amoy Street; Telok Ayer Street; Club Street; Ann Siang Road; China Street | 2815,8470
Battery Road; Chulia Street; Church Street; Market Street; Phillip Street; Raffles Quay; Boat Quay; Circular Road | 2845,8505
Marina View; Straits {Boulevard,View}; Central Boulevard; Marina Way | 2785,8530
South Bridge Road; Eu Tong Sen Street; Pagoda Street; Temple Street; Mosque Street; Hongkong Street; Carpenter Street | 2845,8450
Neil Road; Keong Saik Road; Duxton {Hill,Road}; Craig Road; Bukit Pasoh Road; Blair Road; Everton Road | 2785,8410
Hill Street; High Street; Coleman Street; Stamford Road; Armenian Street | 2925,8495
Temasek {Avenue,Boulevard}; Raffles Avenue | 2930,8595
Middle Road; Bencoolen Street; Prinsep Street; Purvis Street; Seah Street; Liang Seah Street; Albert Street | 2995,8530
Arab Street; Haji Lane; Bussorah Street; Kandahar Street; Aliwal Street; Jalan Pisang; Sultan Gate | 3020,8595
Dunlop Street; Syed Alwi Road; Desker Road; Kitchener Road; Upper Weld Road; Norris Road; Sam Leong Road; Kerbau Road | 3075,8545
Tyrwhitt Road; Horne Road; Foch Road; Petain Road; Rangoon Road; Sturdee Road | 3130,8580
Sophia Road; Mount Sophia; Wilkie Road; Niven Road; Mackenzie Road; Handy Road | 3025,8470
Killiney Road; Devonshire Road; Somerset Road; Penang Road; Lloyd Road; Saint Thomas Walk | 2985,8395
Mohamed Sultan Road; Robertson Quay; Martin Road; Kim Yam Road; Unity Street | 2925,8395
Orchard Boulevard; Cuscaden Road; Tomlinson Road; Anguilla Park | 3035,8275
Cavenagh Road; Mount Elizabeth; Bideford Road | 3060,8390
Zion Road; Jalan Mutiara; Nathan Road | 2935,8290
Leng Kee Road; Chang Charn Road; Jalan Kilang; Jalan Kilang Barat; Prince Charles Crescent | 2890,8120
Biopolis {Drive,Road,Street,Way}; Fusionopolis {Place,Walk,Way}; Portsdown Road; Ayer Rajah Crescent; Media Circle | 2990,7890
Science Park {Drive,Road}; Lower Kent Ridge Road | 2910,7840
Dunearn Road | 3270,8100
Irrawaddy Road; Sinaran Drive; Shan Road; Mandalay Road; Jalan Datoh; Boon Teck Road | 3235,8475
Joo Chiat Road; Onan Road; Ceylon Road; Tembeling Road; Koon Seng Road; Everitt Road; Carpmael Road; Duku Road; Marshall Road | 3105,9025
Dunman Road; Crane Road; Ipoh Lane; Branksome Road; Goodman Road; Wilkinson Road; Crescent Road; Bournemouth Road | 3065,8940
Amber {Gardens,Road}; Meyer Road; Arthur Road | 2995,8940
Lorong {4,6,7,8,9,10,11,12,13,14,15,16,17,18,19,20,21,22} Geylang | 3120,8780
Lorong {23,24,24A,25,25A,26,27,27A,28,29,30,31,32,33,34,35,36,37,38,39,40,41,42} Geylang | 3135,8860
Kallang Pudding Road; Genting {Lane,Road}; Tannery {Lane,Road}; Kallang {Sector,Way} | 3260,8750
Playfair Road; Harper Road; Kampong Ampat; Irving {Place,Road}; New Industrial Road | 3370,8850
Saint Michael's Road; Moonstone Lane; Meyappa Chettiar Road; Pheng Geck Avenue | 3280,8660
Jalan Pemimpin; Jalan Binchang | 3540,8420
Flora {Drive,Road}; Upper Changi Road North; Old Tampines Road | 3600,9660
Upper Changi Road East; Changi South {Lane,Avenue 1,Avenue 2,Avenue 3,Street 1,Street 2,Street 3} | 3330,9600
Bedok Road; Jalan Haji Salam; Tanah Merah Kechil {Avenue,Road} | 3260,9480
Jalan Ahmad Ibrahim; International Road | 3240,6950
Toh Guan Road East; Penjuru {Close,Lane,Road} | 3220,7440
Sembawang Hills Drive; Old Upper Thomson Road; Casuarina Road; Jalan Leban | 3750,8280
`;
