import { AUTHORING_LIMITS, MACRO_NAME } from '@cahier/core/authoring/limits';
import { arityOf, sampleCall } from '@cahier/core/authoring/macros';
import type { Problem } from '@cahier/core/content/source';
import type { Macros } from '@cahier/richtext/document';
import { COMMANDS } from '@cahier/richtext/tex/allowed';
import { createMacroTable } from '@cahier/richtext/tex/expand-macros';
import { createTypesetter } from '@cahier/richtext/typeset';
import type { Macro, Node } from '@unified-latex/unified-latex-types';
import { printRaw } from '@unified-latex/unified-latex-util-print-raw';
import { argumentOf, findOpenBrace, isCommand, lineOf, OPEN_BRACE, parseLatex, tidyTex } from './parse.ts';
import { DEFINING_COMMANDS, LAYOUT_PARAMETER } from './vocabulary.ts';

export interface Definition {
  name: string;
  body: string;
  arity: number;
  hasOption: boolean;
  line: number;
}

export const BUILT_IN_KEPT = 'Cette commande existe déjà et garde son sens habituel.';

/** The macros of a preamble that can join the table `macros`, and why each of the others cannot. */
export function readDefinitions({ latex, macros }: { latex: string; macros: Macros }): {
  macros: Macros;
  skipped: Problem[];
} {
  const openLine = findOpenBrace(latex);
  if (openLine) return { macros: {}, skipped: [{ line: openLine, message: OPEN_BRACE }] };

  const nodes = parseLatex(latex).flatMap((node) => (node.type === 'environment' ? node.content : node));
  const definitions: Definition[] = [];
  for (let node = nodes.shift(); node; node = nodes.shift()) {
    if (node.type !== 'macro' || !DEFINING_COMMANDS.has(node.content)) continue;
    const definition = takeDefinition(node, nodes);
    if (!LAYOUT_PARAMETER.test(definition.name)) definitions.push({ ...definition, body: toMathMode(definition.body) });
  }
  if (definitions.length === 0)
    return { macros: {}, skipped: [{ line: 1, message: 'Aucun \\newcommand dans ce texte.' }] };

  const toTable = (list: Definition[]) => Object.fromEntries(list.map(({ name, body }) => [name, body]));
  const typeset = createTypesetter({ macros: { ...macros, ...toTable(definitions.filter((each) => !faultOf(each))) } });
  const skipped: Problem[] = [];
  const usable = definitions.filter((definition) => {
    const { name, body, line } = definition;
    const sample = typeset(sampleCall(name, body));
    const fault = faultOf(definition) ?? (sample.ok ? undefined : sample.error);
    if (fault) skipped.push({ line, message: `\\${name} : ${fault}` });
    return !fault;
  });
  return { macros: toTable(usable), skipped };
}

/** The parser leaves the parts of a `\def` after it, so they are taken out of `rest`. */
export function takeDefinition(command: Macro, rest: Node[]): Definition {
  const text = (nodes: Node[]) => tidyTex(printRaw(nodes));
  const part = (index: number) => text(argumentOf(command, index));
  const common = { line: lineOf(command), hasOption: false };
  if (command.content === 'DeclareMathOperator') {
    return { ...common, name: part(-2).slice(1), body: `\\operatorname{${part(-1)}}`, arity: 0 };
  }
  if (command.content === 'def') {
    const parts = rest.splice(0, rest.findIndex(({ type }) => type === 'group') + 1);
    const body = text(parts.splice(-1)).slice(1, -1);
    return { ...common, name: text(parts.slice(0, 1)).slice(1), body, arity: arityOf(text(parts)) };
  }
  const hasOption = command.args?.at(-2)?.openMark === '[';
  return { ...common, name: part(-4).slice(1), body: part(-1), arity: Number(part(-3)), hasOption };
}

/** The macro table serves formulas, whereas a preamble often writes `body` for use in text. */
function toMathMode(body: string): string {
  const parts = parseLatex(body).map((node) => {
    if (isCommand(node, 'xspace')) return '';
    if (node.type === 'macro' && node.content === 'ensuremath') return printRaw(argumentOf(node));
    return printRaw(node.type === 'inlinemath' ? node.content : node);
  });
  const tex = tidyTex(parts.join(''));
  return /^\p{L}{2,}( [\p{L}'’]+)+$/u.test(tex) ? `\\text{${tex}}` : tex;
}

export function isBuiltIn(name: string): boolean {
  return COMMANDS.has(`\\${name}`) || createMacroTable().has(`\\${name}`);
}

function faultOf({ name, body, arity, hasOption }: Definition): string | undefined {
  if (!MACRO_NAME.test(name)) return 'Le nom d’une macro ne contient que des lettres.';
  // One teacher's \C is a curve. Taken unasked, it would change every ℂ of the course.
  if (isBuiltIn(name)) return BUILT_IN_KEPT;
  if (hasOption) return 'Les arguments facultatifs ne sont pas pris en charge.';
  if (arity !== arityOf(body)) return 'Son nombre d’arguments n’est pas celui qu’elle utilise.';
  if (!body || body.length > AUTHORING_LIMITS.macroCharacters)
    return `Sa définition est vide ou dépasse ${AUTHORING_LIMITS.macroCharacters} caractères.`;
  return undefined;
}
