import { StyleSheet, View } from 'react-native';

import { formatNumber } from '../../i18n/format-number';
import { Card } from '../../ui/layout/card';
import { useLocale } from '../../ui/locale-scope';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme/tokens';
import type { RestoredCounts } from '../../use-cases/backup/restore-backup';
import { BackupResultScreen } from './backup-result-screen';

export function BackupRestoredScreen({ counts }: { counts: RestoredCounts }) {
  const { t } = useLocale();
  if (Object.values(counts).every((count) => count === 0)) {
    return (
      <BackupResultScreen
        title={t('backup.restore.unchangedTitle')}
        message={t('backup.restore.unchangedMessage')}
      />
    );
  }
  return (
    <BackupResultScreen title={t('backup.restore.doneTitle')} message={t('backup.restore.doneMessage')}>
      <Card style={styles.counts}>
        <RestoredCount count={counts.Document} label={t('backup.restore.documents')} />
        <RestoredCount count={counts.PageImage} label={t('backup.restore.pages')} />
        <RestoredCount count={counts.Task} label={t('backup.restore.tasks')} />
      </Card>
    </BackupResultScreen>
  );
}

function RestoredCount({ count, label }: { count: number; label: string }) {
  const { language } = useLocale();
  return (
    <View accessible style={styles.count}>
      <Text variant="title" centered>
        {formatNumber(count, language)}
      </Text>
      <Text variant="caption" color="textSecondary" centered>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignSelf: 'stretch',
    gap: SPACING.sm,
    padding: SPACING.lg,
  },
  count: { flexGrow: 1 },
});
