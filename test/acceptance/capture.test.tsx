import { act, fireEvent, screen } from '@testing-library/react-native';

import { findField } from '../../src/analysis/document-facts';
import { CaptureError } from '../../src/domain/capture/capture-problem';
import { WHOLE_IMAGE } from '../../src/domain/capture/corners';
import {
  getPathname,
  importPhoto,
  listOpenPageNames,
  openApp,
  pressButtons,
  readOpenDocument,
} from '../capture/capture-steps';
import { buildBillLines, buildIdFrontLines } from '../capture/sample-pages';
import { EMPTY_STORED_STATE, listDocumentRows, readStoredState } from '../capture/stored-state';
import { createTestServices } from '../create-test-services';
import { buildDamagedFile, buildPdf, buildPhoto } from '../fakes/capture/fake-image';
import { insertDocument } from '../insert-records';
import { openTab, pressControl } from '../render-app';

const UPPER_HALF = { ...WHOLE_IMAGE, bottomRight: { x: 1, y: 0.5 }, bottomLeft: { x: 0, y: 0.5 } };

let services;

beforeEach(async () => {
  services = await createTestServices();
});

const takePage = () => pressButtons('Take photo', 'Keep page');

async function scanPage(lines) {
  services.textRecognizer.enqueuePage(lines);
  await openApp(services);
  await pressButtons('Scan', 'Take photo', 'Keep page', 'Done');
}

describe('importing', () => {
  it('main job: one press on Import turns a photo of a bill into a document with a reminder', async () => {
    services.photoPicker.enqueueFiles(buildPhoto());
    services.textRecognizer.enqueuePage(buildBillLines());
    await openApp(services);

    await pressButtons('Import');

    expect(screen.getByText('25 January 2027')).toBeVisible();
    expect(screen.getByText('Pay bill')).toBeVisible();
    expect(await services.notifications.listScheduled()).toMatchObject([
      { triggerAt: Date.parse('2027-01-24T09:00+04:00') },
    ]);
  });

  it('check 3: switching to Arabic shows the stored translation without a new analysis', async () => {
    await importPhoto(services, buildBillLines());
    const { document } = readOpenDocument(services);
    const recognizeLines = jest.spyOn(services.textRecognizer, 'recognizeLines');

    await pressButtons('Back');
    await openTab('Settings');
    await pressControl(/^Language/);
    await pressControl('العربية', 'radio');
    await openTab('الرئيسية');
    await pressButtons(/^فاتورة كهرباء/);

    expect(screen.getByTestId('app-root')).toHaveStyle({ direction: 'rtl' });
    expect(screen.getByText(/فاتورة.*25 يناير 2027/)).toBeVisible();
    expect(screen.getByText('رقم الحساب')).toBeVisible();
    expect(getPathname()).toBe(`/document/${document.id}`);
    expect(recognizeLines).not.toHaveBeenCalled();
  });

  it('leaves no temporary file', async () => {
    await importPhoto(services, buildBillLines());

    expect(services.temporaryFiles.listUris()).toEqual([]);
  });

  it('processes a photo of a page on a table once its corners are confirmed', async () => {
    services.imageEditor.detectCorners = async () => UPPER_HALF;
    await importPhoto(services, buildBillLines());

    await pressButtons('Keep page');

    expect(readOpenDocument(services).pages).toMatchObject([{ width: 1200, height: 800 }]);
  });

  it('saves every page of a PDF', async () => {
    services.fileDialogs.pickedBytes = buildPdf({ pageCount: 2 }).bytes;
    await openApp(services, '/capture');

    await pressButtons('PDF');

    expect(listOpenPageNames(services)).toEqual(['PDF page 1', 'PDF page 2']);
  });

  it('explains an image that cannot be opened and keeps the other page', async () => {
    services.photoPicker.enqueueFiles(buildPhoto(), buildDamagedFile('image/jpeg'));

    await openApp(services, '/capture?start=photos');

    expect(screen.getByText('This image cannot be opened')).toBeVisible();
    expect(screen.getByText('Your 1 page is kept')).toBeVisible();
  });

  it('saves the same pages after space is freed on a full disk', async () => {
    services.photoPicker.enqueueFiles(buildPhoto({ name: 'front' }), buildPhoto({ name: 'back' }));
    await openApp(services, '/capture?start=photos');
    services.fileSystem.limitWrites(1);
    await pressButtons('Read document');
    expect(screen.getByText('Your device is out of space')).toBeVisible();

    services.fileSystem.limitWrites(Infinity);
    await pressButtons('OK', 'Read document');

    expect(listOpenPageNames(services)).toEqual(['front', 'back']);
  });

  it('links to the system settings when photo access is denied', async () => {
    services.photoPicker.pickPhotos = () => Promise.reject(new CaptureError('photo_access_denied'));
    await openApp(services, '/capture?start=photos');

    await pressButtons('Open settings');

    expect(services.device.systemSettingsOpenCount).toBe(1);
  });

  it('processes a PDF that another app shares', async () => {
    services.sharedFiles.enqueueFiles(buildPdf({ pageCount: 1 }));
    services.textRecognizer.enqueuePage(buildBillLines());

    await openApp(services, '/capture/shared');

    expect(readOpenDocument(services).document).toMatchObject({ category: 'bill', source: 'import' });
  });
});

