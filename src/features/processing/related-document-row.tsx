import type { Document } from '../../domain/document';
import { getText } from '../../domain/trilingual';
import { IconTile } from '../../ui/icon-tile';
import { ListRow, type ListRowProps } from '../../ui/layout/list-row';
import { useLocale } from '../../ui/locale-scope';
import { getDocumentAppearance } from '../shared/document-appearance';

interface RelatedDocumentRowProps extends Pick<ListRowProps, 'subtitle' | 'subtitleColor'> {
  document: Document;
}

export function RelatedDocumentRow({ document, ...rowProps }: RelatedDocumentRowProps) {
  const { language } = useLocale();
  return (
    <ListRow
      {...rowProps}
      title={getText(document.title, language)}
      leading={<IconTile {...getDocumentAppearance(document)} />}
    />
  );
}
