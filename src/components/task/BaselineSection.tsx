import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { Columns } from '@/components/common/Columns';
import { Hint } from '@/components/common/Hint';
import { Section } from '@/components/common/Section';
import { DateField, NumberField } from '@/components/form/fields';
import { formatMeterValue, getMeterLabel, getMeterUnit } from '@/domain/meter/meterText';
import type { StatusContext } from '@/domain/task/cadenceStatus';
import { useFormatter } from '@/hooks/useServices';
import type { TaskForm } from './useTaskForm';

interface BaselineSectionProps {
  control: TaskForm['control'];
  statusContext: StatusContext;
}

export function BaselineSection({ control, statusContext }: BaselineSectionProps): ReactNode {
  const { rig, meters, today } = statusContext;
  const formatter = useFormatter();
  const [hasMeter, meterKind] = useWatch({
    control,
    name: ['cadences.meter.isEnabled', 'cadences.meter.meterKind'],
  });
  const meterLabel = getMeterLabel(rig, meterKind);
  const unit = getMeterUnit(rig, meterKind);
  const reading = meters[meterKind];

  return (
    <Section title="Last done">
      <Columns>
        <DateField
          control={control}
          name="lastDoneDate"
          label="Done on"
          maximumDate={today}
          isOptional
        />
        {hasMeter && (
          <NumberField
            control={control}
            name="cadences.meter.lastDoneMeter"
            label={meterLabel}
            aria-label={`${meterLabel} when last done`}
            unit={unit}
            hint={
              reading === null ? undefined : `Now ${formatMeterValue(reading, unit, formatter)}`
            }
          />
        )}
      </Columns>
      <Hint>Not sure? Leave it blank. Logging a service fills it in.</Hint>
    </Section>
  );
}
