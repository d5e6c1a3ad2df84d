import Archive from 'lucide-react-native/icons/archive';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { DocumentListItem } from '../../../database/queries/document-list-items';
import type { Language } from '../../../domain/language';
import type { Locale } from '../../../domain/settings';
import type { IsoDate } from '../../../domain/time';
import { getText } from '../../../domain/trilingual';
import { isolateText } from '../../../i18n/bidi';
import { formatAmount } from '../../../i18n/format-amount';
import { joinDetails, splitDetails } from '../../../i18n/join-details';
import { getTranslator } from '../../../i18n/translator';
import type { BadgeProps } from '../../../ui/feedback/badge';
import { getTimeLeftBadge } from '../../shared/time-left-badge';

/** Returns the two lines of `item`. A generated title names its holder or issuer, which moves to the subtitle. */
export function describeListItem(
  item: DocumentListItem,
  language: Language,
): { title: string; subtitle: string } {
  const fullTitle = getText(item.title, language);
  const [title = fullTitle, ...titleDetails] = item.title.userEdited[language]
    ? [fullTitle]
    : splitDetails(fullTitle, language);
  const hasRelevantAmount = item.category === 'bill' || item.category === 'receipt';
  const amount =
    hasRelevantAmount && item.amountMinor !== null
      ? formatAmount(item.amountMinor, item.currency, language)
      : null;
  // The last detail is the most specific: a bank card's title ends with its masked number.
  const detail =
    titleDetails.at(-1) ?? item.personName ?? getTranslator(language)(`common.categories.${item.category}`);
  return { title, subtitle: amount === null ? detail : joinDetails([amount, isolateText(detail)], language) };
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
