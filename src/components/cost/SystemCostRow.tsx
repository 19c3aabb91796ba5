import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/common/AppText';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Touchable } from '@/components/common/Touchable';
import type { CostBar } from '@/domain/cost/costBreakdown';
import { describeTotals } from '@/domain/cost/costText';
import { RIG_SYSTEM_LABELS, type RigSystem } from '@/domain/rig/rigSystem';
import { useTextContext } from '@/hooks/useGarage';
import { Amounts } from './Amounts';

interface SystemCostRowProps {
  bar: CostBar<RigSystem>;
  onPress: () => void;
}

export function SystemCostRow({ bar, onPress }: SystemCostRowProps): ReactNode {
  const textContext = useTextContext();
  const label = RIG_SYSTEM_LABELS[bar.key];

  return (
    <Touchable
      aria-label={describeTotals(label, bar.totals, textContext)}
      accessibilityHint="Shows these services in the log"
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.lines}>
        <AppText>{label}</AppText>
        <View style={styles.amounts}>
          <Amounts totals={bar.totals} variant="bodyStrong" align="right" />
        </View>
      </View>
      <ProgressBar fraction={bar.fraction} />
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { gap: theme.spacing.sm, padding: theme.spacing.md },
  lines: { flexDirection: 'row', flexWrap: 'wrap', columnGap: theme.spacing.md },
  amounts: { flexGrow: 1, maxWidth: '100%' },
}));
