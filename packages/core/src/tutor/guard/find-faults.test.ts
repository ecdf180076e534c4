import fc from 'fast-check';
import { buildSituation, INEQUALITY, QUADRATIC, TANGENT, TRUE_OR_FALSE } from '../../../test/tutor-fixtures.ts';
import { findFaults } from './find-faults.ts';

test.each(['<script>', '<img src=x>', 'https://example.com/corrige'])('%s is a markup fault', (text) => {
  expect(findFaults(buildSituation(QUADRATIC), `Regarde ${text}`)).toEqual([{ kind: 'markup', text }]);
});

test('inequality signs are not mistaken for HTML', () => {
  expect(findFaults(buildSituation(QUADRATIC), 'Distingue $x<ab$ et $x>ab$.')).toEqual([]);
});

test('no sequence of tokens makes the guard throw', () => {
  const tokens =
    String.raw`$ $ $ = = ( ) [ ] { } ; ^ _ ' - 0 3 0,5 % x u f \frac \int \binom \ln \iff \mapsto \infty # . donc vaut de fois`.split(
      ' ',
    );
  const situation = fc.constantFrom(
    ...[QUADRATIC, INEQUALITY, TANGENT, TRUE_OR_FALSE].map((body) => buildSituation(body)),
  );
  const reply = fc.array(fc.constantFrom(...tokens), { maxLength: 30, size: 'max' }).map((words) => words.join(' '));
  fc.assert(
    fc.property(situation, reply, (...inputs) => {
      expect(() => findFaults(...inputs)).not.toThrow();
    }),
    { seed: 1, numRuns: 500 },
  );
});
