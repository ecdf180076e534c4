import type { BlankBox, Drawing, Formula, Glyphs, Tint } from './document.ts';

export const UNITS_PER_EM = 1000;

/** Paths to fill, in thousandths of an em, from the left end of the baseline. `path` takes the text's colour. */
export type FormulaOutline = {
  path: string;
  tinted: { tint: Tint; path: string }[];
  blanks: BlankBox[];
  width: number;
  ascent: number;
  depth: number;
};

/** Lays a formula's pieces on one line. */
export function formulaPath({ pieces }: Pick<Formula, 'pieces'>, glyphs: Glyphs): FormulaOutline {
  const outline: FormulaOutline = { path: '', tinted: [], blanks: [], width: 0, ascent: 0, depth: 0 };
  let left = 0;
  for (const piece of pieces) {
    outline.path += drawingPath(piece, glyphs, left);
    for (const part of piece.tinted ?? [])
      outline.tinted.push({ tint: part.tint, path: drawingPath(part, glyphs, left) });
    for (const blank of piece.blanks ?? []) outline.blanks.push({ ...blank, x: blank.x + left });
    outline.width = left + piece.width;
    outline.ascent = Math.max(outline.ascent, piece.ascent);
    outline.depth = Math.max(outline.depth, piece.depth);
    left = outline.width + (piece.gap ?? 0);
  }
  return outline;
}

function drawingPath({ marks, shapes }: Drawing, glyphs: Glyphs, left: number): string {
  // Shapes are relative commands too, so one move places them all.
  let path = shapes ? `M${left} 0${shapes}` : '';
  for (const [glyph, x, y] of marks) path += `M${x + left} ${y}${glyphs[glyph] ?? ''}`;
  return path;
}
