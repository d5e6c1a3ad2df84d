import { Redirect, useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';

import { findDocumentContents } from '../../database/queries/document-contents';
import { NotFoundScreen } from '../navigation/not-found-screen';
import { useServices } from '../shared/services-context';
import { StoredPagesProcessing } from './stored-pages-processing';

export function ProcessingScreen() {
  const { database } = useServices();
  const id = String(useLocalSearchParams().id);
  // Read once, because processing changes the document and Cancel removes it.
  const contents = useMemo(() => findDocumentContents(database, id), [database, id]);

  if (!contents) return <NotFoundScreen subject="document" />;
  if (contents.pages.length === 0) return <Redirect href={{ pathname: '/document/[id]', params: { id } }} />;
  return <StoredPagesProcessing key={id} contents={contents} />;
}
