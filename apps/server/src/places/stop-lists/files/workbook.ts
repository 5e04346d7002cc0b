import { formatPlainDate, MAX_STOP_FILE_BYTES, Refusal } from '@hantar/core';
import { Unzip, UnzipInflate, zipSync } from 'fflate';
import Papa from 'papaparse';
import readXlsxFile from 'read-excel-file/universal';

const MAX_UNPACKED_BYTES = 10_000_000;
const MAX_PARTS = 200;
/** Deflate shrinks data a thousandfold at most, so one step unpacks to about a megabyte at worst. */
const STEP_BYTES = 1024;
/** Empty ones included: the library fills in every cell up to the last row and column in use. */
const MAX_CELLS = 2_000_000;

export interface Sheet {
  name: string;
  /** Its cells as they would be pasted, so that a file and a paste are read alike. */
  text: string;
}

/** The sheets of an XLSX file that hold anything. */
export async function sheetsOf(file: Uint8Array): Promise<Sheet[]> {
  const parts = unpack(file);
  const cells = Object.values(parts).reduce((sum, part) => sum + cellsSpannedBy(part), 0);
  if (!(cells <= MAX_CELLS)) throw tooLarge('has cells far below or beside its list');

  // Packed afresh, so that the library meets only what has been measured.
  const workbook = await readXlsxFile(new Blob([zipSync(parts, { level: 0 })]));
  let room = MAX_STOP_FILE_BYTES;
  return workbook.flatMap(({ sheet, data }) => {
    const rows = data
      .filter((row) => row.some((cell) => cell !== null))
      .map((row) => row.map(textOf));
    // One stored string may fill any number of cells.
    for (const row of rows) for (const cell of row) room -= cell.length + 1;
    if (room < 0) throw tooLarge(`holds over ${MAX_STOP_FILE_BYTES / 1e6} MB of text`);
    return rows.length > 0 ? { name: sheet, text: Papa.unparse(rows, { delimiter: '\t' }) } : [];
  });
}

function tooLarge(cause: string): Refusal {
  const message = `That workbook ${cause}. Copy the rows to deliver into a new one.`;
  return new Refusal('too_large', message, 'file');
}

/** A spreadsheet keeps a time of day as a moment on its calendar's first day, around 1900. */
function textOf(cell: unknown): string {
  if (!(cell instanceof Date)) return String(cell ?? '');
  const moment = new Date(Math.round(cell.getTime() / 1000) * 1000).toISOString();
  const [day, time] = [moment.slice(0, 10), moment.slice(11, 16)];
  if (day < '1905') return time;
  return time === '00:00' ? formatPlainDate(day) : `${formatPlainDate(day)} ${time}`;
}

/** Counts the bytes as they come out, since the sizes that a zip file states may be false. */
function unpack(file: Uint8Array): Record<string, Buffer> {
  const parts: Record<string, Buffer> = {};
  let [count, size] = [0, 0];
  const zip = new Unzip((part) => {
    if (!/\.(xml|rels)$/.test(part.name)) return;
    if (++count > MAX_PARTS) throw tooLarge('has too many sheets');
    const chunks: Uint8Array[] = [];
    part.ondata = (error, chunk, isLast) => {
      if (error) throw error;
      size += chunk.length;
      chunks.push(chunk);
      if (isLast) parts[part.name] = Buffer.concat(chunks);
    };
    part.start();
  });
  zip.register(UnzipInflate);
  for (let at = 0; at < file.length; at += STEP_BYTES) {
    zip.push(file.subarray(at, at + STEP_BYTES), at + STEP_BYTES >= file.length);
    if (size > MAX_UNPACKED_BYTES) throw tooLarge(`unpacks to over ${MAX_UNPACKED_BYTES / 1e6} MB`);
  }
  return parts;
}

/** A sheet's rows, formatted ones included, and the rectangle that reaches its furthest value. */
function cellsSpannedBy(part: Buffer): number {
  if (!part.includes('sheetData')) return 0;
  let [rows, height, width] = [0, 0, 0];
  const references = /\sr\s*=\s*["']([A-Z]*)([^"'<>]*)[^<>]*/g;
  for (const [tag, letters = '', digits] of part.toString().matchAll(references)) {
    rows = Math.max(rows, Number(digits));
    if (!letters || tag.endsWith('/')) continue;
    height = Math.max(height, Number(digits));
    const column = [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0);
    width = Math.max(width, column);
  }
  return rows + height * width;
}
