import type { ReactNode } from 'react';

import { Card } from '@/components/common/Card';
import { createRigOptions, DISTANCE_UNIT_OPTIONS } from '@/components/input/options';
import { SelectRow } from '@/components/input/Select';
import { SwitchRow } from '@/components/input/SwitchRow';
import { RIG_TYPE_ICONS } from '@/constants/icons';
import { getExcerpt } from '@/domain/csv/cells/cellExcerpt';
import { listCurrencyOptions } from '@/domain/settings/currencies';
import { useGarage } from '@/hooks/useGarage';
import { findById } from '@/utils/records';
import { formatCount } from '@/utils/text';
import type { ImportStepProps } from './useCsvImport';

/** The picker is not virtualized, and a column marked as the vehicle by mistake has many values. */
const MAX_VEHICLE_OPTION_COUNT = 100;

export function ImportOptionsCard({ csvImport, draft }: ImportStepProps): ReactNode {
  const { rigs, settings } = useGarage('rigs', 'settings');
  const { updateDraft, selectVehicle } = csvImport;
  const { units, selection } = draft.preview;
  const vehicleOptions = selection.vehicleNames
    .slice(0, MAX_VEHICLE_OPTION_COUNT)
    .map((name) => ({ value: name, label: getExcerpt(name) || 'Not named' }));

  return (
    <Card>
      {vehicleOptions.length > 1 && (
        <SelectRow
          icon="car-multiple"
          label="Vehicle in the file"
          options={vehicleOptions}
          value={selection.vehicleName}
          onChange={selectVehicle}
        />
      )}
      <SelectRow
        icon={RIG_TYPE_ICONS[draft.rig.type]}
        label="Import into"
        options={createRigOptions(rigs)}
        value={draft.rig.id}
        onChange={(rigId) => updateDraft({}, findById(rigs, rigId))}
      />
      <SelectRow
        icon="map-marker-distance"
        label="Distances are in"
        options={DISTANCE_UNIT_OPTIONS}
        value={units.distanceUnit}
        onChange={(distanceUnit) => updateDraft({ distanceUnit })}
      />
      <SelectRow
        icon="cash"
        label="Costs are in"
        options={listCurrencyOptions([settings.currency, units.currency])}
        value={units.currency}
        onChange={(currency) => updateDraft({ currency })}
      />
      {selection.rowCounts.expense > 0 && (
        <SwitchRow
          icon="receipt-text-outline"
          label="Include expenses"
          hint={`${formatCount(selection.rowCounts.expense, 'row')}, such as tolls or registration`}
          value={draft.choices.includesExpenses}
          onChange={(includesExpenses) => updateDraft({ includesExpenses })}
        />
      )}
    </Card>
  );
}
