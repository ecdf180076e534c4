import fc from 'fast-check';
import { expression, SCOPE } from '../../test/arbitraries.ts';
import { compareAt } from '../compare/are-equal.ts';
import { estimateOf } from '../evaluate/approximate.ts';
import { evaluateFloat } from '../evaluate/float.ts';
import { divide } from '../tree/build.ts';
import { differentiate } from './derivative.ts';
import { expand } from './expand.ts';
import { sumToTree } from './sums.ts';
import { tidy } from './tidy.ts';

const scope = Object.fromEntries(Object.entries(SCOPE).map(([name, value]) => [name, estimateOf(value)]));

it('keeps the value of an expression when it expands or tidies it', () => {
  fc.assert(
    fc.property(expression, (tree) => {
      const expanded = expand(tree);
      const rewritten = [
        tidy(tree),
        ...(expanded ? [divide(sumToTree(expanded.above), sumToTree(expanded.below))] : []),
      ];
      return rewritten.every((one) => compareAt(tree, one, scope) !== 'different');
    }),
    { seed: 5, numRuns: 1000 },
  );
});

it('differentiates as the slope of the curve says', () => {
  fc.assert(
    fc.property(expression, (tree) => {
      const at = (step: number) => evaluateFloat(tree, { ...SCOPE, x: SCOPE.x + step });
      const slope = (step: number) => (at(step) - at(-step)) / (2 * step);
      const derivative = evaluateFloat(differentiate(tree, 'x'), SCOPE);
      fc.pre(Math.abs(at(0)) < 1e3 && Number.isFinite(derivative) && Math.abs(slope(1e-4) - slope(1e-5)) < 1e-5);
      expect(derivative).toBeCloseTo(slope(1e-5), 3);
    }),
    { seed: 6, numRuns: 500 },
  );
});
