import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The fetched pages whose image is not yet on this device. */
export const imageDownloads = sqliteTable('image_downloads', {
  pageId: text('page_id').primaryKey(),
});
