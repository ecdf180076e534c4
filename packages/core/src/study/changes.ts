import { SYNC_LIMITS } from '../sync/limits.ts';
import type { Day } from './days.ts';
import type {
  Attempt,
  ExamAttempt,
  PlannedTest,
  ProgressState,
  QuizAnswer,
  QuizAttempt,
  Records,
  StudyRecord,
} from './records.ts';
import { type Rating, replayCard } from './scheduling.ts';
import type { SettingChoice } from './settings.ts';

/** Something that a student did. */
export type Change =
  | { type: 'markItem'; itemId: string; state: ProgressState }
  | { type: 'rateCard'; cardId: string; rating: Rating }
  | ({ type: 'finishQuiz' } & Pick<QuizAttempt, 'chapterId' | 'chapterVersion' | 'isRetry' | 'answers'>)
  | ({ type: 'recordAttempt'; skills: string[] } & Omit<Attempt, 'id' | 'at'>)
  | ({ type: 'setSetting' } & SettingChoice)
  | { type: 'setReminder'; time: string; weekdays: number[] }
  | { type: 'planTest'; test: Omit<PlannedTest, 'updatedAt'> }
  | { type: 'tickChapter'; chapterId: string; ticked: boolean }
  | { type: 'markExam'; attempt: Omit<ExamAttempt, 'day' | 'updatedAt'> };

export interface ChangeContext {
  records: Records;
  now: number;
  today: Day;
  newId: () => string;
}

function isStudy(change: Change): boolean {
  if (change.type === 'markItem') return change.state !== 'notStarted';
  if (change.type === 'finishQuiz') return change.answers.length > 0;
  return ['rateCard', 'recordAttempt', 'markExam'].includes(change.type);
}

/** Pasted text can be of any length, and hold control characters that PostgreSQL will not store. */
function storable(answer: QuizAnswer): QuizAnswer {
  const characters = [...answer.given].filter((character) => character >= ' ');
  return { ...answer, given: characters.slice(0, SYNC_LIMITS.charactersPerAnswer).join('') };
}

function recordsOfChange(change: Change, { records, now, today, newId }: ChangeContext): StudyRecord[] {
  // A change must beat the value that the student saw, even if this device's clock is behind.
  const after = (replaced?: { updatedAt: number }) => Math.max(now, (replaced?.updatedAt ?? 0) + 1);

  switch (change.type) {
    case 'markItem': {
      const { itemId, state } = change;
      return [{ entity: 'progress', value: { itemId, state, updatedAt: after(records.progress[itemId]) } }];
    }
    case 'rateCard':
      return [{ entity: 'cards', value: replayCard(change.cardId, { [today]: change.rating }) }];
    case 'finishQuiz': {
      const { type, ...quiz } = change;
      const total = quiz.answers.length;
      if (total === 0) return [];
      const score = quiz.answers.filter((answer) => answer.correct).length;
      const answers = quiz.answers.map(storable);
      return [{ entity: 'quizAttempts', value: { ...quiz, id: newId(), answers, score, total, finishedAt: now } }];
    }
    case 'recordAttempt': {
      const { type, skills, ...attempt } = change;
      const attempts = [{ ...attempt, id: newId(), at: now }];
      return skills.map((skillId) => ({ entity: 'evidence', value: { skillId, day: today, attempts } }));
    }
    case 'setSetting': {
      const { type, ...choice } = change;
      return [{ entity: 'settings', value: { ...choice, updatedAt: after(records.settings[choice.name]) } }];
    }
    case 'setReminder': {
      const { time, weekdays } = change;
      return [{ entity: 'reminders', value: { time, weekdays, updatedAt: after(records.reminders.weekly) } }];
    }
    case 'planTest': {
      const updatedAt = after(records.plannedTests[change.test.id]);
      return [{ entity: 'plannedTests', value: { ...change.test, updatedAt } }];
    }
    case 'tickChapter': {
      const { chapterId, ticked } = change;
      const updatedAt = after(records.tickedChapters[chapterId]);
      return [{ entity: 'tickedChapters', value: { chapterId, ticked, updatedAt } }];
    }
    case 'markExam': {
      const earlier = records.examAttempts[change.attempt.id];
      const value = { ...change.attempt, day: earlier?.day ?? today, updatedAt: after(earlier) };
      return [{ entity: 'examAttempts', value }];
    }
  }
}

/** The records to merge for one action, which may be made of several changes. */
export function recordsOf(changes: readonly Change[], context: ChangeContext): StudyRecord[] {
  // A millisecond apart, so that they keep their order.
  const records = changes.flatMap((change, index) => recordsOfChange(change, { ...context, now: context.now + index }));
  if (changes.some(isStudy)) records.push({ entity: 'activeDays', value: { day: context.today } });
  return records;
}
