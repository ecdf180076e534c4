import { along, between, boxAround, distance, dot, type Vec, vec } from '../draw/vectors.ts';
import { SEGMENT } from '../draw/clip.ts';
import { clamp } from '../read/ranges.ts';

const [WIDTH, HEIGHT] = [236, 205];

/** On the canvas, a point closer than this to another, or to an edge, seems to touch it. */
const CLEARANCE = 13;
const MOST_COMPARED = 40;

/** The angle, in degrees, and the shortening of receding lines. The most usual come first. */
const OBLIQUES = [0.5, 0.62, 0.4].flatMap((ratio) => [36, 29, 44, 52, 22, 60].map((degrees) => ({ degrees, ratio })));

/** Which axis leaves the plane of the page: y recedes in a cube ABCDEFGH, while x comes forward in a frame. */
export type Depth = 'x' | 'y';

export type Perspective = { project: (point: Vec) => Vec; toEye: Vec; width: number; height: number };

function oblique(depth: Depth, degrees: number, ratio: number, points: Vec[]): Perspective {
  const [across, up] = [ratio * Math.cos((degrees * Math.PI) / 180), ratio * Math.sin((degrees * Math.PI) / 180)];
  const flatten = ({ x, y, z }: Vec) =>
    depth === 'y' ? vec(x + across * y, -z - up * y) : vec(y - across * x, up * x - z);
  const { left, top, right, bottom } = boxAround(points.map(flatten));
  const scale = 1 / (Math.max((right - left) / WIDTH, (bottom - top) / HEIGHT) || 1);
  return {
    project: (point) => vec((flatten(point).x - left) * scale, (flatten(point).y - top) * scale),
    toEye: depth === 'y' ? vec(across, -1, up) : vec(1, across, up),
    width: (right - left) * scale,
    height: (bottom - top) * scale,
  };
}

export function distanceToSegment(point: Vec, from: Vec, to: Vec): number {
  const share = dot(between(from, point), between(from, to)) / distance(from, to) ** 2 || 0;
  return distance(point, along(from, to, clamp(share, SEGMENT)));
}

/** The cavalier perspective, fitted to the canvas, in which the fewest points seem to lie where they do not. */
export function choosePerspective(depth: Depth, points: Vec[], edges: [Vec, Vec][]): Perspective {
  const compared = [...new Set(points)].slice(0, MOST_COMPARED);
  const obstacles = [...edges.slice(0, MOST_COMPARED), ...compared.map((point): [Vec, Vec] => [point, point])];
  const apart = compared.flatMap((point) =>
    obstacles.filter((ends) => distanceToSegment(point, ...ends) > 1e-6).map(([from, to]) => ({ point, from, to })),
  );
  const candidates = OBLIQUES.map(({ degrees, ratio }, rank) => {
    const perspective = oblique(depth, degrees, ratio, points);
    const { project } = perspective;
    let confusion = 3 * rank;
    for (const { point, from, to } of apart) {
      confusion += Math.max(0, CLEARANCE - distanceToSegment(project(point), project(from), project(to))) ** 2;
    }
    return { perspective, confusion };
  });
  return candidates.reduce((best, candidate) => (candidate.confusion < best.confusion ? candidate : best)).perspective;
}
