import { type ReactNode, useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Touchable } from '../../../ui/controls/touchable';
import { OptionSheet, type SheetOption } from '../../../ui/overlays/option-sheet';

interface OptionButtonProps<Value> {
  title: string;
  options: readonly SheetOption<Value>[];
  value: Value;
  onSelect: (value: Value) => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A button that opens a sheet with `options`. */
export function OptionButton<Value extends string | null>({
  style,
  children,
  ...sheetProps
}: OptionButtonProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const { title, options, value } = sheetProps;
  const selectedLabel = options.find((option) => option.value === value)?.label ?? value;
  return (
    <>
      <Touchable aria-label={`${title}: ${selectedLabel}`} onPress={() => setIsOpen(true)} style={style}>
        {children}
      </Touchable>
      {isOpen && <OptionSheet {...sheetProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}
