import type { Entity, StudyRecord } from '../study/records.ts';
import { SYNC_LIMITS } from './limits.ts';

/** One action, stored until the server has it. */
export interface PendingWrite {
  id: string;
  /** That of its first record: what the action was mainly about. */
  entity: Entity;
  payload: StudyRecord[];
  createdAt: number;
  /** Why the server will not take it. It is kept, but not sent again until the student asks. */
  refusal?: string;
}

export function isRefused(write: PendingWrite): boolean {
  return write.refusal !== undefined;
}

const sizeOf = (value: unknown) => JSON.stringify(value).length;

export function fitsInRequest(write: PendingWrite): boolean {
  return sizeOf(write) <= SYNC_LIMITS.charactersPerRequest;
}

/** The longest run from `start` within both limits, and never less than one value. */
function takeRun<Value>(values: readonly Value[], start: number, maxCount: number, maxSize: number): Value[] {
  const run: Value[] = [];
  let size = 0;
  for (const value of values.slice(start, start + maxCount)) {
    size += sizeOf(value);
    if (size > maxSize && run.length > 0) break;
    run.push(value);
  }
  return run;
}

export function nextBatch(writes: readonly PendingWrite[]): PendingWrite[] {
  return takeRun(writes, 0, SYNC_LIMITS.writesPerRequest, SYNC_LIMITS.charactersPerRequest);
}

/** Cuts a whole history into payloads that each fit in a request, with room to spare. */
export function splitIntoPayloads(records: readonly StudyRecord[]): StudyRecord[][] {
  const payloads: StudyRecord[][] = [];
  for (let start = 0; start < records.length;) {
    const payload = takeRun(records, start, SYNC_LIMITS.recordsPerWrite, SYNC_LIMITS.charactersPerRequest / 2);
    payloads.push(payload);
    start += payload.length;
  }
  return payloads;
}
