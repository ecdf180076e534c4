import { differentiate } from '../../algebra/derivative.ts';
import { bind, type Context } from '../context.ts';
import { FormulaError } from '../errors.ts';
import { add, expand, multiply } from '../symbolic/arithmetic.ts';
import { type Expression, lettersOf, ONE, rational, ZERO } from '../symbolic/expression.ts';
import { factorise, regroup } from '../symbolic/factoring.ts';
import { coefficientsOf, realRoots } from '../symbolic/polynomials.ts';
import { toTree } from '../symbolic/to-tree.ts';
import { asExpression, asTree, list, maths, sorted, type Value, withoutRepeats } from '../values.ts';
import { type Arguments, type Evaluate, functionTable } from './arguments.ts';
import { unary } from './numbers.ts';

/** What a search for factors counts for, in steps of evaluation. */
const FACTORING_STEPS = 200;

export const ALGEBRA_FUNCTIONS = functionTable({
  developper: unary(expand),
  regrouper: unary(regroup),
  factoriser: [1, 1, factors],
  numerateur: unary((x) => multiply(regroup(x), denominatorOf(regroup(x)))),
  denominateur: unary((x) => denominatorOf(regroup(x))),
  coefficient: [2, 3, (given) => maths(coefficients(given, 2)[given.integer(1, 0, 20)] ?? ZERO)],
  racines: [1, 1, roots],
  derivee: [1, 2, derivative],
  remplacer: [3, 3, replace],
});

/** Term by term, as a teacher does: the derivative of x + 1/x is not put over one denominator. */
export function derivativeOf(expression: Expression, letter: string, context: Context, evaluate: Evaluate): Expression {
  const derivatives = expression.map((term) => differentiate(toTree([term]), letter));
  return add(...derivatives.map((tree) => regroup(asExpression(evaluate(tree, { ...context, scope: undefined })))));
}

function derivative(given: Arguments): Value {
  const expression = given.expression(0);
  return maths(derivativeOf(expression, unknownOf(expression, given, 1), given.context, given.evaluate));
}

function replace(given: Arguments): Value {
  const context = bind({ ...given.context, scope: undefined }, given.name(1), given.value(2));
  return given.evaluate(asTree(given.value(0)), context);
}

function factors(given: Arguments): Value {
  given.context.spend(FACTORING_STEPS);
  return maths(factorise(given.expression(0)));
}

function roots(given: Arguments): Value {
  given.context.spend(FACTORING_STEPS);
  const polynomial = coefficients(given, 1);
  if (polynomial.length === 0) throw new FormulaError('Ce polynôme est nul : tout nombre en est une racine.');
  return list(withoutRepeats(sorted(realRoots(polynomial).map(maths))));
}

function coefficients(given: Arguments, letterIndex: number): Expression[] {
  const expression = given.expression(0);
  const found = coefficientsOf(expression, unknownOf(expression, given, letterIndex));
  if (!found) throw new FormulaError('Cette expression n’est pas un polynôme.');
  return found;
}

function unknownOf(expression: Expression, given: Arguments, index: number): string {
  if (given.has(index)) return given.name(index);
  const [letter = 'x', other] = lettersOf(expression);
  if (other)
    throw new FormulaError(`Il y a plusieurs lettres (${letter}, ${other}) : préciser laquelle est la variable.`);
  return letter;
}

function denominatorOf([term, other]: Expression): Expression {
  if (!term || other) return ONE;
  const factors = term.factors.flatMap(({ atom, power }) => (power < 0 ? { atom, power: -power } : []));
  return multiply(
    rational(term.coefficient.d),
    ONE.map((unit) => ({ ...unit, factors })),
  );
}
