import { z } from 'zod';

/** Every expected refusal, with its HTTP status. Anything else is a fault. */
export const REFUSAL_STATUS = {
  // Any call
  invalid: 400,
  signed_out: 401,
  bad_key: 401,
  forbidden: 403,
  not_found: 404,
  too_large: 413,
  rate_limited: 429,
  fault: 500,
  unavailable: 503,

  // Accounts
  wrong_credentials: 400,
  email_taken: 409,
  phone_taken: 409,
  common_password: 422,
  wrong_code: 400,
  code_expired: 400,
  code_just_sent: 429,
  name_needed: 422,
  link_expired: 400,
  wrong_account: 403,
  answer_needed: 403,
  wrong_answer: 400,
  birthday_locked: 409,

  // Profile
  order_unfinished: 409,
  too_many_addresses: 409,

  // Quotes
  unserved_stop: 422,
  bad_schedule: 422,
  quote_expired: 409,

  // Orders and dispatch
  wrong_status: 409,
  job_gone: 409,
  too_early: 409,
  proof_needed: 409,
  not_changeable: 409,
  job_changed: 409,
  pin_needed: 409,
  wrong_pin: 409,
  pin_locked: 409,

  // Payments
  not_payable: 409,
  not_refundable: 409,
  refund_pending: 409,
  bad_signature: 400,

  // Chat
  thread_closed: 409,

  // Rewards
  voucher_unusable: 409,
  not_enough_points: 409,
  delivery_needed: 409,
  out_of_stock: 409,
  card_expired: 409,

  // Referrals
  unknown_code: 422,
  own_code: 422,
  same_person: 422,
  referral_loop: 422,
  already_referred: 409,
  too_late: 409,
} as const;

export type RefusalCode = keyof typeof REFUSAL_STATUS;

export const refusalSchema = z.object({
  code: z.enum(Object.keys(REFUSAL_STATUS) as RefusalCode[]),
  /** A sentence fit to show the customer. */
  message: z.string(),
  /** The input at fault, as a dotted path such as `stops.2.contactPhone`. */
  field: z.string().optional(),
});
export type RefusalBody = z.infer<typeof refusalSchema>;

/** The server throws it to refuse a call, and clients throw it again on reading the reply. */
export class Refusal extends Error {
  override readonly name = 'Refusal';
  readonly code: RefusalCode;
  readonly field: string | undefined;

  constructor(code: RefusalCode, message: string, field?: string) {
    super(message);
    this.code = code;
    this.field = field;
  }

  get status(): number {
    return REFUSAL_STATUS[this.code];
  }

  toJSON(): RefusalBody {
    return { code: this.code, message: this.message, field: this.field };
  }
}

export function isRefusal(error: unknown, code?: RefusalCode): error is Refusal {
  return error instanceof Refusal && (code === undefined || error.code === code);
}
