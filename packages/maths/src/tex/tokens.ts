const TOKEN = /\\(?:begin|end|text[a-z]*|mbox|mathrm)\s*\{[^{}]*\}|\\[a-zA-Z]+|\\[^]|\d+(?:[.,]\d+)?|\s+|[^]/g;
const INVISIBLE = /^(\s+|~|\\[,;:! ]|\\(left|right|[bB]igg?[lr]?|displaystyle|textstyle|ds))$/;

/** Joined again, the tokens give the formula back, but for its numbers: `12\,500{,}5` is the one token `12500,5`. */
export function texTokens(tex: string): string[] {
  const plain = tex.replaceAll('{,}', ',').replace(/(\d)(?:\\[, ]|[~\u00a0\u202f])(?=\d)/g, '$1');
  return plain.match(TOKEN) ?? [];
}

/** Spacing and sizing, which change no value. */
export function isInvisible(token: string): boolean {
  return INVISIBLE.test(token);
}
