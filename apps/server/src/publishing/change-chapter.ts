import { sql } from 'kysely';
import type { Database } from '../database/database.ts';
import { ApiError } from '../http/errors.ts';
import type { Services } from '../services.ts';

const FINGERPRINT = sql<string | null>`md5(chapters.published::text || (
  select coalesce(string_agg(concat(published, compiled_format, compiled_macros, reviewer), '' order by position, id), '')
  from items
  where chapter_id = chapters.id and published is not null
))`;

/**
 * Every write that students might see goes through here. It runs `change` in a transaction that holds the chapter's
 * lock, then adds exactly one to the version if what students see differs. Drafts and no-ops so add nothing.
 */
export function changeChapter<Result>(
  { db, clock }: Pick<Services, 'db' | 'clock'>,
  chapterId: string,
  change: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (transaction) => {
    const chapter = transaction.selectFrom('chapters').where('id', '=', chapterId);
    const before = await chapter.select(['fingerprint', 'version']).forNoKeyUpdate().executeTakeFirst();
    if (!before) throw new ApiError(404, 'not_found', 'No such chapter.');

    const result = await change(transaction);

    const { fingerprint } = await chapter.select(FINGERPRINT.as('fingerprint')).executeTakeFirstOrThrow();
    if (fingerprint !== before.fingerprint) {
      const next = { fingerprint, version: before.version + 1, updatedAt: clock.now() };
      await transaction.updateTable('chapters').set(next).where('id', '=', chapterId).execute();
    }
    return result;
  });
}
