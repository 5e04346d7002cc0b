import { randomUUID } from 'node:crypto';
import {
  redeemRefusal,
  Refusal,
  type Reward,
  type Shipment,
  type Shipping,
  type Voucher,
} from '@hantar/core';
import { eq } from 'drizzle-orm';
import { getUser } from '../../customers/accounts/users.ts';
import { vouchers } from '../../money/vouchers/tables.ts';
import { issueVoucher, presentVoucher } from '../../money/vouchers/vouchers.ts';
import { onlyRow } from '../../platform/database/database.ts';
import type { Work } from '../../platform/work.ts';
import { causeKey } from './causes.ts';
import { findEntry, postPoints } from './ledger.ts';
import { getShipment, presentShipment, readdressShipment } from './shipments.ts';
import { standingOf } from './standing.ts';
import { getReward, takeStock } from './stock.ts';
import { shipments } from './tables.ts';

type Redemption = Voucher | Shipment;

interface RedeemRequest {
  userId: string;
  rewardId: string;
  key?: string;
  address?: Shipping;
}

async function getRedemption({ db, now }: Work, id: string): Promise<Redemption> {
  const [voucher] = await db.select().from(vouchers).where(eq(vouchers.id, id));
  return voucher ? presentVoucher(voucher, now) : presentShipment(await getShipment(db, id));
}

async function hand(work: Work, reward: Reward, request: RedeemRequest): Promise<Redemption> {
  const { userId, rewardId, address } = request;
  const { title, costPoints, valueCents } = reward;
  if (valueCents !== null) {
    return presentVoucher(await issueVoucher(work, { userId, rewardId, valueCents }), work.now);
  }
  if (!address) throw new Refusal('invalid', 'Give an address to send it to.', 'address');
  const rows = await work.db
    .insert(shipments)
    .values({ userId, rewardId, title, costPoints, address, createdAt: work.now })
    .returning();
  return presentShipment(onlyRow(rows));
}

export async function redeem(work: Work, request: RedeemRequest): Promise<Redemption> {
  const { userId, rewardId, address, key = randomUUID() } = request;
  const reward = getReward(work.config, rewardId);
  const user = await getUser(work.db, userId, 'lock');

  const earlier = await findEntry(work.db, userId, causeKey('redeem', key));
  if (earlier) {
    const redemption = await getRedemption(work, earlier.refId);
    if (redemption.rewardId !== rewardId) {
      throw new Refusal('invalid', 'That key has been used for another reward.', 'key');
    }
    // The reply may have been lost, and the address corrected before the retry.
    return address && 'address' in redemption
      ? readdressShipment(work, redemption, address)
      : redemption;
  }

  const refusal = redeemRefusal(reward, await standingOf(work.db, user));
  if (refusal) throw refusal;
  await takeStock(work.db, reward);
  const redemption = await hand(work, reward, request);
  await postPoints(work, userId, {
    delta: -reward.costPoints,
    cause: { kind: 'redeem', key, redemptionId: redemption.id, title: reward.title },
  });
  return redemption;
}
