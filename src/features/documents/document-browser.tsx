import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DEFAULT_DOCUMENT_QUERY, listDocumentIds } from '../../database/queries/document-ids';
import { parseSearchTerms } from '../../domain/search-key';
import { IconButton } from '../../ui/controls/icon-button';
import { LargeHeader } from '../../ui/layout/headers';
import { Screen } from '../../ui/layout/screen';
import { useLocale } from '../../ui/locale-scope';
import { SCREEN_MARGIN, SPACING } from '../../ui/theme/tokens';
import { useDatabaseQuery } from '../shared/use-database-query';
import { AddDocumentButton } from './add-document-button';
import { DocumentList } from './document-list';
import { FilterChips } from './filters/filter-chips';
import { SortButton } from './filters/sort-button';
import { EMPTY_FILTER, useDocumentFilter } from './filters/use-document-filter';
import { NoResults } from './no-results';
import { SearchField } from './search/search-field';
import { SelectionHeader } from './selection/selection-header';
import { SelectionToolbar } from './selection/selection-toolbar';
import { useSelection } from './selection/use-selection';

interface DocumentBrowserProps {
  openId: string | null;
  onOpen: (documentId: string) => void;
}

/** The list pane of Documents: search, filters, results and multi-select. */
export function DocumentBrowser(props: DocumentBrowserProps) {
  const { t } = useLocale();
  const [filter, setFilter] = useDocumentFilter();
  const { searchText, ...criteria } = filter;
  const [sortOrder, setSortOrder] = useState(DEFAULT_DOCUMENT_QUERY.sortOrder);
  const query = { ...criteria, sortOrder, searchTerms: parseSearchTerms(searchText) };
  const documentIds = useDatabaseQuery(['document-ids', query], (database, now) =>
    listDocumentIds(database, query, now.date),
  );
  const selection = useSelection(documentIds);

  const header = selection.isActive ? (
    <SelectionHeader selection={selection} />
  ) : (
    <LargeHeader title={t('common.tabs.documents')}>
      <IconButton
        icon={CircleCheck}
        label={t('library.selection.start')}
        onPress={() => selection.startSelection([])}
      />
      <AddDocumentButton />
    </LargeHeader>
  );

  return (
    <Screen header={header}>
      <View style={styles.controls}>
        <View style={styles.searchRow}>
          <SearchField
            value={searchText}
            onChangeText={(text) => setFilter({ ...filter, searchText: text })}
            style={styles.searchField}
          />
          <SortButton value={sortOrder} onSelect={setSortOrder} />
        </View>
        <FilterChips filter={filter} onChange={setFilter} />
      </View>
      {documentIds.length > 0 ? (
        <DocumentList {...props} query={query} documentIds={documentIds} selection={selection} />
      ) : (
        <NoResults query={query} onClearFilter={() => setFilter({ ...EMPTY_FILTER, searchText })} />
      )}
      {selection.isActive && (
        <SelectionToolbar selection={selection} isInArchive={filter.scope === 'archived'} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.xs },
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  searchField: { flex: 1 },
});
