import { add, centroid, type Vec, vec } from '../draw/vectors.ts';
import { refuse } from '../read/fault.ts';
import type { Line } from '../read/line.ts';
import type { Scope } from '../read/scope.ts';
import { readList } from '../read/split.ts';

/** `counts` are the numbers of vertices that the solid may have. */
export type Solid = {
  noun: string;
  example: string;
  counts: number[];
  vertices: (count: number, line: Line, scope: Scope) => Vec[];
};

/** A regular polygon on the ground. Its first side runs along the x axis, unless it is a triangle that `pointsForward`. */
function base(corners: number, side: number, pointsForward = false): Vec[] {
  const start = corners === 3 && pointsForward ? -Math.PI / 4 : 0;
  let corner = vec(0, 0);
  return Array.from({ length: corners }, (_, index) => {
    const angle = start + (2 * Math.PI * (index - 1)) / corners;
    if (index > 0) corner = add(corner, vec(Math.cos(angle), Math.sin(angle)), side);
    return corner;
  });
}

const above = (point: Vec, height: number) => add(point, vec(0, 0, height));
const extruded = (corners: Vec[], height: number) => [...corners, ...corners.map((corner) => above(corner, height))];
const sideOf = (line: Line, scope: Scope) => scope.positive(line.value('cote') ?? '1');

function heightOf(line: Line, scope: Scope, corners: number): number {
  const height = line.value('hauteur');
  return height === undefined ? sideOf(line, scope) * Math.max(1, corners / 3.6) : scope.positive(height);
}

export const SOLIDS: Record<string, Solid> = {
  cube: {
    noun: 'Cube',
    example: 'ABCDEFGH',
    counts: [8],
    vertices: (_, line, scope) => extruded(base(4, sideOf(line, scope)), sideOf(line, scope)),
  },
  pavé: {
    noun: 'Pavé',
    example: 'ABCDEFGH',
    counts: [8],
    vertices(_, line, scope) {
      const [x, y, z, extra] = readList(line.value('dimensions') ?? '5 ; 3 ; 2').map((length) =>
        scope.positive(length),
      );
      if (!x || !y || !z || extra) refuse('Donne trois dimensions, par exemple « dimensions 5 ; 3 ; 2 ».');
      return extruded([vec(0, 0), vec(x, 0), vec(x, y), vec(0, y)], z);
    },
  },
  tétraèdre: {
    noun: 'Tétraèdre',
    example: 'ABCD',
    counts: [4],
    vertices(_, line, scope) {
      const corners = base(3, sideOf(line, scope), true);
      return [...corners, above(centroid(corners), sideOf(line, scope) * Math.sqrt(2 / 3))];
    },
  },
  pyramide: {
    noun: 'Pyramide',
    example: 'SABCD',
    counts: [4, 5, 6, 7, 8, 9],
    vertices(count, line, scope) {
      const corners = base(count - 1, sideOf(line, scope), true);
      return [above(centroid(corners), heightOf(line, scope, count - 1)), ...corners];
    },
  },
  prisme: {
    noun: 'Prisme',
    example: 'ABCDEF',
    counts: [6, 8, 10, 12],
    vertices: (count, line, scope) =>
      extruded(base(count / 2, sideOf(line, scope), true), heightOf(line, scope, count / 2)),
  },
};
