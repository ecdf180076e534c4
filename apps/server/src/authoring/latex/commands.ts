import type { Macro, Node } from '@unified-latex/unified-latex-types';
import { printRaw } from '@unified-latex/unified-latex-util-print-raw';
import { asBlock, type Context, trimText } from './context.ts';
import { takeDefinition } from './definitions.ts';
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

  if (DEFINING_COMMANDS.has(name)) {
    const defined = takeDefinition(command, rest).name;
    if (!context.isMacro(defined)) context.report(command, `La macro \\${defined} n’est pas dans la table des macros.`);
    return '';
  }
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
  context.report(command, `La commande \\${name} est inconnue : seul son texte est gardé.`);
  return braced.map((content) => ` ${context.convert(content)}`).join('');
}

/** Markdown's marks must touch the words, and do not reach across paragraphs. */
function wrap(text: string, mark = ''): string {
  const content = mark === '`' ? text.replace(/\\(\W|_)/g, '$1') : text;
  return content
    .split('\n\n')
    .map((paragraph) => paragraph.replace(trimText(paragraph), (words) => words && mark + words + mark))
    .join('\n\n');
}
