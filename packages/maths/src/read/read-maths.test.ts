import fc from 'fast-check';
import { expression, SCOPE, typing } from '../../test/arbitraries.ts';
import { read } from '../../test/cases.ts';
import { evaluateFloat } from '../evaluate/float.ts';
import { toText } from '../print/to-text.ts';
import { variablesOf } from '../tree/walk.ts';
import { readMaths } from './read-maths.ts';

it.each([
  ['12\u202f500,25', '12500,25'],
  ['sin 2x cos x', 'sin(2x)cos(x)'],
  ['cos²(x)', 'cos(x)^2'],
  ['ln x/x', 'ln(x)/x'],
  ['√2x', 'sqrt(2)x'],
  ['2/3 ÷ 5/7', '(2/3)/(5/7)'],
  ['(1)/(2)×(3)/(4)', '1/2 × (3/4)'],
  ['1/2x', '(1/2)x'],
  ['e^-x/2', 'e^(-x)/2'],
  ['2ⁿ⁺¹', '2^(n + 1)'],
  ['||x|-1|+2|x|', 'abs(abs(x) - 1) + 2abs(x)'],
  ['uₙ₊₁ = u_n+u0', 'u_(n+1) = u_n + u_0'],
  ['2[(x-1)²-4]', '2((x - 1)^2 - 4)'],
  [']-inf;2[U[3;+oo[', ']-∞ ; 2[ ∪ [3 ; +∞['],
  ['1<x<=2oux=lambda', '1 < x ≤ 2 ou x = λ'],
])('reads %s as %s', (typed, meant) => expect(toText(read(typed))).toBe(meant));

it('drops the brackets that the keypad puts around a numerator, a denominator or an exponent', () => {
  expect(read('(x^(2))/(3)')).toEqual(read('x^2/3'));
});

it('reads declared names and functions whole', () => {
  const tree = read('2taux × max(a ; abs(x1))', { names: ['taux', 'a', 'x1'], functions: ['max'] });
  expect(variablesOf(tree)).toEqual(['a', 'taux', 'x1']);
});

it.each([
  ['  ', 'empty', 0],
  ['3+', 'missingOperand', 2],
  ['(1)/()', 'missingOperand', 5],
  ['12 34', 'missingOperator', 3],
  ['2(x+1', 'unclosedBracket', 5],
  ['x+1)', 'unexpectedSymbol', 3],
  ['1,2,3', 'strayComma', 3],
  ['2 bonbons', 'unknownWord', 2],
  ['2+🙂', 'unknownSymbol', 2],
])('refuses "%s" with %s at %i', (text, code, position) => {
  expect(readMaths(text)).toMatchObject({ ok: false, error: { code, position } });
});

it('reads back what it prints with the same value', () => {
  fc.assert(
    fc.property(expression, (tree) => {
      expect(evaluateFloat(read(toText(tree)), SCOPE)).toBe(evaluateFloat(tree, SCOPE));
    }),
    { seed: 1, numRuns: 2000 },
  );
});

it('points inside the text, whatever is typed', () => {
  fc.assert(
    fc.property(typing, (text) => {
      const reading = readMaths(text);
      return reading.ok || (reading.error.position >= 0 && reading.error.position <= text.length);
    }),
    { seed: 2, numRuns: 2000 },
  );
});
