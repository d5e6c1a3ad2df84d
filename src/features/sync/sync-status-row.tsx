import Check from 'lucide-react-native/icons/check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SyncProgress } from '../../sync/cloud/sync-context';
import { IconButton } from '../../ui/controls/icon-button';
import { ProgressBar } from '../../ui/feedback/progress-bar';
import { IconTile } from '../../ui/icon-tile';
import { ListRow } from '../../ui/layout/list-row';
import { useLocale } from '../../ui/locale-scope';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme/tokens';
import { getSyncRunner } from '../../use-cases/sync/sync-runner';
import { useServices } from '../shared/services-context';
import { useNow } from '../shared/use-database-query';
import { formatPastTime } from './format-past-time';
import { useSyncState } from './use-sync-state';

export function SyncStatusRow() {
  const runner = getSyncRunner(useServices());
  const progress = useSyncExternalStore(runner.subscribeToProgress, runner.getProgress);
  const { failure, lastSyncedAt } = useSyncState();
  const now = useNow();
  const locale = useLocale();
  const { t } = locale;

  if (progress) return <SyncProgressRow progress={progress} />;

  const lastSyncText =
    lastSyncedAt === null
      ? t('sync.status.waiting')
      : t('sync.status.lastSynced', { time: formatPastTime(lastSyncedAt, now, locale) });
  const syncButton = (
    <IconButton
      icon={RefreshCw}
      label={t('sync.status.syncNow')}
      variant="accent"
      onPress={() => void runner.requestRun()}
    />
  );

  if (failure) {
    return (
      <View>
        <ListRow
          title={t('sync.unavailable')}
          subtitle={lastSyncText}
          leading={<IconTile icon={TriangleAlert} tone="warning" />}
          trailing={syncButton}
        />
        <Text variant="label" weight="regular" style={styles.detail}>
          {t(`sync.failures.${failure}`)}
        </Text>
      </View>
    );
  }
  if (lastSyncedAt === null) {
    return (
      <ListRow
        title={lastSyncText}
        leading={<IconTile icon={RefreshCw} tone="neutral" />}
        trailing={syncButton}
      />
    );
  }
  return (
    <ListRow
      title={t('sync.status.synced')}
      subtitle={lastSyncText}
      leading={<IconTile icon={Check} tone="accent" />}
      trailing={syncButton}
    />
  );
}

function SyncProgressRow({ progress }: { progress: SyncProgress }) {
  const { t } = useLocale();
  const rowProps = { title: t('sync.status.syncing'), leading: <IconTile icon={RefreshCw} tone="accent" /> };
  if (progress.phase === 'fetch') return <ListRow {...rowProps} subtitle={t('sync.status.fetch')} />;

  const { phase, completedCount, totalCount } = progress;
  return (
    <View>
      <ListRow
        {...rowProps}
        subtitle={t(`sync.status.${phase}`, { completed: completedCount, total: totalCount })}
      />
      <View style={styles.detail}>
        <ProgressBar fraction={completedCount / totalCount} label={rowProps.title} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  detail: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
