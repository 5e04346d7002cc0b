import { api, dispatchApi, hasEnded, isUnderWay, stopParams } from '@hantar/core';
import type { z } from 'zod';
import { getOrder, getStops } from '../../ordering/orders/store.ts';
import type { Subject } from '../../platform/services.ts';
import { positionsOf } from './positions.ts';
import { sendProof } from './proofs.ts';

const REPORT_BODY_LIMIT = 512 * 1024;

const PROOF_PATH = '/orders/:id/stops/:seq/proof';
const PROOF_ROUTES = [
  { access: 'customer', path: PROOF_PATH, tag: 'orders' },
  { access: 'support', path: `/partner/support${PROOF_PATH}`, tag: 'partner' },
] as const;

export const trackingSubject: Subject = {
  mount(router, services) {
    const { db } = services;
    const positions = positionsOf(services);

    router.handle(dispatchApi.reportPositions, ({ body }) => positions.report(body.items), {
      bodyLimit: REPORT_BODY_LIMIT,
    });

    router.handle(api.tracking.snapshot, async ({ userId, params: { id } }) => {
      const order = await getOrder(db, { id, userId });
      if (!isUnderWay(order.status)) return { location: null, approach: null };
      const [pickup] = await getStops(db, id);
      return { location: await positions.lastOf(order), approach: pickup?.leg ?? null };
    });

    for (const { access, path, tag } of PROOF_ROUTES) {
      router.app.get<{ Params: z.output<typeof stopParams> }>(
        path,
        {
          schema: {
            summary: 'A finished stop’s photo',
            tags: [tag],
            security: [{ [access]: [] }],
            params: stopParams,
          },
          preParsing: (request) => router.admit(request, access),
        },
        async ({ params: { id, seq }, caller }, reply) => {
          await getOrder(db, access === 'support' ? { id } : { id, userId: caller?.userId ?? '' });
          await sendProof(db, reply, (await getStops(db, id))[seq]);
        },
      );
    }
  },

  reactions: {
    async 'order.changed'(work, { order }) {
      if (order.driverId) work.signals.push({ kind: 'revised', orderId: order.id });
    },

    async 'order.moved'(work, { order, move }) {
      if (move === 'drop_out' || hasEnded(order.status)) {
        work.signals.push({ kind: 'released', orderId: order.id });
      }
    },
  },
};