describe('at the free limit', () => {
  beforeEach(() => {
    for (let documentCount = 0; documentCount < 3; documentCount++) insertDocument(services);
  });

  it('check 1: "+" opens Upgrade and creates no fourth document', async () => {
    await openApp(services);

    await pressButtons('Add document');

    expect(screen.getPathnameWithParams()).toBe('/upgrade?reason=document_limit');
    expect(listDocumentRows(services)).toHaveLength(3);
  });

  it('continues to Capture after the purchase', async () => {
    await openApp(services);

    await pressButtons('Add document', /Buy for/, 'Continue');

    expect(getPathname()).toBe('/capture');
  });

  it('holds a shared file until the purchase', async () => {
    services.sharedFiles.enqueueFiles(buildPhoto({ name: 'shared' }));
    await openApp(services, '/capture/shared');
    expect(listDocumentRows(services)).toHaveLength(3);

    await pressButtons(/Buy for/, 'Continue');

    expect(listOpenPageNames(services)).toEqual(['shared']);
  });
});

describe('scanning', () => {
  it('check 5: an Iranian licence that expires on 1405/01/01 is stored as 2026-03-21', async () => {
    await scanPage(['جمهوری اسلامی ایران', 'گواهینامه رانندگی', 'تاریخ انقضا: ۱۴۰۵/۰۱/۰۱']);

    expect(findField(readOpenDocument(services).fields, 'expiry_date')).toMatchObject({
      dateValue: '2026-03-21',
      sourceCalendar: 'solar_hijri',
    });
  });

  it('check 11: a bad MRZ check digit flags the document number for review', async () => {
    await scanPage([
      'PASSPORT',
      'P<UTOERIKSSON<<ANNA<MARIA<<<<<<<<<<<<<<<<<<<',
      'L898902C37UTO7408122F1204159ZE184226B<<<<<10',
    ]);

    expect(findField(readOpenDocument(services).fields, 'document_number').reviewReasons).toContain(
      'checksum_failed',
    );
    expect(screen.getByText(/check digit does not match/)).toBeVisible();
  });

  it('switches the torch on', async () => {
    await openApp(services, '/capture?start=camera');

    await pressButtons('Turn torch on');

    expect(services.camera.isTorchOn).toBe(true);
  });

  it('cuts the page to the corners that the user moved', async () => {
    await openApp(services, '/capture?start=camera');
    await pressButtons('Take photo');

    for (const label of ['Top left corner', 'Top right corner']) {
      fireEvent(screen.getByLabelText(label), 'accessibilityAction', { nativeEvent: { actionName: 'down' } });
    }
    await pressButtons('Keep page', 'Done');

    expect(readOpenDocument(services).pages).toMatchObject([{ width: 1800, height: 2352 }]);
  });

  it.each([
    ['reorders', ['Page 2', 'Move page earlier'], ['shot 2', 'shot 1']],
    ['removes one of', ['Remove', 'Remove page'], ['shot 2']],
    ['retakes one of', ['Retake', 'Take photo', 'Keep page'], ['shot 3', 'shot 2']],
  ])('%s two pages before saving', async (_description, buttonNames, expectedPageNames) => {
    await openApp(services, '/capture?start=camera');
    await takePage();
    await takePage();

    await pressButtons('Review pages', ...buttonNames, 'Read document');

    expect(listOpenPageNames(services)).toEqual(expectedPageNames);
  });

  it('refuses a 21st photo and keeps 20', async () => {
    services.photoPicker.enqueueFiles(...Array.from({ length: 20 }, () => buildPhoto()));
    await openApp(services, '/capture?start=photos');

    await pressButtons('Add page', 'Scan', 'Take photo');

    expect(screen.getByText('Up to 20 pages')).toBeVisible();
    expect(screen.getByText('Your 20 pages are kept')).toBeVisible();
  });

  it('leaves nothing after the pages are discarded', async () => {
    await openApp(services, '/capture?start=camera');
    await takePage();

    await pressButtons('Close', 'Back', 'Discard pages');

    expect(getPathname()).toBe('/');
    expect(readStoredState(services)).toEqual(EMPTY_STORED_STATE);
  });

  it('shows the viewfinder after camera access is granted in the system settings', async () => {
    services.camera.isAccessGranted = false;
    await openApp(services, '/capture?start=camera');
    await pressButtons('Open settings');

    services.camera.isAccessGranted = true;
    act(() => services.lifecycle.setState('active'));

    expect(await screen.findByRole('button', { name: 'Take photo' })).toBeEnabled();
  });

  it('explains a camera that does not start', async () => {
    services.camera.isAvailable = false;

    await openApp(services, '/capture?start=camera');

    expect(screen.getByText('The camera did not start')).toBeVisible();
  });

  it('asks for the back of a card and reads its expiry there', async () => {
    await scanPage(buildIdFrontLines());
    services.textRecognizer.enqueuePage(['Expiry Date: 14/03/2029']);

    await pressButtons('Scan the back', 'Take photo', 'Keep page', 'Done');

    expect(screen.getByText('14 March 2029')).toBeVisible();
    expect(listOpenPageNames(services)).toEqual(['shot 1', 'shot 2']);
  });
});
