import type { DocumentListItem } from '../../../database/queries/document-list-items';
import { Badge } from '../../../ui/feedback/badge';
import { useLocale } from '../../../ui/locale-scope';
import { useNow } from '../../shared/use-database-query';
import { getListItemBadge } from './describe-list-item';

export function DocumentBadge({ item }: { item: DocumentListItem }) {
  const locale = useLocale();
  const now = useNow();
  const badge = getListItemBadge(item, now.date, locale);
  return badge && <Badge {...badge} />;
}
