import {
  bankApi,
  isRefusal,
  noticeSchema,
  PAYMENT_RETURN_PATH,
  payNowPayload,
  payoutsApi,
  processorApi,
  Refusal,
  type GatewayName,
  type GatewayNotice,
  type RefusalCode,
} from '@hantar/core';
import type { Config } from '../../platform/config.ts';
import { createClient, type Call } from '../../platform/http/client.ts';
import type { Log } from '../../platform/log.ts';
import {
  GatewayFailure,
  type Bank,
  type CardProcessor,
  type Gateway,
  type Gateways,
} from './gateway.ts';
import { requireSignature, SIGNATURE_HEADER } from './signature.ts';

interface GatewayLink {
  url: string;
  key: string;
  webhookSecret: string;
  timeout: number;
  log: Log;
}

const PAYEE_LENGTH = 25;
const REJECTIONS: readonly RefusalCode[] = ['invalid', 'not_found'];

/** A gateway's own refusals stay here: its 401 must not sign a customer out. */
function clientFor({ url, key, timeout, log }: GatewayLink): Call {
  const call = createClient(url, key, timeout);
  return async (endpoint, ...input) => {
    try {
      return await call(endpoint, ...input);
    } catch (err) {
      log.warn({ err, route: endpoint.path }, 'A call to a payment gateway failed');
      throw new GatewayFailure(isRefusal(err) && REJECTIONS.includes(err.code), err);
    }
  };
}

function parseNotice(body: string): GatewayNotice {
  try {
    return noticeSchema.parse(JSON.parse(body));
  } catch {
    throw new Refusal('invalid', 'This is not a notice that the protocol describes.');
  }
}

function httpGateway(call: Call, { webhookSecret }: GatewayLink): Gateway {
  return {
    createPayout: (body) => call(payoutsApi.create, { body }),
    getPayout: (id) => call(payoutsApi.get, { params: { id } }),
    listPayouts: (chargeId) => call(payoutsApi.list, { query: { chargeId } }),
    readNotice(body, headers, now) {
      requireSignature(webhookSecret, body, String(headers[SIGNATURE_HEADER]), now);
      return parseNotice(body);
    },
  };
}

interface PayerUrls {
  /** Where a native sheet reaches the processor. */
  sheetUrl?: string;
  /** Where the processor's page sends the payer back to. */
  returnUrl?: string;
}

/** The adapter for a processor that speaks the contract's own protocol. */
function httpProcessor(
  link: GatewayLink,
  { sheetUrl = link.url, returnUrl }: PayerUrls,
): CardProcessor {
  const call = clientFor(link);
  return {
    ...httpGateway(call, link),
    createIntent: (request) => call(processorApi.createIntent, { body: { returnUrl, ...request } }),
    getIntent: (id) => call(processorApi.getIntent, { params: { id } }),
    cancelIntent: (id) => call(processorApi.cancelIntent, { params: { id } }),
    sheetFor: ({ secret, pageUrl }) => ({ url: sheetUrl, secret, pageUrl }),
    async createCardSetup(id) {
      const setup = await call(processorApi.createCardSetup, {
        params: { id },
        body: { returnUrl },
      });
      return { url: sheetUrl, ...setup };
    },
    listCards: (id) => call(processorApi.listCards, { params: { id } }),
    async removeCard(id, cardId) {
      await call(processorApi.removeCard, { params: { id, cardId } });
    },
    async forgetCustomer(id) {
      await call(processorApi.forgetCustomer, { params: { id } });
    },
  };
}

function httpBank(link: GatewayLink, uen: string, { operator, mode }: Config): Bank {
  const call = clientFor(link);
  const name = operator.legalName.slice(0, PAYEE_LENGTH);
  return {
    ...httpGateway(call, link),
    codeFor: ({ reference, amountCents, expiresAt }) => ({
      payload: payNowPayload({ uen, name, reference, amountCents, expiresAt }),
      payee: name,
      reference,
      expiresAt,
      testBankUrl: mode === 'demo' ? link.url : null,
    }),
    readStatement: (cursor) => call(bankApi.statement, { query: { cursor } }),
  };
}

/** The bridges that the settings name. */
export function httpGateways(config: Config, log: Log): Partial<Gateways> {
  const { payments: settings } = config;
  function linkTo(name: Uppercase<GatewayName>): GatewayLink | undefined {
    const url = settings[`${name}_URL`];
    const key = settings[`${name}_KEY`];
    const webhookSecret = settings[`${name}_WEBHOOK_SECRET`];
    if (!url || !key || !webhookSecret) return undefined;
    return { url, key, webhookSecret, log, timeout: settings.GATEWAY_TIMEOUT_MS };
  }

  const [processor, bank, uen] = [linkTo('PROCESSOR'), linkTo('BANK'), settings.PAYNOW_UEN];
  const returnUrl = config.publicUrl && config.publicUrl + PAYMENT_RETURN_PATH;
  return {
    processor:
      processor && httpProcessor(processor, { sheetUrl: settings.PROCESSOR_SHEET_URL, returnUrl }),
    bank: bank && uen ? httpBank(bank, uen, config) : undefined,
  };
}
