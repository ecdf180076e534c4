import {
  payloadSchema,
  type SyncReply,
  type SyncRequest,
  syncReplySchema,
  syncRequestSchema,
} from '@cahier/core/api/sync';
import { clampWrites, type Write } from '@cahier/core/sync/apply-writes';
import { SYNC_LIMITS } from '@cahier/core/sync/limits';
import { requireUser, userOf } from '../accounts/guards.ts';
import type { Database } from '../database/database.ts';
import type { Api } from '../http/api.ts';
import type { Services } from '../services.ts';
import { push } from './push.ts';
import { readChanges } from './record-store.ts';

const BODY_LIMIT_BYTES = 1_000_000;

/** Each write is judged alone, so that a bad one does not hold up those behind it. */
function validate(writes: SyncRequest['writes']): { valid: Write[]; refusals: Map<string, string> } {
  const valid: Write[] = [];
  const refusals = new Map<string, string>();
  for (const { id, payload } of writes) {
    const { data, error } = payloadSchema.safeParse(payload);
    if (data) valid.push({ id, payload: data });
    else refusals.set(id, `${error.issues[0]?.message} (payload.${error.issues[0]?.path.join('.')})`);
  }
  return { valid, refusals };
}

async function pull(db: Database, userId: string, after: number) {
  const changes = await readChanges(db, userId, after, SYNC_LIMITS.recordsPerPage + 1);
  const page = changes.slice(0, SYNC_LIMITS.recordsPerPage);
  return {
    records: page.map(({ sequence, ...record }) => record),
    sequence: page.at(-1)?.sequence ?? after,
    more: changes.length > page.length,
  };
}

async function sync({ db, clock }: Services, userId: string, { cursor, writes }: SyncRequest): Promise<SyncReply> {
  const serverTime = clock.now().getTime();
  const { valid, refusals } = validate(writes);
  const { epoch, sequenceBefore, written, overLimit } = await push(db, userId, clampWrites(valid, serverTime));
  for (const { id } of overLimit) refusals.set(id, 'The account holds too much to take it.');

  // A cursor ahead of the head also betrays a restore, one after which nobody renewed the epoch.
  const reset = cursor?.epoch !== epoch || cursor.sequence > sequenceBefore;
  const after = reset ? 0 : cursor.sequence;
  // A device that was up to date lacks only what it has just sent.
  const { records, sequence, more } =
    after === sequenceBefore && written.length <= SYNC_LIMITS.recordsPerPage
      ? { records: written, sequence: after + written.length, more: false }
      : await pull(db, userId, after);

  const results = writes.map(({ id }) => ({ id, refusal: refusals.get(id) }));
  return { results, records, cursor: { epoch, sequence }, more, reset, serverTime };
}

export function syncRoutes(api: Api, services: Services): void {
  api.post(
    '/sync',
    {
      onRequest: requireUser,
      bodyLimit: BODY_LIMIT_BYTES,
      // The reply's records were checked on their way in.
      serializerCompiler: () => (reply) => JSON.stringify(reply),
      schema: {
        summary: 'Push pending writes, and pull the records changed after a cursor',
        body: syncRequestSchema,
        response: { 200: syncReplySchema },
      },
    },
    (request) => sync(services, userOf(request).id, request.body),
  );
}
