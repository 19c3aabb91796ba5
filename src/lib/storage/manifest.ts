import * as z from 'zod';

import { type Garage, garageSchema } from '@/domain/garage';
import { UserFacingError } from '@/utils/errors';

export const MANIFEST_KEY = 'manifest';
export const STORE_VERSION = 1;
export const GARAGE_KEYS = garageSchema.keyof().options;

const CHUNK_KEY_PATTERN = new RegExp(`^(?:${GARAGE_KEYS.join('|')})/(\\d+)/\\d+$`);

const manifestEntrySchema = z.object({ revision: z.int(), chunkCount: z.int().positive() });

/** Serialized, it must stay under 1,024 characters: iOS replaces only such values atomically. */
const manifestSchema = z.object({
  version: z.literal(STORE_VERSION),
  collections: z.record(garageSchema.keyof(), manifestEntrySchema),
});
export type Manifest = z.infer<typeof manifestSchema>;

export function parseManifest(text: string): Manifest {
  const manifest = z.looseObject({ version: z.int() }).parse(JSON.parse(text));
  if (manifest.version > STORE_VERSION) {
    throw new UserFacingError(
      'These records were saved by a newer version of Chockbook. Update the app to open them.',
    );
  }
  return manifestSchema.parse(manifest);
}

export function getChunkKey(garageKey: keyof Garage, revision: number, chunkIndex: number): string {
  return `${garageKey}/${revision}/${chunkIndex}`;
}

export function listChunkKeys(manifest: Manifest, garageKey: keyof Garage): string[] {
  const { revision, chunkCount } = manifest.collections[garageKey];
  return Array.from({ length: chunkCount }, (_, index) => getChunkKey(garageKey, revision, index));
}

/** Returns the chunk keys among `storedKeys` that `manifest` does not refer to. */
export function listSupersededKeys(manifest: Manifest, storedKeys: readonly string[]): string[] {
  const currentKeys = new Set(GARAGE_KEYS.flatMap((key) => listChunkKeys(manifest, key)));
  return storedKeys.filter((key) => CHUNK_KEY_PATTERN.test(key) && !currentKeys.has(key));
}

/** Returns a revision above every one in `storedKeys`, so that a save overwrites no chunk. */
export function getUnusedRevision(storedKeys: readonly string[]): number {
  const revisions = storedKeys.map((key) => Number(CHUNK_KEY_PATTERN.exec(key)?.[1] ?? 0));
  return Math.max(0, ...revisions) + 1;
}
