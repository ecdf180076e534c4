import type { ExamMarks } from '../study/records.ts';

/** Marks are counted in twentieths of a point, so that sums are exact. */
const UNITS_PER_POINT = 20;
const UNITS_PER_QUARTER = UNITS_PER_POINT / 4;

const toUnits = (points: number) => Math.round(points * UNITS_PER_POINT);

export function sumPoints(points: readonly number[]): number {
  return points.reduce((sum, each) => sum + toUnits(each), 0) / UNITS_PER_POINT;
}

/** Rounded down, so that only a wholly right answer earns everything. */
export function shareOfPoints(points: number, right: number, asked: number): number {
  return Math.floor((toUnits(points) * right) / asked) / UNITS_PER_POINT;
}

/**
 * Splits `points` in proportion to `weights`, or evenly if they are all 0. The shares add up exactly. Unequal shares are
 * multiples of 0.25, as in a real marking scheme, unless that would leave a positive weight with no points.
 */
export function apportion(points: number, weights: readonly number[]): number[] {
  if (weights.length === 0) return [];
  const positiveCount = weights.filter((weight) => weight > 0).length;
  if (positiveCount === 0) return apportion(points, Array(weights.length).fill(1));

  const units = toUnits(points);
  const isUniform = new Set(weights).size === 1;
  if (isUniform && units % weights.length === 0) return weights.map(() => units / weights.length / UNITS_PER_POINT);

  const fitsQuarters = units % UNITS_PER_QUARTER === 0 && units / UNITS_PER_QUARTER >= positiveCount;
  const unitsPerStep = fitsQuarters ? UNITS_PER_QUARTER : 1;
  return splitInteger(units / unitsPerStep, weights).map((steps) => (steps * unitsPerStep) / UNITS_PER_POINT);
}

/** Adds 1 at a time to the share furthest below its quota. Positive weights whose share is still 0 go first. */
function splitInteger(total: number, weights: readonly number[]): number[] {
  const totalWeight = weights.reduce((sum, weight) => sum + weight, 0);
  const entries = weights.map((weight) => ({ quota: (total * weight) / totalWeight, share: 0 }));
  for (let count = 0; count < total; count++) {
    const emptyEntries = entries.filter(({ quota, share }) => quota > 0 && share === 0);
    const candidates = emptyEntries.length > 0 ? emptyEntries : entries;
    const next = candidates.reduce((best, entry) =>
      entry.quota - entry.share > best.quota - best.share ? entry : best,
    );
    next.share += 1;
  }
  return entries.map(({ share }) => share);
}

export function addMarks(marks: readonly ExamMarks[]): ExamMarks {
  const add = (kind: keyof ExamMarks) => ({
    points: sumPoints(marks.map((mark) => mark[kind].points)),
    outOf: sumPoints(marks.map((mark) => mark[kind].outOf)),
  });
  return { checked: add('checked'), selfMarked: add('selfMarked') };
}

export function totalOf({ checked, selfMarked }: ExamMarks): ExamMarks['checked'] {
  return {
    points: sumPoints([checked.points, selfMarked.points]),
    outOf: sumPoints([checked.outOf, selfMarked.outOf]),
  };
}
