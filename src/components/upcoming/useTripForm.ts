import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import { type Control, useForm, useWatch } from 'react-hook-form';

import {
  createTripFormSchema,
  parseTrip,
  type Trip,
  type TripFormValues,
} from '@/domain/trip/trip';
import { useGarage } from '@/hooks/useGarage';
import { useAdapters } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';

export type TripFormControl = Control<TripFormValues, unknown, Trip>;

export function useTripForm(): { control: TripFormControl; trip: Trip } {
  const { locale } = useAdapters();
  const { rigs } = useGarage('rigs');
  const today = useToday();

  const schema = useMemo(() => createTripFormSchema(locale, today), [locale, today]);
  const { control } = useForm<TripFormValues, unknown, Trip>({
    mode: 'onChange',
    resolver: zodResolver(schema),
    defaultValues: {
      rigIds: rigs.map((rig) => rig.id),
      returnDate: null,
      distance: '',
      genHours: '',
    },
  });
  const trip = useWatch({ control, compute: (values) => parseTrip(schema, values) });
  return { control, trip };
}
