import { differentiate } from '../algebra/derivative.ts';
import { evaluateFloat } from '../evaluate/float.ts';
import { holds, signTestsOf } from '../solve/conditions.ts';
import { divide, negate, ZERO } from '../tree/build.ts';
import { splitOn } from '../tree/shapes.ts';
import type { Tree } from '../tree/tree.ts';
import { substitute } from '../tree/walk.ts';
import { spanningSolutions } from './linear-systems.ts';

/** A linear equation that both systems imply, solved for one letter: putting it in leaves one letter fewer to compare. */
export function sharedSubstitution(a: Tree, b: Tree, letters: string[]): Record<string, Tree> | undefined {
  const implies = (system: Tree, equation: Tree): boolean =>
    splitOn(system, 'or').every((branch) =>
      [branch, ...splitOn(branch, 'and')].some((part) =>
        spanningSolutions(part, letters)?.every((place) => holds(equation, place)),
      ),
    );
  const equation = splitOn(a, 'and', 'or')
    .slice(0, 4)
    .find((one) => spanningSolutions(one, letters) && implies(a, one) && implies(b, one));
  const expression = equation && signTestsOf(equation)[0]?.expression;
  const letter = expression && letters.find((one) => evaluateFloat(differentiate(expression, one)));
  if (!expression || !letter) return undefined;
  return { [letter]: negate(divide(substitute(expression, { [letter]: ZERO }), differentiate(expression, letter))) };
}
