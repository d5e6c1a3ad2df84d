import { router } from 'expo-router';

import { EMPTY_DOCUMENT } from '../../domain/records';
import { useLocale } from '../../ui/locale-scope';
import { createManualDocument } from '../../use-cases/documents/create-manual-document';
import { useServices } from '../shared/services-context';
import { DocumentForm } from './document-form';

const UNSAVED_DOCUMENT = { document: { ...EMPTY_DOCUMENT, id: '' }, pages: [], fields: [] };

export function NewDocumentScreen() {
  const services = useServices();
  const { t } = useLocale();
  return (
    <DocumentForm
      title={t('document.form.newTitle')}
      stored={UNSAVED_DOCUMENT}
      save={(values) => createManualDocument(services, values)}
      onSaved={(id) => router.replace({ pathname: '/document/[id]', params: { id } })}
    />
  );
}
