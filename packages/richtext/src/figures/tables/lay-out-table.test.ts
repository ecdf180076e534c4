import { draw, strokes } from '../../../test/figures.ts';

test('arrows go the way they are told, and two in a row share one climb', () => {
  const figure = draw('variations', 'x : 0 ; 1 ; 2 ; 3 ; 4', 'variations f : -1 monte 0 monte 5 constante 5 descend 2');
  const arrows = strokes(figure, ({ stroke }) => stroke === 'blue').map(([, from = 0, , to = 0]) => ({ from, to }));
  expect(arrows.map(({ from, to }) => Math.sign(from - to))).toEqual([1, 1, 0, -1]);
  expect(arrows[1]?.from).toBeLessThan(arrows[0]?.to ?? 0);
});

test('a double bar has a limit on each side', () => {
  const { description } = draw('variations', 'x : 0 ; 1 ; 2', 'variations f : 3 monte 4 || 9 descend 5');
  expect(description).toContain(
    "croissante depuis 3 jusqu'à 4 ; double barre en 1 ; entre 1 et 2, décroissante depuis 9",
  );
});

test('blanks may stand for values, signs and extrema', () => {
  const { shapes } = draw(
    'variations',
    'x : 0 ; [[a]] ; 2',
    "signe f'(x) : [[b]] 0 -",
    'variations f : monte [[c]] descend',
  );
  expect(shapes.flatMap((shape) => (shape.type === 'blank' ? shape.name : []))).toEqual(['a', 'b', 'c']);
});
