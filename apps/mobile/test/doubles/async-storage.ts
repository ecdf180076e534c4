// AsyncStorage with the limits that it documents for Android.

const TOTAL_BYTES = 6 * 1024 * 1024;
const READABLE_BYTES = 2 * 1024 * 1024;

export const asyncStorage = {
  texts: new Map<string, string>(),
  capacityBytes: TOTAL_BYTES,
  reset() {
    this.texts.clear();
    this.capacityBytes = TOTAL_BYTES;
  },
};

function read(key: string): string | null {
  const text = asyncStorage.texts.get(key) ?? null;
  if (text && Buffer.byteLength(text) > READABLE_BYTES) throw new Error('Row too big to fit into CursorWindow');
  return text;
}

export default {
  getAllKeys: async () => [...asyncStorage.texts.keys()],
  getItem: async (key: string) => read(key),
  multiGet: async (keys: string[]) => keys.map((key) => [key, read(key)]),
  async setItem(key: string, text: string) {
    const entries = [...new Map(asyncStorage.texts).set(key, text)].flat();
    const bytes = entries.reduce((sum, entry) => sum + Buffer.byteLength(entry), 0);
    if (bytes > asyncStorage.capacityBytes) throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    asyncStorage.texts.set(key, text);
  },
  async multiRemove(keys: string[]) {
    for (const key of keys) asyncStorage.texts.delete(key);
  },
};
