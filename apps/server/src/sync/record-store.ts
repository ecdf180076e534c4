import { keyOf } from '@cahier/core/study/merge';
import type { StudyRecord } from '@cahier/core/study/records';
import { CompiledQuery } from 'kysely';
import type { Database } from '../database/database.ts';

interface Snapshot {
  epoch: string;
  sequence: number;
  recordCount: number;
  clampedWriteIds: string[];
  known: StudyRecord[];
}

interface Commit {
  /** The user's sequence in the snapshot that the records were merged with. They are numbered on from it. */
  sequence: number;
  records: StudyRecord[];
  /** How many of them are new. */
  added: number;
  clampedWriteIds: string[];
}

type NumberedRecord = StudyRecord & { sequence: number };

async function call<Result>(db: Database, invocation: string, parameters: unknown[]): Promise<Result> {
  const query = CompiledQuery.raw(`select ${invocation} as result`, parameters);
  const result = (await db.executeQuery<{ result: Result | null }>(query)).rows[0]?.result ?? null;
  if (result === null) throw new Error(`${invocation} gave nothing.`);
  return result;
}

/** The user's head and the stored versions of `wanted`, as of one instant. */
export function readSnapshot(db: Database, userId: string, wanted: StudyRecord[]): Promise<Snapshot> {
  const entities = wanted.map(({ entity }) => entity);
  return call(db, 'sync_snapshot($1, $2, $3)', [userId, entities, wanted.map(keyOf)]);
}

/**
 * Writes all or nothing, and nothing if the user's sequence has moved. Their head stays locked until the commit, so
 * their changes become visible in the order of their numbers, and a pull can skip none.
 */
export function writeIfUnchanged(db: Database, userId: string, commit: Commit): Promise<boolean> {
  const { sequence, added, clampedWriteIds, records } = commit;
  const rows = records.map((record) => ({ entity: record.entity, key: keyOf(record), value: record.value }));
  return call(db, 'sync_write($1, $2, $3, $4, $5)', [userId, sequence, added, clampedWriteIds, JSON.stringify(rows)]);
}

export function readChanges(db: Database, userId: string, after: number, limit: number): Promise<NumberedRecord[]> {
  return db
    .selectFrom('studyRecords')
    .select(['entity', 'value', 'sequence'])
    .where('userId', '=', userId)
    .where('sequence', '>', after)
    .orderBy('sequence')
    .limit(limit)
    .$castTo<NumberedRecord>()
    .execute();
}
