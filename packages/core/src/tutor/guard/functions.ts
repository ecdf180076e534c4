import { differentiate } from '@cahier/maths/algebra/derivative';
import type { Chain } from '@cahier/maths/tex/split-chains';
import { readTex } from '@cahier/maths/tex/to-notation';
import { isExpression } from '@cahier/maths/tree/shapes';
import type { Tree } from '@cahier/maths/tree/tree';
import { substitute, variablesOf } from '@cahier/maths/tree/walk';

/** The functions of one letter that a text has defined so far, by name. */
export type Functions = Map<string, Tree>;

const DEFINED = /^(?:([a-zA-Z])\s*\(\s*([a-z])\s*\)|([uv]))$/;
const APPLIED = /^([a-zA-Z])\s*('*)\s*(?:\(([^()]+)\))?$/;
const DERIVED = /^\((.+)\)\s*'$/;

/** `f(x) = x² − 4x`, or the `u = 2x − 5` of a product. */
export function definitionIn({ members: [left = '', right = ''], relations }: Chain): [string, Tree] | undefined {
  const [, applied, letter = 'x', bare] = DEFINED.exec(left) ?? [];
  const name = applied ?? bare;
  const body = name && relations[0] === '=' ? readTex(right) : undefined;
  return name && body && isExpression(body) && variablesOf(body).join() === letter ? [name, body] : undefined;
}

/** What `f(3)`, `f'(x)`, `u'` or `(x^3)'` stands for. `f(x)` is left alone, as it may start an equation. */
export function resolve(tex: string, functions: Functions): Tree | undefined {
  const derived = DERIVED.exec(tex)?.[1];
  if (derived) return derivativeOf(readTex(derived));

  const [, name = '', primes = '', argument] = APPLIED.exec(tex) ?? [];
  const body = functions.get(name);
  if (!body) return undefined;
  const [letter = 'x'] = variablesOf(body);
  const at = readTex(argument ?? letter);
  if (!at || (!primes && at.type === 'variable')) return undefined;
  const value = [...primes].reduce((tree) => differentiate(tree, letter), body);
  return substitute(value, { [letter]: at });
}

/** Undefined for `uv` or `ln u`, whose letters stand for functions. */
export function derivativeOf(tree: Tree | undefined): Tree | undefined {
  if (!tree || !isExpression(tree)) return undefined;
  const letter = variablesOf(tree).join() || 'x';
  return letter === 'x' || letter === 't' ? differentiate(tree, letter) : undefined;
}
