import Archive from 'lucide-react-native/icons/archive';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { DocumentListItem } from '../../../database/queries/document-list-items';
import type { Language } from '../../../domain/language';
import type { Locale } from '../../../domain/settings';
import type { IsoDate } from '../../../domain/time';
import { formatAmount } from '../../../i18n/format-amount';
import { getTranslator } from '../../../i18n/translator';
import type { BadgeProps } from '../../../ui/feedback/badge';
import { splitTitle } from '../../shared/split-title';
import { getTimeLeftBadge } from '../../shared/time-left-badge';

/** Returns the title without the holder or issuer that a generated one names, and the one fact to show under it. */
export function describeListItem(
  item: DocumentListItem,
  language: Language,
): { title: string; subtitle: string } {
  const { name: title, details } = splitTitle(item.title, language);
  if (item.amountMinor !== null && (item.category === 'bill' || item.category === 'receipt')) {
    return { title, subtitle: formatAmount(item.amountMinor, item.currency, language) };
  }
  // The last detail is the most specific: a bank card's title ends with its masked number.
  const detail = details.at(-1) ?? item.personName;
  return { title, subtitle: detail ?? getTranslator(language)(`common.categories.${item.category}`) };
}

export function getListItemBadge(item: DocumentListItem, today: IsoDate, locale: Locale): BadgeProps | null {
  const t = getTranslator(locale.language);
  const { keyDateField, flaggedFieldCount } = item;
  if (item.isArchived) return { label: t('library.badges.archived'), tone: 'neutral', icon: Archive };
  if (flaggedFieldCount > 0) {
    return {
      label: t('library.badges.checkDetails', { count: flaggedFieldCount }),
      tone: 'warning',
      icon: TriangleAlert,
    };
  }
  if (item.needsReview)
    return { label: t('library.badges.checkDocument'), tone: 'warning', icon: TriangleAlert };
  return keyDateField && getTimeLeftBadge({ ...item, keyDateField }, today, locale);
}
