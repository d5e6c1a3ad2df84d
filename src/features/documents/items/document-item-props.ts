import type { DocumentListItem } from '../../../database/queries/document-list-items';

export interface DocumentItemProps {
  item: DocumentListItem;
  /** Defined only during multi-select, which turns the item into a checkbox. */
  isChecked?: boolean;
  onPress: () => void;
  onLongPress?: () => void;
}
