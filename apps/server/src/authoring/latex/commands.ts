import { FRENCH_MACROS } from '@cahier/richtext/tex/french-macros';
import type { Macro, Node } from '@unified-latex/unified-latex-types';
import { printRaw } from '@unified-latex/unified-latex-util-print-raw';
import { asBlock, type Context, trimText } from './context.ts';
import { BUILT_IN_KEPT, type Definition, isBuiltIn, takeDefinition } from './definitions.ts';
import { argumentOf } from './parse.ts';
import { ACCENTS, CHARACTERS, DEFINING_COMMANDS, HEADINGS, LAYOUT_COMMANDS, SWITCHES, WRAPPERS } from './vocabulary.ts';

/** A command outside formulas. It takes out of `rest` the nodes that belong to it. */
export function convertCommand(command: Macro, rest: Node[], context: Context): string {
  const name = command.content;
  const lastArgument = () => context.convert(argumentOf(command));
  const braced = (command.args ?? []).filter(({ openMark }) => openMark === '{').map(({ content }) => content);

  if (name === 'newtheorem') context.theorems.set(printRaw(braced[0] ?? []), context.convert(braced[1] ?? []));
  // As in LaTeX, the space after a letter's name only ends that name: `c\oe ur`.
  if (['oe', 'OE', 'i'].includes(name) && rest[0]?.type === 'whitespace') rest.shift();

  if (LAYOUT_COMMANDS.has(name)) return '';
  if (CHARACTERS.has(name)) return CHARACTERS.get(name) ?? '';
  if (ACCENTS.has(name))
    return lastArgument()
      .replace(/^./, `$&${ACCENTS.get(name)}`)
      .normalize();
  if (HEADINGS.has(name)) return asBlock(`${HEADINGS.get(name)} ${trimText(lastArgument())}`);
  if (WRAPPERS.has(name)) return wrap(lastArgument(), WRAPPERS.get(name));
  if (SWITCHES.has(name)) return wrap(context.convert(rest.splice(0)).trimStart(), SWITCHES.get(name));
  if (name === 'footnote') return ` (${trimText(lastArgument()).replace(/\.$/, '')})`;
  if (name === 'href') return `${lastArgument()} (${context.convert(argumentOf(command, -2))})`;
  if (name === 'ensuremath') return context.convertExpansion(command, `\\(${printRaw(argumentOf(command))}\\)`);

  if (DEFINING_COMMANDS.has(name)) {
    registerDefinition(command, takeDefinition(command, rest), context);
    return '';
  }
  const definition = context.definitions.get(name);
  if (definition) return context.convertExpansion(command, expandCall(definition, command, rest));
  if (context.isMacro(name)) {
    const end = rest.findIndex(({ type }) => type !== 'group');
    return `$${printRaw([command, ...rest.splice(0, end < 0 ? rest.length : end)])}$`;
  }
  if (name === 'begin' || name === 'end') {
    context.report(
      command,
      `\\${name}${printRaw(rest.splice(0, 1))} est seul : il manque un \\begin, un \\end ou un $.`,
    );
    return '\n\n';
  }
  if (name === 'includegraphics') {
    context.report(command, `L’image ${printRaw(argumentOf(command))} est à ajouter avec le bouton Image.`);
    return '';
  }
  if (['ref', 'eqref', 'pageref'].includes(name)) {
    context.report(command, `Le renvoi ${printRaw(command)} est remplacé par « ?? » : l’écrire en toutes lettres.`);
    return '??';
  }
  context.report(command, `La commande \\${name} est inconnue : seul son texte est gardé.`);
  return braced.map((content) => ` ${context.convert(content)}`).join('');
}

/** A built-in command keeps its meaning, which is reported if `definition` gives it another. */
function registerDefinition(command: Macro, definition: Definition, context: Context): void {
  const { name, body, hasOption } = definition;
  const stripBraces = (tex = '') => tex.replace(/[{} ]/g, '');
  if (isBuiltIn(name)) {
    if (stripBraces(body) !== stripBraces(FRENCH_MACROS[name])) context.report(command, `\\${name} : ${BUILT_IN_KEPT}`);
  } else if (!hasOption) {
    context.definitions.set(name, definition);
  }
}

/** The body of a macro, with the arguments that the parser attached to `call` or left at the start of `rest`. */
function expandCall({ body, arity }: Definition, call: Macro, rest: Node[]): string {
  const values = (call.args ?? []).filter(({ content }) => content.length > 0).map(({ content }) => printRaw(content));
  while (values.length < arity) {
    const node = rest.shift();
    if (!node) break;
    if (node.type !== 'whitespace') values.push(printRaw(node.type === 'group' ? node.content : node));
  }
  const expansion = body.replace(/#([1-9])/g, (_parameter, digit) => values[Number(digit) - 1] ?? '');
  return [expansion, ...values.slice(arity)].join(' ');
}

/** Markdown's marks must touch the words, and do not reach across paragraphs. */
function wrap(text: string, mark = ''): string {
  const content = mark === '`' ? text.replace(/\\(\W|_)/g, '$1') : text;
  return content
    .split('\n\n')
    .map((paragraph) => paragraph.replace(trimText(paragraph), (words) => words && mark + words + mark))
    .join('\n\n');
}
