import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DeviceAdapters } from '@/device/deviceAdapters';
import type { Backup } from '@/domain/backup/backup';
import { createEmptyGarage, type Garage, type GarageChange } from '@/domain/garage';
import { createDefaultSettings } from '@/domain/settings/settings';
import { validateChange } from '@/domain/validateChange';
import type { Unsubscribe } from '@/utils/subscriptions';
import { hasSnapshot, readSnapshot } from './recovery/snapshotFile';
import { createGarageStorage } from './storage/garageStorage';

type GarageState =
  | { status: 'loading' }
  | { status: 'failed'; error: unknown; snapshot: Backup | null }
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
  /** In the `failed` state, overwrites the store with the snapshot, or else with an empty garage. */
  recoverGarage(): Promise<void>;
  getGarage(): Garage;
  /** Applies and stores `change`, then publishes it. On rejection the state is unchanged. */
  commitChange(change: GarageChange, origin?: CommitOrigin): Promise<void>;
  /** Resolves once no commit is running. */
  waitForCommits(): Promise<void>;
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
  files,
  locale,
}: Pick<DeviceAdapters, 'storage' | 'files' | 'locale'>): GarageStore {
  const garageStorage = createGarageStorage(storage);
  const state = createStore<GarageState>(() => ({ status: 'loading' }));
  const commitListeners = new Set<(commit: Commit) => void>();
  const mutex = new Mutex();

  const getGarage = (): Garage => selectGarage(state.getState());
  const createInitialGarage = (): Garage => createEmptyGarage(createDefaultSettings(locale));

  async function loadGarage(): Promise<void> {
    try {
      const garage = await garageStorage.loadGarage();
      // Both platforms can report a damaged store as an empty one.
      if (!garage && (await hasSnapshot(files))) {
        throw new Error('The store has no manifest, but a snapshot exists.');
      }
      state.setState({ status: 'loaded', garage: garage ?? createInitialGarage() }, true);
    } catch (error) {
      const snapshot = await readSnapshot(files).catch(() => null);
      state.setState({ status: 'failed', error, snapshot }, true);
    }
  }

  async function applyCommit(commit: Commit): Promise<void> {
    await garageStorage.saveGarage(commit.next);
    state.setState({ status: 'loaded', garage: commit.next }, true);
    commitListeners.forEach((listener) => listener(commit));
  }

  async function commitChange(change: GarageChange, origin: CommitOrigin): Promise<void> {
    const previous = getGarage();
    const next = change(previous);
    validateChange(previous, next);
    await applyCommit({ previous, next, origin });
  }

  async function recoverGarage(): Promise<void> {
    const currentState = state.getState();
    // A retry that was queued earlier may have loaded the store.
    if (currentState.status !== 'failed') return;
    const previous = createInitialGarage();
    const next = currentState.snapshot?.garage ?? previous;
    await applyCommit({ previous, next, origin: 'import' });
  }

  return {
    state,
    getGarage,
    loadGarage: () => mutex.runExclusive(loadGarage),
    recoverGarage: () => mutex.runExclusive(recoverGarage),
    commitChange: (change, origin = 'edit') =>
      mutex.runExclusive(() => commitChange(change, origin)),
    waitForCommits: () => mutex.waitForUnlock(),
    addCommitListener(listener) {
      commitListeners.add(listener);
      return () => commitListeners.delete(listener);
    },
  };
}
