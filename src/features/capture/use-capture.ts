import { type Href, router } from 'expo-router';

import { assertCanAddDocument } from '../../use-cases/plan/plan-limits';
import { useServices } from '../shared/services-context';
import { useAction } from '../shared/use-action';

interface Capture {
  openCapture: () => void;
  startScan: () => void;
  startImport: () => void;
  startManualEntry: () => void;
  addPages: (documentId: string) => void;
  analyzeAgain: (documentId: string) => void;
}

/** The entry points of capture. Those that create a document open Upgrade at the free limit. */
export function useCapture(): Capture {
  const { database } = useServices();
  const openWithinLimit = useAction((href: Href) => {
    assertCanAddDocument(database);
    router.navigate(href);
  });

  return {
    openCapture: () => openWithinLimit.run('/capture'),
    startScan: () => openWithinLimit.run('/capture?start=camera'),
    startImport: () => openWithinLimit.run('/capture?start=photos'),
    startManualEntry: () => openWithinLimit.run('/document/new'),
    addPages: (documentId) => router.navigate({ pathname: '/capture', params: { documentId } }),
    analyzeAgain: (id) => router.navigate({ pathname: '/processing/[id]', params: { id } }),
  };
}
