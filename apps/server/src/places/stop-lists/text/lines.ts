import { setImmediate } from 'node:timers/promises';
import { requireFewLines, requireFewStops } from '../words/entry.ts';
import { roleNamed } from '../words/labels.ts';
import { piecesOf } from '../words/line.ts';
import { hasBlock, isKind, textsOf, type Piece } from '../words/piece.ts';
import { hasWords } from '../words/plain.ts';
import { messageStart } from './chat.ts';

/** "3.", "(3)" or "Stop 3:", but not the country code "(65)". */
const NUMBERING =
  /^(?!\s*\(65\))\s*\*?(?:[([#]?\d{1,3}(?:[)\]]|[.:](?!\d\d\b|\d\d[ap]m)|\ufe0f?\u20e3)|#\d{1,2}(?= \p{L}|$)|(?:stop|drop|order|delivery) ?#?\d{1,2}(?: ?[.:)-]|\*?$))\*?\s*/iu;
const BARE_NUMBER = /^\d{1,3}(?=[\t ,;|]|$)/;
export const BULLET = /^\s*(?:[-*>] |[•·▪◦] ?)/;
/** A farewell at the very end, and the writer's name beside or below it. */
const SIGN_OFF =
  /(?:^|\n)(?:thanks|thank you|tq|(?:best |kind |warm )?regards|rgds|cheers|sincerely|best(?=,))\b(?:[^\w\n]*\n)?[^\d\n]*$/i;
const RECIPIENT_LABEL = /\b(recipient|receiver)('s)?( name)?\*? ?:/i;

export interface Line {
  /** Its place in the text. */
  at: number;
  source: string;
  pieces: Piece[];
  /** A blank line, a rule, a number or a new message sets it off from the line before. */
  opensParagraph: boolean;
  sender?: string;
}

/** The lines that have words. In a chat, each sender's are put together, as others cut in. */
export async function linesOf(text: string): Promise<Line[]> {
  const typed = text.split('\n');
  requireFewLines(typed.filter(hasWords).length);
  const namesRecipients = RECIPIENT_LABEL.test(text);

  const bySender = new Map<string | undefined, (Line & { gap: number })[]>();
  let [at, counted, gap] = [0, 0, Infinity];
  let sender: string | undefined;
  // No stop has two lines with a postal code, or two with a block.
  let [codes, blocks] = [0, 0];
  for (const row of typed) {
    const message = messageStart(row);
    if (message) [sender, gap] = [message.sender, Infinity];
    const body = message?.text ?? row;
    if (!hasWords(body)) {
      gap++;
      continue;
    }
    const lines = bySender.get(sender) ?? [];
    bySender.set(sender, lines);
    for (const source of stopsOn(body)) {
      const numbering = opensWithCount(source, counted + 1) ? BARE_NUMBER : NUMBERING;
      if (numbering === BARE_NUMBER) counted++;
      if (numbering.test(source)) gap += 2;
      const pieces = piecesOf(source.replace(BULLET, '').replace(numbering, ''), namesRecipients);
      lines.push({ at, source, pieces, gap, opensParagraph: false, sender });
      gap = 0;
      requireFewLines(++at);
      if (pieces.some(({ kind }) => kind === 'postalCode')) requireFewStops(++codes);
      if (pieces.some(hasBlock)) requireFewStops(++blocks);
      await setImmediate();
    }
  }

  const lines = [...bySender.values()].flat();
  // A gap that nearly every line has, as in double-spaced text, divides nothing.
  const gaps = lines.map((line) => line.gap).filter(Number.isFinite);
  const usual = gaps.sort((a, b) => a - b)[Math.floor(gaps.length / 10)] ?? 0;
  for (const line of lines) line.opensParagraph = line.gap > usual;

  const ending = lines.slice(-2);
  const [signOff] = SIGN_OFF.exec(ending.map(({ source }) => source).join('\n')) ?? [];
  for (const line of signOff ? ending.slice(-signOff.trim().split('\n').length) : []) {
    line.pieces = [{ kind: 'talk', text: line.source }];
  }
  return lines;
}

/** Whether text opens as an entry of a typed list does: with a number, a bullet or a label. */
export function isTypedEntry(text: string): boolean {
  const rest = text.replace(BULLET, '').replace(NUMBERING, '');
  const [label = '', value] = text.split(':');
  return (rest !== text && hasWords(rest)) || Boolean(value && roleNamed(label));
}

/** A number with no full stop after it counts the entries if it is the next one, and is no block. */
function opensWithCount(line: string, next: number): boolean {
  if (Number(BARE_NUMBER.exec(line)) !== next) return false;
  const [first, second] = piecesOf(line);
  return (
    first?.text === String(next) ||
    (first?.kind === 'counted' && !isKind(second, 'unit', 'detail', 'postalCode'))
  );
}

/** A line with several phones and several addresses is several stops, run together. */
function stopsOn(line: string): string[] {
  const parts = line
    .split(/; ?| \| |(?<=\d{4}|[a-z]{5})\. (?=[A-Z])| (?=\d{1,2}[.)] \p{L})/u)
    .filter(hasWords);
  requireFewLines(parts.length);
  const isStop = (part: string): boolean => {
    const pieces = /\d{4}/.test(part) ? piecesOf(part) : [];
    return (
      textsOf(pieces, 'phone').length > 0 && textsOf(pieces, 'street', 'postalCode').length > 0
    );
  };
  return parts.length > 1 && parts.filter(isStop).length > 1 ? parts : [line];
}
