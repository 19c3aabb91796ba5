import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Unsubscribe } from '@/device/appLifecycle';
import type { DeviceAdapters } from '@/device/deviceAdapters';
import { createEmptyGarage, type Garage, type GarageChange } from '@/domain/garage';
import { createDefaultSettings } from '@/domain/settings/settings';
import { validateChange } from '@/domain/validateChange';
import { createGarageStorage } from './storage/garageStorage';

export type GarageState =
  | { status: 'loading' }
  | { status: 'failed'; error: unknown }
  | { status: 'loaded'; garage: Garage };

/** An `import` brings existing records in from a file, so it triggers no meter notification. */
export type CommitOrigin = 'edit' | 'import';

export interface Commit {
  previous: Garage;
  next: Garage;
  origin: CommitOrigin;
}

export interface GarageStore {
  state: StoreApi<GarageState>;
  /** Never rejects: a failure becomes the `failed` state. */
  loadGarage(): Promise<void>;
  getGarage(): Garage;
  /** Applies and stores `change`, then publishes it. On rejection the state is unchanged. */
  commitChange(change: GarageChange, origin?: CommitOrigin): Promise<void>;
  addCommitListener(listener: (commit: Commit) => void): Unsubscribe;
}

export function selectGarage(state: GarageState): Garage {
  if (state.status !== 'loaded') {
    throw new Error(`Expected garage status "loaded", received "${state.status}".`);
  }
  return state.garage;
}

export function createGarageStore({
  storage,
  locale,
}: Pick<DeviceAdapters, 'storage' | 'locale'>): GarageStore {
  const garageStorage = createGarageStorage(storage);
  const state = createStore<GarageState>(() => ({ status: 'loading' }));
  const commitListeners = new Set<(commit: Commit) => void>();
  const mutex = new Mutex();

  const getGarage = (): Garage => selectGarage(state.getState());

  async function loadGarage(): Promise<void> {
    try {
      const garage =
        (await garageStorage.loadGarage()) ?? createEmptyGarage(createDefaultSettings(locale));
      state.setState({ status: 'loaded', garage }, true);
    } catch (error) {
      state.setState({ status: 'failed', error }, true);
    }
  }

  async function commitChange(change: GarageChange, origin: CommitOrigin): Promise<void> {
    const previous = getGarage();
    const next = change(previous);
    validateChange(previous, next);
    await garageStorage.saveGarage(next);
    state.setState({ status: 'loaded', garage: next }, true);
    commitListeners.forEach((listener) => listener({ previous, next, origin }));
  }

  return {
    state,
    getGarage,
    loadGarage: () => mutex.runExclusive(loadGarage),
    commitChange: (change, origin = 'edit') =>
      mutex.runExclusive(() => commitChange(change, origin)),
    addCommitListener(listener) {
      commitListeners.add(listener);
      return () => commitListeners.delete(listener);
    },
  };
}
