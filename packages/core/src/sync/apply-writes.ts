import { merge, pathOf } from '../study/merge.ts';
import type { StudyRecord } from '../study/records.ts';
import { clampTo } from './clamp.ts';

export interface Write {
  id: string;
  payload: StudyRecord[];
}

export interface ClampedWrite extends Write {
  /** The records of `payload` that came dated in the future. */
  clamped: Set<StudyRecord>;
}

export function clampWrites(writes: readonly Write[], now: number): ClampedWrite[] {
  const clamp = clampTo(now);
  return writes.map(({ id, payload: sent }) => {
    const payload = sent.map(clamp);
    return { id, payload, clamped: new Set(payload.filter((record, index) => record !== sent[index])) };
  });
}

/** Clamping gives successive changes the same time, so each must be moved past the one before. */
function stampAfter(known: StudyRecord | undefined, record: StudyRecord): StudyRecord {
  if (!known || !('updatedAt' in known.value && 'updatedAt' in record.value)) return record;
  const updatedAt = Math.max(record.value.updatedAt, known.value.updatedAt + 1);
  return { ...record, value: { ...record.value, updatedAt } } as StudyRecord;
}

export interface Applied {
  /** The new version of each record that the writes touch, by path. */
  records: Map<string, StudyRecord>;
  /** To be remembered, and passed back as `clampedBefore`. */
  clampedIds: string[];
}

/**
 * The server's side of a sync. Merging ignores repeats, so writes need no log, with one exception: a clamped write
 * that is sent again would be clamped to a later time, and undo what was done in between.
 */
export function applyWrites(
  writes: readonly ClampedWrite[],
  known: ReadonlyMap<string, StudyRecord>,
  clampedBefore: ReadonlySet<string>,
): Applied {
  const records = new Map<string, StudyRecord>();
  const clampedIds = new Set<string>();
  for (const { id, payload, clamped } of writes) {
    if (clampedBefore.has(id)) continue;
    if (clamped.size > 0) clampedIds.add(id);
    for (const record of payload) {
      const path = pathOf(record);
      const current = records.get(path) ?? known.get(path);
      records.set(path, merge(current, clamped.has(record) ? stampAfter(current, record) : record));
    }
  }
  return { records, clampedIds: [...clampedIds] };
}
