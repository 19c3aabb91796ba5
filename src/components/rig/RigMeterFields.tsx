import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { Card, CardContent } from '@/components/common/Card';
import { Section } from '@/components/common/Section';
import { NumberField, SwitchField } from '@/components/form/fields';
import { RadioChips } from '@/components/input/ChipGroup';
import { DISTANCE_UNIT_OPTIONS } from '@/components/input/options';
import { RIG_SYSTEM_ICONS } from '@/constants/icons';
import { getMeterLabel } from '@/domain/meter/meterText';
import { isTrailer } from '@/domain/rig/rig';
import type { DistanceUnit } from '@/domain/units';
import type { RigFormControl } from './useRigForm';

interface RigMeterFieldsProps {
  control: RigFormControl;
  confirmUnitChange: (unit: DistanceUnit) => Promise<boolean>;
}

export function RigMeterFields({ control, confirmUnitChange }: RigMeterFieldsProps): ReactNode {
  const [type, hasGenerator] = useWatch({ control, name: ['type', 'hasGenerator'] });
  const { field: unitField } = useController({ control, name: 'odoUnit' });

  async function changeUnit(unit: DistanceUnit): Promise<void> {
    if (await confirmUnitChange(unit)) unitField.onChange(unit);
  }

  return (
    <>
      <Section title="Meters">
        <RadioChips
          label="Distance unit"
          isLabelHidden
          options={DISTANCE_UNIT_OPTIONS}
          value={unitField.value}
          onChange={(unit) => void changeUnit(unit)}
        />
        <NumberField
          control={control}
          name="odometer"
          label={getMeterLabel({ type }, 'odometer')}
          unit={unitField.value}
          hint={
            isTrailer({ type })
              ? 'Your best estimate so far. Leave it blank to start at 0.'
              : undefined
          }
        />
      </Section>
      <Card>
        <SwitchField
          control={control}
          name="hasGenerator"
          label="Has a generator"
          icon={RIG_SYSTEM_ICONS.generator}
        />
        {hasGenerator && (
          <CardContent>
            <NumberField control={control} name="genHours" label="Generator hours" unit="h" />
          </CardContent>
        )}
      </Card>
    </>
  );
}
