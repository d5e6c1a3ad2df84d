import { Switch } from 'react-native';

import { ListRow, type ListRowProps } from '../layout/list-row';
import { COLORS } from '../theme/tokens';
import { useColors } from '../theme/use-colors';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading'> {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({ value, onChange, disabled, ...rowProps }: SwitchRowProps) {
  const colors = useColors();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          trackColor={{ true: colors.accent, false: colors.textSecondary }}
          thumbColor={COLORS.light.surface}
        />
      }
    />
  );
}
