import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from './AppText';
import { Hint } from './Hint';

interface DetailRowProps {
  label: string;
  value: string;
}

/** A read-only field of a record, inside a `Card`. The value is never truncated. */
export function DetailRow({ label, value }: DetailRowProps): ReactNode {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.row}>
      <Hint>{label}</Hint>
      <AppText selectable>{value}</AppText>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { padding: theme.spacing.md },
}));
