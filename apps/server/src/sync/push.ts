import { isDeepStrictEqual } from 'node:util';
import { pathOf } from '@cahier/core/study/merge';
import type { StudyRecord } from '@cahier/core/study/records';
import { applyWrites, type ClampedWrite } from '@cahier/core/sync/apply-writes';
import { SYNC_LIMITS } from '@cahier/core/sync/limits';
import { refusal } from '../accounts/refusals.ts';
import type { Database } from '../database/database.ts';
import { readSnapshot, writeIfUnchanged } from './record-store.ts';

/** A device learns the right time from its first reply, so only a few requests' worth can ever be repeated. */
const CLAMPED_IDS_KEPT = 5 * SYNC_LIMITS.writesPerRequest;

interface Pushed {
  epoch: string;
  /** The user's sequence before this push. */
  sequenceBefore: number;
  /** In the order of their numbers, which follow `sequenceBefore`. */
  written: StudyRecord[];
  /** The writes left out because the account would outgrow its limits. */
  overLimit: ClampedWrite[];
}

const byPath = (records: StudyRecord[]) => new Map(records.map((record) => [pathOf(record), record]));

function isCrowded({ entity, value }: StudyRecord): boolean {
  return entity === 'evidence' && value.attempts.length > SYNC_LIMITS.attemptsPerSkillAndDay;
}

/** Undefined when another sync of the same user got in between the read and the write. */
async function tryPush(db: Database, userId: string, writes: ClampedWrite[]): Promise<Pushed | undefined> {
  const sent = byPath(writes.flatMap(({ payload }) => payload));
  const snapshot = await readSnapshot(db, userId, [...sent.values()]);
  const { epoch, sequence, recordCount } = snapshot;
  const known = byPath(snapshot.known);
  const { records, clampedIds } = applyWrites(writes, known, new Set(snapshot.clampedWriteIds));

  const written: StudyRecord[] = [];
  const excess = new Set<string>();
  let added = 0;
  for (const [path, record] of records) {
    const before = known.get(path);
    if (!before) added += 1;
    if (!before || !isDeepStrictEqual(record.value, before.value)) written.push(record);
    if (isCrowded(record) || (!before && recordCount + added > SYNC_LIMITS.recordsPerUser)) excess.add(path);
  }

  if (excess.size > 0) {
    const overLimit = writes.filter(({ payload }) => payload.some((record) => excess.has(pathOf(record))));
    const others = writes.filter((write) => !overLimit.includes(write));
    const pushed = await tryPush(db, userId, others);
    return pushed && { ...pushed, overLimit: [...overLimit, ...pushed.overLimit] };
  }

  const clampedWriteIds = [...snapshot.clampedWriteIds, ...clampedIds].slice(-CLAMPED_IDS_KEPT);
  const commit = { sequence, records: written, added, clampedWriteIds };
  const isDone = written.length === 0 || (await writeIfUnchanged(db, userId, commit));
  return isDone ? { epoch, sequenceBefore: sequence, written, overLimit: [] } : undefined;
}

/**
 * Merges writes into a user's records. One student seldom syncs twice at once, so the first try takes no lock ahead
 * and costs two round trips. If it loses a race, the second holds the user's row throughout.
 */
export async function push(db: Database, userId: string, writes: ClampedWrite[]): Promise<Pushed> {
  const pushed =
    (await tryPush(db, userId, writes)) ??
    (await db.transaction().execute(async (transaction) => {
      await transaction.selectFrom('users').select('id').where('id', '=', userId).forUpdate().execute();
      return tryPush(transaction, userId, writes);
    }));
  // Under the lock, a write can only fail for want of a user.
  if (!pushed) throw refusal('account_deleted');
  return pushed;
}
