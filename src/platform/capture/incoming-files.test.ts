import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { openCropper, openPicker } from 'react-native-image-crop-picker';

import { findCaptureProblem } from '../../domain/capture/capture-problem';
import { platformPhotoPicker } from './platform-photo-picker';
import { platformSharedFiles } from './platform-shared-files';

const mockDisk = { uris: new Set(), remainingCopyCount: Infinity };

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('expo', () => ({ requireNativeModule: () => ({}) }));
jest.mock('expo-application', () => ({ applicationId: 'app.documentreminder' }));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-sharing', () => ({ getSharedPayloads: jest.fn(), clearSharedPayloads: jest.fn() }));
jest.mock('react-native-image-crop-picker', () => ({ openPicker: jest.fn(), openCropper: jest.fn() }));
jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    get exists() {
      return mockDisk.uris.has(this.uri);
    }
    create() {}
    delete() {
      mockDisk.uris.delete(this.uri);
    }
    async copy(destination) {
      mockDisk.uris.add(destination.uri);
      if (mockDisk.remainingCopyCount === 0) throw new Error('تعذر حفظ الملف');
      mockDisk.remainingCopyCount -= 1;
    }
  }
  const Paths = {
    cache: 'file:///cache',
    get availableDiskSpace() {
      return mockDisk.remainingCopyCount * 1e9;
    },
  };
  return { File: Entry, Directory: Entry, Paths };
});

const LIBRARY_COPY_URI = 'file:///storage/emulated/0/Android/data/app.documentreminder/cache/temp/1.jpg';
const USER_PHOTO_URI = 'file:///storage/emulated/0/DCIM/Camera/passport.jpg';

beforeEach(() => {
  jest.resetAllMocks();
  mockDisk.uris.clear();
  mockDisk.remainingCopyCount = Infinity;
});

function selectPhotos(...uris) {
  for (const uri of uris) mockDisk.uris.add(uri);
  openPicker.mockResolvedValue(uris.map((path) => ({ path, mime: 'image/jpeg' })));
}

function rejectSelection(code) {
  openPicker.mockRejectedValue(Object.assign(new Error(code), { code }));
}

describe('the photo picker on Android', () => {
  it("replaces the library's copy of a photo with its own", async () => {
    selectPhotos(LIBRARY_COPY_URI);

    const [file] = await platformPhotoPicker.pickPhotos(20);

    expect([...mockDisk.uris]).toEqual([file.uri]);
    expect(file.uri).toMatch('file:///cache/Temporary/');
  });

  it("neither deletes nor returns the user's own photo", async () => {
    selectPhotos(USER_PHOTO_URI);

    const [file] = await platformPhotoPicker.pickPhotos(20);

    expect([...mockDisk.uris]).toEqual([USER_PHOTO_URI, file.uri]);
  });

  it('returns no photo when the user cancels', async () => {
    rejectSelection('E_PICKER_CANCELLED');

    expect(await platformPhotoPicker.pickPhotos(20)).toEqual([]);
  });

  it.each([
    ['E_NO_LIBRARY_PERMISSION', 'photo_access_denied'],
    ['E_NO_IMAGE_DATA_FOUND', 'undecodable_image'],
  ])('reports %s as %s', async (code, problem) => {
    rejectSelection(code);

    await expect(platformPhotoPicker.pickPhotos(20)).rejects.toMatchObject({ problem });
  });

  it('recognizes a full disk whatever the language of the error', async () => {
    selectPhotos(USER_PHOTO_URI);
    mockDisk.remainingCopyCount = 0;

    expect(await platformPhotoPicker.pickPhotos(20).catch(findCaptureProblem)).toBe('storage_full');
  });

  it('leaves no copy when the disk fills at the second photo', async () => {
    selectPhotos(USER_PHOTO_URI, LIBRARY_COPY_URI);
    mockDisk.remainingCopyCount = 1;

    await expect(platformPhotoPicker.pickPhotos(20)).rejects.toThrow('ENOSPC');

    expect([...mockDisk.uris]).toEqual([USER_PHOTO_URI]);
  });

  it('gives the cropper no size, to which it would stretch the result', async () => {
    openCropper.mockResolvedValue({ path: LIBRARY_COPY_URI, mime: 'image/jpeg' });

    await platformPhotoPicker.cropPhoto({ uri: 'file:///cache/page.jpg', width: 1200, height: 1600 }, {});

    expect(openCropper.mock.calls[0][0]).not.toHaveProperty('width');
  });
});

describe('shared files on Android', () => {
  it('copies a shared file and clears the share', async () => {
    getSharedPayloads.mockReturnValue([{ value: 'content://mail/1', mimeType: 'application/pdf' }]);

    const files = await platformSharedFiles.takeFiles();

    expect(files).toEqual([{ uri: [...mockDisk.uris][0], mimeType: 'application/pdf' }]);
    expect(clearSharedPayloads).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['a link', 'https://example.com/bill.pdf'],
    ["one of the app's private files", 'file:///data/user/0/app.documentreminder/files/pages/1.jpg'],
  ])('ignores %s', async (_description, value) => {
    getSharedPayloads.mockReturnValue([{ value, mimeType: 'image/jpeg' }]);

    expect(await platformSharedFiles.takeFiles()).toEqual([]);
  });
});
