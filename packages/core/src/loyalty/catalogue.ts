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

export const VOUCHER_REWARDS: readonly Reward[] = VOUCHER_COSTS.map(discount);
