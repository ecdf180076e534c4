export type Comparator = '=' | '≠' | '≈' | '<' | '≤' | '>' | '≥';

/** Never negative. `digits` is as typed, with a point and no spaces, so `0,50` keeps its last zero. */
export interface NumberNode {
  type: 'number';
  digits: string;
  value: number;
}

export interface Unary {
  /** A `group` is a pair of typed brackets, other than those around a numerator, a denominator or an exponent. */
  type: 'group' | 'negate' | 'plus' | 'percent' | 'factorial' | 'derivative';
  operand: Tree;
}

export interface Arithmetic {
  type: 'add' | 'subtract' | 'multiply' | 'divide' | 'power';
  left: Tree;
  right: Tree;
  /** A product written with no sign. Printers still add one where it is needed. */
  implicit?: boolean;
}

export interface Connective {
  type: 'and' | 'or' | 'union' | 'intersection' | 'without' | 'member';
  left: Tree;
  right: Tree;
}

/** A chain such as `1 < x ≤ 4` has one comparator between each pair of items. */
export interface Comparison {
  type: 'compare';
  items: Tree[];
  comparators: Comparator[];
}

export interface Interval {
  type: 'interval';
  left: Tree;
  right: Tree;
  leftClosed: boolean;
  rightClosed: boolean;
}

/** What was typed, in the form it was typed. Plain JSON. */
export type Tree =
  | NumberNode
  | { type: 'constant'; name: 'pi' | 'e' | 'infinity' }
  /** The name carries its index and primes: `x`, `α`, `u_n`, `u_(n+1)`, `y'`. */
  | { type: 'variable'; name: string }
  | Unary
  | Arithmetic
  | { type: 'call'; name: string; items: Tree[] }
  /** `(a ; b)`, `{a ; b}` and a bare `a ; b`. */
  | { type: 'tuple' | 'set' | 'list'; items: Tree[] }
  | Interval
  /** ℝ, ℝ⁺, ℝ⁻, and the same with a star. */
  | { type: 'reals'; sign?: '+' | '-'; starred: boolean }
  | Comparison
  | Connective;
