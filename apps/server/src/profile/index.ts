import { api } from '@hantar/core';
import { getUser, presentUser } from '../accounts/users.ts';
import type { Subject } from '../platform/services.ts';
import { deleteAccount, findDeletionBlock } from './deletion.ts';
import { updateUser } from './update.ts';

export const profileSubject: Subject = {
  mount(router, { db, transact }) {
    router.handle(api.me.get, async ({ userId }) => presentUser(await getUser(db, userId)));

    router.handle(api.me.update, async ({ userId, body }) =>
      presentUser(await transact((work) => updateUser(work, userId, body))),
    );

    router.handle(api.me.deletionCheck, async ({ userId }) => ({
      block: await findDeletionBlock(db, userId),
    }));

    router.handle(api.me.remove, async ({ userId }) => {
      await transact((work) => deleteAccount(work, userId));
      return { done: true } as const;
    });
  },
};
