import path from 'node:path';

import sharp from 'sharp';

import type { PageFile } from '../../src/recognition/page-view';

/** `name` is the id of a section in `fixtures/images/pages.html`. */
export async function getTestImage(name: string): Promise<PageFile> {
  const uri = path.join(__dirname, `../fixtures/images/${name}.jpg`);
  const { width, height } = await sharp(uri).metadata();
  return { uri, width, height };
}
