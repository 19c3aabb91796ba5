import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useCompactLayout } from '@/hooks/useCompactLayout';
import { joinParts } from '@/utils/text';
import { AppText } from './AppText';
import { Hint } from './Hint';

interface FigureProps {
  label: string;
  value: string;
  unit?: string;
  note?: string | null;
}

/** A large number under its label, such as a meter or a total. */
export function Figure({ label, value, unit, note }: FigureProps): ReactNode {
  const isCompact = useCompactLayout();
  return (
    <View
      accessible
      role="group"
      aria-label={joinParts([label, value, unit, note], ' ')}
      style={styles.figure}
    >
      <Hint>{label}</Hint>
      <AppText variant={isCompact ? 'title' : 'figure'}>
        {value}
        {unit ? <Hint> {unit}</Hint> : null}
      </AppText>
      {note ? <Hint>{note}</Hint> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { maxWidth: '100%' },
});
