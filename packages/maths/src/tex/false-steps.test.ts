import fc from 'fast-check';
import { findFalseSteps } from './false-steps.ts';

const rows = (table: string) => table.trim().split(/\n\s*/);

test.each(
  rows(String.raw`
    x_1 = \dfrac{-2 - \sqrt{16}}{-2} = -1
    \frac12 + \frac13 = \frac25
    f(x) = (x+1)^2 - 3 = x^2 + x - 2
    f'(x) = 2\e^{x} + (2x+1)\e^{x} = (2x + 1)\mathrm{e}^x.
    v_{n+1} = 0{,}8u_n + 1 - 5 = 0{,}8(u_n - 4) = 0{,}8 v_n
    P(X = 2) = 3 \times 0,2^2 \times 0,8 = 0,96
    \begin{aligned} A &= 2(x - 3) \\ &= 2x - 3 \end{aligned}
    a = 1 \quad \text{et} \quad b = 12\,500 \times 2 = 24\,000 \text{ m}
    \ln 6 = \ln 2 \times \ln 3
    \cos\dfrac{\pi}{3} = \dfrac{\sqrt3}{2}
    \sqrt{2} = 1{,}414
    \dfrac{2}{3} \approx 0{,}66
    \dfrac{1}{8} \approx 12{,}4\,\%
    2^{-10} \approx 9{,}7 \times 10^{-4}
    2x = 6 \iff x = \dfrac{6}{2} = 4
  `),
)('finds the false step of %s', (tex) => {
  expect(findFalseSteps(tex)).toHaveLength(1);
});

test.each(
  rows(String.raw`
    \Delta = \left(-3\right)^{2} - 4 \times 2 \times (-1) = 17
    2x + 3 = 5x - 1
    x^2 = 2x + x = 3x
    f(x) = 2x + 1 = 0
    u_{n+1} = 2u_n + 3
    2x + 3 = 2 \times 4 + 3 = 11
    f(2) = g(3) = 5
    y = u(x+1) = u(x) + 2
    AB + BA = 2AB = AB
    0 = 5
    \begin{cases} 1 + 2 = 4 \\ t = 2 \end{cases}
    f(x) = \sqrt{x^2 + 1} = -x\sqrt{1 + \dfrac{1}{x^2}}
    u_n = (-1)^{2n} + n = 1 + n
    2\text{ m} = 200\text{ cm}
    \text{prix} - 3 = 5
    \dfrac{\pi}{3} = 60^\circ
    \dfrac13 = 0{,}333\ldots
    \dfrac13 = 0,333...
    \sin \pi = 0
    \lim\limits_{x \to 0} 2x + 1 = 1
    \sum_{k=1}^{3} k = 6
    \dfrac{2}{3} \approx 0{,}67 = 67\,\%
    1{,}05^{20} \times 1000 \approx 2\,700
    3\sqrt2 \approx 3 \times 1{,}41 \approx 4{,}24
    498 \times 21 \approx 500 \times 20
    \ln(2)^2 = 2\ln 2
    k = 0, 1, 2
  `),
)('accepts %s', (tex) => {
  expect(findFalseSteps(tex)).toEqual([]);
});

test('a first equality with letters is judged once it is known to be an identity', () => {
  expect(findFalseSteps('(x+1)^2 = x^2 + 1', { isIdentity: true })).toEqual([
    { left: '(x+1)^2', relation: '=', right: 'x^2 + 1', isAlone: true },
  ]);
});

test('no TeX makes it throw', () => {
  const token = fc.constantFrom(
    ...String.raw`{ } ( ) ^ _ = 9 x \frac \sqrt \ln \approx \\ & ! - \begin{cases} \text{a}`.split(' '),
  );
  fc.assert(
    fc.property(fc.array(token, { maxLength: 40, size: 'max' }), (tokens) =>
      Array.isArray(findFalseSteps(tokens.join(' '))),
    ),
    { seed: 1, numRuns: 1000 },
  );
  expect(findFalseSteps(`1 = ${'{'.repeat(900)}`)).toEqual([]);
});
