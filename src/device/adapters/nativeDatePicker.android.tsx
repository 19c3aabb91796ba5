import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';

import { toCalendarDate } from '@/utils/calendarDate';
import type { DatePicker } from '../datePicker';
import { toPickerDates } from './pickerDates';

export const nativeDatePicker: DatePicker = {
  kind: 'dialog',
  pickDate: (request) =>
    new Promise((resolve) => {
      DateTimePickerAndroid.open({
        ...toPickerDates(request),
        mode: 'date',
        onValueChange: (_, date) => resolve(toCalendarDate(date)),
        onDismiss: () => resolve(null),
      });
    }),
};
