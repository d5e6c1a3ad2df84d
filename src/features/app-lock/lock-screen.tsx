import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import LockKeyholeOpen from 'lucide-react-native/icons/lock-keyhole-open';
import { useEffect, useRef } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '../../ui/controls/button';
import { EmptyState, EmptyStateIcon } from '../../ui/feedback/empty-state';
import { ScrollScreen } from '../../ui/layout/screen';
import { useLocale } from '../../ui/locale-scope';
import { useBackButton } from '../../ui/use-back-button';
import { requestUnlock } from '../../use-cases/settings/app-lock';
import { useServices } from '../shared/services-context';
import { useAppState } from '../shared/use-app-state';

export function LockScreen({ onUnlock }: { onUnlock: () => void }) {
  const services = useServices();
  const { t } = useLocale();
  const appState = useAppState();
  const hasPromptedRef = useRef(false);
  // The back button must not reach the hidden screens.
  useBackButton(() => BackHandler.exitApp());

  async function promptForUnlock(): Promise<void> {
    if (await requestUnlock(services)) onUnlock();
  }

  // Prompts once only: closing the prompt makes the app active again, which would otherwise reopen it.
  useEffect(() => {
    if (appState !== 'active' || hasPromptedRef.current) return;
    hasPromptedRef.current = true;
    Keyboard.dismiss();
    void promptForUnlock();
  });

  return (
    <View style={StyleSheet.absoluteFill}>
      <ScrollScreen
        footer={
          <Button
            label={t('launch.lock.unlock')}
            icon={LockKeyholeOpen}
            onPress={() => void promptForUnlock()}
          />
        }
      >
        <EmptyState
          illustration={<EmptyStateIcon icon={LockKeyhole} tone="accent" />}
          title={t('launch.lock.title')}
          message={t('launch.lock.message')}
        />
      </ScrollScreen>
    </View>
  );
}
