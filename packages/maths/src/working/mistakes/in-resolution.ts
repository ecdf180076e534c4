import { areEqual } from '../../compare/are-equal.ts';
import { compareSolutions, type Setting, type Trial } from '../../compare/same-solutions.ts';
import { toTex } from '../../print/to-tex.ts';
import type { Tree } from '../../tree/tree.ts';
import type { FalseRule, Mistake } from '../results.ts';
import { placeTex } from '../show.ts';
import { type Slip, slipsOf } from './false-rules.ts';
import { counterexamplesIn, type Diagnosis, type FaultyStep, leadsTo, relationOf } from './faulty-step.ts';
import {
  addedBySquaring,
  coefficientNotDivided,
  functionDropped,
  lostSolution,
  movedTermSign,
  productNotZero,
} from './in-equations.ts';
import { factorOfUnknownSign, wrongBound, wrongWayRound } from './in-inequalities.ts';

/** These fit almost any line, so they are named only when the student has written their very result. */
const LOOSE_RULES: FalseRule[] = ['unlikeTerms', 'operationOrder', 'cancelledTerm'];

const andOrConfused: Diagnosis = ({ before, after, setting }) => {
  if (after.type !== 'and' && after.type !== 'or') return undefined;
  const swapped: Tree = { ...after, type: after.type === 'and' ? 'or' : 'and' };
  const { equality, trials } = compareSolutions(before, swapped, setting);
  const isTelling = new Set(trials.map(({ first }) => first)).size > 1;
  return equality === 'equal' && isTelling ? { code: 'andOrConfused' } : undefined;
};

function byFalseRule(fits: (slip: Slip, step: FaultyStep) => boolean): Diagnosis {
  return (step) => {
    const slip = [...slipsOf(step.before)].find((one) => fits(one, step));
    return slip && { code: slip.code, part: toTex(slip.part) };
  };
}

function isWrittenOut({ result }: Slip, { after, setting }: FaultyStep): boolean {
  const [guess, typed] = [relationOf(result), relationOf(after)];
  if (!guess || !typed || guess.comparator !== typed.comparator) return false;
  return (['right', 'left'] as const).every((side) => areEqual(guess[side], typed[side], setting.domain) === 'equal');
}

/** From the surest to the most speculative. */
const DIAGNOSES: Diagnosis[] = [
  wrongWayRound,
  wrongBound,
  andOrConfused,
  lostSolution,
  byFalseRule((slip, step) => isWrittenOut(slip, step) && leadsTo(slip.result, step)),
  factorOfUnknownSign,
  addedBySquaring,
  productNotZero,
  coefficientNotDivided,
  movedTermSign,
  functionDropped,
  byFalseRule(({ code, result }, step) => !LOOSE_RULES.includes(code) && leadsTo(result, step)),
];

/** Why `after` does not have the solutions of `before`. The trials must hold a counterexample. */
export function mistakeInResolution(before: Tree, after: Tree, trials: Trial[], setting: Setting): Mistake {
  const faults = counterexamplesIn(trials);
  const step = {
    before,
    after,
    setting,
    trials,
    lost: faults.filter(({ first }) => first),
    added: faults.filter(({ second }) => second),
  };
  for (const diagnose of DIAGNOSES) {
    const mistake = diagnose(step);
    if (mistake) return mistake;
  }
  // A false solution is shown first: a lost one would give the answer away.
  const fault = step.added[0] ?? step.lost[0];
  return { code: step.added.length ? 'solutionAdded' : 'solutionLost', at: placeTex(fault?.place ?? {}) };
}
