import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { Card, CardContent } from '@/components/common/Card';
import { SwitchField } from '@/components/form/fields';
import { DECIMAL_INPUT_PROPS, TextBox } from '@/components/input/TextBox';
import { RIG_TYPE_ICONS } from '@/constants/icons';
import { type MeterUpdateContext, suggestTripDistance } from '@/domain/meter/meterUpdate';
import { describeLastReading, describeTripTotal } from '@/domain/meter/meterUpdateText';
import type { Rig } from '@/domain/rig/rig';
import { useToday } from '@/hooks/useToday';
import type { MeterUpdateControl } from './useMeterUpdateForm';

interface TrailerTripCardProps {
  control: MeterUpdateControl;
  context: MeterUpdateContext;
  trailer: Rig;
  /** The index of `trailer` in the form's `trips`. */
  index: number;
}

/** Offers to add the tow vehicle's distance to `trailer`. */
export function TrailerTripCard({
  control,
  context,
  trailer,
  index,
}: TrailerTripCardProps): ReactNode {
  const [odometerText, isTowed] = useWatch({
    control,
    name: ['odometer', `trips.${index}.isTowed`],
  });
  const { field, fieldState } = useController({ control, name: `trips.${index}.distance` });
  const today = useToday();
  const distanceText = field.value ?? suggestTripDistance(context, trailer, odometerText);

  return (
    <Card>
      <SwitchField
        control={control}
        name={`trips.${index}.isTowed`}
        label={`Towed ${trailer.name}`}
        hint={describeLastReading(context, trailer, 'odometer', today)}
        icon={RIG_TYPE_ICONS[trailer.type]}
      />
      {isTowed && (
        <CardContent>
          <TextBox
            label="Distance towed"
            aria-label={`Distance towed, ${trailer.name}`}
            value={distanceText}
            onChangeText={field.onChange}
            error={fieldState.error?.message}
            hint={describeTripTotal(context, trailer, distanceText)}
            unit={trailer.odoUnit}
            {...DECIMAL_INPUT_PROPS}
          />
        </CardContent>
      )}
    </Card>
  );
}
