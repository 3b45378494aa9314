import type { Storage } from '../../src/services/storage/Storage';

/** The largest value that Android's AsyncStorage can read back. */
const MAX_READABLE_BYTES = 2 * 1024 * 1024;

export class MemoryStorage implements Storage {
  readonly values: Map<string, string>;
  /** Makes `set` reject, as on a full disk. */
  isFull = false;
  readonly unreadableKeys = new Set<string>();
  readonly writtenKeys: string[] = [];

  constructor(initialValues: Record<string, string> = {}) {
    this.values = new Map(Object.entries(initialValues));
  }

  async get(key: string) {
    const value = this.values.get(key) ?? null;
    if (this.unreadableKeys.has(key)) throw new Error(`key "${key}" is unreadable`);
    if (value !== null && new Blob([value]).size > MAX_READABLE_BYTES) {
      throw new Error(`value of key "${key}" exceeds ${MAX_READABLE_BYTES} bytes`);
    }
    return value;
  }

  async set(key: string, value: string) {
    if (this.isFull) throw new Error(`storage is full, cannot write key "${key}"`);
    this.writtenKeys.push(key);
    this.values.set(key, value);
  }

  async remove(key: string) {
    this.values.delete(key);
  }
}
