import { unzipSync } from 'fflate';

import { createTestServices } from '../../../test/create-test-services';
import { buildText, insertDocument, insertPage } from '../../../test/insert-records';
import { UpgradeRequiredError } from '../../domain/plan';
import { copyField } from './copy-field';
import { exportDocuments } from './export-documents';
import type { ExportRequest } from './export-job';
import { shareDocumentsAsText } from './share-documents-as-text';

const PDF_REQUEST: ExportRequest = {
  documentIds: ['first'],
  format: 'pdf',
  language: 'en',
  includesCardImages: false,
};
const ZIP_REQUEST: ExportRequest = { ...PDF_REQUEST, documentIds: ['first', 'second'] };
const JSON_REQUEST: ExportRequest = { ...ZIP_REQUEST, format: 'json' };
const REQUESTS = Object.entries({ PDF: PDF_REQUEST, ZIP: ZIP_REQUEST, JSON: JSON_REQUEST });

async function createServicesWithTwoDocuments(title = 'Water bill') {
  const services = await createTestServices({ isPaid: true });
  for (const id of ZIP_REQUEST.documentIds) {
    insertDocument(services, { id, title: buildText(title) });
    await insertPage(services, id);
  }
  return services;
}

const listArchiveEntries = (services) => Object.keys(unzipSync(services.fileDialogs.sharedFiles[0].bytes));

it.each([
  ['export', (services) => exportDocuments(services, PDF_REQUEST)],
  ['share', (services) => shareDocumentsAsText(services, ['first'], 'en')],
  ['copy', (services) => copyField(services, 'field', 'en')],
] as const)('requires the paid plan to %s', async (reason, runUseCase) => {
  await expect(runUseCase(await createTestServices())).rejects.toThrow(new UpgradeRequiredError(reason));
});

it.each([
  ['Water bill.pdf', 'application/pdf', PDF_REQUEST],
  ['Documents 2027-01-09.zip', 'application/zip', ZIP_REQUEST],
  ['Documents 2027-01-09.json', 'application/json', JSON_REQUEST],
])('shares %s as %s', async (fileName, mimeType, request) => {
  const services = await createServicesWithTwoDocuments();

  await exportDocuments(services, request);

  expect(services.fileDialogs.sharedFiles).toMatchObject([{ fileName, mimeType }]);
});

it.each([
  ['<b>&"x', 'b & x.pdf'],
  ['Card 4111 1111 1111 1111', 'Card •••• 1111.pdf'],
  ['///', 'Document.pdf'],
])('names the export of the title %s "%s"', async (title, fileName) => {
  const services = await createServicesWithTwoDocuments(title);

  await exportDocuments(services, PDF_REQUEST);

  expect(services.fileDialogs.sharedFiles).toMatchObject([{ fileName }]);
});

it('keeps documents with equal titles apart in an archive', async () => {
  const services = await createServicesWithTwoDocuments('قبض آب');

  await exportDocuments(services, ZIP_REQUEST);

  expect(listArchiveEntries(services)).toEqual(['1 قبض آب.pdf', '2 قبض آب.pdf']);
});

it("writes each PDF before it reads the next document's images", async () => {
  const services = await createServicesWithTwoDocuments();
  const appendBytes = jest.spyOn(services.fileSystem, 'appendBytes');
  const encodeImage = jest.spyOn(services.pdfPrinter, 'encodeImage');
  appendBytes.mockImplementationOnce(() => expect(encodeImage).toHaveBeenCalledTimes(1));

  await exportDocuments(services, ZIP_REQUEST);

  expect(encodeImage).toHaveBeenCalledTimes(2);
});

it('reports progress for each page and each document', async () => {
  const onProgress = jest.fn();

  await exportDocuments(await createServicesWithTwoDocuments(), ZIP_REQUEST, { onProgress });

  expect(onProgress.mock.calls.flat()).toEqual([0, 0.5, 1, 1.5, 2]);
});

it('skips a selected document that no longer exists', async () => {
  const services = await createServicesWithTwoDocuments();

  await exportDocuments(services, { ...ZIP_REQUEST, documentIds: ['deleted', 'first'] });

  expect(listArchiveEntries(services)).toEqual(['1 Water bill.pdf']);
});

it('rejects a selection without an existing document', async () => {
  const services = await createTestServices({ isPaid: true });

  await expect(exportDocuments(services, PDF_REQUEST)).rejects.toThrow('must include an existing document');
});

describe.each(REQUESTS)('a %s export leaves no temporary file', (_label, request) => {
  async function countWrites() {
    const services = await createServicesWithTwoDocuments();
    const addFile = jest.spyOn(services.fileSystem, 'addFile');
    const appendBytes = jest.spyOn(services.fileSystem, 'appendBytes');
    await exportDocuments(services, request);
    return addFile.mock.calls.length + appendBytes.mock.calls.length;
  }

  it('after it is shared', async () => {
    const services = await createServicesWithTwoDocuments();

    await exportDocuments(services, request);

    expect(services.temporaryFiles.listUris()).toEqual([]);
  });

  it('when the disk fills at any write', async () => {
    const totalWriteCount = await countWrites();
    for (let writeCount = 0; writeCount < totalWriteCount; writeCount++) {
      const services = await createServicesWithTwoDocuments();
      services.fileSystem.limitWrites(writeCount);

      await expect(exportDocuments(services, request)).rejects.toThrow('ENOSPC');

      expect(services.temporaryFiles.listUris()).toEqual([]);
    }
  });

  it('and shares nothing when it is cancelled during the last document', async () => {
    const services = await createServicesWithTwoDocuments();
    const controller = new AbortController();
    const onProgress = (completedCount) => {
      if (completedCount >= request.documentIds.length - 1) controller.abort();
    };

    await exportDocuments(services, request, { signal: controller.signal, onProgress });

    expect(services.fileDialogs.sharedFiles).toEqual([]);
    expect(services.temporaryFiles.listUris()).toEqual([]);
  });
});

it.each(['loadFonts', 'encodeImage', 'printHtml'] as const)(
  'leaves no temporary file when %s fails',
  async (step) => {
    const services = await createServicesWithTwoDocuments();
    services.pdfPrinter[step] = () => Promise.reject(new Error(`${step} failed`));

    await expect(exportDocuments(services, ZIP_REQUEST)).rejects.toThrow(`${step} failed`);

    expect(services.temporaryFiles.listUris()).toEqual([]);
  },
);
