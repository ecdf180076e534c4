import { randomUUID } from 'node:crypto';
import type { Database } from '../database/database.ts';

/** To run after restoring a backup, before serving: every device then sends all it holds again, and pulls afresh. */
export async function renewEpoch(db: Database): Promise<void> {
  await db.updateTable('syncEpoch').set({ epoch: randomUUID() }).execute();
}
