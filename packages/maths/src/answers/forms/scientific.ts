import { ONE } from '../../tree/build.ts';
import { factorsOf, isInteger, unsigned } from '../../tree/shapes.ts';
import type { Tree } from '../../tree/tree.ts';
import { ungroup } from '../../tree/walk.ts';

/** a × 10ⁿ with 1 ≤ |a| < 10. The factor 10⁰ may be left out. */
export function isScientific(given: Tree): boolean {
  const { above, below, minusSigns } = factorsOf(given);
  const [mantissa, scale, extra] = above;
  if (extra || below.length > 0 || minusSigns > 1) return false;
  if (mantissa?.type !== 'number' || !/^[1-9](\.|$)/.test(mantissa.digits)) return false;
  if (!scale) return true;
  const [base, exponent] = scale.type === 'power' ? [ungroup(scale.left), scale.right] : [scale, ONE];
  return base.type === 'number' && base.value === 10 && isInteger(unsigned(exponent).tree);
}
