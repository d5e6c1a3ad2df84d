import { createTestServices, type TestServices } from '../../../test/create-test-services';
import { insertDocument, insertTask } from '../../../test/insert-records';
import { listDocumentTasks } from '../../database/queries/document-contents';
import { findLiveRecord } from '../../database/queries/records';
import { UpgradeRequiredError } from '../../domain/plan';
import { deleteTask, undoDeletion } from './delete-task';

const documentId = 'document';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
  insertDocument(services, { id: documentId });
  insertTask(services, { documentId });
  insertTask(services, { id: 'task', documentId, note: 'By cheque' });
});

function deleteSecondTask() {
  const deletion = deleteTask(services, 'task');
  if (!deletion) throw new Error('deletion must not be null');
  return deletion;
}

it('deletes the task', () => {
  deleteSecondTask();

  expect(findLiveRecord(services.database, 'Task', 'task')).toBeNull();
});

it('restores the content on undo', () => {
  undoDeletion(services, deleteSecondTask());

  expect(findLiveRecord(services.database, 'Task', 'task')).toMatchObject({ documentId, note: 'By cheque' });
});

it('refuses an undo that would pass the free limit', () => {
  const deletion = deleteSecondTask();
  insertTask(services, { documentId });

  expect(() => undoDeletion(services, deletion)).toThrow(UpgradeRequiredError);
});

it('restores a task of a document that was already above the free limit', () => {
  insertTask(services, { documentId });

  undoDeletion(services, deleteSecondTask());

  expect(listDocumentTasks(services.database, documentId)).toHaveLength(3);
});

it('does not restore a task whose document has been deleted', () => {
  const deletion = deleteSecondTask();
  insertDocument(services, { id: documentId, deleted: true });

  undoDeletion(services, deletion);

  expect(findLiveRecord(services.database, 'Task', 'task')).toBeNull();
});
