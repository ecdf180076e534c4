import { differentiate } from '@cahier/maths/algebra/derivative';
import { evaluateFloat } from '@cahier/maths/evaluate/float';
import { readTex } from '@cahier/maths/tex/to-notation';
import { isExpression } from '@cahier/maths/tree/shapes';
import type { Tree } from '@cahier/maths/tree/tree';
import { mainLetter, variablesOf } from '@cahier/maths/tree/walk';
import { areDifferent } from './compare-values.ts';

/** A rule about any u and v is tested on these two positive functions. */
const SAMPLE_FUNCTIONS: Record<string, string> = {
  u: '{(x^2 + 2)}',
  "u'": '{(2x)}',
  v: '{(x^4 + 5)}',
  "v'": '{(4x^3)}',
};
const COMMAND_OR_GENERIC_FUNCTION = /\\[a-zA-Z]+|([uv]'?)(?:\(x\))?/g;

const BOUND = String.raw`(\{(?:[^{}]|\{[^{}]*\})*\}|\\[a-z]+|\w)`;
const INTEGRAL = new RegExp(String.raw`^\\int\s*_${BOUND}\s*\^${BOUND}(.+?)(?:\\mathrm\{d\}|\\text\{d\}|d)\s*[xt]$`);
const BRACKET = new RegExp(String.raw`^\[(.+)\]\s*_${BOUND}\s*\^${BOUND}$`);
const SUBINTERVAL_COUNT = 2000;
const RELATIVE_TOLERANCE = 1e-3;

/** Whether `derivativeTex` is certainly not the derivative of `functionTex`. */
export function isFalseDerivative(functionTex: string, derivativeTex: string): boolean {
  const sampledTex = substituteSampleFunctions(functionTex);
  const isGeneralRule = sampledTex !== functionTex;
  const claimed = readTex(isGeneralRule ? substituteSampleFunctions(derivativeTex) : derivativeTex);
  return areDifferent(computeDerivative(readTex(sampledTex)), claimed);
}

/** Whether `tex` is a definite integral or a bracket `[F]_a^b` whose numerical value is not `claimed`. */
export function isFalseIntegral(tex: string, claimed: Tree): boolean {
  const expected = evaluateIntegral(tex) ?? evaluateBracket(tex);
  if (expected === undefined) return false;
  return Math.abs(expected - evaluateFloat(claimed)) > RELATIVE_TOLERANCE * Math.max(1, Math.abs(expected));
}

function substituteSampleFunctions(tex: string): string {
  return tex.replace(COMMAND_OR_GENERIC_FUNCTION, (match, name?: string) => SAMPLE_FUNCTIONS[name ?? ''] ?? match);
}

/** Undefined for `f` or `ay`, whose letters may stand for functions. */
function computeDerivative(tree: Tree | undefined): Tree | undefined {
  if (!tree || !isExpression(tree) || variablesOf(tree).some((name) => /^[fghy]/.test(name))) return undefined;
  const variable = mainLetter(variablesOf(tree));
  return variable === 'x' || variable === 't' ? differentiate(tree, variable) : undefined;
}

/** By the midpoint rule. */
function evaluateIntegral(tex: string): number | undefined {
  const [lower, upper, integrand] = INTEGRAL.exec(tex)?.slice(1).map(readTex) ?? [];
  if (!lower || !upper || !integrand) return undefined;
  const start = evaluateFloat(lower);
  const width = (evaluateFloat(upper) - start) / SUBINTERVAL_COUNT;
  let sum = 0;
  for (let index = 0; index < SUBINTERVAL_COUNT; index++) sum += evaluateAt(integrand, start + (index + 0.5) * width);
  return sum * width;
}

function evaluateBracket(tex: string): number | undefined {
  const [antiderivative, lower, upper] = BRACKET.exec(tex)?.slice(1).map(readTex) ?? [];
  if (!antiderivative || !lower || !upper) return undefined;
  return evaluateAt(antiderivative, evaluateFloat(upper)) - evaluateAt(antiderivative, evaluateFloat(lower));
}

function evaluateAt(tree: Tree, value: number): number {
  return evaluateFloat(tree, { x: value, t: value });
}
