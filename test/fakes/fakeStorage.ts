import type { KeyValueStorage } from '@/device/keyValueStorage';
import { FaultInjector } from './faultInjector';

const ANDROID_MAX_VALUE_BYTE_COUNT = 2 * 1024 * 1024;

/** Storage with the limits of both platforms: Android's value size and iOS's non-atomic batches. */
export class FakeStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();

  constructor(readonly faults = new FaultInjector()) {}

  async getItem(key: string): Promise<string | null> {
    await this.faults.recordCall('getItem', key);
    const value = this.values.get(key) ?? null;
    if (value !== null && Buffer.byteLength(value) > ANDROID_MAX_VALUE_BYTE_COUNT) {
      throw new Error(`Row too big to fit into CursorWindow: key "${key}".`);
    }
    return value;
  }

  async setItem(key: string, value: string): Promise<void> {
    await this.faults.recordCall('setItem', key);
    // The UTF-8 round trip corrupts a split surrogate pair, as the native bridge does.
    this.values.set(key, Buffer.from(value).toString());
  }

  async getAllKeys(): Promise<string[]> {
    await this.faults.recordCall('getAllKeys');
    return [...this.values.keys()];
  }

  multiGet(keys: readonly string[]): Promise<(readonly [string, string | null])[]> {
    return Promise.all(keys.map(async (key) => [key, await this.getItem(key)] as const));
  }

  async multiSet(entries: [string, string][]): Promise<void> {
    if (entries.length === 0) throw new Error('multiSet requires a non-empty entries array.');
    for (const [key, value] of entries) await this.setItem(key, value);
  }

  async multiRemove(keys: readonly string[]): Promise<void> {
    if (keys.length === 0) throw new Error('multiRemove requires a non-empty keys array.');
    for (const key of keys) {
      await this.faults.recordCall('removeItem', key);
      this.values.delete(key);
    }
  }
}
