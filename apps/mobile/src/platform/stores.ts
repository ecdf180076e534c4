import type { KeyValueStore } from '@cahier/core/sync/key-value-store';

/** For what is small and precious: progress, the queue, indexes. */
export interface SharedStore extends KeyValueStore {
  /** Tells which keys another browser tab has changed. */
  onChangeElsewhere(listener: (keys: string[]) => void): () => void;
}

/** For what is bulky, so that it cannot crowd out progress. Names are made of letters, digits, `_` and `-`. */
export interface FileStore {
  names(): Promise<string[]>;
  read(name: string): Promise<string | undefined>;
  /** If it fails or is interrupted, the earlier text stays whole. */
  write(name: string, text: string): Promise<void>;
  remove(name: string): Promise<void>;
  /** Asks the system not to evict the app's data when it runs short of room. */
  askToKeep(): void;
}

export interface TokenStore {
  read(): Promise<string | undefined>;
  write(token: string): Promise<void>;
  remove(): Promise<void>;
}
