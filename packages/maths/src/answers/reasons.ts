import type { ReadError } from '../read/errors.ts';
import type { AnswerForm, AnswerKind, Verdict } from './spec.ts';

/** Why an answer was not accepted. The app words each code. */
export type Reason = UnreadableReason | WrongFormReason | IncorrectReason | UndecidedReason;

export type UnreadableReason =
  | ReadError
  /** Readable, but not the kind of thing asked for: a number for an interval, say. */
  | { code: 'wrongKind'; kind: AnswerKind }
  /** A chain of equalities, where only the result is wanted. */
  | { code: 'severalValues' }
  | { code: 'tooLarge' }
  /** `X` or `x2` where the question says `x`. */
  | { code: 'otherLetter'; typed: string; wanted: string }
  /** A unit after the number. `expected` is the unit of the question, if it declares one. */
  | { code: 'unexpectedUnit'; typed: string; expected?: string }
  | { code: 'reversedBounds' }
  /** In Python: `^` for `**`, `=` for `==`, `0,5` for `0.5`. */
  | { code: 'pythonPower' | 'pythonEquals' | 'pythonComma' };

export type WrongFormReason =
  | { code: 'notInForm'; form: Exclude<AnswerForm, 'any'> }
  /** "You can go further": partly factored, or like terms left to collect. */
  | { code: 'factorFurther' | 'reduceFurther' }
  /** A power, but not of this base (in plain notation). */
  | { code: 'otherBase'; base: string }
  | { code: 'exactValueWanted' }
  | { code: 'roundingWanted'; decimals: number }
  /** An inequality or equation with the right solutions, still to be solved. */
  | { code: 'notSolved' }
  /** `∞` with no sign, and `[0 ; +∞]`. */
  | { code: 'unsignedInfinity' | 'closedAtInfinity' };

export type IncorrectReason =
  /** Such as `1/0` or `ln(-1)`. */
  | { code: 'undefinedValue' }
  /** The bounds are right, but one is wrongly included or left out. */
  | { code: 'wrongBrackets' }
  | { code: 'missingElements' | 'extraElements' }
  | { code: 'coordinateCount'; count: number }
  | { code: 'zeroVector' }
  /** One solution, where the whole family was asked for. */
  | { code: 'missingConstant' };

/** The author's fault, never the student's: this field of the `AnswerSpec` cannot be used. */
export interface UndecidedReason {
  code: 'faultyQuestion';
  field: 'expected' | 'tolerance' | 'domain' | 'round';
  cause?: Reason;
}

export interface Judgement {
  verdict: Verdict;
  /** Always there for `unreadable` and `wrongForm`. */
  reason?: Reason;
}
