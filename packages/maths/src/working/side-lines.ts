import { areEqual } from '../compare/are-equal.ts';
import { compare, power, TWO, ZERO } from '../tree/build.ts';
import { isSum, splitOn, termsOf } from '../tree/shapes.ts';
import type { Comparator, Tree } from '../tree/tree.ts';
import { isConstant, nodesOf, substitute, variablesOf } from '../tree/walk.ts';
import { checkLinks, type Link, linksOf, splitTrailingSign } from './calculation.ts';
import { combine, type Exercise, OK, UNDECIDED } from './exercise.ts';
import type { LineResult } from './results.ts';
import { checkAlwaysTrue, FALSE_STATEMENT } from './statements.ts';
import { checkAboutTrinomial, isAboutTrinomial, ROOT_NAME } from './trinomial.ts';

/** The letters that the student has introduced, such as X for eˣ, or u and u′. */
export type Definitions = Readonly<Record<string, Tree>>;

/** `name = …`, for a name that the exercise does not use. */
export interface Remark {
  name: string;
  links: Link[];
  /** The end of `Δ = 9 > 0`. */
  comparedWithZero?: Comparator;
}

/** The remarks of a line that steps aside from the working, as `Δ = 25` or `u = x ; v = eˣ` do. Otherwise undefined. */
export function remarksOf(line: Tree, { start }: Exercise, canDefine: (name: string) => boolean): Remark[] | undefined {
  const remarks = splitOn(line, 'list', 'and', 'or').map((part) => {
    const signed = splitTrailingSign(part);
    const [head, ...links] = linksOf(signed?.chain ?? part) ?? [];
    const [first] = links;
    if (head?.value.type !== 'variable' || !(first || signed) || variablesOf(start).includes(head.value.name))
      return undefined;
    const { name } = head.value;
    const isDefinition =
      first && canDefine(name) && (name.endsWith("'") || start.type === 'derivative' || !isConstant(first.value));
    return isAboutTrinomial(name) || isDefinition
      ? { name, links, comparedWithZero: signed?.sign.comparators[0] }
      : undefined;
  });
  return remarks.every((remark) => remark !== undefined) ? remarks : undefined;
}

/** Defines `name` and its derivative. */
export function defineFunction(name: string, value: Tree): Definitions {
  return { [name]: value, [`${name}'`]: { type: 'derivative', operand: value } };
}

interface Outcome {
  result: LineResult;
  definitions: Definitions;
}

export function checkRemarks(remarks: Remark[], before: Tree, known: Definitions, exercise: Exercise): Outcome {
  let definitions = known;
  const results = remarks.map((remark) => {
    const outcome = isAboutTrinomial(remark.name)
      ? checkTrinomialRemark(remark, before, definitions)
      : checkDefinition(remark, definitions, exercise);
    definitions = outcome.definitions;
    return outcome.result;
  });
  return { result: combine(results), definitions };
}

function checkDefinition({ name, links, comparedWithZero }: Remark, known: Definitions, exercise: Exercise): Outcome {
  const value = links[0]?.value;
  // A definition is in the letters of the exercise, so that definitions cannot pile up into a huge tree.
  const isNew =
    value && !name.endsWith("'") && variablesOf(value).every((letter) => variablesOf(exercise.start).includes(letter));
  const definitions = isNew ? { ...known, ...defineFunction(name, value) } : known;
  const meaning = definitions[name];
  if (!meaning) return { result: UNDECIDED, definitions };

  const spelledOut = links.map((link) => ({ ...link, value: substitute(link.value, known) }));
  const signResult = comparedWithZero ? checkAlwaysTrue(compare(meaning, comparedWithZero, ZERO), exercise) : OK;
  return { result: combine([checkLinks(meaning, spelledOut, exercise).result, signResult]), definitions };
}

function checkTrinomialRemark({ name, links, comparedWithZero }: Remark, before: Tree, known: Definitions): Outcome {
  const result = checkAboutTrinomial(name, links, before, comparedWithZero);
  const value = links.filter(({ sign }) => sign === '=').at(-1)?.value;
  if (!value) return { result, definitions: known };
  const definitions = { ...known, [name]: value };

  if (ROOT_NAME.test(name) && result.status === 'ok' && isConstant(value)) {
    const firstRoot = name.endsWith('2') ? known[name.replace('2', '1')] : undefined;
    const isRepeated = firstRoot && areEqual(firstRoot, value) === 'equal';
    const missesRoot = isRepeated && checkAboutTrinomial('Δ', [], before, '=').status === 'wrong';
    return { result: missesRoot ? FALSE_STATEMENT : result, definitions };
  }
  // Under a written-out trinomial a constant is a coefficient, unless it follows an `a` that is an operand.
  const isWrittenOut = nodesOf(before).some((node) => termsOf(node).length > 2);
  const isCoefficient = result.status === 'ok' || (result.status === 'wrong' && isWrittenOut && !('a' in known));
  const namesOperand = !isCoefficient && /^[ab]$/.test(name) && links.length === 1 && !comparedWithZero;
  return namesOperand && isOperandOfIdentity(value, before)
    ? { result: OK, definitions }
    : { result, definitions: known };
}

/** Whether `value` can be the a or the b of (a + b)² or a² − b² in `line`. */
function isOperandOfIdentity(value: Tree, line: Tree): boolean {
  const hasTerm = (sum: Tree, term: Tree): boolean => termsOf(sum).some(({ tree }) => areEqual(tree, term) === 'equal');
  return (
    value.type !== 'negate' &&
    nodesOf(line).some(
      (node) => (node.type === 'group' && hasTerm(node, value)) || (isSum(node) && hasTerm(node, power(value, TWO))),
    )
  );
}
