import { parseStored } from '@cahier/core/sync/key-value-store';
import { keyValueStore } from '../platform/key-value-store';
import { tokenStore } from '../platform/token-store';

/** Covers every key and the shape of its value. To change one, raise this and migrate in `prepareStorage`. */
const STORAGE_FORMAT = 1;

export async function readValue<Value>(key: string): Promise<Value | undefined> {
  const [text] = await keyValueStore.read([key]);
  return parseStored<Value>(text);
}

export function writeValue(key: string, value: unknown): Promise<void> {
  return keyValueStore.update(key, () => JSON.stringify(value));
}

export async function prepareStorage(): Promise<void> {
  const format = await readValue<number>('format');
  if (format === undefined) {
    // The iOS keychain outlives an uninstall.
    await tokenStore.remove();
    await writeValue('format', STORAGE_FORMAT);
  } else if (format > STORAGE_FORMAT) {
    throw new Error('This device holds data from a newer version of the app.');
  }
}
