import { FormulaError } from '../errors.ts';
import type { Value } from '../values.ts';
import { ALGEBRA_FUNCTIONS } from './algebra.ts';
import type { Arguments } from './arguments.ts';
import { BINOMIAL_FUNCTIONS } from './binomial.ts';
import { DISPLAY_FUNCTIONS } from './display.ts';
import { LIST_FUNCTIONS } from './lists.ts';
import { NUMBER_FUNCTIONS, USUAL_FUNCTIONS } from './numbers.ts';
import { SEQUENCE_FUNCTIONS } from './sequences.ts';
import { STATISTICS_FUNCTIONS } from './statistics.ts';
import { VECTOR_FUNCTIONS } from './vectors.ts';

const FUNCTIONS = new Map([
  ...USUAL_FUNCTIONS,
  ...NUMBER_FUNCTIONS,
  ...ALGEBRA_FUNCTIONS,
  ...LIST_FUNCTIONS,
  ...SEQUENCE_FUNCTIONS,
  ...STATISTICS_FUNCTIONS,
  ...BINOMIAL_FUNCTIONS,
  ...VECTOR_FUNCTIONS,
  ...DISPLAY_FUNCTIONS,
]);

export function callFunction(name: string, given: Arguments): Value {
  const entry = FUNCTIONS.get(name.replaceAll('é', 'e').replaceAll('ô', 'o'));
  if (!entry)
    throw new FormulaError(
      `La fonction « ${name} » n’existe pas. La définir par @poser ${name}(x) = … ou, pour un produit, écrire ${name}*(…).`,
    );
  const [least, most, apply] = entry;
  const count = given.trees.length;
  if (count < least || count > most) {
    const wanted = least === most ? `${least}` : `${least} ou ${most === Infinity ? 'plus' : most}`;
    throw new FormulaError(`« ${name} » prend ${wanted} argument(s), séparés par un point-virgule, pas ${count}.`);
  }
  return apply(given);
}
