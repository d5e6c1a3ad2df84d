import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DocumentQuery } from '../../database/queries/document-ids';
import { DOCUMENT_BATCH_SIZE, listDocumentItems } from '../../database/queries/document-list-items';
import { useIsLargeText } from '../../ui/theme/font-scale';
import { SCREEN_MARGIN, SPACING } from '../../ui/theme/tokens';
import { useDatabaseQuery } from '../shared/use-database-query';
import { DocumentCard, type DocumentCardActions } from './items/document-card';

const GRID_COLUMN_COUNT = 2;
const CARD_GAP = 10;

interface DocumentListProps extends DocumentCardActions {
  query: DocumentQuery;
  /** The result of `query`. */
  documentIds: readonly string[];
}

/**
 * A grid of thumbnails, or rows with the matching text during a search. Each list item is a row of the grid,
 * because FlashList positions its own columns from the left whatever the app's direction.
 */
export function DocumentList(props: DocumentListProps) {
  const { query, documentIds } = props;
  const isLargeText = useIsLargeText();
  const listRef = useRef<FlashListRef<number>>(null);
  const columnCount = query.searchTerms.length === 0 && !isLargeText ? GRID_COLUMN_COUNT : 1;
  const rowCount = Math.ceil(documentIds.length / columnCount);
  const startIndexes = useMemo(
    () => Array.from({ length: rowCount }, (_, rowIndex) => rowIndex * columnCount),
    [rowCount, columnCount],
  );

  const serializedQuery = JSON.stringify(query);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [serializedQuery]);

  return (
    <FlashList
      key={columnCount}
      ref={listRef}
      data={startIndexes}
      keyExtractor={String}
      renderItem={({ item }) => <CardRow {...props} startIndex={item} columnCount={columnCount} />}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

function CardRow({
  query: { searchTerms },
  documentIds,
  startIndex,
  columnCount,
  ...actions
}: DocumentListProps & { startIndex: number; columnCount: number }) {
  // Neighbouring rows have the same query key, so one read serves the whole batch.
  const batchStart = startIndex - (startIndex % DOCUMENT_BATCH_SIZE);
  const batchIds = documentIds.slice(batchStart, batchStart + DOCUMENT_BATCH_SIZE);
  const batch = useDatabaseQuery(['document-items', batchIds, searchTerms], (database) =>
    listDocumentItems(database, batchIds, searchTerms),
  );
  return (
    <View style={styles.row}>
      {Array.from({ length: columnCount }, (_, columnIndex) => {
        const item = batch.find(({ id }) => id === documentIds[startIndex + columnIndex]);
        return (
          <View key={columnIndex} style={styles.cell}>
            {item && (
              <DocumentCard {...actions} item={item} searchTerms={searchTerms} isTile={columnCount > 1} />
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  row: { flexDirection: 'row', gap: CARD_GAP, paddingHorizontal: SCREEN_MARGIN, paddingBottom: CARD_GAP },
  cell: { flex: 1 },
});
