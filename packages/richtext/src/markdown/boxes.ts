import { BOX_LABELS } from '../box-labels.ts';
import type { Block, BoxKind } from '../document.ts';
import type { Context } from './context.ts';
import { compileInlines, compileParagraph } from './inlines.ts';
import { keyword } from './keyword.ts';
import { parseInline } from './parse.ts';

/** A `:::` line. `info` is what follows the colons: nothing, on the line that closes a box. */
export type Marker = { type: 'marker'; info: string; line: number };

type OpenBox = { block: Block; content: Block[]; line: number };

const MAX_DEPTH = 4;
const OPENING = /^(erreur fr[ée]quente|[^\s:]*)[\s:]*(.*)$/i;

const KINDS = new Map<string, BoxKind>([
  ...Object.entries(BOX_LABELS).map(([kind, label]) => [keyword(label), kind as BoxKind] as const),
  ['erreur', 'mistake'],
]);

/** Moves the blocks that stand between markers into their boxes. */
export function nestBoxes(items: (Block | Marker)[], context: Context): Block[] {
  const top: Block[] = [];
  const open: OpenBox[] = [];
  for (const item of items) {
    const innermost = open.at(-1);
    const siblings = innermost?.content ?? top;
    if (item.type !== 'marker') {
      siblings.push(item);
      continue;
    }
    const [, name = '', title = ''] = OPENING.exec(item.info) ?? [];
    if (!name) {
      closeBox(open.pop(), item.line, context);
    } else if (keyword(name) === 'reponse') {
      startAnswer(innermost, title, item.line, context);
    } else if (open.length === MAX_DEPTH) {
      context.report(item.line, `Les encadrés s’imbriquent sur ${MAX_DEPTH} niveaux au plus.`);
    } else {
      const box = openBox(name, title, item.line, context);
      siblings.push(box.block);
      open.push(box);
    }
  }
  for (const { line } of open) context.report(line, 'Cet encadré n’est pas refermé par une ligne « ::: ».');
  return top;
}

function openBox(name: string, title: string, line: number, context: Context): OpenBox {
  if (keyword(name) === 'question') {
    const question = compileParagraph(parseInline(title), line, context);
    return { block: { type: 'reveal', question, answer: [] }, content: question, line };
  }
  const kind = KINDS.get(keyword(name).replace(/s$/, ''));
  if (!kind) {
    const known = Object.values(BOX_LABELS).join(', ').toLowerCase();
    context.report(line, `L’encadré « ${name} » est inconnu. Choisis parmi : ${known}, question.`);
  }
  const block: Block = { type: 'box', kind: kind ?? 'remark', blocks: [] };
  if (title) block.title = compileInlines(parseInline(title), line, context);
  return { block, content: block.blocks, line };
}

function startAnswer(box: OpenBox | undefined, text: string, line: number, context: Context): void {
  if (box?.block.type !== 'reveal') {
    context.report(line, '« ::: réponse » se place dans un encadré « ::: question », avant sa fermeture.');
    return;
  }
  box.content = box.block.answer;
  box.content.push(...compileParagraph(parseInline(text), line, context));
}

function closeBox(box: OpenBox | undefined, line: number, context: Context): void {
  if (!box) context.report(line, 'Cette ligne « ::: » ne ferme aucun encadré.');
  else if (box.block.type === 'reveal' && box.block.answer.length === 0) {
    context.report(box.line, 'Il manque à cette question sa partie « ::: réponse ».');
  }
}
