import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { DocumentQuery } from '../../database/queries/document-ids';
import { DOCUMENT_BATCH_SIZE, listDocumentItems } from '../../database/queries/document-list-items';
import { Card } from '../../ui/layout/card';
import { RADIUS, SCREEN_MARGIN, SPACING } from '../../ui/theme/tokens';
import { useColors } from '../../ui/theme/use-colors';
import { useDatabaseQuery, useIsPaid } from '../shared/use-database-query';
import { DocumentTile } from './items/document-tile';
import { SearchResultRow } from './search/search-result-row';
import type { Selection } from './selection/use-selection';

const CELL_PADDING = 5;
/** Larger text does not fit two columns. */
const MAX_GRID_FONT_SCALE = 1.35;

interface DocumentListProps {
  query: DocumentQuery;
  /** The result of `query`. */
  documentIds: readonly string[];
  /** The document shown in the detail pane. */
  openId: string | null;
  selection: Selection;
  onOpen: (documentId: string) => void;
}

/** A grid of thumbnails, or rows with the matching text during a search. */
export function DocumentList(props: DocumentListProps) {
  const { fontScale } = useWindowDimensions();
  const listRef = useRef<FlashListRef<string>>(null);
  const isGrid = props.query.searchTerms.length === 0 && fontScale <= MAX_GRID_FONT_SCALE;
  const serializedQuery = JSON.stringify(props.query);

  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [serializedQuery]);

  return (
    <FlashList
      key={isGrid ? 'grid' : 'rows'}
      ref={listRef}
      data={props.documentIds}
      numColumns={isGrid ? 2 : 1}
      keyExtractor={(documentId) => documentId}
      renderItem={({ index }) => <DocumentCell {...props} index={index} isGrid={isGrid} />}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

function DocumentCell({
  query,
  documentIds,
  index,
  isGrid,
  openId,
  selection,
  onOpen,
}: DocumentListProps & { index: number; isGrid: boolean }) {
  const colors = useColors();
  const isPaid = useIsPaid();
  // Neighbouring cells have the same query key, so one read serves the whole batch.
  const batchStart = index - (index % DOCUMENT_BATCH_SIZE);
  const batchIds = documentIds.slice(batchStart, batchStart + DOCUMENT_BATCH_SIZE);
  const item = useDatabaseQuery(['document-items', batchIds, query.searchTerms], (database) =>
    listDocumentItems(database, batchIds, query.searchTerms),
  ).find(({ id }) => id === documentIds[index]);
  if (!item) return null;

  const isChecked = selection.selectedIds.has(item.id);
  const itemProps = selection.isActive
    ? { item, isChecked, onPress: () => selection.toggleDocument(item.id) }
    : {
        item,
        onPress: () => onOpen(item.id),
        onLongPress: isPaid ? () => selection.startSelection([item.id]) : undefined,
      };
  const hasOutline = selection.isActive ? isChecked : item.id === openId;
  return (
    <View style={styles.cell}>
      <Card style={styles.card}>
        {isGrid ? (
          <DocumentTile {...itemProps} />
        ) : (
          <SearchResultRow {...itemProps} searchTerms={query.searchTerms} />
        )}
        {hasOutline && (
          <View style={[StyleSheet.absoluteFill, styles.outline, { borderColor: colors.accent }]} />
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN - CELL_PADDING, paddingBottom: SPACING.xl },
  cell: { flexGrow: 1, padding: CELL_PADDING },
  card: { flexGrow: 1 },
  outline: { borderWidth: 2, borderRadius: RADIUS.card, pointerEvents: 'none' },
});
