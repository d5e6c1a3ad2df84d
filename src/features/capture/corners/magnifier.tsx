import { Image } from 'expo-image';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';

import type { Point } from '../../../domain/capture/corners';
import type { Size } from '../../../services/recognition/gray-image';
import { Icon } from '../../../ui/icon';
import { RADIUS, SPACING } from '../../../ui/theme/tokens';
import { useColors } from '../../../ui/theme/use-colors';

const MAGNIFIER_SIZE = 112;
const ZOOM = 2.5;

interface MagnifierProps {
  uri: string;
  photoSize: Size;
  /** Null hides the magnifier, which stays mounted so that its image is decoded before the first drag. */
  point: Point | null;
}

/** Shows the part of the photo that the finger covers, on the side away from the finger. */
export function Magnifier({ uri, photoSize, point }: MagnifierProps) {
  const colors = useColors();
  const { x, y } = point ?? { x: 0, y: 0 };
  const width = photoSize.width * ZOOM;
  const height = photoSize.height * ZOOM;
  const transform = [
    { translateX: MAGNIFIER_SIZE / 2 - x * width },
    { translateY: MAGNIFIER_SIZE / 2 - y * height },
  ];
  return (
    <View
      aria-hidden
      style={[
        styles.lens,
        x < 0.5 ? styles.atEnd : styles.atStart,
        { opacity: point ? 1 : 0, backgroundColor: colors.background },
      ]}
    >
      <Image source={uri} cachePolicy="none" style={{ width, height, transform }} />
      <View style={[StyleSheet.absoluteFill, styles.rim, { borderColor: colors.accent }]}>
        <Icon icon={Plus} size={32} color="accent" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  lens: {
    position: 'absolute',
    top: 0,
    width: MAGNIFIER_SIZE,
    height: MAGNIFIER_SIZE,
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  atStart: { start: SPACING.sm },
  atEnd: { end: SPACING.sm },
  rim: { alignItems: 'center', justifyContent: 'center', borderWidth: 3, borderRadius: RADIUS.pill },
});
