import Repeat from 'lucide-react-native/icons/repeat';
import { type Control, useController } from 'react-hook-form';

import { REPEAT_INTERVALS_MONTHS, type RepeatIntervalMonths } from '../../../domain/task';
import type { TaskInput } from '../../../domain/task-input';
import type { Calendar } from '../../../domain/time';
import { joinDetails } from '../../../i18n/join-details';
import { OptionRow } from '../../../ui/controls/option-row';
import { IconTile } from '../../../ui/icon-tile';
import { useLocale } from '../../../ui/locale-scope';

interface RepeatRowProps {
  control: Control<TaskInput>;
  /** The calendar that the date picker shows. Choosing an interval makes it the calendar of the rule. */
  calendar: Calendar;
}

export function RepeatRow({ control, calendar }: RepeatRowProps) {
  const { t, language } = useLocale();
  const { value: intervalMonths, onChange: setIntervalMonths } = useController({
    control,
    name: 'repeatIntervalMonths',
  }).field;
  const { value: ruleCalendar, onChange: setRuleCalendar } = useController({
    control,
    name: 'repeatCalendar',
  }).field;

  const formatInterval = (monthCount: RepeatIntervalMonths | null) =>
    monthCount === null
      ? t('tasks.editor.repeatIntervals.never')
      : t(`tasks.editor.repeatIntervals.months${monthCount}`);
  const ruleCalendarName = intervalMonths === null ? null : t(`common.calendars.${ruleCalendar}`);

  return (
    <OptionRow
      title={t('tasks.editor.repeat')}
      subtitle={joinDetails([formatInterval(intervalMonths), ruleCalendarName], language)}
      leading={<IconTile icon={Repeat} tone="blue" />}
      message={t('tasks.editor.repeatMessage', { calendar: t(`common.calendars.${calendar}`) })}
      options={[null, ...REPEAT_INTERVALS_MONTHS].map((value) => ({
        value,
        label: formatInterval(value),
      }))}
      value={intervalMonths}
      onSelect={(monthCount) => {
        setIntervalMonths(monthCount);
        setRuleCalendar(calendar);
      }}
    />
  );
}
