import type { Services } from '../../services/services';
import { createDraft } from '../processing/create-draft';
import { discardDraft } from '../processing/discard-draft';
import type { CaptureSession } from './capture-session';

/** Saves the pages of `session` as a draft and returns its id. A session that is disposed meanwhile leaves no draft. */
export async function saveCapturedPages(services: Services, session: CaptureSession): Promise<string> {
  const { pages } = session.getState();
  const images = pages.map((page) => page.image);
  const source = pages.some((page) => page.source === 'camera') ? 'camera' : 'import';
  const documentId = await createDraft(services, images, source);
  if (session.getState().pages.length === 0) discardDraft(services, documentId);
  return documentId;
}
