import { listDocumentRows } from '../../../test/capture/stored-state';
import { createTestServices } from '../../../test/create-test-services';
import {
  buildDamagedFile,
  buildPdf,
  buildPhoto,
  readFakeImage,
  writeFakeImage,
} from '../../../test/fakes/capture/fake-image';
import { WHOLE_IMAGE } from '../../domain/capture/corners';
import { MAX_PAGE_COUNT } from '../../domain/document';
import { createCaptureSession } from './capture-session';
import { cropPage } from './crop-page';
import { editPage } from './edit-page';
import { openCornerEditor } from './open-corner-editor';
import { receiveCameraPhoto } from './receive-camera-photo';
import { receiveFiles } from './receive-files';
import { saveCapturedPages } from './save-captured-pages';

const UPPER_HALF = { ...WHOLE_IMAGE, bottomRight: { x: 1, y: 0.5 }, bottomLeft: { x: 0, y: 0.5 } };

let services;
let session;

beforeEach(async () => {
  services = await createTestServices();
  session = createCaptureSession(services.temporaryFiles, MAX_PAGE_COUNT);
});

function copyFiles(...files) {
  services.sharedFiles.enqueueFiles(...files);
  return services.sharedFiles.takeFiles();
}

const importFiles = async (...files) => receiveFiles(services, session, await copyFiles(...files));
const takePhoto = (pageId?) =>
  receiveCameraPhoto(services, session, writeFakeImage(services.fileSystem, { name: 'shot' }).uri, pageId);
const getFirstPage = () => session.getState().pages[0];
const listPageNames = () =>
  session.getState().pages.map(({ image }) => readFakeImage(services.fileSystem, image.uri).name);

describe('importing', () => {
  it('scales a 48-megapixel photo to 2,400 pixels on its long side', async () => {
    await importFiles(buildPhoto({ width: 8000, height: 6000 }));

    expect(getFirstPage().image).toMatchObject({ width: 2400, height: 1800 });
  });

  it('adds photos and PDF pages in the order given', async () => {
    await importFiles(buildPhoto({ name: 'cover' }), buildPdf({ pageCount: 2 }));

    expect(listPageNames()).toEqual(['cover', 'PDF page 1', 'PDF page 2']);
  });

  it.each([
    ['undecodable_image', buildDamagedFile('image/heic')],
    ['image_too_large', buildPhoto({ width: 16_320, height: 12_240 })],
    ['locked_pdf', buildPdf({ pageCount: 1, isLocked: true })],
    ['damaged_pdf', buildDamagedFile('application/pdf')],
    ['damaged_pdf', buildPdf({ pageCount: 0 })],
    ['unsupported_file', buildDamagedFile('application/zip')],
  ])('reports %s and keeps the other pages', async (expectedProblem, badFile) => {
    const { problems } = await importFiles(
      buildPhoto({ name: 'before' }),
      badFile,
      buildPhoto({ name: 'after' }),
    );

    expect(problems).toEqual([expectedProblem]);
    expect(listPageNames()).toEqual(['before', 'after']);
  });

  it.each([
    [20, []],
    [21, ['page_limit']],
    [100_000, ['page_limit']],
  ])('keeps 20 pages of a PDF with %d', async (pageCount, expectedProblems) => {
    const { problems } = await importFiles(buildPdf({ pageCount }));

    expect(problems).toEqual(expectedProblems);
    expect(listPageNames()).toHaveLength(20);
  });

  it('keeps the pages that were written before the disk filled', async () => {
    const files = await copyFiles(buildPdf({ pageCount: 3 }));
    services.fileSystem.limitWrites(2);

    const { problems } = await receiveFiles(services, session, files);

    expect(problems).toEqual(['storage_full']);
    expect(listPageNames()).toEqual(['PDF page 1', 'PDF page 2']);
  });

  it('deletes the imported files, good and bad', async () => {
    await importFiles(buildPhoto(), buildDamagedFile('image/png'));

    expect(services.fileSystem.listUris()).toEqual([getFirstPage().image.uri]);
  });

  it.each([
    ['one flat image', [buildPhoto()], true],
    ['one PDF', [buildPdf({ pageCount: 3 })], true],
    ['two images', [buildPhoto(), buildPhoto()], false],
    ['a PDF that was cut short', [buildPdf({ pageCount: 21 })], false],
  ])('decides whether %s is processed at once', async (_description, files, expected) => {
    expect((await importFiles(...files)).isReadyToProcess).toBe(expected);
  });

  it('opens the corner editor for one photo of a page on a surface', async () => {
    services.imageEditor.detectCorners = async () => UPPER_HALF;

    const { isReadyToProcess } = await importFiles(buildPhoto());

    expect(isReadyToProcess).toBe(false);
    expect(session.getState().editedPage.corners).toEqual(UPPER_HALF);
  });
});

