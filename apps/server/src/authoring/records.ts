import type { ChapterRecord, ItemList, ItemQuery, ItemRecord, PastVersion, Status } from '@cahier/core/api/authoring';
import { AUTHORING_LIMITS, type ItemFilter } from '@cahier/core/authoring/limits';
import { labelOf } from '@cahier/core/content/label';
import type { ItemSource } from '@cahier/core/content/source';
import { fold } from '@cahier/core/text/fold';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../database/database.ts';
import { notFound } from './lifecycle.ts';

// What authors read, drafts included.

const VERSIONS_SHOWN = 50;

const statusOf = (table: string, wasPublished: string) =>
  sql.raw<Status>(`case
    when ${table}.deleted_at is not null then 'deleted'
    when ${table}.published = ${table}.draft then 'published'
    when ${table}.published is not null then 'edited'
    when ${wasPublished} then 'withdrawn'
    else 'draft' end`);

const CHAPTER_STATUS = statusOf('chapters', 'version > 0');
const ITEM_STATUS = statusOf('items', 'exists (select from item_history where item_id = items.id)');
const REPORTS = sql<number>`(select count(*) from reports where item_id = items.id)`;

const COUNTS = sql<ChapterRecord['counts']>`(
  select json_build_object(
    'items', count(*) filter (where deleted_at is null),
    'published', count(published),
    'reviewed', count(reviewer) filter (where published is not null),
    'offers', count(offered) filter (where deleted_at is null),
    'reports', coalesce(sum(${REPORTS}), 0))
  from items where chapter_id = chapters.id)`;

const FILTERS: Record<ItemFilter, RawBuilder<boolean>> = {
  draft: sql`items.published is distinct from items.draft`,
  premium: sql`(items.draft -> 'isPremium')::boolean`,
  unreviewed: sql`items.published is not null and reviewer is null`,
  reported: sql`${REPORTS} > 0`,
  offered: sql`items.offered is not null`,
};

const SEARCHED = sql`concat_ws(' ', items.id, items.draft ->> 'title', items.draft ->> 'body')`;
/** Matching each letter's accented forms is far quicker than taking the accents out of every body. */
const FORMS_OF_LETTERS = ['aàâäÀÂ', 'cçÇ', 'eéèêëÉÈÊË', 'iîïÎÏ', 'oôöÔ', 'uùûüÙÛ', "'’"];

function patternOf(word: string): string {
  const letters = [...fold(word)].map((letter) => {
    const forms = FORMS_OF_LETTERS.find((each) => each.includes(letter));
    return forms ? `[${forms}]` : letter.replace(/[!-/:-@[-`{-~]/, '\\$&');
  });
  return letters.join('');
}

const chapterRecords = (db: Database) =>
  db
    .selectFrom('chapters')
    .select(['draft', 'revision', 'offered', 'version', CHAPTER_STATUS.as('status'), COUNTS.as('counts')]);

export function listChapters(db: Database): Promise<ChapterRecord[]> {
  return chapterRecords(db).where('deletedAt', 'is', null).orderBy(sql`draft -> 'order'`).orderBy('id').execute();
}

export function findChapter(db: Database, id: string): Promise<ChapterRecord> {
  return chapterRecords(db).where('id', '=', id).executeTakeFirstOrThrow(notFound);
}

export function findItem(db: Database, id: string): Promise<ItemRecord> {
  return db
    .selectFrom('items')
    .select(['chapterId', 'draft', 'revision', 'offered', 'reviewer', ITEM_STATUS.as('status')])
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);
}

/** The drafts of a chapter's items that are not deleted, in the chapter's order. */
export async function listItemDrafts(db: Database, chapterId: string): Promise<ItemSource[]> {
  const rows = await db
    .selectFrom('items')
    .select('draft')
    .where('chapterId', '=', chapterId)
    .where('deletedAt', 'is', null)
    .orderBy('position')
    .orderBy('id')
    .execute();
  return rows.map(({ draft }) => draft);
}

/** A chapter's items are all listed. A search across chapters stops at a limit. */
export async function listItems(db: Database, { chapterId, grade, q = '', filter = [] }: ItemQuery): Promise<ItemList> {
  const conditions = [
    sql`items.deleted_at is null`,
    ...(chapterId ? [sql`chapter_id = ${chapterId}`] : []),
    ...(grade ? [sql`chapters.draft ->> 'grade' = ${grade}`] : []),
    ...[filter].flat().map((name) => FILTERS[name]),
    ...(q.match(/\S+/g) ?? []).map((word) => sql`${SEARCHED} ~* ${patternOf(word)}`),
  ];
  const rows = await db
    .selectFrom('items')
    .innerJoin('chapters', 'chapters.id', 'items.chapterId')
    .select(['items.id', 'chapterId', 'items.draft', 'items.revision', ITEM_STATUS.as('status'), REPORTS.as('reports')])
    .select([sql<boolean>`reviewer is not null`.as('isReviewed'), FILTERS.offered.as('hasOffer')])
    .select(sql<number>`count(*) over ()`.as('total'))
    .where(sql<boolean>`${sql.join(conditions, sql` and `)}`)
    .orderBy(sql`chapters.draft -> 'order', chapter_id, position, items.id`)
    .$if(!chapterId, (query) => query.limit(AUTHORING_LIMITS.searchHits))
    .execute();
  return {
    items: rows.map(({ draft, total, ...row }) => ({
      ...row,
      type: draft.type,
      label: labelOf(draft),
      isPremium: draft.isPremium,
      slot: draft.slot,
    })),
    total: rows[0]?.total ?? 0,
  };
}

/** The newest first. */
export async function listVersions(db: Database, itemId: string): Promise<PastVersion[]> {
  const rows = await db
    .selectFrom('itemHistory')
    .select(['source', 'publishedAt'])
    .where('itemId', '=', itemId)
    .orderBy('id', 'desc')
    .limit(VERSIONS_SHOWN)
    .execute();
  return rows.map(({ source, publishedAt }) => ({ source, publishedAt: publishedAt.toISOString() }));
}
