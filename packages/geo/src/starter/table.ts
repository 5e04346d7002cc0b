import type { LatLng } from '@hantar/core';

/** Splits a table with one row to a line and `|` between its cells. */
export function readRows(table: string): string[][] {
  return table
    .split('\n')
    .filter((line) => line.trim() !== '')
    .map((line) => line.split('|').map((cell) => cell.trim()));
}

/**
 * Reads a position written in ten-thousandths of a degree (11 m) north and east of 1°N 103°E:
 * `3040,8318` is 1.3040°N 103.8318°E.
 */
export function readPoint(text = ''): LatLng {
  const match = /^(\d{4}),(\d{4,5})$/.exec(text);
  if (!match) throw new Error(`The starter map has a malformed position: "${text}"`);
  return { lat: (1e4 + Number(match[1])) / 1e4, lng: (103e4 + Number(match[2])) / 1e4 };
}

export function readLine(text = ''): LatLng[] {
  return text.trim().split(/\s+/).map(readPoint);
}

/** Reads names with `;` between them. "Dover {Crescent,Road}" stands for two. */
export function readNames(text = ''): string[] {
  return text.split(/; */).flatMap((name) => {
    const [braces, choices] = /\{(.+)\}/.exec(name) ?? [];
    return braces && choices ? choices.split(',').map((one) => name.replace(braces, one)) : name;
  });
}
