import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../ui/layout/card';
import { Text } from '../../../ui/text';
import { RADIUS, SPACING } from '../../../ui/theme/tokens';
import { useColors } from '../../../ui/theme/use-colors';
import { GuideFrame } from './guide-frame';

/** Draws the guide frame and `hint` over the live preview in `children`. */
export function ViewfinderFrame({ hint, children }: { hint: string; children: ReactNode }) {
  const colors = useColors();
  return (
    <Card style={styles.preview}>
      {children}
      <View style={styles.overlay}>
        <GuideFrame color="text" bracketSize={36} />
        <View style={[styles.hint, { backgroundColor: colors.background }]}>
          <Text variant="label" centered>
            {hint}
          </Text>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1, marginHorizontal: SPACING.sm },
  overlay: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    margin: SPACING.lg,
    pointerEvents: 'none',
  },
  hint: {
    margin: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
  },
});
