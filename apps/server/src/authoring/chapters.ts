import type { ChapterRecord } from '@cahier/core/api/authoring';
import { findCycle } from '@cahier/core/content/prerequisite-cycle';
import type { ChapterSource } from '@cahier/core/content/source';
import { type NotNull, sql, type UpdateObject } from 'kysely';
import type { Database } from '../database/database.ts';
import type { Tables } from '../database/schema.ts';
import { ApiError } from '../http/errors.ts';
import { changeChapter } from '../publishing/change-chapter.ts';
import { type Edit, type Publication, type Publisher, publish } from '../publishing/publish.ts';
import { expectRevision, NEXT_REVISION, reranked, stale } from './lifecycle.ts';
import { findChapter, listChapters } from './records.ts';

export async function saveChapter(
  services: Publisher,
  { source, revision }: Edit<ChapterSource>,
): Promise<ChapterRecord> {
  if (revision > 0) return updateChapter(services, source.id, revision, { ...NEXT_REVISION, draft: source });
  await services.db
    .insertInto('chapters')
    .values({ id: source.id, draft: source, revision: 1, updatedAt: services.clock.now() })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(stale);
  return findChapter(services.db, source.id);
}

export async function publishChapter(
  services: Publisher,
  edit: Edit<ChapterSource>,
  origin: Publication['origin'],
): Promise<ChapterRecord> {
  await refuseCycles(services.db, edit.source);
  const { chapter } = await publish(services, { chapterId: edit.source.id, origin, chapter: edit, items: [] });
  if (chapter?.status !== 'published') throw stale();
  return findChapter(services.db, edit.source.id);
}

export function unpublishChapter(services: Publisher, id: string, revision: number): Promise<ChapterRecord> {
  return updateChapter(services, id, revision, { ...NEXT_REVISION, published: null });
}

/** Its drafts go with it. */
export function deleteChapter(services: Publisher, id: string, revision: number): Promise<ChapterRecord> {
  const deleted = { ...NEXT_REVISION, published: null, deletedAt: services.clock.now() };
  return changeChapter(services, id, async (transaction) => {
    await expectRevision(transaction, 'chapters', id, revision);
    if ((await findChapter(transaction, id)).counts.published > 0) {
      throw new ApiError(409, 'has_published_items', 'Unpublish every item of this chapter first.');
    }
    await transaction
      .updateTable('items')
      .set(deleted)
      .where('chapterId', '=', id)
      .where('deletedAt', 'is', null)
      .execute();
    await transaction.updateTable('chapters').set(deleted).where('id', '=', id).execute();
    return findChapter(transaction, id);
  });
}

export async function settleChapterOffer(
  services: Publisher,
  id: string,
  revision: number,
  take: boolean,
): Promise<ChapterRecord> {
  const { offered } = await findChapter(services.db, id);
  if (!offered) throw stale();
  return take
    ? publishChapter(services, { source: offered, revision }, 'course')
    : updateChapter(services, id, revision, { offered: null });
}

/** The new order shows at once, without publishing anything else that a chapter's draft holds. */
export async function moveChapter(services: Publisher, id: string, to: number): Promise<void> {
  const { grade } = (await findChapter(services.db, id)).draft;
  const siblings = (await listChapters(services.db))
    .filter(({ draft }) => draft.grade === grade)
    .map(({ draft }) => ({ id: draft.id, rank: draft.order }));
  for (const row of reranked(siblings, id, to)) {
    const order = { order: row.rank };
    await changeChapter(services, row.id, (transaction) =>
      transaction
        .updateTable('chapters')
        .set({ ...NEXT_REVISION, draft: sql`draft || ${order}`, published: sql`published || ${order}` })
        .where('id', '=', row.id)
        .execute(),
    );
  }
}

function updateChapter(
  services: Publisher,
  id: string,
  revision: number,
  columns: UpdateObject<Tables, 'chapters'>,
): Promise<ChapterRecord> {
  return changeChapter(services, id, async (transaction) => {
    await expectRevision(transaction, 'chapters', id, revision);
    await transaction.updateTable('chapters').set(columns).where('id', '=', id).execute();
    return findChapter(transaction, id);
  });
}

async function refuseCycles(db: Database, source: ChapterSource): Promise<void> {
  const others = await db
    .selectFrom('chapters')
    .select('published')
    .where('published', 'is not', null)
    .where('id', '!=', source.id)
    .$narrowType<{ published: NotNull }>()
    .execute();
  const all = [...others.flatMap(({ published }) => published.skills), ...source.skills];
  const skills = new Map(all.map((skill) => [skill.id, skill]));
  if (source.skills.some(({ id }) => findCycle(id, skills))) {
    throw new ApiError(422, 'prerequisite_cycle', 'A skill would be a prerequisite of itself.');
  }
}
