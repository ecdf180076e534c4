import type { Canvas, Pen } from '../draw/canvas.ts';
import type { Labels } from '../draw/labels.ts';
import { type Box, type Vec, vec } from '../draw/vectors.ts';
import type { Context } from '../read/context.ts';
import { atLine, refuse } from '../read/fault.ts';
import type { Line } from '../read/line.ts';
import { ELEMENT_COST, type Scope } from '../read/scope.ts';
import { expectForm, readList, splitAfterBrackets } from '../read/split.ts';

export const POINT_NAME = /^[A-ZΩ](?:_?\d+|_[a-z])?'*/;

const MAX_STEPS = 250;

/** How the plane, or space, shows on a canvas. */
export type View = {
  canvas: Canvas;
  /** Lines with no end are cut to this box. */
  box: Box;
  /** Whether coordinates can be read from the figure, and so belong in its description. */
  graduated: boolean;
  project: (point: Vec) => Vec;
  /** Draws a segment, less what is out of sight, dashing what is hidden. */
  trace: (from: Vec, to: Vec, pen: Pen) => void;
  /** On the canvas, the direction in which a label at this point is least in the way. */
  outward: (point: Vec) => Vec;
};

/** Lines are read before the window is known, so each leaves the points it needs in sight and a step that draws it. */
export class Scene<V extends View = View> {
  readonly scope: Scope;
  readonly labels: Labels;
  readonly dimensions: 2 | 3;
  readonly points = new Map<string, Vec>();
  readonly extent: Vec[] = [];
  /** Points worth showing when the window holds the origin, such as where a line cuts an axis. */
  readonly landmarks: Vec[] = [];
  private readonly steps: { line: Line; draw(view: V): void }[] = [];

  constructor({ scope, labels }: Context, dimensions: 2 | 3) {
    this.scope = scope;
    this.labels = labels;
    this.dimensions = dimensions;
  }

  add(line: Line, inSight: Vec[], draw: (view: V) => void): void {
    if (this.steps.length === MAX_STEPS) refuse(`Une figure compte au plus ${MAX_STEPS} éléments.`);
    this.scope.spend(ELEMENT_COST);
    this.extent.push(...inSight);
    this.steps.push({ line, draw });
  }

  draw(view: V): void {
    for (const step of this.steps) atLine(step.line, () => step.draw(view));
  }

  name(name: string, point: Vec): void {
    if (this.points.has(name)) refuse(`Le point ${name} est déjà placé.`);
    this.points.set(name, point);
  }

  coordinates(text: string): Vec {
    const example = this.dimensions === 2 ? '(2 ; -1)' : '(2 ; -1 ; 3)';
    const values = readList(expectForm(text, /^\((.+)\)$/, example)[0]);
    if (values.length !== this.dimensions) refuse(`Il faut ${this.dimensions} coordonnées, comme dans ${example}.`);
    const [x = 0, y = 0, z = 0] = values.map((value) => this.scope.number(value));
    return vec(x, y, z);
  }

  /** Points given by name or by coordinates, in any brackets: `ABC`, `[AB)`, `A (1 ; 2)`. */
  list(text: string): Vec[] {
    const points: Vec[] = [];
    let rest = /^(?:\[|\((?=[^;]*$))(.*)[\])]$/.exec(text)?.[1]?.trim() ?? text;
    while (rest) {
      const name = POINT_NAME.exec(rest)?.[0];
      if (!name && !rest.startsWith('(')) refuse(`« ${rest} » n'est ni un nom de point ni des coordonnées.`);
      const item = name ?? splitAfterBrackets(rest)[0] ?? rest;
      const point = name ? this.points.get(name) : this.coordinates(item);
      points.push(point ?? refuse(`Le point ${item} n'est pas placé plus haut.`));
      rest = rest.slice(item.length).trim();
    }
    return points;
  }

  one(text: string): Vec {
    const [a, extra] = this.list(text);
    return a && !extra ? a : refuse(`« ${text} » doit désigner un point.`);
  }

  two(text: string): [Vec, Vec] {
    const [a, b, extra] = this.list(text);
    return a && b && !extra ? [a, b] : refuse(`« ${text} » doit désigner deux points.`);
  }

  three(text: string): [Vec, Vec, Vec] {
    const [a, b, c, extra] = this.list(text);
    return a && b && c && !extra ? [a, b, c] : refuse(`« ${text} » doit désigner trois points.`);
  }
}
