import fc from 'fast-check';
import { compile, documentedFigures, draw } from '../../test/figures.ts';
import { createCompiler } from '../compile.ts';
import { formulaPath } from '../formula-path.ts';
import { isFigureKind } from './compile-figure.ts';
import { FIGURE_EXAMPLES } from './examples.ts';

test('the manual shows every kind', () => {
  expect(new Set(documentedFigures.map(({ kind }) => kind))).toEqual(new Set(FIGURE_EXAMPLES.map(({ kind }) => kind)));
});

test.each(documentedFigures)(
  'example $# of the manual ($kind) fits a phone, with its formulas apart',
  ({ kind, source }) => {
    const figure = draw(kind, source);
    expect(figure.width).toBeLessThan(340);
    expect(figure.description.length).toBeGreaterThan(20);
    const boxes = figure.shapes.flatMap((shape) => {
      if (shape.type !== 'formula' || shape.positions) return [];
      const { width, ascent, depth } = formulaPath(shape, {});
      const unit = shape.size / 1000;
      return [
        { left: shape.x, right: shape.x + width * unit, top: shape.y - ascent * unit, bottom: shape.y + depth * unit },
      ];
    });
    for (const a of boxes) {
      expect(a.left).toBeGreaterThan(figure.left);
      expect(a.right).toBeLessThan(figure.left + figure.width);
      expect(boxes.filter((b) => a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom)).toEqual(
        [a],
      );
    }
  },
);

test.each(FIGURE_EXAMPLES)('the block to insert for $kind compiles in a text', ({ block }) => {
  expect(createCompiler()(block)).toMatchObject({ problems: [], document: { blocks: [{ type: 'figure' }] } });
});

test('accents, capitals, typographic quotes and line ends change nothing', () => {
  const clean = draw('géométrie', 'repère', "points A(-1 ; 0,5) B'(2 ; 3)", `segment [AB'], pointillés, "côté"`);
  const typed =
    'REPERE\r\n\r\n  Points A(−1\u00a0;0.5)  B’(2;3)\r\nSegment : [AB’], Pointilles, «\u00a0côté\u00a0»\r\n';
  expect(draw('Geometrie', typed.normalize('NFD'))).toEqual(clean);
  expect(['BOITES', 'python', 'constructor'].map(isFigureKind)).toEqual([true, false, false]);
});

test("the author's description replaces the automatic one", () => {
  expect(draw('courbe', 'f(x) = x', 'description : Une droite, croissante.').description).toBe(
    'Une droite, croissante.',
  );
});

test.each([
  ['courbe', '', 1, 'vide'],
  ['courbe', 'x de 0 à 4\npoint A(5 ; 1)', 2, 'sort de la fenêtre'],
  ['courbe', 'x de -4 à -1\nf(x) = ln(x)', 2, 'pas dans la fenêtre'],
  ['courbe', 'f(x) = x\n\ntangeante f en 1', 3, 'Ligne inconnue'],
  ['courbe', 'x de 0 à 1\nf(x) = x, roug', 2, '« roug »'],
  ['courbe', 'x de 0 à 1\nf(x) = 2x +', 2, 'illisible'],
  ['courbe', 'x de 0 à 1\nf(x) = a x', 2, 'La lettre a'],
  ['courbe', 'f(x) = ln(x)\ntangente f en -1', 2, 'pas de valeur en −1'],
  ['courbe', 'f(x) = abs(x)\ntangente f en 0', 2, 'pas dérivable en 0'],
  ['courbe', 'f(x) = x\naire g sur [0 ; 1]', 2, 'La fonction g'],
  ['courbe', 'f(x) = x\nx de 0 à 1000, pas 1', 2, 'graduations'],
  ['courbe', 'f(x) = x\ncurseur a de 0 à 10, pas 0,1', 2, '41 positions'],
  ['courbe', 'f(x) = x\ng(x) = x, $\\inconnue$', 2, 'inconnue'],
  ['courbe', 'grille\n'.repeat(81), 81, '80 lignes'],
  ['géométrie', 'point A(0 ; 0)\nsegment [AB]', 2, 'Le point B'],
  ['géométrie', 'points A(0;0) B(1;0) C(0;1) D(1;1)\npoint K = intersection (AB) et (CD)', 2, 'parallèles'],
  ['signes', 'x : 3 ; 1\nsigne x : +', 1, 'ordre'],
  ['signes', 'x : 0 ; 1 ; 2\nsigne x : +', 2, 'soit 2, et non 1'],
  ['variations', 'x : 0 ; 1\nvariations f : 3 monte 2', 2, 'impossible'],
  ['courbe', 'f(x) = acos(x)', 1, "« acos » n'existe pas"],
  ['arbre', 'A : 0,6\nB : 0,5', 2, 'somme'],
  ['solide', 'cube ABCDEFGH\npoint I = milieu [AB]\nsection AIB', 3, 'alignés'],
  ['barres', 'catégories a ; b\nsérie 1', 2, '2 valeurs'],
  ['boîtes', 'boîte 1 ; 5 ; 3 ; 7 ; 9', 1, 'ordre'],
])('a faulty %s is refused at its line (%#)', (kind, source, line, words) => {
  expect(compile(kind, source)).toEqual({ problems: [{ line, message: expect.stringContaining(words) }] });
});

test('work that explodes is refused', () => {
  const nested = [
    'f(x) = x',
    ...['gf', 'hg', 'kh', 'mk'].map(([outer, inner]) => `${outer}(x) = intégrale(${inner} ; 0 ; x)`),
  ];
  expect(compile('courbe', ...nested).problems[0]?.message).toContain('trop de calculs');
});

test('a damaged block gives a sound figure or a problem at one of its lines', () => {
  const numbers = ['0', '(-3)', '10^12', '10^(-9)', '1/0', '+inf', '9^9^9', '0,001', '1000', '2,5', 'pi'];
  const scraps = ['', '(', ')', ';', ', ', '\n', '$', '"', '||', '[[a]]', 'A', 'x', ':', '=', 'constructor'];
  const edit = fc.oneof(
    { weight: 4, arbitrary: fc.tuple(fc.constant(/\d+(?:,\d+)?/g), fc.nat(), fc.constantFrom(...numbers)) },
    fc.tuple(fc.constant(/\p{L}+|[^]/gu), fc.nat(), fc.oneof(fc.constantFrom(...scraps), fc.string())),
    fc.tuple(fc.constant(/.*\n/g), fc.nat(), fc.constant('')),
    fc.tuple(fc.constant(/[A-Z]/g), fc.nat(), fc.constantFrom('A', 'B', 'C')),
  );
  const property = fc.property(
    fc.constantFrom(...documentedFigures),
    fc.array(edit, { minLength: 1, maxLength: 3 }),
    ({ kind, source }, edits) => {
      const damaged = edits.reduce((text, [pattern, place, replacement]) => {
        const matches = [...text.matchAll(pattern)];
        const match = matches[place % matches.length];
        return match ? text.slice(0, match.index) + replacement + text.slice(match.index + match[0].length) : text;
      }, source);
      const { figure, problems } = compile(kind, damaged);
      expect(problems).toHaveLength(figure ? 0 : 1);
      expect(JSON.stringify(figure ?? problems)).not.toMatch(/NaN|Infinity|undefined|:null/);
      for (const { line } of problems) expect(line).toBeLessThanOrEqual(damaged.split('\n').length);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 600 });
});
