import type * as z from 'zod';

import type { KeyValueStorage } from '@/device/keyValueStorage';
import { logError } from '@/utils/errors';

/** A small JSON value outside the garage: device state that the app can rebuild or do without. */
export interface StoredValue<Value> {
  /** Resolves to `null` if the value is absent or unreadable. */
  readValue(): Promise<Value | null>;
  writeValue(value: Value): Promise<void>;
  deleteValue(): Promise<void>;
}

export function createStoredValue<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Value>,
): StoredValue<Value> {
  return {
    async readValue() {
      try {
        const text = await storage.getItem(key);
        return text === null ? null : schema.parse(JSON.parse(text));
      } catch (error) {
        logError(error);
        return null;
      }
    },
    writeValue: (value) => storage.setItem(key, JSON.stringify(value)),
    deleteValue: () => storage.multiRemove([key]),
  };
}
