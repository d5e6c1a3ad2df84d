import { platformTemporaryFiles } from './platform-temporary-files';

const mockDisk = { directoryUris: new Set(), pickerDirectoryUri: null };

jest.mock('expo', () => ({
  requireNativeModule: () => ({ getPickerDirectoryUri: () => mockDisk.pickerDirectoryUri }),
}));
jest.mock('expo-application', () => ({ applicationId: 'app.documentreminder' }));
jest.mock('expo-crypto', () => ({}));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache' },
  Directory: jest.fn((parent, name) => ({
    exists: mockDisk.directoryUris.has(`${parent}/${name}`),
    delete: () => mockDisk.directoryUris.delete(`${parent}/${name}`),
  })),
}));

it.each([
  ['the iOS document picker', 'tmp', 'app.documentreminder-Inbox'],
  ['the iOS photo picker', 'tmp', 'react-native-image-crop-picker'],
  ['the Android photo picker', 'external-cache', 'temp'],
])('deletes only the copies of %s from the picker directory', (_picker, parentUri, directoryName) => {
  mockDisk.pickerDirectoryUri = parentUri;
  mockDisk.directoryUris = new Set([`${parentUri}/${directoryName}`, `${parentUri}/WebKit`]);

  platformTemporaryFiles.deleteStaleFiles();

  expect([...mockDisk.directoryUris]).toEqual([`${parentUri}/WebKit`]);
});

it('clears the cache directory while the external storage is unavailable', () => {
  mockDisk.pickerDirectoryUri = null;
  mockDisk.directoryUris = new Set(['cache/Camera']);

  platformTemporaryFiles.deleteStaleFiles();

  expect([...mockDisk.directoryUris]).toEqual([]);
});
