import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';
import { type Control, useController } from 'react-hook-form';

import { REPEAT_INTERVALS_MONTHS, type RepeatIntervalMonths } from '../../../domain/task';
import type { TaskInput } from '../../../domain/task-input';
import type { Calendar } from '../../../domain/time';
import { joinDetails } from '../../../i18n/join-details';
import { IconTile } from '../../../ui/icon-tile';
import { ListRow } from '../../../ui/layout/list-row';
import { useLocale } from '../../../ui/locale-scope';
import { OptionSheet } from '../../../ui/overlays/option-sheet';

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
  const [isOpen, setIsOpen] = useState(false);

  const formatInterval = (monthCount: RepeatIntervalMonths | null) =>
    monthCount === null
      ? t('tasks.editor.repeatIntervals.never')
      : t(`tasks.editor.repeatIntervals.months${monthCount}`);
  const ruleCalendarName = intervalMonths === null ? null : t(`common.calendars.${ruleCalendar}`);

  return (
    <>
      <ListRow
        title={t('tasks.editor.repeat')}
        subtitle={joinDetails([formatInterval(intervalMonths), ruleCalendarName], language)}
        leading={<IconTile icon={Repeat} tone="blue" />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('tasks.editor.repeat')}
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
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
