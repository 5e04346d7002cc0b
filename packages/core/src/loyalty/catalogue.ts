import type { Reward } from '../contract/rewards.ts';
import { formatRoundMoney } from '../money.ts';

/** 100 points are worth S$1. */
export function worthOf(points: number): string {
  return formatRoundMoney(points);
}

const VOUCHER_COSTS = [200, 300, 500, 1000] as const;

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
