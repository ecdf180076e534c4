import { z } from 'zod';
import { GRADES } from '../content/grades.ts';
import { distinctAttempts } from '../study/merge.ts';
import type { Entity, StudyRecord } from '../study/records.ts';
import { RATINGS, replayCard } from '../study/scheduling.ts';
import { SESSION_MINUTES } from '../study/settings.ts';
import { SYNC_LIMITS } from '../sync/limits.ts';

const id = z.string().regex(/^[a-z\d][\w.:-]{0,119}$/i);
const day = z.iso.date().refine((text) => text >= '1969');
const count = z.int().nonnegative();
const time = count;
const mark = z.object({ points: z.number().min(0).max(100), outOf: z.number().min(0).max(100) });
const marks = { checked: mark, selfMarked: mark };

const given = z
  .string()
  // A character can take two UTF-16 units.
  .max(2 * SYNC_LIMITS.charactersPerAnswer)
  .refine((text) => !text.includes('\0') && !/\p{Surrogate}/u.test(text), 'It holds a character that cannot be stored');

const quizAttempt = z
  .object({
    id,
    chapterId: id,
    chapterVersion: count,
    isRetry: z.boolean(),
    score: count,
    total: count.min(1),
    answers: z.array(z.object({ questionId: id, given, correct: z.boolean() })).max(200),
    finishedAt: time,
  })
  .refine(({ score, total }) => score <= total, 'The score is above the total');

const attempt = z.object({
  id,
  itemId: id,
  seed: z.number().optional(),
  verdict: z.enum(['correct', 'wrong']),
  aided: z.boolean(),
  at: time,
});

const examAttempt = z.object({
  id,
  grade: z.enum(GRADES),
  blueprintId: id,
  seed: z.number(),
  parts: z.array(z.object({ itemId: id, ...marks })).max(50),
  ...marks,
  durationSeconds: z.number().nonnegative(),
  day,
  updatedAt: time,
});

/** Only the ratings are believed: the schedule is worked out again. */
const card = z
  .object({
    cardId: id,
    ratings: z.record(day, z.enum(RATINGS)).refine((ratings) => Object.keys(ratings).length > 0, 'It has no rating'),
  })
  .transform(({ cardId, ratings }) => replayCard(cardId, ratings));

const named = <Name extends string, Value extends z.ZodType>(name: Name, value: Value) =>
  z.object({ name: z.literal(name), value, updatedAt: time });

const setting = z.discriminatedUnion('name', [
  named('grade', z.enum(GRADES).nullable()),
  named('language', z.enum(['system', 'fr', 'en'])),
  named('theme', z.enum(['system', 'light', 'dark'])),
  named('sessionMinutes', z.literal(SESSION_MINUTES)),
  named('lastItemId', id.nullable()),
]);

const record = <E extends Entity, Value extends z.ZodType>(entity: E, value: Value) =>
  z.object({ entity: z.literal(entity), value });

const studyRecord = z.discriminatedUnion('entity', [
  record(
    'progress',
    z.object({ itemId: id, state: z.enum(['notStarted', 'read', 'solved', 'unsolved']), updatedAt: time }),
  ),
  record('cards', card),
  record('quizAttempts', quizAttempt),
  record('activeDays', z.object({ day })),
  record('evidence', z.object({ skillId: id, day, attempts: z.array(attempt).min(1).transform(distinctAttempts) })),
  record(
    'reminders',
    z.object({
      time: z.iso.time({ precision: -1 }),
      weekdays: z.array(z.int().min(1).max(7)).min(1).max(7),
      updatedAt: time,
    }),
  ),
  record('settings', setting),
  record(
    'plannedTests',
    z.object({ id, day, chapterIds: z.array(id).max(100), cancelled: z.boolean(), updatedAt: time }),
  ),
  record('tickedChapters', z.object({ chapterId: id, ticked: z.boolean(), updatedAt: time })),
  record('examAttempts', examAttempt),
]);

export const payloadSchema: z.ZodType<StudyRecord[]> = z.array(studyRecord).min(1).max(SYNC_LIMITS.recordsPerWrite);

const cursor = z.object({
  epoch: z.string().max(100).describe('Changes when the database is restored from a backup.'),
  sequence: count,
});

export const syncRequestSchema = z.object({
  cursor: cursor.nullable(),
  writes: z
    .array(
      z.object({ id, payload: z.unknown().describe('Study records. Each write is checked, and answered, alone.') }),
    )
    .max(SYNC_LIMITS.writesPerRequest),
});

export const syncReplySchema = z.object({
  results: z.array(z.object({ id: z.string(), refusal: z.string().optional() })),
  records: z.array(z.unknown()).describe('The study records that changed after the cursor.'),
  cursor,
  more: z.boolean().describe('Whether another page follows.'),
  reset: z.boolean().describe('The cursor was unknown: send again every record held, and expect them all.'),
  serverTime: time,
});

export type Cursor = z.infer<typeof cursor>;
export type SyncRequest = z.infer<typeof syncRequestSchema>;
export type SyncReply = Omit<z.infer<typeof syncReplySchema>, 'records'> & { records: StudyRecord[] };
