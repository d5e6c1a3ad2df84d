import { writeRecords } from '../../database/write-records';
import type { Services } from '../../services/services';
import { getDocumentState } from './document-state';
import { applyDocumentForm } from './form/apply-document-form';
import type { DocumentFormValues } from './form/document-form-schema';
import { writeUserChange } from './write-user-change';

/**
 * Applies the difference between `initialValues` and `values` to the document as it is stored now, so that an edit
 * that synced while the form was open survives.
 */
export function updateDocument(
  services: Services,
  documentId: string,
  initialValues: DocumentFormValues,
  values: DocumentFormValues,
): void {
  writeRecords(services, (writer) => {
    const stored = getDocumentState(services.database, documentId);
    writeUserChange(services, writer, stored, applyDocumentForm(services, stored, initialValues, values));
  });
}
