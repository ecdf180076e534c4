import fc from 'fast-check';
import { expression, typing } from '../../test/arbitraries.ts';
import { read } from '../../test/cases.ts';
import { evaluateFloat } from '../evaluate/float.ts';
import { toText } from '../print/to-text.ts';
import { probesFor } from '../solve/probes.ts';
import { checkWorking } from './check-working.ts';

const small = fc.integer({ min: -6, max: 6 });

it('accepts all the roots of a polynomial, double ones included, and never fewer', () => {
  fc.assert(
    fc.property(fc.array(small, { minLength: 1, maxLength: 5 }), (numerators) => {
      const coefficients = numerators.reduce(
        (product, p) => [...product, 0].map((c, k) => 3 * (product[k - 1] ?? 0) - p * c),
        [1],
      );
      const start = `${coefficients.map((c, k) => `(${c})x^${k}`).join('+')}=0`;
      const verdictOf = (kept: number[]) =>
        checkWorking({ lines: [start, `S={${kept.map((p) => `${p}/3`).join(';')}}`], final: true }).verdict;
      expect(verdictOf(numerators)).toBe('correct');
      expect(verdictOf(numerators.filter((p) => p !== numerators[0]))).toBe('incorrect');
    }),
    { seed: 7, numRuns: 60 },
  );
});

it('misses no change of sign when it claims to know every root', () => {
  const piece = fc.constantFrom(
    '1',
    'x',
    'x²',
    'x³',
    '1/(x-1)',
    '|x+2|',
    '√(x+3)',
    '√x',
    'e^x',
    'e^(-x)',
    'xe^x',
    '2^x',
    'ln(x)',
    'ln(x+2)',
    'xln(x)',
    'ln(x)²',
  );
  const sum = fc
    .array(fc.tuple(small, piece), { minLength: 2, maxLength: 3 })
    .map((terms) => terms.map(([k, one]) => `(${k})×${one}`).join('+'));
  fc.assert(
    fc.property(sum, (text) => {
      const { probes, isComplete } = probesFor([read(`${text}=0`)], 'x');
      fc.pre(isComplete);
      const tree = read(text);
      for (let x = -8.013; x < 8; x += 0.1) {
        const changesSign = evaluateFloat(tree, { x }) * evaluateFloat(tree, { x: x + 0.1 }) < -1e-12;
        if (changesSign)
          expect(probes.some(({ isBound, value }) => isBound && value > x && value < x + 0.1)).toBe(true);
      }
    }),
    { seed: 8, numRuns: 200 },
  );
});

it('gives one result for each line, whatever is typed', () => {
  const start = fc.constantFrom('(x+1)²', "(xe^x)'", 'x²-3x+2=0', 'ln(x)<1', 'x+y=1 et x-y=3');
  const line = fc.oneof(
    typing,
    expression.map(toText),
    expression.map((tree) => `${toText(tree)} = 1`),
  );
  fc.assert(
    fc.property(start, fc.array(line, { maxLength: 3 }), (first, lines) => {
      expect(checkWorking({ lines: [first, ...lines], final: true }).lines).toHaveLength(lines.length + 1);
    }),
    { seed: 9, numRuns: 200 },
  );
});
