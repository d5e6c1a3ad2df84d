import BellRing from 'lucide-react-native/icons/bell-ring';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useState } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';

import { normalizeOffsets, type TaskInput } from '../../../domain/task-input';
import { addDays, MINUTES_PER_DAY } from '../../../domain/time';
import { formatShortDate } from '../../../i18n/format-date';
import { joinDetails } from '../../../i18n/join-details';
import { Button } from '../../../ui/controls/button';
import { Icon } from '../../../ui/icon';
import { IconTile } from '../../../ui/icon-tile';
import { ListCard } from '../../../ui/layout/card';
import { ListRow } from '../../../ui/layout/list-row';
import { useLocale } from '../../../ui/locale-scope';
import { Sheet } from '../../../ui/overlays/sheet';
import { useNow } from '../../shared/use-database-query';
import { formatDuration, formatOffset } from './format-offset';

const PRESET_OFFSETS_MIN = [270, 180, 100, 60, 30, 14, 7].map((dayCount) => dayCount * MINUTES_PER_DAY);

export function EarlyRemindersRow({ control }: { control: Control<TaskInput> }) {
  const locale = useLocale();
  const { t, language } = locale;
  const today = useNow().date;
  const dueDate = useWatch({ control, name: 'date' }) ?? today;
  const { value: offsetsMin, onChange: setOffsetsMin } = useController({
    control,
    name: 'earlyReminderOffsetsMin',
  }).field;
  const [isOpen, setIsOpen] = useState(false);
  const durations = joinDetails(
    offsetsMin.map((offsetMin) => formatDuration(offsetMin, t)),
    language,
  );

  function renderOption(offsetMin: number) {
    const isSelected = offsetsMin.includes(offsetMin);
    const date = addDays(dueDate, -Math.floor(offsetMin / MINUTES_PER_DAY));
    return (
      <ListRow
        key={offsetMin}
        role="checkbox"
        aria-checked={isSelected}
        title={formatOffset(offsetMin, t)}
        subtitle={date < today ? t('tasks.editor.reminderPassed') : formatShortDate(date, locale, today)}
        trailing={
          <Icon
            icon={isSelected ? SquareCheck : Square}
            size={24}
            color={isSelected ? 'accent' : 'textSecondary'}
          />
        }
        onPress={() =>
          setOffsetsMin(
            isSelected
              ? offsetsMin.filter((other) => other !== offsetMin)
              : normalizeOffsets([...offsetsMin, offsetMin]),
          )
        }
      />
    );
  }

  return (
    <>
      <ListRow
        title={t('tasks.editor.earlyReminders')}
        subtitle={
          durations === ''
            ? t('tasks.editor.noEarlyReminders')
            : t('tasks.offsets.before', { duration: durations })
        }
        leading={<IconTile icon={BellRing} tone="warning" />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={t('tasks.editor.earlyReminders')}
          message={t('tasks.editor.earlyRemindersMessage')}
          onClose={() => setIsOpen(false)}
        >
          <ListCard>{normalizeOffsets([...PRESET_OFFSETS_MIN, ...offsetsMin]).map(renderOption)}</ListCard>
          <Button label={t('common.actions.done')} onPress={() => setIsOpen(false)} />
        </Sheet>
      )}
    </>
  );
}
