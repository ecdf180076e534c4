import { Decimal } from 'decimal.js';
import { ClaimError, lettersOf, nth, subterms, type Term } from '../term.ts';
import { toNumber } from '../value.ts';
import { graphOf, type Study } from './roots.ts';

// Doubles overflow on e^1000 and lose sqrt(x² + x) - x to cancellation. These reach e^(10^15), with digits to spare.
const Big = Decimal.clone({ precision: 60 });
const UNDEFINED = new Big(NaN);

/** Far from 0, only the fact that a wave keeps moving matters, and doubles show that. */
const wave = (name: 'sin' | 'cos' | 'tan') => (x: Decimal) =>
  x.abs().lt(100) ? x[name]() : new Big(Math[name](Math.min(x.abs().toNumber(), 1e300)));

const PRECISE: Record<string, (a: Decimal, b: Decimal) => Decimal> = {
  '+': (a, b) => a.plus(b),
  '-': (a, b) => a.minus(b),
  '*': (a, b) => a.times(b),
  '/': (a, b) => (b.isZero() ? UNDEFINED : a.div(b)),
  '^': (a, b) => (b.abs().gt(1e40) ? UNDEFINED : a.pow(b)),
  negate: (a) => a.neg(),
  exp: (a) => a.exp(),
  ln: (a) => (a.gt(0) ? a.ln() : UNDEFINED),
  sqrt: (a) => a.sqrt(),
  abs: (a) => a.abs(),
  acos: (a) => a.acos(),
  sin: wave('sin'),
  cos: wave('cos'),
  tan: wave('tan'),
};

/** How far out, or how close in, each sample is taken. Odd and even alternate, to catch (-1)^n. */
const NEAR = ['1001', '1e6', '1000000001', '1e12', '1000000000000001'];
/** For logarithms, which have barely moved by 10^15. */
const REMOTE = ['1e1000', '1e1000000', '1e1000000000', '1e1000000000000'];
/** For recurrences and sums, which are computed term by term. */
const RANKS = [5, 50, 501, 5000, 50_001];

function evaluatePrecisely(term: Term, x: Decimal, study: Study): Decimal {
  if (term.kind === 'letter' && term.name === study.variable) return x;
  const operate = term.kind === 'call' && PRECISE[term.name];
  if (!operate) return new Big(toNumber(study.prepare(term)(study.scope)));
  const [a = UNDEFINED, b = UNDEFINED] = term.args.map((arg) => evaluatePrecisely(arg, x, study));
  return operate(a, b);
}

function trendOf(samples: number[]) {
  const values = samples.filter((value) => !Number.isNaN(value));
  const steps = values.slice(1).map((value, index) => value - nth(values, index));
  const [last = NaN, step = NaN, before = NaN] = [values.at(-1), steps.at(-1), steps.at(-2)];
  const isSteady = steps.slice(-3).every((other) => Math.sign(other) === Math.sign(step));
  const isGrowing = isSteady && steps.slice(-3, -1).every((other) => step / other > 0.98);
  const isSettled = !Number.isFinite(last) || Math.abs(step) < 1e-8 * Math.max(1, Math.abs(last));
  return {
    last,
    step,
    isSteady,
    limit: isSettled ? last : isGrowing ? step * Infinity : undefined,
    /** Aitken's estimate, for steps that shrink geometrically. */
    estimate: Math.abs(step / before) < 0.4 ? last + step ** 2 / (before - step) : undefined,
  };
}

type Sampler = (scale: Decimal.Value) => number;

function limitOfTerms(sample: Sampler): number | undefined {
  const last = sample(50_001);
  if (Math.abs(last - sample(30_000)) < 1e-9) return last;
  const { limit, estimate } = trendOf(RANKS.map(sample));
  return limit ?? (estimate && Math.abs(estimate) < 1e-5 ? 0 : estimate);
}

function limitOfFormula(sample: Sampler): number | undefined {
  const near = trendOf(NEAR.map(sample));
  if (near.limit !== undefined) return near.limit;
  if (Math.abs(near.step) < 1e-5) return near.estimate ?? near.last;
  const remote = trendOf(REMOTE.map(sample)).limit ?? NaN;
  if (Math.abs(remote) === Infinity) return remote;
  // So far out, cancellation can eat every digit: a finite result must continue the way that the near samples went.
  const stepsLeft = (remote - near.last) / near.step;
  return near.isSteady && stepsLeft >= 0 && (near.estimate === undefined || stepsLeft < 1) ? remote : near.estimate;
}

/** NaN when the term is undefined on that side; undefined when it has no limit. */
function oneSidedLimit(term: Term, target: Decimal, side: number, study: Study): number | undefined {
  const isFormula = subterms(term).every(
    (part) => part.kind !== 'call' || part.name in PRECISE || !lettersOf(part).includes(study.variable),
  );
  const f = graphOf(term, study);
  const sample: Sampler = (scale) => {
    const x = target.isFinite() ? target.plus(new Big(side).div(scale)) : new Big(scale).times(target.s);
    return isFormula ? evaluatePrecisely(term, x, study).toNumber() : f(x.toNumber());
  };
  const limit = isFormula ? limitOfFormula(sample) : limitOfTerms(sample);
  if (limit === undefined) return undefined;

  // Samples of an oscillation can line up by chance. Close neighbours give it away.
  const [first = NaN, ...neighbours] = [0, 1, 3].map((shift) => sample((isFormula ? 1e12 : 50_000) - shift));
  const differs = (other: number) => (Number.isFinite(limit) ? Math.abs(other - first) > 1e-4 : other * first <= 0);
  return neighbours.some(differs) ? undefined : limit;
}

export function findLimit(term: Term, towards: Term, sides: number[], study: Study): number {
  const target = evaluatePrecisely(towards, UNDEFINED, study);
  const limits = (target.isFinite() ? sides : [1])
    .map((side) => oneSidedLimit(term, target, side, study))
    .filter((limit) => !Number.isNaN(limit));
  const [first, last] = [limits[0], limits.at(-1)];
  if (first === undefined || last === undefined) throw new ClaimError("l'oracle ne trouve pas de limite");
  if (first !== last && !(Math.abs(first - last) < 1e-6))
    throw new ClaimError('les limites à gauche et à droite diffèrent');
  return Math.abs(first) < 1e-7 ? 0 : first;
}
