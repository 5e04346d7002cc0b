import { api, DONE } from '@hantar/core';
import { eq } from 'drizzle-orm';
import type { Subject } from '../../platform/services.ts';
import { addAddress, changeAddress, listAddresses, removeAddress } from './store.ts';
import { addresses } from './tables.ts';

export const addressesSubject: Subject = {
  mount(router, { db, geo, transact }) {
    router.handle(api.addresses.list, async ({ userId }) => ({
      items: await listAddresses(db, userId),
      nextCursor: null,
    }));

    router.handle(api.addresses.create, ({ userId, body }) =>
      transact((work) => addAddress(work, geo, userId, body)),
    );

    router.handle(api.addresses.update, ({ userId, params: { id }, body }) =>
      transact((work) => changeAddress(work, geo, { id, userId }, body)),
    );

    router.handle(api.addresses.remove, async ({ userId, params: { id } }) => {
      await transact((work) => removeAddress(work, { id, userId }));
      return DONE;
    });
  },
  reactions: {
    async 'account.deleting'({ db }, { user }) {
      await db.delete(addresses).where(eq(addresses.userId, user.id));
    },
  },
};
