import { type ReactNode, useState } from 'react';

import { ListRow } from '../layout/list-row';
import { OptionSheet, type SheetOption } from '../overlays/option-sheet';

interface OptionRowProps<Value> {
  title: string;
  /** Defaults to the label of the selected option. */
  subtitle?: string;
  /** Shown above the options. */
  message?: string;
  leading?: ReactNode;
  options: readonly SheetOption<Value>[];
  value: Value;
  onSelect: (value: Value) => void;
}

/** A row that shows the selected option and opens a sheet with all of them. */
export function OptionRow<Value extends string | number | null>({
  subtitle,
  leading,
  ...sheetProps
}: OptionRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = sheetProps.options.find((option) => option.value === sheetProps.value);
  return (
    <>
      <ListRow
        title={sheetProps.title}
        subtitle={subtitle ?? selectedOption?.label}
        leading={leading}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionSheet {...sheetProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}
