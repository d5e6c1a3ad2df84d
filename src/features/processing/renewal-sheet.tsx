import { findField } from '../../analysis/document-facts';
import { findDocumentContents } from '../../database/queries/document-contents';
import { formatDate } from '../../i18n/format-date';
import { joinDetails } from '../../i18n/join-details';
import { Button } from '../../ui/controls/button';
import { ListCard } from '../../ui/layout/card';
import { useLocale } from '../../ui/locale-scope';
import { Sheet } from '../../ui/overlays/sheet';
import { archiveRenewedDocument } from '../../use-cases/processing/related/archive-renewed-document';
import { useServices } from '../shared/services-context';
import { useAction } from '../shared/use-action';
import { useDatabaseQuery } from '../shared/use-database-query';
import { RelatedDocumentRow } from './related-document-row';

function ExpiryRow({ documentId, age }: { documentId: string; age: 'newer' | 'older' }) {
  const locale = useLocale();
  const { t, language } = locale;
  const contents = useDatabaseQuery(['renewal-document', documentId], (database) =>
    findDocumentContents(database, documentId),
  );
  if (!contents) return null;
  const expiryField = findField(contents.fields, 'expiry_date');
  const expiryText =
    expiryField?.dateValue && expiryField.reviewReasons.length === 0
      ? t('capture.renewal.expiry', { date: formatDate(expiryField.dateValue, locale) })
      : t('deadline.checkDate');
  return (
    <RelatedDocumentRow
      document={contents.document}
      subtitle={joinDetails([t(`capture.renewal.${age}`), expiryText], language)}
      subtitleColor={age === 'newer' ? 'accent' : 'textSecondary'}
    />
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
    <Sheet
      title={t('capture.renewal.title')}
      message={t('capture.renewal.message')}
      onClose={onClose}
      hidesCloseButton
    >
      <ListCard>
        <ExpiryRow documentId={newerDocumentId} age="newer" />
        <ExpiryRow documentId={olderDocumentId} age="older" />
      </ListCard>
      <Button label={t('capture.renewal.replace')} onPress={replaceDocument.run} />
      <Button label={t('capture.duplicate.keepBoth')} variant="neutral" onPress={onClose} />
    </Sheet>
  );
}
