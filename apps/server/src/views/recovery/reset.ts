import {
  DAY,
  Refusal,
  RESET_LINK_LIFE,
  type Answer,
  type api,
  type ParsedInputOf,
} from '@hantar/core';
import { eq } from 'drizzle-orm';
import { forgive, rememberAddress, type Attempt } from '../../customers/accounts/attempts.ts';
import { markSpent, wasSpentOn } from '../../customers/accounts/endings.ts';
import { guess } from '../../customers/accounts/guarded.ts';
import { WRONG_ANSWERS, WRONG_PASSWORDS } from '../../customers/accounts/limits.ts';
import { hashNewPassword } from '../../customers/accounts/passwords.ts';
import { withProvenPhone } from '../../customers/accounts/phone-codes.ts';
import { revokeAccess } from '../../customers/accounts/sessions.ts';
import { sessions } from '../../customers/accounts/tables.ts';
import { moveMailbox } from '../../customers/mailboxes/proof.ts';
import { hashToken } from '../../platform/secrets.ts';
import type { Services } from '../../platform/services.ts';
import type { Work } from '../../platform/work.ts';
import { getResetLink, lockLink } from './links.ts';
import { secretsOf, type Secrets } from './secrets.ts';

type ResetRequest = ParsedInputOf<typeof api.auth.resetPassword>['body'];

/** How long a device that the reset signed out can still learn why. */
const EXPLAINED_FOR = 30 * DAY;

/** Runs `act` if the answer is right. Only one answer is judged in a try. */
function withRightAnswer(
  services: Services,
  { secrets, answer, attempt }: { secrets: Secrets; answer: Answer; attempt: Attempt },
  act: (work: Work) => Promise<void>,
): Promise<void> {
  const { code, contactPhone, cardEnding } = answer;
  const judge = (isRight: boolean, field: keyof Answer, message: string): Promise<void> =>
    guess(services, WRONG_ANSWERS, attempt, async (work) =>
      isRight ? act(work) : new Refusal('wrong_answer', message, field),
    );

  if (code && secrets.phone) {
    return withProvenPhone(services, { phone: secrets.phone, code }, attempt.address, act);
  }
  if (contactPhone) {
    const message = 'That number is not on any of this account’s stops or addresses.';
    return judge(secrets.contactPhones.includes(contactPhone), 'contactPhone', message);
  }
  if (cardEnding) {
    const message = 'No card saved on this account ends with those digits.';
    return judge(secrets.cardEndings.includes(cardEnding), 'cardEnding', message);
  }
  throw new Refusal(
    'answer_needed',
    'This email was never confirmed. Give a code sent to the account’s phone, a contact number from one of its stops or addresses, or a saved card’s last four digits.',
  );
}

/** Proves the mailbox, signs the account out everywhere, and signs nobody in. It is safe to repeat. */
export async function resetPassword(
  services: Services,
  { token, password, keepPhone, ...answer }: ResetRequest,
  address: string,
): Promise<void> {
  // With another password, it is a new request on a used link.
  const request = JSON.stringify([token, password]);
  if (await wasSpentOn(services.db, request, 'password_reset')) return;
  const { user: seen, email } = await getResetLink(services.db, services.clock.now(), token);
  const secrets = await secretsOf(services, seen);
  const passwordHash = await services.turns.take(address, () => hashNewPassword(password));

  async function reset(work: Work): Promise<void> {
    await forgive(work, WRONG_PASSWORDS, { identity: email, address });
    const { user } = await lockLink(work, getResetLink, token);
    const ended = await work.db.select().from(sessions).where(eq(sessions.userId, user.id));
    for (const { tokenHash } of ended) markSpent(work, tokenHash, 'password_reset', EXPLAINED_FOR);
    markSpent(work, hashToken(request), 'password_reset', RESET_LINK_LIFE);
    await revokeAccess(work, user.id);
    const changes = {
      email,
      isEmailProved: true,
      passwordHash,
      phone: keepPhone ? user.phone : null,
    };
    await rememberAddress(work, await moveMailbox(work, user, changes), address);
  }

  const attempt = { identity: seen.id, address };
  await (secrets
    ? withRightAnswer(services, { secrets, answer, attempt }, reset)
    : services.transact(reset));
}
