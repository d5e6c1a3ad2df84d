import { router, useLocalSearchParams } from 'expo-router';

import { DOCUMENT_SCOPES, type DocumentQuery } from '../../../database/queries/document-ids';
import { CATEGORIES } from '../../../domain/document';

export type DocumentFilter = Pick<DocumentQuery, 'scope' | 'category' | 'personName'>;

function setFilter({ scope, category, personName }: DocumentFilter): void {
  router.setParams({ scope, category: category ?? undefined, person: personName ?? undefined });
}

/** The filter is held in the route's parameters, so a link from the Dashboard replaces all of it. */
export function useDocumentFilter(): [DocumentFilter, (filter: DocumentFilter) => void] {
  const params = useLocalSearchParams();
  const filter = {
    scope: DOCUMENT_SCOPES.find((scope) => scope === params.scope) ?? 'all',
    category: CATEGORIES.find((category) => category === params.category) ?? null,
    personName: typeof params.person === 'string' && params.person !== '' ? params.person : null,
  };
  return [filter, setFilter];
}
