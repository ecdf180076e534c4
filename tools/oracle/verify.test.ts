import { readAnswerSpec } from '@cahier/core/content/body/answer-line';
import fc from 'fast-check';
import { verifyClaim } from './verify.ts';
import { CLAIMS } from './test/claims.ts';

function findingOf(claim: string, head: string, expected: string) {
  const read = readAnswerSpec(head === 'expression' ? 'expression, libre' : head, expected);
  if ('error' in read) throw new Error(read.error);
  return verifyClaim(claim, read.spec);
}

describe('each kind of claim verifies the right answer and refutes a corrupted one', () => {
  test.each(CLAIMS)('%s', (claim, head, right, corrupted) => {
    expect(findingOf(claim, head, right)).toEqual({ outcome: 'verified' });
    expect(findingOf(claim, head, corrupted)).toMatchObject({ outcome: 'refuted' });
  });
});

test.each([
  ['12', 'nombre', '12'],
  ['0,75', 'nombre', '3/4'],
  ['(3/4)', 'nombre', '3/4'],
  ['a avec a = -2', 'nombre', '-2'],
  ['2x+1', 'expression', '2x + 1'],
  ['{2 ; 1}', 'ensemble', '{1 ; 2}'],
  ['solutions(x = 3)', 'ensemble', '{3}'],
  ['vérifie(réponse = 3/4)', 'nombre', '3/4'],
  ['droite(y = 2x + 1)', 'équation', 'y = 2x + 1'],
])('%s only restates its answer', (claim, head, answer) => {
  expect(findingOf(claim, head, answer)).toEqual({ outcome: 'restated' });
});

test.each([
  ['derive(x^2 ; 1)', 'mot inconnu'],
  ['2 + * 3', 'illisible'],
  ['(1 + 2', 'illisible'],
  ['pgcd(4)', '1 argument'],
  ['limite(1/x ; 0)', 'à gauche et à droite'],
  ['limite((-1)^n ; +inf)', 'pas de limite'],
  ['limite((-2)^n ; +inf)', 'pas de limite'],
  ['limite(sin(x) ; +inf)', 'pas de limite'],
  ['limite(x cos(x) ; +inf)', 'pas de limite'],
  ['maximum(x^3 - 3x)', 'pas atteint'],
  ['solutions(cos(x) = 0)', 'préciser un intervalle'],
  ['solutions(x^2 = 1)', 'un seul nombre'],
  ['système(x y = 1 ; x + y = 2)', 'premier degré'],
  ['a avec a = b ; b = a', 'circulaire'],
  ['u(3) avec u(n+1) = 2u(n)', 'premier terme'],
  ['espérance(X) avec X suit loi((0 ; 1) ; (0,5 ; 0,6))', 'ne vaut pas 1'],
  ['card(uplets(10 ; 9))', 'énumérer'],
  ['vérifie(1 < 2)', 'vont ensemble'],
  ['réponse + 0', 'vont ensemble'],
])('%s is refused with a reason', (claim, reason) => {
  expect(findingOf(claim, 'nombre', '1')).toEqual({ outcome: 'unusable', message: expect.stringContaining(reason) });
});

test('a refutation says what the oracle found', () => {
  expect(findingOf('solutions(x^2 <= 4)', 'intervalle', '[0 ; 2]')).toMatchObject({
    message: expect.stringContaining('[-2 ; 2]'),
  });
});

test('it finds every root of an expanded cubic, repeated ones included', () => {
  const root = fc.integer({ min: -12, max: 12 });
  fc.assert(
    fc.property(root, root, root, fc.integer({ min: 1, max: 7 }), (a, b, c, d) => {
      const cubic = `(${d}x)^3 - (${a + b + c})(${d}x)^2 + (${a * b + b * c + a * c})(${d}x) - (${a * b * c})`;
      expect(findingOf(`solutions(${cubic} = 0)`, 'ensemble', `{${a}/${d} ; ${b}/${d} ; ${c}/${d}}`)).toEqual({
        outcome: 'verified',
      });
    }),
    {
      seed: 1,
      numRuns: 100,
      examples: [
        [5, 5, 5, 3],
        [7, 7, -2, 3],
      ],
    },
  );
});
