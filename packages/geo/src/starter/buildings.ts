// Each row is one or more names and their position. They carry no postal code: most have several.

export const CONDOMINIUMS = `
The Interlace | 2825,8035
Reflections at Keppel Bay; Corals at Keppel Bay; Caribbean at Keppel Bay | 2660,8145
Normanton Park | 2875,7925
Kent Ridge Hill Residences | 2810,7885
Queens Peak; Commonwealth Towers; Stirling Residences; Margaret Ville | 2950,8055
The Anchorage | 2890,8055
SkyVille @ Dawson; SkyTerrace @ Dawson | 2955,8100
Ascentia Sky; Alex Residences; The Metropolitan Condominium; Principal Garden | 2915,8175
Highline Residences | 2850,8290
Avenue South Residence | 2765,8305
The Pinnacle @ Duxton | 2770,8412
Wallich Residence; Altez; Skysuites @ Anson | 2755,8445
The Sail @ Marina Bay; Marina Bay Residences; Marina Bay Suites; Marina One Residences | 2795,8535
One Shenton; V on Shenton | 2785,8500
Martin Modern; Rivergate; Aspen Heights | 2930,8380
Valley Park | 2935,8270
The Orchard Residences; Gramercy Park | 3025,8290
Ardmore Park | 3100,8300
d'Leedon; Leedon Green; Leedon Residence | 3140,8035
Pandan Valley; Pine Grove; Ridgewood Condominium | 3190,7780
One-North Residences; Heritage View; Dover Parkview | 3030,7860
The Trilinq; Parc Clematis; Clavon; The Clement Canopy | 3140,7640
The Parc Condominium; Twin Vew; Parc Riviera; Whistler Grand | 3190,7540
J Gateway; Ivory Heights | 3360,7410
Parc Oasis; The Mayfair | 3435,7340
Lakeville; Lake Grande; The Lakeshore; The Lakefront Residences; Parc Vista | 3450,7220
The Centris | 3395,7060
Maple Woods; The Cascadia; Fourth Avenue Residences | 3340,7910
Signature Park; Daintree Residence; The Raintree; Southaven | 3430,7700
Hillview Heights; The Hillier; Glendale Park; Midwood | 3630,7640
Eco Sanctuary; Tree House; Foresque Residences | 3680,7750
Hillion Residences; Maysprings | 3780,7635
Sol Acres; The Warren; Northvale | 3800,7470
Regent Grove; Yew Tee Residences | 3985,7470
Parc Rosewood; Casablanca; Woodsvale | 4350,7860
North Park Residences; The Estuary; Orchid Park Condominium | 4200,8360
The Brownstone; Parc Canberra | 4440,8280
Lentor Modern; Lentor Hills Residences | 3850,8350
The Panorama; Centro Residences; Grandeur 8 | 3730,8450
Thomson Grand; Thomson Three; JadeScape | 3550,8340
Sky Habitat; Sky Vue; Bishan 8 | 3520,8505
Braddell View | 3420,8410
Trevista; Gem Residences | 3370,8500
Soleil @ Sinaran; Park Infinia at Wee Nam | 3180,8440
City Square Residences; Citylights; Southbank | 3090,8600
DUO Residences; Midtown Modern; Concourse Skyline | 3000,8590
Eight Riversuites | 3210,8650
Park Colonial; The Woodleigh Residences; The Tre Ver; The Poiz Residences | 3360,8700
The Minton; Bartley Residences; Botanique at Bartley; Bartley Ridge | 3450,8810
The Scala; Chuan Park; Goldenhill Park Condominium | 3520,8630
Kovan Melody; Kovan Residences; The Florence Residences | 3620,8870
Riverfront Residences; Kingsford Waterbay; Rio Vista | 3720,9010
Affinity at Serangoon; The Garden Residences | 3670,8730
High Park Residences; Parc Botannia | 3950,8740
The Quartz; Jewel @ Buangkok; Sengkang Grand Residences; La Fiesta; The Luxurie | 3870,8940
Watertown; A Treasure Trove; Parc Centros; Piermont Grand | 4040,9030
Costa Rhu; Pebble Bay; Water Place; Sanctuary Green | 2965,8720
Waterbank at Dakota; Dakota Residences; Grand Dunman | 3075,8890
Sims Urban Oasis; Penrose | 3180,8800
Parc Esta; Park Place Residences | 3175,8990
One Amber; Amber Park; Silversea; The Sea View; The Esta; Cote d'Azur | 3005,9010
Mandarin Gardens; Seaside Residences; Neptune Court; Laguna Park; Villa Marina | 3075,9240
Bayshore Park; The Bayshore; Costa Del Sol | 3120,9390
Bedok Residences | 3245,9290
The Glades; Grandeur Park Residences; Casa Merah; East Meadows | 3275,9460
Waterfront Waves; Waterfront Key; Baywater; Aquarius by the Park | 3375,9300
Treasure at Tampines; Melville Park; Savannah CondoPark | 3450,9560
The Tapestry; The Alps Residences; The Santorini | 3540,9280
Coco Palms; D'Nest; Livia; The Palette; Pasir Ris 8 | 3720,9450
The Oceanfront @ Sentosa Cove; Cape Royale | 2460,8420
`;

