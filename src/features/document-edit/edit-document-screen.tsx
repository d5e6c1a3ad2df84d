import { useLocalSearchParams } from 'expo-router';

import { useLocale } from '../../ui/locale-scope';
import { updateDocument } from '../../use-cases/documents/update-document';
import { useDocumentOverview } from '../document-detail/use-document-overview';
import { NotFoundScreen } from '../navigation/not-found-screen';
import { goBack } from '../shared/go-back';
import { useServices } from '../shared/services-context';
import { DocumentForm } from './document-form';

export function EditDocumentScreen() {
  const services = useServices();
  const { t } = useLocale();
  const { id, reading, fieldId } = useLocalSearchParams();
  const documentId = String(id);
  const overview = useDocumentOverview(documentId);
  if (!overview) return <NotFoundScreen subject="document" />;
  return (
    <DocumentForm
      key={documentId}
      title={t('document.form.editTitle')}
      stored={overview}
      initialReading={reading?.toString()}
      focusedFieldId={fieldId?.toString()}
      save={(values, initialValues) => {
        updateDocument(services, documentId, initialValues, values);
        return documentId;
      }}
      onSaved={goBack}
    />
  );
}
