import fc from 'fast-check';
import { expression, typing } from '../../test/arbitraries.ts';
import { toText } from '../print/to-text.ts';
import { answerToTex } from './answer-tex.ts';
import { checkAnswer } from './check-answer.ts';
import { ANSWER_FORMS, ANSWER_KINDS, type AnswerKind, type AnswerSpec } from './spec.ts';

const EXPECTED: Record<AnswerKind, string> = {
  number: '2',
  expression: '2x',
  interval: ']0;2]',
  set: '{1;2}',
  tuple: '(1;2)',
  equation: 'y=2x',
  limit: '+inf',
  sign: '+',
  antiderivative: 'x^2',
  vector: '(1;2)',
  line: 'x=t;y=2t',
  python: 'x < 2',
};
const specOf = (kind: AnswerKind, options = {}): AnswerSpec => ({ kind, expected: EXPECTED[kind], ...options });

it.each([
  [specOf('number'), '9^9^9^9', 'tooLarge'],
  [specOf('expression'), 'x+99999!', 'tooLarge'],
  [specOf('number'), '('.repeat(1000), 'tooLong'],
  [specOf('number'), `${'('.repeat(100)}2${')'.repeat(100)}`, 'tooDeep'],
  [specOf('python'), '('.repeat(100), 'tooDeep'],
  [specOf('set'), '1+'.repeat(5000), 'tooLong'],
  [specOf('number'), '1/0', 'undefinedValue'],
  [specOf('number'), '1+1=3', 'severalValues'],
  [specOf('expression'), '2X', 'otherLetter'],
  [specOf('expression', { form: 'expanded' }), 'x+x', 'reduceFurther'],
  [specOf('expression', { expected: 'x^3-x', form: 'factored' }), 'x(x²-1)', 'factorFurther'],
  [specOf('expression', { expected: 'Ce^x', constant: 'C' }), '3e^x', 'missingConstant'],
  [specOf('interval'), '[0;2]', 'wrongBrackets'],
  [specOf('interval'), '[2;0[', 'reversedBounds'],
  [specOf('set'), '{1}', 'missingElements'],
  [specOf('set'), '{1;2;3}', 'extraElements'],
  [specOf('tuple'), '(1;2;3)', 'coordinateCount'],
  [specOf('vector'), '(0;0)', 'zeroVector'],
  [specOf('python'), 'x^2 < 4', 'pythonPower'],
  [specOf('python'), 'x = 2', 'pythonEquals'],
  [specOf('python'), 'x < 2,5', 'pythonComma'],
])('gives a reason, case %#', (spec, given, code) => expect(checkAnswer(spec, given).reason?.code).toBe(code));

it.each([
  [{ expected: '2+' }, 'expected'],
  [{ expected: '[1;2]' }, 'expected'],
  [{ tolerance: '-1' }, 'tolerance'],
  [{ domain: 'x' }, 'domain'],
  [{ round: 1.5 }, 'round'],
])('blames the question, not the student, for %j', (fault, field) => {
  expect(checkAnswer(specOf('number', fault), '2')).toMatchObject({
    verdict: 'undecided',
    reason: { code: 'faultyQuestion', field },
  });
});

it('gives a reason for every answer that it sends back, whatever is typed', () => {
  fc.assert(
    fc.property(fc.constantFrom(...ANSWER_KINDS), fc.oneof(typing, expression.map(toText)), (kind, given) => {
      const { verdict, reason } = checkAnswer(specOf(kind), given);
      return (verdict !== 'unreadable' && verdict !== 'wrongForm') || reason !== undefined;
    }),
    { seed: 3, numRuns: 800 },
  );
});

it('never finds an expression incorrect against itself, nor correct once 1 is added', () => {
  fc.assert(
    fc.property(expression.map(toText), fc.constantFrom(...ANSWER_FORMS), (expected, form) => {
      expect(checkAnswer({ kind: 'expression', expected, form }, expected).verdict).not.toBe('incorrect');
      expect(checkAnswer({ kind: 'expression', expected }, `${expected} + 1`).verdict).not.toBe('correct');
    }),
    { seed: 4, numRuns: 100 },
  );
});

it.each([
  ['expression', "f'(x) = (x+1)/(2)e^(-x)", '\\dfrac{x + 1}{2} \\mathrm{e}^{-x}'],
  ['number', '2032', '2032'],
  ['number', '2×-1234,5', '2 \\times \\left(-1\\,234{,}5\\right)'],
  ['interval', ']-∞;α]', '\\left]-\\infty\\,;\\alpha\\right]'],
  ['working', '= sqrt(2)3', '= \\sqrt{2} \\times 3'],
  ['working', 'x≤1 ou x=2', 'x \\leqslant 1 \\text{ ou } x = 2'],
  ['working', '2x=2 <=> x=1', '2 x = 2 \\Leftrightarrow x = 1'],
  ['sign', '−', '-'],
  ['number', '3+', undefined],
] as const)('previews the %s %s', (kind, text, tex) => expect(answerToTex(kind, text)).toBe(tex));

it.each([
  ['(1/6)(2x-1)^3', '\\dfrac{1}{6} \\left(2 x - 1\\right)^{3}'],
  ['(-1/6)x+(2/3)', '-\\dfrac{1}{6} x + \\dfrac{2}{3}'],
  ['5(1/6)', '5 \\times \\dfrac{1}{6}'],
  ['5(1/6)^n', '5 \\left(\\dfrac{1}{6}\\right)^{n}'],
  ['1-(-1/6)x', '1 - \\left(-\\dfrac{1}{6}\\right) x'],
])('brackets a fraction only where it is needed in %s', (text, tex) =>
  expect(answerToTex('expression', text)).toBe(tex),
);
