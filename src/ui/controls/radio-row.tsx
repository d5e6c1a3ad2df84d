import Check from 'lucide-react-native/icons/check';

import { Icon } from '../icon';
import { ListRow, type ListRowProps } from '../layout/list-row';

interface RadioRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading'> {
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({ isSelected, ...rowProps }: RadioRowProps) {
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      trailing={isSelected && <Icon icon={Check} color="accent" strokeWidth={2.5} />}
    />
  );
}
