import {
  MAX_STOP_LIST_ROWS,
  Refusal,
  STOP_LIST_TOO_LONG,
  type StopList,
  type StopListProblem,
  type TimeWindow,
} from '@hantar/core';

/** One stop of a list, sorted into fields but not yet checked. */
export interface Entry {
  source: string;
  name: string;
  phones: string[];
  /** As typed, with whatever it says of the door. */
  address: string;
  /** These two hold what a column or a label set apart from the address. */
  postalCodes: string[];
  units: string[];
  notes: string[];
  reference: string;
  items: string[];
  window?: TimeWindow;
  unused: string[];
  /** Who the contact may be, such as a message's sender or a gift's buyer. Never assumed. */
  likelyNames: string[];
  likelyPhones: string[];
  /** What the reader could not settle. */
  doubts: StopListProblem[];
  /** Why a shop's order needs no delivery, as in "cancelled". */
  closedAs?: string;
}

/** What a list holds: its stops, and all that lies around them. */
export interface Reading extends Pick<StopList, 'headings' | 'tables' | 'workbook' | 'openings'> {
  entries: Entry[];
}

export function hasPlace({ address, postalCodes }: Entry): boolean {
  return address !== '' || postalCodes.length > 0;
}

/** A reader calls this as it goes, so that it stops at the first stop too many. */
export function requireFewStops(stops: number, field = 'text'): void {
  if (stops > MAX_STOP_LIST_ROWS) throw new Refusal('too_large', STOP_LIST_TOO_LONG, field);
}

/** Leaves room for stops of many lines, and for the small talk and closed orders between them. */
const MAX_LINES = 3000;

/** Refuses a list that is far too long before any work is spent on it. */
export function requireFewLines(lines: number): void {
  if (lines > MAX_LINES) throw new Refusal('too_large', STOP_LIST_TOO_LONG, 'text');
}
