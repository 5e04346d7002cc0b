/**
 * What the parts of a Singapore address look like, with no map to ask. Every repeat is bounded, so
 * the work is linear in the text.
 */
import { BLOCK_MARKERS, STREET_TYPE_WORDS } from './abbreviations.ts';

const { raw } = String;
const anyOf = (words: string | Iterable<string>): string =>
  `(?:${(typeof words === 'string' ? words.trim().split(/\s+/) : [...words]).join('|')})`;
const shape = (...forms: string[]): RegExp => new RegExp(anyOf(forms), 'gi');

/** Stands where a part has been taken out, so that no later shape reads across it. */
export const GAP = '|';

const PHRASE_START = raw`(?<=(?:^|[,;|(]) ?)`;
const PHRASE_END = raw`(?= ?(?:$|[,;|().]|- ))`;
const BLOCK_MARKER = raw`\b${anyOf(BLOCK_MARKERS)}[.:]? ?`;

const DOOR = raw`[a-z]{0,2}\d{1,5}[a-z]?`;
const MORE_DOORS = raw`(?:(?:[/-]| ?& ?| to )(?:#?\d\d-)?\d{1,4}[a-z]?\b(?! \d{4}\b)){0,20}`;
const UNIT_MARKER = raw`(?:\bunit(?: no\.?)?:? ?#? ?|# ?)`;
/** Unmarked, "10-12" is as likely to be hours, and "25-27 Keong Saik Road" is two blocks. */
const HOURS = raw`(?:1\d|2[0-3])-(?:1\d|2[0-3])\b`;
const BLOCK_RANGE = raw`(?:${PHRASE_START}|(?<=${BLOCK_MARKER}))[1-9]\d-\d\d (?!${BLOCK_MARKER})[a-z]`;

/** "#05-67", "unit 5-67", "#11-02/03". Unmarked, the door needs two digits, since "46-1" is a block. */
export const UNIT = shape(
  raw`${UNIT_MARKER}[a-z]?\d{1,3}[a-z]? ?- ?${DOOR}\b${MORE_DOORS}`,
  raw`#(?:b\d|\d\d) \d{2,4}[a-z]?${PHRASE_END}`,
  raw`(?<![\w/:-]|\d\.)(?!${HOURS}|${BLOCK_RANGE})(?:[bl]\d|\d\d)-\d{2,4}[a-z]?(?:/\d{2,4}){0,20}(?![\w/-]|[:.]\d)`,
);

const LEVEL = anyOf('level lvl lv floor flr storey');
const ROOM = anyOf(
  raw`apartment bay bed berth booth counter dock door gate hall lab lift lobby lot office rm room
  shop stall suite tower twr ward wing`,
);
const COUNT = anyOf('one two three four five six seven eight nine ten');
const LABELLED = raw`(?: no)?[.:]? ?#?`;
const NUMBER = raw`[a-z]?\d{1,5}[a-z]?(?:[-/.]\d{1,4}[a-z]?){0,3}\b(?! \d{4}\b)`;
const ON_A_LEVEL = anyOf([
  raw`\b(?:\d{1,2}(?:st|nd|rd|th)|ground|first|second|third|top|mezzanine) (?:${LEVEL}|fl)\b`,
  raw`\b(?:${LEVEL}|basement)${LABELLED}(?:b?\d{1,2}[a-z]?(?:-\d{1,4})?|${COUNT})\b`,
  raw`\bunit${LABELLED}${NUMBER}`,
  raw`\b(?:l\d{1,2}|b[1-4]|\d{1,2}/f)\b(?!-)`,
  raw`#(?:b\d|\d{1,2})-?${PHRASE_END}`,
]);
const IN_A_ROOM = anyOf([
  raw`\b(?:(?:cargo|lift|loading|meeting) )?${ROOM}(?:${LABELLED}${NUMBER}| [a-z]\b)`,
  raw`\btower ${COUNT}\b`,
  raw`\b(?:blk|block) [a-z]\d?\b`,
  raw`\b(?:north|south|east|west) (?:lobby|tower|wing)\b`,
]);

/**
 * "Level 12", "Ward 82", "Tower 2". A room or tower that runs on into other words is left among
 * them, because the 1 in "Guoco Tower 1 Wallich Street" is a block.
 */
export const DETAIL = shape(
  ON_A_LEVEL,
  raw`${IN_A_ROOM}(?:${PHRASE_END}|(?= (?:\d|s(?:g|ingapore)? ?\(?\d|${BLOCK_MARKER}|${ON_A_LEVEL}|${IN_A_ROOM})))`,
);

