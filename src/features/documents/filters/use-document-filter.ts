import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useState } from 'react';

import { DOCUMENT_SCOPES, type DocumentQuery } from '../../../database/queries/document-ids';

export interface DocumentFilter extends Pick<DocumentQuery, 'scope' | 'category' | 'personName'> {
  searchText: string;
}

export const EMPTY_FILTER: DocumentFilter = {
  scope: 'all',
  category: null,
  personName: null,
  searchText: '',
};

/** A link with the route parameter `scope` replaces the whole filter, so that nothing hides what it promised. */
export function useDocumentFilter(): [DocumentFilter, (filter: DocumentFilter) => void] {
  const params = useLocalSearchParams();
  const linkedScope = DOCUMENT_SCOPES.find((scope) => scope === params.scope);
  const [filter, setFilter] = useState({ ...EMPTY_FILTER, scope: linkedScope ?? EMPTY_FILTER.scope });

  useFocusEffect(
    useCallback(() => {
      if (linkedScope === undefined) return;
      setFilter({ ...EMPTY_FILTER, scope: linkedScope });
      // Cleared, so that returning from a document does not apply it again.
      router.setParams({ scope: undefined });
    }, [linkedScope]),
  );

  return [filter, setFilter];
}
