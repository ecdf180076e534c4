import { shuffle } from '../../random.ts';
import { FormulaError } from '../errors.ts';
import { add, multiply } from '../symbolic/arithmetic.ts';
import { ONE, ZERO } from '../symbolic/expression.ts';
import {
  asBoolean,
  asExpression,
  asItems,
  asRational,
  integer,
  list,
  MAX_ITEMS,
  maths,
  isSame,
  sorted,
  truth,
  type Value,
  withoutRepeats,
} from '../values.ts';
import { type Arguments, functionTable } from './arguments.ts';

const LARGEST_BOUND = 1_000_000;

export const LIST_FUNCTIONS = functionTable({
  liste: [1, Infinity, (given) => list(given.spread())],
  suite: [3, 4, (given) => list(sourceOf(given).map((item) => given.value(0, { [given.name(1)]: item })))],
  filtrer: [
    3,
    4,
    (given) => list(sourceOf(given).filter((item) => asBoolean(given.value(0, { [given.name(1)]: item })))),
  ],
  trier: [1, Infinity, (given) => list(sorted(given.spread()))],
  melanger: [1, Infinity, (given) => list(shuffle(given.spread(), given.context.random))],

  element: [2, Infinity, element],
  taille: [1, 1, (given) => integer(given.items(0).length)],
  position: [2, 2, position],
  distincts: [1, Infinity, (given) => truth(uniqueArguments(given).length === given.spread().length)],
  somme: [1, Infinity, (given) => maths(add(...given.spread().map(asExpression)))],
  produit: [1, Infinity, (given) => maths(given.spread().map(asExpression).reduce(multiply, ONE))],
  cumuls: [1, 1, runningTotals],
});

export function uniqueArguments(given: Arguments): Value[] {
  const items = given.spread();
  given.context.spend(items.length ** 2 / 2);
  return withoutRepeats(items);
}

/** After the formula and its letter comes a list, or two bounds. */
function sourceOf(given: Arguments): Value[] {
  if (!given.has(3)) return given.items(2);
  const first = given.integer(2, -LARGEST_BOUND, LARGEST_BOUND);
  const last = given.integer(3, first - 1, first + MAX_ITEMS - 1);
  return Array.from({ length: last - first + 1 }, (_, offset) => integer(first + offset));
}

function element(given: Arguments): Value {
  let value = given.value(0);
  for (let index = 1; given.has(index); index++) {
    const items = asItems(value);
    const rank = asRational(given.value(index)).valueOf();
    const item = items[rank - 1];
    if (!item) throw new FormulaError(`Cette liste est numérotée de 1 à ${items.length} : il n’y a pas de n° ${rank}.`);
    value = item;
  }
  return value;
}

function position(given: Arguments): Value {
  const wanted = given.value(1);
  return integer(given.items(0).findIndex((item) => isSame(item, wanted)) + 1);
}

function runningTotals(given: Arguments): Value {
  let total = ZERO;
  return list(
    given.expressions(0).map((item) => {
      total = add(total, item);
      return maths(total);
    }),
  );
}
