/**
 * Words that hint at what a phrase is. They are only hints: a name or a product that is not here is
 * still read, by where the list puts it.
 */
const setOf = (words: string): Set<string> => new Set(words.trim().split(/\s+/));

/** Titles, and names that are common in Singapore. */
const NAME_WORDS = setOf(`
  mr mrs ms miss mdm madam dr prof auntie aunty uncle encik cik puan kak haji hajjah bin binte binti bte
  ang aw bay chai chan chang cheah chee chen cheng cheong chew chia chin chng chong choo chow chua chung
  fong foo fu gan goh guo han heng ho hong hu huang khoo koh kok kong kwan kwek kwok lai lam lau lee leong
  leow li liang liew lim lin ling liu loh loke loo low lu lum ma mak neo ng ong ooi pang peh phua poh quah
  quek seah see seet seow sim sng soh song tan tang tay tee teng teo teoh tham ting toh tong wan wang wee
  wong woo wu xu yang yap yee yeo yeoh yip yong yu zhang zhao zheng zhou zhu ah bee beng boon eng fang fen
  hao hock hua huat hui jia jie jing jun kai keong kiat kim lian mei meng min ming pei ping qi seng shu
  cheok choon chuan chun fai fatt guan hian hoe hoon huay hwa hwee kah keng kheng kian kiang kit kow
  lan lay leng mui mun peng seok sheng shi soon suan swee teck thiam wah wai yen yew yin yoke yuan
  siew sze wei wen xiao xin xuan yan yi ying yun zhi
  abdul abdullah adam ahmad aini aisha aishah aisyah ali amin aminah amir aziz azlan azman faizal farah
  farhan farid fatimah fauzi firdaus hafiz hakim halim hamid hassan hidayah hussein ibrahim idris irfan
  iskandar ismail kamal khairul khan liyana md mohamed mohammad mohd muhammad nadia noor nor nur nurul omar
  osman rahim rahman rashid razak rosli salleh sharifah siti sulaiman syed yusof yusuf zainal zul
  amit anand anil anita arjun arun ashok bala das deepa deepak devi divya ganesh gopal gupta iyer karthik
  kaur kavitha krishnan kumar kumari lakshmi meena menon mohan muthu naidu nair patel pillai pillay prakash
  priya rahul raj raja rajan rajesh ram raman ramesh rao ravi reddy sanjay selvam shah shanti sharma singh
  subramaniam sunita suresh vijay vikram
  aaron adeline agnes alan albert alex alice alicia alvin amanda amy andrew andy angela ann anna anne
  annie anthony audrey ben benjamin bernard betty bob brenda brian bryan calvin carol catherine charles
  charlotte cheryl chloe chris christine cindy claire clara daniel darren david denise dennis derek
  desmond diana doris edmund edward edwin eileen elaine elizabeth emily emma eric esther ethan eugene eunice
  evelyn felicia fiona francis gary george gerald grace hannah helen henry ian irene isaac ivan ivy jack
  james jane janet janice jasmine jason jean jeff jennifer jenny jeremy jessica jimmy joanne joe joel john
  jonathan joseph joshua joyce julia julie june justin karen kate kelly kelvin ken kenneth kevin laura lily
  linda lisa lucas lucy lynn marcus margaret maria mark martin mary matthew may melissa melvin michael
  michelle mike nancy natalie nicholas nicole nora olivia patricia patrick paul pauline peter philip rachel
  raymond rebecca richard robert ryan sally sam samantha samuel sandra sara sarah sean serene sharon shawn
  shirley simon sophia sophie stella stephanie stephen steven susan terence thomas tim timothy tom tony
  valerie vanessa victor vincent vivian wendy william wilson winnie yvonne zoe
  brown cruz fernandez garcia johnson jones nguyen pereira reyes santos sato silva smith souza suzuki tanaka
  tran williams`);

