import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../icon';
import { Text } from '../text';
import { SPACING } from '../theme/tokens';
import { Touchable } from './touchable';

interface SelectFieldProps {
  label: string;
  value: string;
  /** True when `value` says that nothing is selected. */
  isPlaceholder?: boolean;
  /** Shown before the chevron. */
  trailing?: ReactNode;
  onPress: () => void;
}

/** A form row that looks like a TextField and opens a sheet of options. */
export function SelectField({ label, value, isPlaceholder, trailing, onPress }: SelectFieldProps) {
  return (
    <Touchable aria-label={`${label}: ${value}`} onPress={() => onPress()} style={styles.field}>
      <View style={styles.text}>
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
        <Text
          variant="value"
          weight={isPlaceholder ? 'regular' : undefined}
          color={isPlaceholder ? 'textSecondary' : 'text'}
        >
          {value}
        </Text>
      </View>
      {trailing}
      <Icon icon={ChevronDown} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
});