export const TOWERS = `
Asia Square; Marina One; IOI Central Boulevard Towers | 2785,8520
Ocean Financial Centre; Republic Plaza; OUE Bayfront; The Arcade; Income at Raffles | 2830,8520
UOB Plaza; OCBC Centre; Singapore Land Tower; Maybank Tower; Bank of China Building | 2855,8505
CapitaSpring; CapitaGreen; Samsung Hub; Prudential Tower | 2830,8498
Capital Tower; Frasers Tower; CapitaSky; SBF Center | 2778,8475
OUE Downtown; SGX Centre; Hong Leong Building; Shenton House; MAS Building | 2780,8490
International Plaza; Springleaf Tower; Mapletree Anson; Twenty Anson; 100 AM | 2750,8455
One George Street; Great Eastern Centre; Manulife Tower | 2850,8478
People's Park Complex; People's Park Centre; Clarke Quay Central | 2860,8440
Millenia Tower; Centennial Tower; Millenia Walk | 2925,8600
South Beach Tower; Guoco Midtown; Shaw Tower | 2960,8565
DUO Tower; Parkview Square; The Gateway; The Concourse; Golden Mile Tower | 3005,8600
Peninsula Plaza; The Adelphi; High Street Centre; Capitol Singapore | 2915,8505
Wheelock Place; Shaw House; Shaw Centre; Tang Plaza; Orchard Towers | 3055,8310
Orchard Central; The Centrepoint; Mandarin Gallery; TripleOne Somerset | 3010,8385
Novena Square; Square 2; Novena Medical Centre; Royal Square; Mount Elizabeth Novena Hospital | 3205,8440
Thomson Medical Centre | 3255,8415
Farrer Park Hospital; Connexion | 3125,8540
Aperia; CT Hub | 3105,8640
Paya Lebar Square; Paya Lebar Quarter; Lifelong Learning Institute | 3185,8925
Oxley BizHub; Vertex; Ubi Techpark | 3310,8940
HarbourFront Centre; HarbourFront Tower; Keppel Bay Tower | 2645,8190
mTower; Alexandra Technopark; Alexandra Point | 2765,8015
Queensway Shopping Centre; Anchorpoint | 2880,8040
The Metropolis; Biopolis; Galaxis | 3030,7900
JTC Summit; Vision Exchange; Westgate Tower | 3315,7430
Midview City | 3590,8335
Northstar @ AMK | 3770,8740
i12 Katong | 3052,9050
Century Square | 3525,9437
Heartland Mall | 3595,8850
Bukit Timah Plaza; Beauty World Centre | 3405,7770
Bukit Panjang Plaza | 3800,7642
`;
