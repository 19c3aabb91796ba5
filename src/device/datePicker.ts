import type { ComponentType } from 'react';

import type { CalendarDate } from '@/utils/calendarDate';

export interface DateRequest {
  value: CalendarDate;
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
}

export interface CalendarProps extends DateRequest {
  onChange: (date: CalendarDate) => void;
}

/** Android presents its own dialog, which resolves to `null` on cancel. iOS supplies a view. */
export type DatePicker =
  | { kind: 'dialog'; pickDate(request: DateRequest): Promise<CalendarDate | null> }
  | { kind: 'inline'; Calendar: ComponentType<CalendarProps> };
