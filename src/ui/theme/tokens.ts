const LIGHT_COLORS = {
  background: '#F6F4EF',
  surface: '#FFFFFF',
  surfaceVariant: '#ECE9E1',
  /** Stands out on `surfaceVariant`. */
  surfaceRaised: '#FFFFFF',
  border: '#E4E0D6',
  text: '#16211F',
  textSecondary: '#5A6663',
  accent: '#0B6B62',
  accentTint: '#DDEFEB',
  onAccent: '#FFFFFF',
  danger: '#B3261E',
  dangerTint: '#FBE7E4',
  warning: '#8A5200',
  warningTint: '#FCEFD6',
  blue: '#2456A6',
  blueTint: '#E2EBFA',
  violet: '#6741A8',
  violetTint: '#EDE6FA',
  scrim: '#16211F73',
  shadow: '#16211F14',
} as const;

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, `#${string}`>;

const DARK_COLORS: Colors = {
  background: '#0E1413',
  surface: '#19211F',
  surfaceVariant: '#242E2C',
  surfaceRaised: '#3D4B48',
  border: '#2B3634',
  text: '#EEF3F1',
  textSecondary: '#9DABA7',
  accent: '#5FD0C0',
  accentTint: '#143A35',
  onAccent: '#06302B',
  danger: '#FF9C91',
  dangerTint: '#43211E',
  warning: '#F3BE68',
  warningTint: '#3B2D14',
  blue: '#9DBEF7',
  blueTint: '#1B2A45',
  violet: '#C6AEF7',
  violetTint: '#2D2345',
  scrim: '#000000A6',
  shadow: '#00000040',
};

export const COLORS: Record<'light' | 'dark', Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** `danger` means late, expired or destructive. On a badge, `warning` means due soon or to review. */
export type Tone = 'neutral' | 'accent' | 'danger' | 'warning' | 'blue' | 'violet';

export const TONES: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'textSecondary', background: 'surfaceVariant' },
  accent: { foreground: 'accent', background: 'accentTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  blue: { foreground: 'blue', background: 'blueTint' },
  violet: { foreground: 'violet', background: 'violetTint' },
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export const SCREEN_MARGIN = SPACING.lg;
export const RADIUS = { card: 20, button: 16, tile: 12, pill: 999 } as const;
export const MIN_TARGET_SIZE = 44;
/** The widest that a form or a single column grows on a tablet. */
export const MAX_CONTENT_WIDTH = 640;
export const MOTION_DURATION_MS = 200;

export type FontWeight = 'regular' | 'medium' | 'semibold' | 'bold';

export const TEXT_VARIANTS = {
  count: { fontSize: 36, weight: 'bold' },
  screenTitle: { fontSize: 30, weight: 'bold' },
  title: { fontSize: 24, weight: 'bold' },
  section: { fontSize: 19, weight: 'semibold' },
  value: { fontSize: 17, weight: 'medium' },
  body: { fontSize: 16, weight: 'regular' },
  rowTitle: { fontSize: 16, weight: 'semibold' },
  label: { fontSize: 14, weight: 'medium' },
  caption: { fontSize: 13, weight: 'regular' },
  badge: { fontSize: 12, weight: 'semibold' },
} as const satisfies Record<string, { fontSize: number; weight: FontWeight }>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
