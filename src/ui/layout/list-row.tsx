import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';

import { Touchable } from '../controls/touchable';
import { Icon } from '../icon';
import { Text } from '../text';
import { useIsLargeText } from '../theme/font-scale';
import { type ColorName, SPACING } from '../theme/tokens';

export interface ListRowProps extends AccessibilityProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  subtitleColor?: ColorName;
  /** A decoration, which gives its room to large text. */
  leading?: ReactNode;
  /** Defaults to a chevron when the row has `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  subtitleColor = 'textSecondary',
  leading,
  trailing,
  onPress,
  disabled,
  ...accessibilityProps
}: ListRowProps) {
  const isLargeText = useIsLargeText();
  const hasChevron = onPress !== undefined && trailing === undefined;
  const content = (
    <>
      {!isLargeText && leading}
      <View style={styles.text}>
        <Text variant="rowTitle" color={titleColor}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color={subtitleColor}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {hasChevron ? <Icon icon={ChevronRight} size={18} color="textSecondary" isDirectional /> : trailing}
    </>
  );
  return onPress ? (
    <Touchable {...accessibilityProps} disabled={disabled} onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View {...accessibilityProps} style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 56,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
});
