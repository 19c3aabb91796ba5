import { Mutex } from 'async-mutex';

import type { DeviceAdapters } from '@/device/deviceAdapters';
import { COLLECTION_NAMES } from '@/domain/garage';
import type { Commit, GarageStore } from '@/lib/garageStore';
import { logError } from '@/utils/errors';
import { combineSubscriptions, type Unsubscribe } from '@/utils/subscriptions';
import { hasSnapshot, writeSnapshot } from './snapshotFile';

function hasDeletion({ previous, next }: Commit): boolean {
  return COLLECTION_NAMES.some((name) => {
    // Records are only appended, so any deletion moves or removes the one that was last.
    const lastIndex = previous[name].length - 1;
    return previous[name][lastIndex]?.id !== next[name][lastIndex]?.id;
  });
}

/**
 * Rewrites the snapshot after a deletion or an import, and when the app leaves the foreground with
 * changes. A failed write is retried at the next of these events.
 */
export function startSnapshotUpdates(
  { files, clock, lifecycle }: Pick<DeviceAdapters, 'files' | 'clock' | 'lifecycle'>,
  garageStore: GarageStore,
): Unsubscribe {
  const mutex = new Mutex();
  let hasChanges = false;

  async function updateSnapshot(): Promise<void> {
    const state = garageStore.state.getState();
    if (state.status !== 'loaded') return;
    const { garage } = state;
    const needsWrite = hasChanges || (garage.rigs.length > 0 && !(await hasSnapshot(files)));
    if (!needsWrite) return;
    await writeSnapshot(files, garage, clock.getNow());
    hasChanges = garageStore.getGarage() !== garage;
  }

  function queueUpdate(): void {
    mutex.runExclusive(updateSnapshot).catch(logError);
  }

  function handleCommit(commit: Commit): void {
    hasChanges = true;
    if (commit.origin === 'import' || hasDeletion(commit)) queueUpdate();
  }

  return combineSubscriptions([
    lifecycle.addListener('background', queueUpdate),
    garageStore.addCommitListener(handleCommit),
  ]);
}
