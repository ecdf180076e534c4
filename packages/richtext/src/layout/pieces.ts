import type { Glyphs, Piece } from '../document.ts';
import { Refusal } from '../tex/refusal.ts';
import { type Atom, atomsOf } from './atoms.ts';
import { breakAtoms } from './break-atoms.ts';
import { flatten } from './flatten.ts';
import type { Box } from './mathjax.ts';

const MAX_WIDTH_EM = 300;
const MAX_HEIGHT_EM = 60;

export function piecesOf(root: Box, display: boolean): { pieces: Piece[]; glyphs: Glyphs } {
  const { w, h, d } = root.getOuterBBox();
  if (!(Math.abs(w) <= MAX_WIDTH_EM && h + d <= MAX_HEIGHT_EM)) {
    throw new Refusal('La formule est trop grande : coupe-la en plusieurs.');
  }
  const glyphs: Glyphs = {};
  const runs = breakAtoms(atomsOf(root), display);
  return { pieces: runs.map((run, index) => pieceOf(run, runs[index + 1]?.[0], glyphs)), glyphs };
}

function pieceOf(run: Atom[], next: Atom | undefined, glyphs: Glyphs): Piece {
  const left = Math.round(run[0]?.left ?? 0);
  const right = Math.round(Math.max(left, ...run.map((atom) => atom.right)));
  const elements = run.map(({ element, context }) => ({
    element,
    context: { ...context, frame: { ...context.frame, x: context.frame.x - left } },
  }));
  return {
    width: right - left,
    ascent: Math.round(Math.max(0, ...run.map((atom) => atom.ascent))),
    depth: Math.round(Math.max(0, ...run.map((atom) => atom.depth))),
    ...(next && { gap: Math.round(next.left) - right }),
    ...flatten(elements, glyphs),
  };
}
