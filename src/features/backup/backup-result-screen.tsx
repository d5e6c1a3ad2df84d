import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import { Button } from '../../ui/controls/button';
import { EmptyState, EmptyStateIcon } from '../../ui/feedback/empty-state';
import { ScrollScreen } from '../../ui/layout/screen';
import { useLocale } from '../../ui/locale-scope';
import { goBack } from '../shared/go-back';

interface BackupResultScreenProps {
  title: string;
  message: string;
  secondaryAction?: { label: string; onPress: () => void };
  children?: ReactNode;
}

export function BackupResultScreen({ secondaryAction, ...contentProps }: BackupResultScreenProps) {
  const { t } = useLocale();
  const footer = (
    <>
      <Button label={t('common.actions.done')} onPress={goBack} />
      {secondaryAction && <Button {...secondaryAction} variant="plain" />}
    </>
  );
  return (
    <ScrollScreen footer={footer}>
      <EmptyState {...contentProps} illustration={<EmptyStateIcon icon={Check} tone="accent" />} />
    </ScrollScreen>
  );
}
