import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TimeOfDay } from '../../../domain/time';
import { formatTime } from '../../../i18n/format-date';
import { localizeDigits } from '../../../i18n/format-number';
import { OptionGrid } from '../../../ui/calendar-picker/option-grid';
import { Button } from '../../../ui/controls/button';
import { Card } from '../../../ui/layout/card';
import { useLocale } from '../../../ui/locale-scope';
import { Sheet } from '../../../ui/overlays/sheet';
import { Text } from '../../../ui/text';
import { SPACING } from '../../../ui/theme/tokens';

const TIME_PARTS = [
  { name: 'hour', values: Array.from({ length: 24 }, (_hour, index) => index) },
  { name: 'minute', values: Array.from({ length: 12 }, (_minute, index) => index * 5) },
] as const;

interface TimeSheetProps {
  initialTime: TimeOfDay;
  /** Receives null for all day. */
  onSelect: (time: TimeOfDay | null) => void;
  onClose: () => void;
}

export function TimeSheet({ initialTime, onSelect, onClose }: TimeSheetProps) {
  const { t, language } = useLocale();
  const [time, setTime] = useState(initialTime);

  function confirmTime(selectedTime: TimeOfDay | null): void {
    onClose();
    onSelect(selectedTime);
  }

  return (
    <Sheet title={t('tasks.editor.time')} onClose={onClose}>
      {TIME_PARTS.map(({ name, values }) => (
        <Card key={name} style={styles.card}>
          <Text aria-hidden variant="caption" color="textSecondary" style={styles.label}>
            {t(`tasks.editor.${name}`)}
          </Text>
          <OptionGrid
            label={t(`tasks.editor.${name}`)}
            options={values.map((value) => ({
              value,
              label: localizeDigits(String(value).padStart(2, '0'), language),
            }))}
            value={time[name]}
            columnCount={6}
            onSelect={(value) => setTime({ ...time, [name]: value })}
          />
        </Card>
      ))}
      <View style={styles.buttons}>
        <Button
          label={t('tasks.editor.allDay')}
          variant="neutral"
          onPress={() => confirmTime(null)}
          style={styles.button}
        />
        <Button
          label={t('tasks.editor.setTime', { time: formatTime(time, language) })}
          onPress={() => confirmTime(time)}
          style={styles.button}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.sm },
  label: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
