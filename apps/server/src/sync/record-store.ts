import { keyOf } from '@cahier/core/study/merge';
import type { StudyRecord } from '@cahier/core/study/records';
import { sql } from 'kysely';
import type { Database } from '../database/database.ts';

export interface Head {
  sequence: number;
  recordCount: number;
  clampedWriteIds: string[];
}

interface Snapshot extends Head {
  epoch: string;
  known: StudyRecord[];
}

export type NumberedRecord = StudyRecord & { sequence: number };

/** The user's head and the stored versions of `wanted`, in one statement and so as of one instant. */
export async function readSnapshot(db: Database, userId: string, wanted: StudyRecord[]): Promise<Snapshot> {
  const entities = [...new Set(wanted.map(({ entity }) => entity))];
  const keys = [...new Set(wanted.map(keyOf))];
  const { rows } = await sql<Snapshot>`
    select epoch,
      coalesce(sequence, 0) as sequence,
      coalesce(record_count, 0) as record_count,
      coalesce(clamped_write_ids, '{}') as clamped_write_ids,
      (select coalesce(json_agg(found), '[]') from (
        select entity, value from study_records
        where user_id = ${userId} and key = any(${keys}) and entity = any(${entities})
      ) found) as known
    from sync_epoch left join sync_heads on user_id = ${userId}
  `.execute(db);
  if (!rows[0]) throw new Error('The database has no sync epoch.');
  return rows[0];
}

/**
 * Writes the records and moves the head, all or nothing, unless the head has left `expectedSequence`. The head's row
 * stays locked until the commit, so a user's changes become visible in the order of their numbers, and a pull can
 * skip none. The user's row is locked first, as deleting the account does, so that the two cannot deadlock.
 */
export async function writeIfUnchanged(
  db: Database,
  userId: string,
  expectedSequence: number,
  head: Head,
  records: NumberedRecord[],
): Promise<boolean> {
  const keyed = records.map((record) => ({ ...record, key: keyOf(record) }));
  const { numAffectedRows } = await sql`
    with head as (
      insert into sync_heads (user_id, sequence, record_count, clamped_write_ids)
      select id, ${head.sequence}, ${head.recordCount}, ${head.clampedWriteIds}
      from users where id = ${userId} for key share
      on conflict (user_id) do update
      set sequence = excluded.sequence,
        record_count = excluded.record_count,
        clamped_write_ids = excluded.clamped_write_ids
      where sync_heads.sequence = ${expectedSequence}
      returning user_id
    )
    insert into study_records (user_id, entity, key, value, sequence)
    select user_id, entity, key, value, sequence
    from head, jsonb_to_recordset(${JSON.stringify(keyed)}) as sent (entity text, key text, value jsonb, sequence bigint)
    on conflict (user_id, key, entity) do update set value = excluded.value, sequence = excluded.sequence
  `.execute(db);
  return Boolean(numAffectedRows);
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
