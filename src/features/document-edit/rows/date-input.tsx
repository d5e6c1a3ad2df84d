import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';

import type { DateFieldKey, DateReading } from '../../../domain/extracted-field';
import type { Locale } from '../../../domain/settings';
import type { Calendar } from '../../../domain/time';
import { formatDate, formatWeekday } from '../../../i18n/format-date';
import { formatEquivalentDates } from '../../../i18n/format-equivalent-dates';
import { joinDetails } from '../../../i18n/join-details';
import { getTranslator } from '../../../i18n/translator';
import { IconButton } from '../../../ui/controls/icon-button';
import { type InputHint, TextField } from '../../../ui/controls/text-field';
import { useLocale } from '../../../ui/locale-scope';
import { parseTypedDate, type TypedDate } from '../../../use-cases/documents/form/parse-typed-date';
import { useNow } from '../../shared/use-database-query';
import { Suggestions } from '../inputs/suggestions';
import { DatePickerSheet } from './date-picker-sheet';
import type { RowInputProps } from './row-input-props';
import { useRowText } from './use-row-text';

interface DateInputProps extends RowInputProps {
  fieldKey: DateFieldKey;
  hijriCalendar: Calendar | null;
}

/** Says how the typed text was understood: `Read as Saturday 21 March 2026 · 1 Farvardin 1405`. */
function getDateHint({ reading: { date, calendar }, isImplausible }: TypedDate, locale: Locale): InputHint {
  const { language } = locale;
  const t = getTranslator(language);
  const typedLocale = { language, calendar };
  const fullDate = `${formatWeekday(date, language)} ${formatDate(date, typedLocale)}`;
  const value = joinDetails([fullDate, formatEquivalentDates(date, locale.calendar, typedLocale)], language);
  const message = t('document.form.understoodAs', { value });
  return isImplausible
    ? { icon: TriangleAlert, color: 'warning', message: `${message}. ${t('document.form.unusualDate')}` }
    : { icon: Check, color: 'accent', message };
}

/** A date that is typed in any spelling and calendar, or picked. */
export function DateInput({ fieldKey, hijriCalendar, ...props }: DateInputProps) {
  const locale = useLocale();
  const { t, language } = locale;
  const today = useNow().date;
  const { text, setText, inputProps } = useRowText(props);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const result = parseTypedDate({ text, key: fieldKey, hijriCalendar }, today);
  const typedDate = 'error' in result ? null : result;
  // A month name leaves no doubt about the order or the calendar.
  const spellOut = ({ date, calendar }: DateReading) => formatDate(date, { language, calendar });
  const alternatives = (typedDate?.alternatives ?? []).map(spellOut);

  const trailing = (
    <>
      <IconButton
        icon={CalendarDays}
        variant="accent"
        label={t('document.form.pickDate', { label: props.label })}
        onPress={() => setIsPickerOpen(true)}
      />
      {props.removeButton}
    </>
  );
  return (
    <>
      <TextField
        {...inputProps}
        placeholder={t('document.form.datePlaceholder')}
        wrapsText
        keyboardType="numbers-and-punctuation"

        hint={props.isChanged && typedDate ? getDateHint(typedDate, locale) : null}
        trailing={trailing}
      />
      <Suggestions
        options={alternatives.map((date) => ({
          label: t('document.form.otherReading', { date }),
          text: date,
        }))}
        onSelect={setText}
      />
      {isPickerOpen && (
        <DatePickerSheet
          title={props.label}
          value={typedDate?.reading ?? null}
          onSelect={(reading) => setText(spellOut(reading))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
