import type { Compile } from '@cahier/richtext/document';
import { summarise } from '../content/access.ts';
import type { Exercise } from '../content/items.ts';
import { type OpenPack, type PackedItems, packItems, unpackItems } from '../content/pack.ts';
import { drawExercise } from '../drills/draw-exercise.ts';
import { type Blueprint, LANGUAGE_POINTS, PAPER_POINTS } from './blueprints.ts';
import type { PaperChoice } from './choose-items.ts';
import { forExam, scaleTo, worthOf } from './scale.ts';

/** With the language points, its questions total 20. */
export interface Paper {
  blueprint: Blueprint;
  /** Also what each automatism was drawn from. */
  seed: number;
  automatisms: Exercise[];
  problems: Exercise[];
}

/** One page of a paper: a problem, numbered from 1, or all the automatisms, numbered 0. */
export interface PaperSection {
  number: number;
  exercises: Exercise[];
  points: number;
}

/** A paper is frozen when it starts, so that an author's edit cannot change it under the student. */
export type FrozenPaper = Pick<Paper, 'blueprint' | 'seed'> & { automatisms: PackedItems; problems: PackedItems };

/** Undefined when the packs do not hold what was chosen. */
export function buildPaper(choice: PaperChoice, packs: readonly OpenPack[], compile: Compile): Paper | undefined {
  const { blueprint, seed } = choice;
  const { count = 0, points = 0 } = blueprint.automatisms ?? {};
  const exercises = packs.flatMap((pack) => pack.items.filter((item) => item.type === 'exercise'));
  const problems = choice.problems.flatMap(({ id }) => exercises.find((exercise) => exercise.id === id) ?? []);
  const automatisms = drawAutomatisms(choice, count, packs, compile);
  if (problems.length < choice.problems.length || (count > 0 && automatisms.length === 0)) return undefined;
  const evenly = automatisms.map(() => 1);
  return {
    blueprint,
    seed,
    automatisms: scaleTo(points, automatisms.map(forExam), evenly),
    problems: scaleTo(PAPER_POINTS - LANGUAGE_POINTS - points, problems.map(forExam)),
  };
}

function drawAutomatisms(
  { drills, seed }: PaperChoice,
  count: number,
  packs: readonly OpenPack[],
  compile: Compile,
): Exercise[] {
  const drawn: Exercise[] = [];
  for (const { id, chapterId } of drills) {
    if (drawn.length === count) break;
    const pack = packs.find((each) => each.chapterId === chapterId);
    const drill = pack?.items.find((item) => item.id === id);
    if (!pack || drill?.type !== 'drill') continue;
    const body = drawExercise(drill.template, seed, compile, pack.images);
    if (body?.questions.every(({ response }) => response?.kind === 'typed'))
      drawn.push({ ...summarise(drill), ...body, chapterId, type: 'exercise' });
  }
  return drawn;
}

export function exercisesOf({ automatisms, problems }: Paper): Exercise[] {
  return [...automatisms, ...problems];
}

export function sectionsOf({ automatisms, problems }: Paper): PaperSection[] {
  return [automatisms, ...problems.map((problem) => [problem])]
    .map((exercises, number) => ({ number, exercises, points: worthOf(exercises.flatMap((each) => each.questions)) }))
    .filter(({ exercises }) => exercises.length > 0);
}

/** The number that an exercise's first question bears: automatisms are numbered through. */
export function firstNumberOf(exercise: Exercise, { exercises }: PaperSection): number {
  return 1 + exercises.slice(0, exercises.indexOf(exercise)).flatMap(({ questions }) => questions).length;
}

export function freezePaper(paper: Paper): FrozenPaper {
  return { ...paper, automatisms: packItems(paper.automatisms), problems: packItems(paper.problems) };
}

export function thawPaper(frozen: FrozenPaper): Paper {
  const thaw = (items: PackedItems) => unpackItems(items).filter((item) => item.type === 'exercise');
  return { ...frozen, automatisms: thaw(frozen.automatisms), problems: thaw(frozen.problems) };
}
