import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Vazirmatn_400Regular } from '@expo-google-fonts/vazirmatn/400Regular';
import { Vazirmatn_500Medium } from '@expo-google-fonts/vazirmatn/500Medium';
import { Vazirmatn_600SemiBold } from '@expo-google-fonts/vazirmatn/600SemiBold';
import { Vazirmatn_700Bold } from '@expo-google-fonts/vazirmatn/700Bold';

import type { FontWeight } from './tokens';

type Typeface = 'Inter' | 'Vazirmatn';

/** The font files by family name. Each weight is a family of its own, which Android requires of loaded fonts. */
export const FONT_ASSETS: Record<`${Typeface}-${FontWeight}`, number> = {
  'Inter-regular': Inter_400Regular,
  'Inter-medium': Inter_500Medium,
  'Inter-semibold': Inter_600SemiBold,
  'Inter-bold': Inter_700Bold,
  'Vazirmatn-regular': Vazirmatn_400Regular,
  'Vazirmatn-medium': Vazirmatn_500Medium,
  'Vazirmatn-semibold': Vazirmatn_600SemiBold,
  'Vazirmatn-bold': Vazirmatn_700Bold,
};
