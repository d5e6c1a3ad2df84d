import { type Entitlement, FREE_ENTITLEMENT } from '../../domain/plan';
import type { Database, DatabaseServices } from '../database';
import { entitlement } from '../schema/entitlement';

export function getEntitlement(database: Database): Entitlement {
  return database.select().from(entitlement).get() ?? FREE_ENTITLEMENT;
}

export function saveEntitlement({ database, changes }: DatabaseServices, value: Entitlement): void {
  database
    .insert(entitlement)
    .values({ ...value, id: 1 })
    .onConflictDoUpdate({ target: entitlement.id, set: value })
    .run();
  changes.emit({ subject: 'entitlement' });
}
