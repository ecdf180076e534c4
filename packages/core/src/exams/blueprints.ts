import type { Grade } from '../content/grades.ts';

export const PAPER_POINTS = 20;

/** The official grid: four criteria, each on four levels. Together they are worth 2 of the 20 points. */
export const LANGUAGE_CRITERIA = ['spelling', 'syntax', 'vocabulary', 'organisation'] as const;
export type LanguageCriterion = (typeof LANGUAGE_CRITERIA)[number];
export const LANGUAGE_LEVEL_POINTS: readonly number[] = [0, 0.15, 0.35, 0.5];
export const LANGUAGE_POINTS = LANGUAGE_CRITERIA.length * Math.max(...LANGUAGE_LEVEL_POINTS);

export interface Blueprint {
  id: 'terminale' | 'terminale-exercise' | 'premiere';
  grade: Grade;
  minutes: number;
  allowsCalculator: boolean;
  /** Short typed answers, drawn from the drills of these chapters. */
  automatisms?: { chapterIds: string[]; count: number; points: number };
  /** The places that a problem can fill, in the paper's order. Each takes one problem at most. */
  slots: string[];
  problems: { least: number; most: number };
}

const TERMINALE = {
  grade: 'finalSpec',
  allowsCalculator: true,
  slots: ['probabilites', 'espace', 'fonction', 'suite'],
} satisfies Partial<Blueprint>;

export const BLUEPRINTS: readonly Blueprint[] = [
  { ...TERMINALE, id: 'terminale', minutes: 240, problems: { least: 4, most: 4 } },
  { ...TERMINALE, id: 'terminale-exercise', minutes: 60, problems: { least: 1, most: 1 } },
  {
    id: 'premiere',
    grade: 'secondSpec',
    minutes: 120,
    allowsCalculator: false,
    automatisms: { chapterIds: ['1-auto', '2-auto'], count: 10, points: 6 },
    slots: ['analyse', 'suite', 'geometrie-probabilites'],
    problems: { least: 2, most: 3 },
  },
];

export function blueprintsOf(grade: Grade | null): Blueprint[] {
  return BLUEPRINTS.filter((blueprint) => blueprint.grade === grade);
}
