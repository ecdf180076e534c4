import { draw, listTexts, strokes } from '../../../test/figures.ts';

const curveOf = (...lines: string[]) =>
  strokes(draw('courbe', ...lines), ({ stroke, fill }) => stroke === 'blue' && !fill);

test('a parabola is one exact arc', () => {
  // A unit is 70 long, and the top of the window is at y = 4.
  expect(curveOf('x de -2 à 2', 'y de 0 à 4', 'f(x) = x^2')).toEqual([[0, 0, 93.3, 373.3, 186.7, 373.3, 280, 0]]);
});

test.each([
  ['1/(x - 0,123)', 2],
  ['1/x^2', 2],
  ['tan(x)', 3],
  ['abs(x - 0,3)/(x - 0,3)', 2],
  ['abs(x - 0,3)', 1],
  ['200x', 1],
  ['sqrt(4 - x^2)', 1],
])('the curve of %s has %i unbroken stretches', (formula, count) => {
  expect(curveOf('x de -4 à 4', 'y de -4 à 4', `f(x) = ${formula}`)).toHaveLength(count);
});

test('the logarithm runs down to the edge of the window', () => {
  expect(draw('courbe', 'x de -1 à 9', 'y de -7 à 3', 'f(x) = ln(x)').description).toMatch(/part de \(0,00\d+ ; −7\)/);
});

test('the automatic window holds the roots and the vertex, and the description keeps the formula secret', () => {
  const { description } = draw('courbe', 'f(x) = -2(x - 3)(x - 11)');
  expect(description).toContain("monte jusqu'à (7 ; 32)");
  expect(description).toContain('en 3 et 11');
  expect(description).not.toContain('x - 3');
});

test('a curve through points turns only at them, with the slope that was asked for', () => {
  const { description } = draw('courbe', 'f passe par (0 ; 0) (1 ; 5) (3 ; 4 ; -1) (6 ; 1)', 'tangente f en 3');
  expect(description).toContain("part de (0 ; 0), monte jusqu'à (1 ; 5), descend jusqu'à (6 ; 1).");
  expect(description).toContain('(3 ; 4), passant par (4 ; 3)');
});

test('sequences are computed from a formula or a recurrence', () => {
  const { description } = draw(
    'courbe',
    'suite u(n+1) = 2u(n) + n, départ 1, de 0 à 3',
    'f(x) = x/2',
    'escalier f, départ 8, nombre 2',
  );
  expect(description).toContain('(0 ; 1), (1 ; 2), (2 ; 5), (3 ; 12)');
  expect(description).toContain('8 ; 4 ; 2');
});

test.each([
  ['milieu [BC]', '(4 ; 2)'],
  ['projeté C sur (AB)', '(2 ; 0)'],
  ['intersection (AD) et (BC)', '(3 ; 3)'],
  ['C + 2/3 AB - AD', '(5 ; 3)'],
  ['C + (-2)AD + (1 ; -1)', '(1 ; 1)'],
])('%s is the point %s', (construction, expected) => {
  const { description } = draw(
    'géométrie',
    'repère',
    'points A(0;0) B(6;0) C(2;4) D(1;1)',
    `point M = ${construction}`,
  );
  expect(description).toContain(`Point M ${expected}`);
});

describe('a slider', () => {
  const figure = draw(
    'courbe',
    'x de 0 à 4',
    'curseur a de 1 à 3, pas 1, départ 3',
    'f(x) = ln(x)',
    'tangente f en a',
    "affiche f'(a)",
    'affiche intégrale(f ; 1 ; a), arrondi 3',
  );

  test('has its values worked out, exact or rounded', () => {
    expect(figure.slider).toMatchObject({
      start: 2,
      parameter: { values: ['= 1', '= 2', '= 3'] },
      readouts: [{ values: ['= 1', '= 0,5', '≈ 0,33'] }, { values: ['= 0', '≈ 0,386', '≈ 1,296'] }],
    });
  });

  test('stores once what it does not move', () => {
    const positionsOf = (colour: string) =>
      figure.shapes
        .filter((shape) => shape.type === 'path' && shape.stroke === colour)
        .map(({ positions }) => positions);
    expect(positionsOf('blue')).toEqual([undefined]);
    expect(positionsOf('orange')).toEqual([[0], [1], [2]]);
  });

  test('shows no slope at a corner', () => {
    const { slider } = draw('courbe', 'curseur a de -1 à 1, pas 1', 'f(x) = abs(x)', "affiche f'(a)");
    expect(slider?.readouts[0]?.values).toEqual(['= −1', 'n’existe pas', '= 1']);
  });
});

test.each([2, -2])('a guide’s label replaces the tick label of its value, for a point at y = %i', (y) => {
  const figure = draw('courbe', 'x de -1 à 8', 'y de -3 à 3', `point (7 ; ${y}), guides $7$ ; $b$`);
  expect(listTexts(figure)).toContain('6');
  expect(listTexts(figure)).not.toContain('7');
});
