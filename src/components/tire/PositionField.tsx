import type { ReactNode } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { ScrollView } from 'react-native';

import { WrapRow } from '@/components/common/WrapRow';
import { TextField } from '@/components/form/fields';
import { Chip } from '@/components/input/Chip';
import type { Rig } from '@/domain/rig/rig';
import { listInstalledTires } from '@/domain/tire/rigTires';
import type { TireFormValues, TireInput } from '@/domain/tire/tireForm';
import { isPositionOccupied, suggestPositions } from '@/domain/tire/tirePositions';
import { useGarage } from '@/hooks/useGarage';

interface PositionFieldProps {
  form: UseFormReturn<TireFormValues, unknown, TireInput>;
  rig: Rig;
  /** The tire being edited or replaced, whose position counts as unoccupied. */
  sourceTireId?: string;
}

/** An occupied position is not an error, because rotating tires passes through that state. */
const OCCUPIED_HINT = 'Another tire is also in this position.';
const SCROLL_STYLE = { flexGrow: 0 };

export function PositionField({ form, rig, sourceTireId }: PositionFieldProps): ReactNode {
  const { tires } = useGarage('tires');
  const position = useWatch({ control: form.control, name: 'position' });
  const otherTires = listInstalledTires(tires, rig.id).filter((tire) => tire.id !== sourceTireId);

  return (
    <>
      <TextField
        control={form.control}
        name="position"
        label="Position"
        hint={isPositionOccupied(position, otherTires) ? OCCUPIED_HINT : undefined}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={SCROLL_STYLE}
      >
        <WrapRow role="radiogroup" aria-label="Suggested positions">
          {suggestPositions(rig, otherTires).map((suggestion) => (
            <Chip
              key={suggestion}
              role="radio"
              label={suggestion}
              isSelected={suggestion === position}
              onPress={() =>
                form.setValue('position', suggestion, { shouldDirty: true, shouldValidate: true })
              }
            />
          ))}
        </WrapRow>
      </ScrollView>
    </>
  );
}
