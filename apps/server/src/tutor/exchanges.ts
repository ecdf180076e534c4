import type { Exchange, Topic } from '@cahier/core/api/tutor';
import { DOCUMENT_FORMAT, type Macros } from '@cahier/richtext/document';
import type { NotNull } from 'kysely';
import type { Services } from '../services.ts';

const MOST_EXCHANGES = 30;

/** A student's latest answered questions on one exercise, oldest first. */
export async function loadExchanges(
  { db, compiler }: Services,
  userId: string,
  { exerciseId, seed }: Topic,
  macros: Macros,
): Promise<Exchange[]> {
  const rows = await db
    .selectFrom('aiRequests')
    .select(['id', 'questionIndex', 'question', 'answer', 'aiGenerated', 'document', 'documentFormat'])
    .where('userId', '=', userId)
    .where('exerciseId', '=', exerciseId)
    .where('seed', 'is not distinct from', seed ?? null)
    .where('status', '=', 'done')
    .$narrowType<{ answer: NotNull; document: NotNull }>()
    .orderBy('rank', 'desc')
    .limit(MOST_EXCHANGES)
    .execute();

  return Promise.all(
    rows.reverse().map(async ({ documentFormat, ...exchange }) => {
      if (documentFormat === DOCUMENT_FORMAT) return exchange;
      return { ...exchange, document: await compiler.run('compileText', { text: exchange.answer, macros }) };
    }),
  );
}
