import { FormulaError } from '@cahier/maths/formulas/errors';
import { readFormula } from '@cahier/maths/formulas/read-formula';
import { DIRECTIVE_LINE } from '../content/body/directives.ts';
import type { Problem } from '../content/source.ts';
import { keywordReader } from '../text/fold.ts';
import { readAssignment, readDraw, readLoop } from './read-directives.ts';
import { atLine, type Branch, type Statement, type TextLine } from './template.ts';

const KEYWORDS = { draw: 'tirer', set: 'poser', require: 'imposer', if: 'si', else: 'sinon', for: 'pour', end: 'fin' };
const directiveNamed = keywordReader(KEYWORDS);

/** The innermost double braces. Outside quotes a formula holds no brace or backslash, so TeX's own are left alone. */
const PLACEHOLDER = /\{\{((?:"[^"]*"|[^{}"\\])+)\}\}/;
const MAX_DEPTH = 8;

interface Block {
  opener?: Statement;
  body: Statement[];
  /** The indentation that only shows the block's extent, and is taken off. Set by its first line. */
  margin?: number;
}

export function readTemplate(template: string, problems: Problem[]): Statement[] {
  const top: Block = { body: [], margin: 0 };
  const open: Block[] = [];
  let fenceMargin: number | undefined;

  template
    .normalize()
    .split(/\r?\n/)
    .forEach((text, index) => {
      const line = index + 1;
      const block = open.at(-1) ?? top;
      const indent = text.search(/\S/);
      if (indent >= 0) block.margin ??= indent;
      const [, keyword = '', rest = ''] = DIRECTIVE_LINE.exec(text.trim()) ?? [];
      const directive = directiveNamed(keyword);
      // Inside a listing or a tree, indentation has a meaning.
      const margin = fenceMargin ?? block.margin ?? 0;
      if (text.startsWith('```', indent))
        fenceMargin = fenceMargin === undefined ? Math.min(margin, indent) : undefined;

      atLine(line, problems, () => {
        if (directive) readDirective(directive, rest, line, block, open);
        else block.body.push({ line, ...readText(text.slice(Math.max(0, Math.min(margin, indent)))) });
      });
    });
  for (const { opener } of open) problems.push({ line: opener?.line ?? 1, message: 'Il manque le @fin de ce bloc.' });
  return top.body;
}

function readText(text: string): TextLine {
  const parts = text.split(PLACEHOLDER);
  const formulas = parts.filter((_, index) => index % 2 === 1);
  return {
    kind: 'text',
    pieces: parts.filter((_, index) => index % 2 === 0),
    placeholders: formulas.map((written) => ({ formula: readFormula(written), isSigned: /^\s*\+/.test(written) })),
  };
}

/** A block is opened before its formula is read, so that a slip there does not also leave its `@fin` astray. */
function readDirective(
  directive: keyof typeof KEYWORDS,
  text: string,
  line: number,
  block: Block,
  open: Block[],
): void {
  switch (directive) {
    case 'draw':
      block.body.push({ line, kind: 'draw', ...readDraw(text) });
      break;
    case 'set':
      block.body.push(readAssignment(text, line));
      break;
    case 'require':
      block.body.push({ line, kind: 'require', condition: readFormula(text) });
      break;
    case 'if':
    case 'for': {
      const body: Statement[] = [];
      const inner: Block = { opener: { line, kind: 'if', branches: [] }, body };
      if (open.push(inner) > MAX_DEPTH)
        throw new FormulaError(`Les blocs s’imbriquent sur ${MAX_DEPTH} niveaux au plus.`);
      inner.opener =
        directive === 'if'
          ? { line, kind: 'if', branches: [{ line, condition: readFormula(text), body }] }
          : { line, kind: 'for', ...readLoop(text), body };
      block.body.push(inner.opener);
      break;
    }
    case 'else':
      startBranch(text, line, block);
      break;
    case 'end':
      if (!open.pop()) throw new FormulaError('Ce @fin ne ferme aucun @si ni @pour.');
      if (!/^(si|pour)?$/i.test(text)) throw new FormulaError('Rien ne suit @fin sur sa ligne.');
  }
}

function startBranch(text: string, line: number, block: Block): void {
  const { opener } = block;
  if (opener?.kind !== 'if' || opener.branches.some(({ condition }) => !condition)) {
    throw new FormulaError('Ce @sinon ne suit aucun @si.');
  }
  if (text && !/^si\s/i.test(text))
    throw new FormulaError('@sinon est seul sur sa ligne, ou suivi de « si condition ».');
  const branch: Branch = { line, condition: text ? readFormula(text.slice(2)) : undefined, body: [] };
  opener.branches.push(branch);
  block.body = branch.body;
  block.margin = undefined;
}
