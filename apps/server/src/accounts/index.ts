import { api, Refusal } from '@hantar/core';
import { eq } from 'drizzle-orm';
import type { Subject } from '../platform/services.ts';
import { hashPassword, isPassword } from './passwords.ts';
import { endSessions, startSession } from './sessions.ts';
import { users } from './tables.ts';
import { createUser, presentUser } from './users.ts';

const GUESSABLE = { perMinute: 30 };

export const accountsSubject: Subject = {
  mount(router, { db, transact }) {
    router.handle(
      api.auth.signUp,
      async ({ body }) => {
        const passwordHash = await hashPassword(body.password);
        return transact(async (work) => {
          const user = await createUser(work, body, { email: body.email, passwordHash });
          if (!user) {
            throw new Refusal(
              'email_taken',
              'This email already has an account. Sign in.',
              'email',
            );
          }
          return { token: await startSession(work, user.id), user: presentUser(user) };
        });
      },
      GUESSABLE,
    );

    router.handle(
      api.auth.signIn,
      async ({ body }) => {
        const [user] = await db.select().from(users).where(eq(users.email, body.email));
        const isRight = await isPassword(body.password, user?.passwordHash ?? null);
        if (!user || !isRight) {
          throw new Refusal('wrong_credentials', 'That email and password do not match.');
        }
        const token = await transact((work) => startSession(work, user.id));
        return { token, user: presentUser(user) };
      },
      GUESSABLE,
    );

    router.handle(api.auth.signOut, async ({ userId, sessionId }) => {
      await transact((work) => endSessions(work, userId, sessionId));
      return { done: true } as const;
    });
  },
};
