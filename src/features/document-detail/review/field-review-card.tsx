import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { DateReading, ExtractedField } from '../../../domain/extracted-field';
import { getText } from '../../../domain/trilingual';
import { formatDate } from '../../../i18n/format-date';
import { formatEquivalentDates } from '../../../i18n/format-equivalent-dates';
import { Button } from '../../../ui/controls/button';
import { useLocale } from '../../../ui/locale-scope';
import { Text } from '../../../ui/text';
import { SPACING } from '../../../ui/theme/tokens';
import { openEditor } from '../open-editor';
import { FieldValue } from '../rows/field-value';
import { ReviewButtons, ReviewCard } from './review-card';

interface FieldReviewCardProps {
  field: ExtractedField;
  crop: ReactNode;
  pager: ReactNode;
  onConfirm: (reading?: DateReading) => void;
}

/** Asks the user to confirm a flagged value, or to choose among the readings of a date. */
export function FieldReviewCard({ field, crop, pager, onConfirm }: FieldReviewCardProps) {
  const { t, language } = useLocale();
  const { dateValue, sourceCalendar, alternativeDates } = field;
  const reasons = field.reviewReasons.map((reason) => t(`document.review.fieldReasons.${reason}`));
  const correctField = () => openEditor(field.documentId, { fieldId: field.id });

  if (dateValue === null || alternativeDates.length === 0) {
    return (
      <ReviewCard
        title={t(dateValue ? 'document.review.checkDate' : 'document.review.checkValue')}
        reasons={reasons}
        trailing={pager}
      >
        {crop}
        <FieldValue field={field} isProminent />
        <ReviewButtons>
          <Button label={t('document.review.confirm')} onPress={() => onConfirm()} />
          <Button label={t('document.review.correct')} variant="surface" onPress={correctField} />
        </ReviewButtons>
      </ReviewCard>
    );
  }

  const readings = [{ date: dateValue, calendar: sourceCalendar ?? 'gregorian' }, ...alternativeDates];
  const title = t('document.review.chooseDate', { label: getText(field.label, language).toLowerCase() });
  return (
    <ReviewCard title={title} reasons={reasons} trailing={pager}>
      {crop}
      <ReviewButtons>
        {readings.map((reading, index) => (
          <DateChoice
            key={reading.date}
            reading={reading}
            isLikeliest={index === 0}
            onPress={() => onConfirm(reading)}
          />
        ))}
      </ReviewButtons>
      <Button
        label={t('document.review.otherDate')}
        variant="plain"
        isCompact
        onPress={correctField}
        style={styles.otherDate}
      />
    </ReviewCard>
  );
}

/** A reading in its own calendar, so that it can be compared with the page, above its equivalents. */
function DateChoice({
  reading,
  isLikeliest,
  onPress,
}: {
  reading: DateReading;
  isLikeliest: boolean;
  onPress: () => void;
}) {
  const { language, calendar } = useLocale();
  const printedLocale = { language, calendar: reading.calendar };
  const equivalents = formatEquivalentDates(reading.date, calendar, printedLocale);
  return (
    <>
      <Button
        label={formatDate(reading.date, printedLocale)}
        variant={isLikeliest ? 'primary' : 'surface'}
        onPress={onPress}
      />
      {equivalents !== '' && (
        <Text variant="caption" centered>
          {equivalents}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  otherDate: { marginVertical: -SPACING.sm },
});
