import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import { Icon } from '../icon';
import { ListCard } from '../layout/card';
import { ListRow } from '../layout/list-row';
import { Sheet } from './sheet';

export interface SheetOption<Value> {
  value: Value;
  label: string;
  description?: string;
  leading?: ReactNode;
}

interface OptionSheetProps<Value> {
  title: string;
  message?: string;
  options: readonly SheetOption<Value>[];
  value: Value;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

/** A single choice. Selecting an option closes the sheet. */
export function OptionSheet<Value extends string | number | null>({
  options,
  value,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>) {
  return (
    <Sheet {...sheetProps}>
      <ListCard role="radiogroup">
        {options.map((option) => (
          <ListRow
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            subtitle={option.description}
            leading={option.leading}
            trailing={option.value === value && <Icon icon={Check} color="accent" strokeWidth={2.5} />}
            onPress={() => {
              sheetProps.onClose();
              onSelect(option.value);
            }}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
