import { Refusal, supportLookUpApi, type User } from '@hantar/core';
import { and, eq, isNull, or, type SQL } from 'drizzle-orm';
import { users } from '../../customers/accounts/tables.ts';
import { presentUser } from '../../customers/accounts/users.ts';
import { listOrders } from '../../ordering/orders/list.ts';
import { presentOrders } from '../../ordering/orders/present.ts';
import { orders } from '../../ordering/orders/tables.ts';
import type { Db } from '../../platform/database/database.ts';
import { newestFirst } from '../../platform/database/paging.ts';
import type { Subject } from '../../platform/services.ts';

async function findCustomers(db: Db, where: SQL | undefined): Promise<User[]> {
  const rows = await db
    .select()
    .from(users)
    .where(and(where, isNull(users.deletedAt)));
  return rows.map(presentUser);
}

async function getCustomer(db: Db, id: string): Promise<User> {
  const [customer] = await findCustomers(db, eq(users.id, id));
  if (!customer) throw new Refusal('not_found', 'There is no such customer.');
  return customer;
}

export const supportSubject: Subject = {
  mount(router, services) {
    const { db } = services;

    router.handle(supportLookUpApi.findOrders, async ({ query: { reference, ...page } }) => {
      const found = await newestFirst(db, orders, eq(orders.reference, reference), page);
      return { ...found, items: await presentOrders(db, found.items) };
    });

    router.handle(supportLookUpApi.findCustomers, async ({ query: { email, phone } }) => {
      const hasEither = or(eq(users.email, email ?? ''), eq(users.phone, phone ?? ''));
      return { items: await findCustomers(db, hasEither), nextCursor: null };
    });

    router.handle(supportLookUpApi.customer, ({ params }) => getCustomer(db, params.id));

    router.handle(supportLookUpApi.customerOrders, async ({ params, query }) => {
      const { id } = await getCustomer(db, params.id);
      return listOrders(services, id, query);
    });
  },
};
