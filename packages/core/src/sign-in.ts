import { DAY, HOUR, MINUTE } from './time.ts';

export const PHONE_CODE = { digits: 6, life: 10 * MINUTE, resendAfter: MINUTE };
export const RESET_LINK_LIFE = HOUR;
export const PROOF_LINK_DAYS = 7;
export const PROOF_LINK_LIFE = PROOF_LINK_DAYS * DAY;
export const SHORTEST_PASSWORD = 8;

/** The code in what was typed or pasted: "123 456", or the whole text message. */
export function codeIn(text: string): string | undefined {
  const runs = text.normalize('NFKC').match(/\d(?:[\p{Cf}\p{Pd}\p{Zs}]*\d)*/gu) ?? [];
  const codes = runs
    .map((run) => run.replace(/\D/g, ''))
    .filter((digits) => digits.length === PHONE_CODE.digits);
  return codes.length === 1 ? codes[0] : undefined;
}

/** The token of the reset link in a mail. */
export function resetTokenIn(text: string): string | undefined {
  return /\/reset-password\?token=([\w-]+)/.exec(text)?.[1];
}

/** The token of the link that proves a mailbox. */
export function proofTokenIn(text: string): string | undefined {
  return /\/confirm-email\?token=([\w-]+)/.exec(text)?.[1];
}
