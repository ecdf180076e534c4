import { marksOf } from '../../test/marks.ts';

it.each([
  ['(x-6)(x+5)=0 | x-6=0 | x=6 | x+5=0 | x=-5 | S={-5;6}', '✓✓✓✓✓'],
  ['abs(x-1)=4 | 1er cas : x-1=4 | 2e cas : x-1=-4', '✓✓'],
  ['(x-6)(x+5)=0 | x-6=0 | x=6', '✗✓'],
  ['x²=36 | x=6 | S={-6;6}', '✗✓'],
  ['(x-6)(x+5)=0 | x=6 | x=-5 | S={-5}', '✓✓✗'],
])('accepts cases only if together they give every solution: %s is %s', (working, marks) =>
  expect(marksOf(working)).toBe(marks),
);

it.each([
  ['(x-6)(x+6)=0 | x-6=0 | x=-6 | x+6=0 | S={-6;6}', '✓✗✓✓'],
  ['(6-x)(x+5)>0 | 6-x>0 | x>6 | S=]-5;6[', '✓✗✓'],
  ['ln(3x-6)<0 | 3x-6>0 | x>-2', '✓✗'],
])('marks a faulty step inside a branch: %s is %s', (working, marks) => expect(marksOf(working)).toBe(marks));

it.each([
  ['x²-x-12>0 | x²-x-12=0 | x=4 ou x=-3 | x<-3 ou x>4', '✓✓✓'],
  ['x²-x-12>0 | x²-x-12=0 | S={-3;4}', '✗✓'],
  ['(x-6)(x+5)>0 | x-6>0 | x>6', '✗✓'],
])('accepts a sign study only if the working returns to the inequality: %s is %s', (working, marks) =>
  expect(marksOf(working)).toBe(marks),
);

it.each([
  ['ln(3x-6)<0 | 3x-6>0 ⇔ x>2 | 3x-6<1', '✓✓'],
  ['(x-7)e^x>0 | e^x>0 | x>7', '✓✓'],
  ['ln(3x-6)>0 | 3x-6>0 | x>2', '✗✓'],
  ['ln(x-1)≤0 | x≤2 | 2-1=1', '✗✓'],
])('accepts a fact about the domain only if the working returns to the main line: %s is %s', (working, marks) =>
  expect(marksOf(working)).toBe(marks),
);

it.each([
  ['x+y=9 et x-y=1 | 2x=10 | x=5 | y=4', '✓✓✓'],
  ['x+y=9, x-y=1 | L1+L2 : 2x=10 | A(5;4)', '✓✓'],
  ['x+y=9 et x-y=1 | x=5 | y=6', '✓✗'],
  ['x+y=9 et x-y=1 | x=5', '✗'],
])('follows a system one equation at a time: %s is %s', (working, marks) => expect(marksOf(working)).toBe(marks));

it.each([
  ['(x-6)(x+5)=0 | x-6=0', '?'],
  ['x+y=9 et x-y=1 | 2x=10', '?'],
  ['ln(x)<1 | x>0', '?'],
  ['(x-6)(x+5)=0 | x=6', '✗'],
  ['x²=6x | x-6=0', '✗'],
])('gives no tick to an unfinished branch before the answer is handed in: %s is %s', (working, marks) =>
  expect(marksOf(working, { final: false })).toBe(marks),
);
