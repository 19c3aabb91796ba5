import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { NumberField } from '@/components/form/fields';
import type { MeterKind } from '@/domain/meter/meterReading';
import { getMeterLabel, getMeterUnit } from '@/domain/meter/meterText';
import type { MeterUpdateContext } from '@/domain/meter/meterUpdate';
import {
  describeLastReading,
  describeMeterChange,
  describeTripTotal,
} from '@/domain/meter/meterUpdateText';
import { useCompactLayout } from '@/hooks/useCompactLayout';
import { useToday } from '@/hooks/useToday';
import { joinParts } from '@/utils/text';
import type { MeterUpdateControl } from './useMeterUpdateForm';

interface MeterUpdateFieldProps {
  control: MeterUpdateControl;
  context: MeterUpdateContext;
  meterKind: MeterKind;
}

export function MeterUpdateField({
  control,
  context,
  meterKind,
}: MeterUpdateFieldProps): ReactNode {
  const [text, distanceMode] = useWatch({ control, name: [meterKind, 'distanceMode'] });
  const today = useToday();
  const isCompact = useCompactLayout();

  const { rig } = context;
  const isTrip = meterKind === 'odometer' && distanceMode === 'trip';
  const meterLabel = getMeterLabel(rig, meterKind);
  const unit = getMeterUnit(rig, meterKind);
  const preview = isTrip
    ? describeTripTotal(context, rig, text)
    : describeMeterChange(context, meterKind, text);
  const isPreviewBelow = isTrip || isCompact;

  return (
    <NumberField
      control={control}
      name={meterKind}
      label={joinParts([meterLabel, describeLastReading(context, rig, meterKind, today)])}
      aria-label={isTrip ? 'Trip distance' : meterLabel}
      placeholder={isTrip ? 'This trip' : undefined}
      unit={isPreviewBelow ? unit : (preview ?? unit)}
      hint={isPreviewBelow ? preview : undefined}
      textVariant={isCompact ? 'title' : 'figure'}
      autoFocus={meterKind === 'odometer'}
    />
  );
}