export const COUNTRY = raw`(?:(?:republic of )?singapore|s['’]?pore|sgp?)`;
const POSTAL_MARKER = raw`(?:\b(?:${COUNTRY}|s|post(?:al)? ?code|postal|poskod|zip(?: code)?)|邮[区编])[ :.,-]{0,3}`;
const OTHER_NUMBER = raw`\b${anyOf(
  raw`acct? account awb code id inv invoice job order otp passcode pin po receipt ref reference sku
  so tracking`,
)}(?: no| number| is)?[ .:#-]{0,3}`;
const ENDS_NUMBER = raw`(?!\w|[-./]\d)`;

/** Six digits, or five where a spreadsheet dropped the zero. "INV 240115" is no postal code. */
export const POSTAL_CODE = shape(
  raw`${POSTAL_MARKER}(?:\((?:\d{5,6}|\d{3} \d{3})\)|(?:\d{5,6}|\d{3} \d{3})${ENDS_NUMBER})`,
  raw`(?<![\w#$+/]|[\d.]-|\d\.|${OTHER_NUMBER})(?:\d{6}|\d{5}${PHRASE_END})${ENDS_NUMBER}`,
  raw`^\d{3} \d{3}$`,
);

const BLOCK = raw`\d{1,4}[a-z]?(?:[-/]\d{1,4}[a-z]?)?`;
const PROSE = anyOf(
  raw`a after am and at before blk block box boxes by call for from in is leave mins? my near of on
  opp opposite pcs please pls pm the to x your`,
);
const NAME_WORD = raw`(?!${PROSE} )[a-z][a-z'’.-]{0,20}`;
const NAME = raw`(?:${NAME_WORD} ){1,5}`;
const ROAD_NUMBER = raw` ?\d{1,3}[a-z]?\b(?![-:.]\d)`;
const ROAD_TAIL = raw`(?: (?:north|south|east|west|central)\b)?(?:${ROAD_NUMBER})?`;
/** These end a road's name and little else. */
const PLAIN_TYPE = anyOf(
  'avenue ave boulevard blvd crescent cres drive lane road rd street terrace',
);
/** These end the names of roads, and of much else. */
const LOOSE_TYPE = anyOf(
  raw`bow central circuit circus crossing ctrl east estate field gardens? gate gateway gdns green
  grove heights highway hill hts loop north park plains? promenade quay ridge rise sector south
  square turn vale valley view vista west`,
);
const OPENING_TYPE = raw`(?:jalan|jln|lengkok|lengkong|lorong|lor)\b\.?`;
const AFTER_OPENING = raw`(?:${ROAD_NUMBER}(?: ${NAME_WORD}){0,2}|(?: ${NAME_WORD}){1,3})`;
const ROAD_AFTER_BLOCK = anyOf([
  raw`${NAME}${anyOf(STREET_TYPE_WORDS)}(?![a-z])${ROAD_TAIL}`,
  raw`${NAME}${LOOSE_TYPE}${ROAD_TAIL}${PHRASE_END}`,
  raw`(?:${OPENING_TYPE}|bukit|kampong|mount|taman)${AFTER_OPENING}`,
]);

/** "Blk 123 Ang Mo Kio Ave 6", "5 Jalan Batu". */
export const BLOCK_AND_ROAD = shape(
  raw`(?:${BLOCK_MARKER}|(?<![\w:.#/-]))(?<block>${BLOCK})(?:, ?| )(?<road>${ROAD_AFTER_BLOCK})`,
);

/** "Blk 123", "Anson Road", "Bishan St 22". */
export const BLOCK_OR_ROAD = shape(
  raw`\b(?:blk|block|blok)[.:]? ?(?<block>${BLOCK})\b`,
  raw`\b(?<road>${anyOf([
    raw`${NAME}(?:${PLAIN_TYPE}(?![a-z])${ROAD_TAIL}|(?:st|dr|lor|lorong|central)${ROAD_NUMBER})`,
    raw`${OPENING_TYPE}${AFTER_OPENING}`,
  ])})`,
);

/** Our neighbours' postal codes have five digits, like one of ours that has lost its zero. */
export const ABROAD =
  /\b(?:batam|indonesia|jakarta|jb|johor(?: bahru)?|kl|kuala lumpur|malaysia|penang|selangor)$/i;

/** A word that marks the name of a company or a building, as against a person's. */
export const PREMISES = new RegExp(
  raw`\b${anyOf(
    raw`apartments bldg building center centre church clinic club college complex condo condominium
    corp corporation hospital hotel hub inc limited llc llp ltd mall mansions? mosque plaza
    polyclinic polytechnic pte residences? school suites temple towers? university`,
  )}\b`,
  'i',
);
