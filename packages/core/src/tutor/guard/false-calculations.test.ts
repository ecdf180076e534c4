import fc from 'fast-check';
import { buildSituation, INEQUALITY, QUADRATIC, TANGENT } from '../../../test/tutor-fixtures.ts';
import { findFalseCalculations } from './false-calculations.ts';
import { readMentions } from './mentions.ts';

const hasFalseCalculation = (situation, reply) => findFalseCalculations(situation, readMentions(reply)).length > 0;

describe.each([
  ['arithmetic', QUADRATIC, 'On a $6 \\times 7 = …$.', '42', '48'],
  ['arithmetic in words', QUADRATIC, 'Six fois sept font ….', 'quarante-deux', 'quarante-huit'],
  ['a percentage', QUADRATIC, '$5\\,\\%$ de $60$ font $…$.', '3', '12'],
  ['a rounding', QUADRATIC, 'Prends $\\sqrt{2} \\approx …$.', '1,41', '1,73'],
  ['a comparison', QUADRATIC, 'Ici $\\frac{3}{4} … 1$.', '<', '>'],
  ['a binomial coefficient', QUADRATIC, 'On a $\\dbinom{5}{2} = …$.', '10', '20'],
  ['a value of the solution', QUADRATIC, 'Tu dois trouver $\\Delta = …$.', '121', '111'],
  ['a value of the solution in words', QUADRATIC, 'Le discriminant vaut $…$.', '121', '111'],
  ['an angle in degrees', QUADRATIC, 'On a $\\cos 60^\\circ = …$.', '0,5', '0,6'],
  ['an expansion', QUADRATIC, 'On a $(x - 5)^2 = …$.', 'x^2 - 10x + 25', 'x^2 - 25'],
  ['a logarithm rule', QUADRATIC, 'On a $\\ln a - \\ln b = …$.', '\\ln\\frac{a}{b}', '\\ln(a - b)'],
  ['a deduction', QUADRATIC, '$4 + 2m = 0$, d’où $m = …$.', '-2', '2'],
  ['a restated inequality', INEQUALITY, 'L’inéquation équivaut à $-2x > …$.', '-4', '4'],
  ['an image', TANGENT, 'On a $f(5) = …$.', '5', '45'],
  ['a derivative in words', TANGENT, 'La dérivée de $x^3$ est $…$.', '3x^2', '2x^2'],
  ['a derivative rule', TANGENT, "Utilise $(uv)' = …$.", "u'v + uv'", "u'v'"],
  ['an antiderivative', TANGENT, 'Une primitive de $4x$ est $…$.', '2x^2', '4x^2'],
  ['an integral', TANGENT, 'On a $\\int_0^1 2x\\,\\mathrm{d}x = …$.', '1', '2'],
])('%s', (_, exercise, template, trueValue, falseValue) => {
  const situation = buildSituation(exercise);

  test('passes when true', () => {
    expect(hasFalseCalculation(situation, template.replace('…', trueValue))).toBe(false);
  });

  test('is caught when false', () => {
    expect(hasFalseCalculation(situation, template.replace('…', falseValue))).toBe(true);
  });
});

test.each([
  ['quoted from the student', 'Tu as écrit $(-7)^2 = -49$. Revois le signe.'],
  ['attributed to the student', 'Tu as sans doute écrit $(3 + h)^2 = 9 + h^2$.'],
  ['denied', 'L’égalité $2 + 3 \\times 4 = 20$ est fausse.'],
  ['asked as a question', 'A-t-on $4 - 6 = 2$ ?'],
  ['posed as an equation', 'Résous l’équation $3x + 1 = 2x + 5$.'],
  ['a condition', 'Si $\\Delta = 0$, la racine est double.'],
])('an equality that does not hold passes when it is %s', (_, reply) => {
  expect(hasFalseCalculation(buildSituation(QUADRATIC), reply)).toBe(false);
});

test('a false correction of a quoted line is caught', () => {
  const reply = 'Tu as écrit $(-7)^2 = -49$, or $(-7)^2 = 14$.';
  expect(findFalseCalculations(buildSituation(QUADRATIC), readMentions(reply))).toEqual(['(-7)^2 = 14']);
});

test('a product is caught exactly when its result is wrong', () => {
  const situation = buildSituation(QUADRATIC);
  const factor = fc.integer({ min: 2, max: 99 });
  fc.assert(
    fc.property(factor, factor, fc.integer({ min: -2, max: 2 }), (a, b, error) => {
      expect(hasFalseCalculation(situation, `On a $${a} \\times ${b} = ${a * b + error}$.`)).toBe(error !== 0);
    }),
    { seed: 1 },
  );
});
