import { draw, strokes } from '../../../test/figures.ts';
import type { Figure } from '../figure.ts';

const barsOf = (figure: Figure, colour = 'blue') =>
  strokes(figure, ({ fill }) => fill === colour).map(([left = 0, top = 0, right = 0, bottom = 0]) => ({
    width: right - left,
    height: bottom - top,
  }));

test("a histogram's areas follow the counts, whatever the widths", () => {
  const [first = 0, second = 0] = barsOf(draw('histogramme', 'bornes 0 ; 10 ; 40', 'effectifs 4 ; 6')).map(
    ({ width, height }) => width * height,
  );
  expect(second / first).toBeCloseTo(1.5);
});

test('a binomial law gives its bars, some of them highlighted', () => {
  const figure = draw('barres', 'binomiale 3 ; 0,5', 'surligne de 2 à 3');
  expect(figure.description).toContain('0 : 0,125 ; 1 : 0,375 ; 2 : 0,375 ; 3 : 0,125');
  const [two, three, extra] = barsOf(figure, 'orange');
  expect((two?.height ?? 0) / (three?.height ?? 0)).toBeCloseTo(3, 1);
  expect(extra).toBeUndefined();
});

test('boxes share one scale', () => {
  const figure = draw('boîtes', 'boîte 0 ; 2 ; 3 ; 4 ; 9', 'boîte 1 ; 10 ; 11 ; 16 ; 20');
  expect((barsOf(figure, 'red')[0]?.width ?? 0) / (barsOf(figure)[0]?.width ?? 0)).toBeCloseTo(3, 1);
});
