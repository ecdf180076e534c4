import {
  add,
  along,
  between,
  centroid,
  cross,
  distance,
  dot,
  heading,
  norm,
  ORIGIN,
  sides,
  unit,
  type Vec,
} from '../draw/vectors.ts';
import { EPSILON } from '../geometry/constructions.ts';

/** A convex polygon in space. Its corners turn anticlockwise about its normal. */
export type Face = { corners: Vec[]; normal: Vec };

/** The face whose corners are these points of one plane, in any order. */
export function faceOf(points: Vec[], normal: Vec): Face {
  const centre = centroid(points);
  const u = heading(centre, points[0] ?? ORIGIN);
  const v = cross(normal, u);
  const angleOf = (point: Vec) => Math.atan2(dot(between(centre, point), v), dot(between(centre, point), u));
  return { corners: [...points].sort((a, b) => angleOf(a) - angleOf(b)), normal };
}

/** The faces of the convex solid on these vertices: the planes through three of them that have all others on one side. */
export function hullOf(vertices: Vec[]): Face[] {
  const faces = new Map<string, Face>();
  vertices.forEach((a, i) => {
    vertices.slice(i + 1).forEach((b, j) => {
      for (const c of vertices.slice(i + j + 2)) {
        const across = cross(heading(a, b), heading(a, c));
        const heights = vertices.map((vertex) => dot(heading(a, vertex), unit(across)));
        const isCutting = heights.some((height) => height > EPSILON) && heights.some((height) => height < -EPSILON);
        if (norm(across) < EPSILON || isCutting) continue;
        const isOn = heights.map((height) => Math.abs(height) <= EPSILON);
        faces.set(
          isOn.join(),
          faceOf(
            vertices.filter((_, index) => isOn[index]),
            unit(across),
          ),
        );
      }
    });
  });
  return [...faces.values()];
}

export function edgesOf(faces: Face[]): [Vec, Vec][] {
  const edges = faces.flatMap(({ corners }) => sides(corners));
  return edges.filter(([a, b], index) => edges.findIndex((edge) => edge.includes(a) && edge.includes(b)) === index);
}

/** The corners of the polygon along which a plane cuts a solid. */
export function sectionOf(faces: Face[], origin: Vec, normal: Vec): Vec[] {
  const heightOf = (point: Vec) => dot(between(origin, point), normal);
  const points = edgesOf(faces).flatMap(([a, b]) => {
    const touching = [a, b].filter((end) => Math.abs(heightOf(end)) < EPSILON);
    if (touching.length > 0 || heightOf(a) * heightOf(b) > 0) return touching;
    return [along(a, b, heightOf(a) / (heightOf(a) - heightOf(b)))];
  });
  const corners = points.filter(
    (point, index) => points.findIndex((other) => distance(point, other) < EPSILON) === index,
  );
  return faceOf(corners, normal).corners;
}

/** Whether a face stands between the point and an eye that is far away in this direction. */
export function isHidden(point: Vec, faces: Face[], toEye: Vec): boolean {
  return faces.some(({ corners, normal }) => {
    const depth = dot(between(point, corners[0] ?? ORIGIN), normal) / dot(toEye, normal);
    if (!(depth > 1e-6 && depth < Infinity)) return false;
    const hit = add(point, toEye, depth);
    return sides(corners).every(([a, b]) => dot(cross(between(a, b), between(a, hit)), normal) > -EPSILON);
  });
}

/** Cuts a segment where it passes behind a face or comes out again. */
export function splitByVisibility(
  from: Vec,
  to: Vec,
  hides: (point: Vec) => boolean,
): { from: Vec; to: Vec; hidden: boolean }[] {
  const probes = 48;
  const hiddenAt = (share: number) => hides(along(from, to, share));
  let part = { from, to, hidden: hiddenAt(0.5 / probes) };
  const parts = [part];
  for (let probe = 1; probe < probes; probe++) {
    let [low, high] = [(probe - 0.5) / probes, (probe + 0.5) / probes];
    if (hiddenAt(high) === part.hidden) continue;
    for (let halving = 0; halving < 8; halving++) {
      if (hiddenAt((low + high) / 2) === part.hidden) low = (low + high) / 2;
      else high = (low + high) / 2;
    }
    part.to = along(from, to, low);
    part = { from: part.to, to, hidden: !part.hidden };
    parts.push(part);
  }
  return parts;
}
