import { and, eq } from 'drizzle-orm';

import type { Database } from '../database';
import { pageImages } from '../schema/page-images';

/** Returns the image file name of every page that is not deleted. */
export function listReferencedFileNames(database: Database): string[] {
  return database
    .select({ fileName: pageImages.fileName })
    .from(pageImages)
    .where(eq(pageImages.deleted, false))
    .all()
    .map(({ fileName }) => fileName);
}

export function isFileReferenced(database: Database, fileName: string): boolean {
  const page = database
    .select({ id: pageImages.id })
    .from(pageImages)
    .where(and(eq(pageImages.fileName, fileName), eq(pageImages.deleted, false)))
    .get();
  return page !== undefined;
}
