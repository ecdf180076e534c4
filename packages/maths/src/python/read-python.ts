import type { AnswerReading } from '../answers/read-answer.ts';
import { ReadFailure } from '../read/errors.ts';
import { MAX_LENGTH } from '../read/read-maths.ts';
import type { Token } from '../read/tokens.ts';
import type { Tree } from '../tree/tree.ts';
import { ASSIGNMENT, PythonParser } from './parser.ts';

const TOKEN =
  /\s*(?:(\d[\d_]*\.?\d*(?:e[+-]?\d{1,3})?|\.\d+)|("[^"]*"|'[^']*')|([A-Za-z_À-ÖØ-öø-ÿ][\wÀ-ÖØ-öø-ÿ]*)|((?:\*\*|\/\/|[-+*/%<>=!])=?|[()[\],.:]))/y;
const KEYWORDS = ['and', 'or', 'not', 'in', 'for', 'if', 'return'];
/** What a phone's keyboard puts in place of plain characters. */
const TYPOGRAPHIC: Record<string, string> = { '−': '-', '’': "'", '‘': "'", '“': '"', '”': '"' };

/** Reads one Python expression, assignment or `return`. Nothing is ever run. */
export function readPython(text: string, expected?: Tree): AnswerReading {
  try {
    if (text.length > MAX_LENGTH / 2) throw new ReadFailure('tooLong', MAX_LENGTH / 2);
    const source = text
      .replace(/[−’‘“”]/g, (character) => TYPOGRAPHIC[character] ?? '')
      .trimEnd()
      .replace(/\s*:$/, '');
    if (source === '') throw new ReadFailure('empty', 0);
    const tree = new PythonParser(tokenize(source), source.length).parse();

    const isAssignment = tree.type === 'call' && tree.name === ASSIGNMENT;
    if (isAssignment && expected?.type === 'compare') return { ok: false, error: { code: 'pythonEquals' } };
    const isDecimalComma = expected && expected.type !== 'tuple' && /\d,\d/.test(source) && holdsBareTuple(tree);
    return isDecimalComma ? { ok: false, error: { code: 'pythonComma' } } : { ok: true, tree };
  } catch (failure) {
    if (!(failure instanceof ReadFailure)) throw failure;
    if (failure.error.text === '^' || failure.error.text === '²') return { ok: false, error: { code: 'pythonPower' } };
    return { ok: false, error: failure.error.text === '=' ? { code: 'pythonEquals' } : failure.error };
  }
}

function holdsBareTuple(tree: Tree): boolean {
  if (tree.type !== 'call' || tree.name !== ASSIGNMENT) return tree.type === 'tuple';
  return tree.items[0]?.type !== 'tuple' && tree.items[1]?.type === 'tuple';
}

function tokenize(source: string): Token[] {
  const tokens: Token[] = [];
  for (let end = 0; end < source.length; end = TOKEN.lastIndex) {
    const position = source.length - source.slice(end).trimStart().length;
    TOKEN.lastIndex = end;
    const match = TOKEN.exec(source);
    if (!match) throw new ReadFailure('unknownSymbol', position, source.charAt(position));
    const [whole, number, string, word] = match;
    const place = { position, afterSpace: position > end };
    if (number) tokens.push({ kind: 'number', text: number.replaceAll('_', ''), ...place });
    // A string is a name of its own, whatever its quotes.
    else if (string) tokens.push({ kind: 'name', text: `"${string.slice(1, -1)}"`, ...place });
    else tokens.push({ kind: word && !KEYWORDS.includes(word) ? 'name' : 'symbol', text: whole.trim(), ...place });
  }
  return tokens;
}
