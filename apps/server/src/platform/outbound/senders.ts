import { Refusal, SECOND } from '@hantar/core';
import { createTransport, type Transporter } from 'nodemailer';
import { z } from 'zod';
import type { Config } from '../config.ts';
import type { Log } from '../log.ts';
import type { OutboundSettings } from '../settings/outbound.ts';

export interface Sms {
  /** In E.164. */
  to: string;
  text: string;
}

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html?: string;
  headers?: Record<string, string>;
}

/** Each resolves once the provider has taken the message, or throws a refusal fit to show. */
export interface Senders {
  sendSms(sms: Sms): Promise<void>;
  sendMail(mail: Mail): Promise<void>;
}

/** Shorter than the app's patience, so that the customer hears why. */
const TIMEOUT = 10 * SECOND;

const badAddressSchema = z.object({
  command: z.literal('RCPT TO'),
  response: z.string().regex(/^5\d\d[ -]5\.1\.[1-3]\b/),
});

/** A provider's error text may quote the recipient, so only its kind is logged. */
function kindOf(error: unknown): unknown {
  if (!(error instanceof Error)) return undefined;
  return 'code' in error && typeof error.code === 'string' ? error.code : error.name;
}

/** The mail server will never take this recipient, so trying again is no use. */
function isBadAddress(error: unknown): boolean {
  return badAddressSchema.safeParse(error).success;
}

export function mailTransport({ outbound: settings, mode }: Config): Transporter {
  const { SMTP_USER: user, SMTP_PASSWORD: pass } = settings;
  const server = {
    host: settings.SMTP_HOST,
    port: settings.SMTP_PORT,
    // Port 465 is encrypted from the start. On any other, a server could otherwise decline to be.
    requireTLS: mode === 'production',
    tls: { ca: settings.SMTP_CA },
    auth: user === undefined ? undefined : { user, pass },
    dnsTimeout: TIMEOUT,
    connectionTimeout: TIMEOUT,
    greetingTimeout: TIMEOUT,
    socketTimeout: TIMEOUT,
  };
  return createTransport(server, { from: settings.MAIL_FROM });
}

export async function postSms(
  url: string,
  settings: OutboundSettings,
  { to, text }: Sms,
): Promise<Response> {
  const response = await fetch(url, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${settings.SMS_WEBHOOK_KEY}`,
      'content-type': 'application/json',
    },
    body: JSON.stringify({ to, from: settings.SMS_SENDER, text }),
    redirect: 'manual',
    signal: AbortSignal.timeout(TIMEOUT),
  });
  await response.body?.cancel();
  return response;
}

export function createSenders({ config, log }: { config: Config; log: Log }): Senders {
  const settings = config.outbound;
  const smtp = mailTransport(config);

  return {
    async sendSms(sms) {
      if (!settings.SMS_WEBHOOK_URL) {
        throw new Refusal('invalid', 'We do not send text messages. Use your email address.');
      }
      const outcome = await postSms(settings.SMS_WEBHOOK_URL, settings, sms).then(
        ({ ok, status }) => ({ ok, reason: status }),
        (error: unknown) => ({ ok: false, reason: kindOf(error) }),
      );
      if (outcome.ok) return;
      log.error({ reason: outcome.reason }, 'The SMS webhook did not take a message');
      throw new Refusal('unavailable', 'We could not send the text message. Please try again.');
    },

    async sendMail(mail) {
      try {
        await smtp.sendMail(mail);
      } catch (error) {
        log.error({ reason: kindOf(error) }, 'The mail server did not take a message');
        throw new Refusal(
          isBadAddress(error) ? 'invalid' : 'unavailable',
          'We could not send the email. Check the address and try again.',
        );
      }
    },
  };
}
