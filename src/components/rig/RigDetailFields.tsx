import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { Columns } from '@/components/common/Columns';
import { Section } from '@/components/common/Section';
import { NumberField, TextField } from '@/components/form/fields';
import { PhotoInput } from '@/components/photo/PhotoInput';
import type { RigFormControl } from './useRigForm';

interface RigDetailFieldsProps {
  control: RigFormControl;
}

export function RigDetailFields({ control }: RigDetailFieldsProps): ReactNode {
  const { field: photoField } = useController({ control, name: 'photoUri' });

  return (
    <Section title="Details · optional">
      <Columns>
        <TextField
          control={control}
          name="make"
          label="Make"
          autoCapitalize="words"
          autoCorrect={false}
        />
        <NumberField control={control} name="year" label="Year" isInteger />
      </Columns>
      <TextField
        control={control}
        name="model"
        label="Model"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="vin"
        label="VIN"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <PhotoInput
        label="Photo"
        paths={photoField.value ? [photoField.value] : []}
        maxCount={1}
        onAdd={([photo]) => photoField.onChange(photo?.fileUri ?? null)}
        onRemove={() => photoField.onChange(null)}
      />
    </Section>
  );
}
