import type { Colour, Paint, Shape } from '../figure.ts';
import { refuse } from '../read/fault.ts';
import { Crowding } from './crowding.ts';
import { type Label, labelBox, labelShapes } from './labels.ts';
import { circle, type Outline, polygon, polyline, rectangle } from './paths.ts';
import { beside, type Spot, spotsAround } from './spots.ts';
import { add, type Box, boxAround, cornersOf, distance, grown, heading, turned, type Vec } from './vectors.ts';

const MAX_SHAPES = 1000;

/** Back to front. */
export const LAYERS = ['grid', 'mask', 'fill', 'guide', 'line', 'curve', 'dot', 'label'] as const;

type Layer = (typeof LAYERS)[number];

/** How much a label minds covering a stroke of each layer. */
const COSTS: Record<Layer, number> = { grid: 0, mask: 0, fill: 1, guide: 2, line: 3, curve: 3, dot: 8, label: 8 };

export type Pen = { colour: Colour; width?: number; dashed?: boolean; layer?: Layer };

export const RULE: Pen = { colour: 'grey', width: 1, layer: 'guide' };
export const GUIDE: Pen = { ...RULE, dashed: true };

export type Sketch = { shapes: { layer: Layer; shape: Shape }[]; bounds: Box; sentences: string[] };

/** An `optional` label is left out rather than written over another. */
type Floating = { label: Label; spots: Spot[]; colour: Colour; optional: boolean };

/** Collects shapes and the sentences that describe them. Floating labels are placed last, clear of everything else. */
export class Canvas {
  private readonly shapes: Sketch['shapes'] = [];
  private readonly sentences: string[] = [];
  private readonly extent: Vec[] = [];
  private readonly floating: Floating[] = [];
  private readonly written: Box[] = [];
  private readonly crowding: Crowding | undefined;

  /** `room` is where floating labels should stay. The figure itself is cropped to what is drawn. */
  constructor(room?: Box) {
    this.crowding = room && new Crowding(room);
  }

  say(sentence: string): void {
    this.sentences.push(`${sentence}.`);
  }

  paint({ d, points }: Outline, paint: Paint, layer: Layer): void {
    this.add(layer, { type: 'path', d, ...paint });
    this.extent.push(...cornersOf(boxAround(points)));
    if (COSTS[layer] > 0) this.crowding?.markLine(points, COSTS[layer]);
  }

  stroke(outline: Outline, { colour, width = 1.5, dashed, layer = 'line' }: Pen): void {
    this.paint(outline, { stroke: colour, width, ...(dashed && { dashed }) }, layer);
  }

  line(from: Vec, to: Vec, pen: Pen): void {
    this.stroke(polyline(from, to), pen);
  }

  /** A short stroke centred on a point. */
  tick(at: Vec, direction: Vec, reach: number, pen: Pen): void {
    this.line(add(at, direction, -reach), add(at, direction, reach), pen);
  }

  shade(outline: Outline, colour: Colour, opacity = 0.18): void {
    this.paint(outline, { fill: colour, opacity }, 'fill');
  }

  dot(at: Vec, colour: Colour, { hollow = false, radius = 3 } = {}): void {
    this.paint(circle(at, radius), hollow ? { fill: 'paper', stroke: colour, width: 1.5 } : { fill: colour }, 'dot');
  }

  arrow(from: Vec, to: Vec, pen: Pen): void {
    if (distance(from, to) < 1) return;
    this.line(from, add(to, heading(from, to), -3), pen);
    this.arrowhead(to, heading(from, to), pen);
  }

  arrowhead(tip: Vec, direction: Vec, { colour, width = 1.5, layer = 'line' }: Pen): void {
    const length = 4.5 + 2.5 * width;
    const wing = (side: number) => add(add(tip, direction, -length), turned(direction), side * 0.4 * length);
    this.paint(polygon([tip, wing(1), add(tip, direction, -0.75 * length), wing(-1)]), { fill: colour }, layer);
  }

  write(label: Label, centre: Vec, colour: Colour = 'text'): void {
    const box = labelBox(label, centre);
    for (const shape of labelShapes(label, centre, colour)) this.add('label', shape);
    this.extent.push(...cornersOf(box));
    this.written.push(box);
    this.crowding?.markBox(box, COSTS.label);
  }

  writeBeside(label: Label, anchor: Vec, direction: Vec, colour: Colour = 'text', gap = 6): void {
    this.write(label, beside(label, anchor, direction, gap), colour);
  }

  /** Writes the label at the clearest of the spots, once all is drawn. */
  float(label: Label, spots: Spot[], colour: Colour, { optional = false } = {}): void {
    this.floating.push({ label, spots, colour, optional });
  }

  /** Labels a point, on the author's side if there is one. */
  name(at: Vec, { label, colour, side }: { label?: Label; colour: Colour; side?: Vec }, preferred: Vec): void {
    if (label && side) this.writeBeside(label, at, side, colour);
    else if (label) this.float(label, spotsAround(label, at, preferred), colour);
  }

  finish(): Sketch {
    for (const floating of this.floating) this.settle(floating);
    if (this.shapes.length === 0) refuse('Cette figure ne contient rien à dessiner.');
    if (this.shapes.some(({ layer }) => layer === 'grid')) {
      for (const box of this.written) this.paint(rectangle(grown(box, 1)), { fill: 'paper' }, 'mask');
    }
    return { shapes: this.shapes, bounds: boxAround(this.extent), sentences: this.sentences };
  }

  private settle({ label, spots, colour, optional }: Floating): void {
    let best: { centre: Vec; cost: number } | undefined;
    for (const { centre, penalty } of spots) {
      if (best && penalty >= best.cost) continue;
      const box = grown(labelBox(label, centre), 1);
      if (optional && this.written.some((other) => intersects(grown(box, 3), other))) continue;
      const cost = penalty + (this.crowding?.cost(box) ?? 0);
      if (!best || cost < best.cost) best = { centre, cost };
    }
    if (best) this.write(label, best.centre, colour);
  }

  private add(layer: Layer, shape: Shape): void {
    if (this.shapes.length === MAX_SHAPES) refuse('Cette figure est trop chargée : enlève des éléments.');
    this.shapes.push({ layer, shape });
  }
}

function intersects(a: Box, b: Box): boolean {
  return a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
}
