import type { Skill } from '../content/source.ts';
import type { Day } from '../study/days.ts';
import type { Rating } from '../study/scheduling.ts';
import { levelOn } from './mastery.ts';
import { type Step, skillsOf } from './steps.ts';
import type { Student } from './student.ts';

export const SESSION_RUN_FORMAT = 1;

/** A session under way. Its steps are fixed when it starts, since every answer changes what a plan would be. */
export interface SessionRun {
  day: Day;
  seed: number;
  done: Step[];
  /** Starts with the step on screen. */
  remaining: Step[];
  levelsBefore: Record<string, number>;
  /** The ids of its items that stood as mistakes. */
  mistakesBefore: string[];
}

export interface SessionOutcome {
  improved: Skill[];
  /** Missed in this session. */
  toRevisit: Skill[];
  repairedCount: number;
}

export function startRun({ masteries, mistakes, today }: Student, steps: Step[], seed: number): SessionRun {
  return {
    day: today,
    seed,
    done: [],
    remaining: steps,
    levelsBefore: Object.fromEntries(skillsOf(steps).map((id) => [id, levelOn(masteries.get(id), today)])),
    mistakesBefore: [...new Set(steps.map(({ itemId }) => itemId))].filter((id) => mistakes.has(id)),
  };
}

/** What the drill on screen is drawn from: new numbers, unless the step asks for a past draw. */
export function drawSeed({ seed, done, remaining: [step] }: SessionRun): number {
  return (step?.kind === 'task' ? step.seed : undefined) ?? seed + done.length;
}

/** A card rated Again comes back once, at the end. */
export function afterStep(run: SessionRun, rating?: Rating): SessionRun {
  const [step, ...remaining] = run.remaining;
  if (!step) return run;
  if (step.kind === 'card' && rating === 'again' && !step.isSecondLook) remaining.push({ ...step, isSecondLook: true });
  return { ...run, done: [...run.done, step], remaining };
}

/** For a step whose item has been withdrawn, locked or put out of reach since the session began. */
export function withoutStep(run: SessionRun): SessionRun {
  return { ...run, remaining: run.remaining.slice(1) };
}

export function outcomeOf(run: SessionRun, { chapters, masteries, mistakes, today }: Student): SessionOutcome {
  const worked = skillsOf(run.done);
  const missed = skillsOf(run.done.filter(({ itemId }) => (mistakes.get(itemId)?.day ?? '') >= run.day));
  const skills = chapters.flatMap((chapter) => chapter.skills.filter(({ id }) => worked.includes(id)));
  const improved = skills.filter(({ id }) => levelOn(masteries.get(id), today) > (run.levelsBefore[id] ?? 0));
  return {
    improved,
    toRevisit: skills.filter((skill) => missed.includes(skill.id) && !improved.includes(skill)),
    repairedCount: run.mistakesBefore.filter((id) => !mistakes.has(id)).length,
  };
}
