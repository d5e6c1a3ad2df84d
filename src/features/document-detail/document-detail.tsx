import { useState } from 'react';

import { useLocale } from '../../ui/locale-scope';
import { useShowToast } from '../../ui/overlays/toast';
import { deleteDocument } from '../../use-cases/documents/delete-document';
import { NotFoundScreen } from '../navigation/not-found-screen';
import { useServices } from '../shared/services-context';
import { useAction } from '../shared/use-action';
import { DocumentView } from './document-view';
import { useDocumentOverview } from './use-document-overview';

interface DocumentDetailProps {
  documentId: string;
  /** Omitted in the detail pane of a tablet, which has no back button. */
  onBack?: () => void;
  onDeleted: () => void;
}

export function DocumentDetail({ documentId, onBack, onDeleted }: DocumentDetailProps) {
  const services = useServices();
  const { t } = useLocale();
  const showToast = useShowToast();
  const overview = useDocumentOverview(documentId);
  const [deletedId, setDeletedId] = useState<string | null>(null);
  const remove = useAction(() => {
    deleteDocument(services, documentId);
    setDeletedId(documentId);
    showToast({ message: t('document.delete.toast') });
    onDeleted();
  });

  // "Not found" must not appear while the screen of a document that was just deleted slides away.
  if (deletedId === documentId) return null;
  if (!overview) return <NotFoundScreen subject="document" />;
  return <DocumentView key={documentId} overview={overview} onBack={onBack} onDelete={remove.run} />;
}
