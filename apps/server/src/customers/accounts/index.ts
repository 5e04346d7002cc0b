import { api, DONE } from '@hantar/core';
import { addressOf } from '../../platform/http/rate-limit.ts';
import type { Subject } from '../../platform/services.ts';
import { signInByEmail, signUpByEmail } from './by-email.ts';
import { changePhone, signInByPhone } from './by-phone.ts';
import { endingOf } from './endings.ts';
import { COSTLY } from './limits.ts';
import { sendCode } from './phone-codes.ts';
import { endSessions, revokeAccess } from './sessions.ts';
import { sweepSignIns } from './sweep.ts';

export const accountsSubject: Subject = {
  mount(router, services) {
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
    router.handle(api.auth.ending, async ({ body }) => ({
      ending: await endingOf(services.db, body),
    }));
    router.handle(api.auth.signOut, async ({ userId, sessionId }) => {
      await services.transact((work) => endSessions(work, userId, sessionId));
      return DONE;
    });

    router.handle(
      api.auth.requestCode,
      async ({ body, request }) => {
        await sendCode(services, body.phone, addressOf(request));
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
  },
  timers: [sweepSignIns],
  reactions: { 'account.deleting': (work, { user }) => revokeAccess(work, user.id) },
};
