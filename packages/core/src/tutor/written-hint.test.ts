import { buildSituation, INEQUALITY, QUADRATIC } from '../../test/tutor-fixtures.ts';
import { writtenHint } from './written-hint.ts';

test.each([
  [0, 'Relève les coefficients.'],
  [1, 'Calcule le discriminant.'],
  [2, 'Calcule le discriminant.'],
])('with %i of two hints read, the fallback is "%s"', (hintsShown, expected) => {
  expect(writtenHint(buildSituation(QUADRATIC, { hintsShown }).current)).toBe(expected);
});

test('a question without hints falls back on general advice', () => {
  expect(writtenHint(buildSituation(INEQUALITY).current)).toContain('lis la correction une étape à la fois');
});
