import type { Frame } from '../draw/frame.ts';
import { formatPoint, roughly } from '../draw/numbers.ts';
import { pairs, type Vec, vec } from '../draw/vectors.ts';
import { derivative, type RealFunction } from '../read/calculus.ts';
import { type Range, span, subdivide } from '../read/ranges.ts';

const MOST_DESCRIBED = 8;

/** Where f changes sign by passing through zero, which leaves out poles and jumps. */
export function zerosOf(f: RealFunction, range: Range): number[] {
  const samples = subdivide(range, 97).map((x) => vec(x, f(x)));
  return pairs(samples.filter(({ y }) => y !== 0))
    .filter(([a, b]) => a.y * b.y < 0 && Math.abs(a.y - b.y) > 1e-7)
    .flatMap(([a, b]) => {
      let [low, high] = [a.x, b.x];
      for (let halving = 0; halving < 24; halving++) {
        const middle = (low + high) / 2;
        if (f(middle) * a.y > 0) low = middle;
        else high = middle;
      }
      return Math.abs(f(low)) < Math.abs(a.y - b.y) / 100 ? [low] : [];
    });
}

export function turningPointsOf(f: RealFunction, range: Range): Vec[] {
  const nearby = span(range) / 200;
  // Across a pole such as that of 1/x², the computed slope also passes through zero, but the curve bends the other way.
  const isRounded = (x: number) => Math.abs(f(x) - f(x + nearby)) <= 3 * Math.abs(f(x + nearby) - f(x + 2 * nearby));
  return zerosOf(derivative(f), range)
    .filter(isRounded)
    .map((x) => vec(x, f(x)));
}

/** What the eye reads on a curve. Its formula is left out, since finding it may be the question. */
export function describeCurve(f: RealFunction, stretches: Vec[][], frame: Frame): string {
  const abscissa = (point?: Vec) => frame.x.min + ((point?.x ?? 0) / frame.box.right) * span(frame.x);
  const ordinate = (point?: Vec) => frame.y.max - ((point?.y ?? 0) / frame.box.bottom) * span(frame.y);
  const zeros: number[] = [];
  const parts = stretches.slice(0, MOST_DESCRIBED).map((stretch) => {
    const start = vec(abscissa(stretch[0]), ordinate(stretch[0]));
    const end = vec(abscissa(stretch.at(-1)), ordinate(stretch.at(-1)));
    const range = { min: start.x, max: end.x };
    zeros.push(...zerosOf(f, range));
    const moves = pairs([start, ...turningPointsOf(f, range), end])
      .slice(0, MOST_DESCRIBED)
      .map(
        ([from, to]) =>
          `${['descend', 'reste constante', 'monte'][Math.sign(to.y - from.y) + 1]} jusqu'à ${formatPoint(to)}`,
      );
    return `part de ${formatPoint(start)}, ${moves.join(', ')}`;
  });
  if (zeros.length > 0)
    parts.push(`coupe l'axe des abscisses en ${zeros.slice(0, MOST_DESCRIBED).map(roughly).join(' et ')}`);
  return parts.length > 0 ? `elle ${parts.join(' ; elle ')}` : 'hors de la fenêtre';
}
