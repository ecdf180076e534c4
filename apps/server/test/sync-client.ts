import type { Session } from '@cahier/core/api/accounts';
import { mergeInto } from '@cahier/core/study/merge';
import { NO_RECORDS } from '@cahier/core/study/records';
import type { Send } from '@cahier/core/sync/synchronise';
import { readChanges } from '../src/sync/record-store.ts';
import type { TestServer } from './test-server.ts';

/** A student's way to `POST /api/sync`, and a direct look at what the database holds of them. */
export function syncClient(server: TestServer, session: Session) {
  const send: Send = async (body) => {
    const reply = await server.request('POST', '/api/sync', { as: session, body });
    if (reply.statusCode !== 200) throw new Error(`${reply.statusCode} ${reply.body}`);
    return reply.json();
  };
  const stored = async () => mergeInto(NO_RECORDS, await readChanges(server.db, session.user.id, 0, 1_000_000));
  return { session, send, stored };
}
