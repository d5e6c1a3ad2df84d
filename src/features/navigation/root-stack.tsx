import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';

import { COLORS } from '../../ui/theme/tokens';
import { useColors } from '../../ui/theme/use-colors';
import { useIsMotionReduced } from '../shared/use-is-motion-reduced';

/** These slide up as modals do, but stay in the stack: a native modal would cover the lock screen. */
const MODAL_ROUTE_NAMES = [
  'capture/index',
  'capture/shared',
  'document/new',
  'document/[id]/edit',
  'task/new',
  'task/[id]',
  'upgrade',
];

export function RootStack() {
  const colors = useColors();
  const isMotionReduced = useIsMotionReduced();
  const theme = {
    ...DefaultTheme,
    dark: colors === COLORS.dark,
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.danger,
    },
  };
  return (
    <ThemeProvider value={theme}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        {MODAL_ROUTE_NAMES.map((name) => (
          <Stack.Screen
            key={name}
            name={name}
            options={{ animation: isMotionReduced ? 'fade' : 'slide_from_bottom', gestureEnabled: false }}
          />
        ))}
      </Stack>
    </ThemeProvider>
  );
}
