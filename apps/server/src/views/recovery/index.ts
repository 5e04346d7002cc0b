import { api, DONE, Refusal, supportAccountsApi } from '@hantar/core';
import { COSTLY } from '../../customers/accounts/limits.ts';
import { sendCode } from '../../customers/accounts/phone-codes.ts';
import { presentUser } from '../../customers/accounts/users.ts';
import { addressOf } from '../../platform/http/rate-limit.ts';
import type { Subject } from '../../platform/services.ts';
import { getResetLink, sendResetLink } from './links.ts';
import { releaseEmail } from './release.ts';
import { resetPassword } from './reset.ts';
import { questionsAbout, secretsOf } from './secrets.ts';
import { vouchForEmail } from './vouch.ts';

/** What the owner of a mailbox can do about the account that names it. */
export const recoverySubject: Subject = {
  mount(router, services) {
    const { db, clock, transact } = services;

    router.handle(
      api.auth.requestReset,
      async ({ body, request }) => {
        await sendResetLink(services, body.email, addressOf(request));
        return DONE;
      },
      COSTLY,
    );

    router.handle(
      api.auth.checkReset,
      async ({ query }) => {
        const { user, email } = await getResetLink(db, clock.now(), query.token);
        const secrets = await secretsOf(services, user);
        // The number is often a pickup's contact too, so its ending would be half an answer.
        return secrets
          ? { email, phoneEnding: null, questions: questionsAbout(secrets) }
          : { email, phoneEnding: user.phone?.slice(-4) ?? null, questions: null };
      },
      COSTLY,
    );

    router.handle(
      api.auth.requestResetCode,
      async ({ body, request }) => {
        const { user } = await getResetLink(db, clock.now(), body.token);
        if (!user.phone) throw new Refusal('invalid', 'This account has no phone number.');
        await sendCode(services, user.phone, addressOf(request));
        return DONE;
      },
      COSTLY,
    );

    router.handle(
      api.auth.resetPassword,
      async ({ body, request }) => {
        await resetPassword(services, body, addressOf(request));
        return DONE;
      },
      COSTLY,
    );

    router.handle(api.auth.releaseEmail, async ({ body }) => {
      await transact((work) => releaseEmail(work, body.token));
      return DONE;
    });

    router.handle(supportAccountsApi.confirmEmail, async ({ params, body }) =>
      presentUser(await transact((work) => vouchForEmail(work, params.id, body.email))),
    );
  },
};
