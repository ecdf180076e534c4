import { draw, strokes } from '../../../test/figures.ts';

test.each([
  ['cube ABCDEFGH', 9, 3],
  ['pavé ABCDEFGH', 9, 3],
  ['tétraèdre ABCD', 5, 1],
  ['pyramide SABCD', 5, 3],
  ['prisme ABCDEF', 8, 1],
])('%s shows %i edges and hides %i', (solid, visible, hidden) => {
  const figure = draw('solide', solid);
  expect(strokes(figure, ({ dashed }) => !dashed)).toHaveLength(visible);
  expect(strokes(figure, ({ dashed }) => dashed)).toHaveLength(hidden);
});

test.each([
  ['segment [AF]', 1, 0],
  ['segment [AG]', 0, 1],
  ['segment [DG]', 0, 1],
  ['droite (EC)', 2, 1],
])('in a cube, %s has %i solid parts and %i dashed', (line, solid, hidden) => {
  const figure = draw('solide', 'cube ABCDEFGH', `${line}, rouge`);
  expect(strokes(figure, ({ stroke, dashed }) => stroke === 'red' && !dashed)).toHaveLength(solid);
  expect(strokes(figure, ({ stroke, dashed }) => stroke === 'red' && dashed)).toHaveLength(hidden);
});

test.each([
  ['BDE', 3],
  ['ACG', 4],
  ['IJH', 5],
  ['IJK', 6],
])('the plane %s cuts a cube along %i sides', (plane, sides) => {
  const middles = ['point I = milieu [AB]', 'point J = milieu [BC]', 'point K = milieu [CG]'];
  expect(draw('solide', 'cube ABCDEFGH', ...middles, `section ${plane}`).description).toContain(`à ${sides} côtés`);
});

test('the diagonal of a cube meets the plane BDE a third of the way, at the foot of the perpendicular', () => {
  const { description } = draw(
    'solide',
    'repère',
    'cube ABCDEFGH, côté 3',
    'point K = intersection (AG) et (BDE)',
    'point L = projeté A sur (BDE)',
  );
  expect(description).toContain('Point K (1 ; 1 ; 1). Point L (1 ; 1 ; 1).');
});
