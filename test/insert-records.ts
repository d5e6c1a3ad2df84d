/** Builders that store a record with the given values, bypassing validation and the plan limits. */
import { writeRecords } from '../src/database/write-records';
import type { Document } from '../src/domain/document';
import type { ExtractedField } from '../src/domain/extracted-field';
import { mapLanguages } from '../src/domain/language';
import type { PageImage } from '../src/domain/page-image';
import { EMPTY_DOCUMENT, EMPTY_FIELD, EMPTY_PAGE_IMAGE, EMPTY_TASK } from '../src/domain/records';
import type { Task } from '../src/domain/task';
import { createTrilingual, type Trilingual } from '../src/domain/trilingual';
import type { Services } from '../src/services/services';

/** Returns `text` in all three languages. */
export function buildText(text: string): Trilingual {
  return createTrilingual(mapLanguages(() => text));
}

export function insertDocument(services: Services, values: Partial<Document> = {}): Document {
  const document: Document = {
    ...EMPTY_DOCUMENT,
    id: services.generateId(),
    title: buildText('Electricity bill'),
    category: 'bill',
    source: 'import',
    analysisEngine: 'standard',
    createdAt: services.clock.getNow().timestamp,
    ...values,
  };
  return writeRecords(services, (writer) => writer.saveRecord('Document', document));
}

export function insertField(
  services: Services,
  documentId: string,
  values: Partial<ExtractedField>,
): ExtractedField {
  const field = { ...EMPTY_FIELD, id: services.generateId(), documentId, ...values };
  return writeRecords(services, (writer) => writer.saveRecord('ExtractedField', field));
}

/** Also stores an image file, whose content is unique to the page. */
export async function insertPage(
  services: Services,
  documentId: string,
  values: Partial<PageImage> = {},
): Promise<PageImage> {
  const id = services.generateId();
  const page = {
    ...EMPTY_PAGE_IMAGE,
    id,
    documentId,
    fileName: `${id}.jpg`,
    width: 1200,
    height: 1600,
    ...values,
  };
  await services.imageStore.writeImage(page.fileName, new TextEncoder().encode(`image of page ${id}`));
  return writeRecords(services, (writer) => writer.saveRecord('PageImage', page));
}

export function insertTask(services: Services, values: Partial<Task> = {}): Task {
  const { timestamp } = services.clock.getNow();
  const task = {
    ...EMPTY_TASK,
    id: services.generateId(),
    title: buildText('Pay bill'),
    createdAt: timestamp,
    scheduleUpdatedAt: timestamp,
    ...values,
  };
  return writeRecords(services, (writer) => writer.saveRecord('Task', task));
}
