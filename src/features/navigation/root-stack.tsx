import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';

import { COLORS } from '../../ui/theme/tokens';
import { useColors } from '../../ui/theme/use-colors';

export function RootStack() {
  const colors = useColors();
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
      </Stack>
    </ThemeProvider>
  );
}
