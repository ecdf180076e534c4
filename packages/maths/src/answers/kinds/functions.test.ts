import { judges } from '../../../test/cases.ts';

const expression = (expected: string, options = {}) => ({ kind: 'expression' as const, expected, ...options });
const antiderivative = (expected: string, options = {}) => ({ kind: 'antiderivative' as const, expected, ...options });

describe('expressions', () => {
  judges(expression('(1-x)e^(-x)'), {
    correct: [
      'e^-x-xe^-x',
      "f'(x) = (1-x)/e^x",
      'f’(x)=-(x-1)exp(-x)',
      'y=(1-x).e^(-x)',
      '(1−x)e⁻ˣ',
      '(1-x)e^{-x}',
      '[1-x]e^(-x)',
    ],
    incorrect: ['1-xe^(-x)', '(1-t)e^(-t)', '(1-x)2,718281828459045^(-x)'],
    unreadable: ['(1-X)e^(-X)', '(1-x)e^()', '(1-x)e^(-x)=0'],
  });
  judges(expression('x^2'), {
    correct: ['xx', 'f : x ↦ x²', 'f(x)=x×x=x²', '|x|²', 'e^(2ln x)', 'x^3/x'],
    incorrect: ['x|x|', 'x^2+10^-20', 'x^2(1+10^-18)', 'x^2,0000000001'],
    unreadable: ['x2', 'x=x²', "(x³/3)'"],
  });
  judges(expression('(1-ln(x))/x^2'), {
    correct: ['1/x²-ln x/x²', '(1-lnx)/x²', 'ln(e/x)x^-2'],
    incorrect: ['1-ln(x)/x²', '(1-ln(-x))/x²'],
  });
  judges(expression('ln(x^2)'), { correct: ['2ln|x|', '2ln(x)', 'ln x²'], incorrect: ['ln²(x)', 'ln(x)²'] });
  judges(expression('|x-5000|'), { correct: ['√((5000-x)²)'], incorrect: ['5000-x', 'x-5000'] });
  judges(expression('|x-10^9|'), { incorrect: ['10^9-x'] });
  judges(expression('sqrt(x^2-2x+1)'), { correct: ['|1-x|'], incorrect: ['x-1'] });
  judges(expression('|(x-7)(x-7,01)|'), { incorrect: ['(x-7)(x-7,01)'] });
  judges(expression('|x-200|', { domain: '[0;100]' }), { correct: ['200-x'], incorrect: ['x-200'] });
  judges(expression('sqrt((x-400)(401-x))'), { correct: ['sqrt(x-400)sqrt(401-x)'], incorrect: ['(x-400)(401-x)'] });
  judges(expression('sqrt(x-3)'), { incorrect: ['sqrt(3-x)', '√x-3'] });
  judges(expression('sqrt(x+1)-sqrt(x)'), { correct: ['1/(√(x+1)+√x)'] });
  judges(expression('e^(-1000x^2)'), { correct: ['1/e^(1000x²)'], incorrect: ['0'] });
  judges(expression('(x-a)^6000'), { correct: ['(a-x)^6000'], incorrect: ['(x-a)^5999'] });
  judges(expression('(x+1)^200'), { correct: ['(x²+2x+1)^100'], incorrect: ['x^200+1'] });
  judges(expression('x^100+1'), { incorrect: ['x^100'] });
  judges(expression('ln(abc)'), { correct: ['ln a+ln b+ln c'], incorrect: ['ln(a)ln(b)ln(c)'] });
  judges(expression('|xy|'), { correct: ['|x||y|'], incorrect: ['xy', 'x|y|'] });
  judges(expression('|x|+|y|'), { incorrect: ['|x+y|'] });
  judges(expression('a+b+c+d+f+g+h+i+j'), { incorrect: ['2a+b+c+d+f+g+h+i'] });
  judges(expression('cos(2x)'), {
    correct: ['cos²x-sin²x', '1-2sin^2(x)', 'cos 2x', 'sin(2x+π/2)'],
    incorrect: ['2cos x', 'cos(2)x'],
  });
  judges(expression('1+tan(x)^2'), { correct: ['1/cos²(x)'] });
  judges(expression('x^(1/3)'), { correct: ['x/x^(2/3)'], incorrect: ['x^1/3'] });
  judges(expression('(a^b)^c'), { correct: ['a^(bc)'], incorrect: ['a^b^c'] });
});

describe('sequences', () => {
  judges(expression('3×2^(n-1)'), {
    correct: ['1,5×2^n', 'u_n = 3×2ⁿ⁻¹', 'uₙ=6×2^(n-2)', 'u(n)=3/2×2^n', 'Un=3*2^(n-1)'],
    incorrect: ['6^(n-1)', '3×2^n-1'],
  });
  judges(expression('(-1)^n'), {
    correct: ['cos(nπ)', '(-1)^(n+2)', '(-1)^(-n)', '(-1)^(n²)'],
    incorrect: ['-1^n', '1'],
  });
  judges(expression('(-1/2)^n'), { correct: ['(-0,5)^n', '(-1)^n/2^n'], incorrect: ['-0,5^n'] });
  judges(expression('n(n+1)'), { correct: ['(n+1)!/(n-1)!'] });
  judges(expression('k+1'), { correct: ['(k+1)!/k!'] });
  judges(expression('0,8u_n+3'), {
    correct: ['0,8un+3', '3+0,8u(n)', 'u_(n+1)=4uₙ/5+3', 'u(n+1)=0,8u(n)+3', 'u_{n+1}=0,8u_{n}+3'],
    incorrect: ['0,8u_(n+3)', '0,8n+3'],
  });
});

describe('families of functions', () => {
  judges(expression('Ce^(2x)-3', { constant: 'C' }), {
    correct: ['Ke^(2x)-3', '-3-ke^(2x)', 'ce^(2x+1)-3', '(A+1)e^(2x)-3', 'C1e^(2x)-3'],
    incorrect: ['e^(2x)-3', 'C²e^(2x)-3', 'e^(2x+C)-3', 'xe^(2x)-3', 'Ce^(2x)+K', 'C(e^(2x)-3)', '0C-3', 'Ce^(kx)-3'],
  });
  judges(antiderivative('x ln(x)-x'), {
    correct: ['x(ln x-1)+7', 'F(x)=xlnx-x+C', 'xln(x)-x+k'],
    incorrect: ['xln(x)', 'ln(x)', 'xln(x)-x+Cx', '3'],
  });
  judges(antiderivative('ln(x)', { domain: ']0;+inf[' }), {
    correct: ['ln(2x)', 'ln|x|', 'ln(x²)/2'],
    incorrect: ['ln(-x)', '2ln(x)', 'ln(x)+1/0'],
  });
  judges(antiderivative('sin(t)^2/2'), {
    correct: ['-cos²(t)/2', '-cos(2t)/4'],
    incorrect: ['cos(2t)/4', 'sin(x)^2/2'],
  });
  judges(antiderivative('-1/(x+1)'), { correct: ['x/(x+1)'], incorrect: ['1/(x+1)'] });
});
