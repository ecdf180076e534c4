import stableStringify from 'fast-json-stable-stringify';
import type { Attempt, Entity, Records, RecordTypes, SkillEvidence, StudyRecord } from './records.ts';
import { type CardState, replayCard, worstByDay } from './scheduling.ts';

/** An arbitrary choice, but the same one on every device. Keys are sorted because PostgreSQL reorders them. */
function either<Value>(a: Value, b: Value): Value {
  return stableStringify(a) <= stableStringify(b) ? a : b;
}

function newer<Value extends { updatedAt: number }>(a: Value, b: Value): Value {
  if (a.updatedAt === b.updatedAt) return either(a, b);
  return a.updatedAt > b.updatedAt ? a : b;
}

function uniteRatings(a: CardState, b: CardState): CardState {
  return replayCard(a.cardId, worstByDay([...Object.entries(a.ratings), ...Object.entries(b.ratings)]));
}

/** Each attempt once, oldest first. */
export function distinctAttempts(attempts: readonly Attempt[]): Attempt[] {
  const byId = new Map<string, Attempt>();
  for (const attempt of attempts) {
    const twin = byId.get(attempt.id);
    byId.set(attempt.id, twin ? either(twin, attempt) : attempt);
  }
  return [...byId.values()].sort((a, b) => a.at - b.at || (a.id < b.id ? -1 : 1));
}

function uniteAttempts(a: SkillEvidence, b: SkillEvidence): SkillEvidence {
  return { ...a, attempts: distinctAttempts([...a.attempts, ...b.attempts]) };
}

interface Rule<Value> {
  key: (value: Value) => string;
  merge: (a: Value, b: Value) => Value;
}

const RULES: { [E in Entity]: Rule<RecordTypes[E]> } = {
  progress: { key: ({ itemId }) => itemId, merge: newer },
  cards: { key: ({ cardId }) => cardId, merge: uniteRatings },
  quizAttempts: { key: ({ id }) => id, merge: either },
  activeDays: { key: ({ day }) => day, merge: (same) => same },
  evidence: { key: ({ skillId, day }) => `${skillId}/${day}`, merge: uniteAttempts },
  reminders: { key: () => 'weekly', merge: newer },
  settings: { key: ({ name }) => name, merge: newer },
  plannedTests: { key: ({ id }) => id, merge: newer },
  tickedChapters: { key: ({ chapterId }) => chapterId, merge: newer },
  examAttempts: { key: ({ id }) => id, merge: newer },
};

/** What identifies a record among those of its type. */
export function keyOf<E extends Entity>({ entity, value }: StudyRecord<E>): string {
  return RULES[entity].key(value);
}

/** What identifies a record among all of a student's. */
export function pathOf(record: StudyRecord): string {
  return `${record.entity}/${keyOf(record)}`;
}

/** Merges two versions of one record. Order, grouping and repeats make no difference: sync rests on this. */
export function merge<E extends Entity>(a: StudyRecord<E> | undefined, b: StudyRecord<E>): StudyRecord<E> {
  return a ? { ...b, value: RULES[b.entity].merge(a.value, b.value) } : b;
}

/** Copies only the tables that `incoming` touches. */
export function mergeInto(records: Records, incoming: readonly StudyRecord[]): Records {
  if (incoming.length === 0) return records;
  const copies: Partial<Record<Entity, Record<string, StudyRecord['value']>>> = {};
  for (const record of incoming) {
    const table = (copies[record.entity] ??= { ...records[record.entity] });
    const key = keyOf(record);
    const known = Object.hasOwn(table, key) ? ({ ...record, value: table[key] } as StudyRecord) : undefined;
    table[key] = merge(known, record).value;
  }
  return { ...records, ...copies } as Records;
}

export function listRecords(records: Records): StudyRecord[] {
  return Object.entries(records).flatMap(([entity, table]) =>
    Object.values<StudyRecord['value']>(table).map((value) => ({ entity, value }) as StudyRecord),
  );
}
