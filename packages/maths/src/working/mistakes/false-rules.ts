import { expand } from '../../algebra/expand.ts';
import { SUM_ONE, scaleSum, sumToTree } from '../../algebra/sums.ts';
import { evaluateFloat } from '../../evaluate/float.ts';
import { toText } from '../../print/to-text.ts';
import { add, call, divide, EULER, multiply, negate, ONE, power, subtract, TWO } from '../../tree/build.ts';
import { argumentOf, exponentOfE, isEuler, unsigned } from '../../tree/shapes.ts';
import type { Arithmetic, Tree } from '../../tree/tree.ts';
import { isConstant, nodesOf, replaceNode, ungroup } from '../../tree/walk.ts';
import type { FalseRule } from '../results.ts';

/** What a line becomes when a false rule is applied to one of its parts. */
export interface Slip {
  code: FalseRule;
  part: Tree;
  result: Tree;
}

type Join = (left: Tree, right: Tree) => Tree;
type Rewrite = (a: Tree, b: Tree, join: Join) => Tree[];

const MAX_SLIPS = 120;

export function* slipsOf(line: Tree): Generator<Slip> {
  const parts = nodesOf(line).filter(({ type }) => type !== 'group');
  let count = 0;
  for (const [code, rule] of RULES) {
    for (const part of parts) {
      for (const replacement of rule(part)) {
        if (++count > MAX_SLIPS) return;
        yield { code, part, result: replaceNode(line, part, replacement) };
      }
    }
  }
}

/** Rewrites `a ∘ b` when the operation is one of those named. `join` rebuilds the same operation. */
function onOperation(types: Arithmetic['type'][]): (tree: Tree | undefined, rewrite: Rewrite) => Tree[] {
  return (tree, rewrite) => {
    const node = tree && ungroup(tree);
    const type = types.find((one) => one === node?.type);
    if (!type || !node || !('left' in node)) return [];
    return rewrite(ungroup(node.left), ungroup(node.right), (left, right) => ({ type, left, right }));
  };
}

const onSum = onOperation(['add', 'subtract']);
const onProduct = onOperation(['multiply']);
const onQuotient = onOperation(['divide']);
const onPower = onOperation(['power']);

const ln = (tree: Tree): Tree => call('ln', tree);
const sqrt = (tree: Tree): Tree => call('sqrt', tree);
const exp = (tree: Tree): Tree => call('exp', tree);
const squared = (tree: Tree): Tree => power(tree, TWO);
const underLn = (tree: Tree): Tree | undefined => argumentOf(tree, 'ln');
const underRoot = (tree: Tree): Tree | undefined => argumentOf(tree, 'sqrt');
const isSame = (a: Tree, b: Tree): boolean => toText(a) === toText(b);

function onSquaredSum(tree: Tree, rewrite: Rewrite): Tree[] {
  return onPower(tree, (base, exponent) => (evaluateFloat(exponent) === 2 ? onSum(base, rewrite) : []));
}

/** f(a ∘ b) taken for f(a) ∘ f(b), either way round. */
function spreadOver(
  on: typeof onSum,
  apply: (tree: Tree) => Tree,
  undo: (tree: Tree) => Tree | undefined,
): (tree: Tree) => Tree[] {
  return (tree) => [
    ...on(undo(tree), (a, b, join) => [join(apply(a), apply(b))]),
    ...on(tree, (left, right, join) => {
      const [a, b] = [undo(left), undo(right)];
      return a && b ? [apply(join(a, b))] : [];
    }),
  ];
}

/** Two exponentials merged by the wrong operations on their exponents. */
function mergeExps(...joins: Join[]): Rewrite {
  return (left, right) => {
    const [a, b] = [exponentOfE(left), exponentOfE(right)];
    return a && b ? joins.map((join) => power(EULER, join(a, b))) : [];
  };
}

function mergePowers(...joins: Join[]): Rewrite {
  return (left, right) =>
    onPower(left, (base, n) =>
      onPower(right, (other, p) =>
        isSame(base, other) && !isEuler(base) ? joins.map((join) => power(base, join(n, p))) : [],
      ),
    );
}

/** What is taken away when a minus sign reaches only the first term. */
function withFirstSignOnly(taken: Tree): Tree[] {
  const asTyped = onSum(taken, (a, b, join) => [join(a, negate(b))]);
  const expanded = expand(taken);
  const [first, ...others] = expanded?.below === SUM_ONE ? expanded.above : [];
  const ofNumerator = onQuotient(taken, (above, below) => withFirstSignOnly(above).map((one) => divide(one, below)));
  return [...asTyped, ...ofNumerator, ...(first && others.length ? [sumToTree([first, ...scaleSum(others, -1)])] : [])];
}

/** 3x² gives 3 and x². */
function splitCoefficient(term: Tree): [coefficient: Tree, rest: Tree] {
  if (term.type === 'number') return [term, ONE];
  return term.type === 'multiply' && term.left.type === 'number' ? [term.left, term.right] : [ONE, term];
}

