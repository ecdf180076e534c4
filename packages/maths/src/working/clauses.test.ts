import { marksOf } from '../../test/marks.ts';

it.each([
  ['6x=18 | on divise par 6 : x=3', '✓'],
  ['6x=18 | on divise par 6 : x=12', '✗'],
  ['-2x<8 | x>-4 (on divise par -2)', '✓'],
  ["6x-1=17 | 6x=18 d'où x=3", '✓'],
  ['6x-1=17 | ssi 6x=18 => x=4', '✗'],
  ['x(x-8)=0 | soit x=0, soit x=8', '✓'],
  ["x(x-8)=0 | les solutions de l'équation sont 0 et 8", '✓'],
  ['x(x-8)=0 | la solution est 8', '✗'],
  ['x(x-8)=0 | x=0 ou 8', '✓'],
])('reads the steps between French words: %s is %s', (working, marks) => expect(marksOf(working)).toBe(marks));

it.each([
  ['x²-8x=0 | on factorise par x | x(x-8)=0', '·✓'],
  ['x²+x=x²+4 | les x² se simplifient | x=4', '·✓'],
])('gives no mark to a line of words: %s is %s', (working, marks) => expect(marksOf(working)).toBe(marks));

it.each([
  ["2x=6 | x n'est pas 3", '?'],
  ['2x=6 | tous les nombres sauf 3', '?'],
  ['x²=-1 | un carré est toujours nul | S=∅', '?✓'],
  ['2x=6 | bonjour', '?'],
])('leaves undecided the words that it cannot verify: %s is %s', (working, marks) =>
  expect(marksOf(working)).toBe(marks),
);

it.each([
  ['(x-7)e^x=0 | x=7 car e^x>0', '✓'],
  ['(x-7)e^x=0 | x=7 car e^x<0', '✗'],
  ['(x-7)e^x<0 | comme e^x>0, x-7<0', '✓'],
  ['ln(x-4)=0 | il faut x>4 | x=5', '✓✓'],
  ['ln(x-4)=0 | il faut x<4 | x=5', '✗✓'],
])('checks a justification: %s is %s', (working, marks) => expect(marksOf(working)).toBe(marks));

it.each([
  ['ln(x)+ln(x-2)=ln3 | x=3 ou x=-1 (impossible)', '✓'],
  ['ln(x)+ln(x-2)=ln3 | x=3 ou x=-1 | -1 ne convient pas', '✓✓'],
  ['ln(x)+ln(x-2)=ln3 | x=-1 ou x=3 (impossible)', '✗'],
  ['1/(x-6)<0 | 6 est une valeur interdite | x<6', '✓✓'],
  ['1/(x-6)<0 | valeur interdite : -6 | x<6', '✗✓'],
  ['x²=-2 | impossible', '✓'],
  ['x²=2 | impossible', '✗'],
])('checks a rejected value: %s is %s', (working, marks) => expect(marksOf(working)).toBe(marks));

it.each([
  ['x²-x-12=0 | Δ=49 donc il y a deux solutions', '✓'],
  ['x²-x+12=0 | Δ=-47 donc il y a deux solutions', '✗'],
  ['x²-x+12>0 | Δ<0 donc pas de racine | S=ℝ', '✓✓'],
  ['x²-x-12<0 | les racines sont -3 et 4', '✓'],
  ['x²-x-12<0 | les racines sont 3 et -4', '✗'],
])('checks a number of roots against the discriminant: %s is %s', (working, marks) =>
  expect(marksOf(working)).toBe(marks),
);
