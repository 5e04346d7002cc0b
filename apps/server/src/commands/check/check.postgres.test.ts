import { randomUUID } from 'node:crypto';
import { HOUR } from '@hantar/core';
import { startTestProduction } from '@hantar/testing';
import { execa } from 'execa';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { after } from '../../platform/clock.ts';
import { createPostgresDatabase } from '../../testing/index.ts';
import { checkInstallation } from './index.ts';

const { settings, close } = await startTestProduction();
afterAll(close);

const RECIPIENTS = { mailTo: 'mei@example.com', smsTo: '+6581234567' };

async function check(changes = {}, options = {}, clock?) {
  const found = { ok: {}, warn: {}, mend: {} };
  for await (const finding of checkInstallation({ ...settings, ...changes }, options, clock)) {
    found[finding.verdict][finding.subject] = finding.text;
  }
  return { well: found.ok, warnings: found.warn, toMend: found.mend };
}

test('a sound installation passes, with messages sent and both bridges conforming', async () => {
  const { well, toMend } = await check({}, { ...RECIPIENTS, conformance: true });
  expect(toMend).toEqual({});
  expect(Object.keys(well).join()).toBe(
    'Settings,Database,Clock,Map,Mail,SMS,Cards,PayNow,Card bridge,Bank bridge',
  );
});

test('each fault is named with what to mend, and no key is shown', async () => {
  const wrong = randomUUID();
  const { toMend } = await check(
    {
      SECRET: wrong,
      PROCESSOR_KEY: wrong,
      SMS_WEBHOOK_KEY: wrong,
      SMTP_CA: '',
      BANK_URL: settings.SMS_WEBHOOK_URL,
      GEO_PACK: settings.DATA_DIR,
    },
    RECIPIENTS,
    { now: () => after(new Date(), 8 * HOUR) },
  );
  expect(toMend).toEqual({
    Database: expect.stringContaining('SECRET is not the one'),
    Clock: expect.stringContaining('ahead of'),
    Map: expect.stringContaining('holds no map pack'),
    Mail: expect.stringMatching(/certificate.*SMTP_HOST/s),
    SMS: expect.stringMatching(/401.*SMS_WEBHOOK_KEY/s),
    Cards: expect.stringMatching(/needs the processor’s key.*PROCESSOR_KEY/s),
    PayNow: expect.stringMatching(/not what the protocol describes.*BANK_URL/s),
  });
  expect(JSON.stringify(toMend)).not.toContain(wrong);
});

test('with SMS off, it warns of the accounts that only a code opens', async () => {
  const withoutSms = () => check({ SMS_WEBHOOK_URL: '' });
  expect((await withoutSms()).well.SMS).toContain('by email only');
  await execa('psql', [
    settings.DATABASE_URL,
    `--command=insert into users (id, name, phone, referral_code, created_at)
      values (gen_random_uuid(), 'Mei', '+6581234567', 'K7M4QX94', now())`,
  ]);
  const { warnings, toMend } = await withoutSms();
  expect(warnings).toEqual({ SMS: expect.stringContaining('1 account with a phone number') });
  expect([toMend, (await check()).warnings]).toEqual([{}, {}]);
});

test('it changes no database, whether new or in use', async () => {
  const empty = await createPostgresDatabase(process.env.TEST_DATABASE_URL);
  onTestFinished(empty.drop);
  await check({ DATABASE_URL: empty.url });
  expect((await check({ DATABASE_URL: empty.url })).well.Database).toContain('first start');

  const SECRET = randomUUID();
  const [, REPLACE_SECRET] = /REPLACE_SECRET=(\w+)/.exec((await check({ SECRET })).toMend.Database);
  expect((await check({ SECRET, REPLACE_SECRET })).toMend).toEqual({});
  expect((await check()).toMend).toEqual({});
});
