import { describeDocument } from '../../analysis/describe-document';
import type { DocumentSource } from '../../domain/document';
import { EMPTY_DOCUMENT } from '../../domain/records';
import { createTrilingual } from '../../domain/trilingual';
import type { ImageFile } from '../../services/image-store';
import type { Services } from '../../services/services';
import { assertPageCount } from '../capture/assert-page-count';
import { createNewPage, writeWithImages } from '../images/write-with-images';
import { assertCanAddDocument } from '../plan/plan-limits';

/** Saves copies of `images` as the pages of a draft, so that they survive a restart. Returns the draft's id. */
export async function createDraft(
  services: Services,
  images: readonly ImageFile[],
  source: DocumentSource,
): Promise<string> {
  assertPageCount(images.length);
  assertCanAddDocument(services.database);
  const documentId = services.generateId();
  const newPages = images.map((image, order) => createNewPage(services, image, { documentId, order }));
  const { title } = describeDocument({ category: 'other', subtype: null, fields: [] });

  await writeWithImages(services, newPages, (writer) => {
    assertCanAddDocument(services.database);
    writer.saveRecord('Document', {
      ...EMPTY_DOCUMENT,
      id: documentId,
      title: createTrilingual(title),
      status: 'processing',
      source,
      createdAt: services.clock.getNow().timestamp,
    });
    for (const { page } of newPages) writer.saveRecord('PageImage', page);
  });
  return documentId;
}
