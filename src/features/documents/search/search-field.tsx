import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { IconButton } from '../../../ui/controls/icon-button';
import { TextInput } from '../../../ui/controls/text-input';
import { Icon } from '../../../ui/icon';
import { useLocale } from '../../../ui/locale-scope';
import { MAX_COMPACT_FONT_SCALE } from '../../../ui/theme/font-scale';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../../ui/theme/tokens';
import { useColors } from '../../../ui/theme/use-colors';

/** Bounds the number of terms in one SQL statement. */
const MAX_SEARCH_LENGTH = 100;

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ value, onChangeText, style }: SearchFieldProps) {
  const colors = useColors();
  const { t } = useLocale();
  return (
    <View style={[styles.field, { backgroundColor: colors.surfaceVariant }, style]}>
      <Icon icon={Search} size={18} color="textSecondary" />
      <TextInput
        role="searchbox"
        label={t('library.search.label')}
        placeholder={t('library.search.placeholder')}
        variant="body"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_SEARCH_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon={CircleX}
          variant="plain"
          label={t('library.search.clear')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingStart: SPACING.md,
    borderRadius: RADIUS.tile,
  },
  input: { flex: 1, minHeight: MIN_TARGET_SIZE },
});
