import Pause from 'lucide-react-native/icons/pause';
import { StyleSheet, View } from 'react-native';

import type { SyncPauseReason } from '../../domain/sync-state';
import { Button } from '../../ui/controls/button';
import { IconTile } from '../../ui/icon-tile';
import { ListRow } from '../../ui/layout/list-row';
import { useLocale } from '../../ui/locale-scope';
import { SPACING } from '../../ui/theme/tokens';
import { resumeSync } from '../../use-cases/sync/resume-sync';
import { useServices } from '../shared/services-context';
import { useAction } from '../shared/use-action';

export function SyncPausePrompt({ reason, onTurnOff }: { reason: SyncPauseReason; onTurnOff: () => void }) {
  const services = useServices();
  const { t } = useLocale();
  const resume = useAction(() => resumeSync(services));
  return (
    <View>
      <ListRow
        title={t(`sync.paused.${reason}.title`)}
        subtitle={t(`sync.paused.${reason}.message`)}
        leading={<IconTile icon={Pause} tone="warning" />}
      />
      <View style={styles.buttons}>
        <Button label={t(`sync.paused.${reason}.confirm`)} onPress={resume.run} isBusy={resume.isRunning} />
        <Button label={t('sync.paused.decline')} variant="neutral" onPress={onTurnOff} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
