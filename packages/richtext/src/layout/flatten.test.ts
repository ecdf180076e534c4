import { liteAdaptor } from '@mathjax/src/js/adaptors/liteAdaptor.js';
import { Resvg } from '@resvg/resvg-js';
import { formulaPath } from '../formula-path.ts';
import { createMacroTable } from '../tex/expand-macros.ts';
import { prepareTex } from '../tex/prepare-tex.ts';
import { createTypesetter } from '../typeset.ts';
import { glyphPath, layOut } from './mathjax.ts';

const tex = String.raw;
const UNITS_PER_PIXEL = 20;

function mathJaxDrawing(source, display) {
  const markup = liteAdaptor()
    .serializeXML(layOut(prepareTex(source, createMacroTable()), display).dom[0])
    .replace(/<use([^>]*) href="#([^"]+)"/g, (_use, attributes, id) => `<path${attributes} d="${glyphPath(id)}"`)
    .replaceAll('</use>', '</path>');
  // This rule comes from MathJax's style sheet.
  const style = '<style>[data-line], [data-frame] { stroke-width: 70px; fill: none }</style>';
  return `${style}<g stroke="black" stroke-width="0" transform="scale(1,-1)">${markup}</g>`;
}

function opacities(drawing, { width, ascent, depth }) {
  const box = [-500, -ascent - 500, width + 1000, ascent + depth + 1000];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${box.join(' ')}">${drawing}</svg>`;
  const options = { fitTo: { mode: 'zoom', value: 1 / UNITS_PER_PIXEL }, font: { loadSystemFonts: false } };
  return new Resvg(svg, options).render().pixels.filter((_value, index) => index % 4 === 3);
}

describe.each([false, true])('with display %s', (display) => {
  test.each([
    tex`f'(x) = \dfrac{-b \pm \sqrt{b^2 - 4ac}}{2a} + \e^{-x^2} - \sqrt[3]{\frac{1}{x}} \iff x \in ]0 ; 1,5[`,
    tex`\ds\int_0^{\pi} \sin t \,\mathrm{d}t + \sum_{k=1}^{n} \binom{n}{k} \leq \lim_{x \to 0 \atop x > 0} \ell`,
    tex`\vect{ABCD} \cdot \vec{u} \neq \widehat{ABC} \quad \overline{A \cup B} \not\subset \mathcal{C}_f`,
    tex`\underbrace{a + b + c + d + e + f + g}_{n \text{ éléments}}`,
    tex`\begin{cases} x = 1 \\ y = \dfrac12 \\ z = 3 \\ t = 4 \end{cases} \begin{pmatrix} 1 \\ 2 \\ 3 \\ 4 \end{pmatrix}`,
    tex`\begin{array}{|*{2}{c|}} \hline x & 1 \\ \hline y & 2 \\ \hline \end{array} \left| \dfrac{\dfrac12}{\dfrac34} \right|`,
    tex`\boxed{x = 2} \quad \dfrac{\cancel{88} \times 3}{\bcancel{88}} \xcancel{M} \fbox{oui} \rule{1em}{2pt}`,
    tex`a + \color{red} b + \frac{c}{d} + e + f + g = h + \scriptstyle i + j + k + l + m + n + o = p`,
    tex`\left(x + 1\right) \!\! \small y`,
    '=',
  ])('%s has the pixels of MathJax’s own SVG', (source) => {
    const { formula, glyphs } = createTypesetter()(source, { display });
    const outline = formulaPath(formula, glyphs);
    const paths = [outline, ...outline.tinted].map(({ path }) => `<path d="${path}"/>`);

    const ours = opacities(paths.join(''), outline);
    const theirs = opacities(mathJaxDrawing(source, display), outline);

    expect(theirs.includes(255)).toBe(true);
    expect(ours.filter((value, index) => value - theirs[index] > 127 || theirs[index] - value > 127).length).toBe(0);
  });
});
