import type { CatalogueChapter } from '../content/catalogue.ts';
import { daysToExam } from '../exams/calendar.ts';
import { addDays, type Day } from '../study/days.ts';
import { reviewQueue } from '../study/review-queue.ts';
import type { CardState } from '../study/scheduling.ts';
import { settingOf } from '../study/settings.ts';
import { testsInPreparation } from './class-tests.ts';
import { canReach } from './reach.ts';
import { CARD_MINUTES, type CardStep } from './steps.ts';
import type { Student } from './student.ts';

/** Within this many days of the date, each card is seen once, however long its interval. */
const LAST_LOOK_DAYS = { test: 7, exam: 30 };

type Wanted = (card: CardState | undefined) => boolean;

/** At most `count` cards. */
export function pickCards(student: Student, count: number): CardStep[] {
  const startedById = new Map(student.started.map((chapter) => [chapter.id, chapter]));
  const steps = new Map<string, CardStep>();
  // In order of priority. Each source scans the catalogue, so it runs only if the previous ones left room.
  for (const listCards of [cardsForTests, listReviewCards, cardsForExam]) {
    for (const { cardId, chapterId } of listCards(student)) {
      if (steps.size >= count) return [...steps.values()];
      const chapter = startedById.get(chapterId);
      const card = chapter?.items.find(({ id }) => id === cardId);
      if (chapter && card && canReach(card, chapter, student.reach))
        steps.set(cardId, { kind: 'card', itemId: cardId, chapterId, minutes: CARD_MINUTES });
    }
  }
  return [...steps.values()];
}

function listReviewCards({ chapters, records, reach, today }: Student) {
  // `reviewQueue` introduces new cards in the order of its chapters.
  const chaptersByWeight = [...chapters].sort((a, b) => b.examWeight - a.examWeight);
  return reviewQueue(chaptersByWeight, records, reach.tier, today);
}

function cardsForTests(student: Student) {
  const { started, records, today } = student;
  return testsInPreparation(records, today).flatMap(({ day, chapterIds }) => {
    const tested = started.filter(({ id }) => chapterIds.includes(id));
    const needsLook = needsLastLook(addDays(day, -LAST_LOOK_DAYS.test), today);
    return [
      ...cardsOf(tested, student, (card) => !card || needsLook(card)),
      ...cardsOf(tested, student, (card) => card !== undefined && card.dueDate <= today),
    ];
  });
}

function cardsForExam(student: Student) {
  const { started, records, today } = student;
  const grade = settingOf(records, 'grade');
  const daysLeft = grade ? daysToExam(grade, today) : undefined;
  if (daysLeft === undefined) return [];
  const examined = started.filter((chapter) => chapter.grade === grade);
  return cardsOf(examined, student, needsLastLook(addDays(today, daysLeft - LAST_LOOK_DAYS.exam), today));
}

function needsLastLook(from: Day, today: Day): Wanted {
  return (card) => today >= from && card !== undefined && Object.keys(card.ratings).every((rated) => rated < from);
}

function cardsOf(chapters: CatalogueChapter[], { records }: Student, isWanted: Wanted) {
  return chapters.flatMap((chapter) =>
    chapter.items
      .filter(({ id, type }) => type === 'card' && isWanted(records.cards[id]))
      .map(({ id }) => ({ cardId: id, chapterId: chapter.id })),
  );
}
