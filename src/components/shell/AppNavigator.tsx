import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useUnistyles } from 'react-native-unistyles';

/** Every route in this group of app/ is presented as a native sheet. */
const SHEET_GROUP = '(sheets)/';

export function AppNavigator(): ReactNode {
  const { theme } = useUnistyles();
  const sheetOptions = {
    presentation: 'formSheet',
    sheetAllowedDetents: 'fitToContents',
    sheetCornerRadius: theme.radii.sheet,
  } as const;

  return (
    <Stack
      screenOptions={({ route }) => ({
        headerShown: false,
        contentStyle: { backgroundColor: theme.colors.screenBackground },
        ...(route.name.startsWith(SHEET_GROUP) && sheetOptions),
      })}
    />
  );
}
