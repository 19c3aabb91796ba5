import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { themes } from '@/constants/theme';

export const SHEET_ROUTE_OPTIONS = {
  presentation: 'formSheet',
  sheetAllowedDetents: 'fitToContents',
  sheetCornerRadius: themes.light.radii.sheet,
} as const;

interface SheetRouteContainerProps {
  children: ReactNode;
}

/** The root view of a native sheet, which takes its height and stays above the keyboard. */
export function SheetRouteContainer({ children }: SheetRouteContainerProps): ReactNode {
  // If this view were flattened, the sheet would resize a child scroll view to cover the footer.
  return (
    <View collapsable={false} style={styles.container}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  container: {
    maxHeight: runtime.screen.height - runtime.insets.top - runtime.insets.ime - theme.spacing.lg,
    // The sheet adds the bottom inset, which the footer already includes.
    marginBottom: -runtime.insets.bottom,
    backgroundColor: theme.colors.screenBackground,
  },
}));
