import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { AppText } from '@/components/common/AppText';
import { Card, CardContent } from '@/components/common/Card';
import { ErrorText } from '@/components/common/ErrorText';
import { WrapRow } from '@/components/common/WrapRow';
import { Chip } from '@/components/input/Chip';
import { DateBox } from '@/components/input/DateBox';
import { addCalendarDays, type CalendarDate } from '@/utils/calendarDate';
import type { ServiceForm } from './useServiceForm';
import { useTaskPreviews } from './useTaskPreviews';

interface NextDueDatesFieldProps {
  form: ServiceForm;
}

/** Asks when each linked task that has a set due date and no interval is next due. */
export function NextDueDatesField({ form }: NextDueDatesFieldProps): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name: 'nextDueDates' });
  const serviceDate = useWatch({ control: form.control, name: 'date' });
  const previews = useTaskPreviews(form).filter((preview) => preview.needsNextDueDate);
  if (previews.length === 0) return null;

  function setNextDueDate(taskId: string, date: CalendarDate | null): void {
    field.onChange({ ...field.value, [taskId]: date });
  }

  function toggleRepeat(taskId: string): void {
    const { [taskId]: date, ...otherDates } = field.value;
    if (date === null) field.onChange(otherDates);
    else setNextDueDate(taskId, null);
  }

  return (
    <>
      <Card>
        {previews.map(({ task }) => (
          <CardContent key={task.id}>
            <AppText variant="bodyStrong">When is “{task.title}” next due?</AppText>
            {field.value[task.id] !== null && (
              <DateBox
                label="Next due date"
                isLabelHidden
                value={field.value[task.id] ?? null}
                minimumDate={addCalendarDays(serviceDate, 1)}
                onChange={(date) => setNextDueDate(task.id, date)}
              />
            )}
            <WrapRow>
              <Chip
                role="checkbox"
                label="Doesn’t repeat"
                isSelected={field.value[task.id] === null}
                onPress={() => toggleRepeat(task.id)}
              />
            </WrapRow>
          </CardContent>
        ))}
      </Card>
      <ErrorText message={fieldState.error?.message} />
    </>
  );
}