describe('a camera photo', () => {
  it('waits in the corner editor on its detected edges', async () => {
    services.imageEditor.detectCorners = async () => UPPER_HALF;

    await takePhoto();

    expect(session.getState()).toMatchObject({ pages: [], editedPage: { corners: UPPER_HALF } });
  });

  it.each([
    ['fails', () => Promise.reject(new Error('Vision failed'))],
    [
      'finds a narrow band',
      async () => ({ ...WHOLE_IMAGE, topLeft: { x: 0, y: 0.95 }, topRight: { x: 1, y: 0.95 } }),
    ],
    [
      'finds crossed edges',
      async () => ({ ...UPPER_HALF, topLeft: { x: 1, y: 0 }, topRight: { x: 0.9, y: 0 } }),
    ],
  ])('starts on the whole photo when the detector %s', async (_description, detectCorners) => {
    services.imageEditor.detectCorners = detectCorners;

    await takePhoto();

    expect(session.getState().editedPage.corners).toEqual(WHOLE_IMAGE);
  });

  it('uses the built-in detector on a platform that has none', async () => {
    const isOnPage = (position) => position >= 10 && position < 30;
    const pixels = Uint8Array.from({ length: 1600 }, (_, index) =>
      isOnPage(index % 40) && isOnPage(index / 40) ? 240 : 60,
    );
    services.imageEditor.detectCorners = null;
    services.imageDecoder.decodeImage = async () => ({ width: 40, height: 40, pixels });

    await takePhoto();

    expect(session.getState().editedPage.corners).toMatchObject({
      topLeft: { x: 0.25 },
      bottomRight: { x: 0.75 },
    });
  });

  it('takes the position of the page that it retakes', async () => {
    await importFiles(buildPdf({ pageCount: 2 }));

    await takePhoto(getFirstPage().id);
    await editPage(services, session, session.getState().editedPage, { corners: UPPER_HALF });

    expect(listPageNames()).toEqual(['shot', 'PDF page 2']);
  });

  it('leaves the old page when a retake is abandoned', async () => {
    await importFiles(buildPhoto());
    const expectedUris = services.fileSystem.listUris();

    await takePhoto(getFirstPage().id);
    session.setEditedPage(null);

    expect(listPageNames()).toEqual(['photo']);
    expect(services.fileSystem.listUris()).toEqual(expectedUris);
  });
});

describe('editing', () => {
  beforeEach(() => importFiles(buildPhoto({ width: 1200, height: 1600 })));

  it('reopens the corner editor on the corners that the user chose', async () => {
    await editPage(services, session, getFirstPage(), { corners: UPPER_HALF });

    await openCornerEditor(services, session, getFirstPage());

    expect(session.getState().editedPage.corners).toEqual(UPPER_HALF);
  });

  it('keeps the rotation when the corners change', async () => {
    await editPage(services, session, getFirstPage(), { rotationDegrees: 90 });
    await editPage(services, session, getFirstPage(), { corners: UPPER_HALF });

    expect(getFirstPage().image).toMatchObject({ width: 800, height: 1200 });
  });

  it('keeps only the original and the latest result on disk', async () => {
    await editPage(services, session, getFirstPage(), { corners: UPPER_HALF });
    await editPage(services, session, getFirstPage(), { rotationDegrees: 90 });

    expect(services.fileSystem.listUris()).toEqual([getFirstPage().original.uri, getFirstPage().image.uri]);
  });

  it('changes nothing when the disk fills between two steps', async () => {
    await editPage(services, session, getFirstPage(), { corners: UPPER_HALF });
    const expected = { state: session.getState(), uris: services.fileSystem.listUris() };
    services.fileSystem.limitWrites(1);

    await expect(editPage(services, session, getFirstPage(), { rotationDegrees: 90 })).rejects.toThrow(
      'ENOSPC',
    );

    expect({ state: session.getState(), uris: services.fileSystem.listUris() }).toEqual(expected);
  });

  it('replaces a page with the result of the cropper', async () => {
    await cropPage(services, session, getFirstPage(), { title: 'Crop', confirm: 'Done', cancel: 'Cancel' });

    expect(getFirstPage().image).toMatchObject({ width: 1200, height: 800 });
    expect(services.fileSystem.listUris()).toHaveLength(1);
  });

  it('deletes the files of a removed page', () => {
    session.removePage(getFirstPage().id);

    expect(services.fileSystem.listUris()).toEqual([]);
  });
});

it('leaves no draft when the session is disposed while its pages are saved', async () => {
  await importFiles(buildPhoto());
  const pendingSave = saveCapturedPages(services, session);

  session.dispose();
  await pendingSave;

  expect(listDocumentRows(services)).toEqual([]);
});

it('deletes a page that finishes after the session is disposed', async () => {
  const pendingPhoto = takePhoto();

  session.dispose();
  await pendingPhoto;

  expect(services.fileSystem.listUris()).toEqual([]);
});
