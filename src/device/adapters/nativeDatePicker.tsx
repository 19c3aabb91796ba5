import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { useUnistyles } from 'react-native-unistyles';

import { toCalendarDate } from '@/utils/calendarDate';
import type { CalendarProps, DatePicker } from '../datePicker';
import { toPickerDates } from './pickerDates';

const CALENDAR_STYLE = { alignSelf: 'center' } as const;

function Calendar({ onChange, ...request }: CalendarProps): ReactNode {
  const { theme } = useUnistyles();
  return (
    <DateTimePicker
      {...toPickerDates(request)}
      mode="date"
      display="inline"
      accentColor={theme.colors.accent}
      style={CALENDAR_STYLE}
      onValueChange={(_, date) => onChange(toCalendarDate(date))}
    />
  );
}

/** The iOS picker. Android resolves nativeDatePicker.android.tsx instead. */
export const nativeDatePicker: DatePicker = { kind: 'inline', Calendar };
