import { createStore, delMany, getMany, keys, update } from 'idb-keyval';
import type { SharedStore } from './stores';

// Not localStorage, which has no transactions between tabs and holds only 5 MB.
const table = createStore('cahier-values', 'values');
const otherTabs = new BroadcastChannel('cahier-values');

export const keyValueStore: SharedStore = {
  keys: () => keys<string>(table),
  read: (names) => getMany<string | undefined>([...names], table),
  async update(key, change) {
    await update<string>(key, change, table);
    otherTabs.postMessage([key]);
  },
  async remove(names) {
    await delMany([...names], table);
    otherTabs.postMessage(names);
  },
  onChangeElsewhere(listener) {
    const relay = (event: MessageEvent<string[]>) => listener(event.data);
    otherTabs.addEventListener('message', relay);
    return () => otherTabs.removeEventListener('message', relay);
  },
};
