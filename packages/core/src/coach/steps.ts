import type { ItemSummary } from '../content/items.ts';
import type { ItemType } from '../content/source.ts';
import type { NeedReason } from './needs.ts';

export const CARD_MINUTES = 0.25;
const USUAL_MINUTES: Partial<Record<ItemType, number>> = { question: 1, drill: 2 };
const EXERCISE_MINUTES = 5;

interface Placed {
  itemId: string;
  chapterId: string;
  minutes: number;
}

export interface CardStep extends Placed {
  kind: 'card';
  /** It was rated Again earlier in this session. */
  isSecondLook?: boolean;
}

/** A drill, a quiz question or an exercise. */
export interface TaskStep extends Placed {
  kind: 'task';
  skillIds: string[];
  /** A past draw of a drill, to do again. Without it, the numbers are new. */
  seed?: number;
  reason: NeedReason | 'placement';
}

export type Step = CardStep | TaskStep;

export function minutesOf(item: ItemSummary): number {
  return item.minutes ?? USUAL_MINUTES[item.type] ?? EXERCISE_MINUTES;
}

export function totalMinutes(steps: readonly Step[]): number {
  return steps.reduce((sum, { minutes }) => sum + minutes, 0);
}

export function taskOf(item: ItemSummary, task: Pick<TaskStep, 'chapterId' | 'seed' | 'reason'>): TaskStep {
  return { ...task, kind: 'task', itemId: item.id, skillIds: item.skills, minutes: minutesOf(item) };
}

export function countSteps(steps: readonly Step[]): { cards: number; tasks: number } {
  return {
    cards: new Set(steps.filter((step) => step.kind === 'card').map(({ itemId }) => itemId)).size,
    tasks: steps.filter((step) => step.kind === 'task').length,
  };
}

export function skillsOf(steps: readonly Step[]): string[] {
  return [...new Set(steps.flatMap((step) => (step.kind === 'task' ? step.skillIds : [])))];
}
