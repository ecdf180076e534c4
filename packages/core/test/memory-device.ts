import type { KeyValueStore } from '../src/sync/key-value-store.ts';
import { type Host, Replica } from '../src/sync/replica.ts';

export class Crash extends Error {}

let ids = 0;

/** A device whose storage is a map. Each `launch` starts the real device logic afresh from what is stored. */
export function createMemoryDevice(now: () => number) {
  const texts = new Map<string, string>();
  let writesLeft = Infinity;
  function spendWrite() {
    if (writesLeft-- <= 0) throw new Crash();
  }
  const store: KeyValueStore = {
    keys: async () => [...texts.keys()],
    read: async (keys) => keys.map((key) => texts.get(key)),
    async update(key, change) {
      spendWrite();
      texts.set(key, change(texts.get(key)));
    },
    async remove(keys) {
      for (const key of keys) {
        spendWrite();
        texts.delete(key);
      }
    },
  };
  const host: Host = { store, now, utcOffsetMinutes: () => 60, newId: () => `write-${++ids}` };
  return {
    texts,
    store,
    /** The storage takes this many more writes, then fails until the next launch. */
    crashAfter(writes: number) {
      writesLeft = writes;
    },
    async launch(owner = 'lea') {
      writesLeft = Infinity;
      const replica = new Replica(host, owner);
      await replica.load();
      return replica;
    },
  };
}
