import type { AxisWishes } from '../draw/axis.ts';
import type { Frame } from '../draw/frame.ts';
import type { Colour } from '../figure.ts';
import { Scene, type View } from '../geometry/scene.ts';
import type { RealFunction } from '../read/calculus.ts';
import type { Context } from '../read/context.ts';
import type { Range } from '../read/ranges.ts';

/** Only a slider may take a point or a curve out of sight. Otherwise the window is a mistake. */
export type PlaneView = View & { frame: Frame; hasSlider: boolean };

export type PlaneKind = 'graph' | 'geometry' | 'scatter';

export type Curve = { name: string; f: RealFunction; domain: Range; colour: Colour };

export class PlaneScene extends Scene<PlaneView> {
  readonly kind: PlaneKind;
  readonly curves: Curve[] = [];
  readonly wishes: { x: AxisWishes; y: AxisWishes } = { x: {}, y: {} };
  readonly shows: Record<'axes' | 'grid' | 'ticks' | 'basis', boolean>;
  hasEqualUnits: boolean;
  sequences = 0;

  constructor(context: Context, kind: PlaneKind) {
    super(context, 2);
    this.kind = kind;
    this.hasEqualUnits = kind === 'geometry';
    this.shows = { axes: kind !== 'geometry', grid: kind !== 'geometry', ticks: true, basis: false };
  }

  colourOf(name: string): Colour | undefined {
    return this.curves.find((curve) => curve.name === name)?.colour;
  }
}
