// expo-secure-store with its documented limits on keys and on the size of values.

const LARGEST_VALUE_BYTES = 2048;

export const keychain = new Map<string, string>();

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

function checked(key: string): string {
  if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore');
  return key;
}

export const getItemAsync = async (key: string) => keychain.get(checked(key)) ?? null;

export async function setItemAsync(key: string, value: string) {
  if (Buffer.byteLength(value) > LARGEST_VALUE_BYTES) throw new Error('The value is too large');
  keychain.set(checked(key), value);
}

export async function deleteItemAsync(key: string) {
  keychain.delete(checked(key));
}
