import type { Reward } from '../contract/rewards.ts';
import { countOf, formatRoundMoney } from '../money.ts';

/** 100 points are worth S$1. */
export function worthOf(points: number): string {
  return formatRoundMoney(points);
}

/** None may cost 200 or less, or every new mailbox with today's birthday would earn one. */
const VOUCHER_COSTS = [300, 500, 1000] as const;

function discount(costPoints: number): Reward {
  const id = `voucher-${costPoints}`;
  const title = `${worthOf(costPoints)} off`;
  return { id, kind: 'discount', title, costPoints, valueCents: costPoints, stock: null };
}

function merchandise(id: string, title: string, costPoints: number, stock: number): Reward {
  return { id, kind: 'merch', title, costPoints, valueCents: null, stock };
}

/** What points buy. Each `stock` is the opening stock; the server counts from there. */
export const CATALOGUE: readonly Reward[] = [
  ...VOUCHER_COSTS.map(discount),
  merchandise('tote-bag', 'Canvas tote bag', 500, 200),
  merchandise('umbrella', 'Folding umbrella', 1200, 100),
  merchandise('cooler-bag', 'Insulated cooler bag', 2000, 50),
  merchandise('parcel-scale', 'Digital parcel scale', 3500, 20),
];

/** Why a balance cannot buy a reward, if it cannot. */
export function shortfallMessage({ costPoints }: Reward, balance: number): string | undefined {
  if (balance >= costPoints) return undefined;
  const shortfall = countOf(costPoints - balance, 'more point');
  return `Not enough points. This costs ${countOf(costPoints, 'point')}, so you need ${shortfall}.`;
}

/** "enough for S$5 off a delivery", or "100 more points to a S$3 voucher". */
export function whatPointsBuy(balance: number): string {
  const affordable = VOUCHER_COSTS.filter((cost) => cost <= balance).at(-1);
  if (affordable) return `enough for ${worthOf(affordable)} off a delivery`;
  const [cheapest] = VOUCHER_COSTS;
  return `${countOf(cheapest - balance, 'more point')} to a ${worthOf(cheapest)} voucher`;
}
