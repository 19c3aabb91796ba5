import { type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/common/AppText';
import { Touchable } from '@/components/common/Touchable';
import type { CostBar } from '@/domain/cost/costBreakdown';
import { describeTotals } from '@/domain/cost/costText';
import { useTextContext } from '@/hooks/useGarage';
import { useAdapters } from '@/hooks/useServices';

const MAX_BAR_HEIGHT = 100;
const MIN_BAR_HEIGHT = 2;
const MAX_BAR_WIDTH = 64;
const MIN_COLUMN_WIDTH = 52;

interface YearBarsProps {
  bars: CostBar<number>[];
  /** `null` selects every bar. */
  selectedYear: number | null;
  onSelect: (year: number) => void;
}

/** Scrolls horizontally if the years do not fit, and keeps the selected year in view. */
export function YearBars({ bars, selectedYear, onSelect }: YearBarsProps): ReactNode {
  const textContext = useTextContext();
  const { playHaptic } = useAdapters();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const scrollRef = useRef<ScrollView>(null);
  const [contentWidth, setContentWidth] = useState(0);
  const selectedIndex = bars.findIndex((bar) => bar.key === selectedYear);
  const columnWidth = contentWidth / bars.length;

  useEffect(() => {
    if (selectedIndex < 0) return;
    scrollRef.current?.scrollTo({
      x: Math.max(0, (selectedIndex + 1) * columnWidth - windowWidth / 2),
    });
  }, [selectedIndex, columnWidth, windowWidth]);

  function selectYear(year: number): void {
    playHaptic('selection');
    onSelect(year);
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      persistentScrollbar
      onContentSizeChange={(width) => setContentWidth(width)}
      contentContainerStyle={styles.scrollContent}
    >
      <View role="radiogroup" aria-label="Cost per year" style={styles.columns}>
        {bars.map(({ key: year, totals, fraction }) => (
          <Touchable
            key={year}
            role="radio"
            aria-label={describeTotals(String(year), totals, textContext)}
            aria-checked={year === selectedYear}
            onPress={() => selectYear(year)}
            style={styles.column(fontScale)}
          >
            <View style={styles.bar(fraction, selectedYear === null || year === selectedYear)} />
            <AppText
              variant={year === selectedYear ? 'detailStrong' : 'detail'}
              color={year === selectedYear ? 'primaryText' : 'secondaryText'}
            >
              {year}
            </AppText>
          </Touchable>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create((theme) => ({
  scrollContent: { flexGrow: 1 },
  columns: {
    flexGrow: 1,
    flexDirection: 'row',
    paddingHorizontal: theme.spacing.sm,
    paddingVertical: theme.spacing.md,
  },
  column: (fontScale: number) => ({
    width: MIN_COLUMN_WIDTH * fontScale,
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: theme.spacing.xs,
    paddingHorizontal: theme.spacing.xs,
  }),
  bar: (fraction: number, isSelected: boolean) => ({
    width: '100%',
    maxWidth: MAX_BAR_WIDTH,
    height: Math.max(MIN_BAR_HEIGHT, Math.round(fraction * MAX_BAR_HEIGHT)),
    borderRadius: theme.radii.control / 2,
    backgroundColor: isSelected ? theme.colors.accent : theme.colors.border,
  }),
}));
