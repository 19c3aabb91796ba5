import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { Card } from '@/components/common/Card';
import { ErrorText } from '@/components/common/ErrorText';
import { Section } from '@/components/common/Section';
import { SwitchField } from '@/components/form/fields';
import { CADENCE_ICONS } from '@/constants/icons';
import type { Rig } from '@/domain/rig/rig';
import type { Cadence } from '@/domain/task/task';
import { DISTANCE_UNIT_LABELS } from '@/domain/units';
import { DateCadenceFields } from './DateCadenceFields';
import { MeterCadenceFields } from './MeterCadenceFields';
import { SeasonCadenceFields } from './SeasonCadenceFields';
import type { TaskForm } from './useTaskForm';

interface CadenceSectionProps {
  form: TaskForm;
  rig: Rig;
}

export function CadenceSection({ form, rig }: CadenceSectionProps): ReactNode {
  const { control } = form;
  const { errors } = useFormState({ control });
  const [hasMeter, hasDate, hasSeason] = useWatch({
    control,
    name: ['cadences.meter.isEnabled', 'cadences.date.isEnabled', 'cadences.season.isEnabled'],
  });
  const distanceLabel = `By ${DISTANCE_UNIT_LABELS[rig.odoUnit].toLowerCase()}`;

  function renderSwitch(cadence: Cadence, label: string): ReactNode {
    const name = `cadences.${cadence}.isEnabled` as const;
    return (
      <SwitchField control={control} name={name} label={label} icon={CADENCE_ICONS[cadence]} />
    );
  }

  return (
    <Section title="Repeats · from your owner’s manual">
      <ErrorText message={errors.cadences?.message} />
      <Card>
        {renderSwitch('meter', rig.hasGenerator ? `${distanceLabel} or hours` : distanceLabel)}
        {hasMeter && <MeterCadenceFields form={form} rig={rig} />}
        {renderSwitch('date', 'By date')}
        {hasDate && <DateCadenceFields control={control} />}
        {renderSwitch('season', 'By season')}
        {hasSeason && <SeasonCadenceFields control={control} />}
      </Card>
    </Section>
  );
}
