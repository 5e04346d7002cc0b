import {
  DAY,
  MINUTE,
  payoutSchema,
  payoutsApi,
  Refusal,
  type ParsedInputOf,
  type Payout,
} from '@hantar/core';
import { found, newId, requireSameRequest } from './ids.ts';
import type { Journal } from './journal.ts';
import type { GatewayService } from './service.ts';

const DELAY = 2 * MINUTE;
/** As at a real processor, a repeat that comes later than this pays out again. */
const KEY_LIFE = DAY;

type Request = ParsedInputOf<typeof payoutsApi.create>['body'];

/** Money that a gateway has taken. */
export interface Charge {
  amountCents: number;
  /** What becomes of its refunds, if they do not simply succeed. */
  refunds?: 'slow' | 'bounce';
}

interface PayoutRecord extends Payout {
  request: Request;
  keyLapsesAt?: number;
  /** A change of status that is still to come. */
  next?: { status: Payout['status']; at: number };
}

/** A gateway's refunds. */
export class Payouts {
  readonly #service: GatewayService;
  readonly #records: Journal<PayoutRecord>;
  readonly #byCharge = new Map<string, Set<string>>();
  readonly #byKey = new Map<string, PayoutRecord>();
  readonly #unfinished = new Set<string>();

  constructor(service: GatewayService, findCharge: (id: string) => Charge | undefined) {
    this.#service = service;
    this.#records = service.openJournal('payouts');
    for (const record of this.#records.values()) this.#index(record);

    service.handle(payoutsApi.get, ({ params }) => found(this.#records.get(params.id)));
    service.handle(payoutsApi.list, ({ query }) =>
      this.#of(query.chargeId).map((record) => ({ ...record.request, ...record })),
    );
    service.handle(payoutsApi.create, ({ body }) =>
      this.#create(body, found(findCharge(body.chargeId))),
    );
  }

  get refundedCents(): number {
    return centsIn(this.#records.values().filter(({ status }) => status === 'succeeded'));
  }

  /** Makes the changes of status that have fallen due. */
  advance(): void {
    const now = this.#service.context.clock.now().getTime();
    for (const id of this.#unfinished) {
      const { next, ...record } = found(this.#records.get(id));
      if (next && next.at <= now) this.#save({ ...record, status: next.status });
    }
  }

  #of(chargeId: string): PayoutRecord[] {
    return [...(this.#byCharge.get(chargeId) ?? [])].map((id) => found(this.#records.get(id)));
  }

  #create(request: Request, charge: Charge): Payout {
    const now = this.#service.context.clock.now().getTime();
    const repeated = this.#byKey.get(request.key);
    if (repeated?.keyLapsesAt && now < repeated.keyLapsesAt) {
      requireSameRequest(repeated.request, request);
      return repeated;
    }
    const earlier = this.#of(request.chargeId);
    const standing = earlier.filter(({ status }) => status !== 'failed');
    if (centsIn(standing) + request.amountCents > charge.amountCents) {
      throw new Refusal('invalid', 'That is more than is left of the charge.');
    }
    const course = this.#courseOf(charge, standing.length < earlier.length);
    const fresh = { id: newId('po'), reference: request.reference, keyLapsesAt: now + KEY_LIFE };
    return this.#save({ ...fresh, request, ...course });
  }

  #courseOf({ refunds }: Charge, hasFailed: boolean): Pick<PayoutRecord, 'status' | 'next'> {
    const { context, faults } = this.#service;
    const at = context.clock.now().getTime() + DELAY;
    if (faults.strikes('failedPayout')) return { status: 'failed' };
    if (refunds === 'slow') return { status: 'pending', next: { status: 'succeeded', at } };
    if (refunds !== 'bounce') return { status: 'succeeded' };
    return hasFailed
      ? { status: 'failed' }
      : { status: 'succeeded', next: { status: 'failed', at } };
  }

  #save(record: PayoutRecord): Payout {
    this.#index(this.#records.set(record.id, record));
    const payout = payoutSchema.parse(record);
    this.#service.webhooks.send({ id: newId('evt'), type: 'payout', payout });
    return payout;
  }

  #index(record: PayoutRecord): void {
    const { id, next } = record;
    const { key, chargeId } = record.request;
    this.#byKey.set(key, record);
    this.#byCharge.set(chargeId, (this.#byCharge.get(chargeId) ?? new Set<string>()).add(id));
    if (next) this.#unfinished.add(id);
    else this.#unfinished.delete(id);
  }
}

function centsIn(records: PayoutRecord[]): number {
  return records.reduce((sum, { request }) => sum + request.amountCents, 0);
}
