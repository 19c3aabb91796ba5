import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { type ReactNode, useMemo } from 'react';
import { useUnistyles } from 'react-native-unistyles';

import { SHEET_ROUTE_OPTIONS } from '@/components/form/SheetRouteContainer';

/** Every route in this group of app/ is presented as a sheet. */
const SHEET_GROUP = '(sheets)/';

export function AppNavigator(): ReactNode {
  const { screenBackground } = useUnistyles().theme.colors;
  // This also colors the native stack's container, which is visible during a transition.
  const navigationTheme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: screenBackground } }),
    [screenBackground],
  );

  return (
    <ThemeProvider value={navigationTheme}>
      <Stack
        screenOptions={({ route }) => ({
          headerShown: false,
          ...(route.name.startsWith(SHEET_GROUP) && SHEET_ROUTE_OPTIONS),
        })}
      />
    </ThemeProvider>
  );
}
