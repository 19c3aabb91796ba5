import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** The name that screen readers speak. Without it the bar is decorative. */
  label?: string;
}

export function ProgressBar({ fraction, label }: ProgressBarProps): ReactNode {
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-hidden={!label}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={styles.fill(percent)} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  track: {
    overflow: 'hidden',
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.controlBackground,
  },
  fill: (percent: number) => ({
    width: `${percent}%`,
    height: theme.spacing.sm,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.accent,
  }),
}));
