import { useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { ALL_DAY_REMINDER_TIME } from '../../../domain/reminder-times';
import type { TaskInput } from '../../../domain/task-input';
import { formatTime } from '../../../i18n/format-date';
import { Touchable } from '../../../ui/controls/touchable';
import { useLocale } from '../../../ui/locale-scope';
import { Text } from '../../../ui/text';
import { MAX_COMPACT_FONT_SCALE } from '../../../ui/theme/font-scale';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../../ui/theme/tokens';
import { useColors } from '../../../ui/theme/use-colors';
import { TimeSheet } from './time-sheet';

export function TimeField({ control }: { control: Control<TaskInput> }) {
  const colors = useColors();
  const { t, language } = useLocale();
  const { value: time, onChange: setTime } = useController({ control, name: 'time' }).field;
  const [isOpen, setIsOpen] = useState(false);
  const label = time === null ? t('tasks.editor.allDay') : formatTime(time, language);

  return (
    <>
      <Touchable
        aria-label={t('tasks.editor.timeWithValue', { time: label })}
        onPress={() => setIsOpen(true)}
        style={[styles.button, { backgroundColor: colors.surfaceVariant }]}
      >
        <Text variant="label" weight="semibold" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {label}
        </Text>
      </Touchable>
      {isOpen && (
        <TimeSheet
          initialTime={time ?? ALL_DAY_REMINDER_TIME}
          onSelect={setTime}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.tile,
  },
});
