import { add, call, multiply, power, TWO, variable, ZERO } from '../tree/build.ts';
import type { Tree } from '../tree/tree.ts';
import { childrenOf, isConstant, nodesOf, substitute, ungroup, variablesOf } from '../tree/walk.ts';
import { checkLinks, linksOf } from './calculation.ts';
import { compareValues, type Exercise } from './exercise.ts';
import type { LineResult } from './results.ts';
import { type Definitions, defineFunction } from './side-lines.ts';
import { FALSE_STATEMENT } from './statements.ts';

const FORMULA_LETTER = /^([abkmnp]|[uv]'?)$/;
const FUNCTION_LETTER = /^[uv]'?$/;
const MAX_CANDIDATES = 10;

const X = variable('x');
/** Two positive, unrelated functions on which a rule of differentiation is tested. */
const SAMPLE_FUNCTIONS: Definitions = {
  ...defineFunction('u', add(power(X, TWO), TWO)),
  ...defineFunction('v', add(call('sin', multiply(TWO, X)), TWO)),
};

/** Checks a formula of the course, such as `(uv)' = u'v + uv'`. Undefined for any other line. */
export function checkQuotedFormula(line: Tree, { start }: Exercise): LineResult | undefined {
  const [first, ...links] = linksOf(line) ?? [];
  if (!first || first.value.type === 'variable' || links.length === 0) return undefined;
  const usesFormulaLetters = variablesOf(line).every(
    (name) => FORMULA_LETTER.test(name) && !variablesOf(start).includes(name),
  );
  if (!usesFormulaLetters || childrenOf(line).some(isConstant)) return undefined;

  const sampled = links.map((link) => ({ ...link, value: substitute(link.value, SAMPLE_FUNCTIONS) }));
  const { result } = checkLinks(substitute(first.value, SAMPLE_FUNCTIONS), sampled, { start: ZERO, letter: 'x' });
  return result.status === 'wrong' ? FALSE_STATEMENT : result;
}

/** Whether `line` uses u or v, as `u'v + uv'` does, although the start has neither. */
export function usesFunctionLetters(line: Tree, { start }: Exercise): boolean {
  return variablesOf(line).some((name) => FUNCTION_LETTER.test(name) && !variablesOf(start).includes(name));
}

/** The parts of `operand` that u and v stand for in `line`, when the student has not defined them. */
export function inferFunctions(line: Tree, operand: Tree, exercise: Exercise): Definitions | undefined {
  const formula = linksOf(line)?.[0]?.value ?? line;
  const candidates = nodesOf(ungroup(operand)).slice(0, MAX_CANDIDATES).map(defineOperands);
  const isComplete = (definitions: Definitions): boolean =>
    !usesFunctionLetters(substitute(line, definitions), exercise);
  const match = candidates
    .filter(isComplete)
    .find((definitions) => compareValues(exercise.start, substitute(formula, definitions), exercise) === 'equal');
  return match ?? candidates.slice(0, 1).find((definitions) => 'v' in definitions);
}

function defineOperands(node: Tree): Definitions {
  const [u, v] = childrenOf(node).filter((child) => !isConstant(child));
  return { ...(u && defineFunction('u', u)), ...(v && defineFunction('v', v)) };
}
