import { countOf, formatRoundMoney } from '../money.ts';

export const SCRATCH_CARD_DAYS = 30;

export const PRIZE_TYPES = ['points', 'voucher', 'none'] as const;

export interface Prize {
  rewardType: (typeof PRIZE_TYPES)[number];
  /** Points, or a voucher's cents. */
  rewardValue: number;
}

/** The table that the server draws from, and that the app and the rules page publish. */
export const SCRATCH_ODDS: readonly (Prize & { percent: number })[] = [
  { rewardType: 'none', rewardValue: 0, percent: 40 },
  { rewardType: 'points', rewardValue: 10, percent: 35 },
  { rewardType: 'points', rewardValue: 25, percent: 20 },
  { rewardType: 'points', rewardValue: 100, percent: 4 },
  { rewardType: 'voucher', rewardValue: 500, percent: 1 },
];

/** The prize for a whole number drawn evenly from 0 to 99. */
export function prizeFor(draw: number): Prize {
  let bound = 0;
  for (const { percent, ...prize } of SCRATCH_ODDS) {
    bound += percent;
    if (draw < bound) return prize;
  }
  throw new RangeError(`The odds do not cover a draw of ${draw}.`);
}

export function prizeName({ rewardType, rewardValue }: Prize): string {
  if (rewardType === 'none') return 'No prize';
  return rewardType === 'points'
    ? countOf(rewardValue, 'point')
    : `${formatRoundMoney(rewardValue)} voucher`;
}

/** The server's public page of the official rules. */
export const SCRATCH_RULES_PATH = '/scratch-card-rules';

/** The official rules, which a promotional game must publish in the app and on the web. */
export const scratchRulesOf = (organiser: string): { topic: string; text: string }[] => [
  {
    topic: 'Organiser',
    text: `${organiser} organises and sponsors this promotion. Apple and Google are not sponsors, and are not involved in any way.`,
  },
  {
    topic: 'Taking part',
    text: 'Each completed delivery earns one card. There is no entry fee, and cards cannot be bought or transferred.',
  },
  {
    topic: 'The draw',
    text: 'Our server draws the prize at random when the card is issued, with the odds shown. How or when you scratch makes no difference.',
  },
  {
    topic: 'Prizes',
    text: 'A prize goes to your account as soon as you reveal it. 100 points are worth S$1 off a delivery. Prizes cannot be exchanged for cash.',
  },
  {
    topic: 'Unclaimed prizes',
    text: `A card expires ${SCRATCH_CARD_DAYS} days after it is issued, and its prize lapses with it. A full refund of the delivery voids a card that is still unscratched.`,
  },
];
