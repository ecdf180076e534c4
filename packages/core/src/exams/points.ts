import type { ExamMarks } from '../study/records.ts';

/** Marks are counted in twentieths of a point, so that sums are exact. */
const UNITS_PER_POINT = 20;

const toUnits = (points: number) => Math.round(points * UNITS_PER_POINT);

export function sumPoints(points: readonly number[]): number {
  return points.reduce((sum, each) => sum + toUnits(each), 0) / UNITS_PER_POINT;
}

/** Rounded down, so that only a wholly right answer earns everything. */
export function shareOfPoints(points: number, right: number, asked: number): number {
  return Math.floor((toUnits(points) * right) / asked) / UNITS_PER_POINT;
}

/** Splits `points` in proportion to the weights, or evenly if they are all 0. The shares add up exactly. */
export function apportion(points: number, weights: readonly number[]): number[] {
  const used = weights.some((weight) => weight > 0) ? weights : weights.map(() => 1);
  const whole = used.reduce((sum, weight) => sum + weight, 0);
  let weightSoFar = 0;
  let unitsSoFar = 0;
  // Rounding the running total, and not each share, leaves nothing over.
  return used.map((weight) => {
    weightSoFar += weight;
    const units = toUnits(points * (weightSoFar / whole)) - unitsSoFar;
    unitsSoFar += units;
    return units / UNITS_PER_POINT;
  });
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
