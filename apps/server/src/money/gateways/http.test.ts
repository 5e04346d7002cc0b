import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { HOUR, intentSchema } from '@hantar/core';
import { startGateways } from '@hantar/stand-ins';
import Fastify from 'fastify';
import { afterAll, describe, expect, test } from 'vitest';
import { after, systemClock } from '../../platform/clock.ts';
import { readConfig } from '../../platform/config.ts';
import { createLog } from '../../platform/log.ts';
import { bankCases, processorCases } from './conformance.ts';
import { httpGateways } from './http.ts';
import { scanCode, submitCard } from './test-payer.ts';

const config = readConfig({ LOG_LEVEL: 'silent' });
const log = createLog(config);
const dataDir = await mkdtemp(join(tmpdir(), 'hantar-'));
const standIn = await startGateways({ config, log, dataDir, clock: systemClock, isManual: true });

const webhooks = [];
const receiver = Fastify();
receiver.addContentTypeParser('application/json', { parseAs: 'string' }, async (_, text) => text);
receiver.post('/*', ({ body, headers }) => webhooks.push({ body, headers }));
const connection = await standIn.connect(await receiver.listen({ host: '127.0.0.1', port: 0 }));

afterAll(async () => {
  for (const part of [connection, receiver, standIn]) await part.close();
  await rm(dataDir, { recursive: true });
});

const connect = (changes = {}) =>
  httpGateways(
    readConfig({ ...standIn.settings, PUBLIC_URL: 'https://hantar.example', ...changes }),
    log,
  );
const { processor, bank } = connect();

describe.each([
  ['processor', processorCases(processor, submitCard)],
  ['bank', bankCases(bank, (payload) => scanCode(standIn.settings.BANK_URL, payload), new Date())],
])('the stand-in %s conforms', (_, cases) => {
  test.each(Object.entries(cases))('%s', (_, run) => expect(run()).resolves.toBeUndefined());
});

test('a processor that ignores keys does not conform', async () => {
  const careless = {
    ...processor,
    createIntent: (request) => processor.createIntent({ ...request, key: crypto.randomUUID() }),
    createPayout: (request) => processor.createPayout({ ...request, key: crypto.randomUUID() }),
  };
  const failed = [];
  for (const [name, run] of Object.entries(processorCases(careless, submitCard))) {
    await run().catch(() => failed.push(name.split(',')[0]));
  }
  expect(failed).toEqual(['a key makes one intent', 'a key makes one payout']);
});

test('a success is announced by a webhook, which is refused if altered or old', async () => {
  const reference = crypto.randomUUID();
  const charge = { customerId: 'mei', amountCents: 812, currency: 'SGD', method: 'card' };
  await submitCard(
    processor.sheetFor(await processor.createIntent({ ...charge, key: reference, reference })),
  );
  const find = () => webhooks.find(({ body }) => body.includes(reference));
  await expect.poll(find).toBeDefined();

  const { body, headers } = find();
  const now = new Date();
  expect(processor.readNotice(body, headers, now)).toMatchObject({
    intent: { reference, status: 'succeeded' },
  });
  expect(() => processor.readNotice(`${body} `, headers, now)).toThrow('signature');
  expect(() => processor.readNotice(body, headers, after(now, HOUR))).toThrow('signature');
});

test('a wrong key makes the processor unavailable, and signs nobody out', async () => {
  const listing = connect({ PROCESSOR_KEY: 'wrong' }).processor.listCards('anyone');
  await expect(listing).rejects.toMatchObject({ code: 'unavailable', isRejection: false });
});

test.each(['http://pay.example/1', 'http://localhost.example/', 'javascript:alert(1)', '/pay'])(
  'no customer is sent to pay at %s',
  (url) => expect(intentSchema.shape.pageUrl.safeParse(url).success).toBe(false),
);
