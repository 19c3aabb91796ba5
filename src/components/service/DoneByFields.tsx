import { type ReactNode, useMemo } from 'react';
import { useWatch } from 'react-hook-form';

import { RadioChipsField, TextField } from '@/components/form/fields';
import { Chip } from '@/components/input/Chip';
import { createOptions } from '@/components/input/options';
import { listShops, suggestShops } from '@/domain/service/serviceSuggestions';
import { DONE_BY_LABELS } from '@/domain/service/serviceText';
import { useGarage } from '@/hooks/useGarage';
import { FieldWithSuggestions } from './FieldWithSuggestions';
import type { ServiceForm } from './useServiceForm';

const DONE_BY_OPTIONS = createOptions(DONE_BY_LABELS);

interface DoneByFieldsProps {
  form: ServiceForm;
}

function ShopField({ form }: DoneByFieldsProps): ReactNode {
  const { serviceEntries } = useGarage('serviceEntries');
  const shops = useMemo(() => listShops(serviceEntries), [serviceEntries]);
  const typedText = useWatch({ control: form.control, name: 'shop' });

  return (
    <FieldWithSuggestions
      field={
        <TextField control={form.control} name="shop" label="Shop name" autoCapitalize="words" />
      }
    >
      {suggestShops(shops, typedText).map((shop) => (
        <Chip
          key={shop}
          icon="history"
          label={shop}
          onPress={() => form.setValue('shop', shop, { shouldDirty: true })}
        />
      ))}
    </FieldWithSuggestions>
  );
}

export function DoneByFields({ form }: DoneByFieldsProps): ReactNode {
  const doneBy = useWatch({ control: form.control, name: 'doneBy' });
  return (
    <>
      <RadioChipsField
        control={form.control}
        name="doneBy"
        label="Done by"
        options={DONE_BY_OPTIONS}
      />
      {doneBy === 'shop' && <ShopField form={form} />}
    </>
  );
}
