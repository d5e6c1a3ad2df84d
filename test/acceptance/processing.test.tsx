import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { getDocumentContents } from '../../src/use-cases/processing/get-document-contents';
import {
  getPathname,
  importPhoto,
  listOpenPageNames,
  openApp,
  pressButtons,
  readOpenDocument,
  settleScreens,
} from '../capture/capture-steps';
import { failWrites } from '../capture/fail-writes';
import { buildBillLines, buildIdLines } from '../capture/sample-pages';
import { EMPTY_STORED_STATE, listDocumentRows, readStoredState } from '../capture/stored-state';
import { createTestServices } from '../create-test-services';
import { buildPdf, buildPhoto } from '../fakes/capture/fake-image';
import { importDocument } from '../import-document';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

describe('processing', () => {
  it('shows which page is being read', async () => {
    services.sharedFiles.enqueueFiles(buildPdf({ pageCount: 3 }));
    services.textRecognizer.holdNextPage();

    await openApp(services, '/capture/shared');

    expect(screen.getByText('Reading the text · page 1 of 3')).toBeVisible();
  });

  it('leaves no row and no file after Cancel, even when the result arrives late', async () => {
    const releasePage = services.textRecognizer.holdNextPage();
    await importPhoto(services, buildBillLines());

    await pressButtons('Cancel', 'Stop and discard');
    releasePage();
    await settleScreens();

    expect(getPathname()).toBe('/');
    expect(readStoredState(services)).toEqual(EMPTY_STORED_STATE);
  });

  it('waits behind the cancel confirmation and finishes when it is declined', async () => {
    const releasePage = services.textRecognizer.holdNextPage();
    await importPhoto(services, buildBillLines());
    await pressButtons('Cancel');
    releasePage();
    await settleScreens();

    await pressButtons('Keep reading');

    expect(screen.getByText('25 January 2027')).toBeVisible();
  });

  it('does not replace a screen that a link opened above it', async () => {
    const releasePage = services.textRecognizer.holdNextPage();
    await importPhoto(services, buildBillLines());
    act(() => router.push('/task/new'));

    releasePage();
    await settleScreens();

    expect(getPathname()).toBe('/task/new');
    expect(listDocumentRows(services)).toMatchObject([{ status: 'ready' }]);
  });

  it('opens Edit after a failure, with the document saved for review', async () => {
    services.textRecognizer.failNextPage();

    await importPhoto(services, buildBillLines());

    expect(screen.getByText('Edit document')).toBeVisible();
    expect(readOpenDocument(services)).toMatchObject({
      document: { status: 'needs_review' },
      pages: [{ order: 0 }],
    });
  });

  it('keeps the draft for the next launch when the database accepts no write', async () => {
    failWrites(services, 'update', 'documents');

    await importPhoto(services, buildBillLines());

    expect(screen.getByText(/^The pages are kept/)).toBeVisible();
    expect(listDocumentRows(services)).toMatchObject([{ status: 'processing' }]);
  });

  it('opens the first copy of a duplicate and saves nothing', async () => {
    const originalId = await importDocument(services, [buildBillLines()]);
    await importPhoto(services, buildBillLines());

    await pressButtons('Open the first one');

    expect(getPathname()).toBe(`/document/${originalId}`);
    expect(listDocumentRows(services)).toHaveLength(1);
    expect(services.fileSystem.listUris()).toHaveLength(1);
  });

  it('saves a duplicate that the user keeps', async () => {
    await importDocument(services, [buildBillLines()]);
    await importPhoto(services, buildBillLines());

    await pressButtons('Keep both');

    expect(listDocumentRows(services)).toMatchObject([{ status: 'ready' }, { status: 'ready' }]);
  });

  it('archives the older ID card and completes its task when a newer one replaces it', async () => {
    const olderId = await importDocument(services, [buildIdLines('14/03/2027')]);
    await importPhoto(services, buildIdLines('14/03/2029'));

    await pressButtons('Replace');

    const { timestamp } = services.clock.getNow();
    expect(getDocumentContents(services.database, olderId)).toMatchObject({
      document: { archivedAt: timestamp },
      tasks: [{ completedAt: timestamp }],
    });
    expect(screen.getByText('14 March 2029')).toBeVisible();
  });

  it('leaves a saved document as it was when analysing it again is cancelled', async () => {
    await importPhoto(services, buildBillLines());
    const expectedContents = readOpenDocument(services);
    const releasePage = services.textRecognizer.holdNextPage();

    await pressButtons('More', /Analyse again/, 'Cancel', 'Stop');
    releasePage();
    await settleScreens();

    expect(getPathname()).toBe(`/document/${expectedContents.document.id}`);
    expect(readOpenDocument(services)).toEqual(expectedContents);
  });

  it('keeps an added page for another attempt when it cannot be read', async () => {
    await importPhoto(services, buildBillLines());
    services.photoPicker.enqueueFiles(buildPhoto({ name: 'terms' }));
    services.textRecognizer.failNextPage();

    await pressButtons('More', /Add pages/, 'Photos', 'Add to document');

    expect(listOpenPageNames(services)).toEqual(['photo', 'terms']);
  });
});
