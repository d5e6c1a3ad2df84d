import { writeRecords } from '../../database/write-records';
import { EMPTY_DOCUMENT } from '../../domain/records';
import type { Services } from '../../services/services';
import { assertCanAddDocument } from '../plan/plan-limits';
import { applyDocumentForm } from './form/apply-document-form';
import { EMPTY_FORM_VALUES } from './form/create-form-values';
import type { DocumentFormValues } from './form/document-form-schema';
import { writeUserChange } from './write-user-change';

/** Creates a document from typed `values`, with a generated summary and suggested tasks, and returns its id. */
export function createManualDocument(services: Services, values: DocumentFormValues): string {
  return writeRecords(services, (writer) => {
    assertCanAddDocument(services.database);
    const document = {
      ...EMPTY_DOCUMENT,
      id: services.generateId(),
      createdAt: services.clock.getNow().timestamp,
    };
    const empty = { document, fields: [] };
    writeUserChange(services, writer, empty, applyDocumentForm(services, empty, EMPTY_FORM_VALUES, values));
    return document.id;
  });
}