/** The most telling come first, since two may give the same value. */
const RULES: [FalseRule, (tree: Tree) => Tree[]][] = [
  [
    'squareOfSum',
    (tree) =>
      onSquaredSum(tree, (a, b, join) => [
        join(squared(a), squared(b)),
        add(squared(a), squared(b)),
        add(join(squared(a), multiply(a, b)), squared(b)),
      ]),
  ],
  [
    'squareOfDifference',
    (tree) =>
      onSquaredSum(tree, (a, b) =>
        [add, subtract].flatMap((first) =>
          [add, subtract].map((second) => second(first(squared(a), multiply(TWO, multiply(a, b))), squared(b))),
        ),
      ),
  ],
  [
    'signBeforeBracket',
    (tree) => {
      if (tree.type === 'negate') return withFirstSignOnly(tree.operand).map(negate);
      return tree.type === 'subtract' ? withFirstSignOnly(tree.right).map((taken) => subtract(tree.left, taken)) : [];
    },
  ],
  [
    'productOfSums',
    (tree) =>
      onProduct(tree, (left, right) =>
        onSum(left, (a) => onSum(right, (c) => [add(multiply(a, c), multiply(subtract(left, a), subtract(right, c)))])),
      ),
  ],
  ['partialDistribution', (tree) => onProduct(tree, (k, sum) => onSum(sum, (a, b, join) => [join(multiply(k, a), b)]))],
  ['productOfExps', (tree) => onProduct(tree, mergeExps(multiply))],
  ['quotientOfExps', (tree) => onQuotient(tree, mergeExps(divide, add))],
  ['expOfSum', spreadOver(onSum, exp, exponentOfE)],
  ['lnOfSum', spreadOver(onSum, ln, underLn)],
  ['lnOfProduct', spreadOver(onProduct, ln, underLn)],
  [
    'lnOfQuotient',
    (tree) => [
      ...spreadOver(onQuotient, ln, underLn)(tree),
      ...onOperation(['divide', 'subtract'])(tree, (a, b) =>
        underLn(a) && underLn(b) ? [divide(a, b), subtract(a, b)] : [],
      ),
    ],
  ],
  [
    'lnOfPower',
    (tree) => [
      ...onPower(underLn(tree), (a, n) => [power(ln(a), n)]),
      ...onPower(tree, (base, n) => (underLn(base) ? [multiply(n, base)] : [])),
    ],
  ],
  ['rootOfSum', (tree) => [sqrt, naiveRoot].flatMap((root) => spreadOver(onSum, root, underRoot)(tree))],
  ['rootOfSquare', (tree) => onPower(underRoot(tree), (base, n) => [naiveRoot(power(base, n))])],
  ['productOfPowers', (tree) => onProduct(tree, mergePowers(multiply))],
  ['quotientOfPowers', (tree) => onQuotient(tree, mergePowers(divide, add))],
  [
    'powerOfPower',
    (tree) =>
      onPower(tree, (inner, p) => onPower(inner, (base, n) => [power(base, add(n, p)), power(base, power(n, p))])),
  ],
  [
    'powerOfProduct',
    (tree) => [
      ...onPower(tree, (base, n) => onProduct(base, (k, a) => [multiply(k, power(a, n))])),
      ...onSquaredSum(tree, (first) =>
        onProduct(first, (k, a) => [add(subtract(tree, squared(first)), multiply(k, squared(a)))]),
      ),
    ],
  ],
  [
    'signOfSquare',
    (tree) => {
      if (tree.type === 'negate') return onPower(tree.operand, (base, n) => [power(negate(base), n)]);
      return onPower(tree, (base) => (unsigned(base).negative ? [negate(tree)] : []));
    },
  ],
  [
    'negativeExponent',
    (tree) => onPower(tree, (base, n) => (unsigned(n).negative ? [negate(power(base, negate(n)))] : [])),
  ],
  [
    'sumOfFractions',
    (tree) =>
      onSum(tree, (left, right, join) =>
        onQuotient(left, (a, b) =>
          onQuotient(right, (c, d) => [divide(join(a, c), join(b, d)), divide(join(a, c), multiply(b, d))]),
        ),
      ),
  ],
  [
    'divisionByFraction',
    (tree) => onQuotient(tree, (a, below) => (below.type === 'divide' ? [multiply(a, below)] : [])),
  ],
  [
    'splitDenominator',
    (tree) => onQuotient(tree, (a, below) => onSum(below, (b, c, join) => [join(divide(a, b), divide(a, c))])),
  ],
  [
    'cancelledTerm',
    (tree) =>
      onQuotient(tree, (above, below) =>
        onSum(above, (a, b, join) => [
          join(divide(a, below), b),
          join(a, divide(b, below)),
          ...(isSame(a, below) ? [subtract(above, a)] : []),
          ...(isSame(b, below) ? [a] : []),
          ...onSum(below, (c, d) => [
            ...(isSame(a, c) ? [divide(subtract(above, a), subtract(below, c))] : []),
            ...(isSame(b, d) ? [divide(a, c)] : []),
          ]),
        ]),
      ),
  ],
  [
    'operationOrder',
    (tree) =>
      isConstant(tree)
        ? onSum(tree, (a, product, join) =>
            onProduct(product, (b, c) => (c.type === 'number' ? [multiply(join(a, b), c)] : [])),
          )
        : [],
  ],
  [
    'unlikeTerms',
    (tree) =>
      onSum(tree, (left, right, join) => {
        const [[a, u], [b, v]] = [splitCoefficient(left), splitCoefficient(right)];
        return isConstant(tree)
          ? []
          : [u, v, multiply(u, v)].filter((rest) => !isConstant(rest)).map((rest) => multiply(join(a, b), rest));
      }),
  ],
];

/** Takes √(a²) for a. */
function naiveRoot(tree: Tree): Tree {
  return tree.type === 'power' && evaluateFloat(tree.right) === 2 ? tree.left : sqrt(tree);
}
