import { eq } from 'drizzle-orm';

import { findRecord, getRecordTable } from '../../src/database/queries/records';
import { writeRecords } from '../../src/database/write-records';
import { deriveId } from '../../src/domain/derive-id';
import { buildText, insertField, insertPage, insertTask } from '../insert-records';
import { insertBill } from './devices';

/** Calls `edit` with the live record of `type` that `choice` selects, if there is one. */
function withRecord(type, edit) {
  return (device, choice) => {
    const table = getRecordTable(type);
    const rows = device.database.select({ id: table.id }).from(table).where(eq(table.deleted, false)).all();
    const row = rows[choice % rows.length];
    return row && edit(device, findRecord(device.database, type, row.id), choice);
  };
}

function updateRecord(type, getChanges) {
  return withRecord(type, (device, record, choice) =>
    writeRecords(device, (writer) => writer.saveRecord(type, { ...record, ...getChanges(choice) })),
  );
}

function deleteRecord(type) {
  return withRecord(type, (device, { id }) =>
    writeRecords(device, (writer) => writer.deleteRecord(type, id)),
  );
}

/** What a user can do on one device. Each takes the device and a random integer that selects its target. */
export const RANDOM_EDITS = {
  createDocument: insertBill,
  renameDocument: updateRecord('Document', (choice) => ({ title: buildText(`Title ${choice}`) })),
  deleteDocument: deleteRecord('Document'),
  addPage: withRecord('Document', (device, document) => insertPage(device, document.id)),
  reorderPage: updateRecord('PageImage', (choice) => ({ order: choice })),
  deletePage: deleteRecord('PageImage'),
  correctField: updateRecord('ExtractedField', (choice) => ({ value: buildText(`Value ${choice}`) })),
  deleteField: deleteRecord('ExtractedField'),
  annotateTask: updateRecord('Task', (choice) => ({ note: `Note ${choice}` })),
  unlinkTask: updateRecord('Task', () => ({ documentId: null })),
  relinkTask: withRecord('Document', (device, document, choice) =>
    updateRecord('Task', () => ({ documentId: document.id }))(device, Math.floor(choice / 10)),
  ),
  deleteTask: deleteRecord('Task'),
  // Two devices can create these records independently, and creating one again supersedes its tombstone.
  createDerivedField: withRecord('Document', (device, { id }, choice) =>
    insertField(device, id, { id: deriveId(id, 'field'), order: choice }),
  ),
  createDerivedTask: withRecord('Document', (device, { id }, choice) =>
    insertTask(device, { id: deriveId(id, 'task'), documentId: id, note: `Derived ${choice}` }),
  ),
};
