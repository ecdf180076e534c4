import { endsSlot, FUNCTION_NAMES, markersOf, opens, startsSlot } from './entry.ts';

const TEX: Record<string, string> = {
  '<fraction': '\\frac{',
  'fraction|': '}{',
  'fraction>': '}',
  '<power': '^{',
  'power>': '}',
  '<index': '_{',
  'index>': '}',
  '<root': '\\sqrt{',
  'root>': '}',
  '<abs': '\\left|',
  'abs>': '\\right|',
  ...Object.fromEntries(FUNCTION_NAMES.map((name) => [name, `\\${name} `])),
  ',': '{,}',
  '{': '\\{',
  '}': '\\}',
  '\\': '\\setminus ',
  "'": '{}^{\\prime}',
  '%': '\\,\\%',
  '€': '\\,\\text{€}',
  '°': '{}^{\\circ}',
  '×': '\\times ',
  '≤': '\\leqslant ',
  '≥': '\\geqslant ',
  '∅': '\\varnothing ',
  ℝ: '\\mathbb{R}',
  e: '\\mathrm{e}',
  ou: '\\mathrel{\\text{ou}}',
  et: '\\mathrel{\\text{et}}',
};

const DRAWS_ITSELF = /^[\dA-Za-zα-ωΔ+\-±=≈≠<>()[\];:!∞∪∩∈]?$/;

/** The entry as it is drawn, with a box in each empty slot and the caret if one is given. */
export function entryTex(tokens: string[], caret?: number): string {
  let tex = '';
  for (let index = 0; index <= tokens.length; index++) {
    const [previous, token = ''] = [tokens[index - 1], tokens[index]];
    if (index === caret) tex += '\\caret ';
    if (startsSlot(previous) && endsSlot(token)) tex += '\\slot ';
    // TeX refuses two exponents, or two indexes, on one base.
    if (/^<(power|index)$/.test(token) && /^(power>|index>|'|°|ou|et)$/.test(previous ?? '')) tex += '{}';
    // A pasted symbol that cannot be drawn still shows, and the checker names it.
    tex += TEX[token] ?? (DRAWS_ITSELF.test(token) ? token : '\\text{?}');
  }
  return tex;
}

/** After these, or before them, a fraction needs no brackets around it. */
const TERM_BOUNDARY = /^([-+=≈≠<>≤≥;[\]{}]|ou|et|)$/;

/** The entry in the notation that the checker reads, with only the brackets that its layout implies. */
export function entryText(tokens: string[]): string {
  let text = '';
  for (let index = 0; index < tokens.length; index++) {
    const token = tokens[index] ?? '';
    if (!opens(token)) {
      text += token === 'ou' || token === 'et' ? ` ${token} ` : token;
      continue;
    }
    const markers = markersOf(tokens, index);
    const [first = '', second = ''] = markers
      .slice(1)
      .map((end, slot) => entryText(tokens.slice((markers[slot] ?? 0) + 1, end)));
    const before = tokens[index - 1] ?? '';
    index = markers.at(-1) ?? index;
    const after = tokens[index + 1] ?? '';
    const endsTerm = TERM_BOUNDARY.test(after) || after === ')';

    if (token === '<fraction') {
      const quotient = `${bracketed(first)}/${bracketed(second)}`;
      text += endsTerm && (TERM_BOUNDARY.test(before) || before === '(') ? quotient : `(${quotient})`;
    } else if (token === '<root') text += `√(${first})`;
    else if (token === '<abs') text += `${/[a-z]$/i.test(text) ? ' ' : ''}abs(${first})`;
    else text += (token === '<power' ? '^' : '_') + (endsTerm ? bracketed(first) : `(${first})`);
  }
  return text;
}

function bracketed(text: string): string {
  return /^([\d,]+|[A-Za-zπ])$/.test(text) ? text : `(${text})`;
}
