import type { Cursor } from '../api/sync.ts';
import { listRecords, mergeInto, pathOf } from '../study/merge.ts';
import { NO_RECORDS, type Records, type StudyRecord } from '../study/records.ts';
import { type KeyValueStore, parseStored } from './key-value-store.ts';
import type { PendingWrite } from './pending-write.ts';
import type { ClockReading } from './server-time.ts';

/** Android cannot read back a value over 2 MB, and a save should not rewrite years of history. */
const SHARDS = 64;

/** Where the device stands with the server. */
export interface SyncPoint {
  cursor: Cursor;
  reading?: ClockReading;
}

/** What one key holds. No value means that the key is gone. */
export type Stored =
  | { kind: 'records'; value: StudyRecord[] }
  | { kind: 'queue'; id: string; value?: PendingWrite }
  | { kind: 'last-item'; value?: PendingWrite }
  | { kind: 'sync-point'; value?: SyncPoint };

export function recordsIn(entries: readonly Stored[]): StudyRecord[] {
  return entries.flatMap((entry) => (entry.kind === 'records' ? entry.value : []));
}

function shardOf(record: StudyRecord): number {
  let hash = 0;
  for (const character of pathOf(record)) hash = (hash * 31 + character.charCodeAt(0)) % 65_521;
  return hash % SHARDS;
}

/**
 * One student's study data under `study/<owner>/`. Each pending write has a key of its own, and records are only
 * ever merged into their shard, so two tabs cannot overwrite each other.
 */
export class StudyStorage {
  private readonly store: KeyValueStore;
  private readonly prefix: string;

  constructor(store: KeyValueStore, owner: string) {
    this.store = store;
    this.prefix = `study/${owner}/`;
  }

  async keys(kind: Stored['kind'] | '' = ''): Promise<string[]> {
    return (await this.store.keys()).filter((key) => key.startsWith(this.prefix + kind));
  }

  /** Other owners' keys are ignored. */
  async read(anyKeys: readonly string[]): Promise<Stored[]> {
    const keys = anyKeys.filter((key) => key.startsWith(this.prefix));
    const texts = keys.length > 0 ? await this.store.read(keys) : [];
    const damagedShards: string[] = [];
    const entries = keys.map((key, index): Stored => {
      const [kind, id] = key.slice(this.prefix.length).split('/');
      const value = parseStored(texts[index]);
      if (kind !== 'records') return { kind, id, value } as Stored;
      if (!value && texts[index] !== undefined) damagedShards.push(key);
      return { kind, value: value ? listRecords(value as Records) : [] };
    });
    if (damagedShards.length === 0) return entries;
    // With no cursor, the next sync pulls everything, and so brings back what those shards held.
    await this.clear('sync-point');
    await this.remove(damagedShards);
    return [...entries, { kind: 'sync-point' }];
  }

  async readRecords(keys: readonly string[]): Promise<StudyRecord[]> {
    return recordsIn(await this.read(keys));
  }

  async mergeRecords(records: readonly StudyRecord[]): Promise<void> {
    const byShard = new Map<number, StudyRecord[]>();
    for (const record of records) {
      const shard = shardOf(record);
      byShard.set(shard, [...(byShard.get(shard) ?? []), record]);
    }
    for (const [shard, incoming] of byShard) {
      await this.store.update(`${this.prefix}records/${shard}`, (text) =>
        JSON.stringify(mergeInto(parseStored<Records>(text) ?? NO_RECORDS, incoming)),
      );
    }
  }

  putWrite(write: PendingWrite): Promise<void> {
    return this.put(`queue/${write.id}`, write);
  }

  removeWrites(ids: readonly string[]): Promise<void> {
    return this.remove(ids.map((id) => `${this.prefix}queue/${id}`));
  }

  putLastItem(write: PendingWrite): Promise<void> {
    return this.put('last-item', write);
  }

  /** Leaves alone a newer one, which another tab may have stored meanwhile. */
  removeLastItem(id: string): Promise<void> {
    return this.store.update(`${this.prefix}last-item`, (text = 'null') =>
      parseStored<PendingWrite>(text)?.id === id ? 'null' : text,
    );
  }

  putSyncPoint(point: SyncPoint): Promise<void> {
    return this.put('sync-point', point);
  }

  /** In the order given. A sync point must go before the records that it vouches for. */
  async clear(...kinds: Stored['kind'][]): Promise<void> {
    for (const kind of kinds) await this.remove(await this.keys(kind));
  }

  async remove(keys: readonly string[]): Promise<void> {
    if (keys.length > 0) await this.store.remove(keys);
  }

  private put(name: string, value: unknown): Promise<void> {
    return this.store.update(this.prefix + name, () => JSON.stringify(value));
  }
}
