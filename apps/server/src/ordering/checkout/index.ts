import { api, canMove, Refusal, type IssuedReceipt } from '@hantar/core';
import QRCode from 'qrcode';
import { presentPayment, presentReceipt } from '../../money/payments/present.ts';
import { receiptsOf, sumOf } from '../../money/payments/store.ts';
import type { Subject } from '../../platform/services.ts';
import { sharesOf } from '../orders/bills.ts';
import { readFile } from '../orders/file.ts';
import { getOrder, type OrderKey } from '../orders/store.ts';
import { checkAttempts, startAttempt } from './attempts.ts';
import { reconcileTimer, statementTimer } from './reconcile.ts';
import { refundTimers } from './refunds.ts';
import { mountSupportCalls } from './support.ts';
import { mountWebhooks } from './webhooks.ts';

/** Most rows repeat the one above. Naming that PNG filter, "up", is five times faster than trying all. */
const QR_IMAGE = { scale: 12, rendererOpts: { filterType: 2, deflateLevel: 6 } };

/** Takes an order's money through the gateways, and sends it back. */
export const checkoutSubject: Subject = {
  mount(router, services) {
    const { db } = services;

    /** Money that came late has receipts, although its order has been deleted. */
    async function listReceipts(key: OrderKey): Promise<IssuedReceipt[]> {
      const own = (await receiptsOf(db, key.id)).filter(({ userId }) => userId === key.userId);
      if (own.length === 0) await getOrder(db, key);
      return own.map(presentReceipt);
    }

    router.handle(api.payments.create, ({ userId, body: { orderId, method } }) =>
      startAttempt(services, { id: orderId, userId }, { method }),
    );

    router.handle(api.payments.check, async ({ userId, params: { id } }) => ({
      attempt: await checkAttempts(services, { id, userId }),
    }));

    router.handle(api.payments.qrImage, async ({ userId, params: { id } }) => {
      const qr = (await checkAttempts(services, { id, userId }))?.qr;
      if (!qr) throw new Refusal('not_found', 'This order has no PayNow code to pay.');
      return { pngBase64: (await QRCode.toBuffer(qr.payload, QR_IMAGE)).toString('base64') };
    });

    router.handle(api.payments.receipts, async ({ userId, params: { id } }) => ({
      items: await listReceipts({ id, userId }),
      nextCursor: null,
    }));

    router.handle(api.payments.receipt, async ({ userId, params: { id } }) => {
      const first = (await listReceipts({ id, userId })).find(({ reason }) => reason === 'booking');
      if (!first) throw new Refusal('not_found', 'This order was not paid, so it has no receipt.');
      return first;
    });

    router.handle(api.payments.refundPreview, async ({ userId, params: { id } }) => {
      const file = await readFile(db, { id, userId });
      if (!canMove(file.order.status, 'cancel')) {
        throw new Refusal('wrong_status', 'This order can no longer be cancelled.');
      }
      const shares = sharesOf(file).map((share) => ({
        ...share,
        payment: presentPayment(share.payment),
      }));
      return {
        amountCents: sumOf(shares),
        payment: shares.at(-1)?.payment ?? null,
        shares,
        returnsVoucher: file.order.voucherId !== null,
      };
    });

    mountSupportCalls(router, services);
    mountWebhooks(router.app, services);
  },
  timers: [reconcileTimer, statementTimer, ...refundTimers],
};
