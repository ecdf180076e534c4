import { checkAnswer } from '../answers/check-answer.ts';
import { finalAnswerOf } from './final-answer.ts';

it.each([
  ['expression', '3x+1', 'A = 3x+1', 'correct'],
  ['expression', '3x+1', "f'(x) = x+2x+1 = 3x+1", 'correct'],
  ['number', '2', '⇔ x = 6/3 = 2', 'correct'],
  ['number', '2', '2 = x', 'correct'],
  ['number', '2', 'u_(n+1) - u_n = 2', 'correct'],
  ['number', '√2', '= √2 ≈ 1,41', 'correct'],
  ['number', '4', '2x-4=4', 'unreadable'],
  ['number', '4', 'x²=4', 'unreadable'],
  ['number', '4', 'x+y=4', 'unreadable'],
  ['number', '4', '2x=8 donc x=4', 'correct'],
  ['number', '4', 'x=4 car 2×4=8', 'correct'],
  ['number', '4', 'x = 4 millions', 'unreadable'],
  ['number', '4', 'x = 4 au carré', 'unreadable'],
  ['number', '4', '3 fois 4', 'unreadable'],
  ['number', '4', '8 divisé par 4', 'unreadable'],
  ['number', '8', '8 divisé par 4', 'unreadable'],
  ['number', '4', 'le triple de 4', 'unreadable'],
  ['set', '{1;2}', 'x=1 ou x=2 impossible', 'unreadable'],
  ['number', '18', 'n ≥ 18', 'correct'],
  ['number', '17', 'n > 17', 'unreadable'],
  ['set', '{1;2}', 'x=1 ou x=4/2=2', 'correct'],
  ['set', '{1;2}', 'S={1;2}', 'correct'],
  ['set', '{1;2}', '(x-1)(x-2)=0', 'wrongForm'],
  ['interval', ']3;+inf[', 'x>3', 'correct'],
  ['interval', ']ln(5);+inf[', 'x > ln 5 ≈ 1,61', 'correct'],
  ['interval', ']3;+inf[', '2x>6', 'wrongForm'],
  ['tuple', '(2;1)', 'x=2 et y=3-2=1', 'correct'],
  ['equation', 'y=2x', 'y=2x', 'correct'],
] as const)('for the %s %s, a last line %s is %s', (kind, expected, lastLine, verdict) => {
  expect(checkAnswer({ kind, expected }, finalAnswerOf(kind, lastLine)).verdict).toBe(verdict);
});

it('takes the rounded value when one is wanted', () => {
  expect(finalAnswerOf('number', 'x = √2 ≈ 1,41', true)).toBe('1,41');
});
