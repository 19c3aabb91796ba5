import type { CalendarDate } from '@/utils/calendarDate';

export class FakeDatePicker {
  readonly kind = 'dialog';
  /** The result of the dialog; `null` cancels it. */
  dateToPick: CalendarDate | null = null;

  async pickDate(): Promise<CalendarDate | null> {
    return this.dateToPick;
  }
}
