import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { SelectField } from '@/components/form/fields';
import { createOptions, createRigOptions } from '@/components/input/options';
import { RIG_TYPE_ICONS } from '@/constants/icons';
import { isTrailer, RIG_TYPE_LABELS } from '@/domain/rig/rig';
import { listTowVehicles } from '@/domain/rig/towing';
import { describeTrailerUnlink } from '@/domain/rig/towingText';
import { useGarage } from '@/hooks/useGarage';
import type { RigFormControl } from './useRigForm';

const TYPE_OPTIONS = createOptions(RIG_TYPE_LABELS, RIG_TYPE_ICONS);

interface RigTypeFieldsProps {
  control: RigFormControl;
  /** `undefined` for a new rig. */
  rigId: string | undefined;
}

export function RigTypeFields({ control, rigId }: RigTypeFieldsProps): ReactNode {
  const { rigs } = useGarage('rigs');
  const isTrailerType = isTrailer({ type: useWatch({ control, name: 'type' }) });
  const vehicleOptions = createRigOptions(listTowVehicles(rigs, rigId), RIG_TYPE_ICONS);

  return (
    <>
      <SelectField
        control={control}
        name="type"
        label="Type"
        options={TYPE_OPTIONS}
        hint={isTrailerType && rigId ? describeTrailerUnlink(rigs, rigId) : undefined}
      />
      {isTrailerType && vehicleOptions.length > 0 && (
        <SelectField
          control={control}
          name="towVehicleId"
          label="Towed by"
          options={[{ value: null, label: 'None', icon: 'minus' }, ...vehicleOptions]}
          hint="Updating that vehicle’s odometer offers to add the distance to this trailer."
        />
      )}
    </>
  );
}
