import type { ReactNode } from 'react';

import { CardContent } from '@/components/common/Card';
import { Columns } from '@/components/common/Columns';
import { Hint } from '@/components/common/Hint';
import { DateField, NumberField, SelectField } from '@/components/form/fields';
import { createOptions } from '@/components/input/options';
import type { DateUnit } from '@/domain/task/task';
import type { TaskForm } from './useTaskForm';

const UNIT_OPTIONS = createOptions<DateUnit>({ day: 'Days', month: 'Months', year: 'Years' });

interface DateCadenceFieldsProps {
  control: TaskForm['control'];
}

export function DateCadenceFields({ control }: DateCadenceFieldsProps): ReactNode {
  return (
    <CardContent>
      <Columns>
        <NumberField
          control={control}
          name="cadences.date.dateInterval"
          label="Every"
          aria-label="Every, by date"
          isInteger
        />
        <SelectField
          control={control}
          name="cadences.date.dateUnit"
          label="Unit"
          options={UNIT_OPTIONS}
        />
      </Columns>
      <Columns>
        <DateField control={control} name="cadences.date.fixedDueDate" label="Due on" isOptional />
        <NumberField
          control={control}
          name="cadences.date.dateLeadDays"
          label="Remind me"
          aria-label="Remind me, by date"
          unit="days before"
          isInteger
        />
      </Columns>
      <Hint>
        Enter an interval, or a set date such as a replace-by date. With both, the interval takes
        over once you log the service.
      </Hint>
    </CardContent>
  );
}
