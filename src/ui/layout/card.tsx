import { Children, Fragment, isValidElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADIUS, SPACING } from '../theme/tokens';
import { useColors } from '../theme/use-colors';

export function Card({ style, ...viewProps }: ViewProps) {
  const colors = useColors();
  return (
    <View
      {...viewProps}
      style={[
        styles.card,
        { backgroundColor: colors.surface, boxShadow: `0 1px 2px ${colors.shadow}` },
        style,
      ]}
    />
  );
}

export function Divider() {
  const colors = useColors();
  return <View style={[styles.divider, { backgroundColor: colors.border }]} />;
}

/** A card with a divider between its children. */
export function ListCard({ children, ...viewProps }: ViewProps) {
  return (
    <Card {...viewProps}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, overflow: 'hidden' },
  divider: { height: 1, marginStart: SPACING.lg },
});
