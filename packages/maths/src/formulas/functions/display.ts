import { Level, levelOf } from '../../print/precedence.ts';
import { compare } from '../symbolic/order.ts';
import { isNumeric } from '../symbolic/expression.ts';
import { asExpression, asTree, collection, maths, mismatch, sorted, type Value } from '../values.ts';
import { type Arguments, functionTable } from './arguments.ts';
import { uniqueArguments } from './lists.ts';
import { rounded } from './numbers.ts';
import { writeOut } from './write-out.ts';

export const DISPLAY_FUNCTIONS = functionTable({
  brut: [1, 1, writeOut],
  val: [1, 1, (given) => given.value(0)],
  par: [1, 1, bracketed],
  environ: [1, 2, approximately],
  ensemble: [1, Infinity, set],
  colonne: [1, 1, (given) => collection('column', given.items(0))],
  joindre: [2, 2, joined],
  // A year takes no space between its digits.
  annee: [1, 1, (given) => ({ kind: 'text', text: String(given.integer(0, 0, 9999)) })],
});

function bracketed(given: Arguments): Value {
  const tree = asTree(given.value(0));
  return { kind: 'written', tree: levelOf(tree) < Level.product ? { type: 'group', operand: tree } : tree };
}

function approximately(given: Arguments): Value {
  const shown = rounded(given);
  const isExact = compare(given.expression(0), asExpression(shown)) === 0;
  return { kind: 'written', relation: isExact ? '=' : '≈', tree: asTree(isExact ? maths(asExpression(shown)) : shown) };
}

function set(given: Arguments): Value {
  const items = uniqueArguments(given);
  const areNumbers = items.every((item) => item.kind === 'maths' && isNumeric(item.expression));
  return collection('set', areNumbers ? sorted(items) : items);
}

function joined(given: Arguments): Value {
  const separator = given.value(1);
  if (separator.kind !== 'text') throw mismatch('text', separator);
  return { kind: 'list', items: given.items(0), separator: separator.text };
}
