import fc from 'fast-check';
import { call, literal, variable } from '../src/tree/build.ts';
import type { Tree } from '../src/tree/tree.ts';

const leaf = fc.oneof(
  fc.constantFrom('0', '1', '2', '3', '7', '0.5', '1.25', '1200').map(literal),
  fc.constantFrom('x', 'x', 'x', 't', 'p', 'i', 'α', 'u_n', 'x_1', "y'").map(variable),
  fc.constantFrom<Tree>({ type: 'constant', name: 'e' }, { type: 'constant', name: 'pi' }),
);

export const SCOPE = { x: 1.3, t: -0.7, p: 0.4, i: 2.1, α: 0.9, u_n: 3.2, x_1: -1.6, "y'": 0.35 };

export const { expression } = fc.letrec<{ expression: Tree }>((tie) => ({
  expression: fc.oneof(
    { maxDepth: 4, depthSize: 'xlarge' },
    leaf,
    fc.record({ type: fc.constantFrom('negate', 'group', 'percent'), operand: tie('expression') }),
    {
      weight: 4,
      arbitrary: fc.record({
        type: fc.constantFrom('add', 'subtract', 'multiply', 'multiply', 'divide', 'power'),
        left: tie('expression'),
        right: tie('expression'),
        implicit: fc.boolean(),
      }),
    },
    fc
      .tuple(fc.constantFrom('sqrt', 'abs', 'ln', 'exp', 'cos'), tie('expression'))
      .map(([name, item]) => call(name, item)),
  ),
}));

const KEYS = [..."0123456789xxxyneπ+-×/^()()[];,{}|=<≤≈∞∪∈∅ℝ√!%'_²± ", 'ln', 'cos', ' ou ', ' et ', 'S=', 'Δ='];

/** What a thumb might hit on the keypad, or anything that could be pasted. */
export const typing = fc.oneof(
  { weight: 5, arbitrary: fc.string({ unit: fc.constantFrom(...KEYS), maxLength: 12 }) },
  fc.string({ unit: 'binary' }),
);
