import { View } from 'react-native';

import type { ExtractedField } from '../../../domain/extracted-field';
import { getText } from '../../../domain/trilingual';
import { formatEquivalentDates } from '../../../i18n/format-equivalent-dates';
import { useLocale } from '../../../ui/locale-scope';
import { Text } from '../../../ui/text';
import { CardNumberValue } from './card-number-value';
import { formatFieldValue } from './format-field-value';

/** The label of `field`, its value and, for a date, its equivalents in other calendars. */
export function FieldValue({ field, isProminent }: { field: ExtractedField; isProminent?: boolean }) {
  const locale = useLocale();
  if (field.key === 'card_number') return <CardNumberValue field={field} />;
  const equivalents = field.dateValue
    ? formatEquivalentDates(field.dateValue, field.sourceCalendar, locale)
    : '';
  return (
    <View accessible>
      <Text variant="caption" color="textSecondary">
        {getText(field.label, locale.language)}
      </Text>
      <Text variant={isProminent ? 'section' : 'value'} weight={isProminent ? 'bold' : undefined}>
        {formatFieldValue(field, locale)}
      </Text>
      {equivalents !== '' && (
        <Text variant="caption" color="textSecondary">
          {equivalents}
        </Text>
      )}
    </View>
  );
}
