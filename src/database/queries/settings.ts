import { DEFAULT_SETTINGS, type Settings } from '../../domain/settings';
import type { Database, DatabaseServices } from '../database';
import { settings } from '../schema/settings';

export function getSettings(database: Database): Settings {
  return database.select().from(settings).get() ?? DEFAULT_SETTINGS;
}

export function updateSettings({ database, changes }: DatabaseServices, patch: Partial<Settings>): void {
  const row = { ...getSettings(database), ...patch, id: 1 };
  database.insert(settings).values(row).onConflictDoUpdate({ target: settings.id, set: row }).run();
  changes.emit({ subject: 'settings' });
}
