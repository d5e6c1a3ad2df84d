import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable } from '../../../ui/controls/touchable';
import { Icon } from '../../../ui/icon';
import { useLocale } from '../../../ui/locale-scope';
import { OptionSheet, type SheetOption } from '../../../ui/overlays/option-sheet';
import { Text } from '../../../ui/text';
import { MIN_TARGET_SIZE, SPACING } from '../../../ui/theme/tokens';

// prettier-ignore
const LISTED_CURRENCIES = ['AED', 'SAR', 'QAR', 'KWD', 'BHD', 'OMR', 'IRR', 'USD', 'EUR', 'GBP', 'JOD', 'EGP', 'INR', 'PKR'] as const;

export function CurrencyButton({
  value,
  onChange,
}: {
  value: string | null;
  onChange: (currency: string | null) => void;
}) {
  const { t } = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('document.form.currency');
  const options: SheetOption<string | null>[] = [
    ...LISTED_CURRENCIES.map((code) => ({
      value: code,
      label: t(`document.currencies.${code}`),
      description: code,
    })),
    { value: null, label: t('document.form.noCurrency') },
  ];
  const selectedLabel = options.find((option) => option.value === value)?.label ?? value;
  return (
    <>
      <Touchable
        aria-label={`${title}: ${selectedLabel}`}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Text variant="label" weight="semibold" color="accent">
          {value ?? title}
        </Text>
        <Icon icon={ChevronDown} size={16} color="accent" />
      </Touchable>
      {isOpen && (
        <OptionSheet
          title={title}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: MIN_TARGET_SIZE,
    paddingEnd: SPACING.sm,
  },
});
