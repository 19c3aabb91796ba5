import type { ReactNode } from 'react';

import { Columns } from '@/components/common/Columns';
import { RadioChips } from '@/components/input/ChipGroup';
import { DateBox } from '@/components/input/DateBox';
import { createOptions } from '@/components/input/options';
import { type BookOptions, PERIOD_LABELS } from '@/domain/serviceBook/bookOptions';
import { type DateRange, getRangeError } from '@/domain/serviceBook/dateRange';
import { useToday } from '@/hooks/useToday';

const PERIOD_OPTIONS = createOptions(PERIOD_LABELS);

interface PeriodOptionsProps {
  options: BookOptions;
  onChange: (changes: Partial<BookOptions>) => void;
}

export function PeriodOptions({ options, onChange }: PeriodOptionsProps): ReactNode {
  const today = useToday();
  const { customRange } = options;

  function updateRange(bounds: Partial<DateRange>): void {
    onChange({ customRange: { ...customRange, ...bounds } });
  }

  return (
    <>
      <RadioChips
        label="Dates"
        options={PERIOD_OPTIONS}
        value={options.period}
        onChange={(period) => onChange({ period })}
      />
      {options.period === 'custom' && (
        <Columns>
          <DateBox
            label="From"
            value={customRange.startDate}
            maximumDate={today}
            onChange={(startDate) => updateRange({ startDate })}
            onClear={() => updateRange({ startDate: null })}
          />
          <DateBox
            label="To"
            value={customRange.endDate}
            maximumDate={today}
            error={getRangeError(customRange)}
            onChange={(endDate) => updateRange({ endDate })}
            onClear={() => updateRange({ endDate: null })}
          />
        </Columns>
      )}
    </>
  );
}
