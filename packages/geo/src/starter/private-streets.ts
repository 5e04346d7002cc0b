/** Streets of houses, shophouses and factories. Each row is a neighbourhood's names and its middle. */
export const PRIVATE_STREETS = `
Chartwell Drive; Berwick Drive; Blandford Drive; Borthwick Drive; Braemar Drive; Bridport Avenue; Brighton {Avenue,Crescent}; Brockhampton Drive; Bodmin Drive; Burghley Drive; Alnwick Road | 3660,8660
Cardiff Grove; Carisbrooke Grove; Colchester Grove; Coniston Grove; Conway Grove; Cooling Close; Corfe Place; Cowdray Avenue; Crichton Close; Crowhurst Drive; Chepstow Close | 3600,8640
Farleigh Avenue; Hemsley Avenue; Huddington Avenue; Hythe Road; Kensington Park {Drive,Road}; Kingswear Avenue; Lichfield Road; Medway Drive; Penshurst Place; Portchester Avenue; Raglan Grove; Ripley Crescent; Stokesay Drive; Walmer Drive; Worthing Road; Maju Avenue | 3640,8670
Jalan {Chulek,Nira,Pacheli,Hwi Yoh}; Wolskel Road; Jalan {Chermai,Girang,Lateh,Riang,Rindu,Sukachita}; Cotswold Close; Lynwood Grove; Muswell Hill; Dunsfold Drive; Matlock Rise; Clifton Vale | 3500,8680
Glasgow Road; Lowland Road; Simon {Lane,Place,Road}; Richards {Avenue,Place}; Phillips Avenue; Sandilands Road; Palm Grove Avenue; Hillside Drive; Lange Road; Sirat Road; Teow Hock Avenue; Jansen {Close,Road}; Robey Crescent | 3610,8810
Aroozoo {Avenue,Lane}; Charlton {Lane,Road}; Surin {Avenue,Lane,Road}; Lim Ah Pin Road; Da Silva Lane; Jalan {Arif,Naung,Payoh Lai,Pelikat,Teliti}; Kang Choo Bin Road; Lorong Low Koon | 3630,8890
How Sun {Avenue,Close,Drive,Road,Walk}; Lorong {How Sun,Gambir}; Gambir Walk; Jalan {Kelichap,Lokam,Usaha,Labu Ayer,Labu Manis,Labu Merah,Bunga Rampai}; Quemoy Road; Vernon Park | 3450,8800
Jalan {Belangkas,Gembira,Mesra,Setia,Wangi,Mulia,Kemajuan,Muhibbah,Melati,Melor,Mawar,Kemboja,Chengkek,Anggerek,Raya}; Happy Avenue {Central,East,North,West} | 3310,8800
Belimbing Avenue; Cedar Avenue; Chempaka Avenue; Kenanga Avenue; Lichi Avenue; Mulberry Avenue; Willow Avenue; Wan Tho Avenue; Puay Hee Avenue; Siang Kuang Avenue; Tai Thong Crescent; Woodleigh Close | 3340,8730
Jalan {Kechubong,Jarak,Joran,Kelulut,Kenarah,Lakum,Lekar,Lekub,Redop,Rengas,Selaseh,Sindor,Antoi,Keruing,Ketumbit}; Lorong {Tanggam,Samak}; Dedap {Link,Place,Road}; Stratton {Drive,Place,Road,Walk}; Luxus Hill {Drive,Heights,View} | 3860,8700
Jalan Tari {Dulang,Lilin,Payong,Piring,Serimpi,Zapin}; Cactus {Crescent,Drive,Road}; Tamarind Road | 3910,8660
Jalan {Chengam,Gelenggang,Kuras,Lanjut,Menarong,Rukam,Tarum,Batai,Sappan}; Nemesu Avenue; Seraya Crescent | 3770,8290
Munshi Abdullah {Avenue,Walk}; Iqbal Avenue; Kalidasa Avenue; Li Po Avenue; Omar Khayyam Avenue; Tu Fu Avenue; Tung Po Avenue; Florissa Park | 3850,8310
Hong Lee Place; Meng Suan Road; Nee Soon Road; Thong Soon {Avenue,Green,Road}; Chong Kuo Road; Transit Road | 4020,8180
Jalan {Mata Ayer,Kemuning,Shaer,Sendudok,Legundi,Jeruju,Malu-Malu,Basong,Janggus,Mempurong,Machang,Inggu}; Wak Hassan {Drive,Place}; Andrews Avenue; Goodlink Park | 4450,8300
Soo Chow {Drive,Rise,View,Walk,Way}; Jalan {Keli,Todak,Pelatina,Tambur,Rebana,Isnin,Rabu,Khamis,Minggu,Hari Raya,Ikan Merah,Terubok,Pintau}; Thomson {Ridge,View,Green,Heights} | 3540,8330
Jasmine Road; Gardenia Road; Marigold Drive; Orchid Drive; Daffodil Drive; Carnation Drive; Gladiola Drive; Venus {Drive,Road}; Ontario Avenue; Taman Permata; Bright Hill Crescent | 3600,8290
Clover {Avenue,Close,Crescent,Rise,Way}; Binchang {Rise,Walk}; Pemimpin {Drive,Place,Terrace}; Jalan {Berjaya,Insaf} | 3530,8420
Andrew Road; John Road; Olive Road; Joan Road; Mount Pleasant {Drive,Road}; Lornie Road | 3360,8370
Barker Road; Dyson Road; Gentle {Drive,Road}; Gilstead Road; Goldhill {Avenue,Drive,Rise,View}; Malcolm Road; Mount Rosie Road; Buckley Road; Bukit Tunggal Road; Lincoln Road; Surrey Road; Evelyn Road; Derbyshire Road | 3200,8380
Trevose {Crescent,Place}; Berrima Road; University {Road,Walk}; Camden Park; Sime Park Drive; Shelford Road; Arcadia Road; Adam {Drive,Park}; Linden Drive | 3290,8170
Vanda {Avenue,Crescent,Road}; Lantana Avenue; Cassia Drive; Oriole Crescent; Jalan {Naga Sari,Senandong,Asas}; Rifle Range Road; Swiss Club {Avenue,Lane,Road}; Swiss View; Jalan Kampong Chantek; Yarwood Avenue | 3380,7950
King's {Close,Drive,Walk}; Prince Road; Princess of Wales Road; Prince of Wales Road; Duke's Road; Lutheran Road; Victoria Park {Close,Road}; Tan Kim Cheng Road; Woollerton {Drive,Park}; Gallop {Park,Road,Walk} | 3200,8080
Fourth Avenue; Fifth Avenue; Third Avenue; Second Avenue; Lily Avenue; Maple {Avenue,Drive,Lane}; Elm Avenue; Fir Avenue; Oak Avenue; Redwood Avenue; Cypress Avenue; Laurel Wood Avenue; Garlick Avenue; Ewart Park; Old Holland Road; Jalan {Haji Alias,Lim Tai See,Ampang}; Queen Astrid {Gardens,Park} | 3250,7930
Grove {Avenue,Crescent,Drive,Lane}; Moonbeam {Drive,Terrace,View,Walk}; Sunset {Avenue,Crescent,Drive,Place,Square,Terrace,Vale,View}; Pine Grove; Maryland Drive | 3180,7780
Jalan {Merah Saga,Kelabu Asap,Puteh Jerneh,Hitam Manis,Rumia}; Taman {Warna,Nakhoda,Serasi}; Warna Road; Cornwall Gardens; Ford Avenue; Peirce {Drive,Hill,Road}; Ridout Road; Swettenham Road | 3110,8020
Dalvey {Estate,Road}; Lermit Road; Robin {Close,Drive,Road}; Balmoral {Crescent,Park,Road}; Ewe Boon Road; Keng Chin Road; Anderson Road; Ardmore Park; Draycott {Drive,Park}; Orange Grove Road; Claymore {Hill,Road}; Fernhill Road; White House Park | 3140,8280
Chatsworth {Avenue,Park,Road}; Bishopsgate; Rochalie Drive; Mount Echo Park; Cable Road; Kay Siang Road; Ridley Park; Shanghai Road; Kellock Road | 2980,8220
Jalan {Kakatua,Rajawali,Selanting}; Lorong Pisang {Asam,Batu,Emas,Hijau,Raja,Udang}; Chun Tin Road; Yuk Tong Avenue; Cheong Chin Nam Road; Tham Soong Avenue; Burgundy {Crescent,Drive,Rise} | 3420,7700
Jalan {Dermawan,Gumilang,Intan,Remaja,Zamrud,Batu Nilam}; Chu Lin Road; Chu Yen Street; Elizabeth Drive; Hazel Park Terrace; Jalan Siap | 3620,7620
Phoenix {Avenue,Garden,Rise,Road,Walk}; Pavilion {Circle,Green,Grove,Place,Rise,Street,View}; Hong San {Terrace,Walk} | 3730,7540
Verde {Avenue,Crescent,Grove,Place,View,Walk}; Stagmont Ring | 3930,7520
Jalan Mas {Kuning,Puteh}; Jalan Lempeng; Pasir Panjang {Drive,Hill,View}; Jambol Place | 3050,7650
Yew Siang Road; Pepys Road; Jalan Mat Jambol; Zehnder Road; Wishart Road; Keppel Bay {Drive,View} | 2750,7980
Ocean {Drive,Way}; Cove {Avenue,Drive,Grove,Way}; Coral Island; Treasure Island; Sandy Island; Pearl Island; Lakeshore View | 2470,8390
Bukit Teresa {Close,Road}; Teck Lim Road; Teo Hong Road; Sago Street; Trengganu Street; Stanley Street; Upper Circular Road; North Canal Road | 2800,8410
Hindoo Road; Cuff Road; Upper Dickson Road; Dickson Road; Campbell Lane; Clive Street; Perak Road; Madras Street; Race Course Lane; Kinta Road; Roberts Lane; Birch Road; Verdun Road | 3080,8530
Starlight {Road,Terrace}; Truro Road; Carlisle Road; Mergui Road; Sing {Avenue,Joo Walk}; Joo Avenue; Bristol Road; Hertford Road; Hamilton Road; Cavan Road | 3160,8530
Ava Road; Kim Keat Lane; Jalan {Ampas,Kemaman,Raja Udang,Rama Rama}; Pegu Road; Martaban Road; Minbu Road; Prome Road; Akyab Road; Bassein Road; Jalan Taman; Mar Thoma Road | 3250,8520
Baghdad Street; Bali Lane; Jalan {Klapa,Kledek,Pinang,Kubor}; Pahang Street; Tan Quee Lan Street | 3020,8590
Joo Chiat {Avenue,Lane,Place,Terrace,Walk}; Lorong {102,106,107,108,110} Changi; Rambai Road; Rambutan Road; Mangis Road; Langsat Road; Chiku Road; Pulasan Road; Pennefather Road; Lorong {Stangee,Nangka}; Cheow Keng Road | 3130,9050
Chapel Road; Sea Avenue; Kuo Chuan Avenue; Saint Patrick's Road; Fowlie Road; Seraya {Lane,Road}; Boscombe Road; Parkstone Road; Poole Road; Swanage Road; Wareham Road; Cranborne Road; Sandy Lane; Thiam Siew Avenue; Rose Lane | 3070,9010
Broadrick {Close,Road}; Clacton Road; Margate Road; Ramsgate Road; Walton Road; Mayfield Avenue; Ringwood Road; Lyndhurst Road; Peach Garden; Jalan {Seaview,Nuri,Daliah}; Rhu Cross | 3020,8880
Lorong {Marzuki,Marican,Melayu,Mydin,Sarina,Salleh,Abu Talib}; Jalan {Ishak,Yasin,Awang,Daud,Kechot,Lapang,Paras,Sayang,Selamat,Senang,Senyum,Wakaff,Masjid,Grisek,Waringin,Rimau,Punai}; Lengkong {Satu,Dua,Empat,Lima,Enam,Tujoh}; Senang Crescent; Waringin {Park,Walk} | 3230,9120
Aida Street; Carmen {Street,Terrace}; Dafne Street; Dido Street; Ernani Street; Figaro Street; Lakme {Street,Terrace}; Norma Terrace; Rienzi Street; Tosca {Street,Terrace}; Swan Lake Avenue; Maria Avenue; Jalan {Bangsawan,Bintang Tiga,Khairuddin,Terang Bulan}; Terang Bulan Avenue | 3200,9240
Burnfoot Terrace; Bowmont Gardens; Cheviot Hill; Coldstream Avenue; Dunbar Walk; Ettrick Terrace; Greenfield Drive; Jedburgh Gardens; Lothian Terrace; Roseburn Avenue; Wilton Gardens; Yarrow Gardens; La Salle Street | 3150,9200
First Street; Second Street; Third Street; Fourth Street; Palm {Avenue,Drive,Road}; Jalan {Tua Kong,Ulu Siglap,Sempadan,Jamal,Keris,Azam,Buloh Perindu,Puteri Jula Juli}; Keris Drive; Elliot {Road,Walk}; Fernwood Terrace; Nallur Road; East Coast {Avenue,Drive,Terrace} | 3130,9280
Riviera Drive; Evergreen {Avenue,Gardens}; Hacienda Grove; Bayshore Road; Lucky {Crescent,Gardens,Rise,View}; Taman Bedok; Jalan Langgar Bedok | 3170,9430
Jalan Pari {Burong,Kikis,Unak}; Pari Dedap Walk; Jalan Chempaka {Kuning,Puteh}; Jalan {Angin Laut,Pergam,Pelatok,Segam,Bilal,Tanjong}; Sea Breeze {Avenue,Grove,Road,Walk}; Harvey {Avenue,Close,Crescent}; Sunbird {Avenue,Circle,Road}; Meragi {Close,Road}; Guan Soon Avenue | 3340,9510
Mariam {Close,Walk,Way}; Jalan {Mariam,Batalong,Kelempong}; Toh {Avenue,Close,Crescent,Drive,Heights}; Jalan Loyang Besar; Riverina {Crescent,View,Walk}; Elias {Green,Terrace} | 3690,9640
Chin Bee {Avenue,Crescent,Drive,Road}; Kian Teck {Avenue,Crescent,Drive,Road,Way}; Soon Lee {Road,Street}; Fan Yoong Road; Kwong Min Road; Wan Lee Road; Enterprise Road; Tractor Road; Quality Road; Tukang Innovation Drive | 3290,7040
Pioneer {Crescent,Place,Walk}; Shipyard {Crescent,Road}; Tanjong Kling Road; Jalan {Samulun,Pesawat,Tukang} | 3100,6970
`;
