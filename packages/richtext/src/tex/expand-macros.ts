import type { Macros } from '../document.ts';
import { FRENCH_MACROS, TYPED_CHARACTERS } from './french-macros.ts';
import { Refusal } from './refusal.ts';
import { type Argument, readArgument, readOption, tokenise } from './tokens.ts';

const MAX_EXPANSIONS = 400;
const MAX_TOKENS = 3000;

/** Reads a call whose arguments start at `from`, and returns what replaces it. */
type Macro = (tokens: string[], from: number) => Argument;

export type MacroTable = Map<string, Macro>;

const BUILT_IN: MacroTable = new Map([
  ...Object.entries(TYPED_CHARACTERS).map(([character, body]) => define(character, body)),
  ...defineAll(FRENCH_MACROS),
  ['\\np', printNumber],
  ['\\nombre', printNumber],
  ['\\num', printNumber],
]);

export function createMacroTable(macros: Macros = {}): MacroTable {
  return new Map([...BUILT_IN, ...defineAll(macros)]);
}

/** Macros are expanded here, not by MathJax, so that the allow-list and the limits apply to what they produce. */
export function expandMacros(source: string[], table: MacroTable): string[] {
  const tokens = [...source];
  let expansions = 0;
  for (let index = 0; index < tokens.length;) {
    const call = table.get(tokens[index] ?? '')?.(tokens, index + 1);
    if (!call) {
      index++;
      continue;
    }
    if (++expansions > MAX_EXPANSIONS || tokens.length + call.tokens.length > MAX_TOKENS) {
      throw new Refusal(`La macro ${tokens[index]} s’appelle sans fin ou donne une formule trop longue.`);
    }
    tokens.splice(index, call.end - index, ...call.tokens);
  }
  return tokens;
}

function defineAll(macros: Macros): [string, Macro][] {
  return Object.entries(macros).map(([name, body]) => define(`\\${name}`, body));
}

function define(command: string, body: string): [string, Macro] {
  const parts = body.split(/#([1-9])/).map((part, index) => (index % 2 ? Number(part) : tokenise(part)));
  const arity = Math.max(0, ...parts.filter((part) => typeof part === 'number'));
  const macro: Macro = (tokens, from) => {
    const values: string[][] = [];
    let end = from;
    while (values.length < arity) {
      const argument = readArgument(tokens, end, command);
      values.push(argument.tokens);
      end = argument.end;
    }
    return { tokens: parts.flatMap((part) => (typeof part === 'number' ? (values[part - 1] ?? []) : part)), end };
  };
  return [command, macro];
}

/** `\np[cm]{12500.5}`: digits in groups of three, a decimal comma and an upright unit. */
function printNumber(tokens: string[], from: number): Argument {
  const unit = readOption(tokens, from);
  const number = readArgument(tokens, unit?.end ?? from, '\\np');
  const [, whole, decimals] =
    /^([+-]?\d+)(?:(?:[.,]|\{,\})(\d+))?$/.exec(number.tokens.join('').replaceAll(' ', '')) ?? [];
  const groups = [whole?.replace(/\d(?=(\d{3})+$)/g, '$&\\,'), decimals?.replace(/\d{3}(?=\d)/g, '$&\\,')];
  const digits = whole ? tokenise(groups.filter(Boolean).join(',')) : number.tokens;
  return { tokens: unit ? [...digits, '\\,', '\\mathrm', '{', ...unit.tokens, '}'] : digits, end: number.end };
}
