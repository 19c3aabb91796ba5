import { useStore } from 'zustand';

import type { CollectionName, Garage } from '@/domain/garage';
import { selectGarage } from '@/lib/garageStore';
import { findById } from '@/utils/records';
import { useServices } from './useServices';

export type RecordOf<Name extends CollectionName> = Garage[Name][number];

/** Subscribes to the record with `id` in `collection`. */
export function useRecord<Name extends CollectionName>(
  collection: Name,
  id: string | null | undefined,
): RecordOf<Name> | undefined {
  return useStore(useServices().garageStore.state, (state) =>
    findById<RecordOf<Name>>(selectGarage(state)[collection], id),
  );
}
