import { ClaimError, nth } from '../term.ts';
import { is, toList, toNumber, toNumbers, type Functions, type Law, type Value } from '../value.ts';
import { add, sum } from './arithmetic.ts';
import { integers } from './lists.ts';
import { toSet } from './sets.ts';

type Series = { value: number; weight: number }[];

/** Each element of a list counts once. */
export function toLaw(source: Value): Law {
  return is(source, 'law') ? source : { kind: 'law', outcomes: toList(source).map((value) => ({ value, weight: 1 })) };
}

function weighted(values: Value, weights: Value): Law {
  const [items, counts] = [toList(values), toNumbers(weights)];
  if (items.length !== counts.length) throw new ClaimError('il faut autant de poids que de valeurs');
  return { kind: 'law', outcomes: items.map((value, index) => ({ value, weight: nth(counts, index) })) };
}

/** Through logarithms, since the coefficients overflow past a thousand trials. */
function binomial(n: number, p: number): Law {
  const logPower = (base: number, exponent: number) => (exponent === 0 ? 0 : exponent * Math.log(base));
  let logWays = 0;
  const outcomes = integers(0, n).map((k) => {
    if (k > 0) logWays += Math.log((n - k + 1) / k);
    return { value: k, weight: Math.exp(logWays + logPower(p, k) + logPower(1 - p, n - k)) };
  });
  return { kind: 'law', outcomes };
}

export const LAWS: Functions = {
  serie: weighted,
  loi: (values, chances) => {
    if (add(sum(toNumbers(chances)), -1) !== 0) throw new ClaimError('la somme des probabilités ne vaut pas 1');
    return weighted(values, chances);
  },
  bernoulli: (p) => weighted([0, 1], [1 - toNumber(p), p]),
  binomiale: (n, p) => binomial(toNumber(n), toNumber(p)),
};

const size = (series: Series) => sum(series.map(({ weight }) => weight));
const total = (series: Series) => sum(series.map(({ value, weight }) => value * weight));
const mean = (series: Series) => total(series) / size(series);

function variance(series: Series): number {
  const centre = mean(series);
  return mean(series.map(({ value, weight }) => ({ value: add(value, -centre) ** 2, weight })));
}

/** The French rule: the first value with at least that share of the data up to it, counting up (1) or down (-1). */
function quantile(series: Series, share: number, direction = 1): number {
  let missing = share * size(series);
  const sorted = series.toSorted((a, b) => direction * (a.value - b.value));
  return sorted.find(({ weight }) => (missing = add(missing, -weight)) <= 0)?.value ?? NaN;
}

const indicator =
  (measure: (series: Series) => Value) =>
  (...data: Value[]) => {
    const [first = [], second] = data;
    const { outcomes } =
      Array.isArray(first) && Array.isArray(second)
        ? weighted(first, second)
        : toLaw(data.length === 1 ? first : data.flat());
    return measure(
      outcomes.filter(({ weight }) => weight !== 0).map(({ value, weight }) => ({ value: toNumber(value), weight })),
    );
  };

export const STATISTICS: Functions = {
  compte: indicator(total),
  moyenne: indicator(mean),
  esperance: indicator(mean),
  variance: indicator(variance),
  ecart_type: indicator((series) => Math.sqrt(variance(series))),
  mediane: indicator((series) => (quantile(series, 0.5) + quantile(series, 0.5, -1)) / 2),
  quartile1: indicator((series) => quantile(series, 0.25)),
  quartile3: indicator((series) => quantile(series, 0.75)),
  etendue: indicator((series) => quantile(series, 0, -1) - quantile(series, 0)),
  valeurs: indicator((series) => toSet(series.map(({ value }) => value))),
};
