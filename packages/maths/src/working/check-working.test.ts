import { marksOf } from '../../test/marks.ts';
import { checkWorking } from './check-working.ts';

it.each([
  'A = (x+2)² - (x-1)(x+3) | A = x²+4x+4-(x²+2x-3) | = x²+4x+4-x²-2x+3 = 2x+7',
  '2/3-1/4×2 | = 2/3-1/2 | 4/6-3/6 | =1/6 ≈ 0,17',
  '√75-√12 | 5√3-2√3 | 3√3 | ≈ 5,196',
  'ln(8)-2ln(4) | 3ln2-4ln2 | -ln 2',
  '√x×√x | √(x²) | x',
  '(n+1)/(n+2)-n/(n+1) | u_(n+1)-u_n = ((n+1)²-n(n+2))/((n+1)(n+2)) | 1/((n+1)(n+2))',
  'v_(n+1) = 0,8u_n+4-20 | = 0,8un-16 | v_(n+1) = 0,8(u_n-20)',
  "(x e^x)' | f(x) = xe^x | u(x) = x ; v(x) = e^x | u'(x) = 1 et v' = e^x | f'(x) = u'v+uv' | = e^x+xe^x | (x+1)e^x",
  "f'(x) = (ln(x)/x)' | ((ln x)'x-ln x)/x² | (1-ln x)/x²",
  "(3cos(2t+1))' | -6sin(2t+1)",
  "(√(x²+1))' | x/√(x²+1)",
  "(x^4)'' | (4x³)' | 12x²",
  '3x-1=5 | ⇔ 3x=6 ⇔ x=6/3=2 | Donc x = 2. | 2',
  '2x²-3x-2=0 | a=2 ; b=-3 ; c=-2 | Δ = b²-4ac = 9+16 = 25 | x1 = (3-√Δ)/4 = -1/2 | x₂ = 2 | S={-1/2;2}',
  'x²+x+1=0 | delta = -3 | Δ<0 | pas de solution',
  'x²-x-2=0 | Δ = 9 > 0 | x=-1 ; x=2',
  '2x²-8x+3 | α = 8/4 = 2 | β = f(2) = -5 | 2(x-2)²-5',
  'x²=2 | x=±√2 | x≈1,41 ou x≈-1,41',
  'x³-2x²-5x+6=0 | (x-1)(x²-x-6)=0 | Δ=25 | S={-2;1;3}',
  'x³+x-1=0 | x³=1-x | x(x²+1)=1',
  'x^4-5x²+4<0 | (x²-1)(x²-4)<0 | 1<x²<4 | x∈]-2;-1[∪]1;2[',
  '(1+x)^10=1,5 | 1+x=1,5^(1/10) ou 1+x=-1,5^0,1',
  'e^(2x)-3e^x+2=0 | On pose X=e^x | X²-3X+2=0 | Δ=1 | X=1 ou X=2 | e^x=1 ou e^x=2 | S={0;ln 2}',
  'e^x+e^(-x)=4 | e^(2x)-4e^x+1=0 | x=ln(2-√3) ou x=ln(2+√3)',
  'e^(x²)≥e^(x+2) | x²≥x+2 | x≤-1 ou x≥2',
  '(e^x-2)²(x-1)=0 | x=1 ou x=ln2',
  'xe^x-e^x-2x+2=0 | (x-1)(e^x-2)=0 | S={1;ln2}',
  '4^x-3×2^x+2=0 | S={0;1}',
  '2^x=3^(x-1) | xln2=(x-1)ln3 | x=ln3/ln(3/2)',
  '15/(1+14e^(-0,3t))>14 | 15>14+196e^(-0,3t) | e^(-0,3t)<1/196 | -0,3t<-ln196 | t>ln(196)/0,3',
  'ln x+ln(x-1)=ln 6 | x(x-1)=6 | x=3 ou x=-2 | S={3}',
  'ln(x+1)-ln(x-1)>1 | (x+1)/(x-1)>e | x+1>e(x-1) | x<(e+1)/(e-1) | S=]1;(e+1)/(e-1)[',
  'ln(2x-1)≤ln(x+3) | D=]1/2;+∞[ | 2x-1≤x+3 | ]1/2;4]',
  '(x+1)/(x-2)=2 | x≠2 | x+1=2x-4 | x=5',
  '2xln(x)+x≥0 | 2ln(x)+1≥0 | x≥1/√e',
  'ln(e^x+1)=2 | x=ln(e²-1)',
  'ln(ln x)>0 | ln x>1 | x>e',
  '√(x+2)=x | x+2=x² et x≥0 | x=2',
  '√(x+5)+√x=5 | x=4',
  '√(x²)=x | x≥0',
  'x-3√x+2<0 | 1<√x<2 | ]1;4[',
  'abs(2x-1)<abs(x+3) | (2x-1)²<(x+3)² | -2/3<x<4',
  'abs(x-1)+abs(x+1)=2 | [-1;1]',
  'e^x+x²+1>0 | S=ℝ',
  'e^x=x+2 | 2e^x-2x=4',
  '500×0,95^n<200 | 0,95^n<0,4 | n>ln(0,4)/ln(0,95)≈17,9 | n≥18',
  '2x+y=5 et x-y=1 | 3x=6 ; y=x-1 | {x=2 ; y=1} | S={(2;1)}',
  'x²+y²=18 et x=y | 2x²=18 et y=x | (x=3 et y=3) ou (x=-3 et y=-3)',
  'a³=b³ | a=b',
  'p²=q² | abs(p)=abs(q) | p=q ou p=-q',
  '(1-ln x)/x²>0 | 1-ln x>0 | 0<x<e',
  'e^(3x)-7e^x+6=0 | x=0 ou x=ln 2',
  'e^(1/x)>e | 1/x>1 | 0<x<1',
  '(x-1000)e^(-x)>0 | x>1000',
  '-3<2x+1≤5 | -4<2x≤4 | -2<x≤2',
  'n(n+1)/2=55 | n=10',
  '2x+3y=6 | 3y=6-2x | y=2-2x/3',
  'x²-2√2x+2=0 | (x-√2)²=0 | x=√2',
])('accepts %s', (working) => expect(marksOf(working)).toMatch(/^✓+$/));

