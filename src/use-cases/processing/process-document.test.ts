import { failWrites } from '../../../test/capture/fail-writes';
import { buildBillLines, buildIdFrontLines } from '../../../test/capture/sample-pages';
import {
  EMPTY_STORED_STATE,
  listDocumentRows,
  readPageImages,
  readStoredState,
} from '../../../test/capture/stored-state';
import { createTestServices } from '../../../test/create-test-services';
import { writeFakeImage } from '../../../test/fakes/capture/fake-image';
import { importDocument, importDraft } from '../../../test/import-document';
import { insertDocument, insertPage } from '../../../test/insert-records';
import { writeRecords } from '../../database/write-records';
import { PROCESSING_STAGES } from '../../domain/document-analysis';
import { startImageCleanup } from '../images/start-image-cleanup';
import { createDraft } from './create-draft';
import { discardDraft } from './discard-draft';
import { getDocumentContents } from './get-document-contents';
import { processDocument } from './process-document';
import { recoverDrafts } from './recover-drafts';

let services;

beforeEach(async () => {
  services = await createTestServices();
  startImageCleanup(services);
});

const readContents = (documentId) => getDocumentContents(services.database, documentId);
const writeImages = (count) => Array.from({ length: count }, () => writeFakeImage(services.fileSystem));

/** Makes the engine report that the text of every page runs down the image. */
function turnPagesSideways() {
  const { recognizeLines } = services.textRecognizer;
  services.textRecognizer.recognizeLines = async (image) =>
    (await recognizeLines(image)).map((line) => ({ ...line, angleDegrees: 90 }));
}

/** Processes the document, and runs `interruptProcessing` with the abort controller when `stage` starts. */
function processWithInterruption(documentId, stage, interruptProcessing, options = {}) {
  const controller = new AbortController();
  const onProgress = (progress) => (progress.stage === stage ? interruptProcessing(controller) : undefined);
  return processDocument(services, documentId, { ...options, signal: controller.signal, onProgress });
}

describe('createDraft', () => {
  it.each([0, 1, 2])(
    'leaves no row and no file when the disk fills after %d of 3 images',
    async (writeCount) => {
      const images = writeImages(3);
      const expectedState = readStoredState(services);
      services.fileSystem.limitWrites(writeCount);

      await expect(createDraft(services, images, 'import')).rejects.toThrow('ENOSPC');

      expect(readStoredState(services)).toEqual(expectedState);
    },
  );

  it('leaves no row and no file when the transaction fails', async () => {
    const images = writeImages(2);
    const expectedState = readStoredState(services);
    failWrites(services, 'insert', 'page_images');

    await expect(createDraft(services, images, 'import')).rejects.toThrow('disk is full');

    expect(readStoredState(services)).toEqual(expectedState);
  });

  it('refuses a 21st page', async () => {
    await expect(createDraft(services, writeImages(21), 'import')).rejects.toMatchObject({
      problem: 'page_limit',
    });
  });

  it('gives the last free document to one of two simultaneous imports', async () => {
    insertDocument(services);
    insertDocument(services);

    await Promise.allSettled(writeImages(2).map((image) => createDraft(services, [image], 'import')));

    expect(listDocumentRows(services)).toHaveLength(3);
    expect(services.imageStore.listFileNames()).toHaveLength(1);
  });
});

