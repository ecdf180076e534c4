import { isRealSet } from '../../solve/real-sets.ts';
import type { Tree } from '../../tree/tree.ts';
import { bestOf, INCORRECT, incorrect, worstOf } from '../judgements.ts';
import type { Judgement } from '../reasons.ts';
import type { Rules } from '../rules.ts';
import { checkTuple } from './coordinates.ts';
import { checkInterval } from './interval.ts';
import { checkValue } from './value.ts';

/** Order and repeats do not matter. Either side may also be ℝ or an interval. */
export function checkSet(expected: Tree, given: Tree, rules: Rules): Judgement {
  if (expected.type !== 'set' || given.type !== 'set') {
    const holdReals = [expected, given].every((side) => side.type !== 'set' || isRealSet(side));
    return holdReals ? checkInterval(expected, given, rules) : INCORRECT;
  }

  const table = expected.items.map((wanted) => given.items.map((typed) => checkElement(wanted, typed, rules)));
  const ofExpected = worstOf(table.map(bestOf));
  const ofGiven = worstOf(given.items.map((_, column) => bestOf(table.map((row) => row[column] ?? INCORRECT))));
  const [isLacking, hasExtra] = [ofExpected.verdict === 'incorrect', ofGiven.verdict === 'incorrect'];
  const isPartlyRight = isLacking !== hasExtra && expected.items.length > 0 && given.items.length > 0;
  return isPartlyRight
    ? incorrect({ code: isLacking ? 'missingElements' : 'extraElements' })
    : worstOf([ofExpected, ofGiven]);
}

function checkElement(expected: Tree, given: Tree, rules: Rules): Judgement {
  if (expected.type === 'tuple' && given.type === 'tuple') return checkTuple(expected, given, rules);
  return expected.type === 'tuple' || given.type === 'tuple' ? INCORRECT : checkValue(expected, given, rules);
}
