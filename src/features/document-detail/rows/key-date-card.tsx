import { StyleSheet, View } from 'react-native';

import { findField } from '../../../analysis/document-facts';
import type { DocumentOverview } from '../../../database/queries/document-overview';
import type { ExtractedField } from '../../../domain/extracted-field';
import { getDueDateStatus, type KeyDate } from '../../../domain/key-date';
import { countDaysBetween, type IsoDate } from '../../../domain/time';
import { Badge } from '../../../ui/feedback/badge';
import { ProgressBar } from '../../../ui/feedback/progress-bar';
import { Card } from '../../../ui/layout/card';
import { useLocale } from '../../../ui/locale-scope';
import { SPACING } from '../../../ui/theme/tokens';
import { getTimeLeftBadge } from '../../shared/time-left-badge';
import { useNow } from '../../shared/use-database-query';
import { FieldRow } from './field-row';

const MIN_BAR_WIDTH = 96;

interface KeyDateCardProps {
  overview: DocumentOverview;
  field: ExtractedField & KeyDate;
  onCopy: (fieldId: string) => void;
}

/** Returns how much of the time from the start or issue date to `endDate` has passed, or null without such a date. */
function getElapsedFraction(fields: ExtractedField[], endDate: IsoDate, today: IsoDate): number | null {
  const startDate = (findField(fields, 'issue_date', 'start') ?? findField(fields, 'issue_date'))?.dateValue;
  if (!startDate || startDate >= endDate || startDate > today) return null;
  return Math.min(countDaysBetween(startDate, today) / countDaysBetween(startDate, endDate), 1);
}

/** The date that matters most, with the time left until it. */
export function KeyDateCard({ overview: { document, fields, tasks }, field, onCopy }: KeyDateCardProps) {
  const locale = useLocale();
  const today = useNow().date;
  const badge = getTimeLeftBadge({ category: document.category, keyDateField: field, tasks }, today, locale);
  const isPending = field.key === 'due_date' && getDueDateStatus(field.id, tasks) !== 'completed';
  const dayCount = countDaysBetween(today, field.dateValue);
  // In a list the badge names the due date, which this card already shows.
  const label = isPending && dayCount > 1 ? locale.t('deadline.daysLeft', { count: dayCount }) : badge.label;
  const fraction =
    isPending || field.key === 'expiry_date' ? getElapsedFraction(fields, field.dateValue, today) : null;

  // A receipt has no time left, and its badge would only repeat the date.
  const isReceiptDate = document.category === 'receipt' && field.key === 'payment_date';

  return (
    <Card>
      <FieldRow field={field} isProminent onCopy={onCopy} />
      {!isReceiptDate && (
        <View style={styles.timeLeft}>
          {fraction !== null && (
            <View style={styles.bar}>
              <ProgressBar
                fraction={fraction}
                label={locale.t('document.timeElapsed')}
                color={badge.tone === 'danger' ? 'danger' : 'accent'}
              />
            </View>
          )}
          <Badge {...badge} label={label} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  timeLeft: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.md,
    marginTop: -SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  bar: { flexGrow: 1, flexBasis: MIN_BAR_WIDTH },
});
