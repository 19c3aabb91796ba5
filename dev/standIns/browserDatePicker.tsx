import type { ReactNode } from 'react';

import type { CalendarProps, DatePicker } from '@/device/datePicker';

function Calendar({ value, minimumDate, maximumDate, onChange }: CalendarProps): ReactNode {
  return (
    <input
      type="date"
      aria-label="Calendar"
      required
      defaultValue={value}
      min={minimumDate ?? '1900-01-01'}
      max={maximumDate ?? '2100-12-31'}
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
      style={{ font: '20px sans-serif', padding: 12 }}
    />
  );
}

export const browserDatePicker: DatePicker = { kind: 'inline', Calendar };
