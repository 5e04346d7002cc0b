import { formatCode, parseCode } from '../codes.ts';
import { worthOf } from './catalogue.ts';

/** What each side gets. */
export const REFERRAL_POINTS = 300;
export const REFERRAL_WORTH = worthOf(REFERRAL_POINTS);

const CODE_IN_LINK = /invite\/([a-z\d-]+)/i;

/** The code in what someone typed or pasted: the code in any case and spacing, or its link. */
export function parseReferralCode(text: string): string | null {
  const tidy = text.normalize('NFKC');
  return parseCode(CODE_IN_LINK.exec(tidy)?.[1] ?? tidy);
}

export function inviteLink(publicUrl: string, code: string): string {
  return `${publicUrl}/invite/${code}`;
}

/** It carries the code as well as the link, for a friend who installs the app first. */
export function inviteMessage(publicUrl: string, code: string): string {
  return (
    `${REFERRAL_WORTH} for you, ${REFERRAL_WORTH} for me. Send your first parcel with Hantar, and we ` +
    `each get that off our next. My code is ${formatCode(code)}. ${inviteLink(publicUrl, code)}`
  );
}

/** For a friend who has joined and has not booked yet. */
export function nudgeMessage(publicUrl: string, friendName: string): string {
  return (
    `Hi ${friendName}, your ${REFERRAL_WORTH} is waiting at Hantar, and so is mine. We each get it ` +
    `once your first parcel is delivered. ${publicUrl}/calculator`
  );
}

/** The inbox that an address delivers to, once case, a `+tag` and Gmail's dots are ignored. */
export function mailboxOf(email: string): string {
  const [address = '', domain = ''] = email.toLowerCase().split('@');
  const name = address.replace(/\+.*/, '');
  const isGmail = domain === 'gmail.com' || domain === 'googlemail.com';
  return isGmail ? `${name.replaceAll('.', '')}@gmail.com` : `${name}@${domain}`;
}
