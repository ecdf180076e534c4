import { approximate, type Estimate } from '../evaluate/approximate.ts';
import type { Tree } from '../tree/tree.ts';

/** A real number. It has no tree when it has no closed form, like most roots of a cubic. */
export interface Point extends Estimate {
  tree?: Tree;
}

/** A value for each letter. */
export type Place = Readonly<Record<string, Point>>;

export function pointOf(tree: Tree): Point {
  return { ...approximate(tree), tree };
}
