import { api, canMove, Refusal } from '@hantar/core';
import QRCode from 'qrcode';
import { getOrder } from '../orders/store.ts';
import type { Subject } from '../../platform/services.ts';
import { checkAttempts, startAttempt } from './attempts.ts';
import { forgetCardsTimer, mountCards } from '../../money/payments/cards.ts';
import { presentPayment } from '../../money/payments/present.ts';
import { paymentReactions } from './reactions.ts';
import { getReceipt } from './receipts.ts';
import { deadlineTimer, reconcileTimer, statementTimer } from './reconcile.ts';
import { refundTimer } from './refunds.ts';
import { getPayment, paymentFor } from './store.ts';
import { mountSupportCalls } from './support.ts';
import { mountWebhooks, noticeSweep } from './webhooks.ts';

/** Most rows repeat the one above. Naming that PNG filter, "up", is five times faster than trying all. */
const QR_IMAGE = { scale: 12, rendererOpts: { filterType: 2, deflateLevel: 6 } };

export const checkoutSubject: Subject = {
  mount(router, services) {
    const { db } = services;

    router.handle(api.payments.create, ({ userId, body }) =>
      startAttempt(services, { id: body.orderId, userId }, body.method),
    );

    router.handle(api.payments.get, async ({ userId, params: { id } }) =>
      presentPayment(await getPayment(db, { id, userId })),
    );

    router.handle(api.payments.check, async ({ userId, params: { id } }) => ({
      attempt: await checkAttempts(services, { id, userId }),
    }));

    router.handle(api.payments.qrImage, async ({ userId, params: { id } }) => {
      const qr = (await checkAttempts(services, { id, userId }))?.qr;
      if (!qr) throw new Refusal('not_found', 'This order has no PayNow code to pay.');
      return { pngBase64: (await QRCode.toBuffer(qr.payload, QR_IMAGE)).toString('base64') };
    });

    router.handle(api.payments.receipt, async ({ userId, params: { id } }) =>
      getReceipt(db, await getOrder(db, { id, userId })),
    );

    router.handle(api.payments.refundPreview, async ({ userId, params: { id } }) => {
      const order = await getOrder(db, { id, userId });
      if (!canMove(order.status, 'cancel')) {
        throw new Refusal('wrong_status', 'This order can no longer be cancelled.');
      }
      const payment = await paymentFor(db, order);
      return {
        amountCents: payment?.amountCents ?? 0,
        payment: payment ? presentPayment(payment) : null,
        returnsVoucher: order.voucherId !== null,
      };
    });

    mountCards(router, services);
    mountSupportCalls(router, services);
    mountWebhooks(router.app, services);
  },
  timers: [
    deadlineTimer,
    reconcileTimer,
    statementTimer,
    refundTimer,
    forgetCardsTimer,
    noticeSweep,
  ],
  reactions: paymentReactions,
};
