import type { DateRequest } from '@/device/datePicker';
import type { CalendarDate } from '@/utils/calendarDate';

export class FakeDatePicker {
  readonly kind = 'dialog';
  /** The result of the dialog; `null` cancels it. */
  dateToPick: CalendarDate | null = null;
  lastRequest: DateRequest | null = null;

  async pickDate(request: DateRequest): Promise<CalendarDate | null> {
    this.lastRequest = request;
    return this.dateToPick;
  }
}
