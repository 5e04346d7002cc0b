/** Spellings of one word. Names and queries may each use any of them. */
const STREET_TYPES = [
  'avenue ave av aven',
  'boulevard blvd',
  'circle cir',
  'close cl',
  'crescent cres cresc cr',
  'drive dr drv dv',
  'jalan jln jl',
  'lane ln',
  'link lk',
  'lorong lor lrg',
  'place pl',
  'road rd',
  'street st str',
  'terrace ter terr tce',
  'walk wk',
  'way wy',
];

const OTHER_WORDS = [
  'building bldg',
  'bukit bt bkt',
  'central ctrl ctl ctr cen',
  'centre center ctr',
  'commonwealth cwealth',
  'condominium condo',
  'east e',
  'estate est',
  'expressway expy eway',
  'garden gdn',
  'gardens gdns',
  'grove gr',
  'heights hts',
  'highway hwy',
  'hospital hosp',
  'industrial ind indl',
  'international intl',
  'kampong kampung kg',
  'market mkt',
  'mount mt',
  'north nth n',
  'park pk',
  'polytechnic poly',
  'primary pri',
  'saint st',
  'school sch',
  'secondary sec',
  'singapore spore sg',
  'south sth s',
  'square sq',
  'station stn mrt lrt',
  'sungei sungai sg',
  'taman tmn',
  'tanjong tanjung tg tj',
  'university uni',
  'upper upp up',
  'west w',
  'one 1',
  'two 2',
  'three 3',
  'four 4',
  'five 5',
  'first 1st',
  'second 2nd',
  'third 3rd',
  'fourth 4th',
  'fifth 5th',
  'sixth 6th',
];

/** Initials that stand for several words, less any "of" or "and". */
export const INITIALS = new Map(
  Object.entries({
    amk: 'ang mo kio',
    cc: 'community club',
    cck: 'choa chu kang',
    cgh: 'changi general hospital',
    jc: 'junior college',
    kkh: 'kk womens childrens hospital',
    ktph: 'khoo teck puat hospital',
    lck: 'lim chu kang',
    mbfc: 'marina bay financial centre',
    mbs: 'marina bay sands',
    ntu: 'nanyang technological university',
    nuh: 'national university hospital',
    nus: 'national university singapore',
    rws: 'resorts world sentosa',
    sgh: 'singapore general hospital',
    smu: 'singapore management university',
    tpy: 'toa payoh',
    ttsh: 'tan tock seng hospital',
    yck: 'yio chu kang',
  }).map(([initials, name]) => [initials, name.split(' ')]),
);

/** Every known spelling of a word, itself included. "st" has those of both street and saint. */
export const SPELLINGS = new Map<string, string[]>();
for (const line of [...STREET_TYPES, ...OTHER_WORDS]) {
  const group = line.split(' ');
  for (const word of group) SPELLINGS.set(word, [...(SPELLINGS.get(word) ?? []), ...group]);
}

/** Every spelling of each of some words, which are given with spaces between them. */
export function spellingsOfAll(words: string): Set<string> {
  return new Set(words.split(' ').flatMap((word) => SPELLINGS.get(word) ?? word));
}

export const STREET_TYPE_WORDS = new Set(STREET_TYPES.flatMap((line) => line.split(' ')));

export const BLOCK_MARKERS = new Set(['blk', 'block', 'blok', 'bk', 'no', 'apt']);
