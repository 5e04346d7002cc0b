import { api, DONE } from '@hantar/core';
import { getUser, presentUser } from '../../customers/accounts/users.ts';
import { addressOf } from '../../platform/http/rate-limit.ts';
import type { Subject } from '../../platform/services.ts';
import { limitCodeGuesses } from '../../customers/accounts/referral-codes.ts';
import { deleteAccount, findDeletionBlock } from './deletion.ts';
import { updateUser } from './update.ts';

export const profileSubject: Subject = {
  mount(router, services) {
    const { db, transact } = services;

    router.handle(api.me.get, async ({ userId }) => presentUser(await getUser(db, userId)));

    router.handle(api.me.update, async ({ userId, body, request }) => {
      await limitCodeGuesses(services, body.referralCode, addressOf(request));
      return presentUser(await transact((work) => updateUser(work, userId, body)));
    });

    router.handle(api.me.deletionCheck, async ({ userId }) => ({
      block: await findDeletionBlock(db, userId),
    }));

    router.handle(api.me.remove, async ({ userId }) => {
      await transact((work) => deleteAccount(work, userId));
      return DONE;
    });
  },
};
