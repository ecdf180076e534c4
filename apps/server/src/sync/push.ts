import { isDeepStrictEqual } from 'node:util';
import { pathOf } from '@cahier/core/study/merge';
import type { StudyRecord } from '@cahier/core/study/records';
import { applyWrites, type ClampedWrite } from '@cahier/core/sync/apply-writes';
import { SYNC_LIMITS } from '@cahier/core/sync/limits';
import { refusal } from '../accounts/refusals.ts';
import type { Database } from '../database/database.ts';
import { type NumberedRecord, readSnapshot, writeIfUnchanged } from './record-store.ts';

/** A device learns the right time from its first reply, so only a few requests' worth can ever be repeated. */
const CLAMPED_IDS_KEPT = 5 * SYNC_LIMITS.writesPerRequest;

type ByPath = ReadonlyMap<string, StudyRecord>;

interface Pushed {
  epoch: string;
  /** The user's sequence before this push. */
  sequenceBefore: number;
  written: NumberedRecord[];
  /** The writes left out because the account would outgrow its limits. */
  overLimit: ClampedWrite[];
}

function outgrowsLimits({ payload }: ClampedWrite, known: ByPath, merged: ByPath, recordCount: number): boolean {
  return payload.map(pathOf).some((path) => {
    const record = merged.get(path);
    const isCrowded =
      record?.entity === 'evidence' && record.value.attempts.length > SYNC_LIMITS.attemptsPerSkillAndDay;
    return isCrowded || (recordCount >= SYNC_LIMITS.recordsPerUser && !known.has(path));
  });
}

/** Undefined when another sync of the same user got in between the read and the write. */
async function tryPush(db: Database, userId: string, writes: ClampedWrite[]): Promise<Pushed | undefined> {
  const sent = writes.flatMap(({ payload }) => payload);
  const { epoch, sequence, recordCount, clampedWriteIds, ...snapshot } = await readSnapshot(db, userId, sent);
  const known = new Map(snapshot.known.map((record) => [pathOf(record), record]));

  const apply = (some: ClampedWrite[]) => applyWrites(some, known, new Set(clampedWriteIds));
  const withAll = apply(writes);
  const overLimit = writes.filter((write) => outgrowsLimits(write, known, withAll.records, recordCount));
  const { records, clampedIds } =
    overLimit.length === 0 ? withAll : apply(writes.filter((write) => !overLimit.includes(write)));

  const changed = [...records].filter(([path, record]) => !isDeepStrictEqual(record, known.get(path)));
  const written = changed.map(([, record], index) => ({ ...record, sequence: sequence + index + 1 }));
  const head = {
    sequence: sequence + written.length,
    recordCount: recordCount + changed.filter(([path]) => !known.has(path)).length,
    clampedWriteIds: [...clampedWriteIds, ...clampedIds].slice(-CLAMPED_IDS_KEPT),
  };
  const isDone = written.length === 0 || (await writeIfUnchanged(db, userId, sequence, head, written));
  return isDone ? { epoch, sequenceBefore: sequence, written, overLimit } : undefined;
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
