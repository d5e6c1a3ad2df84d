import Cloud from 'lucide-react-native/icons/cloud';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Download from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { SwitchRow } from '../../ui/controls/switch-row';
import { IconTile } from '../../ui/icon-tile';
import { Card, ListCard } from '../../ui/layout/card';
import { ListRow } from '../../ui/layout/list-row';
import { useLocale } from '../../ui/locale-scope';
import { ConfirmationSheet } from '../../ui/overlays/confirmation-sheet';
import { useShowToast } from '../../ui/overlays/toast';
import { removeCloudCopies } from '../../use-cases/sync/remove-cloud-copies';
import { setSyncEnabled } from '../../use-cases/sync/set-sync-enabled';
import { useServices } from '../shared/services-context';
import { useAction } from '../shared/use-action';
import { SyncPausePrompt } from './sync-pause-prompt';
import { SyncStatusRow } from './sync-status-row';
import { useIsSyncOn, useSyncState } from './use-sync-state';

export function SyncCard() {
  const { cloudStore } = useServices();
  const { t } = useLocale();
  if (cloudStore) return <CloudSyncCard />;
  return (
    <Card>
      <ListRow
        title={t('sync.unsupported.title')}
        subtitle={t('sync.unsupported.message')}
        leading={<IconTile icon={CloudOff} tone="neutral" />}
      />
    </Card>
  );
}

function CloudSyncCard() {
  const services = useServices();
  const { t } = useLocale();
  const showToast = useShowToast();
  const isSyncOn = useIsSyncOn();
  const { hasNewerRecords, hasZone, pauseReason } = useSyncState();
  const hasCloudCopies = hasZone && pauseReason === null;
  const [confirmation, setConfirmation] = useState<'turnOff' | 'removal' | null>(null);

  const turnOn = useAction(() => setSyncEnabled(services, true));
  const turnOff = useAction(() => {
    setConfirmation(null);
    return setSyncEnabled(services, false);
  });
  const removeCopies = useAction(async () => {
    setConfirmation(null);
    try {
      await removeCloudCopies(services);
      showToast({ message: t('sync.removal.removed') });
    } catch (error) {
      services.logger.logError('removeCloudCopies', error);
      showToast({ message: t('sync.removal.failed') });
    }
  });

  return (
    <>
      <ListCard>
        <SwitchRow
          title={t('sync.title')}
          subtitle={t(isSyncOn ? 'sync.onDescription' : 'sync.offDescription')}
          leading={
            isSyncOn ? <IconTile icon={Cloud} tone="blue" /> : <IconTile icon={CloudOff} tone="neutral" />
          }
          value={isSyncOn}
          onChange={(isOn) => (isOn ? turnOn.run() : setConfirmation('turnOff'))}
        />
        {isSyncOn && pauseReason && (
          <SyncPausePrompt reason={pauseReason} onTurnOff={() => setConfirmation('turnOff')} />
        )}
        {isSyncOn && !pauseReason && <SyncStatusRow />}
        {isSyncOn && hasNewerRecords && (
          <ListRow
            title={t('sync.newerRecords.title')}
            subtitle={t('sync.newerRecords.message')}
            leading={<IconTile icon={Download} tone="warning" />}
          />
        )}
        {!isSyncOn && hasCloudCopies && (
          <ListRow
            title={t('sync.removal.row')}
            titleColor="danger"
            subtitle={t(removeCopies.isRunning ? 'sync.removal.running' : 'sync.removal.rowDescription')}
            leading={<IconTile icon={Trash} tone="danger" />}
            onPress={removeCopies.isRunning ? undefined : () => setConfirmation('removal')}
          />
        )}
      </ListCard>
      {confirmation && (
        <ConfirmationSheet
          title={t(`sync.${confirmation}.title`)}
          message={t(`sync.${confirmation}.message`)}
          confirmLabel={t(`sync.${confirmation}.confirm`)}
          cancelLabel={t(`sync.${confirmation}.cancel`)}
          isDestructive
          onConfirm={confirmation === 'turnOff' ? turnOff.run : removeCopies.run}
          onCancel={() => setConfirmation(null)}
        />
      )}
    </>
  );
}
