import { DEFAULT_SETTINGS, type Settings } from '../../domain/settings';
import { cacheStatement } from '../cache-statement';
import type { Database, DatabaseServices } from '../database';
import { settings } from '../schema/settings';

const prepareSelect = cacheStatement((database) => database.select().from(settings).prepare());

export function getSettings(database: Database): Settings {
  return prepareSelect(database).get() ?? DEFAULT_SETTINGS;
}

export function updateSettings({ database, changes }: DatabaseServices, patch: Partial<Settings>): void {
  const row = { ...getSettings(database), ...patch, id: 1 };
  database.insert(settings).values(row).onConflictDoUpdate({ target: settings.id, set: row }).run();
  changes.emit({ subject: 'settings' });
}
