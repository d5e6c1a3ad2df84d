import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '../../../ui/icon-tile';
import { useLocale } from '../../../ui/locale-scope';
import { Text } from '../../../ui/text';
import { SPACING } from '../../../ui/theme/tokens';
import { getDocumentAppearance } from '../../shared/document-appearance';
import { CheckMark } from './check-mark';
import { describeListItem } from './describe-list-item';
import { DocumentBadge } from './document-badge';
import { type DocumentItemProps, DocumentTouchable } from './document-touchable';

/** The badge wraps onto its own line before the text gets narrower than this. */
const MIN_TEXT_WIDTH = 104;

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
        <View style={styles.summary}>
          <View style={styles.text}>
            <Text variant="rowTitle" numberOfLines={2}>
              {title}
            </Text>
            <Text variant="caption" color="textSecondary" numberOfLines={2}>
              {subtitle}
            </Text>
          </View>
          <DocumentBadge item={item} />
        </View>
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
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_TEXT_WIDTH },
});
