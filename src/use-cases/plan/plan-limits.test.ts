import { createTestServices } from '../../../test/create-test-services';
import { insertDocument, insertTask } from '../../../test/insert-records';
import { UpgradeRequiredError } from '../../domain/plan';
import { assertCanAddDocument, assertCanAddTask, canAddTask } from './plan-limits';

async function createServicesWithDocuments(documents, options = {}) {
  const services = await createTestServices(options);
  for (const values of documents) insertDocument(services, values);
  return services;
}

describe('document limit', () => {
  it.each([
    ['three documents', [{}, {}, {}]],
    ['three documents of which one is archived', [{}, {}, { archivedAt: 1 }]],
    ['more documents than the limit', [{}, {}, {}, {}]],
  ])('requires an upgrade with %s', async (_label, documents) => {
    const { database } = await createServicesWithDocuments(documents);

    expect(() => assertCanAddDocument(database)).toThrow(new UpgradeRequiredError('document_limit'));
  });

  it.each([
    ['two documents', [{}, {}], false],
    ['three documents of which one is deleted', [{}, {}, { deleted: true }], false],
    ['three documents on the paid plan', [{}, {}, {}], true],
  ])('allows another with %s', async (_label, documents, isPaid) => {
    const { database } = await createServicesWithDocuments(documents, { isPaid });

    expect(() => assertCanAddDocument(database)).not.toThrow();
  });
});

describe('task limit', () => {
  async function createServicesWithTwoTasks(secondTask = {}, options = {}) {
    const services = await createServicesWithDocuments([{ id: 'bill' }], options);
    insertTask(services, { documentId: 'bill' });
    insertTask(services, { documentId: 'bill', ...secondTask });
    return services;
  }

  it('requires an upgrade for the third task of a document', async () => {
    const { database } = await createServicesWithTwoTasks();

    expect(() => assertCanAddTask(database, 'bill')).toThrow(new UpgradeRequiredError('task_limit'));
  });

  it('does not count a deleted task', async () => {
    const { database } = await createServicesWithTwoTasks({ deleted: true });

    expect(canAddTask(database, 'bill')).toBe(true);
  });

  it('does not apply on the paid plan', async () => {
    const { database } = await createServicesWithTwoTasks({}, { isPaid: true });

    expect(canAddTask(database, 'bill')).toBe(true);
  });

  it('does not apply to tasks without a document', async () => {
    const services = await createTestServices();
    insertTask(services);
    insertTask(services);

    expect(canAddTask(services.database, null)).toBe(true);
  });
});
