import { strToU8, zipSync } from 'fflate';

type Cell = string | number | undefined;

const RELATIONSHIPS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

function columnName(at: number): string {
  return (at < 26 ? '' : columnName(Math.floor(at / 26) - 1)) + String.fromCharCode(65 + (at % 26));
}

function rowXml(cells: Cell[], row: number): string {
  const xml = cells.map((cell, at) => {
    const place = `${columnName(at)}${row + 1}`;
    if (typeof cell === 'number') return `<c r="${place}"><v>${cell}</v></c>`;
    const text = cell?.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
    return text ? `<c r="${place}" t="inlineStr"><is><t>${text}</t></is></c>` : '';
  });
  return `<row r="${row + 1}">${xml.join('')}</row>`;
}

/** An XLSX file with these sheets. Rows and cells may be sparse. */
export function workbookOf(sheets: Record<string, Cell[][]>): Buffer {
  const each = (xml: (name: string, at: number) => string): string =>
    Object.keys(sheets).map(xml).join('');
  const parts = [
    [
      'xl/workbook.xml',
      `<workbook xmlns:r="${RELATIONSHIPS}"><sheets>${each((name, at) => `<sheet name="${name}" sheetId="${at + 1}" r:id="s${at}"/>`)}</sheets></workbook>`,
    ],
    [
      'xl/_rels/workbook.xml.rels',
      `<Relationships>${each((_, at) => `<Relationship Id="s${at}" Type="${RELATIONSHIPS}/worksheet" Target="worksheets/${at}.xml"/>`)}</Relationships>`,
    ],
    ...Object.values(sheets).map((rows, at) => [
      `xl/worksheets/${at}.xml`,
      `<worksheet><sheetData>${rows.map(rowXml).join('')}</sheetData></worksheet>`,
    ]),
  ];
  return Buffer.from(
    zipSync(Object.fromEntries(parts.map(([path, xml]) => [path, strToU8(xml!)]))),
  );
}
