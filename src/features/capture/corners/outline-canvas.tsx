import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { CORNER_NAMES, type CornerName, type Corners, type Point } from '../../../domain/capture/corners';
import { fitSize } from '../../../domain/capture/fit-size';
import type { ImageFile } from '../../../services/image-store';
import { DirectionView } from '../../../ui/layout/direction-view';
import { useColors } from '../../../ui/theme/use-colors';
import { CornerHandle, HANDLE_SIZE } from './corner-handle';
import { Magnifier } from './magnifier';

interface OutlineCanvasProps {
  photo: ImageFile;
  corners: Corners;
  onMoveCorner: (name: CornerName, offset: Point) => void;
}

/** The photo with the page's outline and a handle on each corner. A photo is never mirrored, so it is left-to-right. */
export function OutlineCanvas({ photo, corners, onMoveCorner }: OutlineCanvasProps) {
  const colors = useColors();
  const [availableSize, setAvailableSize] = useState({ width: 0, height: 0 });
  const [draggedName, setDraggedName] = useState<CornerName | null>(null);
  const size = fitSize(photo, {
    width: Math.max(1, availableSize.width - HANDLE_SIZE),
    height: Math.max(1, availableSize.height - HANDLE_SIZE),
  });
  const points = CORNER_NAMES.map(
    (name) => `${corners[name].x * size.width} ${corners[name].y * size.height}`,
  );
  const outlinePath = `M${points.join('L')}Z`;

  return (
    <DirectionView
      direction="ltr"
      onLayout={({ nativeEvent }) => setAvailableSize(nativeEvent.layout)}
      style={styles.canvas}
    >
      <View>
        <View style={[styles.photo, size]}>
          <Image source={photo.uri} cachePolicy="none" style={size} />
          <Svg {...size} style={StyleSheet.absoluteFill}>
            <Path
              d={`M0 0H${size.width}V${size.height}H0Z${outlinePath}`}
              fill={colors.scrim}
              fillRule="evenodd"
              opacity={0.7}
            />
            <Path d={outlinePath} fill="none" stroke={colors.accent} strokeWidth={2} />
          </Svg>
        </View>
        {CORNER_NAMES.map((name) => (
          <CornerHandle
            key={name}
            name={name}
            point={corners[name]}
            photoSize={size}
            onMove={(offset) => onMoveCorner(name, offset)}
            onDragChange={(isDragging) => setDraggedName(isDragging ? name : null)}
          />
        ))}
        <Magnifier uri={photo.uri} photoSize={size} point={draggedName && corners[draggedName]} />
      </View>
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  photo: { margin: HANDLE_SIZE / 2 },
});
