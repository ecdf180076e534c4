import type { Tree } from '../tree/tree.ts';

export const Level = {
  list: 0,
  or: 1,
  and: 2,
  relation: 3,
  union: 4,
  intersection: 5,
  sum: 6,
  product: 7,
  power: 8,
  atom: 9,
};

const LEVELS: Partial<Record<Tree['type'], number>> = {
  list: Level.list,
  or: Level.or,
  and: Level.and,
  compare: Level.relation,
  member: Level.relation,
  union: Level.union,
  without: Level.union,
  intersection: Level.intersection,
  add: Level.sum,
  subtract: Level.sum,
  negate: Level.sum,
  plus: Level.sum,
  multiply: Level.product,
  divide: Level.product,
  power: Level.power,
  percent: Level.power,
  factorial: Level.power,
};

/** How tightly a node holds together. It needs brackets wherever a higher level is expected. */
export function levelOf(tree: Tree): number {
  return LEVELS[tree.type] ?? Level.atom;
}
