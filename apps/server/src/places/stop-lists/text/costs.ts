/** How unlikely each thing is in a reading of a list. Only their sizes beside each other matter. */
export const COST = {
  missingPart: 4,
  /** An entry that is a name and no more. */
  loneName: 2.5,
  secondPhone: 2,
  /** Taking words for the name when none of them is known as one, and when others come first. */
  unknownName: 1,
  lateName: 0.55,
  /** Leaving a name over: on a line with the entry's parts, outside those lines, or between them. */
  spareName: { beside: 2, outside: 3, between: 9.5 },
  /** Unknown words that open a second line of details: about as likely a building as another person. */
  spareOpening: 8.6,
  /** A spare name in an entry that is irregular anyway, as two faulty ones run together would be. */
  secondContact: 8,
  /** An address that is only a place's name. */
  placeName: 1.6,
  /** Parting a street from the unit or postal code on the next line. */
  brokenAddress: 6,
  /** A gap inside an entry that takes only some of a paragraph. */
  brokenParagraph: 8,
  /** An entry's fit to the list's shape, when the writer marked its ends and when they did not. */
  framed: { exact: 0, tighter: 0.3, off: 1.2, shapeless: 0.5 },
  unframed: { exact: 0, tighter: 0.5, off: 4, shapeless: 1.4 },
  notNameFirst: 0.3,
};

/** These only place the lines that hold no part. Summed over a whole list, they must not shift a name. */
export const TIE_BREAK = {
  smallTalk: 0.001,
  /** A note, item or reference on the side of an entry where this list does not put them. */
  wrongSide: 0.002,
  gap: 0.003,
  unusedLine: 0.004,
};

/** A reading that costs less than this beyond the best is about as likely, so the customer is asked. */
export const DOUBT = 0.8;

/**
 * The same for another shape, which shifts every row. A name that the best reading leaves over is
 * cheap, as it may be a signature, but it is also just what a shifted list would leave.
 */
export const SHAPE_DOUBT = { tidy: 2.6, nameLeftOver: 6.4 };
