import { BLANK } from '../blanks.ts';
import type { CodeSpan } from '../document.ts';

const KEYWORDS = new Set(
  `and as assert break class continue def del elif else except False finally for from global if import in is lambda
  None not or pass raise return True try while with yield`.split(/\s+/),
);

const BUILT_INS = new Set(
  'abs all any bool enumerate float input int len list max min pow print range round sorted str sum zip'.split(' '),
);

const PYTHON_TOKEN =
  /(\[\[\w+\]\]|#.*|"""[^]*?"""|'''[^]*?'''|"(?:\\.|[^"\\\n])*"|'(?:\\.|[^'\\\n])*'|\d+\.?\d*(?:e[+-]?\d+)?|[\wÀ-ÿ]+)/;

type Run = Exclude<CodeSpan, { type: 'blank' }>;

/** The lines of a listing, with its blanks and, for Python, its colours. */
export function compileListing(code: string, isPython: boolean): CodeSpan[][] {
  const source = code.replaceAll('\t', '    ').trimEnd();
  const runs = isPython ? source.split(PYTHON_TOKEN).map(highlight) : [source];
  const lines: CodeSpan[][] = [[]];
  for (const run of runs) {
    const rows = (typeof run === 'string' ? run : run.text).split('\n');
    for (const [row, rowText] of rows.entries()) {
      if (row > 0) lines.push([]);
      const line = lines.at(-1) ?? [];
      for (const [index, text] of rowText.split(BLANK).entries()) {
        if (index % 2) line.push({ type: 'blank', name: text });
        else if (text) append(line, typeof run === 'string' ? text : { type: run.type, text });
      }
    }
  }
  return lines;
}

function highlight(text: string): Run {
  if (text.startsWith('#')) return { type: 'comment', text };
  if (/^["']/.test(text)) return { type: 'string', text };
  if (/^\d/.test(text)) return { type: 'number', text };
  if (KEYWORDS.has(text)) return { type: 'keyword', text };
  return BUILT_INS.has(text) ? { type: 'builtin', text } : text;
}

function append(line: CodeSpan[], run: Run): void {
  const last = line.at(-1);
  if (typeof run === 'string' && typeof last === 'string') line[line.length - 1] = last + run;
  else line.push(run);
}
