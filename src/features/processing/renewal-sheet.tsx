import { findField } from '../../analysis/document-facts';
import { findDocumentContents } from '../../database/queries/document-contents';
import { formatDate } from '../../i18n/format-date';
import { Button } from '../../ui/controls/button';
import { Badge, type BadgeProps } from '../../ui/feedback/badge';
import { ListCard } from '../../ui/layout/card';
import { useLocale } from '../../ui/locale-scope';
import { Sheet } from '../../ui/overlays/sheet';
import { archiveRenewedDocument } from '../../use-cases/processing/related/archive-renewed-document';
import { useServices } from '../shared/services-context';
import { useAction } from '../shared/use-action';
import { useDatabaseQuery } from '../shared/use-database-query';
import { RelatedDocumentRow } from './related-document-row';

function ExpiryRow({ documentId, badge }: { documentId: string; badge: BadgeProps }) {
  const locale = useLocale();
  const contents = useDatabaseQuery(['renewal-document', documentId], (database) =>
    findDocumentContents(database, documentId),
  );
  if (!contents) return null;
  const expiryField = findField(contents.fields, 'expiry_date');
  const subtitle =
    expiryField?.dateValue && expiryField.reviewReasons.length === 0
      ? locale.t('capture.renewal.expiry', { date: formatDate(expiryField.dateValue, locale) })
      : locale.t('deadline.checkDate');
  return (
    <RelatedDocumentRow document={contents.document} subtitle={subtitle} trailing={<Badge {...badge} />} />
  );
}

interface RenewalSheetProps {
  newerDocumentId: string;
  olderDocumentId: string;
  onClose: () => void;
}

export function RenewalSheet({ newerDocumentId, olderDocumentId, onClose }: RenewalSheetProps) {
  const services = useServices();
  const { t } = useLocale();
  const replaceDocument = useAction(() => {
    archiveRenewedDocument(services, olderDocumentId);
    onClose();
  });

  return (
    <Sheet title={t('capture.renewal.title')} message={t('capture.renewal.message')} onClose={onClose}>
      <ListCard>
        <ExpiryRow
          documentId={newerDocumentId}
          badge={{ label: t('capture.renewal.newer'), tone: 'accent' }}
        />
        <ExpiryRow
          documentId={olderDocumentId}
          badge={{ label: t('capture.renewal.older'), tone: 'neutral' }}
        />
      </ListCard>
      <Button label={t('capture.renewal.replace')} onPress={replaceDocument.run} />
      <Button label={t('capture.duplicate.keepBoth')} variant="neutral" onPress={onClose} />
    </Sheet>
  );
}
