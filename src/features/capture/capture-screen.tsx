import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';

import { findDocumentContents } from '../../database/queries/document-contents';
import { NotFoundScreen } from '../navigation/not-found-screen';
import { useServices } from '../shared/services-context';
import { Capture } from './capture';

/** `start` skips the choices, and `documentId` names the saved document that receives the pages. */
export function CaptureScreen() {
  const { database } = useServices();
  const params = useLocalSearchParams();
  const start = params.start === 'camera' || params.start === 'photos' ? params.start : 'choices';
  const documentId = params.documentId?.toString();
  // Read once, so that the added pages are not counted twice after they are saved.
  const target = useMemo(
    () => (documentId === undefined ? undefined : findDocumentContents(database, documentId)),
    [database, documentId],
  );

  if (target === null) return <NotFoundScreen subject="document" />;
  return <Capture key={documentId} start={start} target={target} />;
}

export function SharedFilesScreen() {
  return <Capture start="shared" />;
}
