import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';

import type { EventEmitter } from '../domain/event-emitter';
import type { Clock } from '../domain/time';

/** One synchronous connection, so a query made during a transaction is part of it. */
export type Database = BaseSQLiteDatabase<'sync', unknown>;

/** Emitted once after each committed write. */
export type ChangeEvent =
  | {
      subject: 'records';
      /** The image files that the changed pages referenced before the write and no longer do. */
      releasedFileNames: string[];
    }
  | { subject: 'settings' | 'entitlement' | 'device_state' };

export interface DatabaseServices {
  database: Database;
  changes: EventEmitter<ChangeEvent>;
  clock: Clock;
}
