import FileLock from 'lucide-react-native/icons/file-lock';
import KeyRound from 'lucide-react-native/icons/key-round';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { MAX_BACKUP_GIGABYTES, MAX_ENTRY_MEGABYTES } from '../../sync/backup/backup-format';
import { hasMinimumLength, MIN_PASSPHRASE_LENGTH, normalizePassphrase } from '../../sync/backup/passphrase';
import { Button } from '../../ui/controls/button';
import { Banner } from '../../ui/feedback/banner';
import { ListCard } from '../../ui/layout/card';
import { NavigationHeader } from '../../ui/layout/headers';
import { ScrollScreen } from '../../ui/layout/screen';
import { useLocale } from '../../ui/locale-scope';
import { ProgressSheet } from '../../ui/overlays/progress-sheet';
import { type BackupResult, createBackup } from '../../use-cases/backup/create-backup';
import { goBack } from '../shared/go-back';
import { useServices } from '../shared/services-context';
import { BackupIntroduction } from './backup-introduction';
import { BackupResultScreen } from './backup-result-screen';
import { PassphraseField } from './passphrase-field';
import { useBackupOperation } from './use-backup-operation';

export function CreateBackupScreen() {
  const services = useServices();
  const { t } = useLocale();
  const { state, runOperation, cancelOperation, resetState } = useBackupOperation<BackupResult>();
  const { control, handleSubmit, setFocus } = useForm({
    defaultValues: { passphrase: '', confirmation: '' },
  });
  const submitForm = () =>
    void handleSubmit(
      ({ passphrase }) =>
        runOperation((reportProgress) => createBackup(services, passphrase, reportProgress)),
      () => services.device.playHaptic('error'),
    )();

  if (state.status === 'succeeded') return <BackupCreatedScreen {...state.result} onRepeat={resetState} />;

  return (
    <ScrollScreen
      header={<NavigationHeader title={t('backup.create.title')} onBack={goBack} />}
      footer={<Button label={t('backup.create.submit')} onPress={submitForm} />}
    >
      {state.status === 'failed' && state.failure !== 'cancelled' ? (
        <Banner
          icon={TriangleAlert}
          tone="danger"
          title={t('backup.create.failedTitle')}
          message={
            state.failure === 'too_large'
              ? t('backup.create.tooLargeMessage', {
                  fileLimit: MAX_BACKUP_GIGABYTES,
                  entryLimit: MAX_ENTRY_MEGABYTES,
                })
              : t('backup.create.failedMessage')
          }
        />
      ) : (
        <BackupIntroduction
          icon={FileLock}
          tone="accent"
          title={t('backup.create.heading')}
          message={t('backup.create.message')}
        />
      )}
      <ListCard>
        <PassphraseField
          control={control}
          name="passphrase"
          rules={{
            validate: (value) =>
              hasMinimumLength(value) || t('backup.passphrase.tooShort', { minimum: MIN_PASSPHRASE_LENGTH }),
          }}
          label={t('backup.passphrase.label')}
          placeholder={t('backup.passphrase.placeholder', { minimum: MIN_PASSPHRASE_LENGTH })}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('confirmation')}
        />
        <PassphraseField
          control={control}
          name="confirmation"
          rules={{
            validate: (value, { passphrase }) =>
              normalizePassphrase(value) === normalizePassphrase(passphrase) ||
              t('backup.passphrase.mismatch'),
          }}
          label={t('backup.passphrase.repeatLabel')}
          placeholder={t('backup.passphrase.repeatPlaceholder')}
          returnKeyType="done"
          onSubmitEditing={submitForm}
        />
      </ListCard>
      <Banner
        icon={KeyRound}
        tone="warning"
        title={t('backup.create.warningTitle')}
        message={t('backup.create.warningMessage')}
      />
      {state.status === 'running' && (
        <ProgressSheet
          title={t('backup.create.progress')}
          message={t('backup.keepOpen')}
          fraction={state.fraction}
          onCancel={cancelOperation}
        />
      )}
    </ScrollScreen>
  );
}

function BackupCreatedScreen({ omittedPageCount, onRepeat }: BackupResult & { onRepeat: () => void }) {
  const { t } = useLocale();
  return (
    <BackupResultScreen
      title={t('backup.create.doneTitle')}
      message={t('backup.create.doneMessage')}
      secondaryAction={{ label: t('backup.create.again'), onPress: onRepeat }}
    >
      {omittedPageCount > 0 && (
        <View style={styles.omission}>
          <Banner
            icon={TriangleAlert}
            tone="warning"
            title={t('backup.create.omittedTitle', {
              pages: t('common.pageCount', { count: omittedPageCount }),
            })}
            message={t('backup.create.omittedMessage')}
          />
        </View>
      )}
    </BackupResultScreen>
  );
}

const styles = StyleSheet.create({
  omission: { alignSelf: 'stretch' },
});
