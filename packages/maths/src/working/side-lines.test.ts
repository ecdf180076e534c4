import { marksOf } from '../../test/marks.ts';

it.each([
  ['√20+√45 | √20=2√5 et √45=3√5 | 5√5', '✓✓'],
  ['√20+√45 | √20=4√5 | 5√5', '✗✓'],
  ["(x³+ln x)' | (x³)'=3x² | 3x²+1/x", '✓✓'],
  ['(3√2+1)² | (3√2)²=18 | 19+6√2', '✓✓'],
  ['1/2+1/4 | 2/6=1/3', '✗'],
])('checks a calculation of one part of the line before: %s is %s', (working, marks) =>
  expect(marksOf(working)).toBe(marks),
);

it.each([
  ['x²-81 | a²-b²=(a-b)(a+b) | (x-9)(x+9)', '✓✓'],
  ['(x+9)² | (a+b)²=a²+b²', '✗'],
  ["(x ln x)' | (uv)'=u'v+uv'", '✓'],
  ["(x ln x)' | (uv)'=u'v'", '✗'],
])('checks a quoted formula: %s is %s', (working, marks) => expect(marksOf(working)).toBe(marks));

it.each([
  ["(x ln x)' | u'v+uv' | ln x+1", '✓✓'],
  ["(x ln x)' | u'v-uv'", '✗'],
])('infers u and v from the start: %s is %s', (working, marks) => expect(marksOf(working)).toBe(marks));

it.each([
  ['(5x+1)² | a=5x, b=1 | a²+2ab+b²', '✓✓'],
  ['x²-6x+9=0 | b=3', '✗'],
])('reads a and b as the operands of an identity: %s is %s', (working, marks) => expect(marksOf(working)).toBe(marks));

it.each([
  ['x²-x-12<0 | √Δ=7 | a>0', '✓✓'],
  ['x²-x-12<0 | √Δ=49 | a<0', '✗✗'],
  ['x²-x-12 | x1=-3 ; x2=4 | a(x-x1)(x-x2)', '✓✓'],
  ['x²-x-12=0 | x1=4 | x2=4', '✓✗'],
])('checks statements about a trinomial: %s is %s', (working, marks) => expect(marksOf(working)).toBe(marks));

it.each([
  ["(x³+5x)' | 3x²+5>0", '✓'],
  ["(x³-5x)' | 3x²-5>0", '✗'],
  ['e^(2x)=4 | X=e^x, X>0 | X²=4', '✓✓'],
])('checks the sign at the end of a chain: %s is %s', (working, marks) => expect(marksOf(working)).toBe(marks));
