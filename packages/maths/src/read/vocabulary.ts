/** Turns `{ meaning: 'spelling spelling' }` into a table from each spelling to its meaning. */
function bySpelling(spellings: Record<string, string>): Map<string, string> {
  return new Map(
    Object.entries(spellings).flatMap(([meaning, all]) => all.split(' ').map((one) => [one, meaning] as const)),
  );
}

export const SYMBOLS = bySpelling({
  '+': '+ ＋',
  '-': '- − – — ‐ ‑',
  '×': '* × · ⋅ ∙ ∗ •',
  '/': '/ ⁄ ∕',
  '÷': '÷ :',
  '^': '^ ˆ **',
  '=': '= ==',
  '≠': '≠ != <>',
  '≈': '≈ ≃ ~',
  '<': '<',
  '>': '>',
  '≤': '≤ ⩽ <= =<',
  '≥': '≥ ⩾ >=',
  "'": "' ’ ′",
  '\\': '\\ ∖',
  '∅': '∅ Ø ø ⌀',
  '∪': '∪ ⋃',
  ...Object.fromEntries([...'()[]{}|;!%_∩∈∞'].map((symbol) => [symbol, symbol])),
});

export const FUNCTIONS = bySpelling({
  sqrt: 'sqrt racine rac',
  abs: 'abs',
  exp: 'exp',
  ln: 'ln',
  log: 'log',
  sin: 'sin',
  cos: 'cos',
  tan: 'tan',
});

export const SYMBOL_WORDS = bySpelling({
  '∞': "inf infini infinity infty oo l'infini l’infini",
  '∪': 'union',
  '∩': 'inter',
  '∅': 'vide',
  ou: 'ou',
  et: 'et',
});

/** By their TeX names, which students may also spell out. */
export const GREEK_LETTERS = bySpelling({
  α: 'alpha',
  β: 'beta',
  γ: 'gamma',
  δ: 'delta',
  Δ: 'Delta',
  ε: 'epsilon',
  θ: 'theta',
  λ: 'lambda',
  μ: 'mu',
  ρ: 'rho',
  σ: 'sigma',
  τ: 'tau',
  φ: 'phi',
  ω: 'omega',
  Ω: 'Omega',
});

const pairUp = (from: string, to: string): Map<string, string> =>
  new Map([...from].map((character, index) => [character, to.charAt(index)]));

export const SUPERSCRIPTS = pairUp('⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁽⁾ⁿˣᵗᵏ', '0123456789+-()nxtk');
export const SUBSCRIPTS = pairUp('₀₁₂₃₄₅₆₇₈₉₊₋ₙₖₚ', '0123456789+-nkp');

/** Single characters that stand for several. On a French keyboard `^` is a dead key, so `e^a` comes out as `eâ`. */
export const LIGATURES = bySpelling({
  '^a': 'â',
  '^e': 'ê',
  '^i': 'î',
  '^u': 'û',
  '^y': 'ŷ',
  '(1/2)': '½',
  '(1/3)': '⅓',
  '(2/3)': '⅔',
  '(1/4)': '¼',
  '(3/4)': '¾',
  "''": '″ "',
  sqrt: '√',
  pi: 'π 𝜋',
  e: 'ℯ 𝑒',
  n: '𝑛',
  t: '𝑡',
  x: '𝑥',
  y: '𝑦',
  z: '𝑧',
  μ: 'µ',
});
