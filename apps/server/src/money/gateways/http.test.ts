import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startGateways } from '@hantar/stand-ins';
import { submitCard } from '@hantar/testing';
import Fastify from 'fastify';
import { beforeAll, expect, test } from 'vitest';
import { systemClock } from '../../platform/clock.ts';
import { readConfig } from '../../platform/config.ts';
import { createLog } from '../../platform/log.ts';
import { describeProcessor } from '../../testing/processor-conformance.ts';
import { httpProcessor } from './http.ts';

const config = readConfig({ LOG_LEVEL: 'silent' });
const log = createLog(config);
const webhooks = [];
let link;

beforeAll(async () => {
  const dataDir = await mkdtemp(join(tmpdir(), 'hantar-'));
  const standIn = await startGateways({ config, log, dataDir, clock: systemClock, isManual: true });
  const receiver = Fastify();
  receiver.addContentTypeParser('application/json', { parseAs: 'string' }, async (_, text) => text);
  receiver.post('/*', ({ body, headers }) => webhooks.push({ body, headers }));
  const connection = await standIn.connect(await receiver.listen({ host: '127.0.0.1', port: 0 }));
  const { PROCESSOR_URL, PROCESSOR_KEY, PROCESSOR_WEBHOOK_SECRET } = standIn.settings;
  const webhookSecret = PROCESSOR_WEBHOOK_SECRET;
  link = { url: PROCESSOR_URL, key: PROCESSOR_KEY, webhookSecret, timeout: 60_000, log };

  return async () => {
    for (const part of [connection, receiver, standIn]) await part.close();
    await rm(dataDir, { recursive: true });
  };
});

describeProcessor('The stand-in', () => ({ processor: httpProcessor(link), submitCard, webhooks }));

test('a wrong key makes the processor unavailable, and signs nobody out', async () => {
  const listing = httpProcessor({ ...link, key: 'wrong' }).listCards('anyone');
  await expect(listing).rejects.toMatchObject({ code: 'unavailable', isRejection: false });
});
