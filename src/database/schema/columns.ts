import { integer, text } from 'drizzle-orm/sqlite-core';

export function defineBooleanColumn(name: string) {
  return integer(name, { mode: 'boolean' }).notNull();
}

export function defineJsonColumn<Value>(name: string) {
  return text(name, { mode: 'json' }).$type<Value>();
}

/** The columns of `StoredRecord`. */
export const recordColumns = {
  id: text('id').primaryKey(),
  updatedAt: integer('updated_at').notNull(),
  deleted: defineBooleanColumn('deleted'),
};
