import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { Hint } from '@/components/common/Hint';
import { Icon } from '@/components/common/Icon';
import type { IconName } from '@/constants/icons';
import { type ColorName, MAX_FONT_SCALE } from '@/constants/theme';
import type { PressureChartData } from '@/domain/tire/pressureChart';
import { useFormatter } from '@/hooks/useServices';
import { PressurePlot } from './PressurePlot';

const PLOT_HEIGHT = 160;

interface LegendItemProps {
  icon: IconName;
  label: string;
  color?: ColorName;
}

function LegendItem({ icon, label, color }: LegendItemProps): ReactNode {
  return (
    <View style={styles.legendItem}>
      <Icon name={icon} color={color} size={14} />
      <Hint>{label}</Hint>
    </View>
  );
}

interface PressureChartProps {
  chart: PressureChartData;
}

export function PressureChart({ chart }: PressureChartProps): ReactNode {
  const formatter = useFormatter();
  const { theme } = useUnistyles();
  const { fontScale } = useWindowDimensions();
  const [plotWidth, setPlotWidth] = useState(0);
  const tickHeight = theme.typography.detail.lineHeight * Math.min(fontScale, MAX_FONT_SCALE);

  return (
    <View accessible role="img" aria-label={chart.summary} style={styles.chart}>
      <View style={styles.plotRow}>
        <View style={styles.axis}>
          {chart.ticks.map((tick) => (
            <Hint key={tick} align="right">
              {formatter.formatNumber(tick)}
            </Hint>
          ))}
        </View>
        <View
          onLayout={(event) => setPlotWidth(event.nativeEvent.layout.width)}
          style={styles.plot}
        >
          <PressurePlot
            chart={chart}
            width={plotWidth}
            height={PLOT_HEIGHT}
            inset={tickHeight / 2}
          />
          <View style={styles.dates(chart.startDate === chart.endDate)}>
            <Hint>{formatter.formatDate(chart.startDate)}</Hint>
            {chart.endDate !== chart.startDate && (
              <Hint>{formatter.formatDate(chart.endDate)}</Hint>
            )}
          </View>
        </View>
      </View>
      <View style={styles.legend}>
        <LegendItem icon="circle" color="accent" label="Cold" />
        <LegendItem icon="circle-outline" color="accent" label="Hot" />
        <LegendItem icon="dots-horizontal" label={chart.targetLabel} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  chart: { gap: theme.spacing.sm },
  plotRow: { flexDirection: 'row', gap: theme.spacing.sm },
  axis: { height: PLOT_HEIGHT, justifyContent: 'space-between' },
  plot: { flex: 1 },
  dates: (isSingleDate: boolean) => ({
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: isSingleDate ? 'center' : 'space-between',
    columnGap: theme.spacing.md,
  }),
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: theme.spacing.lg,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.xs },
}));
