import { readDirectoryAsync } from 'expo-file-system/legacy';

import { createPlatformImageStore } from './platform-image-store';

jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    create() {}
    /** Never settles, so that a write stays in progress. */
    copy() {
      return new Promise(() => undefined);
    }
  }
  return { File: Entry, Directory: Entry, Paths: { document: 'documents' } };
});
jest.mock('expo-file-system/legacy', () => ({ readDirectoryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({}));

function mockDirectories(pages, thumbnails) {
  readDirectoryAsync.mockImplementation(async (uri) => (uri === 'documents/pages' ? pages : thumbnails));
}

it('lists each name that has an image or a thumbnail once', async () => {
  mockDirectories(['a.jpg', 'partial-b.jpg'], ['a.jpg', 'b.jpg']);

  const fileNames = await createPlatformImageStore().listEarlierFileNames();

  expect(fileNames).toEqual(['a.jpg', 'partial-b.jpg', 'b.jpg']);
});

it('omits the files of a write that starts during the listing', async () => {
  mockDirectories(['a.jpg', 'partial-b.jpg'], ['a.jpg', 'b.jpg']);
  const imageStore = createPlatformImageStore();

  const listing = imageStore.listEarlierFileNames();
  void imageStore.addImage('b.jpg', 'cache/photo.jpg');

  expect(await listing).toEqual(['a.jpg']);
});
