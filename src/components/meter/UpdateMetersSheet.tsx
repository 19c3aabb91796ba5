import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { RadioChipsField } from '@/components/form/fields';
import { FormSheet } from '@/components/form/FormSheet';
import { createOptions } from '@/components/input/options';
import { getMeterKinds } from '@/domain/meter/rigMeters';
import { isTrailer, type Rig } from '@/domain/rig/rig';
import { useCompactLayout } from '@/hooks/useCompactLayout';
import { MeterUpdateField } from './MeterUpdateField';
import { TrailerTripCard } from './TrailerTripCard';
import { useMeterUpdateForm } from './useMeterUpdateForm';

const DISTANCE_MODE_OPTIONS = createOptions({ trip: 'Add a trip', total: 'New total' });

interface UpdateMetersSheetProps {
  rig: Rig;
}

export function UpdateMetersSheet({ rig }: UpdateMetersSheetProps): ReactNode {
  const { form, context, saveUpdate } = useMeterUpdateForm(rig);
  const { control } = form;
  const title = useCompactLayout() ? rig.name : `Update meters · ${rig.name}`;

  return (
    <FormSheet title={title} form={form} onSave={saveUpdate}>
      {isTrailer(rig) && (
        <RadioChipsField
          control={control}
          name="distanceMode"
          label="What to enter"
          isLabelHidden
          options={DISTANCE_MODE_OPTIONS}
        />
      )}
      {getMeterKinds(rig).map((meterKind) => (
        <MeterUpdateField
          key={meterKind}
          control={control}
          context={context}
          meterKind={meterKind}
        />
      ))}
      {context.trailers.map((trailer, index) => (
        <TrailerTripCard
          key={trailer.id}
          control={control}
          context={context}
          trailer={trailer}
          index={index}
        />
      ))}
      {/* Dismisses the sheet, because iOS presents a screen pushed from a sheet as another modal. */}
      <Button
        label="Past readings"
        icon="history"
        variant="link"
        isSmall
        onPress={() => router.dismissTo(`/rigs/${rig.id}/readings`)}
      />
    </FormSheet>
  );
}
