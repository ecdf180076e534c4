export type Point = [x: number, y: number];

/** A scaling followed by a translation: MathJax uses no other transform in what we allow. */
export type Frame = { x: number; y: number; scaleX: number; scaleY: number };

export type Rectangle = { x: number; y: number; width: number; height: number };

export function transformFrame(frame: Frame, transform: string): Frame {
  let { x, y, scaleX, scaleY } = frame;
  for (const [, name, first, second] of transform.matchAll(/(\w+)\(([^ ,)]+)[ ,]*([^)]*)\)/g)) {
    if (name === 'translate') {
      x += scaleX * Number(first);
      y += scaleY * Number(second);
    } else if (name === 'scale') {
      scaleX *= Number(first);
      scaleY *= Number(second || first);
    } else {
      throw new Error(`Unexpected transform: ${transform}`);
    }
  }
  return { x, y, scaleX, scaleY };
}

export function place(frame: Frame, [x, y]: Point): Point {
  return [frame.x + x * frame.scaleX, frame.y + y * frame.scaleY];
}

export function placeRectangle(frame: Frame, { x, y, width, height }: Rectangle): Rectangle {
  const [x1, y1] = place(frame, [x, y]);
  const [x2, y2] = place(frame, [x + width, y + height]);
  return {
    x: Math.round(Math.min(x1, x2)),
    y: Math.round(Math.min(y1, y2)),
    width: Math.round(Math.abs(x2 - x1)),
    height: Math.round(Math.abs(y2 - y1)),
  };
}

export function corners({ x, y, width, height }: Rectangle): Point[] {
  return [
    [x, y],
    [x + width, y],
    [x + width, y + height],
    [x, y + height],
  ];
}

/** The outline of a stroked segment. */
export function stroke([x1, y1]: Point, [x2, y2]: Point, thickness: number): Point[] {
  const ratio = thickness / 2 / (Math.hypot(x2 - x1, y2 - y1) || 1);
  const dx = (y1 - y2) * ratio;
  const dy = (x2 - x1) * ratio;
  return [
    [x1 + dx, y1 + dy],
    [x2 + dx, y2 + dy],
    [x2 - dx, y2 - dy],
    [x1 - dx, y1 - dy],
  ];
}

/** The four sides of a stroked rectangle. */
export function strokeRectangle({ x, y, width, height }: Rectangle, thickness: number): Point[][] {
  const half = thickness / 2;
  return [
    ...[y, y + height].map((level) => stroke([x - half, level], [x + width + half, level], thickness)),
    ...[x, x + width].map((side) => stroke([side, y], [side, y + height], thickness)),
  ];
}

/** Wound like the font's outlines: in a shared path, opposite windings would cancel out where they overlap. */
export function polygonPath(points: Point[]): string {
  let area = 0;
  for (const [index, [x, y]] of points.entries()) {
    const [previousX, previousY] = points.at(index - 1) ?? [x, y];
    area += previousX * y - x * previousY;
  }
  if (Math.abs(area) < 1) return '';
  return `M${(area > 0 ? [...points].reverse() : points).join('L')}Z`;
}
