import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Columns } from '@/components/common/Columns';
import { Hint } from '@/components/common/Hint';
import { NumberField, TextField } from '@/components/form/fields';
import { FormScreen, type FormScreenProps } from '@/components/form/FormScreen';
import type { Rig } from '@/domain/rig/rig';
import type { Tire } from '@/domain/tire/tire';
import { createTireFormSchema, type TireFormValues, type TireInput } from '@/domain/tire/tireForm';
import { PRESSURE_UNIT_LABELS } from '@/domain/units';
import { DotCodeField } from './DotCodeField';
import { PositionField } from './PositionField';
import { useTireFormContext } from './useTireFormContext';

interface TireFormProps extends Omit<
  FormScreenProps<TireFormValues, TireInput>,
  'form' | 'children'
> {
  rig: Rig;
  defaultValues: TireFormValues;
  /** The tire being edited or replaced. */
  sourceTire?: Tire;
}

export function TireForm({
  rig,
  defaultValues,
  sourceTire,
  ...screenProps
}: TireFormProps): ReactNode {
  const formContext = useTireFormContext();
  const form = useForm({
    resolver: zodResolver(createTireFormSchema(formContext, sourceTire)),
    defaultValues,
  });
  const { control } = form;

  return (
    <FormScreen form={form} {...screenProps}>
      <PositionField form={form} rig={rig} sourceTireId={sourceTire?.id} />
      <DotCodeField control={control} autoFocus={defaultValues.dotCode === ''} />
      <Columns>
        <TextField
          control={control}
          name="brand"
          label="Brand"
          placeholder="Optional"
          autoCapitalize="words"
          autoCorrect={false}
        />
        <TextField
          control={control}
          name="size"
          label="Size"
          placeholder="Optional"
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Columns>
      <Columns>
        <NumberField
          control={control}
          name="targetPressure"
          label="Target pressure"
          unit={PRESSURE_UNIT_LABELS[formContext.unit]}
        />
        <NumberField
          control={control}
          name="maxAgeYears"
          label="Age limit"
          placeholder="Optional"
          unit="years"
        />
      </Columns>
      <Hint>
        Take the cold pressure and the age limit from your rig’s placard, its manual or the tire
        maker.
      </Hint>
    </FormScreen>
  );
}
