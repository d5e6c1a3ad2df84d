import { listPages } from '../../src/database/queries/document-contents';
import { getRecordTable } from '../../src/database/queries/records';
import { documents } from '../../src/database/schema/documents';
import { syncOutbox } from '../../src/database/schema/sync-outbox';
import { RECORD_TYPES } from '../../src/domain/records';
import type { TestServices } from '../create-test-services';
import { readFakeImage } from '../fakes/capture/fake-image';

/** Returns every row, including tombstones, and every stored or temporary file. */
export function readStoredState({ database, fileSystem }: TestServices) {
  return {
    rows: RECORD_TYPES.flatMap((type) => database.select().from(getRecordTable(type)).all()),
    outboxEntries: database.select().from(syncOutbox).all(),
    fileUris: fileSystem.listUris(),
  };
}

export const EMPTY_STORED_STATE = { rows: [], outboxEntries: [], fileUris: [] };

export function listDocumentRows({ database }: TestServices) {
  return database.select().from(documents).all();
}

/** Returns the content of each page's stored image, in page order. */
export function readPageImages({ database, fileSystem, imageStore }: TestServices, documentId: string) {
  return listPages(database, documentId).map(({ fileName }) =>
    readFakeImage(fileSystem, imageStore.getImageUri(fileName)),
  );
}
