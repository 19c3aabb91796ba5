import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

/** Lays out chips, pills or small buttons at their own widths, wrapping onto further lines. */
export function WrapRow(viewProps: Omit<ViewProps, 'style'>): ReactNode {
  return <View {...viewProps} style={styles.row} />;
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: theme.spacing.sm },
}));
