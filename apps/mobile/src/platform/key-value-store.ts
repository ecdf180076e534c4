import { takeTurns } from '@cahier/core/sync/in-turn';
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { SharedStore } from './stores';

const inTurn = takeTurns();

export const keyValueStore: SharedStore = {
  keys: () => inTurn(() => AsyncStorage.getAllKeys()),
  async read(keys) {
    const texts = new Map(await AsyncStorage.multiGet(keys));
    return keys.map((key) => texts.get(key) ?? undefined);
  },
  update: (key, change) =>
    inTurn(async () => AsyncStorage.setItem(key, change((await AsyncStorage.getItem(key)) ?? undefined))),
  remove: (keys) => inTurn(() => AsyncStorage.multiRemove(keys)),
  // A phone runs one copy of the app.
  onChangeElsewhere: () => () => undefined,
};
