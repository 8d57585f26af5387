import { DarkTheme, Stack, ThemeProvider, type Theme } from 'expo-router';

import { Toast } from '@/features/toast/Toast';
import { colors } from '@/ui/tokens';

import { RouteErrorBoundary } from './RouteErrorBoundary';

const THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background },
};

export function RootLayout() {
  return (
    <ThemeProvider value={THEME}>
      <Stack
        screenOptions={{ headerShown: false }}
        unstable_screenErrorBoundary={RouteErrorBoundary}
      >
        <Stack.Screen name="index" />
        <Stack.Screen name="paywall" options={{ animation: 'slide_from_bottom' }} />
      </Stack>
      <Toast />
    </ThemeProvider>
  );
}
