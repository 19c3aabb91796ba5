import { type ReactNode, useState } from 'react';

import { Card, CardContent } from '@/components/common/Card';
import { Hint } from '@/components/common/Hint';
import { Section } from '@/components/common/Section';
import { RadioChips } from '@/components/input/ChipGroup';
import { buildPressureChart } from '@/domain/tire/pressureChart';
import { filterRecentReadings } from '@/domain/tire/pressureHistory';
import type { PressureReading, Tire } from '@/domain/tire/tire';
import { useTextContext } from '@/hooks/useGarage';
import { useToday } from '@/hooks/useToday';
import { PressureChart } from './PressureChart';

const RANGE_OPTIONS = [
  { value: 3, label: '3 months' },
  { value: 12, label: '1 year' },
  { value: null, label: 'All' },
];
/** Fewer readings than this are legible in one chart, so no range is offered. */
const MIN_READING_COUNT_FOR_RANGES = 12;

interface PressureChartSectionProps {
  tire: Tire;
  /** Oldest first. */
  readings: PressureReading[];
}

export function PressureChartSection({ tire, readings }: PressureChartSectionProps): ReactNode {
  const textContext = useTextContext();
  const today = useToday();
  const [monthCount, setMonthCount] = useState<number | null>(null);
  const visibleReadings = filterRecentReadings(readings, monthCount, today);
  const chart = buildPressureChart(visibleReadings, tire.targetPsi, textContext);
  const hasRanges = monthCount !== null || readings.length >= MIN_READING_COUNT_FOR_RANGES;

  function getEmptyMessage(): string {
    if (readings.length > 0) return 'No readings in this period.';
    return tire.removed
      ? 'No pressure was logged for this tire.'
      : 'No readings yet. Log pressure to see it charted against your target.';
  }

  return (
    <Section title="Pressure over time">
      <Card>
        <CardContent>
          {hasRanges && (
            <RadioChips
              label="Period"
              isLabelHidden
              options={RANGE_OPTIONS}
              value={monthCount}
              onChange={setMonthCount}
            />
          )}
          {chart ? <PressureChart chart={chart} /> : <Hint>{getEmptyMessage()}</Hint>}
        </CardContent>
      </Card>
    </Section>
  );
}
