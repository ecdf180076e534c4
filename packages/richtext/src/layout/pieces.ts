import type { Glyphs, Piece } from '../document.ts';
import { UNITS_PER_EM } from '../formula-path.ts';
import { Refusal } from '../tex/refusal.ts';
import { type Atom, atomsOf } from './atoms.ts';
import { breakAtoms } from './break-atoms.ts';
import { flatten } from './flatten.ts';
import type { Box } from './mathjax.ts';

// Android keeps a bitmap for each piece.
const MAX_WIDTH = 100 * UNITS_PER_EM;
const MAX_HEIGHT = 40 * UNITS_PER_EM;

export function piecesOf(root: Box, display: boolean): { pieces: Piece[]; glyphs: Glyphs } {
  const glyphs: Glyphs = {};
  const atoms = atomsOf(root);
  const runs = breakAtoms(atoms, display);
  const steps = display ? stepsOf(runs.slice(1), atoms) : [];
  const pieces = runs.map((run, index): Piece => {
    const piece = pieceOf(run, runs[index + 1]?.[0], glyphs);
    return steps.includes(run) ? { ...piece, step: true } : piece;
  });
  if (!pieces.every(isDrawable)) throw new Refusal('La formule est trop grande : coupe-la en plusieurs.');
  return { pieces, glyphs };
}

function isDrawable({ width, gap = 0, ascent, depth }: Piece): boolean {
  return width + Math.abs(gap) <= MAX_WIDTH && ascent + depth <= MAX_HEIGHT;
}

/** In `a = b ⇔ c = d`, the steps are the equivalences, not the equalities. `a = b, c = d` has none. */
function stepsOf(runs: Atom[][], atoms: Atom[]): Atom[][] {
  const linked = runs.filter(([first]) => first?.role === 'link' || first?.role === 'words');
  if (linked.length > 0) return linked;
  const isList =
    atoms.some(({ role }) => role === 'quad') || runs.slice(0, -1).some((run) => run.at(-1)?.role === 'punctuation');
  return isList ? [] : runs.filter(([first]) => first?.role === 'relation');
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
