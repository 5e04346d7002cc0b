import { countOf, SECOND } from '@hantar/core';
import type { Config } from '../../platform/config.ts';
import { mailTransport, postSms } from '../../platform/outbound/senders.ts';
import { countPhoneOnlyAccounts } from './database.ts';
import { advising, type Warning } from './trial.ts';

const TEXT = 'This is a test from Hantar.';
const MAIL_ADVICE =
  'Check SMTP_HOST, SMTP_PORT, SMTP_USER, SMTP_PASSWORD and MAIL_FROM. TLS is required.';
const SMS_ADVICE = 'Check SMS_WEBHOOK_URL and SMS_WEBHOOK_KEY.';

export async function tryMail(config: Config, to: string | undefined): Promise<string> {
  const smtp = mailTransport(config);
  await smtp.verify().catch(advising(MAIL_ADVICE));
  if (!to) return 'The server lets us in. To send a mail, add --mail-to ADDRESS.';
  await smtp.sendMail({ to, subject: TEXT, text: TEXT }).catch(advising(MAIL_ADVICE));
  return `The server took a mail for ${to}.`;
}

async function withoutSms(config: Config): Promise<string | Warning> {
  // A new database has no accounts, and one that cannot be read has its own finding.
  const stranded = await countPhoneOnlyAccounts(config).catch(() => 0);
  if (stranded === 0) return 'Not set up, so customers sign up by email only.';
  return {
    warning: `Not set up, so ${countOf(stranded, 'account')} with a phone number and no email cannot sign in.\nSet SMS_WEBHOOK_URL, or have support give each one an email.`,
  };
}

export async function trySms(config: Config, to: string | undefined): Promise<string | Warning> {
  const { outbound } = config;
  const url = outbound.SMS_WEBHOOK_URL;
  if (!url) return withoutSms(config);
  if (!to) {
    const signal = AbortSignal.timeout(10 * SECOND);
    await fetch(url, { method: 'HEAD', redirect: 'manual', signal }).catch(advising(SMS_ADVICE));
    return 'Its address answers. To try the key and send a text, add --sms-to NUMBER.';
  }
  const { ok, status } = await postSms(url, outbound, { to, text: TEXT }).catch(
    advising(SMS_ADVICE),
  );
  if (!ok) throw new Error(`It answered ${status}.\n${SMS_ADVICE}`);
  return `It took a text for ${to}.`;
}
