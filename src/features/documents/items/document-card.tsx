import { StyleSheet, View } from 'react-native';

import type { DocumentListItem } from '../../../database/queries/document-list-items';
import { Card } from '../../../ui/layout/card';
import { RADIUS } from '../../../ui/theme/tokens';
import { useColors } from '../../../ui/theme/use-colors';
import { useIsPaid } from '../../shared/use-database-query';
import { SearchResultRow } from '../search/search-result-row';
import type { Selection } from '../selection/use-selection';
import { DocumentTile } from './document-tile';
import type { DocumentItemProps } from './document-touchable';

export interface DocumentCardActions {
  /** The document shown in the detail pane. */
  openId: string | null;
  selection: Selection;
  onOpen: (documentId: string) => void;
}

interface DocumentCardProps extends DocumentCardActions {
  item: DocumentListItem;
  searchTerms: readonly string[];
  isTile: boolean;
}

/** A press opens the document or, during multi-select, toggles it. */
export function DocumentCard({ item, searchTerms, isTile, openId, selection, onOpen }: DocumentCardProps) {
  const colors = useColors();
  // On the free plan an accidental long press must not open Upgrade.
  const onLongPress = useIsPaid() ? () => selection.startSelection([item.id]) : undefined;
  const isChecked = selection.selectedIds.has(item.id);
  const itemProps: DocumentItemProps = selection.isActive
    ? { item, onLongPress, isChecked, onPress: () => selection.toggleDocument(item.id) }
    : { item, onLongPress, onPress: () => onOpen(item.id) };
  const hasOutline = selection.isActive ? isChecked : item.id === openId;
  return (
    <Card style={styles.card}>
      {isTile ? (
        <DocumentTile {...itemProps} />
      ) : (
        <SearchResultRow {...itemProps} searchTerms={searchTerms} />
      )}
      {hasOutline && (
        <View style={[StyleSheet.absoluteFill, styles.outline, { borderColor: colors.accent }]} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  outline: { borderWidth: 2, borderRadius: RADIUS.card, pointerEvents: 'none' },
});
