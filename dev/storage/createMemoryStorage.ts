import type { SettingsStorage } from '@/src/settings/persistence';

export interface MemoryStorage extends SettingsStorage {
  items: Map<string, string>;
  /** Makes `getItem` and `setItem` reject. */
  isFailing: boolean;
}

/** `record` is stored as JSON under the key "settings". */
export function createMemoryStorage(record?: unknown): MemoryStorage {
  function throwIfFailing(): void {
    if (storage.isFailing) {
      throw new Error('isFailing is set');
    }
  }

  const storage: MemoryStorage = {
    items: new Map(record === undefined ? [] : [['settings', JSON.stringify(record)]]),
    isFailing: false,
    getItem: async (key) => {
      throwIfFailing();
      return storage.items.get(key) ?? null;
    },
    setItem: async (key, value) => {
      throwIfFailing();
      storage.items.set(key, value);
    },
  };
  return storage;
}
