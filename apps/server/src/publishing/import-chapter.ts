import { sql } from 'kysely';
import { type CourseChapter, type CourseItem, type FileProblem, locate } from '../catalogue/read-course.ts';
import type { Database } from '../database/database.ts';
import { type Publisher, publish } from './publish.ts';
import { hashSource, importStep, type ShippedState } from './shipped.ts';

export interface ChapterImport {
  published: number;
  /** Updates held back for an author to decide on. */
  offered: number;
  problems: FileProblem[];
}

const SHIPPED_STATE = ['id', 'revision', 'shippedRevision', 'shippedHash'] as const;

/** Publishes what is new or changed in one shipped chapter, as one version. `misread` items stay as they are. */
export async function importChapter(
  services: Publisher,
  { source, items }: CourseChapter,
  isMisread: (item: CourseItem) => boolean,
): Promise<ChapterImport> {
  const ids = items.map((item) => item.source.id);
  const chapterRow = await findOrAddChapter(services, source);
  const itemRows = await findItems(services.db, ids);

  const chapterStep = importStep(source, chapterRow);
  const steps = items.map((item) => (isMisread(item) ? 'keep' : importStep(item.source, itemRows.get(item.source.id))));
  const toPublish = items.filter((_item, index) => steps[index] === 'publish');
  const toOffer = items.filter((_item, index) => steps[index] === 'offer');

  const outcomes = await publish(services, {
    chapterId: source.id,
    origin: 'course',
    chapter: chapterStep === 'publish' ? { source, revision: chapterRow.revision } : undefined,
    items: toPublish.map((item) => ({ source: item.source, revision: itemRows.get(item.source.id)?.revision ?? 0 })),
    async alongside(transaction) {
      if (chapterStep === 'offer') await offer(transaction, 'chapters', source);
      for (const item of toOffer) await offer(transaction, 'items', item.source);
      await followShippedOrder(transaction, source.id, ids);
    },
  });

  return {
    published: outcomes.items.filter(({ status }) => status === 'published').length,
    offered: toOffer.length + (chapterStep === 'offer' ? 1 : 0),
    problems: toPublish.flatMap((item, index) => {
      const outcome = outcomes.items[index];
      return outcome?.status === 'faulty' ? outcome.problems.map((problem) => locate(item, problem)) : [];
    }),
  };
}

async function findOrAddChapter({ db, clock }: Publisher, source: CourseChapter['source']): Promise<ShippedState> {
  await db
    .insertInto('chapters')
    .values({ id: source.id, draft: source, revision: 0, shippedRevision: 0, updatedAt: clock.now() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return db.selectFrom('chapters').select(SHIPPED_STATE).where('id', '=', source.id).executeTakeFirstOrThrow();
}

async function findItems(db: Database, ids: string[]): Promise<Map<string, ShippedState>> {
  const rows = await db.selectFrom('items').select(SHIPPED_STATE).where(sql<boolean>`id = any(${ids})`).execute();
  return new Map(rows.map((row) => [row.id, row]));
}

async function offer(db: Database, table: 'chapters' | 'items', source: (CourseChapter | CourseItem)['source']) {
  await sql`
    update ${sql.table(table)} set shipped_hash = ${hashSource(source)}, offered = nullif(${source}::jsonb, published)
    where id = ${source.id}
  `.execute(db);
}

/** Once an author has reordered a chapter their order stays, and new items go at its end. */
async function followShippedOrder(db: Database, chapterId: string, ids: string[]): Promise<void> {
  await sql`
    update items set position = shipped.rank, shipped_position = shipped.rank
    from unnest(${ids}::text[]) with ordinality as shipped (id, rank)
    where items.id = shipped.id and chapter_id = ${chapterId} and shipped_position is distinct from shipped.rank
      and not exists (select from items where chapter_id = ${chapterId} and position <> shipped_position)
  `.execute(db);
}
