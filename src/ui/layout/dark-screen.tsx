import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../controls/icon-button';
import { useLocale } from '../locale-scope';
import { Text } from '../text';
import { MIN_TARGET_SIZE } from '../theme/tokens';
import { ColorSchemeContext } from '../theme/use-colors';
import { useBackButton } from '../use-back-button';
import { HeaderBar } from './header-bar';
import { Screen } from './screen';

interface DarkScreenProps {
  title: string;
  /** Called for the close button and the Android back button. */
  onClose: () => void;
  headerAction?: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

/** A screen that is dark in both themes, so that a photo stands out. */
export function DarkScreen({ title, onClose, headerAction, footer, children }: DarkScreenProps) {
  const { t } = useLocale();
  const isFocused = useIsFocused();
  useBackButton(onClose, isFocused);

  const header = (
    <HeaderBar>
      <IconButton icon={X} label={t('common.actions.close')} onPress={onClose} />
      <Text role="heading" aria-live="polite" variant="value" weight="semibold" centered style={styles.title}>
        {title}
      </Text>
      <View style={styles.action}>{headerAction}</View>
    </HeaderBar>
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
  title: { flex: 1 },
  action: { width: MIN_TARGET_SIZE },
});
