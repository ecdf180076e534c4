import type { Grade } from '../content/grades.ts';
import type { Day } from './days.ts';
import type { CardState } from './scheduling.ts';
import type { Setting } from './settings.ts';

// Times are milliseconds since 1970. A record does not name its user: whatever stores it does.

export type ProgressState = 'notStarted' | 'read' | 'solved' | 'unsolved';

export interface ItemProgress {
  itemId: string;
  state: ProgressState;
  updatedAt: number;
}

export interface QuizAnswer {
  questionId: string;
  given: string;
  correct: boolean;
}

/** Its verdicts are final: editing the questions afterwards regrades nothing. */
export interface QuizAttempt {
  id: string;
  chapterId: string;
  chapterVersion: number;
  /** A second go at the wrong answers only. */
  isRetry: boolean;
  score: number;
  total: number;
  answers: QuizAnswer[];
  finishedAt: number;
}

export interface ActiveDay {
  day: Day;
}

/** One checked answer to an exercise, a drill or a quiz question. */
export interface Attempt {
  id: string;
  itemId: string;
  /** For a drill, what it was drawn from. */
  seed?: number;
  verdict: 'correct' | 'wrong';
  /** A hint, a revealed step, AI help or an earlier try came first. */
  aided: boolean;
  at: number;
}

export interface SkillEvidence {
  skillId: string;
  day: Day;
  /** Oldest first. */
  attempts: Attempt[];
}

/** When to remind. Whether to remind is each device's own choice, so it is not here. */
export interface Reminder {
  /** `HH:mm`. */
  time: string;
  /** ISO weekdays, at least one. */
  weekdays: number[];
  updatedAt: number;
}

export interface PlannedTest {
  id: string;
  day: Day;
  chapterIds: string[];
  /** Records are never deleted, or another device would bring them back. */
  cancelled: boolean;
  updatedAt: number;
}

/** A chapter that the student has seen in class. */
export interface TickedChapter {
  chapterId: string;
  ticked: boolean;
  updatedAt: number;
}

export interface Mark {
  points: number;
  outOf: number;
}

/** What the app checked and what the student marked by rubric are kept apart. */
export interface ExamMarks {
  checked: Mark;
  selfMarked: Mark;
}

export interface ExamAttempt extends ExamMarks {
  id: string;
  grade: Grade;
  blueprintId: string;
  seed: number;
  parts: ({ itemId: string } & ExamMarks)[];
  durationSeconds: number;
  day: Day;
  updatedAt: number;
}

export interface RecordTypes {
  /** By item id. */
  progress: ItemProgress;
  /** By card id. */
  cards: CardState;
  /** By attempt id. */
  quizAttempts: QuizAttempt;
  /** By day. */
  activeDays: ActiveDay;
  /** By `skillId/day`. */
  evidence: SkillEvidence;
  /** There is one, under `weekly`. */
  reminders: Reminder;
  /** By name. */
  settings: Setting;
  /** By test id. */
  plannedTests: PlannedTest;
  /** By chapter id. */
  tickedChapters: TickedChapter;
  /** By attempt id. */
  examAttempts: ExamAttempt;
}

export type Entity = keyof RecordTypes;

/** A record with its type, as it is sent and stored. */
export type StudyRecord<E extends Entity = Entity> = { [K in E]: { entity: K; value: RecordTypes[K] } }[E];

/** All that is known of one student. A table keeps its identity for as long as nothing in it changes. */
export type Records = { readonly [E in Entity]: Readonly<Record<string, RecordTypes[E]>> };

export const NO_RECORDS: Records = {
  progress: {},
  cards: {},
  quizAttempts: {},
  activeDays: {},
  evidence: {},
  reminders: {},
  settings: {},
  plannedTests: {},
  tickedChapters: {},
  examAttempts: {},
};
