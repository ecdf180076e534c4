import type { Inbox, NewReport } from '@cahier/core/api/reports';
import { labelOf } from '@cahier/core/content/label';
import { sql } from 'kysely';
import type { Database } from '../database/database.ts';
import { ApiError } from '../http/errors.ts';
import type { Services } from '../services.ts';

const PAGE_SIZE = 100;

/** An item that has since been withdrawn may be reported from an old download. One never published does not exist. */
export async function fileReport({ db, clock }: Pick<Services, 'db' | 'clock'>, report: NewReport): Promise<void> {
  const published = await db
    .selectFrom('itemHistory')
    .select('id')
    .where('itemId', '=', report.itemId)
    .limit(1)
    .execute();
  if (published.length === 0) throw new ApiError(404, 'not_found', 'No such item has been published.');
  await db
    .insertInto('reports')
    .values({ ...report, day: clock.now().toISOString().slice(0, 10) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function loadInbox(db: Database, itemId?: string): Promise<Inbox> {
  const all = db
    .selectFrom('reports')
    .innerJoin('items', 'items.id', 'reports.itemId')
    .innerJoin('chapters', 'chapters.id', 'items.chapterId')
    .select(['reports.id', 'itemId', 'seed', 'aiAnswer', 'reason', 'comment', 'day', 'items.draft as item'])
    .select([sql<string>`chapters.draft ->> 'title'`.as('chapterTitle'), sql<number>`count(*) over ()`.as('total')])
    .orderBy('rank')
    .limit(PAGE_SIZE);
  const rows = await (itemId ? all.where('itemId', '=', itemId) : all).execute();
  return {
    reports: rows.map((row) => ({ ...row, itemType: row.item.type, itemLabel: labelOf(row.item) })),
    total: rows[0]?.total ?? 0,
  };
}
