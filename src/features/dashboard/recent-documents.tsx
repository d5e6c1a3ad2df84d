import { router } from 'expo-router';

import type { DocumentListItem } from '../../database/queries/document-list-items';
import { ListCard } from '../../ui/layout/card';
import { ListRow } from '../../ui/layout/list-row';
import { Section } from '../../ui/layout/section';
import { useLocale } from '../../ui/locale-scope';
import { DocumentRow } from '../documents/items/document-row';
import { openDocument } from '../documents/open-document';

/** `items` is empty when every document is archived. */
export function RecentDocuments({ items }: { items: readonly DocumentListItem[] }) {
  const { t } = useLocale();
  const scope = items.length > 0 ? 'all' : 'archived';
  const openDocuments = () => router.navigate({ pathname: '/documents', params: { scope } });
  return (
    <Section
      title={t('dashboard.recentDocuments')}
      action={{ label: t('dashboard.seeAll'), onPress: openDocuments }}
    >
      <ListCard>
        {items.map((item) => (
          <DocumentRow key={item.id} item={item} onPress={() => openDocument(item.id)} />
        ))}
        {items.length === 0 && (
          <ListRow title={t('library.noResults.all.title')} subtitle={t('library.noResults.all.message')} />
        )}
      </ListCard>
    </Section>
  );
}
