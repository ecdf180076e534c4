import { type Change, recordsOf } from '../study/changes.ts';
import { type Day, localDay } from '../study/days.ts';
import { mergeInto } from '../study/merge.ts';
import { NO_RECORDS, type Records, type StudyRecord } from '../study/records.ts';
import { takeTurns } from './in-turn.ts';
import type { KeyValueStore } from './key-value-store.ts';
import { isRefused, type PendingWrite } from './pending-write.ts';
import { correctedTime } from './server-time.ts';
import { recordsIn, type Stored, StudyStorage, type SyncPoint } from './study-storage.ts';

/** The owner of whatever is done on a device while nobody is signed in. */
export const GUEST = 'guest';

/** All that a replica needs from the device that it runs on. */
export interface Host {
  store: KeyValueStore;
  now: () => number;
  utcOffsetMinutes: (timeMs: number) => number;
  newId: () => string;
}

export interface ReplicaState {
  /** What the student sees: the server's records with the pending writes merged on top. */
  records: Records;
  /** Oldest first. */
  queue: readonly PendingWrite[];
  syncPoint?: SyncPoint;
}

/**
 * One student's records on one device. Memory changes only after storage has, so whatever a screen shows survives
 * a crash. Pending writes stay apart from the server's records, so that what the server corrects is corrected here.
 */
export class Replica {
  state: ReplicaState = { records: NO_RECORDS, queue: [] };
  readonly host: Host;
  readonly owner: string;
  private readonly onChange?: (state: ReplicaState) => void;
  private readonly inTurn = takeTurns();
  private readonly storage: StudyStorage;
  private readonly writes = new Map<string, PendingWrite>();
  private settled = NO_RECORDS;
  private lastItem?: PendingWrite;

  constructor(host: Host, owner: string, onChange?: (state: ReplicaState) => void) {
    this.host = host;
    this.owner = owner;
    this.onChange = onChange;
    this.storage = new StudyStorage(host.store, owner);
  }

  /** Reads everything, or only the keys that another tab has changed. */
  load(keys?: readonly string[]): Promise<void> {
    return this.inTurn(async () => this.apply(await this.storage.read(keys ?? (await this.storage.keys()))));
  }

  now(): number {
    return correctedTime(this.host.now(), this.state.syncPoint?.reading);
  }

  today(): Day {
    const now = this.now();
    return localDay(now, this.host.utcOffsetMinutes(now));
  }

  /** Stores one action as one write. If it rejects, nothing is shown as done. */
  save(changes: readonly Change[]): Promise<void> {
    return this.inTurn(() => this.add(this.stamp(changes)));
  }

  /** Opening an item is not work to be counted or queued: only the latest is kept, beside the queue. */
  rememberItem(itemId: string): Promise<void> {
    return this.inTurn(async () => {
      const payload = this.stamp([{ type: 'setSetting', name: 'lastItemId', value: itemId }]);
      if (this.owner === GUEST) return this.add(payload);
      const write: PendingWrite = { id: this.host.newId(), entity: 'settings', payload, createdAt: this.now() };
      await this.storage.putLastItem(write);
      this.apply([{ kind: 'last-item', value: write }]);
    });
  }

  /** Queues records that are already stamped. A guest has no server, so theirs are settled at once. */
  async add(payload: StudyRecord[]): Promise<void> {
    if (!payload[0]) return;
    if (this.owner === GUEST) return this.settle(payload);
    const createdAt = Math.max(this.now(), (this.state.queue.at(-1)?.createdAt ?? 0) + 1);
    await this.putWrite({ id: this.host.newId(), entity: payload[0].entity, payload, createdAt });
  }

  /** What is to be sent, in order. */
  outbox(): PendingWrite[] {
    const waiting = this.state.queue.filter((write) => !isRefused(write));
    return this.lastItem ? [...waiting, this.lastItem] : waiting;
  }

  /** What the server is known to have had. Read from storage, since another tab may have pulled it. */
  async settledRecords(): Promise<StudyRecord[]> {
    return this.storage.readRecords(await this.storage.keys('records'));
  }

  /** The records are stored first: a cursor ahead of them would skip them for good. */
  async receive(records: StudyRecord[], point: SyncPoint): Promise<void> {
    await this.storage.mergeRecords(records);
    await this.storage.putSyncPoint(point);
    this.apply([
      { kind: 'records', value: records },
      { kind: 'sync-point', value: point },
    ]);
  }

  /** Forgets writes that the server has, or that the student gives up on. */
  async drop(ids: readonly string[]): Promise<void> {
    const queued = ids.filter((id) => this.writes.has(id));
    await this.storage.removeWrites(queued);
    this.apply(queued.map((id) => ({ kind: 'queue', id })));
    await this.inTurn(async () => {
      if (!this.lastItem || !ids.includes(this.lastItem.id)) return;
      await this.storage.removeLastItem(this.lastItem.id);
      this.apply([{ kind: 'last-item' }]);
    });
  }

  /** With no refusal, the write goes back into the outbox. */
  setRefusal(id: string, refusal: string | undefined): Promise<void> {
    const write = this.writes.get(id);
    return write ? this.putWrite({ ...write, refusal }) : this.drop([id]);
  }

  private stamp(changes: readonly Change[]): StudyRecord[] {
    const { records } = this.state;
    return recordsOf(changes, { records, now: this.now(), today: this.today(), newId: this.host.newId });
  }

  private async settle(records: StudyRecord[]): Promise<void> {
    await this.storage.mergeRecords(records);
    this.apply([{ kind: 'records', value: records }]);
  }

  private async putWrite(write: PendingWrite): Promise<void> {
    await this.storage.putWrite(write);
    this.apply([{ kind: 'queue', id: write.id, value: write }]);
  }

  private apply(entries: readonly Stored[]): void {
    if (entries.length === 0) return;
    let { syncPoint } = this.state;
    for (const entry of entries) {
      if (entry.kind === 'sync-point') syncPoint = entry.value;
      if (entry.kind === 'last-item') this.lastItem = entry.value;
      if (entry.kind === 'queue' && entry.value) this.writes.set(entry.id, entry.value);
      if (entry.kind === 'queue' && !entry.value) this.writes.delete(entry.id);
    }
    this.settled = mergeInto(this.settled, recordsIn(entries));
    const queue = [...this.writes.values()].sort((a, b) => a.createdAt - b.createdAt);
    this.state = { records: this.recordsAfter(entries, queue), queue, syncPoint };
    this.onChange?.(this.state);
  }

  private recordsAfter([entry, ...others]: readonly Stored[], queue: readonly PendingWrite[]): Records {
    // One more write is merged on top, so that a save costs the same after weeks offline.
    if (entry?.kind === 'queue' && entry.value && others.length === 0) {
      return mergeInto(this.state.records, entry.value.payload);
    }
    const pending = [...queue, this.lastItem].flatMap((write) => write?.payload ?? []);
    return mergeInto(this.settled, pending);
  }
}
