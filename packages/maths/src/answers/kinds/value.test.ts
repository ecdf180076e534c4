import { judges } from '../../../test/cases.ts';

const number = (expected: string, options = {}) => ({ kind: 'number' as const, expected, ...options });
const limit = (expected: string) => ({ kind: 'limit' as const, expected });

describe('exact numbers', () => {
  judges(number('3/8'), {
    correct: [
      '0,375',
      '.375',
      '37,5 %',
      '(3)/(8)',
      '3÷8',
      '3:8',
      'p = 3/8',
      'P_A(B)=0,375',
      'P(X≥2) = 3/8',
      'P(X=2)=3/8',
      'P(Ā)=3/8',
      'cos(BAC)=3/8',
      '0,375.',
      '375×10⁻³',
      '¾/2',
      'p=6/16=3/8≈0,38',
    ],
    wrongForm: ['0,38', '0,37'],
    incorrect: ['3,8', '8/3', '-3/8', '3/0', '37,5', '0,5'],
    unreadable: ['3 8', '3/', '3/8 cm', '8x=3', '6/15=3/8', '0,3,75', '0, 375', 'je ne sais pas', '{3/8}', '3/8 ou 1'],
  });
  judges(number('0'), {
    correct: ['-0', 'ln(1)', 'sin(π)', 'cos(π/2)', 'e^0-1'],
    incorrect: ['e^(-40)', 'e^(-800)', '10^(-400)', '0/0', 'ln(0)', '0×ln(-1)', '∞'],
    unreadable: ['x(x-3)=0', 'ln(x)=0', '∅'],
  });
  judges(number('√2'), {
    correct: ['2^(1/2)', '2^0,5', '2/√2', '2cos(pi/4)', 'e^(ln(2)/2)', '√8/2', 'Racine(2)', 'sqrt(3+2√2)-1', '|-√2|'],
    wrongForm: ['1,414', '1,4142135623730951', '1,41421356237309504880168872420969807'],
    incorrect: ['99/70', '886731088897/627013566048', '√2+10^-30', '√2+e^(-100)', '√(-2)'],
  });
  judges(number('1'), {
    correct: ['0!', 'ln e', 'tan(π/4)', 'cos²(1)+sin²(1)', '100%', '(-1)^2026', 'log(10)'],
    incorrect: ['e^(10^-20)', 'cos(10^-9)', '(-1)^2027'],
    undecided: ['1+e^(-900)'],
  });
  judges(number('2^64-1'), {
    correct: ['18 446 744 073 709 551 615', '(1-2^64)/(1-2)'],
    incorrect: ['2^64', '18446744073709551616'],
  });
  judges(number('5^2027'), { correct: ['25×5^2025'], incorrect: ['5^2026'] });
  judges(number('10^10(√(1+10^-10)-1)'), { correct: ['1/(√(1+10^-10)+1)'], incorrect: ['1/2'] });
  judges(number('e^100'), { correct: ['exp(50)^2'], incorrect: ['e^100+1'] });
  judges(number('ln(8)'), {
    correct: ['3ln2', '3 ln 2', 'ln(2)+ln(4)', '-ln(1/8)', '6ln(√2)', 'Ln(8)'],
    incorrect: ['ln(2)^3', 'log(8)'],
  });
  judges(number('(√6+√2)/4'), { correct: ['cos(π/12)', '√(2+√3)/2'], incorrect: ['sin(π/12)'] });
  judges(number('120'), { correct: ['5!', '10!/(3!7!)', '10!/(3!×7!)'], incorrect: ['10!/3!7!', '2,5!'] });
  judges(number('-9'), { correct: ['-3^2', '-3²', '–9', '- 9'], incorrect: ['(-3)^2'] });
  judges(number('512'), { correct: ['2^3^2'] });
  judges(number('-2'), { correct: ['-8^(1/3)'] });
  judges(number('0,00004'), { correct: ['0,000 04', '4×10^-5', '4*10**-5'], incorrect: ['4e-5'] });
});

describe('rounding, tolerance and units', () => {
  judges(number('ln(2)', { round: 3 }), {
    correct: ['0,693', '0,6930', '69,3 %', 'x ≈ 0,693', 'ln(2)≈0,693'],
    wrongForm: ['ln(2)', '0,6931', '0,69', '693/1000'],
    incorrect: ['0,694', '0,692', '1', '0'],
  });
  judges(number('-1,25', { round: 1 }), { correct: ['-1,3'], incorrect: ['-1,2', '1,3'] });
  judges(number('1,005', { round: 2 }), { correct: ['1,01'], incorrect: ['1,00'] });
  judges(number('2,4996', { round: 2 }), { correct: ['2,5', '2,50'] });
  judges(number('1000×1,03^10', { round: 0, unit: '€' }), {
    correct: ['1 344 €', '1344 euros', '1344'],
    wrongForm: ['1343,92'],
    incorrect: ['1343'],
  });
  judges(number('π', { tolerance: '0,01' }), { correct: ['3,14', '3,15', '22/7'], incorrect: ['3,13', '3,16'] });
  judges(number('12', { unit: 'cm²' }), {
    correct: ['12 cm²', '12cm2', '12 cm^2', 'A = 12 cm^(2)'],
    unreadable: ['12 cm', '12 m²'],
  });
  judges(number('15', { unit: '%' }), { correct: ['15', '15 %', '+15%'], incorrect: ['0,15 %', '1500 %'] });
  judges(number('3', { unit: 'm' }), { correct: ['3 m', '3 mètres'], unreadable: ['3 cm', '3 km'] });
  judges(number('60', { unit: '°' }), { correct: ['60°', '60 degrés'] });
});

describe('signs', () => {
  judges(
    { kind: 'sign', expected: '-' },
    { correct: ['-', ' − ', 'moins'], incorrect: ['+'], unreadable: ['', '-1', '0', '+-'] },
  );
});

describe('limits', () => {
  judges(limit('-inf'), {
    correct: ['−∞', "moins l'infini", '-Infini', 'lim f(x) = -∞'],
    wrongForm: ['∞'],
    incorrect: ['+∞', '-10^99'],
    unreadable: ['∞-∞', '1/∞'],
  });
  judges(limit('0'), { correct: ['0+', '0⁻', '0^(+)'], incorrect: ['-∞'] });
  judges(limit('1/e'), { correct: ['e^-1', 'ℓ = 1/e'], wrongForm: ['0,368'] });
});
