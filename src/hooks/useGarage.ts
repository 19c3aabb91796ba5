import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Garage } from '@/domain/garage';
import type { TextContext } from '@/domain/textContext';
import { type GarageStore, selectGarage } from '@/lib/garageStore';
import { useFormatter, useServices } from './useServices';

/** Subscribes to the collections named by `keys`. The result is stable until one of them changes. */
export function useGarage<Key extends keyof Garage>(...keys: Key[]): Pick<Garage, Key> {
  return useStore(
    useServices().garageStore.state,
    useShallow((state) => {
      const garage = selectGarage(state);
      return Object.fromEntries(keys.map((key) => [key, garage[key]])) as Pick<Garage, Key>;
    }),
  );
}

/** Returns `commitChange`, which rejects on a failed write. Outside a form, use `useCommitWithToast`. */
export function useCommitChange(): GarageStore['commitChange'] {
  return useServices().garageStore.commitChange;
}

export function useTextContext(): TextContext {
  const formatter = useFormatter();
  const { settings } = useGarage('settings');
  return useMemo(() => ({ formatter, settings }), [formatter, settings]);
}
