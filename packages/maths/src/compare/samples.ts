import { type Estimate, type EstimateScope, estimateOf } from '../evaluate/approximate.ts';
import { evaluateFloat } from '../evaluate/float.ts';
import { holds, requirementsOf, signTestsOf } from '../solve/conditions.ts';
import { INTEGER_LETTER } from '../solve/probes.ts';
import { membership } from '../solve/real-sets.ts';
import { findZeros } from '../solve/zeros.ts';
import { argumentOf } from '../tree/shapes.ts';
import type { Tree } from '../tree/tree.ts';
import { mentions, nodesOf, variablesOf } from '../tree/walk.ts';

/** No simple relation links them, so that no expression of the course vanishes on them all. */
const REALS = [
  0.7193, 1.3847, 2.1569, 0.2731, 3.6173, 0.5419, 5.2837, 1.8311, 0.0913, 8.4127, 0.8761, 13.7291, -0.6317, -1.4723,
  -2.8139, -0.1877, -4.3951, -0.9133, -11.2643, 0.0071, 61.4397, -73.1821, 947.3113, -1213.7717, 250_013.37,
  -310_007.91,
];
const POSITIVE_REALS = 12;
const INTEGERS = [3, 1, 2, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 20, 37, 100];
/** Where to look between two edges, as shares of the gap. */
const SHARES = [0.0317, 0.1571, 0.2893, 0.4139, 0.5477, 0.6829, 0.8311, 0.9643];
const MAX_EDGES = 24;
/** Primes above the length of any list of values: each letter goes through all of its own, in its own order. */
const STRIDES = [1, 307, 311, 331, 347, 353, 367, 379];

/** Where to compare expressions: at all scales, inside the domain, and on each side of every corner and edge. */
export function samplesFor(trees: Tree[], domain?: Tree): EstimateScope[] {
  const letters = variablesOf(...trees);
  const nodes = trees.flatMap(nodesOf);
  const lists = letters.map((letter) => {
    const isBound = letter !== INTEGER_LETTER || letters.length === 1;
    return valuesFor(letter, trees, nodes, domain && isBound ? membership(domain, letter) : undefined);
  });
  if (lists.some((values) => values.length === 0)) return [];

  const sample = (index: number, shift: number, limit: number): EstimateScope => {
    const scope: Record<string, Estimate> = {};
    lists.forEach((values, rank) => {
      const position = (index * (STRIDES[rank % STRIDES.length] ?? 1) + rank * shift) % Math.min(values.length, limit);
      scope[letters[rank] ?? ''] = estimateOf(values[position] ?? NaN);
    });
    return scope;
  };
  const length = Math.max(...lists.map((values) => values.length));
  const pass = (shift: number, limit = length): EstimateScope[] =>
    Array.from({ length: limit }, (_, index) => sample(index, shift, limit));
  // ln a + ln b + ln c is defined only where all its letters are positive at once.
  return letters.length === 1 ? pass(0) : [...pass(1, POSITIVE_REALS), ...pass(3), ...pass(10)];
}

function valuesFor(letter: string, trees: Tree[], nodes: Tree[], domain: Tree | undefined): number[] {
  const edges = edgesOf(letter, trees, nodes, domain);
  const values = standsForInteger(letter, nodes)
    ? [...new Set([...INTEGERS, ...edges.flatMap((edge) => INTEGERS.map((n) => Math.floor(edge) + n - 2))])].filter(
        (n) => n >= (domain ? 0 : 1),
      )
    : [...REALS, ...aroundEdges(edges)];
  return domain ? values.filter((value) => holds(domain, { [letter]: estimateOf(value) })) : values;
}

function standsForInteger(letter: string, nodes: Tree[]): boolean {
  const needsInteger = (node: Tree): boolean =>
    (node.type === 'factorial' && mentions(node, letter)) ||
    (node.type === 'power' && mentions(node.right, letter) && evaluateFloat(node.left) < 0);
  return letter === INTEGER_LETTER || nodes.some(needsInteger);
}

function edgesOf(letter: string, trees: Tree[], nodes: Tree[], domain: Tree | undefined): number[] {
  const limits = trees.flatMap(requirementsOf).filter(({ comparator }) => comparator !== '≠');
  const expressions = [
    ...[...limits, ...(domain ? signTestsOf(domain) : [])].map(({ expression }) => expression),
    ...nodes.flatMap((node) => argumentOf(node, 'abs') ?? []),
  ].filter((expression) => variablesOf(expression).join() === letter);
  const values = findZeros(expressions, letter).points.map(({ value }) => value);
  return [...new Set(values)].sort((a, b) => a - b).slice(0, MAX_EDGES);
}

function aroundEdges(edges: number[]): number[] {
  const [first, last] = [edges[0], edges.at(-1)];
  if (first === undefined || last === undefined) return [];
  return [first - 3, ...edges].flatMap((low, index) => {
    const high = edges[index] ?? last + 3;
    return SHARES.map((share) => low + share * (high - low));
  });
}
