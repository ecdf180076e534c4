import type { Piece } from '@cahier/richtext/document';
import { UNITS_PER_EM } from '@cahier/richtext/formula-path';

const MAX_INDENT = 5 * UNITS_PER_EM;

export function widthOf(pieces: Piece[]): number {
  return pieces.reduce((sum, piece) => sum + piece.width + (piece.gap ?? 0), 0);
}

/** Cuts a displayed formula into lines. All but the first are indented: under the first relation, if there is room. */
export function wrapPieces(pieces: Piece[], room: number): { lines: Piece[][]; indent: number } {
  if (widthOf(pieces) <= room) return { lines: [pieces], indent: 0 };

  const [start = [], ...steps] = splitBefore(pieces, (piece) => piece.step === true);
  const [firstStep, ...laterSteps] = steps;
  const underRelation = widthOf(start);
  const joinsStart = firstStep && underRelation <= MAX_INDENT;
  const rows = joinsStart ? [[...start, ...firstStep], ...laterSteps] : [start, ...steps];
  if (joinsStart && steps.every((step) => underRelation + widthOf(step) <= room)) {
    return { lines: rows, indent: underRelation };
  }

  const indent = pieces.every((piece) => UNITS_PER_EM + piece.width <= room) ? UNITS_PER_EM : 0;
  const overflows = (piece: Piece, line: Piece[]) =>
    (line[0] === pieces[0] ? 0 : indent) + widthOf(line) + piece.width > room;
  return { lines: rows.flatMap((row) => splitBefore(row, overflows)), indent };
}

function splitBefore(pieces: Piece[], startsGroup: (piece: Piece, group: Piece[]) => boolean): Piece[][] {
  const groups: Piece[][] = [];
  for (const piece of pieces) {
    const group = groups.at(-1);
    if (group && !startsGroup(piece, group)) group.push(piece);
    else groups.push([piece]);
  }
  return groups;
}
