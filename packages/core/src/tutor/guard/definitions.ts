import { differentiate } from '@cahier/maths/algebra/derivative';
import { toTex } from '@cahier/maths/print/to-tex';
import type { Chain } from '@cahier/maths/tex/split-chains';
import { readTex } from '@cahier/maths/tex/to-notation';
import { isExpression } from '@cahier/maths/tree/shapes';
import type { Tree } from '@cahier/maths/tree/tree';
import { substitute, variablesOf } from '@cahier/maths/tree/walk';

/** The functions of one variable that a text has defined, by name. The sequence `u_n` is named `u_`. */
export type Definitions = Map<string, Tree>;

const FUNCTION_HEAD = /^([a-zA-Z])\s*\(\s*([a-z])\s*\)$/;
const SEQUENCE_HEAD = /^([a-zA-Z]_)\{?(n)\}?$/;
/** The `u = 2x − 5` of a product to differentiate. */
const FACTOR_HEAD = /^([uv])$/;
const FUNCTION_CALL = /(?<![a-zA-Z\\])([a-zA-Z])\s*('*)\s*\(([^()]+)\)/g;
const SEQUENCE_TERM = /(?<![a-zA-Z\\])([a-zA-Z]_)(?:\{([^{}]+)\}|([\dn]))/g;
const BARE_DERIVATIVE = /^([a-zA-Z])\s*('+)$/;

export function parseDefinition({
  members: [head = '', bodyTex = ''],
  relations,
}: Chain): [name: string, body: Tree] | undefined {
  const [, name, variable = 'x'] = FUNCTION_HEAD.exec(head) ?? SEQUENCE_HEAD.exec(head) ?? FACTOR_HEAD.exec(head) ?? [];
  const body = name && relations[0] === '=' ? readTex(bodyTex) : undefined;
  return name && body && isExpression(body) && variablesOf(body).join() === variable ? [name, body] : undefined;
}

/** Inlines each `f(3)`, `f'(x)`, `u'` and `u_2` of `tex`. `f(x)` is kept, because it may start an equation. */
export function inlineDefinitions(tex: string, definitions: Definitions): string {
  const inlineCall = (name: string, primes: string, argumentTex?: string): string | undefined => {
    const body = definitions.get(name);
    if (!body) return undefined;
    const [variable = 'x'] = variablesOf(body);
    const argument = readTex(argumentTex ?? variable);
    const mayStartEquation = !primes && !name.endsWith('_') && argument?.type === 'variable';
    if (!argument || mayStartEquation) return undefined;
    const derivative = [...primes].reduce((tree) => differentiate(tree, variable), body);
    return `{(${toTex(substitute(derivative, { [variable]: argument }))})}`;
  };
  return tex
    .replace(
      FUNCTION_CALL,
      (call, name: string, primes: string, argument: string) => inlineCall(name, primes, argument) ?? call,
    )
    .replace(
      SEQUENCE_TERM,
      (term, name: string, index?: string, digit?: string) => inlineCall(name, '', index ?? digit) ?? term,
    )
    .replace(BARE_DERIVATIVE, (derivative, name: string, primes: string) => inlineCall(name, primes) ?? derivative);
}
