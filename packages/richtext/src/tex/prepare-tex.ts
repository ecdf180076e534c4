import { BLANK } from '../blanks.ts';
import { checkTokens } from './check-tokens.ts';
import { expandMacros, type MacroTable } from './expand-macros.ts';
import { applyFrenchSpacing } from './french-spacing.ts';
import { Refusal } from './refusal.ts';
import { joinTokens, tokenise } from './tokens.ts';

const MAX_CHARACTERS = 2000;

/** From TeX as it was typed to TeX that is safe to hand to MathJax. */
export function prepareTex(source: string, macros: MacroTable): string {
  if (source.length > MAX_CHARACTERS) throw new Refusal(`La formule dépasse ${MAX_CHARACTERS} caractères.`);
  const tokens = expandMacros(tokenise(source.normalize().replaceAll('\\hspace*', '\\hspace')), macros);
  checkTokens(tokens);
  const tex = joinTokens(applyFrenchSpacing(tokens).map(markPlaceholder))
    // These two take a page's width and number their lines; their inner forms do neither.
    .replace(/(\\(?:begin|end) ?\{(?:align|gather))\*?\}/g, '$1ed}');
  if (!hasBareLineBreak(tokens)) return tex;
  const environment = tokens.includes('&') ? 'aligned' : 'gathered';
  return `\\begin{${environment}}${tex}\\end{${environment}}`;
}

/** Authors cannot type `\data`, so the flattener can trust these attributes. */
function markPlaceholder(token: string): string {
  if (token === '\\caret') return '\\data{caret=true}{\\Space{0em}{0em}{0em}}';
  const name = token.length > 1 ? BLANK.exec(token)?.[1] : undefined;
  return name ? `{\\data{blank=${name}}{\\Rule{2em}{.85em}{.35em}}}` : token;
}

function hasBareLineBreak(tokens: string[]): boolean {
  let depth = 0;
  for (const token of tokens) {
    if (token === '{' || token === '\\begin') depth++;
    if (token === '}' || token === '\\end') depth--;
    if (token === '\\\\' && depth === 0) return true;
  }
  return false;
}
