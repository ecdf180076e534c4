import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

type KeptState<State> = UseBoundStore<StoreApi<State>> & {
  /** Waits for what was kept to be read back. */
  read: () => Promise<State>;
};

/** A stand-in's state. It outlives a reload, as that of the system it stands for does. */
export function createKeptState<State extends object>(name: string, initial: State): KeptState<State> {
  const storage = createJSONStorage<State>(() => AsyncStorage);
  const store = create(persist(() => initial, { name: `dev/${name}`, storage, skipHydration: true }));
  const restored = Promise.resolve(store.persist.rehydrate());
  return Object.assign(store, { read: () => restored.then(store.getState) });
}
