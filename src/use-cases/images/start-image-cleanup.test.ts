import { setImmediate } from 'node:timers/promises';

import { createTestServices } from '../../../test/create-test-services';
import { insertDocument, insertPage } from '../../../test/insert-records';
import { writeRecords } from '../../database/write-records';
import { startImageCleanup } from './start-image-cleanup';

let services;
let page;

beforeEach(async () => {
  services = await createTestServices();
  page = await insertPage(services, insertDocument(services).id);
});

const deleteDocument = () =>
  writeRecords(services, (writer) => writer.deleteRecord('Document', page.documentId));

it('deletes only the files without a page at launch', async () => {
  await services.imageStore.writeImage('orphan.jpg', new Uint8Array(1));

  startImageCleanup(services);
  await setImmediate();

  expect(services.imageStore.listFileNames()).toEqual([page.fileName]);
});

it('logs a failure to list the files at launch', async () => {
  services.imageStore.listEarlierFileNames = () => Promise.reject(new Error('The directory is unreadable'));

  startImageCleanup(services);
  await setImmediate();

  expect(services.logger.errors).toHaveLength(1);
});

it('deletes the files of a deleted document', () => {
  startImageCleanup(services);

  deleteDocument();

  expect(services.imageStore.listFileNames()).toEqual([]);
});

it('keeps a released file that another page references', async () => {
  await insertPage(services, insertDocument(services).id, { fileName: page.fileName });
  startImageCleanup(services);

  deleteDocument();

  expect(services.imageStore.listFileNames()).toEqual([page.fileName]);
});

it('does not fail a committed write when a file cannot be deleted', () => {
  startImageCleanup(services);
  services.imageStore.deleteImage = () => {
    throw new Error('The file is busy');
  };

  expect(deleteDocument).not.toThrow();
  expect(services.logger.errors).toHaveLength(1);
});
