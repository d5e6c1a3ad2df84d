import Cloud from 'lucide-react-native/icons/cloud';
import { StyleSheet, View } from 'react-native';

import { hasNeverSignedIn } from '../../domain/sync-state';
import { Icon } from '../../ui/icon';
import { useLocale } from '../../ui/locale-scope';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme/tokens';
import { useIsSyncOn, useSyncState } from './use-sync-state';

/** Tells the user, before the first scan, that documents will be uploaded. */
export function SyncNotice() {
  const { t } = useLocale();
  const isSyncOn = useIsSyncOn();
  const state = useSyncState();
  if (!isSyncOn || hasNeverSignedIn(state)) return null;
  return (
    <View style={styles.notice}>
      <Icon icon={Cloud} size={16} color="textSecondary" />
      <Text variant="caption" color="textSecondary" style={styles.text}>
        {t('sync.notice')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  text: { flexShrink: 1 },
});
