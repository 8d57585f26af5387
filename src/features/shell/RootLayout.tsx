import { DarkTheme, Stack, ThemeProvider, type Theme } from 'expo-router';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { CAMERA_SHEET_NAMES, CAMERA_SHEET_OPTIONS } from '@/features/camera/sheets/sheetRoutes';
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
      {/* In a browser, the router's own provider always reports zero insets. */}
      <SafeAreaProvider>
        <Stack
          screenOptions={{ headerShown: false }}
          unstable_screenErrorBoundary={RouteErrorBoundary}
        >
          <Stack.Screen name="index" />
          {CAMERA_SHEET_NAMES.map((name) => (
            <Stack.Screen key={name} name={name} options={CAMERA_SHEET_OPTIONS} />
          ))}
          <Stack.Screen name="paywall" options={{ animation: 'slide_from_bottom' }} />
        </Stack>
        <Toast />
      </SafeAreaProvider>
    </ThemeProvider>
  );
}
