import { marksOf } from '../../test/marks.ts';

const UNFINISHED = { final: false };

it.each([
  ['x/7=8 | 7×8=56', '✓'],
  ['x²=12 | √12≈3,46 | x=±2√3', '✓✓'],
  ['0,7^n<0,2 | ln(0,7)<0', '✓'],
  ['(x+2)(x+9) | 2×9=18 et 2+9=11', '✓'],
])('accepts a true numeric side calculation: %s is %s', (working, marks) =>
  expect(marksOf(working, UNFINISHED)).toBe(marks),
);

it.each(['x/7=8 | 7×8=54 | x=56', 'x/7=8 | 7×8=56 ; 7+8=16 | x=56', '(x+2)(x+9) | 2×9=11 | x²+11x+18'])(
  'keeps the main line after a false side calculation: %s',
  (working) => expect(marksOf(working)).toBe('✗✓'),
);

it.each([
  ['x+5=x+2+4 | 5=2+4 | S=∅', '✓✓'],
  ['x+6=x+2+4 | 6=2+4', '✓'],
  ['4x+1=5x+1 | 1=1', '✗'],
])('reads a line where the unknown has cancelled out as a step: %s is %s', (working, marks) =>
  expect(marksOf(working)).toBe(marks),
);

it.each([
  ['x/7=8 | 7×8=56', '?'],
  ['(x+2)(x+9) | 2×9=18', '?'],
  ['1/6+1/7 | 6×7=42', '✗'],
])('does not accept working that ends on a side calculation: %s is %s', (working, marks) =>
  expect(marksOf(working)).toBe(marks),
);

describe('under a numeric calculation', () => {
  it('leaves a side calculation undecided until the next step', () =>
    expect(marksOf('1/6+1/7 | 6×7=42', UNFINISHED)).toBe('?'));

  it('accepts it when the working returns to the main line', () =>
    expect(marksOf('1/6+1/7 | 6×7=42 | 13/42')).toBe('✓✓'));

  it('marks it wrong when the working continues from its value', () =>
    expect(marksOf('1/6+1/7 | 6×7=42 | 42')).toBe('✗✗'));
});
