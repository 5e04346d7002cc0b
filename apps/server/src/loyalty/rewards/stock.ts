import { Refusal, VOUCHER_REWARDS, type Reward } from '@hantar/core';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { Config } from '../../platform/config.ts';
import type { Db } from '../../platform/database/database.ts';
import type { Services } from '../../platform/services.ts';
import { stockLevels } from './tables.ts';

/** What points buy. Each `stock` is the opening stock, from which the server counts. */
function catalogueOf({ operator }: Config): Reward[] {
  const goods = operator.merchandise.map((item): Reward => ({
    ...item,
    kind: 'merch',
    valueCents: null,
  }));
  return [...VOUCHER_REWARDS, ...goods];
}

export function getReward(config: Config, id: string): Reward {
  const reward = catalogueOf(config).find((candidate) => candidate.id === id);
  if (!reward) throw new Refusal('not_found', 'There is no such reward.');
  return reward;
}

export async function listRewards({ db, config }: Services): Promise<Reward[]> {
  const levels = await db.select().from(stockLevels);
  return catalogueOf(config).map((reward) => ({
    ...reward,
    stock: levels.find(({ rewardId }) => rewardId === reward.id)?.remaining ?? reward.stock,
  }));
}

/** One statement decides who gets the last item. */
export async function takeStock(db: Db, { id, title, stock }: Reward): Promise<void> {
  if (stock === null) return;
  await db.insert(stockLevels).values({ rewardId: id, remaining: stock }).onConflictDoNothing();
  const taken = await db
    .update(stockLevels)
    .set({ remaining: sql`${stockLevels.remaining} - 1` })
    .where(and(eq(stockLevels.rewardId, id), gt(stockLevels.remaining, 0)))
    .returning();
  if (taken.length === 0) throw new Refusal('out_of_stock', `${title} is out of stock.`);
}

export async function returnStock(db: Db, rewardId: string): Promise<void> {
  await db
    .update(stockLevels)
    .set({ remaining: sql`${stockLevels.remaining} + 1` })
    .where(eq(stockLevels.rewardId, rewardId));
}

export async function setStock(
  { db, config }: Services,
  rewardId: string,
  remaining: number,
): Promise<Reward> {
  const reward = getReward(config, rewardId);
  if (reward.stock === null) throw new Refusal('invalid', 'Only merchandise has a stock.', 'id');
  await db
    .insert(stockLevels)
    .values({ rewardId, remaining })
    .onConflictDoUpdate({ target: stockLevels.rewardId, set: { remaining } });
  return { ...reward, stock: remaining };
}
