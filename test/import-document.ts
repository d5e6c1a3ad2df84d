import type { RecognizedLine } from '../src/domain/recognized-line';
import { createDraft } from '../src/use-cases/processing/create-draft';
import { processDocument } from '../src/use-cases/processing/process-document';
import type { TestServices } from './create-test-services';
import { writeFakeImage } from './fakes/capture/fake-image';

type PageLines = string[] | RecognizedLine[];

/** Saves a draft whose pages the recognizer will read as `pagesOfLines`, and returns its id. */
export async function importDraft(services: TestServices, pagesOfLines: PageLines[]): Promise<string> {
  const images = pagesOfLines.map(() => writeFakeImage(services.fileSystem, { name: services.generateId() }));
  try {
    const documentId = await createDraft(services, images, 'import');
    for (const lines of pagesOfLines) services.textRecognizer.enqueuePage(lines);
    return documentId;
  } finally {
    for (const { uri } of images) services.temporaryFiles.deleteFile(uri);
  }
}

/** Saves and analyzes a document through the real use cases, and returns its id. */
export async function importDocument(services: TestServices, pagesOfLines: PageLines[]): Promise<string> {
  const documentId = await importDraft(services, pagesOfLines);
  const outcome = await processDocument(services, documentId);
  if (outcome.status === 'failed') throw outcome.error;
  return documentId;
}
