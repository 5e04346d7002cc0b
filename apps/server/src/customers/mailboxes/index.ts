import { addressToProve, api, DONE, isRefusal, Refusal } from '@hantar/core';
import { eq } from 'drizzle-orm';
import { addressOf } from '../../platform/http/rate-limit.ts';
import type { Subject } from '../../platform/services.ts';
import { spend } from '../accounts/attempts.ts';
import { PROOFS_SENT } from '../accounts/limits.ts';
import { proofLinks } from '../accounts/tables.ts';
import { getUser, presentUser } from '../accounts/users.ts';
import { changeEmail, changeWarning } from './change.ts';
import {
  countProofTo,
  findProofLink,
  linkExpired,
  proofMail,
  proveMailbox,
  statusOf,
} from './proof.ts';

/** Which mailbox an account has, and whether it is really its user's. */
export const mailboxesSubject: Subject = {
  mount(router, services) {
    const { db, clock, transact } = services;

    router.handle(api.auth.changeEmail, async ({ userId, body, request }) =>
      presentUser(await changeEmail(services, userId, body, addressOf(request))),
    );

    router.handle(api.auth.requestProof, ({ userId, request }) =>
      transact(async (work) => {
        await spend(work, PROOFS_SENT, { identity: userId, address: addressOf(request) });
        const email = addressToProve(await getUser(work.db, userId));
        if (!email) {
          throw new Refusal(
            'invalid',
            'This account has no email that is waiting to be confirmed.',
          );
        }
        await countProofTo(work, email);
        work.schedule(proofMail, userId);
        return DONE;
      }),
    );

    router.handle(api.auth.checkProof, async ({ query }) => {
      const link = await findProofLink(db, clock.now(), query.token);
      if (!link) throw linkExpired();
      return { email: link.email, status: statusOf(link) };
    });

    router.handle(api.auth.proveEmail, async ({ userId, body }) =>
      presentUser(await transact((work) => proveMailbox(work, userId, body.token))),
    );
  },

  timers: [proofMail, changeWarning],

  reactions: {
    async 'account.created'(work, { user }) {
      if (!user.email) return;
      try {
        await countProofTo(work, user.email);
        work.schedule(proofMail, user.id);
      } catch (error) {
        // The sign-up goes on without its mail, which the customer can ask for later.
        if (!isRefusal(error, 'rate_limited')) throw error;
      }
    },

    async 'account.deleting'(work, { user }) {
      await work.db.delete(proofLinks).where(eq(proofLinks.userId, user.id));
    },
  },
};
