import type { FileDialogs } from '../../src/services/files';
import type { InMemoryFileSystem } from './in-memory-file-system';

/** Opens the browser's file chooser, copies the chosen files into `fileSystem` and returns their URIs. */
export async function chooseBrowserFiles(
  fileSystem: InMemoryFileSystem,
  options: { accept: string; multiple: boolean },
): Promise<string[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', ...options });
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  return Promise.all(
    Array.from(input.files ?? [], async (file) =>
      fileSystem.addFile(file.name, new Uint8Array(await file.arrayBuffer())),
    ),
  );
}

/** A download stands in for the share sheet. */
export function createBrowserFileDialogs(fileSystem: InMemoryFileSystem): FileDialogs {
  return {
    async shareFile(uri, mimeType) {
      const href = URL.createObjectURL(new Blob([fileSystem.readFile(uri)], { type: mimeType }));
      Object.assign(document.createElement('a'), { href, download: fileSystem.getFileName(uri) }).click();
      fileSystem.deleteFile(uri);
    },
    async pickFile(mimeType) {
      const [uri] = await chooseBrowserFiles(fileSystem, { accept: mimeType, multiple: false });
      return uri ?? null;
    },
  };
}
