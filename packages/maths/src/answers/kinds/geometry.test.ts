import { judges } from '../../../test/cases.ts';

const equation = (expected: string, options = {}) => ({ kind: 'equation' as const, expected, ...options });

describe('equations', () => {
  judges(equation('2x-y+3z-1=0'), {
    correct: ['(P) : 4x-2y+6z=2', 'y=2x+3z-1', '1=(2x+3z-1)/y', '√2(2x-y+3z)=√2', '(ABC): -2x+y-3z+1=0'],
    incorrect: ['0=0', '2x-y+3z=0', '2x-y+3z-1≥0', 'x(2x-y+3z-1)=0'],
    unreadable: ['2x-y+3z-1'],
  });
  judges(equation('(x-1)^2+(y+2)^2=9'), {
    correct: ['x²+y²-2x+4y-4=0', '(1-x)²+(y+2)²=3²'],
    incorrect: ['(x-1)²+(y+2)²=3', '(x+1)²+(y-2)²=9'],
  });
  judges(equation('(x-40)^2+(y-50)^2=4'), { incorrect: ['(x-40)²+(y-50)²=2', '(x+40)²+(y+50)²=4'] });
  judges(equation('(x-4)^2+(y+6)^2+(z-9)^2=4'), { incorrect: ['(x-4)²+(y+6)²+(z-9)²=2', '(x+4)²+(y-6)²+(z+9)²=4'] });
  judges(equation('y=1/x'), { correct: ['xy=1', '1=1/(xy)', 'x=1/y'], incorrect: ['y=x'] });
  judges(equation('y=x'), {
    incorrect: ['y²=x²', 'y=|x|', 'a=b', 'x=x'],
    correct: ['(y-x)²=0'],
    undecided: ['y+y³=x+x³'],
  });
  judges(equation('x=2'), { correct: ['x-2=0', '2=x', 'x³=8'], incorrect: ['y=2', 'x²=4'] });
  judges(equation('x^2+1=0'), { correct: ['x²=-1'], incorrect: ['x²+2=0', '1=0'] });
  judges(equation("y'=2y+3"), { correct: ["y'-2y=3", 'y′ − 2y − 3 = 0'], incorrect: ["y'+2y=3", "y=2y'+3"] });
  judges(equation('y=ex'), { correct: ['y=e(x-1)+e', 'T : y = xe'], incorrect: ['y=e^x', 'y=2,718x'] });
  judges(equation('y=-x/2+3', { form: 'reduced' }), {
    correct: ['y=3-0,5x', 'y=-(1)/(2)x+3', 'y=(-1/2)x+3'],
    wrongForm: ['x+2y=6', 'x=6-2y', 'y=-(x-2)/2+2', 'y=-x/2+1+2'],
  });
  judges(equation('x=4', { form: 'reduced' }), { correct: ['x=4'], wrongForm: ['x-4=0'] });
});

describe('coordinates', () => {
  judges(
    { kind: 'tuple', expected: '(1/2;-3)' },
    {
      correct: ["A'(0,5;-3)", 'y=-3 et x=1/2', '(x;y)=(1/2;-3)', 'S={(0,5;-3)}', '0,5;-3', 'Ω(½ ; −3)', 'AB(1/2;-3)'],
      incorrect: ['(-3;1/2)', 'y=1/2;x=-3', 'y_A=1/2;x_A=-3', '(1/2;-3;0)'],
      unreadable: ['{1/2;-3}', '[1/2;-3]', '(1/2,-3)', '2(1/2;-3)', '1/2'],
    },
  );
  judges(
    { kind: 'vector', expected: '(2;0;-1)' },
    {
      correct: ['(-4;0;2)', 'n⃗(1;0;-1/2)', '(2√2;0;-√2)'],
      incorrect: ['(0;0;0)', '(2;0;1)', '(2;1;-1)', '(2;-1)', '(2/0;0;-1)'],
    },
  );
  judges(
    { kind: 'line', expected: 'x = 1 + t ; y = 2t ; z = 3' },
    {
      correct: [
        'x=2-k;y=2-2k;z=3',
        '{x=t/2 ; y=t-2 ; z=3, t∈ℝ',
        'x=1+t, y=2t, z=3 avec t réel',
        '(1+3s;6s;3)',
        'z=3;x=1+t;y=2t',
        'x=1+t et y=2t et z=3+0t',
      ],
      incorrect: [
        'x=t;y=2t;z=3',
        'x=1+t;y=2t;z=3t',
        'x=1;y=0;z=3',
        'x=1+t²;y=2t²;z=3',
        'x=1+t;y=2k;z=3',
        'x=1+t;y=2t',
        'x=1+0t;y=0;z=3',
      ],
    },
  );
});
