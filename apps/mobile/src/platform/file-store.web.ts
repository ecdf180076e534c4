import { createStore, del, get, keys, set } from 'idb-keyval';
import type { FileStore } from './stores';

const table = createStore('cahier-files', 'files');

export const fileStore: FileStore = {
  names: () => keys<string>(table),
  read: (name) => get<string>(name, table),
  write: (name, text) => set(name, text, table),
  remove: (name) => del(name, table),
  askToKeep() {
    if (window.isSecureContext) void navigator.storage.persist();
  },
};
