import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { defineBooleanColumn } from './columns';

/** At most one row. */
export const entitlement = sqliteTable('entitlement', {
  id: integer('id').primaryKey(),
  pro: defineBooleanColumn('pro'),
  transactionId: text('transaction_id'),
  verifiedAt: integer('verified_at'),
});
