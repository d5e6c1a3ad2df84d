import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { formatMaskedCardNumber } from '../../../domain/card-number';
import type { ExtractedField } from '../../../domain/extracted-field';
import { getText } from '../../../domain/trilingual';
import { Touchable } from '../../../ui/controls/touchable';
import { ProgressBar } from '../../../ui/feedback/progress-bar';
import { Icon } from '../../../ui/icon';
import { useLocale } from '../../../ui/locale-scope';
import { Text } from '../../../ui/text';
import { MIN_TARGET_SIZE, MOTION_DURATION_MS, SPACING } from '../../../ui/theme/tokens';
import { useReveal } from '../use-reveal';

const REVEAL_DURATION_S = 30;
const MS_PER_SECOND = 1000;

/** A masked card number that a tap reveals for `REVEAL_DURATION_S`. */
export function CardNumberValue({ field }: { field: ExtractedField }) {
  const { t, language } = useLocale();
  const { isHidden, show, hide } = useReveal();
  const cardNumber = getText(field.value, language);
  return (
    <Touchable
      accessibilityHint={t(isHidden ? 'document.card.show' : 'document.card.hide')}
      onPress={isHidden ? show : hide}
      style={styles.target}
    >
      <Text variant="caption" color="textSecondary">
        {getText(field.label, language)}
      </Text>
      <View style={styles.number}>
        <Text variant="value" style={styles.digits}>
          {isHidden ? formatMaskedCardNumber(cardNumber) : cardNumber}
        </Text>
        <Icon icon={isHidden ? Eye : EyeOff} size={18} color="accent" />
      </View>
      {!isHidden && <Countdown onEnd={hide} />}
    </Touchable>
  );
}

function Countdown({ onEnd }: { onEnd: () => void }) {
  const { t } = useLocale();
  const [seconds, setSeconds] = useState(REVEAL_DURATION_S);

  useEffect(() => {
    const intervalId = setInterval(() => setSeconds((previous) => previous - 1), MS_PER_SECOND);
    const timeoutId = setTimeout(onEnd, REVEAL_DURATION_S * MS_PER_SECOND);
    return () => {
      clearInterval(intervalId);
      clearTimeout(timeoutId);
    };
  }, [onEnd]);

  const label = t('document.card.hidesIn', { seconds });
  return (
    <Animated.View entering={FadeIn.duration(MOTION_DURATION_MS)} style={styles.countdown}>
      <ProgressBar fraction={seconds / REVEAL_DURATION_S} label={label} />
      <Text variant="caption" color="accent">
        {label}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  number: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  digits: { flexShrink: 1 },
  countdown: { gap: SPACING.xs, paddingTop: SPACING.sm },
});
