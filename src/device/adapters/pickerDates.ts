import { toLocalDate } from '@/utils/calendarDate';
import type { DateRequest } from '../datePicker';

interface PickerDates {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
}

/** Converts `request` to instants. The bounds enclose noon, the time that `value` carries. */
export function toPickerDates({ value, minimumDate, maximumDate }: DateRequest): PickerDates {
  return {
    value: toLocalDate(value),
    minimumDate: minimumDate ? toLocalDate(minimumDate, 0) : undefined,
    maximumDate: maximumDate ? toLocalDate(maximumDate, 23) : undefined,
  };
}
