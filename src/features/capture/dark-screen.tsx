import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../ui/controls/icon-button';
import { Screen } from '../../ui/layout/screen';
import { useLocale } from '../../ui/locale-scope';
import { Text } from '../../ui/text';
import { MIN_TARGET_SIZE, SCREEN_MARGIN, SPACING } from '../../ui/theme/tokens';
import { ColorSchemeContext } from '../../ui/theme/use-colors';
import { useBackButton } from './use-back-button';

interface DarkScreenProps {
  title: string;
  /** Called for the close button and the Android back button. */
  onClose: () => void;
  headerAction?: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

/** The frame of the viewfinder and the corner editor. It is dark in both themes, so that the photo stands out. */
export function DarkScreen({ title, onClose, headerAction, footer, children }: DarkScreenProps) {
  const { t } = useLocale();
  const isFocused = useIsFocused();
  useBackButton(onClose);

  const header = (
    <View style={styles.header}>
      <IconButton icon={X} label={t('common.actions.close')} onPress={onClose} />
      <Text role="heading" aria-live="polite" variant="value" weight="semibold" centered style={styles.title}>
        {title}
      </Text>
      <View style={styles.action}>{headerAction}</View>
    </View>
  );
  return (
    <ColorSchemeContext value="dark">
      {isFocused && <StatusBar style="light" />}
      <Screen header={header} footer={footer}>
        {children}
      </Screen>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACING.md,
  },
  title: { flex: 1 },
  action: { width: MIN_TARGET_SIZE },
});
