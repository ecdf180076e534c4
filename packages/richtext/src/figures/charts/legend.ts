import type { Canvas } from '../draw/canvas.ts';
import type { Label } from '../draw/labels.ts';
import { rectangle } from '../draw/paths.ts';
import { RIGHT, type Vec, vec } from '../draw/vectors.ts';
import type { Colour, Paint } from '../figure.ts';

const SWATCH = 11;

/** Series differ in lightness as well as in hue, for readers who cannot tell the hues apart. */
export function seriesPaint(colour: Colour, rank: number): Paint {
  return { fill: colour, opacity: [0.85, 0.25, 0.55, 0.08][rank % 4], stroke: colour, width: 1 };
}

/** Entries run from `corner` to the right, and on to further lines below. */
export function drawLegend(
  canvas: Canvas,
  entries: { label?: Label; paint: Paint }[],
  corner: Vec,
  width: number,
): void {
  let { x, y } = corner;
  for (const { label, paint } of entries) {
    if (!label) continue;
    if (x > corner.x && x + SWATCH + 6 + label.width > corner.x + width) [x, y] = [corner.x, y + 20];
    canvas.paint(rectangle({ left: x, top: y, right: x + SWATCH, bottom: y + SWATCH }), paint, 'line');
    canvas.writeBeside(label, vec(x + SWATCH, y + SWATCH / 2), RIGHT);
    x += SWATCH + label.width + 22;
  }
}
