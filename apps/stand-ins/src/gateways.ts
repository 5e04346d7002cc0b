import { randomUUID } from 'node:crypto';
import { DONE, sandboxApi, SECOND, supportPaymentsApi, webhookPath } from '@hantar/core';
import { createClient } from '@hantar/server';
import { Bank } from './bank/bank.ts';
import { servePaymentPage } from './processor/page.ts';
import { Processor } from './processor/processor.ts';
import type { StandIn, StandInContext } from './stand-in.ts';
import { Faults } from './gateway/faults.ts';
import { GatewayService } from './gateway/service.ts';

/** No UEN begins with a year 0000, so no real bank can pay the demo's codes. */
const PAYNOW_UEN = '000000000X';

/** The card processor and the bank, each on a port of its own. */
export async function startGateways(context: StandInContext): Promise<StandIn> {
  const faults = new Faults();
  const processorService = new GatewayService('processor', context, faults);
  const bankService = new GatewayService('bank', context, faults);
  const services = [processorService, bankService];
  const processor = new Processor(processorService);
  const bank = new Bank(bankService);
  servePaymentPage(processorService.app, processor);
  let support = createClient('');

  async function settle(): Promise<boolean> {
    processor.payouts.advance();
    const flushes = await Promise.all(services.map(({ webhooks }) => webhooks.flush()));
    return flushes.includes(true);
  }

  return {
    settings: {
      PAYNOW_UEN,
      ...(await processorService.listen()),
      ...(await bankService.listen()),
    },
    settle,
    intercept: (request, response) =>
      services.some((service) => service.takePayerCall(request, response)),

    mount(sandbox) {
      sandbox.handle(sandboxApi.settlePayment, async ({ params, body }) => {
        const { qrReference, amountCents } = await support(supportPaymentsApi.get, { params });
        const succeeds = body.outcome === 'succeeded';
        if (!qrReference) processor.settle(params.id, succeeds);
        else if (succeeds) bank.credit(qrReference, amountCents);
        else bank.reject(qrReference);
        return DONE;
      });

      sandbox.handle(sandboxApi.refundOrder, async ({ params, body }) => {
        await support(supportPaymentsApi.refund, { params, body: { ...body, key: randomUUID() } });
        return DONE;
      });

      sandbox.handle(sandboxApi.books, () => ({
        chargedCents: [...processor.charges, ...bank.charges].reduce(
          (sum, { amountCents }) => sum + amountCents,
          0,
        ),
        refundedCents: processor.payouts.refundedCents + bank.payouts.refundedCents,
      }));

      sandbox.handle(sandboxApi.faults, ({ body }) => {
        faults.set(body);
        for (const { webhooks } of services) webhooks.release();
        return DONE;
      });
    },

    async connect(serverUrl) {
      support = createClient(serverUrl, context.config.partnerKeys.support);
      for (const { name, webhooks } of services) webhooks.url = serverUrl + webhookPath(name);
      const retries = setInterval(() => void settle(), SECOND);
      return {
        async close() {
          clearInterval(retries);
          for (const { webhooks } of services) webhooks.url = undefined;
          await settle();
        },
      };
    },

    async close() {
      for (const service of services) await service.close();
    },
  };
}
