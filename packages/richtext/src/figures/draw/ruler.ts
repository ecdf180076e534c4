import { type Axis, scaleOf, ticksOf } from './axis.ts';
import { type Canvas, RULE } from './canvas.ts';
import { AXIS } from './frame.ts';
import type { Labels } from './labels.ts';
import { beside, inOrder } from './spots.ts';
import { DOWN, vec } from './vectors.ts';

/** A lone horizontal axis, from the canvas's origin. Its numbers give way to the labels placed before. */
export function drawRuler(canvas: Canvas, axis: Axis, length: number, labels: Labels, isGraduated = true): void {
  const toX = scaleOf(axis, 0, length);
  canvas.arrow(vec(-6, 0), vec(length + 13, 0), AXIS);
  for (const { value, label } of isGraduated ? ticksOf(axis, length, 'width', labels) : []) {
    const at = vec(toX(value), 0);
    canvas.tick(at, DOWN, label ? 3.5 : 2.5, RULE);
    if (label) canvas.float(label, inOrder([beside(label, at, DOWN, 12)]), 'grey', { optional: true });
  }
  if (axis.title) canvas.writeBeside(axis.title, vec(length + 13 - axis.title.width / 2, 0), DOWN, 'grey', 29);
}
