import { FormulaError } from '@cahier/maths/formulas/errors';
import type { Tree } from '@cahier/maths/tree/tree';
import type { Problem } from '../content/source.ts';

export type Statement = { line: number } & (
  | TextLine
  | ({ kind: 'draw' } & Draw)
  | { kind: 'set'; target: Target; formula: Tree }
  | { kind: 'define'; name: string; parameters: string[]; formula: Tree }
  | { kind: 'require'; condition: Tree }
  | { kind: 'if'; branches: Branch[] }
  | { kind: 'for'; target: Target; source: Source; body: Statement[] }
);

/** A line of the exercise. A placeholder stands between each two of its pieces. */
export interface TextLine {
  kind: 'text';
  pieces: string[];
  placeholders: { formula: Tree; isSigned: boolean }[];
}

/** `@sinon` has no condition. */
export interface Branch {
  line: number;
  condition?: Tree;
  body: Statement[];
}

/** A name, or the names of a point's coordinates. */
export type Target = string | string[];

export interface Draw {
  /** With a `count`, the target gets a list. */
  targets: { target: Target; count?: Tree }[];
  areDistinct: boolean;
  source: Source;
}

/** Several ranges give a point. */
export type Source = ({ ranges: Range[] } | { choices: Tree }) & { except?: Tree };

export interface Range {
  first: Tree;
  last: Tree;
  step: Tree;
}

/** Runs `work`, and turns a fault in its formulas into a problem at that line. */
export function atLine<Result>(line: number, problems: Problem[], work: () => Result): Result | undefined {
  try {
    return work();
  } catch (error) {
    if (!(error instanceof FormulaError)) throw error;
    problems.push({ line, message: error.message });
    return undefined;
  }
}
