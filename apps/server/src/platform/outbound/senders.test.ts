import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json, text } from 'node:stream/consumers';
import { newMailCertificate } from '@hantar/testing';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { describe, expect, it, onTestFinished } from 'vitest';
import { readConfig, type Environment } from '../config.ts';
import { createLog } from '../log.ts';
import { createSenders } from './senders.ts';

const MAIL = { to: 'mei@example.com', subject: 'Reset', text: 'A secret link' };
const SMS = { to: '+6581234501', text: '123456 is your code' };
const UNSENT = { code: 'unavailable', message: expect.stringMatching(/^We could not send/) };

const certificate = await newMailCertificate();

function productionSenders(settings: Environment) {
  const logged: string[] = [];
  const config = {
    ...readConfig({
      SMTP_HOST: '127.0.0.1',
      SMTP_USER: 'hantar',
      SMTP_PASSWORD: 'relay password',
      MAIL_FROM: 'Hantar <hello@hantar.example>',
      SMS_WEBHOOK_URL: 'https://sms.example',
      SMS_WEBHOOK_KEY: 'webhook-key',
      ...settings,
    }),
    mode: 'production' as const,
  };
  const log = createLog(config, { write: (line) => logged.push(line) });
  return { ...createSenders({ config, log }), logged };
}

async function startSmtp(options?: SMTPServerOptions) {
  const seen: object[] = [];
  const server = new SMTPServer({
    ...certificate,
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 1,
    onAuth({ username, password }, { secure }, done) {
      seen.push({ username, password, secure });
      done(null, { user: username });
    },
    async onData(stream, { envelope, secure }, done) {
      seen.push({
        to: envelope.rcptTo.map(({ address }) => address),
        secure,
        raw: await text(stream),
      });
      done();
    },
    ...options,
  }).on('error', () => undefined);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise((resolve) => server.close(resolve)));
  return { SMTP_PORT: String((server.server.address() as AddressInfo).port), seen };
}

async function startWebhook(status: number | 'hang up') {
  const seen: { headers: IncomingMessage['headers']; body: unknown }[] = [];
  const server = createServer(async (request, response) => {
    seen.push({ headers: request.headers, body: await json(request) });
    if (status === 'hang up') request.socket.destroy();
    else response.writeHead(status, { location: '/elsewhere' }).end();
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close());
  return {
    SMS_WEBHOOK_URL: `http://127.0.0.1:${(server.address() as AddressInfo).port}/sms`,
    seen,
  };
}

describe('mail in production', () => {
  it('signs in and sends only once the connection is encrypted', async () => {
    const { SMTP_PORT, seen } = await startSmtp();
    await productionSenders({ SMTP_PORT, SMTP_CA: certificate.cert }).sendMail(MAIL);
    expect(seen).toEqual([
      { username: 'hantar', password: 'relay password', secure: true },
      {
        to: [MAIL.to],
        secure: true,
        raw: expect.stringMatching(/From: Hantar <hello@hantar.example>.*A secret link/s),
      },
    ]);
  });

  it('gives nothing to a server that offers no encryption', async () => {
    const { SMTP_PORT, seen } = await startSmtp({ disabledCommands: ['STARTTLS'] });
    await expect(
      productionSenders({ SMTP_PORT, SMTP_CA: certificate.cert }).sendMail(MAIL),
    ).rejects.toMatchObject(UNSENT);
    expect(seen).toEqual([]);
  });

  it('gives nothing to a server that nobody vouches for', async () => {
    const { SMTP_PORT, seen } = await startSmtp();
    await expect(productionSenders({ SMTP_PORT }).sendMail(MAIL)).rejects.toMatchObject(UNSENT);
    expect(seen).toEqual([]);
  });

  it('reports a refused recipient, and keeps the address out of the log', async () => {
    const { SMTP_PORT } = await startSmtp({
      onRcptTo: ({ address }, _, done) => done(new Error(`No mailbox ${address}`)),
    });
    const senders = productionSenders({ SMTP_PORT, SMTP_CA: certificate.cert });
    await expect(senders.sendMail(MAIL)).rejects.toMatchObject(UNSENT);
    expect(senders.logged.join()).toContain('EENVELOPE');
    expect(senders.logged.join()).not.toContain(MAIL.to);
  });

  it.each([
    ['5.1.1 No such user', 'invalid'],
    ['5.7.1 Relaying denied', 'unavailable'],
  ])('takes “550 %s” as %s, and only the second is worth a retry', async (message, code) => {
    const { SMTP_PORT } = await startSmtp({ onRcptTo: (_, __, done) => done(new Error(message)) });
    const senders = productionSenders({ SMTP_PORT, SMTP_CA: certificate.cert });
    await expect(senders.sendMail(MAIL)).rejects.toMatchObject({ code });
  });
});

describe('the SMS webhook', () => {
  it('gets the recipient, the sender and the text, with the key', async () => {
    const { SMS_WEBHOOK_URL, seen } = await startWebhook(202);
    await productionSenders({ SMS_WEBHOOK_URL, SMS_SENDER: 'HantarSG' }).sendSms(SMS);
    expect(seen).toMatchObject([
      { headers: { authorization: 'Bearer webhook-key' }, body: { ...SMS, from: 'HantarSG' } },
    ]);
  });

  it.each([401, 500, 307, 'hang up'] as const)('has failed when it answers %s', async (status) => {
    const { SMS_WEBHOOK_URL, seen } = await startWebhook(status);
    const senders = productionSenders({ SMS_WEBHOOK_URL });
    await expect(senders.sendSms(SMS)).rejects.toMatchObject(UNSENT);
    expect(seen).toHaveLength(1);
    expect(senders.logged).toHaveLength(1);
    expect(senders.logged[0]).not.toMatch(/81234501|is your code|webhook-key/);
  });

  it.each(['http://sms.example/send', 'sms.example'])('cannot be set to %s', (SMS_WEBHOOK_URL) => {
    expect(() => readConfig({ SMS_WEBHOOK_URL })).toThrow(/SMS_WEBHOOK_URL/);
  });
});
