import { useColorScheme } from 'react-native';

import { COLORS, type Colors } from './tokens';

export function useColors(): Colors {
  return COLORS[useColorScheme() === 'dark' ? 'dark' : 'light'];
}
