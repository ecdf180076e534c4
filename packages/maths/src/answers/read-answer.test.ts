import { judges } from '../../test/cases.ts';
import { checkAnswer } from './check-answer.ts';

describe('a unit that the question does not declare', () => {
  judges(
    { kind: 'number', expected: '240' },
    {
      correct: ['240 €', '240 euros', '240 élèves', '240 fois', '240 billes rouges'],
      incorrect: ['241 €', '24 élèves', '240 %'],
      unreadable: [
        '240 k€',
        '240 millions',
        '240 centièmes',
        '240 minutes',
        '240 centimes',
        '240 fois trois',
        '240 au carré',
      ],
    },
  );

  it.each([
    ['240°', '°'],
    ['240 cm/s', 'cm/s'],
    ['v = 7 km/h', 'km/h'],
    ['240 heures', 'heures'],
  ])('names the unit of %s', (given, typed) => {
    expect(checkAnswer({ kind: 'number', expected: '240' }, given).reason).toEqual({ code: 'unexpectedUnit', typed });
  });

  it('names the declared unit when another one is typed', () => {
    const { reason } = checkAnswer({ kind: 'number', expected: '240', unit: 'cm' }, '2,4 m');
    expect(reason).toEqual({ code: 'unexpectedUnit', typed: 'm', expected: 'cm' });
  });
});

describe('a chain that ends in a percentage', () => {
  judges(
    { kind: 'number', expected: '87,5', unit: '%' },
    {
      correct: ['7/8 = 87,5 %', '7/8 = 0,875 = 87,5%', '7/8×100 = 87,5 %'],
      incorrect: ['5/8 = 62,5 %'],
      unreadable: ['5/8 = 87,5 %'],
    },
  );
});

describe('an answer in a sentence', () => {
  judges(
    { kind: 'number', expected: '350' },
    {
      correct: ['environ 350', 'La moyenne est de 350.', 'il y a 350 billets', '350 à l’unité près'],
      unreadable: [
        'la moyenne n’est pas 350',
        'la moyenne est supérieure à 350',
        'plus de 350',
        'il y a au moins 350 billets',
      ],
    },
  );
  judges({ kind: 'limit', expected: '-inf' }, { correct: ['elle tend vers -∞'], incorrect: ['la limite est +∞'] });
  judges({ kind: 'sign', expected: '-' }, { correct: ['négatif'], incorrect: ['positif'] });
  judges({ kind: 'expression', expected: '2x' }, { correct: ['2x pour x > 0'], unreadable: ['2x car x²'] });
});

describe('shorthand', () => {
  judges({ kind: 'number', expected: '2,6' }, { correct: ['B(2,6)', '26 x 10^-1', '0,26.10^1', '13 sur 5'] });
  judges({ kind: 'expression', expected: '2u_n+1' }, { correct: ['un+1 = 2un+1'] });
  judges({ kind: 'expression', expected: 'Ce^x', constant: 'C' }, { correct: ['ke^x, k∈R', 'Ce^x avec C réel'] });
  judges({ kind: 'interval', expected: 'R\\{4}' }, { correct: ['R privé de 4', ']-∞;4[ ou ]4;+∞['] });
  judges({ kind: 'set', expected: '{1;√3}' }, { correct: ['x = 1, x = √3', 'x = 1 ou x = √3 ≈ 1,73'] });
  judges({ kind: 'tuple', expected: '(1;6)' }, { correct: ['xA = 1 ; yA = 6'] });
  judges({ kind: 'equation', expected: 'y=4x' }, { correct: ['(T) y = 4x'] });
});

describe('a unit after each value', () => {
  judges(
    { kind: 'set', expected: '{4;9}', unit: 'm' },
    { correct: ['4 m ; 9 m', '9 m et 4 m'], incorrect: ['4 m ; 8 m'] },
  );
});

describe('a compound name', () => {
  judges(
    { kind: 'number', expected: '6' },
    { correct: ['A-B = 6', 'f(1)-g(1)=6', 'u_(n+1)/u_n = 6'], unreadable: ['x-y = 6', '2A = 6'] },
  );
  judges({ kind: 'interval', expected: '[0;9]' }, { correct: ['x² ∈ [0;9]'], unreadable: ['2x ∈ [0;9]'] });
});
