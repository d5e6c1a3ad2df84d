import type { ReactNode } from 'react';

import { RadioRow } from '../controls/radio-row';
import { ListCard } from '../layout/card';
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
          <RadioRow
            key={String(option.value)}
            isSelected={option.value === value}
            title={option.label}
            subtitle={option.description}
            leading={option.leading}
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
