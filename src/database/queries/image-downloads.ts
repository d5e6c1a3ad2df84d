import { eq } from 'drizzle-orm';

import type { Database } from '../database';
import { imageDownloads } from '../schema/image-downloads';

export function addImageDownload(database: Database, pageId: string): void {
  database.insert(imageDownloads).values({ pageId }).onConflictDoNothing().run();
}

export function removeImageDownload(database: Database, pageId: string): void {
  database.delete(imageDownloads).where(eq(imageDownloads.pageId, pageId)).run();
}

export function listImageDownloadPageIds(database: Database): string[] {
  const downloads = database.select().from(imageDownloads).all();
  return downloads.map((download) => download.pageId);
}
