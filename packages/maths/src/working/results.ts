import type { UnreadableReason } from '../answers/reasons.ts';

/** A false rule of calculation. Each comment shows the slip. */
export type FalseRule =
  | 'squareOfSum' // (a ± b)² = a² ± b², or with ab for 2ab
  | 'squareOfDifference' // a wrong sign in a² − 2ab + b²
  | 'signBeforeBracket' // −(a + b) = −a + b
  | 'partialDistribution' // k(a + b) = ka + b
  | 'productOfSums' // (a + b)(c + d) = ac + bd
  | 'unlikeTerms' // 2x + 3 = 5x
  | 'operationOrder' // a + b × c = (a + b) × c
  | 'sumOfFractions' // a/b + c/d = (a + c)/(b + d)
  | 'cancelledTerm' // (a + b)/a = b
  | 'splitDenominator' // a/(b + c) = a/b + a/c
  | 'divisionByFraction' // a ÷ (b/c) = a × b/c
  | 'productOfPowers' // aⁿ × aᵖ = aⁿᵖ
  | 'quotientOfPowers' // aⁿ/aᵖ = a^(n/p) or aⁿ⁺ᵖ
  | 'powerOfPower' // (aⁿ)ᵖ = aⁿ⁺ᵖ
  | 'powerOfProduct' // (3x)² = 3x²
  | 'signOfSquare' // (−3)² = −9, −3² = 9
  | 'negativeExponent' // a⁻ⁿ = −aⁿ
  | 'rootOfSum' // √(a + b) = √a + √b, either way round
  | 'rootOfSquare' // √(a²) = a
  | 'expOfSum' // eᵃ⁺ᵇ = eᵃ + eᵇ, either way round
  | 'productOfExps' // eᵃ × eᵇ = eᵃᵇ
  | 'quotientOfExps' // eᵃ/eᵇ = e^(a/b) or eᵃ⁺ᵇ
  | 'lnOfSum' // ln(a ± b) = ln a ± ln b, either way round
  | 'lnOfProduct' // ln(ab) = ln a × ln b
  | 'lnOfQuotient' // ln(a/b) = ln a / ln b, either way round
  | 'lnOfPower' // ln(aⁿ) = (ln a)ⁿ, either way round
  | 'derivativeOfProduct' // (uv)′ = u′v′
  | 'derivativeOfQuotient' // (u/v)′ = u′/v′, or a wrong sign in u′v − uv′, or v not squared
  | 'innerDerivative' // (eᵘ)′ = eᵘ: the factor u′ is missing
  | 'derivativeOfPower' // (xⁿ)′ = xⁿ⁻¹ or nxⁿ
  | 'derivativeOfConstant' // (u + k)′ = u′ + k
  | 'derivativeOfCosine'; // cos′ = sin, sin′ = −cos

/** Why a line is wrong. Every string but `code` is TeX, without dollars. */
export type Mistake =
  /** `part` is the piece of the line before to which the false rule was applied. */
  | { code: FalseRule; part: string }
  /** Dividing by this negative number turns the inequality round. */
  | { code: 'inequalityNotFlipped'; divisor: string }
  /** The inequality was turned round for no reason. */
  | { code: 'inequalityFlipped' }
  /** An inequality was multiplied or divided by something whose sign changes. */
  | { code: 'factorOfUnknownSign'; factor: string }
  /** The term changed sides and kept its sign. */
  | { code: 'movedTermSign'; term: string }
  /** ax = b gave b − a, −b/a, a/b or ab. */
  | { code: 'coefficientNotDivided'; coefficient: string }
  | { code: 'rootLostByDividing'; divisor: string; value: string }
  /** a² = k, or |a| = k, has two cases, and the one that gives `value` is missing. */
  | { code: 'negativeRootLost' | 'absoluteValueCaseLost'; value: string }
  /** The new line is not defined at the solution `value`, as after ln(x²) = 2 ln x. */
  | { code: 'domainNarrowed'; value: string }
  | { code: 'solutionAddedBySquaring'; value: string }
  /** `value` is given as a solution, but the first line is not defined there, or it is outside the domain. */
  | { code: 'forbiddenValue'; value: string }
  /** ab = k gave a = k or b = k, with k not zero. */
  | { code: 'productNotZero' }
  /** eᵘ = k, ln u = k, √u = k or u² = k gave u = k. `part` is that side. */
  | { code: 'functionDropped'; part: string }
  /** Only the bound `value` is wrong. `belongs` says whether it is a solution. */
  | { code: 'wrongBound'; value: string; belongs: boolean }
  /** The intervals where the sign is the opposite of the one asked for. */
  | { code: 'oppositeSign' }
  /** « et » for « ou », or the reverse. */
  | { code: 'andOrConfused' }
  /** A side line `Δ = …` that is not b² − 4ac for these coefficients. */
  | { code: 'wrongDiscriminant'; a: string; b: string; c: string }
  /** A side line `x1 = …` whose value is not a root. */
  | { code: 'notARoot'; value: string }
  /** A justification, a quoted formula or a sign that does not hold. `at` is a counterexample. */
  | { code: 'falseStatement'; at?: string }
  | Counterexample;

/** When no known mistake fits. `at` reads `x = 2`, and is missing when the lines hold no letter. */
export type Counterexample =
  /** `before` and `after` are the two values. One that is rounded starts with `\approx`. */
  | { code: 'differentValue'; at?: string; before: string; after: string }
  /** The line has no value: a division by zero, the root or logarithm of a negative number. */
  | { code: 'undefinedValue' }
  /** The line before holds at `at` and this one does not, or the reverse. `start` is set on the first line only. */
  | { code: 'solutionLost' | 'solutionAdded'; at: string; start?: string };

export type LineResult =
  /** A `comment` is words alone, such as « on factorise »: it gets no mark and leaves the verdict unchanged. */
  | { status: 'ok' | 'undecided' | 'comment' }
  | { status: 'wrong'; mistake: Mistake }
  | { status: 'unreadable'; reason: UnreadableReason };

export interface Working {
  /** The first is the start that the exercise gives. */
  lines: readonly string[];
  /** Where the variable lives, as an interval or a union. */
  domain?: string;
  /** The student hands the answer in: a last line that gives solutions must now give exactly the true ones. */
  final: boolean;
}

export interface WorkingResult {
  /** `correct` when every line follows. It does not say that the last line is finished. */
  verdict: 'correct' | 'incorrect' | 'unreadable' | 'undecided';
  /** One for each line, the start included. Each is judged against the last readable line before it. */
  lines: LineResult[];
  firstWrongLine: number | null;
}
