import { eq } from 'drizzle-orm';

import type { Database } from '../database';
import { reminderInteractions } from '../schema/reminder-interactions';

export function hasReminderInteraction(database: Database, key: string): boolean {
  return (
    database.select().from(reminderInteractions).where(eq(reminderInteractions.key, key)).get() !== undefined
  );
}

export function addReminderInteraction(database: Database, key: string): void {
  database.insert(reminderInteractions).values({ key }).onConflictDoNothing().run();
}
