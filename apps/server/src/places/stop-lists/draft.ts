/** One pasted stop, sorted into fields but not yet checked. */
export interface Draft {
  source: string;
  name: string;
  phones: string[];
  /** Without the unit and the postal code, where those were told apart. */
  address: string;
  units: string[];
  postalCodes: string[];
  note: string;
  /** Who sent it in a chat, as a name or a number. They may not be the recipient. */
  sender?: string;
}

/** What a list holds: its stops, and the titles and column headings around them. */
export interface Reading {
  drafts: Draft[];
  headings: string[];
}