describe('processing a draft', () => {
  it('reports each page and then each later stage', async () => {
    const documentId = await importDraft(services, [buildBillLines(), ['Terms']]);
    const steps = new Set();

    await processDocument(services, documentId, {
      onProgress: ({ stage, pageIndex }) => void steps.add(`${stage} ${pageIndex}`),
    });

    expect([...steps]).toEqual([
      'recognize 0',
      'recognize 1',
      'classify 1',
      'extract 1',
      'translate 1',
      'suggest_tasks 1',
    ]);
  });

  it('never reports a smaller fraction than before', async () => {
    const documentId = await importDraft(services, [buildBillLines(), ['Terms']]);
    const fractions = [];

    await processDocument(services, documentId, {
      onProgress: ({ fraction }) => void fractions.push(fraction),
    });

    expect(fractions).toEqual([...fractions].sort((left, right) => left - right));
  });

  it('saves a page without text for review', async () => {
    const { document, pages } = readContents(await importDocument(services, [[]]));

    expect(document).toMatchObject({ status: 'needs_review', reviewReasons: ['no_text'] });
    expect(services.imageStore.listFileNames()).toEqual([pages[0].fileName]);
  });

  it('replaces a sideways page with its upright copy', async () => {
    turnPagesSideways();

    const documentId = await importDocument(services, [buildBillLines()]);

    expect(readPageImages(services, documentId)).toMatchObject([{ width: 1600, height: 1200 }]);
    expect(services.fileSystem.listUris()).toHaveLength(1);
  });

  it.each([
    ['recognition fails', () => services.textRecognizer.failNextPage()],
    ['the result cannot be written', () => failWrites(services, 'insert', 'tasks')],
    [
      'the upright copy cannot be stored',
      () => {
        turnPagesSideways();
        services.fileSystem.limitWrites(1);
      },
    ],
  ])('saves only the pages, for review, when %s', async (_description, injectFailure) => {
    const documentId = await importDraft(services, [buildBillLines()]);
    const { pages } = readContents(documentId);
    injectFailure();

    const outcome = await processDocument(services, documentId);

    expect(outcome.status).toBe('failed');
    expect(readContents(documentId)).toMatchObject({
      document: { status: 'needs_review', sensitive: true, reviewReasons: ['processing_failed'] },
      pages,
      fields: [],
    });
    expect(services.fileSystem.listUris()).toEqual([services.imageStore.getImageUri(pages[0].fileName)]);
  });

  it.each(PROCESSING_STAGES)('leaves no row and no file when cancelled at %s', async (stage) => {
    const documentId = await importDraft(services, [buildBillLines()]);

    const outcome = await processWithInterruption(documentId, stage, (controller) => {
      controller.abort();
      discardDraft(services, documentId);
    });

    expect(outcome.status).toBe('cancelled');
    expect(readStoredState(services)).toEqual(EMPTY_STORED_STATE);
  });

  it('saves a draft for review after a restart', async () => {
    const documentId = await importDraft(services, [buildBillLines()]);
    const restartedServices = await createTestServices({ databaseBytes: services.connection.export() });

    recoverDrafts(restartedServices);

    expect(getDocumentContents(restartedServices.database, documentId)).toMatchObject({
      document: {
        status: 'needs_review',
        reviewReasons: ['processing_interrupted'],
        title: { en: 'Document' },
      },
      pages: [{ order: 0 }],
    });
  });
});

describe('processing a saved document', () => {
  let documentId;
  let addedImages;

  beforeEach(async () => {
    documentId = await importDocument(services, [buildIdFrontLines()]);
    addedImages = [writeFakeImage(services.fileSystem, { name: 'back' })];
    services.textRecognizer.enqueuePage(['Expiry Date: 14/03/2029']);
  });

  it('appends an added page and analyzes it with the others', async () => {
    await processDocument(services, documentId, { addedImages });

    expect(readPageImages(services, documentId)[1].name).toBe('back');
    expect(readContents(documentId)).toMatchObject({
      document: { category: 'id_card', status: 'ready' },
      tasks: [{ dueDate: '2029-03-14' }],
    });
  });

  it('recognizes only the added page', async () => {
    const decodeImage = jest.spyOn(services.imageDecoder, 'decodeImage');

    await processDocument(services, documentId, { addedImages });

    expect(new Set(decodeImage.mock.calls.map(([uri]) => uri))).toEqual(new Set([addedImages[0].uri]));
  });

  it('analyzes it again as the category that the user chose', async () => {
    const document = { ...readContents(documentId).document, category: 'passport', categoryEdited: true };
    writeRecords(services, (writer) => writer.saveRecord('Document', document));

    await processDocument(services, documentId);

    expect(readContents(documentId).document.title.en).toMatch(/^Passport/);
  });

  it('leaves a tombstone for a page that it replaces with an upright copy', async () => {
    const [page] = readContents(documentId).pages;
    turnPagesSideways();

    await processDocument(services, documentId);

    expect(readStoredState(services).rows).toContainEqual(
      expect.objectContaining({ id: page.id, deleted: true }),
    );
  });

  it.each([
    ['recognition fails', () => services.textRecognizer.failNextPage()],
    ['the added image cannot be stored', () => services.fileSystem.limitWrites(0)],
    ['the result cannot be written', () => failWrites(services, 'insert', 'tasks')],
  ])('changes nothing when %s', async (_description, injectFailure) => {
    const expectedState = readStoredState(services);
    injectFailure();

    const outcome = await processDocument(services, documentId, { addedImages });

    expect(outcome.status).toBe('failed');
    expect(readStoredState(services)).toEqual(expectedState);
  });

  it('changes nothing when cancelled while the added image is being stored', async () => {
    const expectedState = readStoredState(services);
    const controller = new AbortController();
    const { addImage } = services.imageStore;
    services.imageStore.addImage = (...args) => addImage(...args).then(() => controller.abort());

    await processDocument(services, documentId, { addedImages, signal: controller.signal });
    discardDraft(services, documentId);

    expect(readStoredState(services)).toEqual(expectedState);
  });

  it.each([
    ['deletes it', () => writeRecords(services, (writer) => writer.deleteRecord('Document', documentId))],
    ['adds a page to it', () => insertPage(services, documentId, { order: 1 })],
  ])('writes nothing after another device %s', async (_description, applyRemoteChange) => {
    let expectedState;
    async function interruptProcessing() {
      await applyRemoteChange();
      expectedState = readStoredState(services);
    }

    await processWithInterruption(documentId, 'translate', interruptProcessing, { addedImages });

    expect(readStoredState(services)).toEqual(expectedState);
  });
});
