import { createCompiler } from '@cahier/richtext/compile';
import fc from 'fast-check';
import { convertLatex } from './convert-latex.ts';
import { readDefinitions } from './definitions.ts';

const tex = String.raw;
const convert = (latex: string, macros = {}) => convertLatex({ latex, macros });

test.each([
  [tex`\section*{Suites} Texte. \subsection{Limite de $u_n$}`, '## Suites\n\nTexte.\n\n### Limite de $u_n$'],
  [tex`\textbf{Gras }et \emph{penché}, {\bf fort}.`, '**Gras** et *penché*, **fort**.'],
  [tex`$a_1$, \(\ln x\), $$c$$ puis \[d \% \]`, '$a_1$, $\\ln x$,\n\n$$c$$\n\npuis\n\n$$d \\%$$'],
  [tex`\'Equation, le\c{c}on, c\oe ur, 2*3*4 -- \og oui \fg`, 'Équation, leçon, cœur, 2\\*3\\*4 – « oui »'],
  ['Un % caché\ndeux\\\\\n- trois\\\\\n\nQuatre', 'Un deux\\\n\\- trois\n\nQuatre'],
  [tex`Dans \Oij, \np[cm]{12500}.`, 'Dans $\\Oij$, $\\np[cm]{12500}$.'],
  [
    tex`\begin{enumerate}\item Un \begin{itemize}\item[a)] Deux\end{itemize}\item Trois\end{enumerate}`,
    '1. Un\n\n   - **a)** Deux\n2. Trois',
  ],
  [
    tex`\begin{center}\begin{tabular}{|c|c|}\hline $|x|$ & a|b \\ \hline 1 & \\ \hline\end{tabular}\end{center}`,
    '| $|x|$ | a\\|b |\n| --- | --- |\n| 1 |  |',
  ],
  [
    tex`\begin{Theoreme}[de Thalès] Vrai. \begin{proof}Facile.\end{proof}\end{Theoreme}`,
    '::: théorème de Thalès\nVrai.\n\n::: démonstration\nFacile.\n:::\n:::',
  ],
  [tex`\newtheorem{df}{Définition}\begin{df}Un mot.\end{df}`, '::: définition\nUn mot.\n:::'],
  [
    '\\begin{align*}a &= b \\\\ % note\n&= c\\label{x}\\end{align*}',
    '$$\\begin{align*}a &= b \\\\ &= c\\end{align*}$$',
  ],
  [
    '\\begin{lstlisting}[language=Python]\nif a % 2:\n    b = 1\n\\end{lstlisting}',
    '```python\nif a % 2:\n    b = 1\n```',
  ],
  ['\\documentclass[a4paper]{article}\\usepackage[T1]{fontenc}\\begin{document}\\noindent Oui\\end{document}', 'Oui'],
  [
    tex`\geometry{margin=2cm}\lhead{Lycée}\newtheorem{df}{Définition}\begin{document}\begin{df}Oui\end{df}\end{document}`,
    '::: définition\nOui\n:::',
  ],
  [
    tex`\newcommand{\ssi}{si et seulement si}\def\mot#1{\textbf{#1}}\mot{Pair} \ssi{} $2|n$`,
    '**Pair** si et seulement si $2|n$',
  ],
  [
    tex`\newcommand{\Vn}{\ensuremath{(v)}\xspace}\newcommand{\Cg}{$\mathcal{C}$}\Vn et \Cg.`,
    '$(v)$ et $\\mathcal{C}$.',
  ],
  [tex`\begin{eqnarray*}a&=&b\end{eqnarray*}`, '$$\\begin{array}{rcl}a&=&b\\end{array}$$'],
  [tex`\begin{tabularx}{\linewidth}{|l|X|}a & b \\ 1 & 2\end{tabularx}`, '| a | b |\n| --- | --- |\n| 1 | 2 |'],
  [tex`\begin{bclogo}[logo=\bccrayon]{Théorème}Vrai.\end{bclogo}`, '::: théorème\nVrai.\n:::'],
  [
    tex`\begin{tcolorbox}[colback=red!5, title={Méthode : isoler}]Ainsi.\end{tcolorbox}`,
    '::: méthode isoler\nAinsi.\n:::',
  ],
  [tex`\begin{tcolorbox}[title=À retenir]Ceci.\end{tcolorbox}`, '::: remarque À retenir\nCeci.\n:::'],
  [tex`\parbox{0.9\linewidth}{Un}\vskip 3mm \rule{2cm}{1pt}Deux\footnote{Ou trois.}.`, 'Un\n\nDeux (Ou trois).'],
])('converts %s', (latex, text) => {
  expect(convert(latex)).toEqual({ text, problems: [] });
  expect(createCompiler()(text).problems).toEqual([]);
});

