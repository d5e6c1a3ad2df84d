import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';
import { useController, useForm } from 'react-hook-form';

import { MAX_BACKUP_GIGABYTES, MAX_ENTRY_MEGABYTES } from '../../sync/backup/backup-format';
import { Button } from '../../ui/controls/button';
import { Banner } from '../../ui/feedback/banner';
import { ListCard } from '../../ui/layout/card';
import { NavigationHeader } from '../../ui/layout/headers';
import { ScrollScreen } from '../../ui/layout/screen';
import { useLocale } from '../../ui/locale-scope';
import { ProgressSheet } from '../../ui/overlays/progress-sheet';
import { restoreBackup, type RestoredCounts } from '../../use-cases/backup/restore-backup';
import { goBack } from '../shared/go-back';
import { useServices } from '../shared/services-context';
import { BackupFileRow } from './backup-file-row';
import { BackupIntroduction } from './backup-introduction';
import { BackupRestoredScreen } from './backup-restored-screen';
import { PassphraseField } from './passphrase-field';
import { useBackupOperation } from './use-backup-operation';

export function RestoreBackupScreen() {
  const services = useServices();
  const { t } = useLocale();
  const { state, runOperation, cancelOperation, resetState } = useBackupOperation<RestoredCounts>();
  const { control, handleSubmit } = useForm({ defaultValues: { fileUri: '', passphrase: '' } });
  const file = useController({
    control,
    name: 'fileUri',
    rules: { required: t('backup.restore.fileRequired') },
  });
  const fileUri = file.field.value;
  const failure = state.status === 'failed' ? state.failure : null;
  const submitForm = () =>
    void handleSubmit(
      ({ passphrase }) =>
        runOperation((reportProgress) => restoreBackup(services, fileUri, passphrase, reportProgress)),
      () => services.device.playHaptic('error'),
    )();

  useEffect(() => {
    if (fileUri !== '') return () => services.temporaryFiles.deleteFile(fileUri);
  }, [services, fileUri]);

  if (state.status === 'succeeded') return <BackupRestoredScreen counts={state.result} />;

  return (
    <ScrollScreen
      header={<NavigationHeader title={t('backup.restore.title')} onBack={goBack} />}
      footer={<Button label={t('backup.restore.submit')} onPress={submitForm} />}
    >
      {failure && failure !== 'wrong_passphrase' ? (
        <Banner
          icon={TriangleAlert}
          tone={failure === 'cancelled' ? 'warning' : 'danger'}
          title={t(`backup.restore.errors.${failure}.title`)}
          message={t(`backup.restore.errors.${failure}.message`, {
            fileLimit: MAX_BACKUP_GIGABYTES,
            entryLimit: MAX_ENTRY_MEGABYTES,
          })}
        />
      ) : (
        <BackupIntroduction
          icon={ArchiveRestore}
          tone="violet"
          title={t('backup.restore.heading')}
          message={t('backup.restore.message')}
        />
      )}
      <ListCard>
        <BackupFileRow
          hasFile={fileUri !== ''}
          error={file.fieldState.error?.message}
          onPick={(uri) => {
            file.field.onChange(uri);
            resetState();
          }}
        />
        <PassphraseField
          control={control}
          name="passphrase"
          rules={{ required: t('backup.passphrase.required'), onChange: resetState }}
          label={t('backup.passphrase.label')}
          placeholder={t('backup.passphrase.restorePlaceholder')}
          error={failure === 'wrong_passphrase' ? t('backup.passphrase.wrong') : undefined}
          returnKeyType="done"
          onSubmitEditing={submitForm}
        />
      </ListCard>
      {state.status === 'running' && (
        <ProgressSheet
          title={t('backup.restore.progress')}
          message={t('backup.keepOpen')}
          fraction={state.fraction}
          onCancel={cancelOperation}
        />
      )}
    </ScrollScreen>
  );
}
