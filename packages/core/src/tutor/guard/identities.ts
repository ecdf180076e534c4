import { evaluateFloat } from '@cahier/maths/evaluate/float';
import { unsigned } from '@cahier/maths/tree/shapes';
import type { Tree } from '@cahier/maths/tree/tree';
import { isConstant, someNode, variablesOf } from '@cahier/maths/tree/walk';
import { areDifferent } from './compare-values.ts';
import type { Mention } from './mentions.ts';

/** An equality with variables is false only as an identity: as an equation, it is something to solve. */
export type EqualityRole = 'identity' | 'equation' | 'unknown';

const SOLVING_WORDS =
  /equation|equiva|resou|resol|solution|cherch|suppos|\btel(le)?s? qu|condition|devient|revient a|verifi|lorsque|quand|pour quel|traduis|\bpose|\bdoi[tv]|il faut|isole/;
const REWRITING_WORDS =
  /developp|factoris|facteur|formule|regle|propriete|rappel|souviens|utilise|identite|pour tou|toujours|simplifi|redui|distribu/;
const LARGE_SAMPLE = 1e7;

/** What the sentence of `mention` says that its equalities are, or else `defaultRole`. */
export function getEqualityRole({ before, after }: Mention, defaultRole: EqualityRole): EqualityRole {
  const nearestWords = before.split('#').at(-1) ?? '';
  if (REWRITING_WORDS.test(nearestWords)) return SOLVING_WORDS.test(nearestWords) ? 'unknown' : 'identity';
  if (SOLVING_WORDS.test(nearestWords)) return 'equation';
  return SOLVING_WORDS.test(before + after) ? 'unknown' : defaultRole;
}

export function isFalseIdentity(left: Tree, right: Tree, role: EqualityRole): boolean {
  if (role === 'equation' || isConstant(right) || unsigned(left).tree.type === 'variable') return false;
  if (variablesOf(left).join() !== variablesOf(right).join()) return false;
  return (role === 'identity' || isGeneralRule(left, right) || isExpansion(left, right)) && areDifferent(left, right);
}

/** As `ln(ab) = ln a + ln b`: the course solves no non-linear equation with two unknowns on each side. */
function isGeneralRule(left: Tree, right: Tree): boolean {
  const isNonLinear = (side: Tree): boolean => someNode(side, ({ type }) => type === 'call' || type === 'power');
  return variablesOf(left).length > 1 && [left, right].every(isNonLinear);
}

/** As `2(x − 5) = 2x − 10`: one side has brackets, and both have the same leading term. */
function isExpansion(left: Tree, right: Tree): boolean {
  const scope = Object.fromEntries(variablesOf(left).map((variable) => [variable, LARGE_SAMPLE]));
  const hasBrackets = [left, right].some((side) => someNode(side, ({ type }) => type === 'group'));
  return hasBrackets && Math.abs(evaluateFloat(left, scope) / evaluateFloat(right, scope) - 1) < 1e-4;
}
