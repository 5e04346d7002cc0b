import { api, DONE } from '@hantar/core';
import { createSenders } from '../../platform/outbound/senders.ts';
import { addressOf } from '../../platform/http/rate-limit.ts';
import type { Subject } from '../../platform/services.ts';
import { signInByEmail, signUpByEmail } from './by-email.ts';
import { changePhone, signInByPhone } from './by-phone.ts';
import { accountOfLink, resetPassword, sendResetLink } from './password-reset.ts';
import { sendCode } from './phone-codes.ts';
import { endSessions, revokeAccess } from './sessions.ts';
import { sweepSignIns } from './sweep.ts';

/** Spares each process a flood of hashing. The limits that guard accounts are in `limits.ts`. */
const COSTLY = { perMinute: 30 };

export const accountsSubject: Subject = {
  mount(router, services) {
    const senders = createSenders(services);

    router.handle(
      api.auth.signUp,
      ({ body, request }) => signUpByEmail(services, body, addressOf(request)),
      COSTLY,
    );
    router.handle(
      api.auth.signIn,
      ({ body, request }) => signInByEmail(services, body, addressOf(request)),
      COSTLY,
    );
    router.handle(api.auth.signOut, async ({ userId, sessionId }) => {
      await services.transact((work) => endSessions(work, userId, sessionId));
      return DONE;
    });

    router.handle(
      api.auth.requestCode,
      async ({ body, request }) => {
        await sendCode(services, senders, body.phone, addressOf(request));
        return DONE;
      },
      COSTLY,
    );
    router.handle(
      api.auth.verifyCode,
      ({ body, request }) => signInByPhone(services, body, addressOf(request)),
      COSTLY,
    );
    router.handle(
      api.auth.changePhone,
      ({ userId, body, request }) => changePhone(services, userId, body, addressOf(request)),
      COSTLY,
    );

    router.handle(
      api.auth.requestReset,
      async ({ body, request }) => {
        await sendResetLink(services, senders, body.email, addressOf(request));
        return DONE;
      },
      COSTLY,
    );
    router.handle(api.auth.checkReset, ({ query }) =>
      accountOfLink(services.db, services.clock.now(), query.token),
    );
    router.handle(
      api.auth.resetPassword,
      async ({ body, request }) => {
        await resetPassword(services, body, addressOf(request));
        return DONE;
      },
      COSTLY,
    );
  },
  timers: [sweepSignIns],
  reactions: { 'account.deleting': (work, { user }) => revokeAccess(work, user.id) },
};
