import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileLock from 'lucide-react-native/icons/file-lock';

import { getLastBackupTime } from '../../database/queries/backup';
import { IconTile } from '../../ui/icon-tile';
import { ListCard } from '../../ui/layout/card';
import { ListRow } from '../../ui/layout/list-row';
import { Section } from '../../ui/layout/section';
import { useLocale } from '../../ui/locale-scope';
import { useDatabaseQuery, useNow } from '../shared/use-database-query';
import { formatPastTime } from '../sync/format-past-time';

export function BackupSection() {
  const lastBackupAt = useDatabaseQuery(['last-backup-time'], getLastBackupTime);
  const now = useNow();
  const locale = useLocale();
  const { t } = locale;
  return (
    <Section title={t('backup.section')}>
      <ListCard>
        <ListRow
          title={t('backup.create.title')}
          subtitle={
            lastBackupAt === null
              ? t('backup.noBackup')
              : t('backup.lastBackup', { time: formatPastTime(lastBackupAt, now, locale) })
          }
          leading={<IconTile icon={FileLock} tone="accent" />}
          onPress={() => router.navigate('/backup')}
        />
        <ListRow
          title={t('backup.restore.title')}
          subtitle={t('backup.restore.description')}
          leading={<IconTile icon={ArchiveRestore} tone="violet" />}
          onPress={() => router.navigate('/restore')}
        />
      </ListCard>
    </Section>
  );
}
