import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { CornerName, Point } from '../../../domain/capture/corners';
import type { Size } from '../../../services/recognition/gray-image';
import { useLocale } from '../../../ui/locale-scope';
import { RADIUS } from '../../../ui/theme/tokens';
import { useColors } from '../../../ui/theme/use-colors';

export const HANDLE_SIZE = 48;
const STEP = 0.02;

/** What screen readers offer in place of dragging. */
const MOVES = [
  { name: 'up', offset: { x: 0, y: -STEP } },
  { name: 'down', offset: { x: 0, y: STEP } },
  { name: 'left', offset: { x: -STEP, y: 0 } },
  { name: 'right', offset: { x: STEP, y: 0 } },
] as const;

interface CornerHandleProps {
  name: CornerName;
  point: Point;
  /** The photo's size on the screen. */
  photoSize: Size;
  onMove: (offset: Point) => void;
  onDragChange: (isDragging: boolean) => void;
}

/** Its parent extends half a handle beyond the photo, because Android ignores touches outside a parent. */
export function CornerHandle({ name, point, photoSize, onMove, onDragChange }: CornerHandleProps) {
  const colors = useColors();
  const { t } = useLocale();
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(() => onDragChange(true))
    .onChange(({ changeX, changeY }) =>
      onMove({ x: changeX / photoSize.width, y: changeY / photoSize.height }),
    )
    .onFinalize(() => onDragChange(false));

  return (
    <GestureDetector gesture={dragGesture}>
      <View
        accessible
        aria-label={t(`capture.corners.names.${name}`)}
        accessibilityActions={MOVES.map((move) => ({
          name: move.name,
          label: t(`capture.corners.move.${move.name}`),
        }))}
        onAccessibilityAction={({ nativeEvent }) => {
          const offset = MOVES.find((move) => move.name === nativeEvent.actionName)?.offset;
          if (offset) onMove(offset);
        }}
        style={[styles.target, { start: point.x * photoSize.width, top: point.y * photoSize.height }]}
      >
        <View style={[styles.dot, { backgroundColor: colors.accent, borderColor: colors.text }]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute', width: HANDLE_SIZE, height: HANDLE_SIZE, padding: HANDLE_SIZE / 4 },
  dot: { flex: 1, borderWidth: 3, borderRadius: RADIUS.pill },
});
