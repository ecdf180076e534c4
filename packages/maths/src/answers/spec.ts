export const ANSWER_KINDS = [
  'number',
  'expression',
  'interval',
  'set',
  'tuple',
  'equation',
  'limit',
  /** A lone `+` or `-`, as in a table of signs. */
  'sign',
  /** Up to an added constant. */
  'antiderivative',
  /** A direction or normal vector: up to a non-zero factor. */
  'vector',
  /** A parametric line: any point and direction that give the same line. */
  'line',
  /** A Python expression or condition, judged by value. */
  'python',
] as const;

export type AnswerKind = (typeof ANSWER_KINDS)[number];

export const ANSWER_FORMS = [
  'any',
  'calculated',
  'expanded',
  'factored',
  'canonical',
  'irreducible',
  'decimal',
  'scientific',
  /** a√b with b as small as possible. */
  'radical',
  'singleFraction',
  'power',
  'singleLn',
  'singleExp',
  /** An equation solved for one letter, as in y = mx + p. */
  'reduced',
] as const;

export type AnswerForm = (typeof ANSWER_FORMS)[number];

/** What a typed answer is judged against. Every string is in the notation that students type. */
export interface AnswerSpec {
  kind: AnswerKind;
  expected: string;
  /** Binds the student's answer only. */
  form?: AnswerForm;
  /** Decimals asked for. */
  round?: number;
  /** A decimal string, so that the boundary is compared exactly. */
  tolerance?: string;
  /** The student may add it or leave it out. */
  unit?: string;
  /** A letter of `expected` that the student may rename. */
  constant?: string;
  /** Where the variable lives, as an interval or a union. */
  domain?: string;
}

export type Verdict = 'correct' | 'wrongForm' | 'incorrect' | 'unreadable' | 'undecided';
