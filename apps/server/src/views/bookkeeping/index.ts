import { api } from '@hantar/core';
import { presentReceipt } from '../../money/payments/present.ts';
import { issuedReceipts } from '../../money/payments/tables.ts';
import { newestFirst } from '../../platform/database/paging.ts';
import type { Subject } from '../../platform/services.ts';
import { csvOf } from './csv.ts';
import { searchOrders } from './search.ts';
import { issuedIn, statementOf } from './statement.ts';

export const bookkeepingSubject: Subject = {
  mount(router, { db }) {
    router.handle(api.bookkeeping.search, ({ userId, query }) => searchOrders(db, userId, query));
    router.handle(api.bookkeeping.statement, ({ userId, params }) =>
      statementOf(db, params.month, userId),
    );
    router.handle(api.bookkeeping.receipts, async ({ userId, params, query }) => {
      const page = await newestFirst(db, issuedReceipts, issuedIn(params.month, userId), query);
      return { ...page, items: page.items.map(presentReceipt) };
    });
    router.handle(api.bookkeeping.csv, async ({ userId, params }) => {
      const rows = await db
        .select()
        .from(issuedReceipts)
        .where(issuedIn(params.month, userId))
        .orderBy(issuedReceipts.issuedAt, issuedReceipts.position);
      return { text: csvOf(rows.map(presentReceipt)) };
    });
  },
};
