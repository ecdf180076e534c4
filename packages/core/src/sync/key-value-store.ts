/** Durable texts on the device. A crash may fall between any two keys, never inside one. */
export interface KeyValueStore {
  keys(): Promise<readonly string[]>;
  read(keys: readonly string[]): Promise<(string | undefined)[]>;
  /** Atomic: nothing else writes the key between the read and the write, not even another tab. */
  update(key: string, change: (current: string | undefined) => string): Promise<void>;
  remove(keys: readonly string[]): Promise<void>;
}

/** Reads JSON that the app stored itself. A missing or damaged text gives `undefined`. */
export function parseStored<Value>(text: string | undefined): Value | undefined {
  if (text === undefined) return undefined;
  try {
    return (JSON.parse(text) as Value | null) ?? undefined;
  } catch {
    return undefined;
  }
}
