import type { Canvas } from '../draw/canvas.ts';
import { arc, polygon, polyline, sector } from '../draw/paths.ts';
import { beside, inOrder } from '../draw/spots.ts';
import { add, angleOf, distance, heading, polar, type Vec } from '../draw/vectors.ts';
import type { Line } from '../read/line.ts';
import { named, readStyle, type Style } from '../read/style.ts';
import type { Scene } from './scene.ts';

const SQUARE_SIDE = 9;

export function drawAngle(
  canvas: Canvas,
  vertex: Vec,
  radius: number,
  [from, to]: [number, number],
  style: Style,
): void {
  const { label, colour } = style;
  canvas.shade(sector(vertex, radius, from, to), colour);
  canvas.stroke(arc(vertex, radius, from, to), { ...style, width: 1.3, layer: 'guide' });
  if (!label) return;
  const centres = [0.5, 0.25, 0.75].flatMap((share) =>
    [3, 8, 15, 24].map((gap) => {
      const direction = polar(from + (to - from) * share);
      return beside(label, add(vertex, direction, radius), direction, gap);
    }),
  );
  canvas.float(label, inOrder(centres), colour);
}

export function readAngle(line: Line, scene: Scene): void {
  const names = line.content.replace(/^droit /i, '');
  const isRight = names !== line.content;
  const points = scene.three(names);
  const style = readStyle(line, scene.labels, isRight ? 'red' : 'green');
  scene.add(line, [points[1]], ({ canvas, project }) => {
    const [a, vertex, b] = [project(points[0]), project(points[1]), project(points[2])];
    const [u, v] = [heading(vertex, a), heading(vertex, b)];
    canvas.say(named(`Angle ${line.content}`, style));
    if (isRight) {
      const onFirst = add(vertex, u, SQUARE_SIDE);
      const square = [onFirst, add(onFirst, v, SQUARE_SIDE), add(vertex, v, SQUARE_SIDE)];
      canvas.shade(polygon([vertex, ...square]), style.colour);
      canvas.stroke(polyline(...square), { colour: style.colour, width: 1.2, layer: 'guide' });
      return;
    }
    const turn = angleOf(v) - angleOf(u);
    const opening = Math.atan2(Math.sin(turn), Math.cos(turn));
    const radius = Math.min(Math.abs(opening) < 0.7 ? 30 : 20, 0.6 * distance(vertex, a), 0.6 * distance(vertex, b));
    drawAngle(canvas, vertex, radius, [angleOf(u), angleOf(u) + opening], style);
  });
}
