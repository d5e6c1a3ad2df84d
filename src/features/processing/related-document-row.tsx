import type { ReactNode } from 'react';

import type { Document } from '../../domain/document';
import { getText } from '../../domain/trilingual';
import { IconTile } from '../../ui/icon-tile';
import { ListRow } from '../../ui/layout/list-row';
import { useLocale } from '../../ui/locale-scope';
import { getDocumentAppearance } from '../shared/document-appearance';

interface RelatedDocumentRowProps {
  document: Document;
  subtitle: string;
  trailing?: ReactNode;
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
