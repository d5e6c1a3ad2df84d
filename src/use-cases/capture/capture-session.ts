/** The pages of one capture. The session owns their temporary files, and deletes each once no page refers to it. */
import { createEventEmitter, type Unsubscribe } from '../../domain/event-emitter';
import type { TemporaryFiles } from '../../services/files';
import type { CapturedPage } from './captured-page';

export interface CaptureState {
  pages: readonly CapturedPage[];
  /** The page in the corner editor. A new photo joins `pages` only when its corners are confirmed. */
  editedPage: CapturedPage | null;
}

export interface CaptureSession {
  getState(): CaptureState;
  subscribe(listener: () => void): Unsubscribe;
  /** Returns how many more pages fit, which is none after `dispose`. */
  getRemainingCapacity(): number;
  /** Replaces the page with the id of `page`, or appends `page`. Closes the corner editor. */
  savePage(page: CapturedPage): void;
  setEditedPage(page: CapturedPage | null): void;
  movePage(page: CapturedPage, targetIndex: number): void;
  removePage(pageId: string): void;
  /** Deletes every file, including that of a page whose work finishes later. */
  dispose(): void;
}

const EMPTY_STATE: CaptureState = { pages: [], editedPage: null };

function listUris({ pages, editedPage }: CaptureState): string[] {
  return [...pages, editedPage].flatMap((page) => (page ? [page.original.uri, page.image.uri] : []));
}

export function createCaptureSession(temporaryFiles: TemporaryFiles, maxPageCount: number): CaptureSession {
  const stateChanges = createEventEmitter();
  let state = EMPTY_STATE;
  let isDisposed = false;

  function updateState(change: Partial<CaptureState>): void {
    const changedState = { ...state, ...change };
    const releasedUris = new Set([...listUris(state), ...listUris(changedState)]);
    state = isDisposed ? EMPTY_STATE : changedState;
    for (const uri of listUris(state)) releasedUris.delete(uri);
    stateChanges.emit();
    for (const uri of releasedUris) temporaryFiles.deleteFile(uri);
  }

  const listOtherPages = (pageId: string) => state.pages.filter((page) => page.id !== pageId);

  return {
    getState: () => state,
    subscribe: stateChanges.subscribe,
    getRemainingCapacity: () => (isDisposed ? 0 : Math.max(0, maxPageCount - state.pages.length)),
    savePage(savedPage) {
      const pages = state.pages.some((page) => page.id === savedPage.id)
        ? state.pages.map((page) => (page.id === savedPage.id ? savedPage : page))
        : [...state.pages, savedPage];
      updateState({ pages, editedPage: null });
    },
    setEditedPage: (editedPage) => updateState({ editedPage }),
    movePage(page, targetIndex) {
      const pages = listOtherPages(page.id);
      pages.splice(targetIndex, 0, page);
      updateState({ pages });
    },
    removePage: (pageId) => updateState({ pages: listOtherPages(pageId) }),
    dispose() {
      isDisposed = true;
      updateState(EMPTY_STATE);
    },
  };
}
