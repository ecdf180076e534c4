import type { DraftsReply, ItemEdit, ItemRecord, PublicationReply } from '@cahier/core/api/authoring';
import { labelOf } from '@cahier/core/content/label';
import type { ItemSource } from '@cahier/core/content/source';
import { sql, type UpdateObject } from 'kysely';
import type { Database } from '../database/database.ts';
import type { Tables } from '../database/schema.ts';
import { changeChapter } from '../publishing/change-chapter.ts';
import { type Publication, type Publisher, publish } from '../publishing/publish.ts';
import { expectRevision, NEXT_REVISION, reranked, stale } from './lifecycle.ts';
import { findItem } from './records.ts';

const UNPUBLISHED = { ...NEXT_REVISION, published: null, compiled: null, reviewer: null, reviewedAt: null };

/** Adds drafts at the end of a chapter, whose lock the caller holds. An id that was ever used is refused. */
export async function addDrafts(db: Database, chapterId: string, sources: ItemSource[]): Promise<void> {
  if (sources.length === 0) return;
  const { last } = await db
    .selectFrom('chapters')
    .select(sql<number>`(select coalesce(max(position), 0) from items where chapter_id = chapters.id)`.as('last'))
    .where('id', '=', chapterId)
    .where('deletedAt', 'is', null)
    .executeTakeFirstOrThrow(stale);
  const added = await db
    .insertInto('items')
    .values(
      sources.map((draft, index) => ({ id: draft.id, chapterId, draft, revision: 1, position: last + index + 1 })),
    )
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .execute();
  if (added.length < sources.length) throw stale();
}

export function saveItem(services: Publisher, { chapterId, source, revision }: ItemEdit): Promise<ItemRecord> {
  if (revision > 0) return updateItem(services, source.id, revision, { ...NEXT_REVISION, draft: source });
  return changeChapter(services, chapterId, async (transaction) => {
    await addDrafts(transaction, chapterId, [source]);
    return findItem(transaction, source.id);
  });
}

export async function publishItem(
  services: Publisher,
  { chapterId, source, revision }: ItemEdit,
  options: Pick<Publication, 'origin' | 'reviewer'>,
): Promise<PublicationReply> {
  await expectRevision(services.db, 'items', source.id, revision);
  const [outcome] = (await publish(services, { ...options, chapterId, items: [{ source, revision }] })).items;
  if (outcome?.status === 'stale') throw stale();
  return {
    record: await findItem(services.db, source.id),
    problems: outcome?.status === 'faulty' ? outcome.problems : [],
  };
}

/** Publishes, as one version, those of a chapter's drafts that pass the checks. */
export async function publishDrafts(
  services: Publisher,
  chapterId: string,
  wanted: { id: string; revision: number }[],
): Promise<DraftsReply> {
  const rows = await services.db
    .selectFrom('items')
    .select(['id', 'draft'])
    .where('chapterId', '=', chapterId)
    .execute();
  const items = wanted.map(({ id, revision }) => {
    const source = rows.find((row) => row.id === id)?.draft;
    if (!source) throw stale();
    return { source, revision };
  });
  const outcomes = (await publish(services, { chapterId, origin: 'author', items })).items;
  const refused = items.flatMap(({ source }, index) => {
    const outcome = outcomes[index];
    if (outcome?.status === 'published') return [];
    const problem = outcome?.status === 'faulty' ? outcome.problems[0] : undefined;
    return [{ id: source.id, label: labelOf(source), message: problem?.message ?? 'Quelqu’un vient de le modifier.' }];
  });
  return { published: items.length - refused.length, refused };
}

export function unpublishItem(services: Publisher, id: string, revision: number): Promise<ItemRecord> {
  return updateItem(services, id, revision, UNPUBLISHED);
}

export function deleteItem(services: Publisher, id: string, revision: number): Promise<ItemRecord> {
  return updateItem(services, id, revision, { ...UNPUBLISHED, deletedAt: services.clock.now() });
}

/** A signature covers the text that students see, so an item with a newer draft is signed as it is published. */
export async function reviewItem(
  services: Publisher,
  id: string,
  revision: number,
  reviewer: string | null,
): Promise<ItemRecord> {
  if (reviewer && (await findItem(services.db, id)).status !== 'published') throw stale();
  return updateItem(services, id, revision, { reviewer, reviewedAt: reviewer ? services.clock.now() : null });
}

export async function settleItemOffer(
  services: Publisher,
  id: string,
  revision: number,
  take: boolean,
): Promise<PublicationReply> {
  const { chapterId, offered } = await findItem(services.db, id);
  if (!offered) throw stale();
  if (take) return publishItem(services, { chapterId, source: offered, revision }, { origin: 'course' });
  return { record: await updateItem(services, id, revision, { offered: null }), problems: [] };
}

export async function moveItem(services: Publisher, id: string, to: number): Promise<void> {
  const { chapterId, draft } = await findItem(services.db, id);
  await changeChapter(services, chapterId, async (transaction) => {
    const siblings = await transaction
      .selectFrom('items')
      .select(['id', 'position as rank'])
      .where('chapterId', '=', chapterId)
      .where('deletedAt', 'is', null)
      .where(sql`draft ->> 'type'`, '=', draft.type)
      .orderBy('position')
      .orderBy('id')
      .execute();
    for (const row of reranked(siblings, id, to)) {
      await transaction.updateTable('items').set({ position: row.rank }).where('id', '=', row.id).execute();
    }
  });
}

async function updateItem(
  services: Publisher,
  id: string,
  revision: number,
  columns: UpdateObject<Tables, 'items'>,
): Promise<ItemRecord> {
  const { chapterId } = await findItem(services.db, id);
  return changeChapter(services, chapterId, async (transaction) => {
    await expectRevision(transaction, 'items', id, revision);
    await transaction.updateTable('items').set(columns).where('id', '=', id).execute();
    return findItem(transaction, id);
  });
}
