import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '@/components/common/Button';
import { ModalSheet } from '@/components/common/ModalSheet';
import { useAdapters, useFormatter } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';
import { type CalendarDate, clampDate } from '@/utils/calendarDate';
import type { Formatter } from '@/utils/formatter';
import { InputFrame, type InputLabels } from './InputFrame';
import { PickerBox } from './PickerBox';

export interface DateBoxProps extends InputLabels {
  value: CalendarDate | null;
  onChange: (date: CalendarDate) => void;
  /** Makes the date optional. */
  onClear?: () => void;
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
}

function formatDateValue(
  value: CalendarDate | null,
  today: CalendarDate,
  formatter: Formatter,
): string {
  if (value === null) return 'Not set';
  return value === today
    ? `Today, ${formatter.formatShortDate(value, today)}`
    : formatter.formatDate(value);
}

/** A date input that opens the platform's date picker. */
export function DateBox({
  value,
  onChange,
  onClear,
  minimumDate,
  maximumDate,
  ...labels
}: DateBoxProps): ReactNode {
  const { datePicker } = useAdapters();
  const formatter = useFormatter();
  const today = useToday();
  const [pendingDate, setPendingDate] = useState<CalendarDate | null>(null);

  async function openPicker(): Promise<void> {
    Keyboard.dismiss();
    const initialDate = clampDate(value ?? today, minimumDate, maximumDate);
    if (datePicker.kind === 'inline') return setPendingDate(initialDate);
    const pickedDate = await datePicker.pickDate({ value: initialDate, minimumDate, maximumDate });
    if (pickedDate) onChange(pickedDate);
  }

  function confirmDate(date: CalendarDate): void {
    setPendingDate(null);
    onChange(date);
  }

  return (
    <InputFrame {...labels}>
      <PickerBox
        label={labels.label}
        valueText={formatDateValue(value, today, formatter)}
        icon="calendar"
        error={labels.error}
        onPress={() => void openPicker()}
      />
      {onClear && value !== null && (
        <Button
          label="Clear date"
          accessibilityLabel={`Clear ${labels.label}`}
          variant="link"
          isSmall
          onPress={onClear}
        />
      )}
      {datePicker.kind === 'inline' && pendingDate !== null && (
        <ModalSheet title={labels.label} onClose={() => setPendingDate(null)}>
          <datePicker.Calendar
            value={pendingDate}
            minimumDate={minimumDate}
            maximumDate={maximumDate}
            onChange={setPendingDate}
          />
          <Button label="Done" onPress={() => confirmDate(pendingDate)} />
        </ModalSheet>
      )}
    </InputFrame>
  );
}
