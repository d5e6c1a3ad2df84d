import { createTestServices } from '../../../test/create-test-services';
import { insertDocument, insertTask } from '../../../test/insert-records';
import { findLiveRecord } from '../../database/queries/records';
import { UpgradeRequiredError } from '../../domain/plan';
import { deleteDocuments } from './delete-documents';
import { setDocumentsArchived } from './set-documents-archived';

it.each([
  ['archiving', (services, ids) => setDocumentsArchived(services, ids, true)],
  ['deleting', deleteDocuments],
])('refuses bulk %s on the free plan', async (_label, runAction) => {
  const services = await createTestServices();
  const document = insertDocument(services);

  expect(() => runAction(services, [document.id])).toThrow(UpgradeRequiredError);
  expect(findLiveRecord(services.database, 'Document', document.id)).toEqual(document);
});

it('returns only the ids of the documents that it archived', async () => {
  const services = await createTestServices({ isPaid: true });
  insertDocument(services, { id: 'current' });
  insertDocument(services, { id: 'archived', archivedAt: 1 });

  expect(setDocumentsArchived(services, ['current', 'archived', 'unknown'], true)).toEqual(['current']);
});

it('deletes the tasks of the deleted documents only', async () => {
  const services = await createTestServices({ isPaid: true });
  const tasks = ['first', 'second', 'kept'].map((id) =>
    insertTask(services, { documentId: insertDocument(services, { id }).id }),
  );

  deleteDocuments(services, ['first', 'second']);

  expect(tasks.map(({ id }) => findLiveRecord(services.database, 'Task', id))).toEqual([
    null,
    null,
    tasks[2],
  ]);
});
