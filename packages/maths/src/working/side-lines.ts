import { toText } from '../print/to-text.ts';
import { splitOn } from '../tree/shapes.ts';
import type { Comparator, Tree } from '../tree/tree.ts';
import { substitute, variablesOf } from '../tree/walk.ts';
import { checkLinks, type Link, linksOf } from './calculation.ts';
import { combine, type Exercise, UNDECIDED } from './exercise.ts';
import type { LineResult } from './results.ts';
import { checkAboutTrinomial, isAboutTrinomial } from './trinomial.ts';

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
    const aboutSign = remarkOnSign(part);
    if (aboutSign) return aboutSign;
    const [head, ...links] = linksOf(part) ?? [];
    const [first] = links;
    if (head?.value.type !== 'variable' || !first || variablesOf(start).includes(head.value.name)) return undefined;
    const { name } = head.value;
    const isDefinition =
      canDefine(name) && (name.endsWith("'") || start.type === 'derivative' || variablesOf(first.value).length > 0);
    return isAboutTrinomial(name) || isDefinition ? { name, links } : undefined;
  });
  return remarks.every((remark) => remark !== undefined) ? remarks : undefined;
}

function remarkOnSign(part: Tree): Remark | undefined {
  if (part.type !== 'compare') return undefined;
  const [head, ...links] =
    linksOf({ ...part, items: part.items.slice(0, -1), comparators: part.comparators.slice(0, -1) }) ?? [];
  const [last, comparator] = [part.items.at(-1), part.comparators.at(-1)];
  const isAboutSign = head && toText(head.value) === 'Δ' && last && toText(last) === '0' && comparator !== '=';
  return isAboutSign ? { name: 'Δ', links, comparedWithZero: comparator } : undefined;
}

export function checkRemarks(
  remarks: Remark[],
  before: Tree,
  known: Definitions,
  exercise: Exercise,
): { result: LineResult; definitions: Definitions } {
  const definitions = { ...known };
  const results = remarks.map(({ name, links, comparedWithZero }) => {
    if (isAboutTrinomial(name)) return checkAboutTrinomial(name, links, before, comparedWithZero);
    const spelledOut = links.map((link) => ({ ...link, value: substitute(link.value, definitions) }));
    const [first] = links;
    // A definition is in the letters of the exercise, so that definitions cannot pile up into a huge tree.
    if (
      first &&
      !name.endsWith("'") &&
      variablesOf(first.value).every((letter) => variablesOf(exercise.start).includes(letter))
    ) {
      definitions[name] = first.value;
      definitions[`${name}'`] = { type: 'derivative', operand: first.value };
    }
    const meaning = definitions[name];
    return meaning ? checkLinks(meaning, spelledOut, exercise).result : UNDECIDED;
  });
  return { result: combine(results), definitions };
}
