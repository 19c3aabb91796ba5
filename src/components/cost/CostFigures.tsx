import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/common/AppText';
import { Hint } from '@/components/common/Hint';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { OptionPicker } from '@/components/input/OptionPicker';
import type { Option } from '@/components/input/options';
import { describeTotals } from '@/domain/cost/costText';
import { useCompactLayout } from '@/hooks/useCompactLayout';
import { useTextContext } from '@/hooks/useGarage';
import { Amounts } from './Amounts';
import type { CostSummary } from './useCostSummary';

const REGULAR_VARIANTS = { variant: 'figure', secondaryVariant: 'bodyStrong' } as const;
const COMPACT_VARIANTS = { variant: 'title', secondaryVariant: 'detailStrong' } as const;

interface CostFiguresProps {
  summary: CostSummary;
}

/** The selected year's total, which opens the year picker, beside the all-time total. */
export function CostFigures({ summary }: CostFiguresProps): ReactNode {
  const { allTimeTotals, yearBars, year, selectYear } = summary;
  const textContext = useTextContext();
  const variants = useCompactLayout() ? COMPACT_VARIANTS : REGULAR_VARIANTS;
  const selectedTotals = yearBars.find((bar) => bar.key === year)?.totals ?? allTimeTotals;
  const yearOptions: Option<number | null>[] = [
    { value: null, label: 'All years' },
    ...yearBars.map((bar) => ({ value: bar.key, label: String(bar.key) })).reverse(),
  ];

  return (
    <View style={styles.figures}>
      <OptionPicker
        label="Year"
        options={yearOptions}
        value={year}
        onChange={selectYear}
        renderTrigger={(yearLabel, openSheet) => (
          <Touchable
            aria-label={describeTotals(`Year, ${yearLabel}`, selectedTotals, textContext)}
            onPress={openSheet}
            style={styles.figure}
          >
            <View style={styles.yearLabel}>
              <AppText variant="detailStrong" color="accent">
                {yearLabel}
              </AppText>
              <Icon name="menu-down" color="accent" size={18} />
            </View>
            <Amounts totals={selectedTotals} {...variants} />
          </Touchable>
        )}
      />
      {year !== null && (
        <View
          accessible
          role="group"
          aria-label={describeTotals('All time', allTimeTotals, textContext)}
          style={styles.figure}
        >
          <Hint>All time</Hint>
          <Amounts totals={allTimeTotals} {...variants} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: theme.spacing.md,
    padding: theme.spacing.md,
  },
  figure: { flexGrow: 1, maxWidth: '100%' },
  yearLabel: { flexDirection: 'row', alignItems: 'center' },
}));
