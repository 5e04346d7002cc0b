import {
  CHOSEN_CARD,
  DONE,
  intentSchema,
  MINIMUM_CHARGE_CENTS,
  processorApi,
  Refusal,
  type CardMethod,
  type Decline,
  type Intent,
  type ParsedInputOf,
  type ReplyOf,
} from '@hantar/core';
import { payerApi } from '@hantar/core/test-payer';
import { newToken } from '@hantar/server';
import { found, idForKey, newId, requireSameRequest } from '../gateway/ids.ts';
import type { Journal } from '../gateway/journal.ts';
import { Payouts, type Charge } from '../gateway/payouts.ts';
import type { GatewayService } from '../gateway/service.ts';
import { declineOf, GOOD_CARD, holdCard, type HeldCard } from './issuer.ts';
import type { Visit } from './page-views.ts';

export const PAGE_PATH = '/page';

type Request = ParsedInputOf<typeof processorApi.createIntent>['body'];
type Source = ParsedInputOf<typeof payerApi.confirm>['body']['source'];
type SheetReply = ReplyOf<typeof payerApi.confirm>;

/** What the payer chose in the sheet. */
interface Offer {
  card: HeldCard;
  method: CardMethod;
  save: boolean;
}

/** Saving a card is an intent for no money. */
interface IntentRecord extends Intent, Charge {
  request: Request;
  /** An offer that is waiting on 3-D Secure. */
  challenged?: Offer;
}

export class Processor {
  readonly payouts: Payouts;
  readonly #service: GatewayService;
  readonly #intents: Journal<IntentRecord>;
  readonly #cards: Journal<HeldCard[]>;

  constructor(service: GatewayService) {
    this.#service = service;
    this.#intents = service.openJournal('intents');
    this.#cards = service.openJournal('cards');
    this.payouts = new Payouts(service, (id) => {
      const intent = this.#intents.get(id);
      return intent?.status === 'succeeded' ? intent : undefined;
    });
    this.#serveIntents();
    this.#serveCards();
    this.#serveSheet();
  }

  get charges(): Intent[] {
    return this.#intents.values().filter((it) => it.status === 'succeeded' && it.amountCents > 0);
  }

