import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../controls/button';
import { IconButton } from '../controls/icon-button';
import { Touchable } from '../controls/touchable';
import { useLocale } from '../locale-scope';
import { Text } from '../text';
import { MIN_TARGET_SIZE, SPACING } from '../theme/tokens';
import { HeaderBar } from './header-bar';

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
    <HeaderBar>
      <View style={styles.title}>
        {overline !== undefined && (
          <Text variant="caption" color="textSecondary">
            {overline}
          </Text>
        )}
        <Text role="heading" variant="screenTitle">
          {title}
        </Text>
      </View>
      {children}
    </HeaderBar>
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
    <HeaderBar>
      {onBack && (
        <IconButton icon={ChevronLeft} label={t('common.actions.back')} onPress={onBack} isDirectional />
      )}
      <View style={styles.title}>
        {title !== undefined && (
          <Text role="heading" variant="section">
            {title}
          </Text>
        )}
      </View>
      {children}
    </HeaderBar>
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
    <HeaderBar>
      {onCancel && (
        <Touchable onPress={() => onCancel()} style={styles.cancel}>
          <Text color="textSecondary">{t('common.actions.cancel')}</Text>
        </Touchable>
      )}
      <Text
        role="heading"
        variant="value"
        weight="semibold"
        centered={onCancel !== undefined}
        style={styles.title}
      >
        {title}
      </Text>
      <Button label={t('common.actions.save')} onPress={onSave} isCompact />
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, paddingHorizontal: SPACING.xs },
  cancel: {
    minWidth: 64,
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
  },
});
