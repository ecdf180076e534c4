import type { CatalogueChapter } from '../content/catalogue.ts';
import { compareDays, type Day } from '../study/days.ts';
import { attemptedItems, startedChapters } from '../study/progress.ts';
import type { Records } from '../study/records.ts';
import { type Masteries, readMasteries } from './mastery.ts';
import { type Mistake, readMistakes } from './mistakes.ts';
import type { Reach } from './reach.ts';

/** What the student's checked answers say of them. */
export interface History {
  masteries: Masteries;
  mistakes: ReadonlyMap<string, Mistake>;
  attempted: ReadonlySet<string>;
}

interface Situation {
  /** The whole catalogue. */
  chapters: readonly CatalogueChapter[];
  records: Records;
  reach: Reach;
  today: Day;
}

/** All that the coach plans from. */
export interface Student extends Situation, History {
  /** The only chapters that a plan draws on. */
  started: CatalogueChapter[];
}

export function readHistory(evidence: Records['evidence']): History {
  const oldestFirst = Object.values(evidence).sort((a, b) => compareDays(a.day, b.day));
  return {
    masteries: readMasteries(oldestFirst),
    mistakes: readMistakes(oldestFirst),
    attempted: attemptedItems(evidence),
  };
}

/** Reading years of answers is the costly part, so a caller may keep `history` while the evidence is unchanged. */
export function studentOf(situation: Situation, history = readHistory(situation.records.evidence)): Student {
  return { ...situation, ...history, started: startedChapters(situation.chapters, situation.records) };
}
