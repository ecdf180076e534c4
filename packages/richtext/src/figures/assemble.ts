import { LAYERS, type Sketch } from './draw/canvas.ts';
import { rounded } from './draw/paths.ts';
import { boxAround, cornersOf, grown } from './draw/vectors.ts';
import type { Figure, Shape } from './figure.ts';

const MARGIN = 3;

/** Joins the sketches of each position of a slider into one figure, in which a shape that recurs is stored once. */
export function assemble(sketches: Sketch[]): Omit<Figure, 'description'> {
  const { left, top, right, bottom } = grown(boxAround(sketches.flatMap(({ bounds }) => cornersOf(bounds))), MARGIN);
  const shapes = LAYERS.flatMap((layer) => {
    const frames = sketches.map((sketch) =>
      sketch.shapes.filter((item) => item.layer === layer).map(({ shape }) => shape),
    );
    // Bars and rectangles all move together, so those of one position are best stored as one path.
    return mergePaths(shareShapes(layer === 'fill' ? frames.map(mergePaths) : frames));
  });
  return {
    left: rounded(left),
    top: rounded(top),
    width: rounded(right - left),
    height: rounded(bottom - top),
    shapes,
  };
}

function shareShapes(frames: Shape[][]): Shape[] {
  const shared = new Map<string, { shape: Shape; rank: number; positions: Set<number> }>();
  frames.forEach((shapes, position) => {
    shapes.forEach((shape, rank) => {
      const key = JSON.stringify(shape);
      const entry = shared.get(key) ?? { shape, rank, positions: new Set() };
      shared.set(key, entry);
      entry.positions.add(position);
    });
  });
  return [...shared.values()]
    .sort((a, b) => a.rank - b.rank)
    .map(({ shape, positions }) =>
      positions.size === frames.length ? shape : { ...shape, positions: [...positions] },
    );
}

/** Neighbours that are painted alike become one path: a grid is then a single element to draw. */
function mergePaths(shapes: Shape[]): Shape[] {
  const paintOf = (shape: Shape) => JSON.stringify({ ...shape, d: '' });
  const merged: Shape[] = [];
  for (const shape of shapes) {
    const last = merged.at(-1);
    // Two shaded regions may overlap, where one path would leave a hole.
    const canMerge = shape.type === 'path' && last?.type === 'path' && (shape.stroke || !shape.opacity);
    if (canMerge && paintOf(last) === paintOf(shape)) last.d += shape.d;
    else merged.push({ ...shape });
  }
  return merged;
}
