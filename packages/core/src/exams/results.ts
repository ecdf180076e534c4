import type { CatalogueChapter } from '../content/catalogue.ts';
import { compareDays } from '../study/days.ts';
import type { ExamAttempt, Mark, Records } from '../study/records.ts';
import { LANGUAGE_POINTS } from './blueprints.ts';
import { isSuccess } from './marking.ts';
import { addMarks, sumPoints, totalOf } from './points.ts';

export interface Breakdown {
  automatisms: Mark;
  /** A problem that has been withdrawn since has no title. */
  problems: { title?: string; mark: Mark }[];
  language: Mark;
  /** The chapters that teach what went wrong. */
  toRevise: CatalogueChapter[];
}

/** Oldest first. */
export function pastAttempts(records: Pick<Records, 'examAttempts'>): ExamAttempt[] {
  return Object.values(records.examAttempts).sort((a, b) => compareDays(a.day, b.day) || a.updatedAt - b.updatedAt);
}

/** Needs only the record and the catalogue, so it reads the same on every device. */
export function breakDown(attempt: ExamAttempt, chapters: readonly CatalogueChapter[]): Breakdown {
  const ids = new Set(attempt.parts.map(({ itemId }) => itemId));
  const items = chapters.flatMap((chapter) => chapter.items.filter(({ id }) => ids.has(id)));
  const parts = attempt.parts.map((part) => ({ ...part, item: items.find(({ id }) => id === part.itemId) }));
  const missed = new Set(parts.flatMap((part) => (isSuccess(part) ? [] : (part.item?.skills ?? []))));
  return {
    automatisms: totalOf(addMarks(parts.filter(({ item }) => item?.type === 'drill'))),
    problems: parts
      .filter(({ item }) => item?.type !== 'drill')
      .map((part) => ({ title: part.item?.title, mark: totalOf(part) })),
    language: {
      points: sumPoints([totalOf(attempt).points, -totalOf(addMarks(parts)).points]),
      outOf: LANGUAGE_POINTS,
    },
    toRevise: chapters.filter(({ role, skills }) => role === 'course' && skills.some(({ id }) => missed.has(id))),
  };
}
