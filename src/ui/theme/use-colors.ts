import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';

import { COLORS, type Colors } from './tokens';

/** Overrides the device's colour scheme, for screens that are always dark. */
export const ColorSchemeContext = createContext<'light' | 'dark' | null>(null);

export function useColors(): Colors {
  const deviceScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return COLORS[use(ColorSchemeContext) ?? deviceScheme];
}
