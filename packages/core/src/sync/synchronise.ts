import type { Cursor, SyncReply, SyncRequest } from '../api/sync.ts';
import { fitsInRequest, nextBatch, splitIntoPayloads } from './pending-write.ts';
import type { Replica } from './replica.ts';

export type Send = (request: SyncRequest) => Promise<SyncReply>;

/** A reply that took longer, as when the phone slept meanwhile, says little about the server's clock. */
const LONGEST_TIMED_EXCHANGE_MS = 30_000;

/** The server was restored from a backup, and may have lost records that it had acknowledged. */
async function sendEverythingAgain(replica: Replica, send: Send, cursor: Cursor): Promise<void> {
  for (const payload of splitIntoPayloads(await replica.settledRecords())) {
    const { reset } = await send({ cursor, writes: [{ id: replica.host.newId(), payload }] });
    if (reset) throw new Error('The server was restored again while it was being refilled.');
  }
}

/**
 * Pushes the outbox and pulls what changed, until nothing is left of either. It rejects as soon as `send` or the
 * storage does. Stopping at any point loses nothing, since every step can be repeated.
 */
export async function synchronise(replica: Replica, send: Send): Promise<void> {
  const accepted = new Set<string>();
  for (;;) {
    const batch = nextBatch(replica.outbox().filter(({ id }) => !accepted.has(id)));
    if (batch[0] && !fitsInRequest(batch[0])) {
      await replica.setRefusal(batch[0].id, 'It is too large to send.');
      continue;
    }

    const before = replica.state.syncPoint;
    const sentAt = replica.host.now();
    const writes = batch.map(({ id, payload }) => ({ id, payload }));
    const reply = await send({ cursor: before?.cursor ?? null, writes });
    const deviceTime = replica.host.now();
    const isTimely = Math.abs(deviceTime - sentAt) <= LONGEST_TIMED_EXCHANGE_MS;
    const reading = isTimely ? { deviceTime, serverTime: reply.serverTime } : before?.reading;

    if (reply.reset) {
      accepted.clear();
      await sendEverythingAgain(replica, send, reply.cursor);
    }
    await replica.receive(reply.records, { cursor: reply.cursor, reading });
    for (const { id, refusal } of reply.results) {
      if (refusal === undefined) accepted.add(id);
      else await replica.setRefusal(id, refusal);
    }

    // A write leaves the queue only once its records have come back, which may be on the last page.
    if (reply.more) continue;
    await replica.drop([...accepted]);
    accepted.clear();
    if (replica.outbox().length === 0) return;
  }
}
