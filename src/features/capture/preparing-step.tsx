import { ActivityIndicator } from 'react-native';

import { Button } from '../../ui/controls/button';
import { EmptyState } from '../../ui/feedback/empty-state';
import { ScrollScreen } from '../../ui/layout/screen';
import { useLocale } from '../../ui/locale-scope';
import { useColors } from '../../ui/theme/use-colors';
import { goBack } from '../shared/go-back';

/** Shown while imported files are decoded. `pageCount` grows as they are. */
export function PreparingStep({ pageCount }: { pageCount: number }) {
  const colors = useColors();
  const { t } = useLocale();
  return (
    <ScrollScreen footer={<Button label={t('common.actions.cancel')} variant="neutral" onPress={goBack} />}>
      <EmptyState
        illustration={<ActivityIndicator size="large" color={colors.accent} />}
        title={t('capture.preparing')}
        message={
          pageCount > 0 ? t('common.pageCount', { count: pageCount }) : t('capture.processing.privacy')
        }
      />
    </ScrollScreen>
  );
}
