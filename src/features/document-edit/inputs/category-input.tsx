import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet, View } from 'react-native';

import { CATEGORIES, type Category } from '../../../domain/document';
import { Icon } from '../../../ui/icon';
import { IconTile } from '../../../ui/icon-tile';
import { useLocale } from '../../../ui/locale-scope';
import { Text } from '../../../ui/text';
import { SPACING } from '../../../ui/theme/tokens';
import { getDocumentAppearance } from '../../shared/document-appearance';
import { OptionButton } from './option-button';

const OPTION_ICON_SIZE = 32;

export function CategoryInput({
  value,
  onChange,
}: {
  value: Category;
  onChange: (category: Category) => void;
}) {
  const { t } = useLocale();
  const options = CATEGORIES.map((category) => ({
    value: category,
    label: t(`common.categories.${category}`),
    leading: <IconTile {...getDocumentAppearance({ category, subtype: null })} size={OPTION_ICON_SIZE} />,
  }));
  return (
    <OptionButton
      title={t('document.form.category')}
      options={options}
      value={value}
      onSelect={onChange}
      style={styles.row}
    >
      <View style={styles.text}>
        <Text variant="caption" color="textSecondary">
          {t('document.form.category')}
        </Text>
        <Text variant="value">{t(`common.categories.${value}`)}</Text>
      </View>
      <IconTile {...getDocumentAppearance({ category: value, subtype: null })} size={OPTION_ICON_SIZE} />
      <Icon icon={ChevronDown} color="textSecondary" />
    </OptionButton>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
});