test('lists what it could not convert, each at its line', () => {
  const latex = [
    tex`\includegraphics[width=3cm]{courbe.png}`,
    tex`\begin{tikzpicture}\draw (0,0) -- (1,1);\end{tikzpicture}`,
    tex`\surligne{Gardé}`,
    tex`$\proba{A}$`,
    tex`\begin{encart}Aussi\end{encart}`,
  ].join('\n');
  const { text, problems } = convert(latex);
  expect(text).toBe('Gardé $\\proba{A}$\n\nAussi');
  expect(problems).toEqual(
    ['courbe.png', 'tikzpicture', 'surligne', 'proba', 'encart'].map((word, index) => ({
      line: index + 1,
      message: expect.stringContaining(word),
    })),
  );
  expect(convert(latex, { proba: 'P(#1)' }).problems).toHaveLength(4);
});

test('reports a cross-reference, which has no number in the app', () => {
  expect(convert(tex`Voir \ref{p1}.`)).toEqual({
    text: 'Voir ??.',
    problems: [{ line: 1, message: expect.stringContaining('p1') }],
  });
});

test('reports a redefined built-in command only if its meaning differs', () => {
  const latex = [tex`\newcommand{\R}{\mathbb R}`, tex`\newcommand{\C}{\mathcal{C}}`].join('\n');
  expect(convert(latex).problems).toEqual([{ line: 2, message: expect.stringContaining('existe déjà') }]);
});

test('reports a recursive text macro at the line of its call', () => {
  expect(convert('\\def\\boucle{\\boucle}\n\n\\boucle').problems).toEqual([
    { line: 3, message: expect.stringContaining('sans fin') },
  ]);
});

test.each([
  [tex`\ensuremath{\left(v\right)}\xspace`, tex`\left(v\right)`],
  [tex`$\mathcal{C}$`, tex`\mathcal{C}`],
  ['tel que', tex`\text{tel que}`],
])('the text macro %s joins the table as a formula', (body, expected) => {
  expect(readDefinitions({ latex: `\\newcommand{\\mienne}{${body}}`, macros: {} })).toEqual({
    macros: { mienne: expected },
    skipped: [],
  });
});

test('page settings stay out of the macro table', () => {
  const latex = tex`\renewcommand{\arraystretch}{1.5}\renewcommand{\thesection}{\Roman{section}}\def\eps{\varepsilon}`;
  expect(readDefinitions({ latex, macros: {} })).toEqual({ macros: { eps: tex`\varepsilon` }, skipped: [] });
});

test('refuses a brace left open, at its line', () => {
  expect(convert(`Bien.\n${'\\textbf{a '.repeat(40)}`).problems).toMatchObject([{ line: 2 }]);
});

test('never throws, however the pieces are jumbled', () => {
  const pieces =
    tex`\begin{itemize} \end{itemize} \item \begin{tabular} \end{tabular} \begin{thm} \end{thm} & \\ $ \[ \] [ ] { } \def \newcommand \textbf \' a % #1 \multicolumn`.split(
      ' ',
    );
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...pieces, ' ', '\n'), { maxLength: 12 }), (jumble) => {
      expect(convert(jumble.join('')).text).not.toContain('undefined');
      expect(readDefinitions({ latex: jumble.join(''), macros: {} }).skipped).toBeInstanceOf(Array);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('a preamble gives its usable macros, and a reason for each of the others', () => {
  const latex = [
    tex`\newcommand*{\Coord}[2]{\left(#1\,;\,#2\right)} % un point`,
    tex`\newcommand\dx{\dd x} \def\dd{\mathrm{d}} \def\abs#1{|#1|} \DeclareMathOperator{\pgcd}{PGCD}`,
    tex`\renewcommand{\C}{\mathcal{C}}`,
    tex`\newcommand{\suite}[1][u]{(#1_n)}`,
    tex`\newcommand{\boucle}{\boucle}`,
    tex`\newcommand{\cadre}[1]{\psframebox{#1}}`,
  ].join('\n');
  const { macros, skipped } = readDefinitions({ latex, macros: {} });
  expect(macros).toEqual({
    Coord: tex`\left(#1\,;\,#2\right)`,
    dx: tex`\dd x`,
    dd: tex`\mathrm{d}`,
    abs: '|#1|',
    pgcd: tex`\operatorname{PGCD}`,
  });
  expect(skipped).toEqual(
    ['existe déjà', 'facultatifs', 'sans fin', 'psframebox'].map((word, index) => ({
      line: index + 3,
      message: expect.stringContaining(word),
    })),
  );
});
