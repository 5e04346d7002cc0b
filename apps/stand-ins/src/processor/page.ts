import type { ParsedInputOf } from '@hantar/core';
import type { payerApi } from '@hantar/core/test-payer';
import type { FastifyInstance } from 'fastify';
import { GOOD_CARD } from './issuer.ts';
import { challengePage, choicePage, type Visit } from './page-views.ts';
import { PAGE_PATH, type Processor } from './processor.ts';

interface PageRequest {
  Params: { secret: string };
  Querystring: { card?: string };
  Body: string;
}

const HTML = 'text/html; charset=utf-8';

function sourceOf(
  form: URLSearchParams,
  { intent }: Visit,
): ParsedInputOf<typeof payerApi.confirm>['body']['source'] {
  if (form.has('wallet') && intent.method !== 'card')
    return { kind: 'wallet', wallet: intent.method };
  const cardId = form.get('cardId');
  if (cardId) return { kind: 'saved_card', cardId };
  return {
    kind: 'new_card',
    number: form.get('number')?.replace(/\D/g, '') ?? '',
    expiryMonth: GOOD_CARD.expiryMonth,
    expiryYear: GOOD_CARD.expiryYear,
    securityCode: '',
    save: form.has('save') || intent.amountCents === 0,
  };
}

/** The processor's own payment page, which a production app sends its customers to. */
export function servePaymentPage(app: FastifyInstance, processor: Processor): void {
  const path = `${PAGE_PATH}/:secret`;
  app.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_, text, done) => done(null, text),
  );

  app.get<PageRequest>(path, ({ params, query }, reply) => {
    const visit = processor.visitOf(params.secret);
    if (visit.intent.status !== 'open') return reply.redirect(visit.returnUrl);
    return reply.type(HTML).send(choicePage(visit, query.card).text);
  });

  app.post<PageRequest>(path, ({ params: { secret }, body, url }, reply) => {
    const visit = processor.visitOf(secret);
    const form = new URLSearchParams(body);
    const { status } = form.has('challenge')
      ? processor.answerChallenge(secret, form.get('challenge') === 'passed')
      : processor.confirm(secret, sourceOf(form, visit));
    if (status === 'challenged') return reply.type(HTML).send(challengePage(visit).text);
    return reply.redirect(url, 303);
  });
}
