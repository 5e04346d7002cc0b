import { MAX_STOP_LIST_BYTES, Refusal, STOP_LIST_TOO_LARGE, type StopPart } from '@hantar/core';
import type { Geo } from '@hantar/geo';
import type { Entry, Reading } from '../words/entry.ts';
import { piecesOf } from '../words/line.ts';
import { assemble, habitsOf } from './assemble.ts';
import { divide } from './divide.ts';
import { linesOf, type Line } from './lines.ts';
import { markPlaces, settle } from './settle.ts';
import { learnFromSlots } from './slots.ts';

/** Reads lines, blocks of lines or a chat. */
export async function readText(
  text: string,
  atlas: Pick<Geo, 'locate'>,
  opensWith?: StopPart,
): Promise<Reading> {
  if (Buffer.byteLength(text) > MAX_STOP_LIST_BYTES)
    throw new Refusal('too_large', STOP_LIST_TOO_LARGE, 'file');
  const lines = await linesOf(text);
  await markPlaces(lines, atlas);
  return readLines(lines, opensWith);
}

/** Reads text that holds one stop at most. */
export async function entryOfLine(source: string): Promise<Entry | undefined> {
  const line = { at: 0, source, pieces: piecesOf(source), opensParagraph: true };
  return (await readLines([line])).entries[0];
}

async function readLines(lines: Line[], opensWith?: StopPart): Promise<Reading> {
  settle(lines);
  learnFromSlots(lines);
  const { entries, openings } = await divide(lines, opensWith);
  const habits = habitsOf(lines, entries);
  const used = new Set(entries.flatMap((entry) => entry.lines));
  const placeOf = ({ from }: { from: number }): number => lines[from]?.at ?? 0;
  return {
    entries: entries
      .sort((a, b) => placeOf(a) - placeOf(b))
      .map((entry) => assemble(entry, habits)),
    headings: lines
      .filter((line) => !used.has(line))
      .sort((a, b) => a.at - b.at)
      .map(({ source }) => source),
    tables: [],
    openings,
  };
}
