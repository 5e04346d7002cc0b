import { isUtf8 } from 'node:buffer';
import { MAX_STOP_FILE_BYTES, Refusal, STOP_FILE_TOO_LARGE } from '@hantar/core';
import { fileTypeFromBuffer } from 'file-type';
import { sheetsOf, type Sheet } from './workbook.ts';

const ZIP_SIGNATURE = 'PK\x03\x04';

/** A text file's text, or a workbook's sheets. Any other file is refused, with the cause. */
export async function openFile(bytes: Buffer, name?: string): Promise<string | Sheet[]> {
  const refusal = (cause: string): Refusal =>
    new Refusal('invalid', `${name ? `“${name}”` : 'That file'} ${cause}`, 'file');

  if (bytes.length > MAX_STOP_FILE_BYTES)
    throw new Refusal('too_large', STOP_FILE_TOO_LARGE, 'file');
  if (bytes.length === 0) throw refusal('is empty.');
  if (bytes.toString('latin1', 0, ZIP_SIGNATURE.length) === ZIP_SIGNATURE) {
    return sheetsOf(bytes).catch((error: unknown) => {
      if (error instanceof Refusal) throw error;
      throw refusal('is damaged, or is not an Excel workbook. Save it as XLSX or CSV.');
    });
  }
  if (isUtf8(bytes) && !bytes.includes(0)) return new TextDecoder().decode(bytes);

  const type = await fileTypeFromBuffer(bytes);
  if (type?.ext === 'cfb') {
    throw refusal('is in an old Office format, or has a password. Save it as XLSX, with none.');
  }
  if (type && /^(image|application)\//.test(type.mime)) {
    throw refusal(`is a ${type.ext.toUpperCase()} file. Choose a CSV, TSV, TXT or XLSX file.`);
  }
  throw refusal('is not UTF-8 text. Save it as “CSV UTF-8” or as XLSX.');
}
