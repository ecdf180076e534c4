import { draw, listTexts, strokes } from '../../../test/figures.ts';

test('a tree follows its indentation, in spaces or tabs', () => {
  const figure = draw('arbre', 'A : 0,3', '    B : 0,6', '    C', 'D');
  expect(figure.description).toBe('Arbre. Au départ : A, probabilité 0,3 ; D. Après A : B, probabilité 0,6 ; C.');
  expect(draw('arbre', 'A : 0,3', '\tB : 0,6', '\tC', 'D')).toEqual(figure);
});

test('three trials make fourteen branches', () => {
  expect(strokes(draw('arbre', 'S', 'non S', 'répéter 3 fois'), ({ stroke }) => stroke)).toHaveLength(14);
});

test.each([
  ['[1 ; 3]', [1, -1]],
  [']1 ; 3[', [-1, 1]],
  [']-inf ; 3]', [-1]],
])('the brackets of %s face the way they are written', (interval, facings) => {
  const brackets = strokes(draw('droite-graduée', `intervalle ${interval}`), ({ width }) => width === 2);
  expect(brackets.map(([tip = 0, , stem = 0]) => Math.sign(tip - stem))).toEqual(facings);
});

test('a number line in thirds labels only its integers', () => {
  expect(listTexts(draw('droite-graduée', 'x de -2 à 2, pas 1/3'))).toEqual(['−2', '−1', '0', '1', '2']);
});

test('a number line in thirds with a single integer labels its other ticks as fractions', () => {
  const figure = draw('droite-graduée', 'x de 1/3 à 5/3, pas 1/3');
  expect(listTexts(figure)).toEqual(['1']);
  expect(figure.shapes.filter(({ type }) => type === 'formula')).toHaveLength(4);
});

test.each([
  ['A et B', 1],
  ['A ou B', 3],
  ['non A', 2],
  ['non A et non B', 1],
])('« colorie %s » shades %i regions', (part, count) => {
  expect(draw('venn', `colorie ${part}`).shapes.filter((shape) => shape.type === 'path' && shape.fill)).toHaveLength(
    count,
  );
});

test('the unit circle turns anticlockwise', () => {
  const [[x = 0, y = 0] = []] = strokes(draw('cercle-trigo', 'point 2pi/3, guides'), ({ dashed }) => dashed);
  expect(Math.atan2(-y, x)).toBeCloseTo((2 * Math.PI) / 3);
});
