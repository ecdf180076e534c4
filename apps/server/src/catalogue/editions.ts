import type { Grade } from '@cahier/core/content/grades';
import { sql } from 'kysely';
import type { Database } from '../database/database.ts';

/** The present state of a published chapter. */
export interface Edition {
  chapterId: string;
  /** The version alone would not do: a restored backup counts through the same numbers again. */
  stamp: string;
}

const editions = (db: Database) =>
  db
    .selectFrom('chapters')
    .select(['id as chapterId', sql<string>`concat_ws(':', id, version, fingerprint)`.as('stamp')])
    .where('published', 'is not', null);

export function findEdition(db: Database, chapterId: string): Promise<Edition | undefined> {
  return editions(db).where('id', '=', chapterId).executeTakeFirst();
}

export function listEditions(db: Database, grade?: Grade): Promise<Edition[]> {
  const all = editions(db).orderBy('id');
  return (grade ? all.where(sql`published ->> 'grade'`, '=', grade) : all).execute();
}
