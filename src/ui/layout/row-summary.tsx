import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../text';
import { useFontScale } from '../theme/font-scale';
import { type ColorName, SPACING } from '../theme/tokens';

/** With less room than this for the title at the default text size, the badge wraps beneath it. */
const MIN_TITLE_WIDTH = 104;

interface RowSummaryProps {
  title: string;
  titleColor?: ColorName;
  details: string;
  badge: ReactNode;
}

/** The text of a task's or a document's row: the title with its badge, above the details at full width. */
export function RowSummary({ title, titleColor, details, badge }: RowSummaryProps) {
  const fontScale = useFontScale();
  return (
    <View style={styles.summary}>
      <View style={styles.firstLine}>
        <Text
          variant="rowTitle"
          color={titleColor}
          style={[styles.title, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}
        >
          {title}
        </Text>
        {badge}
      </View>
      {details !== '' && (
        <Text variant="caption" color="textSecondary">
          {details}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 2 },
  firstLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: 2,
  },
  title: { flexGrow: 1, flexShrink: 1 },
});
