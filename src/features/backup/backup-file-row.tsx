import FileCheck from 'lucide-react-native/icons/file-check';
import FolderOpen from 'lucide-react-native/icons/folder-open';

import { IconTile } from '../../ui/icon-tile';
import { ListRow } from '../../ui/layout/list-row';
import { useLocale } from '../../ui/locale-scope';
import { useServices } from '../shared/services-context';
import { useAction } from '../shared/use-action';

interface BackupFileRowProps {
  hasFile: boolean;
  error?: string;
  /** Receives the URI of a temporary copy, which the caller must delete. */
  onPick: (uri: string) => void;
}

export function BackupFileRow({ hasFile, error, onPick }: BackupFileRowProps) {
  const { fileDialogs } = useServices();
  const { t } = useLocale();
  const pickFile = useAction(async () => {
    // Storage providers report different types for a file with an unregistered extension.
    const uri = await fileDialogs.pickFile('*/*');
    if (uri !== null) onPick(uri);
  });
  const description = error ?? t(hasFile ? 'backup.restore.fileChosen' : 'backup.restore.chooseFile');
  return (
    <ListRow
      title={t('backup.restore.file')}
      subtitle={pickFile.isRunning ? t('backup.restore.fileLoading') : description}
      subtitleColor={error === undefined || pickFile.isRunning ? 'textSecondary' : 'danger'}
      leading={
        hasFile ? <IconTile icon={FileCheck} tone="accent" /> : <IconTile icon={FolderOpen} tone="blue" />
      }
      onPress={pickFile.run}
    />
  );
}
