import { Refusal, type StopListInput } from '@hantar/core';
import type { Geo } from '@hantar/geo';
import { openFile } from './files/file.ts';
import type { Sheet } from './files/workbook.ts';
import { readTables } from './tables/read.ts';
import { isChat } from './text/chat.ts';
import { readText } from './text/read.ts';
import { hasPlace, requireFewStops, type Reading } from './words/entry.ts';
import { plainList } from './words/plain.ts';

type Atlas = Pick<Geo, 'locate'>;

/** Sorts pasted text or a file into stops. Refuses none or too many. */
export async function readList(input: StopListInput, atlas: Atlas): Promise<Reading> {
  const { text, file, name } = input;
  if ((text === undefined) === (file === undefined)) {
    throw new Refusal('invalid', 'Paste a list of stops, or else choose a file.', 'text');
  }
  const field = file === undefined ? 'text' : 'file';
  const content = text ?? (await openFile(Buffer.from(file ?? '', 'base64'), name));
  const reading = await (typeof content === 'string'
    ? readPage(content, input, atlas)
    : readWorkbook(content, input, atlas));

  if (reading.entries.length === 0) {
    throw new Refusal(
      'invalid',
      `There are no stops in that ${input.sheet ? 'sheet' : field}.`,
      field,
    );
  }
  requireFewStops(reading.entries.filter(({ closedAs }) => !closedAs).length, field);
  return reading;
}

async function readPage(typed: string, input: StopListInput, atlas: Atlas): Promise<Reading> {
  const text = plainList(typed);
  const tables = isChat(text) ? undefined : await readTables(text, input.columns);
  return tables ?? readText(text, atlas, input.opensWith);
}

/** Only one sheet is read, since the others may be last week's run or a list of every customer. */
async function readWorkbook(sheets: Sheet[], input: StopListInput, atlas: Atlas): Promise<Reading> {
  const wanted = sheets.filter(({ name }) => name === (input.sheet ?? name));
  for (const { name, text } of wanted) {
    const reading = await readPage(text, input, atlas);
    const workbook = { sheets: sheets.map((sheet) => sheet.name), sheet: name };
    if (wanted.length === 1 || reading.entries.some(hasPlace)) return { ...reading, workbook };
  }
  const where = input.sheet === undefined ? 'any sheet' : `a sheet named “${input.sheet}”`;
  throw new Refusal('invalid', `That workbook has no stops in ${where}.`, 'file');
}
