import { rationalOfDigits } from '../evaluate/rational.ts';
import { GREEK_LETTERS } from '../read/vocabulary.ts';
import { literal, multiply, variable } from '../tree/build.ts';
import type { Comparison, Tree } from '../tree/tree.ts';
import { someNode, variablesOf } from '../tree/walk.ts';
import { bind, type Context, type Definition, enterCall, lookUp, weightOf } from './context.ts';
import { FormulaError, NeedsNumber } from './errors.ts';
import { derivativeOf } from './functions/algebra.ts';
import { Arguments } from './functions/arguments.ts';
import { callFunction } from './functions/call-function.ts';
import { factorial, holds, operate, opposite } from './operators.ts';
import { exp } from './symbolic/elementary.ts';
import { fromShape, ONE, rational, Writing } from './symbolic/expression.ts';
import { toTree } from './symbolic/to-tree.ts';
import { asBoolean, asExpression, asTree, collection, letter, maths, truth, type Value } from './values.ts';

/** What may stay without a value: `x`, `u_n`, `y'`. A longer word is more likely a slip, such as `ax`. */
const FREE_LETTER = /^.(_\w+)?'*$/;
/** Functions that would answer for a letter without complaint, though not as they would for its value. */
const TESTS = /^(est_.+|distincts|position|ensemble)$/;

/** The value of a tree from `readFormula`. Throws a `FormulaError` when it has none. */
export function evaluateFormula(tree: Tree, context: Context): Value {
  const value = evaluateNode(tree, context);
  context.spend(weightOf(value));
  return value;
}

function evaluateNode(tree: Tree, context: Context): Value {
  const evaluate = (child: Tree): Value => evaluateFormula(child, context);
  switch (tree.type) {
    case 'number':
      return maths(
        rational(rationalOfDigits(tree.digits), tree.digits.includes('.') ? Writing.decimal : Writing.fraction),
      );
    case 'constant':
      return maths(tree.name === 'e' ? exp(ONE) : fromShape({ kind: 'constant', name: tree.name }));
    case 'variable':
      return valueNamed(tree.name, context);
    case 'group':
    case 'plus':
      return evaluate(tree.operand);
    case 'negate':
      return opposite(evaluate(tree.operand));
    case 'percent':
      return evaluate(multiply(tree.operand, literal('0.01')));
    case 'factorial':
      return factorial(evaluate(tree.operand));
    case 'add':
    case 'subtract':
    case 'multiply':
    case 'divide':
    case 'power':
      return operate(tree.type, evaluate(tree.left), evaluate(tree.right));
    case 'call':
      return evaluateCall(tree.name, tree.items, context);
    case 'tuple':
    case 'list':
      return collection(tree.type, tree.items.map(evaluate));
    case 'compare':
      return truth(chainHolds(tree, tree.items.map(evaluate)));
    case 'and':
      return truth(asBoolean(evaluate(tree.left)) && asBoolean(evaluate(tree.right)));
    case 'or':
      return truth(asBoolean(evaluate(tree.left)) || asBoolean(evaluate(tree.right)));
    default:
      throw new FormulaError(
        'Cette écriture ne se calcule pas. Un intervalle s’écrit autour de ses bornes : ]{{a}} ; {{b}}[.',
      );
  }
}

function chainHolds({ comparators }: Comparison, values: Value[]): boolean {
  return comparators.every((comparator, index) => {
    const [left, right] = values.slice(index);
    return left && right && holds(left, comparator, right);
  });
}

function valueNamed(name: string, context: Context): Value {
  if (name.startsWith('"')) return { kind: 'text', text: name.slice(1, -1) };
  const meaning = meaningOf(name, context);
  if (meaning) return meaning.kind === 'function' ? applyToLetters(meaning, context) : meaning;
  const free = GREEK_LETTERS.get(name) ?? name;
  if (FREE_LETTER.test(free)) return letter(free);
  throw new FormulaError(`« ${name} » n’est ni tiré ni posé plus haut. Un produit s’écrit avec *, comme a*x.`);
}

/** `f'` means something as soon as `f` is a function. */
function meaningOf(name: string, context: Context): Value | Definition | undefined {
  if (!name.endsWith("'")) return lookUp(context, name);
  const primitive = meaningOf(name.slice(0, -1), context);
  if (!primitive) return undefined;
  if (primitive.kind !== 'function')
    throw new FormulaError(`Pour écrire ${name}, poser une fonction : @poser f(x) = …`);
  const [unknown = 'x'] = primitive.parameters;
  const derivative = derivativeOf(asExpression(applyToLetters(primitive, context)), unknown, context, evaluateFormula);
  return { kind: 'function', parameters: primitive.parameters, body: toTree(derivative) };
}

function evaluateCall(name: string, items: Tree[], context: Context): Value {
  const meaning = meaningOf(name, context);
  if (meaning?.kind === 'function')
    return apply(
      meaning,
      items.map((item) => evaluateFormula(item, context)),
      context,
    );
  const [item, other] = items;
  const isProduct = !meaning && item && !other && /^[xyztnk]$/.test(name);
  if (isProduct) return evaluateFormula(multiply(variable(name), item), context);
  return callFunction(name, new Arguments(items, context, evaluateFormula));
}

function apply({ parameters, body, scope }: Definition, values: Value[], context: Context): Value {
  if (values.length !== parameters.length) {
    throw new FormulaError(`Cette fonction prend ${parameters.length} argument(s), pas ${values.length}.`);
  }
  const start = enterCall(context, scope);
  const inner = values.reduce((outer, value, index) => bind(outer, parameters[index] ?? '', value), start);
  return evaluateFormula(body, inner);
}

function applyToLetters(definition: Definition, context: Context): Value {
  return apply(definition, definition.parameters.map(letter), context);
}

/**
 * The body is worked out at once with its parameters as letters, so that `g(x) = derivee(f)` can be applied to 2.
 * One that needs their values, as a test or `mod(n ; 2)` does, is evaluated at each call instead.
 */
export function defineFunction(parameters: string[], body: Tree, context: Context): Definition {
  const deferred: Definition = { kind: 'function', parameters, body, scope: context.scope };
  const testsParameter = (node: Tree): boolean =>
    (node.type === 'compare' || (node.type === 'call' && TESTS.test(node.name))) &&
    variablesOf(node).some((name) => parameters.includes(name));
  if (someNode(body, testsParameter)) return deferred;
  try {
    const value = applyToLetters(deferred, context);
    return value.kind === 'maths' || value.kind === 'tuple'
      ? { kind: 'function', parameters, body: asTree(value) }
      : deferred;
  } catch (error) {
    if (error instanceof NeedsNumber) return deferred;
    throw error;
  }
}
