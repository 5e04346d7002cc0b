import { api, supportRewardsApi, type OrderMove } from '@hantar/core';
import { eq } from 'drizzle-orm';
import { getUser } from '../../customers/accounts/users.ts';
import { returnVoucher, takeVoucher } from '../../money/vouchers/vouchers.ts';
import type { Router } from '../../platform/http/router.ts';
import type { Services, Subject } from '../../platform/services.ts';
import { claimCelebration, nextCelebration } from './celebrations.ts';
import { listEntries } from './ledger.ts';
import { expiryMail, remindOfVouchers } from './mail.ts';
import { lockMember } from './members.ts';
import { earnPoints, reversePoints } from './order-points.ts';
import { redeem } from './redeem.ts';
import { mountRulesPage } from './rules-page.ts';
import {
  getCard,
  issueCard,
  listUnscratchedCards,
  presentCard,
  revealCard,
  voidCard,
} from './scratch-cards.ts';
import {
  cancelShipment,
  eraseShipments,
  getShipment,
  listShipments,
  presentShipment,
  readdressShipment,
  requireDeliverable,
  settleShipment,
} from './shipments.ts';
import { standingOf } from './standing.ts';
import { listRewards, setStock } from './stock.ts';
import { celebrations, shipments } from './tables.ts';
import { listVouchers } from './voucher-list.ts';

const RETURNS_VOUCHER: readonly OrderMove[] = ['cancel', 'find_no_driver'];

function mountCustomerRoutes(router: Router, services: Services): void {
  const { db, clock, geo, transact } = services;

  router.handle(api.points.list, ({ userId, query }) => listEntries(db, userId, query));
  router.handle(api.vouchers.list, ({ userId, query }) => listVouchers(services, userId, query));

  router.handle(api.rewards.list, async () => ({
    items: await listRewards(services),
    nextCursor: null,
  }));
  router.handle(api.rewards.standing, async ({ userId }) =>
    standingOf(db, await getUser(db, userId)),
  );
  router.handle(api.rewards.redeem, ({ userId, params, body }) => {
    if (body.address) requireDeliverable(geo, body.address);
    return transact((work) => redeem(work, { ...body, userId, rewardId: params.id }));
  });

  router.handle(api.rewards.readdressShipment, ({ userId, params: { id }, body: { address } }) => {
    requireDeliverable(geo, address);
    return transact((work) => readdressShipment(work, { userId, id }, address));
  });
  router.handle(api.rewards.cancelShipment, ({ userId, params }) =>
    transact((work) => cancelShipment(work, userId, params.id)),
  );
  router.handle(api.rewards.shipment, async ({ userId, params }) =>
    presentShipment(await getShipment(db, params.id, userId)),
  );
  router.handle(api.rewards.shipments, ({ userId, query }) =>
    listShipments(db, eq(shipments.userId, userId), query),
  );

  router.handle(api.scratchCards.list, ({ userId, query }) =>
    listUnscratchedCards(services, userId, query),
  );
  router.handle(api.scratchCards.get, async ({ userId, params }) =>
    presentCard(await getCard(db, userId, params.id), clock.now()),
  );
  router.handle(api.scratchCards.reveal, ({ userId, params }) =>
    transact((work) => revealCard(work, userId, params.id)),
  );

  router.handle(api.celebrations.next, async ({ userId }) => ({
    celebration: await nextCelebration(db, userId),
  }));
  router.handle(api.celebrations.claim, async ({ userId, params: { id }, body: { key } }) => ({
    granted: await claimCelebration(db, { userId, id, key }),
  }));
}

function mountSupportRoutes(router: Router, services: Services): void {
  const { db, transact } = services;

  router.handle(supportRewardsApi.pendingShipments, ({ query }) =>
    listShipments(db, eq(shipments.status, 'pending'), query),
  );
  router.handle(supportRewardsApi.settleShipment, ({ params, body }) =>
    transact((work) => settleShipment(work, params.id, body.status)),
  );
  router.handle(supportRewardsApi.setStock, ({ params, body }) =>
    setStock(services, params.id, body.stock),
  );
}

export const rewardsSubject: Subject = {
  mount(router, services) {
    mountCustomerRoutes(router, services);
    mountSupportRoutes(router, services);
    mountRulesPage(router, services.config.operator.legalName);
  },

  timers: [remindOfVouchers, expiryMail],

  reactions: {
    'order.created': (work, { order }) => takeVoucher(work, order),

    'order.deleting': (work, { order }) => returnVoucher(work, order),

    async 'order.moved'(work, { order, move }) {
      if (RETURNS_VOUCHER.includes(move)) await returnVoucher(work, order);
      // Its voucher is no longer held, but spent.
      if (move === 'pay' && order.voucherId) work.markStale(order.userId, 'rewards');
      if (move !== 'complete') return;
      await earnPoints(work, order);
      await issueCard(work, order);
    },

    async 'order.refunded'(work, { order, refundedCents }) {
      await lockMember(work, order.userId);
      await reversePoints(work, order, refundedCents);
      if (refundedCents < order.price.totalCents) return;
      await returnVoucher(work, order);
      await voidCard(work, order);
    },

    async 'account.deleting'(work, { user }) {
      await eraseShipments(work, user.id);
      await work.db.delete(celebrations).where(eq(celebrations.userId, user.id));
    },
  },
};
