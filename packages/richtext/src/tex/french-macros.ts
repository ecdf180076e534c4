import type { Macros } from '../document.ts';

const tex = String.raw;

/** What French teachers expect from their usual preamble. An author's own table takes precedence. */
export const FRENCH_MACROS: Macros = {
  e: tex`{\mathrm{e}}`,
  R: tex`{\mathbb{R}}`,
  N: tex`{\mathbb{N}}`,
  Z: tex`{\mathbb{Z}}`,
  Q: tex`{\mathbb{Q}}`,
  D: tex`{\mathbb{D}}`,
  C: tex`{\mathbb{C}}`,
  vect: tex`\overrightarrow{#1}`,
  vv: tex`\overrightarrow{#1}`,
  vectt: tex`\overrightarrow{\mathrm{#1}}`,
  vvt: tex`\overrightarrow{\mathrm{#1}}`,
  Oij: tex`\left(\mathrm{O};\vec{\imath},\vec{\jmath}\,\right)`,
  Oijk: tex`\left(\mathrm{O};\vec{\imath},\vec{\jmath},\vec{k}\right)`,
  Ouv: tex`\left(\mathrm{O};\vec{u},\vec{v}\right)`,
  Card: tex`\operatorname{Card}`,
  ds: tex`\displaystyle`,
  degres: '°',
  degree: '°',
  euro: '€',
  le: tex`\leqslant`,
  leq: tex`\leqslant`,
  ge: tex`\geqslant`,
  geq: tex`\geqslant`,
  emptyset: tex`\varnothing`,
  bm: tex`\boldsymbol`,
  emph: tex`\textit`,
  perp: tex`\mathrel{\bot}`,
  // Their own letters would add two font ranges to the app.
  mathsf: tex`\mathrm`,
  mathtt: tex`\mathrm`,
  texttt: tex`\text`,
  blue: tex`\color{blue}`,
  red: tex`\color{red}`,
  green: tex`\color{green}`,
  black: tex`\color{black}`,
  slot: tex`{\color{gray}\square}`,
};

/** Characters that a keyboard offers and that TeX would misread: a bare % would swallow the rest of the formula. */
export const TYPED_CHARACTERS: Record<string, string> = {
  '%': tex`\%`,
  '²': '^{2}',
  '³': '^{3}',
  '’': "'",
  '′': "'",
  '″': "''",
  '–': '-',
  '−': '-',
  '·': tex`\cdot`,
  '≤': '⩽',
  '≥': '⩾',
  '√': tex`\sqrt`,
  µ: 'μ',
};
