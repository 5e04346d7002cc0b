import { DAY, HOUR, MINUTE, PHONE_CODE, RESET_LINK_LIFE, type RefusalCode } from '@hantar/core';

/**
 * Whom a limit counts: one email address or phone number tried from one network address (`pair`),
 * that same identity tried from anywhere, or anything tried from that network address.
 *
 * A pair gets less than an identity does, so one attacker cannot use up the owner's share. Only
 * `pair` limits apply where the owner has signed in before, so many attackers cannot either.
 * An address may be a whole office's or a mobile carrier's, and its limits leave room for that.
 */
export type Scope = 'pair' | 'identity' | 'address';

export interface Limit {
  per: Scope;
  max: number;
  window: number;
  refusal?: RefusalCode;
}

export interface Limits {
  name: string;
  /** Opens the refusal's message, which goes on to say how long to wait. */
  reason: string;
  each: readonly Limit[];
}

/** For a route that hashes or sends. It spares each process a flood; the rest guard the accounts. */
export const COSTLY = { perMinute: 30 };

export const WRONG_PASSWORDS: Limits = {
  name: 'wrong_passwords',
  reason: 'There have been too many wrong passwords. Reset your password, or try again in',
  each: [
    { per: 'pair', max: 10, window: 15 * MINUTE },
    { per: 'identity', max: 100, window: HOUR },
    { per: 'address', max: 200, window: HOUR },
  ],
};

/** Sign-up cannot hide that an email address is taken, so it says so only this often. */
export const TAKEN_EMAILS: Limits = {
  name: 'taken_emails',
  reason: 'There have been too many tries to sign up. Try again in',
  each: [{ per: 'address', max: 30, window: HOUR }],
};

export const CODES_SENT: Limits = {
  name: 'codes_sent',
  reason: 'No code was sent, because of recent requests. You can ask again in',
  each: [
    { per: 'pair', max: 1, window: PHONE_CODE.resendAfter, refusal: 'code_just_sent' },
    { per: 'identity', max: 1, window: PHONE_CODE.resendAfter, refusal: 'code_just_sent' },
    { per: 'pair', max: 5, window: HOUR },
    { per: 'identity', max: 10, window: HOUR },
    { per: 'address', max: 300, window: HOUR },
  ],
};

/** These outlast a code, so that asking for a new one brings no new guesses. */
export const WRONG_CODES: Limits = {
  name: 'wrong_codes',
  reason: 'There have been too many wrong codes. Try again in',
  each: [
    { per: 'pair', max: 10, window: HOUR },
    { per: 'pair', max: 30, window: DAY },
    { per: 'identity', max: 100, window: DAY },
    { per: 'address', max: 100, window: HOUR },
  ],
};

/** While an identity's cap holds, the links that used it up are in the owner's inbox and still work. */
export const RESETS_SENT: Limits = {
  name: 'resets_sent',
  reason: 'No email was sent, because of recent requests. You can ask again in',
  each: [
    { per: 'pair', max: 3, window: RESET_LINK_LIFE },
    { per: 'identity', max: 6, window: RESET_LINK_LIFE },
    { per: 'address', max: 200, window: HOUR },
  ],
};

/** The identity is the account, which could otherwise write to any number of mailboxes. */
export const PROOFS_SENT: Limits = {
  name: 'proofs_sent',
  reason: RESETS_SENT.reason,
  each: [{ per: 'identity', max: 5, window: HOUR }],
};

/**
 * In these two the identity is the inbox, which outlasts any account and has endless `+tag`
 * spellings. Resets are counted for each caller, so that no stranger can use up the owner's.
 */
export const PROOFS_TO_INBOX: Limits = {
  name: 'proofs_to_inbox',
  reason: RESETS_SENT.reason,
  each: [{ per: 'identity', max: 10, window: DAY }],
};

export const RESETS_TO_INBOX: Limits = {
  name: 'resets_to_inbox',
  reason: RESETS_SENT.reason,
  each: [{ per: 'pair', max: 6, window: RESET_LINK_LIFE }],
};

/** The identity is the account. Four digits are soon guessed, so new links bring no new tries. */
export const WRONG_ANSWERS: Limits = {
  name: 'wrong_answers',
  reason: 'There have been too many wrong answers. Try again in',
  each: [
    { per: 'identity', max: 5, window: DAY },
    { per: 'identity', max: 10, window: 90 * DAY },
  ],
};
