import { router } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Icon } from '../../ui/icon';
import { Card } from '../../ui/layout/card';
import { ListRow } from '../../ui/layout/list-row';
import { useLocale } from '../../ui/locale-scope';
import { useColors } from '../../ui/theme/use-colors';
import { openDocument } from '../documents/open-document';

/** Leads to the only document that needs review, or to the list of several. */
export function ReviewPrompt({ documentIds }: { documentIds: readonly string[] }) {
  const colors = useColors();
  const { t } = useLocale();
  const [firstId] = documentIds;
  if (firstId === undefined) return null;
  return (
    <Card style={{ backgroundColor: colors.warningTint }}>
      <ListRow
        title={t('dashboard.review.title', { count: documentIds.length })}
        titleColor="warning"
        subtitle={t('dashboard.review.message')}
        subtitleColor="text"
        leading={<Icon icon={TriangleAlert} color="warning" size={24} />}
        onPress={() => {
          if (documentIds.length === 1) openDocument(firstId);
          else router.navigate({ pathname: '/documents', params: { scope: 'review' } });
        }}
      />
    </Card>
  );
}
