import { router } from 'expo-router';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';

import { getProlongedFailure } from '../../domain/sync-state';
import { Banner } from '../../ui/feedback/banner';
import { useLocale } from '../../ui/locale-scope';
import { useNow } from '../shared/use-database-query';
import { useIsSyncOn, useSyncState } from './use-sync-state';

/** Warns while sync waits for the user's decision, and after a week of failure. */
export function SyncWarningBanner() {
  const { t } = useLocale();
  const isSyncOn = useIsSyncOn();
  const state = useSyncState();
  const failure = getProlongedFailure(state, useNow().timestamp);

  const renderBanner = (title: string, message: string) => (
    <Banner
      icon={CloudAlert}
      tone="warning"
      title={title}
      message={message}
      action={{ label: t('sync.warning.action'), onPress: () => router.navigate('/sync') }}
    />
  );

  if (!isSyncOn) return null;
  if (state.pauseReason) {
    return renderBanner(t(`sync.paused.${state.pauseReason}.title`), t('sync.warning.pausedMessage'));
  }
  return failure && renderBanner(t('sync.warning.failingTitle'), t(`sync.failures.${failure}`));
}
