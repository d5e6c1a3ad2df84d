import { platformPdfPrinter } from './platform-pdf-printer';

const mockResize = jest.fn();
const mockReadFile = jest.fn();
const mockDeleteFile = jest.fn();

jest.mock('@expo-google-fonts/inter/400Regular', () => ({}));
jest.mock('@expo-google-fonts/inter/600SemiBold', () => ({}));
jest.mock('@expo-google-fonts/vazirmatn/400Regular', () => ({}));
jest.mock('@expo-google-fonts/vazirmatn/600SemiBold', () => ({}));
jest.mock('expo-asset', () => ({}));
jest.mock('expo-print', () => ({ printToFileAsync: async () => ({ uri: 'printed.pdf' }) }));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({ bytes: mockReadFile, base64: mockReadFile, delete: () => mockDeleteFile(uri) })),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: {},
  ImageManipulator: { manipulate: () => ({ resize: mockResize }) },
}));

beforeEach(() => {
  jest.clearAllMocks();
  const image = { saveAsync: async () => ({ uri: 'reduced.jpg' }), release: jest.fn() };
  mockResize.mockReturnValue({ renderAsync: async () => image, release: jest.fn() });
});

it.each([
  [2400, 3200, 1200],
  [3200, 2000, 1600],
  [800, 500, 800],
])('resizes an image of %d x %d to the width %d', async (width, height, expectedWidth) => {
  await platformPdfPrinter.encodeImage({ uri: 'page.jpg', width, height });

  expect(mockResize).toHaveBeenCalledWith({ width: expectedWidth });
});

it('deletes the reduced copy of an image and keeps the original', async () => {
  await platformPdfPrinter.encodeImage({ uri: 'page.jpg', width: 800, height: 500 });

  expect(mockDeleteFile.mock.calls).toEqual([['reduced.jpg']]);
});

it('deletes the printed file when reading it fails', async () => {
  mockReadFile.mockRejectedValueOnce(new Error('read failed'));

  await expect(platformPdfPrinter.printHtml('')).rejects.toThrow('read failed');

  expect(mockDeleteFile.mock.calls).toEqual([['printed.pdf']]);
});
