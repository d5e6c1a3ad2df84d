import { findLiveRecord } from '../../database/queries/records';
import { getText } from '../../domain/trilingual';
import { NavigationHeader } from '../../ui/layout/headers';
import { ScrollScreen } from '../../ui/layout/screen';
import { useLocale } from '../../ui/locale-scope';
import { Text } from '../../ui/text';
import { NotFoundScreen } from '../navigation/not-found-screen';
import { useDatabaseQuery } from '../shared/use-database-query';

interface DocumentDetailProps {
  documentId: string;
  onBack?: () => void;
  onDeleted: () => void;
}

export function DocumentDetail({ documentId, onBack }: DocumentDetailProps) {
  const { language } = useLocale();
  const document = useDatabaseQuery(['document', documentId], (database) =>
    findLiveRecord(database, 'Document', documentId),
  );
  if (!document) return <NotFoundScreen subject="document" />;
  return (
    <ScrollScreen header={<NavigationHeader onBack={onBack} />}>
      <Text role="heading" variant="title">
        {getText(document.title, language)}
      </Text>
      <Text color="textSecondary">{getText(document.summary, language)}</Text>
    </ScrollScreen>
  );
}
