const SMALL_WORDS = new Set(['and', 'at', 'by', 'for', 'in', 'of', 'on', 'the']);
const ACRONYMS = new Set(
  'AIA AMK IMM ION ITE MOE NTU NTUC NUS OCBC OUE SAF SAFRA SIA SMU UOB YMCA YWCA II III IV'
    .toLowerCase()
    .split(' '),
);
/** These have no vowel, yet are not read letter by letter. */
const CONTRACTIONS = new Set(['bldg', 'blk', 'bt', 'dr', 'jln', 'ltd', 'mt', 'ng', 'rd', 'st']);

/** Turns a name in capitals into "HDB Hub" or "Saint John's Road". Mixed case is left alone. */
export function titleCase(name: string): string {
  if (name !== name.toUpperCase()) return name;
  return name.toLowerCase().replace(/[\p{L}\d]+(?:'\p{L}+)?/gu, (word, offset: number) => {
    const spelledOut = !/[aeiouy]/.test(word) && !CONTRACTIONS.has(word);
    if (/^\d+(st|nd|rd|th)$/.test(word)) return word;
    if (spelledOut || ACRONYMS.has(word) || /^\d/.test(word)) return word.toUpperCase();
    if (offset > 0 && SMALL_WORDS.has(word)) return word;
    return word.replace(/^(?:[dlo]')?./u, (start) => start.toUpperCase());
  });
}
