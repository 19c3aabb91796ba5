import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { CardContent } from '@/components/common/Card';
import { Columns } from '@/components/common/Columns';
import { CheckboxChipsField, DateField, NumberField } from '@/components/form/fields';
import { createRigOptions } from '@/components/input/options';
import { useGarage } from '@/hooks/useGarage';
import { useToday } from '@/hooks/useToday';
import type { TripFormControl } from './useTripForm';

interface TripFieldsProps {
  control: TripFormControl;
}

export function TripFields({ control }: TripFieldsProps): ReactNode {
  const { rigs, settings } = useGarage('rigs', 'settings');
  const today = useToday();
  const rigIds = useWatch({ control, name: 'rigIds' });
  const hasGenerator = rigs.some((rig) => rig.hasGenerator && rigIds.includes(rig.id));

  return (
    <CardContent>
      <DateField control={control} name="returnDate" label="Back on" minimumDate={today} />
      <Columns>
        <NumberField
          control={control}
          name="distance"
          label="Distance"
          unit={settings.distanceUnit}
        />
        {hasGenerator && (
          <NumberField control={control} name="genHours" label="Generator" unit="h" />
        )}
      </Columns>
      {rigs.length > 1 && (
        <CheckboxChipsField
          control={control}
          name="rigIds"
          label="Rigs on this trip"
          isLabelHidden
          options={createRigOptions(rigs)}
        />
      )}
    </CardContent>
  );
}
