import { type ReactNode, useState } from 'react';

import { Columns } from '@/components/common/Columns';
import { NumberField, SelectField } from '@/components/form/fields';
import { listCurrencyOptions } from '@/domain/settings/currencies';
import { useGarage } from '@/hooks/useGarage';
import type { ServiceForm } from './useServiceForm';

interface CostFieldsProps {
  form: ServiceForm;
}

export function CostFields({ form }: CostFieldsProps): ReactNode {
  const { settings } = useGarage('settings');
  const [initialCurrency] = useState(() => form.getValues('currency'));
  const currencyOptions = listCurrencyOptions([settings.currency, initialCurrency]);

  return (
    <Columns>
      <NumberField control={form.control} name="cost" label="Cost" />
      <SelectField
        control={form.control}
        name="currency"
        label="Currency"
        options={currencyOptions}
      />
    </Columns>
  );
}
