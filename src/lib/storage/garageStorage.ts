import * as z from 'zod';

import type { KeyValueStorage } from '@/device/keyValueStorage';
import { type Garage, garageSchema } from '@/domain/garage';
import { logError } from '@/utils/errors';
import { splitIntoChunks } from './chunks';
import {
  GARAGE_KEYS,
  getChunkKey,
  getUnusedRevision,
  listChunkKeys,
  listSupersededKeys,
  type Manifest,
  MANIFEST_KEY,
  parseManifest,
  STORE_VERSION,
} from './manifest';

/** Persists a garage atomically. Calls must not overlap. */
interface GarageStorage {
  /** Resolves to `null` if there is no manifest. Rejects, without writing, on unreadable data. */
  loadGarage(): Promise<Garage | null>;
  /** Writes the collections of `garage` that differ, by identity, from the stored ones. */
  saveGarage(garage: Garage): Promise<void>;
}

export function createGarageStorage(storage: KeyValueStorage): GarageStorage {
  let stored: { garage: Garage; manifest: Manifest } | null = null;

  async function readCollection(manifest: Manifest, garageKey: keyof Garage): Promise<unknown> {
    const chunkKeys = listChunkKeys(manifest, garageKey);
    const chunksByKey = new Map(await storage.multiGet(chunkKeys));
    const chunks = chunkKeys.map((chunkKey) => {
      const chunk = chunksByKey.get(chunkKey);
      if (!chunk) throw new Error(`Storage key "${chunkKey}" is in the manifest but has no value.`);
      return chunk;
    });
    return JSON.parse(chunks.join(''));
  }

  async function loadGarage(): Promise<Garage | null> {
    const manifestText = await storage.getItem(MANIFEST_KEY);
    if (manifestText === null) return null;
    const manifest = parseManifest(manifestText);
    const entries = await Promise.all(
      GARAGE_KEYS.map(async (key) => [key, await readCollection(manifest, key)]),
    );
    stored = { garage: z.compile(garageSchema).parse(Object.fromEntries(entries)), manifest };
    return stored.garage;
  }

  /** Writes the changed collections under `revision` and returns the manifest that refers to them. */
  async function writeCollections(garage: Garage, revision: number): Promise<Manifest> {
    const collections = { ...stored?.manifest.collections } as Manifest['collections'];
    const entries: [string, string][] = [];
    for (const key of GARAGE_KEYS) {
      if (garage[key] === stored?.garage[key]) continue;
      const chunks = splitIntoChunks(JSON.stringify(garage[key]));
      chunks.forEach((chunk, index) => entries.push([getChunkKey(key, revision, index), chunk]));
      collections[key] = { revision, chunkCount: chunks.length };
    }
    // AsyncStorage rejects an empty list.
    if (entries.length > 0) await storage.multiSet(entries);
    return { version: STORE_VERSION, collections };
  }

  async function commitManifest(manifest: Manifest): Promise<void> {
    try {
      await storage.setItem(MANIFEST_KEY, JSON.stringify(manifest));
    } catch (error) {
      // iOS keeps the value of a failed write in memory and persists it with the next write.
      const rollback = stored
        ? storage.setItem(MANIFEST_KEY, JSON.stringify(stored.manifest))
        : storage.multiRemove([MANIFEST_KEY]);
      await rollback.catch(logError);
      throw error;
    }
  }

  async function saveGarage(garage: Garage): Promise<void> {
    const storedKeys = await storage.getAllKeys();
    const manifest = await writeCollections(garage, getUnusedRevision(storedKeys));
    await commitManifest(manifest);
    stored = { garage, manifest };

    const supersededKeys = listSupersededKeys(manifest, storedKeys);
    if (supersededKeys.length > 0) await storage.multiRemove(supersededKeys).catch(logError);
  }

  return { loadGarage, saveGarage };
}
