import { View, type ViewProps } from 'react-native';

import type { Direction } from '../../domain/language';

/** Lays out its children in `direction`. The phone reads the style; the preview reads `dir`. */
export function DirectionView({ direction, style, ...viewProps }: ViewProps & { direction: Direction }) {
  return <View {...viewProps} {...{ dir: direction }} style={[{ direction }, style]} />;
}
