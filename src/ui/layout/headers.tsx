import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../controls/button';
import { IconButton } from '../controls/icon-button';
import { Touchable } from '../controls/touchable';
import { useLocale } from '../locale-scope';
import { Text } from '../text';
import { MIN_TARGET_SIZE, SCREEN_MARGIN, SPACING } from '../theme/tokens';

/** Titles are already large, so they scale less than body text. */
const MAX_TITLE_FONT_SCALE = 1.3;

/** The header of a tab. `children` are its trailing buttons. */
export function LargeHeader({
  title,
  overline,
  children,
}: {
  title: string;
  overline?: string;
  children?: ReactNode;
}) {
  return (
    <View style={styles.header}>
      <View style={styles.title}>
        {overline !== undefined && (
          <Text variant="caption" color="textSecondary">
            {overline}
          </Text>
        )}
        <Text role="heading" variant="screenTitle" maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
          {title}
        </Text>
      </View>
      {children}
    </View>
  );
}

/** The header of a pushed screen. `children` are its trailing buttons. */
export function NavigationHeader({
  title,
  onBack,
  children,
}: {
  title?: string;
  onBack?: () => void;
  children?: ReactNode;
}) {
  const { t } = useLocale();
  return (
    <View style={styles.header}>
      {onBack && (
        <IconButton icon={ChevronLeft} label={t('common.actions.back')} onPress={onBack} isDirectional />
      )}
      <View style={styles.title}>
        {title !== undefined && (
          <Text role="heading" variant="section" maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
            {title}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

interface FormHeaderProps {
  title: string;
  onCancel?: () => void;
  onSave: () => void;
}

export function FormHeader({ title, onCancel, onSave }: FormHeaderProps) {
  const { t } = useLocale();
  return (
    <View style={styles.header}>
      {onCancel && (
        <Touchable onPress={() => onCancel()} style={styles.cancel}>
          <Text color="textSecondary" maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
            {t('common.actions.cancel')}
          </Text>
        </Touchable>
      )}
      <Text
        role="heading"
        variant="value"
        weight="semibold"
        centered={onCancel !== undefined}
        maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      <Button label={t('common.actions.save')} onPress={onSave} isCompact />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  title: { flex: 1, paddingHorizontal: SPACING.xs },
  cancel: {
    minWidth: 64,
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
  },
});
