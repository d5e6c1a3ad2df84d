import { router } from 'expo-router';
import FileSearch from 'lucide-react-native/icons/file-search';

import { Button } from '../../ui/controls/button';
import { EmptyState, EmptyStateIcon } from '../../ui/feedback/empty-state';
import { ScrollScreen } from '../../ui/layout/screen';
import { useLocale } from '../../ui/locale-scope';

export function NotFoundScreen({ subject = 'link' }: { subject?: 'link' | 'document' | 'task' }) {
  const { t } = useLocale();
  return (
    <ScrollScreen
      footer={<Button label={t('common.actions.goHome')} onPress={() => router.dismissTo('/')} />}
    >
      <EmptyState
        illustration={<EmptyStateIcon icon={FileSearch} tone="blue" />}
        title={t(`launch.notFound.${subject}.title`)}
        message={t(`launch.notFound.${subject}.message`)}
      />
    </ScrollScreen>
  );
}
