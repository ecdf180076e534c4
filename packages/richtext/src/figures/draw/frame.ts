import { FIGURE_WIDTH } from '../figure.ts';
import { type Axis, scaleOf, type Tick, ticksOf } from './axis.ts';
import { Canvas, type Pen, RULE } from './canvas.ts';
import type { Labels } from './labels.ts';
import { beside, inOrder } from './spots.ts';
import { add, type Box, contains, DOWN, LEFT, RIGHT, scaled, UP, type Vec, vec } from './vectors.ts';

export const GRID: Pen = { colour: 'grid', width: 1, layer: 'grid' };
export const AXIS: Pen = { ...RULE, width: 1.2 };

/** How far an axis's arrow reaches past the window. */
const OVERSHOOT = 9;

/** The width left for a window, once the ticks of a vertical axis at its left edge have had theirs. */
export function widthBeside(y: Axis, height: number, labels: Labels): number {
  const widest = Math.max(0, ...ticksOf(y, height, 'height', labels).map(({ label }) => label?.width ?? 0));
  return FIGURE_WIDTH - 2 * OVERSHOOT - Math.min(widest, 100) - 2;
}

/** A window on the plane, with its canvas. */
export class Frame {
  readonly x: Axis;
  readonly y: Axis;
  readonly box: Box;
  readonly canvas: Canvas;
  /** Where the axes cross on the canvas: at the origin if it is in sight, else on the left or bottom edge. */
  readonly crossing: Vec;
  readonly toX: (x: number) => number;
  readonly toY: (y: number) => number;
  readonly xTicks: Tick[];
  readonly yTicks: Tick[];
  /** The values that a guide already labels on each axis, which `graduate` does not label again. */
  readonly guideValues = { x: [] as number[], y: [] as number[] };

  constructor(x: Axis, y: Axis, width: number, height: number, labels: Labels) {
    this.x = x;
    this.y = y;
    this.box = { left: 0, top: 0, right: width, bottom: height };
    this.toX = scaleOf(x, 0, width);
    this.toY = scaleOf(y, height, 0);
    this.xTicks = ticksOf(x, width, 'width', labels);
    this.yTicks = ticksOf(y, height, 'height', labels);
    const zeroOf = ({ min, max }: Axis) => (min <= 0 && max >= 0 ? 0 : min);
    this.crossing = this.project(vec(zeroOf(x), zeroOf(y)));
    const ticksWidth = FIGURE_WIDTH - OVERSHOOT - widthBeside(y, height, labels);
    this.canvas = new Canvas({
      left: Math.min(-10, this.crossing.x - ticksWidth - 4),
      top: -OVERSHOOT,
      right: width + OVERSHOOT + 2,
      bottom: Math.max(height + 6, this.crossing.y + 22),
    });
  }

  project({ x, y }: Vec): Vec {
    return vec(this.toX(x), this.toY(y));
  }

  drawRows(): void {
    for (const { value } of this.yTicks) {
      this.canvas.line(vec(0, this.toY(value)), vec(this.box.right, this.toY(value)), GRID);
    }
  }

  drawGrid(): void {
    this.drawRows();
    for (const { value } of this.xTicks) {
      this.canvas.line(vec(this.toX(value), 0), vec(this.toX(value), this.box.bottom), GRID);
    }
  }

  /** `ticksHeight` is the room to leave under the horizontal axis, above its title. */
  drawAxes(ticksHeight = 22): void {
    const { canvas, crossing, box, x, y } = this;
    canvas.arrow(vec(0, crossing.y), vec(box.right + OVERSHOOT, crossing.y), AXIS);
    canvas.arrow(vec(crossing.x, box.bottom), vec(crossing.x, -OVERSHOOT), AXIS);
    if (x.title) {
      const top =
        x.title.width < 20 ? crossing.y - 7 - x.title.height : Math.max(box.bottom + 6, crossing.y + ticksHeight);
      canvas.write(x.title, vec(box.right + OVERSHOOT - x.title.width / 2, top + x.title.height / 2), 'grey');
    }
    if (y.title) {
      const left = Math.max(-8, Math.min(crossing.x - y.title.width / 2, box.right - y.title.width));
      canvas.writeBeside(y.title, vec(left + y.title.width / 2, -OVERSHOOT), UP, 'grey', 5);
    }
  }

  /** Call it after placing what else stands on the axis: ticks give way to those labels, and step aside for curves. */
  graduate(axis: 'x' | 'y', { skipZero = false, holdStill = false } = {}): void {
    const [outwards, lengthwise] = axis === 'x' ? [DOWN, RIGHT] : [LEFT, UP];
    for (const { value, label } of axis === 'x' ? this.xTicks : this.yTicks) {
      if (!label || (skipZero && value === 0)) continue;
      const at = axis === 'x' ? vec(this.toX(value), this.crossing.y) : vec(this.crossing.x, this.toY(value));
      this.canvas.tick(at, outwards, 2.5, RULE);
      if (this.guideValues[axis].some((other) => Math.abs(other - value) < this[axis].step * 1e-6)) continue;
      const usual = beside(label, at, outwards, 6);
      const nudges = axis === 'x' ? [0, -4, 4, -7, 7] : [0, 4, -4];
      const spots = inOrder(
        nudges.map((nudge) => add(usual, lengthwise, nudge)),
        2,
      );
      // On the edge of the window, the other side of the axis belongs to the drawing.
      if (contains(this.box, usual)) spots.push({ centre: beside(label, at, scaled(outwards, -1), 6), penalty: 12 });
      this.canvas.float(label, holdStill ? spots.slice(0, 1) : spots, 'grey', { optional: true });
    }
  }
}
