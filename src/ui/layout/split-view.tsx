import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useColors } from '../theme/use-colors';

const MIN_SPLIT_WIDTH = 740;
const LIST_PANE_WIDTH = 380;

/** Returns true when the window has room for a list and its detail side by side. */
export function useIsSplitLayout(): boolean {
  return useWindowDimensions().width >= MIN_SPLIT_WIDTH;
}

/** Shows `list` alone on a phone, and beside `detail` on a tablet. */
export function SplitView({ list, detail }: { list: ReactNode; detail: ReactNode }) {
  const colors = useColors();
  const isSplit = useIsSplitLayout();
  return (
    <View style={styles.panes}>
      <View style={isSplit ? [styles.listPane, { borderColor: colors.border }] : styles.fill}>{list}</View>
      {isSplit && <View style={styles.fill}>{detail}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  listPane: { width: LIST_PANE_WIDTH, borderEndWidth: 1 },
  fill: { flex: 1 },
});
