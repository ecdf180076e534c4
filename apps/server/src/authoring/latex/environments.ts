import type { Environment, Node } from '@unified-latex/unified-latex-types';
import { printRaw } from '@unified-latex/unified-latex-util-print-raw';
import { writeTable } from '../markdown-table.ts';
import { asBlock, type Context, trimText } from './context.ts';
import { argumentOf, isCommand, isString, lineOf } from './parse.ts';
import { boxNamed, LAYOUT_ENVIRONMENTS } from './vocabulary.ts';

export function convertEnvironment(environment: Environment, context: Context): string {
  const name = printRaw(environment.env);
  const theoremName = context.theorems.get(name);
  const box = boxNamed(theoremName ?? name);
  if (box) return asBlock(convertBox(box, environment, context));
  if (theoremName) return asBlock(`**${theoremName}** ${context.convert(environment.content)}`);
  if (/^(bclogo|tcolorbox|mdframed)$/.test(name)) return asBlock(convertFrame(environment, context));
  if (/^(itemize|enumerate|description)/.test(name)) return asBlock(convertList(environment, context));
  if (/^(tabular|longtable)/.test(name)) return asBlock(convertTable(environment, context));
  if (/^(lstlisting|minted|python)$/.test(name)) return convertListing('python', environment, context);
  if (/^(tikzpicture|pspicture|picture|axis)/.test(name)) {
    context.report(environment, `Le dessin ${name} est à refaire avec le bouton Figure, ou à ajouter comme image.`);
    return '\n\n';
  }
  if (!LAYOUT_ENVIRONMENTS.has(name))
    context.report(environment, `L’environnement ${name} est inconnu : seul son contenu est gardé.`);
  return asBlock(trimText(context.convert(environment.content)));
}

export function convertListing(language: string, node: Node, context: Context): string {
  const lines = context.sourceOf(node).split('\n').slice(1, -1);
  return asBlock([`\`\`\`${language}`, ...lines, '```'].join('\n'));
}

function convertBox(kind: string, environment: Environment, context: Context): string {
  const content = [...environment.content];
  const [first] = content;
  let title: Node[] = argumentOf(environment, 0);
  // The parser knows nothing of a teacher's own environments, so it leaves their `[title]` or `{title}` inside.
  if (first && lineOf(first) === lineOf(environment)) {
    if (isString(first, '['))
      title = content.splice(0, content.findIndex((node) => isString(node, ']')) + 1).slice(1, -1);
    else if (first.type === 'group') title = content.splice(0, content[1]?.type === 'group' ? 2 : 1).slice(0, 1);
  }
  return writeBox(kind, trimText(context.convert(title)), trimText(context.convert(content)));
}

/** A decorative frame gives its kind in its title, such as « Définition : limite ». Any other becomes a remark. */
function convertFrame(environment: Environment, context: Context): string {
  const titleOption = splitAt(argumentOf(environment, 0), (node) => isString(node, ',')).find((option) =>
    /^\s*(frame)?title\s*=/.test(printRaw(option)),
  );
  const titleNodes = titleOption?.slice(titleOption.findIndex((node) => isString(node, '=')) + 1);
  const title = trimText(context.convert(titleNodes ?? argumentOf(environment, 1))).replaceAll('**', '');
  const [, firstWord = '', subtitle = ''] = /^(\p{L}+)[\s:.–—-]*(.*)$/u.exec(title) ?? [];
  const kind = boxNamed(firstWord);
  return writeBox(kind ?? 'remarque', kind ? subtitle : title, trimText(context.convert(environment.content)));
}

function writeBox(kind: string, title: string, text: string): string {
  return [`::: ${kind} ${title}`.trim(), text, ':::'].join('\n');
}

function convertList({ env, content }: Environment, context: Context): string {
  const items = content.flatMap((node) => (node.type === 'macro' && node.content === 'item' ? [node] : []));
  const opening = context.convert(content.filter((node) => !isCommand(node, 'item')));
  const lines = items.map((item, index) => {
    const marker = env.startsWith('enumerate') ? `${index + 1}. ` : '- ';
    const label = item.args?.find(({ openMark }) => openMark === '[')?.content ?? [];
    const isBullet = /^(\W*|\$?\\(text)?bullet\$?)$/.test(printRaw(label));
    const lead = isBullet ? '' : `**${trimText(context.convert(label))}** `;
    const text = lead + trimText(context.convert(argumentOf(item)));
    return marker + text.replace(/\n(?=.)/g, `\n${' '.repeat(marker.length)}`);
  });
  return `${opening}\n\n${lines.join('\n')}`;
}

function convertTable({ content }: Environment, context: Context): string {
  const rows = splitAt(content, (node) => isCommand(node, '\\', 'tabularnewline')).map((row) =>
    splitAt(row, (node) => isString(node, '&')).flatMap((cell) => convertCell(cell, context)),
  );
  return writeTable(rows.filter((cells) => cells.length > 1 || cells[0]));
}

/** A merged cell is followed by empty ones, so that the columns stay in line. */
function convertCell(cell: Node[], context: Context): string[] {
  const text = trimText(context.convert(cell));
  const merged = cell.find((node) => isCommand(node, 'multicolumn', 'multirow'));
  if (merged?.type !== 'macro') return [text];
  const span = Number(/^\d\d?$/.exec(printRaw(argumentOf(merged, 0))) ?? 1);
  if (span <= 1) return [text];
  context.report(merged, 'Les cases fusionnées de ce tableau sont séparées.');
  return merged.content === 'multicolumn' ? [text, ...Array<string>(span - 1).fill('')] : [text];
}

function splitAt(nodes: Node[], isSeparator: (node: Node) => boolean): Node[][] {
  const parts: Node[][] = [[]];
  for (const node of nodes) {
    if (isSeparator(node)) parts.push([]);
    else parts.at(-1)?.push(node);
  }
  return parts;
}
