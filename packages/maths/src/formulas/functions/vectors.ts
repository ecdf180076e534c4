import { FormulaError } from '../errors.ts';
import { add, multiply, subtract } from '../symbolic/arithmetic.ts';
import { squareRoot } from '../symbolic/elementary.ts';
import { type Expression, ONE, ZERO } from '../symbolic/expression.ts';
import { signOf } from '../symbolic/order.ts';
import { collection, maths, truth, type Value, zip } from '../values.ts';
import { type Arguments, functionTable } from './arguments.ts';

type Vector = Expression[];

export const VECTOR_FUNCTIONS = functionTable({
  point: [1, Infinity, (given) => collection('tuple', given.spread())],
  scalaire: [2, 2, (given) => maths(dot(given.expressions(0), given.expressions(1)))],
  norme: [1, 1, (given) => maths(squareRoot(dot(given.expressions(0), given.expressions(0))))],
  det: [2, 3, determinant],
  vectoriel: [2, 2, (given) => collection('tuple', cross(given).map(maths))],
  colineaires: [2, 2, (given) => truth(cross(given).every((coordinate) => signOf(coordinate) === 0))],
});

function dot(u: Vector, v: Vector): Expression {
  return add(...zip(u, v).map(([a, b]) => multiply(a, b)));
}

/** Of the first two arguments. Vectors of the plane get a third coordinate of 0. */
function cross(given: Arguments): Vector {
  const [x, y, z = [ZERO, ZERO] as const, extra] = zip(given.expressions(0), given.expressions(1));
  if (!x || !y || extra) throw new FormulaError('Un vecteur a deux ou trois coordonnées.');
  const minor = ([a, b]: typeof z, [c, d]: typeof z): Expression => subtract(multiply(a, d), multiply(c, b));
  return [minor(y, z), minor(z, x), minor(x, y)];
}

function determinant(given: Arguments): Value {
  if (given.items(0).length !== given.trees.length) {
    throw new FormulaError('det prend deux vecteurs du plan ou trois vecteurs de l’espace.');
  }
  return maths(dot(cross(given), given.has(2) ? given.expressions(2) : [ZERO, ZERO, ONE]));
}
