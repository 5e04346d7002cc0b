import { parseTimeWindow } from '@hantar/core';
import { splitAddress } from '@hantar/geo';
import type { Piece, PieceKind } from './piece.ts';
import { hasWords, isBlank, isTotal, wordsIn } from './plain.ts';
import {
  ALSO_IN_NAMES,
  BUILDING_ENDINGS,
  INSTRUCTIONS,
  isGoodsWord,
  isNameWord,
  SMALL_TALK,
  TITLES,
} from './vocabulary.ts';

const MAX_NAME_WORDS = 7;
const MAX_SENTENCE_LENGTH = 200;

const MONTH =
  '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)(?:uary|ruary|ch|il|e|y|ust|t|tember|ober|ember)?';
const DATE = new RegExp(
  String.raw`\b(?:(?:\d{1,2}(?:st|nd|rd|th)? ?${MONTH}|${MONTH} \d{1,2})(?: \d{4})?|\d{1,2}/\d{1,2}(?:/\d{2,4})?)\b`,
  'gi',
);
const GREETING =
  /^(?:hi+|hello|hey|dear|good (?:morning|afternoon|evening|day)|thanks?|thank you)\b|^(?:你好|您好|谢谢|早安|好的)/i;
/** "Please send 2 cakes to my mum at", in its three parts. */
const REQUEST =
  /^(.*?\b(?:send|deliver|ship|bring|order|want|hantar)(?: to (?:send|order))?)\b(.*?)(?:\b(?:to|for|kat|ke|kepada)\b(.*))?$/i;
const INTRODUCTION =
  /^(.*?)\b(name is|name's|name|this is|i am|i['’]?m|(?:recipient|receiver) is|contact(?: person)?(?: is)?|attn|(?:look|ask) for|call|pass to|to|for|my \p{L}+(?<! name)) (.+)$/iu;
const TRAILER =
  / (?:(?:who |she |he )?(?:lives?|stays?|staying|is) )?(?:at|@|on|in|here|and|h\/?p|tel|(?:and )?(?:her|his|my) (?:number|no|phone|hp|address)(?: is)?)$/i;

const CAPITALISED = /^(?:\P{L}*\p{Lu}\p{Ll}+){2,4}\P{L}*$/u;
/** "Hazwani 2x otah", in its two parts. */
const NAME_AND_COUNT = /^(\D+) (\d{1,2}(?: ?[x×])? \p{L}.*)$/iu;

/** What words with no phone or address in them look like. */
function kindOf(text: string): PieceKind {
  if (text.length > MAX_SENTENCE_LENGTH) return 'note';
  if (parseTimeWindow(text)) return /^\d\d-\d\d$/.test(text) ? 'pair' : 'window';
  if (/^[+(]*(?:\d[ ().-]{0,2}){7,15}$/.test(text) && !/^20\d\d-/.test(text)) return 'phone';

  const words = wordsIn(text.replace(DATE, ''));
  const has = (known: Set<string>): boolean => words.some((word) => known.has(word));
  const [isNamed, hasDigits] = [words.some(isNameWord), /\d/.test(words.join(''))];
  const isGoods = words.some(isGoodsWord);
  const isCounted = /^\d{1,3} ?[x×] |\b[x×] ?\d{1,3}$|\d ?(kg|g|ml|pcs?|inch)\b/i.test(text);

  if (isBlank(text) || isTotal(text) || words.every((word) => SMALL_TALK.has(word))) return 'talk';
  if (/\b(usual|same (as|address|place))\b/i.test(text)) return 'premises';
  if (isCounted || (isGoods && /^\d/.test(text))) return 'item';
  const isPremises = splitAddress(text).some(({ kind }) => kind === 'premises');
  if (isPremises && !INSTRUCTIONS.has(words[0] ?? '') && !/^(\d|pl(ease|s))/i.test(text))
    return 'premises';
  if (has(INSTRUCTIONS) || /[请放门到勿]|电话/.test(text)) return 'note';
  if (has(TITLES) || GREETING.test(text) || text.endsWith('?')) return 'talk';
  const endsAsBuilding = BUILDING_ENDINGS.has(words.at(-1) ?? '');
  if ((isGoods && !endsAsBuilding) || /蛋糕|饼/.test(text))
    return isNamed && words.length < 4 && !hasDigits ? 'words' : 'item';
  if (/^(no\.? ?)?\d{1,4}[a-z]? \p{L}/iu.test(text)) return 'counted';
  if (hasDigits || words.length > MAX_NAME_WORDS) return 'note';
  const isBuilding = words[0] === 'the' || endsAsBuilding;
  // "Grace Park" may be an estate or a person.
  if (isBuilding && words.length > 1)
    return isNamed && text.split(' ').length === 2 ? 'words' : 'premises';
  const isProse = words.some((word) => SMALL_TALK.has(word) && !ALSO_IN_NAMES.has(word));
  if (isProse && !CAPITALISED.test(text)) return 'note';
  return isNamed || isNameWord(words.join('')) ? 'name' : 'words';
}

/** Sorts a phrase, taking apart a sentence that names what to send or whom to meet. */
export function piecesOfPhrase(typed: string): Piece[] {
  const text = typed.trim();
  if (!hasWords(text)) return [];
  const whole: Piece = { kind: kindOf(text), text };
  if (text.length > MAX_SENTENCE_LENGTH || whole.kind === 'window') return [whole];
  const isTalk = (words: string): boolean => kindOf(words) === 'talk';

  const [, request, what = '', whom = ''] = REQUEST.exec(text) ?? [];
  if (request && isTalk(request) && !isTalk(`${what} ${whom}`.replace('?', ''))) {
    return [{ kind: 'talk', text: request }, ...[what, whom].flatMap(piecesOfPhrase)];
  }

  const [, who = '', goods] = NAME_AND_COUNT.exec(text) ?? [];
  if (goods && kindOf(goods) === 'item' && ['name', 'words'].includes(kindOf(who))) {
    return [who, goods].flatMap(piecesOfPhrase);
  }

  const bare = text.replace(TRAILER, '');
  const [, lead = '', cue = '', introduced] = INTRODUCTION.exec(bare) ?? [];
  const name = introduced && isTalk(lead) ? introduced : bare;
  const kind = name === text ? whole.kind : kindOf(name);
  const isCalled =
    kind === 'words' && name !== bare && /^\P{Ll}/u.test(name) && !/^call$/i.test(cue);
  if (kind === 'name' || isCalled) return [{ kind, text: name, phrase: text }];
  // An instruction keeps its last word, which may tie it to what follows.
  const isInstruction = whole.kind === 'talk' || (kindOf(bare) === 'note' && !/^my /i.test(text));
  return bare === text || isInstruction ? [whole] : [{ kind: kindOf(bare), text: bare }];
}
