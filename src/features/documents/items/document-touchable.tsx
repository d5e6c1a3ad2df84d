import type { ViewProps } from 'react-native';

import type { DocumentListItem } from '../../../database/queries/document-list-items';
import { Touchable } from '../../../ui/controls/touchable';

interface DocumentTouchableProps {
  /** Defined only during multi-select, which turns the button into a checkbox. */
  isChecked?: boolean;
  onPress: () => void;
  onLongPress?: () => void;
}

export interface DocumentItemProps extends DocumentTouchableProps {
  item: DocumentListItem;
}

export function DocumentTouchable({
  isChecked,
  ...props
}: DocumentTouchableProps & Pick<ViewProps, 'style' | 'children'>) {
  return (
    <Touchable role={isChecked === undefined ? 'button' : 'checkbox'} aria-checked={isChecked} {...props} />
  );
}
