import Fraction from 'fraction.js';
import { expand } from '../algebra/expand.ts';
import { SUM_ONE } from '../algebra/sums.ts';
import { signTestsOf } from '../solve/conditions.ts';
import { type Place, pointOf } from '../solve/point.ts';
import { fromRational } from '../tree/build.ts';
import type { Tree } from '../tree/tree.ts';
import { someNode } from '../tree/walk.ts';

/** The coefficient of each letter, then the constant term. */
type Row = Fraction[];

const NOTHING = new Fraction(0);
const entry = (row: Row, column: number): Fraction => row[column] ?? NOTHING;

/**
 * Solutions of a system that span all the others, so that a linear system which they satisfy follows from this one.
 * Undefined unless the condition is a system of linear equations with rational coefficients.
 */
export function spanningSolutions(condition: Tree, letters: string[]): Place[] | undefined {
  if (someNode(condition, ({ type }) => type === 'or')) return undefined;
  let rows: Row[] = [];
  for (const { expression, comparator } of signTestsOf(condition)) {
    const row = comparator === '=' ? rowOf(expression, letters) : undefined;
    if (!row) return undefined;
    rows.push(row);
  }

  // Gauss-Jordan elimination. `pivots` gives the row that settles each column, or −1 for a free letter.
  const pivots: number[] = [];
  for (const column of letters.keys()) {
    const index = rows.findIndex((row, candidate) => !pivots.includes(candidate) && entry(row, column).n !== 0n);
    pivots.push(index);
    const unit = rows[index]?.map((value, _, row) => value.div(entry(row, column)));
    if (!unit) continue;
    rows = rows.map((row, i) =>
      i === index ? unit : row.map((value, k) => value.sub(entry(row, column).mul(entry(unit, k)))),
    );
  }
  if (rows.some((row, index) => !pivots.includes(index) && entry(row, letters.length).n !== 0n)) return [];

  const solutionWithOneAt = (free: number): Place =>
    Object.fromEntries(
      letters.map((letter, column) => {
        const row = rows[pivots[column] ?? -1];
        const value = row
          ? entry(row, letters.length).add(entry(row, free)).neg()
          : new Fraction(Number(column === free));
        return [letter, pointOf(fromRational(value))];
      }),
    );
  return [-1, ...[...letters.keys()].filter((column) => pivots[column] === -1)].map(solutionWithOneAt);
}

function rowOf(expression: Tree, letters: string[]): Row | undefined {
  const expanded = expand(expression);
  if (expanded?.below !== SUM_ONE) return undefined;
  const row = [...letters, ''].map(() => NOTHING);
  for (const { coefficient, powers } of expanded.above) {
    const [first, other] = powers;
    if (other || (first && !(first.exponent.equals(1) && letters.includes(first.key)))) return undefined;
    row[first ? letters.indexOf(first.key) : letters.length] = coefficient;
  }
  return row;
}
