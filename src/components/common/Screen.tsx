import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

interface ScreenPartProps {
  children: ReactNode;
}

/** The root of a full screen: a `ScreenHeader`, then scrolling content, then a `ScreenFooter`. */
export function Screen({ children }: ScreenPartProps): ReactNode {
  return <View style={styles.screen}>{children}</View>;
}

/** Padded, evenly spaced content for a scroll view. */
export function ScreenContent({ children }: ScreenPartProps): ReactNode {
  return <View style={styles.content}>{children}</View>;
}

export function ScreenScrollView({ children }: ScreenPartProps): ReactNode {
  return (
    <ScrollView contentContainerStyle={styles.scrollContent} keyboardShouldPersistTaps="handled">
      <ScreenContent>{children}</ScreenContent>
    </ScrollView>
  );
}

/** Positions the screen's main actions at the bottom, above the home indicator. */
export function ScreenFooter({ children }: ScreenPartProps): ReactNode {
  return <View style={styles.footer}>{children}</View>;
}

const styles = StyleSheet.create((theme, runtime) => ({
  screen: {
    flex: 1,
    paddingTop: runtime.insets.top,
    paddingLeft: runtime.insets.left,
    paddingRight: runtime.insets.right,
    backgroundColor: theme.colors.screenBackground,
  },
  scrollContent: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: theme.spacing.md,
    paddingHorizontal: theme.spacing.lg,
    paddingTop: theme.spacing.md,
    paddingBottom: theme.spacing.lg + runtime.insets.bottom,
  },
  footer: {
    gap: theme.spacing.sm,
    paddingHorizontal: theme.spacing.lg,
    paddingTop: theme.spacing.md,
    paddingBottom: theme.spacing.md + runtime.insets.bottom,
    borderTopWidth: 1,
    borderTopColor: theme.colors.border,
    backgroundColor: theme.colors.screenBackground,
  },
}));
