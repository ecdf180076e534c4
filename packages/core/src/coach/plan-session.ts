import { createRandom, shuffle } from '@cahier/maths/random';
import { rankNeeds } from './needs.ts';
import { pickCards } from './pick-cards.ts';
import { pickTasks } from './pick-tasks.ts';
import { CARD_MINUTES, type Step, totalMinutes } from './steps.ts';
import type { Student } from './student.ts';

/** Kept for cards, when there are enough. They also get whatever the tasks leave. */
const CARD_SHARE = 0.3;
const MIN_MISTAKE_LIMIT = 2;
const MINUTES_PER_MISTAKE = 5;
const PLACEMENT = { count: 10, minutes: 20, maxTaskMinutes: 2 };

/** Today's session, within `minutes`: cards to warm up, then mixed tasks. */
export function planSession(student: Student, minutes: number): Step[] {
  const cards = pickCards(student, minutes / CARD_MINUTES);
  const cardMinutes = Math.min(totalMinutes(cards), Math.floor(minutes * CARD_SHARE));
  const needs = rankNeeds(student, Math.max(MIN_MISTAKE_LIMIT, minutes / MINUTES_PER_MISTAKE));
  const tasks = pickTasks(needs, student, { minutes: minutes - cardMinutes });
  return [...cards.slice(0, Math.floor((minutes - totalMinutes(tasks)) / CARD_MINUTES)), ...tasks];
}

/** About ten questions, dealt round the started chapters from the one that weighs most in the exam. */
export function planPlacement(student: Student): Step[] {
  const random = createRandom(student.today);
  const isPractised = ({ id }: { id: string }) => Number(student.masteries.has(id));
  const needs = student.started
    .flatMap((chapter) =>
      shuffle(chapter.skills, random)
        .sort((a, b) => isPractised(a) - isPractised(b))
        .map((skill, round) => ({ skill, chapter, round, reason: 'placement' as const })),
    )
    .sort((a, b) => a.round - b.round || b.chapter.examWeight - a.chapter.examWeight);
  return pickTasks(needs, student, PLACEMENT);
}
