import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '../../../ui/icon-tile';
import { RowSummary } from '../../../ui/layout/row-summary';
import { useLocale } from '../../../ui/locale-scope';
import { SPACING } from '../../../ui/theme/tokens';
import { getDocumentAppearance } from '../../shared/document-appearance';
import { CheckMark } from './check-mark';
import { describeListItem } from './describe-list-item';
import { DocumentBadge } from './document-badge';
import { type DocumentItemProps, DocumentTouchable } from './document-touchable';

/** `children` are shown below the title and the badge. */
export function DocumentRow({
  item,
  isChecked,
  children,
  ...touchableProps
}: DocumentItemProps & { children?: ReactNode }) {
  const { language } = useLocale();
  const { title, subtitle } = describeListItem(item, language);
  return (
    <DocumentTouchable {...touchableProps} isChecked={isChecked} style={styles.row}>
      {isChecked !== undefined && <CheckMark isChecked={isChecked} />}
      <IconTile {...getDocumentAppearance(item)} />
      <View style={styles.content}>
        <RowSummary title={title} details={subtitle} badge={<DocumentBadge item={item} />} />
        {children}
      </View>
    </DocumentTouchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  content: { flex: 1, gap: SPACING.xs },
});
