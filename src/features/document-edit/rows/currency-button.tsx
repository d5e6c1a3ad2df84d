import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet } from 'react-native';

import { Icon } from '../../../ui/icon';
import { useLocale } from '../../../ui/locale-scope';
import type { SheetOption } from '../../../ui/overlays/option-sheet';
import { Text } from '../../../ui/text';
import { MIN_TARGET_SIZE, SPACING } from '../../../ui/theme/tokens';
import { OptionButton } from '../inputs/option-button';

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
  const title = t('document.form.currency');
  const options: SheetOption<string | null>[] = [
    ...LISTED_CURRENCIES.map((code) => ({
      value: code,
      label: t(`document.currencies.${code}`),
      description: code,
    })),
    { value: null, label: t('document.form.noCurrency') },
  ];
  return (
    <OptionButton title={title} options={options} value={value} onSelect={onChange} style={styles.button}>
      <Text variant="label" weight="semibold" color="accent">
        {value ?? title}
      </Text>
      <Icon icon={ChevronDown} size={16} color="accent" />
    </OptionButton>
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