  /** Settles a payment by force: a cancelled intent succeeds as if it had won the race. */
  settle(paymentId: string, succeeds: boolean): void {
    const intent = found(this.#intents.get(idForKey('pi', paymentId)));
    if (intent.status === 'succeeded') {
      this.#announce(succeeds ? intent : { ...intent, status: 'open', decline: 'declined' });
    } else if (succeeds) {
      this.#accept(intent, { card: GOOD_CARD, method: intent.method, save: false });
    } else {
      this.#decline(intent, 'declined');
    }
  }

  confirm(secret: string, source: Source): SheetReply {
    const intent = this.#bySecret(secret);
    if (intent.status !== 'open') return { status: intent.status };
    const offer = this.#offerOf(source, intent.request.customerId);
    const decline = declineOf(offer.card, this.#service.context.clock.now());
    if (decline) return this.#decline(intent, decline);
    if (!offer.card.isChallenged) return this.#accept(intent, offer);
    this.#intents.set(intent.id, { ...intent, challenged: offer });
    return { status: 'challenged' };
  }

  answerChallenge(secret: string, passed: boolean): SheetReply {
    const { challenged, ...intent } = this.#bySecret(secret);
    if (intent.status !== 'open') return { status: intent.status };
    if (challenged && passed) return this.#accept(intent, challenged);
    return this.#decline(intent, 'not_verified');
  }

  visitOf(secret: string): Visit {
    const intent = this.#bySecret(secret);
    const { customerId, returnUrl } = intent.request;
    return { intent, cards: this.#cardsOf(customerId), returnUrl: found(returnUrl) };
  }

  #serveIntents(): void {
    this.#service.handle(processorApi.createIntent, ({ body }) => {
      if (body.amountCents >= MINIMUM_CHARGE_CENTS) return this.#open(body);
      throw new Refusal('invalid', `The least charge is ${MINIMUM_CHARGE_CENTS} cents.`);
    });
    this.#service.handle(processorApi.getIntent, ({ params }) =>
      found(this.#intents.get(params.id)),
    );
    this.#service.handle(processorApi.cancelIntent, ({ params }) => {
      const intent = found(this.#intents.get(params.id));
      return intent.status === 'open' ? this.#save({ ...intent, status: 'cancelled' }) : intent;
    });
  }

  #serveCards(): void {
    this.#service.handle(processorApi.createCardSetup, ({ params: { id: customerId }, body }) => {
      const noCharge = { reference: '', amountCents: 0, currency: 'SGD', method: 'card' } as const;
      return this.#open({ ...noCharge, ...body, key: newToken(), customerId });
    });
    this.#service.handle(processorApi.listCards, ({ params }) => this.#cardsOf(params.id));
    this.#service.handle(processorApi.removeCard, ({ params: { id, cardId } }) => {
      const kept = this.#cardsOf(id).filter((card) => card.id !== cardId);
      this.#cards.set(id, kept);
      return DONE;
    });
    this.#service.handle(processorApi.forgetCustomer, ({ params }) => {
      this.#cards.set(params.id, []);
      return DONE;
    });
  }

  #serveSheet(): void {
    this.#service.handlePayer(payerApi.confirm, ({ body }) =>
      this.confirm(body.secret, body.source),
    );
    this.#service.handlePayer(payerApi.answerChallenge, ({ body }) =>
      this.answerChallenge(body.secret, body.passed),
    );
  }

  #open(request: Request): IntentRecord {
    const id = idForKey('pi', request.key);
    const repeated = this.#intents.get(id);
    if (repeated) {
      requireSameRequest(repeated.request, request);
      return repeated;
    }
    const secret = `${id}.${newToken()}`;
    const pageUrl =
      request.returnUrl && `${this.#service.url}${PAGE_PATH}/${secret}?card=${CHOSEN_CARD}`;
    const fresh = {
      id,
      secret,
      pageUrl,
      request,
      status: 'open',
      card: null,
      decline: null,
    } as const;
    return this.#intents.set(id, { ...intentSchema.parse({ ...request, ...fresh }), request });
  }

  #bySecret(secret: string): IntentRecord {
    const intent = this.#intents.get(secret.split('.')[0] ?? '');
    return found(intent?.secret === secret ? intent : undefined);
  }

  #cardsOf(customerId: string): HeldCard[] {
    return this.#cards.get(customerId) ?? [];
  }

  #offerOf(source: Source, customerId: string): Offer {
    switch (source.kind) {
      case 'wallet':
        return { card: GOOD_CARD, method: source.wallet, save: false };
      case 'new_card':
        return { card: holdCard(source.number, source), method: 'card', save: source.save };
      case 'saved_card': {
        const card = this.#cardsOf(customerId).find(({ id }) => id === source.cardId);
        if (!card) throw new Refusal('not_found', 'That card has been removed. Choose another.');
        return { card, method: 'card', save: false };
      }
    }
  }

  #accept(intent: IntentRecord, { card, method, save }: Offer): SheetReply {
    const { brand, last4, refunds } = card;
    if (save) {
      const { customerId } = intent.request;
      const others = this.#cardsOf(customerId).filter((other) => other.last4 !== last4);
      this.#cards.set(customerId, [card, ...others]);
    }
    const outcome = { method, refunds, card: { brand, last4 }, decline: null };
    this.#save({ ...intent, ...outcome, status: 'succeeded' });
    return { status: 'succeeded' };
  }

  #decline(intent: IntentRecord, decline: Decline): SheetReply {
    this.#save({ ...intent, decline });
    return { status: 'declined', decline };
  }

  #save(intent: IntentRecord): IntentRecord {
    this.#intents.set(intent.id, intent);
    if (intent.amountCents > 0) this.#announce(intent);
    return intent;
  }

  #announce(record: IntentRecord): void {
    const intent = intentSchema.parse(record);
    this.#service.webhooks.send({ id: newId('evt'), type: 'intent', intent });
  }
}