/** What small sellers send. */
const GOODS = setOf(`
  bag bagel balloon basket bento biryani biscuit book bottle bouquet bread briyani brownie bun bundle cake
  candle carton cheesecake chicken chiffon chocolate coffee cookie croissant cupcake document donut dozen
  dress dumpling durian envelope flower fruit gift hamper hoodie jar kueh kuih lapis laptop lemak lilies
  loaf loaves macaron mooncake mug muffin orchid pack packet pastries pastry pc pie pizza plant platter
  pudding puff rendang roll roses sambal sample satay scone set shirt shoe soap sourdough sunflower tart tea
  tin tiramisu toy tray tub tulip wine`);

/** One of these makes a phrase an instruction, or other prose for the driver. */
export const INSTRUCTIONS = setOf(`
  after allergic allergy alt arrival arrive asap avoid baby before behind bell beside box boxes buzz call
  cancel canceled cancelled postpone postponed wrong
  card care careful carpark cash chilled cod cold collect concierge counter dog don dont door doorbell
  doorstep else enter entrance fragile from frozen gate guard guardhouse handle helper home if inside
  intercom keep knock leave lift lobby maid msg near neighbor neighbour next no not office only opp opposite
  out outside paid parcel parcels pass passcode pay paynow pin put rack reception ring riser security side
  sms surprise text unpaid upright upstairs urgent via wait when with without
  aunt boss brother colleague dad daughter father friend grandma husband mom mother mum parents sister wife`);

/** A phrase made only of these says nothing about a stop. */
export const SMALL_TALK = setOf(`
  a about add addr address afternoon again all alright also am an and another any are as at be below boss
  bro by bye can central cheers confirm confirmed contact could day dear deliver delivered delivery details do
  done drop east evening everyone fine first following for get go good got great guys h haha has have he
  hello help her here hey hi hihi him his hp i id im is it its just kindly lah last later like live lives
  living lol lot m many me mobile more morning much my need next nice night north noted now number of off oh ok
  okay on one or order our p perfect ph phone please pls plz re received regards s second see send sent she
  ship sis so sorry south stay staying stays sure team tel thank thanks that the their them then there these
  they this thx tks tmr tmrw to today tomorrow tonight too tq ty u us very want we week welcome west
  whatsapp who will would yeah yep yes you your yup
  boleh esok hantar kasih kat ke kepada salam sila terima tolong untuk
  mon monday tue tues tuesday wed wednesday thu thur thurs thursday fri friday sat saturday sun sunday`);

/** Small talk that is also a part of some people's names. */
export const ALSO_IN_NAMES = setOf(
  'a am an and can day do go h he i kat ke m mon my north oh on p s salam see so sun to u west will',
);

/** One of these makes a phrase a title, a total or a notice. */
export const TITLES = setOf(`
  addresses area bakes batch customers deleted deliveries drops encrypted list omitted orders preorder preorders
  recipients round route run schedule stops subtotal total trip zone christmas cny deepavali raya xmas
  monday tuesday wednesday thursday friday saturday sunday today tomorrow weekend`);

/** A phrase that ends in one of these is a building's name, unless it is as short as a person's. */
export const BUILDING_ENDINGS = setOf(`
  city court crest estate garden gardens green grove heights hill house lodge loft park place point
  ridge spring square station mrt terminal terrace vale view villa villas village ville vista
  depot factory warehouse woods`);

const CHINESE_SURNAMES =
  '陈陳林黄黃李王张張吴吳刘劉蔡杨楊郑鄭许許谢謝郭洪曾周何梁罗羅苏蘇叶葉赵趙孙孫朱胡高马馬徐沈卢潘庄方余江冯邓萧';

const CHINESE_NAME = new RegExp(
  String.raw`^[${CHINESE_SURNAMES}]\p{sc=Han}{1,2}$|^\p{sc=Han}{1,3}(?:先生|小姐|太太|女士)$`,
  'u',
);

export function isNameWord(word: string): boolean {
  return NAME_WORDS.has(word) || CHINESE_NAME.test(word);
}

export function isGoodsWord(word: string): boolean {
  return [word, word.replace(/s$/, ''), word.replace(/es$/, '')].some((form) => GOODS.has(form));
}
