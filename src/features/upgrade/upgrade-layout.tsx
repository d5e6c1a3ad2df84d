import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { IconButton } from '../../ui/controls/icon-button';
import { Icon } from '../../ui/icon';
import { NavigationHeader } from '../../ui/layout/headers';
import { ScrollScreen } from '../../ui/layout/screen';
import { useLocale } from '../../ui/locale-scope';
import { Text } from '../../ui/text';
import { MAX_COMPACT_FONT_SCALE } from '../../ui/theme/font-scale';
import { MOTION_DURATION_MS, RADIUS, SPACING } from '../../ui/theme/tokens';
import { useColors } from '../../ui/theme/use-colors';
import { goBack } from '../shared/go-back';
import { BenefitList } from './benefit-list';

const EMBLEM_SIZE = 72;

interface UpgradeLayoutProps {
  icon: LucideIcon;
  title: string;
  message: string;
  footer: ReactNode;
  /** Shown between the message and the benefits. */
  children?: ReactNode;
}

export function UpgradeLayout({ icon, title, message, footer, children }: UpgradeLayoutProps) {
  const { t } = useLocale();
  const colors = useColors();
  const emblemStyle = { backgroundColor: colors.accent, boxShadow: `0 8px 24px ${colors.accentTint}` };
  return (
    <ScrollScreen
      header={
        <NavigationHeader>
          <IconButton icon={X} label={t('common.actions.close')} onPress={goBack} />
        </NavigationHeader>
      }
      footer={footer}
    >
      <View style={styles.introduction}>
        <Animated.View entering={ZoomIn.duration(MOTION_DURATION_MS)} style={[styles.emblem, emblemStyle]}>
          <Icon icon={icon} size={EMBLEM_SIZE / 2} color="onAccent" />
        </Animated.View>
        <Text role="heading" variant="screenTitle" centered maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {title}
        </Text>
        <Text color="textSecondary" centered>
          {message}
        </Text>
      </View>
      {children}
      <BenefitList />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  introduction: {
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingBottom: SPACING.sm,
  },
  emblem: {
    width: EMBLEM_SIZE,
    height: EMBLEM_SIZE,
    borderRadius: RADIUS.card,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.sm,
  },
});
