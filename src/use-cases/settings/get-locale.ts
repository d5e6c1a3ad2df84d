import { getSettings } from '../../database/queries/settings';
import { type Locale, resolveLocale } from '../../domain/settings';
import type { Services } from '../../services/services';

export function getLocale({ database, device }: Pick<Services, 'database' | 'device'>): Locale {
  return resolveLocale(getSettings(database), device.getLanguageCodes());
}
