import { basename, dirname } from 'node:path';
import { sql } from 'kysely';
import type { Course } from '../catalogue/read-course.ts';
import { changeChapter } from './change-chapter.ts';
import type { Publisher } from './publish.ts';

/**
 * Withdraws the chapters and items that have left the course, unless an author has touched them. They keep their
 * revision, and so come back if the course has them again. Gives the number of items.
 */
export async function withdrawMissing(services: Publisher, course: Course): Promise<number> {
  const stored = await services.db.selectFrom('chapters').select('id').where('deletedAt', 'is', null).execute();
  // What is missing from a folder that could not be read whole may only be mistyped.
  const misreadFolders = new Set(course.problems.map(({ file }) => basename(dirname(file))));

  let count = 0;
  for (const { id } of stored) {
    const shipped = course.chapters.find((chapter) => chapter.source.id === id);
    if (misreadFolders.has(shipped ? basename(dirname(shipped.file)) : id)) continue;
    count += await withdrawFrom(
      services,
      id,
      shipped?.items.map((item) => item.source.id),
    );
  }
  return count;
}

/** With no `shippedIds`, the whole chapter has left the course. */
function withdrawFrom(services: Publisher, chapterId: string, shippedIds?: string[]): Promise<number> {
  const withdrawn = { published: null, shippedHash: null, deletedAt: services.clock.now() };

  return changeChapter(services, chapterId, async (transaction) => {
    const { numUpdatedRows } = await transaction
      .updateTable('items')
      .set({ ...withdrawn, compiled: null, shippedPosition: null })
      .where('chapterId', '=', chapterId)
      .where('deletedAt', 'is', null)
      .whereRef('revision', '=', 'shippedRevision')
      .where(sql<boolean>`id <> all(${shippedIds ?? []})`)
      .executeTakeFirst();

    if (!shippedIds) {
      const authorsItems = transaction
        .selectFrom('items')
        .select('id')
        .where('chapterId', '=', chapterId)
        .where('deletedAt', 'is', null);
      await transaction
        .updateTable('chapters')
        .set(withdrawn)
        .where('id', '=', chapterId)
        .whereRef('revision', '=', 'shippedRevision')
        .where((row) => row.not(row.exists(authorsItems)))
        .execute();
    }
    return Number(numUpdatedRows);
  });
}