it.each([
  ['2x+3=7 | 2x=10 | x=5', '✗✓'],
  ['2x+3=7 | 2x= | x=2', '!✓'],
  ['2x+3=7 | 2x+3 | X=2', '!!'],
  ['2(x+1) | x<2 | 2x+2', '!✓'],
  ['(x+1)² | = x²+2x+1 = x²+3x', '✗'],
  ['ax=b | x=b/a', '?'],
  ['a²=b² | (a-b)(a+b)=0 | a=b ou a=-b | a=b', '✓✓✗'],
  ['1/x>0 | x≠0 | ℝ*', '✗✓'],
  ['x²=-4 | x=√(-4)', '✗'],
  ['0x=5 | x=5/0', '✗'],
  ['x+y=5 et xy=6 | x=2 et y=3', '✗'],
  ['1/3 | = 0,33', '✗'],
  ['1/3 | ≈ 0,35', '✗'],
  ['3x=1 | x=0,3333333333333333', '✗'],
  ['e^x=2 | x=0,6931471805599453', '✗'],
  ['e^x=2 | x≈0,75', '✗'],
  ['(e^x-2)²(x-1)=0 | x=1', '✗'],
  ['x³-3x+2=0 | x=-2', '✗'],
  ['x³-3,000001x²+3,000002x-1,000001=0 | x=1', '✗'],
  ['(x-1)²>0 | S=ℝ', '✗'],
  ['x²≥0 | x≥0', '✗'],
  ['0,95^n<0,4 | n≥17', '✗'],
  ['2x+y=5 et x-y=1 | x=1 et y=3', '✗'],
  ['e^x=x+2 | x=1', '✗'],
  ['e^x=x+2 | S=∅', '?'],
  ['e^x=x+1 | x=0', '?'],
  ['e^x=2x+1 | x=0', '?'],
  ['cos(x)=1/2 | x=π/3', '✗'],
  ['ln(x)=1000 | S=∅', '?'],
  ['ln(x)>0 | D=[0;+∞[', '✗'],
  ['x²-x-2=0 | Δ<0', '✗'],
  ["(x²e^x)' | u=x² | u'=x", '✓✗'],
  ["(x²)' | x²", '✗'],
])('marks %s as %s', (working, marks) => expect(marksOf(working)).toBe(marks));

it.each([
  ['x²=9 | x=3', '[0;+∞[', '✓'],
  ['x²=9 | S={-3;3}', '[0;+∞[', '✗'],
  ['1/x<2 | 1<2x | x>1/2', ']0;+∞[', '✓✓'],
  ['√(x²) | x', 'R+', '✓'],
  ['V=πr²h/3 | 3V=πr²h | h=3V/(πr²)', 'R+*', '✓✓'],
  ['U=RI | I=R/U', 'R+*', '✗'],
  ['2cos(x)=1 | cos x=1/2 | S={-π/3;π/3}', ']-π;π]', '✓✓'],
  ['sin(2x)>1/2 | ]π/12;5π/12[', '[0;π]', '✓'],
  ['sin(x)=1/2 | x=π/6', '[0;2π[', '✗'],
])('marks %s on %s as %s', (working, domain, marks) => expect(marksOf(working, { domain })).toBe(marks));

it('waits for the answer to be handed in before it refuses a forbidden value', () => {
  expect(marksOf('ln(x-2)≤0 | x≤3', { final: false })).toBe('✓');
  expect(marksOf('ln(x-2)≤0 | x≤3', { final: true })).toBe('✗');
});

it('gives the first wrong line, counting the start', () => {
  const result = checkWorking({ lines: ['2x=6', 'x=3', 'x=4', 'x=5'], final: true });
  expect(result).toMatchObject({ verdict: 'incorrect', firstWrongLine: 2 });
});

it('blames an unreadable start on line 0, and judges nothing else', () => {
  const { lines } = checkWorking({ lines: ['2x=', 'x=3'], final: true });
  expect(lines.map(({ status }) => status)).toEqual(['unreadable', 'undecided']);
});

it.each([
  ['e^(-5730k)=1/2 | e^(5730k)=2', '✓'],
  ['exp(-1600t)<1/4 | exp(1600t)>4', '✓'],
  ['2^(3000x)=1 | x=0', '✓'],
  ['e^(-5730k)<1/2 | e^(5730k)<2', '✗'],
])('decides an exponential that overflows far from its root: %s is %s', (working, marks) =>
  expect(marksOf(working)).toBe(marks),
);

it.each([
  ["f(x)=x³-5x | f'(x)=3x²-5", '✓'],
  ['g(t)=t e^t | u=t ; v=e^t | g’(t)=e^t+te^t | =(t+1)e^t', '✓✓✓'],
  ["f(x)=e^(4x) | f'(x)=e^(4x)", '✗'],
])('differentiates a function whose next line names its derivative: %s is %s', (working, marks) =>
  expect(marksOf(working)).toBe(marks),
);
