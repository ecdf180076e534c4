import { sql } from 'kysely';
import type { Database } from '../database/database.ts';
import { ApiError } from '../http/errors.ts';

// What chapters and items have in common.

export const NEXT_REVISION = { revision: sql<number>`revision + 1` };

export function stale(): ApiError {
  return new ApiError(409, 'stale', 'It has changed since that revision.');
}

export function notFound(): ApiError {
  return new ApiError(404, 'not_found', 'There is nothing with this id.');
}

/** Call it under the chapter's lock, before a write. */
export async function expectRevision(
  db: Database,
  table: 'chapters' | 'items',
  id: string,
  revision: number,
): Promise<void> {
  await db
    .selectFrom(table)
    .select('id')
    .where('id', '=', id)
    .where('revision', '=', revision)
    .where('deletedAt', 'is', null)
    .executeTakeFirstOrThrow(stale);
}

interface Ranked {
  id: string;
  rank: number;
}

/** The rows whose rank changes when one moves to the index `to`. The same ranks are dealt again, ties aside. */
export function reranked(rows: Ranked[], id: string, to: number): Ranked[] {
  const moved = rows.filter((row) => row.id !== id);
  moved.splice(to, 0, ...rows.filter((row) => row.id === id));
  let rank = -1;
  return moved.flatMap((row, index) => {
    rank = Math.max(rank + 1, rows[index]?.rank ?? 0);
    return rank === row.rank ? [] : [{ id: row.id, rank }];
  });
}
