import type { ChapterSource, ItemSource, Problem } from '@cahier/core/content/source';
import { sql } from 'kysely';
import { checkImages } from '../catalogue/images.ts';
import type { Database } from '../database/database.ts';
import type { Services } from '../services.ts';
import { changeChapter } from './change-chapter.ts';
import { checkSource, type CompiledColumns } from './check-source.ts';
import { readMacros } from './macros.ts';
import { hashSource } from './shipped.ts';

type Origin = 'author' | 'course';

/** Draws of each drill. The shipped ones have had many more, from the content check. */
export const SEEDS: Record<Origin, number> = { author: 50, course: 1 };

export interface Edit<Source> {
  source: Source;
  /** The revision that it replaces: 0 for a new item. */
  revision: number;
}

export interface Publication {
  chapterId: string;
  /** What comes from the course, an accepted offer included, goes on following it and loses its reviewer. */
  origin: Origin;
  /** Publishes the chapter's own description too. */
  chapter?: Edit<ChapterSource>;
  items: Edit<ItemSource>[];
  /** Signs the items off. Without it, an item whose text changes loses its signature. */
  reviewer?: string;
  /** More writes for the same transaction, and so for the same version. */
  alongside?: (transaction: Database) => Promise<void>;
}

export type Outcome =
  | { status: 'published'; revision: number }
  | { status: 'faulty'; problems: Problem[] }
  /** The row is no longer at the revision that was given. */
  | { status: 'stale' };

export type Publisher = Pick<Services, 'db' | 'clock' | 'compiler'>;

/**
 * The one way in which content reaches students. An item that passes the checks becomes both the draft and the
 * published source; any other is left as it was. Outcomes are in the order of the items.
 */
export async function publish(
  services: Publisher,
  publication: Publication,
): Promise<{ chapter?: Outcome; items: Outcome[] }> {
  const { chapterId, origin, chapter, reviewer, alongside } = publication;
  const signature = reviewer ? { reviewer, reviewedAt: services.clock.now() } : {};
  const options = { macros: await readMacros(services.db), seeds: SEEDS[origin] };
  const checked = await Promise.all(
    publication.items.map(async (edit) => {
      const { problems, columns } = await checkSource(services.compiler, edit.source, options);
      return { edit, columns, problems: [...problems, ...(await checkImages(services.db, edit.source.body))] };
    }),
  );

  return changeChapter(services, chapterId, async (transaction) => {
    const items: Outcome[] = [];
    for (const { edit, problems, columns } of checked) {
      const isSound = columns && problems.length === 0;
      items.push(
        isSound
          ? await writeItem(transaction, publication, edit, { ...columns, ...signature })
          : { status: 'faulty', problems },
      );
    }
    await recordHistory(transaction, chapterId, services.clock.now());
    const outcomes = { items, chapter: chapter && (await writeChapter(transaction, publication, chapter)) };
    await alongside?.(transaction);
    return outcomes;
  });
}

function lifecycleColumns<Source extends ChapterSource | ItemSource>(
  { source, revision }: Edit<Source>,
  origin: Origin,
) {
  const columns = { draft: source, published: source, revision: revision + 1 };
  if (origin === 'author') return columns;
  return { ...columns, shippedHash: hashSource(source), shippedRevision: revision + 1, offered: null, deletedAt: null };
}

const outcomeOf = (row?: { revision: number }): Outcome =>
  row ? { status: 'published', ...row } : { status: 'stale' };

function writeChapter(db: Database, { chapterId, origin }: Publication, edit: Edit<ChapterSource>): Promise<Outcome> {
  return db
    .updateTable('chapters')
    .set(lifecycleColumns(edit, origin))
    .where('id', '=', chapterId)
    .where('revision', '=', edit.revision)
    .$if(origin === 'author', (query) => query.where('deletedAt', 'is', null))
    .returning('revision')
    .executeTakeFirst()
    .then(outcomeOf);
}

const sameText = sql`items.published -> 'body' = excluded.published -> 'body'`;
const SIGNATURE_IF_SAME_TEXT = {
  reviewer: sql<string | null>`case when ${sameText} then items.reviewer end`,
  reviewedAt: sql<Date | null>`case when ${sameText} then items.reviewed_at end`,
};

function writeItem(
  db: Database,
  { chapterId, origin }: Publication,
  edit: Edit<ItemSource>,
  compiled: CompiledColumns,
): Promise<Outcome> {
  const columns = { ...lifecycleColumns(edit, origin), ...compiled, chapterId };
  const position = sql<number>`(select coalesce(max(position), 0) + 1 from items where chapter_id = ${chapterId})`;
  return db
    .insertInto('items')
    .values({ id: edit.source.id, position, ...columns })
    .onConflict((conflict) => {
      const existing = conflict.column('id');
      // Only the course moves an item to another chapter, or brings back one that it had withdrawn.
      const update =
        origin === 'course'
          ? existing.doUpdateSet({ ...columns, reviewer: null, reviewedAt: null })
          : existing
              .doUpdateSet({ ...SIGNATURE_IF_SAME_TEXT, ...columns })
              .where('items.chapterId', '=', chapterId)
              .where('items.deletedAt', 'is', null);
      return update.where('items.revision', '=', edit.revision);
    })
    .returning('revision')
    .executeTakeFirst()
    .then(outcomeOf);
}

async function recordHistory(db: Database, chapterId: string, now: Date): Promise<void> {
  await sql`
    insert into item_history (item_id, source, published_at)
    select id, published, ${now} from items
    where chapter_id = ${chapterId} and published is not null and published is distinct from (
      select source from item_history where item_id = items.id order by id desc limit 1
    )`.execute(db);
}
