import type { LiteElement } from '@mathjax/src/js/adaptors/lite/Element.js';
import type { BlankBox, Drawing, Glyphs, Piece, Tint } from '../document.ts';
import { Refusal } from '../tex/refusal.ts';
import {
  corners,
  type Frame,
  type Point,
  place,
  placeRectangle,
  polygonPath,
  type Rectangle,
  stroke,
  strokeRectangle,
  transformFrame,
} from './geometry.ts';
import { relativePath, sizedGlyph, stretchedGlyph } from './glyphs.ts';
import { tintOf } from './tints.ts';

/** MathJax leaves this to its style sheet. */
const TABLE_LINE_THICKNESS = 70;
const CARET: Rectangle = { x: -35, y: -220, width: 70, height: 1000 };

/** What an SVG element inherits from its ancestors. */
export type Context = { frame: Frame; tint?: Tint; clip?: Rectangle; blank?: string };

/** MathJax draws with y upwards. */
export const ROOT_CONTEXT: Context = { frame: { x: 0, y: 0, scaleX: 1, scaleY: -1 } };

type Canvas = { layers: Map<Tint | undefined, Required<Drawing>>; blanks: BlankBox[]; glyphs: Glyphs };
type Attributes = Record<string, string | undefined>;

/** Turns SVG elements into a display list, and adds the outlines that it needs to `glyphs`. */
export function flatten(
  elements: { element: LiteElement; context: Context }[],
  glyphs: Glyphs,
): Pick<Piece, 'marks' | 'shapes' | 'tinted' | 'blanks'> {
  const canvas: Canvas = { layers: new Map(), blanks: [], glyphs };
  for (const { element, context } of elements) draw(element, context, canvas);

  const result: ReturnType<typeof flatten> = { marks: [] };
  for (const [tint, { marks, shapes }] of canvas.layers) {
    const drawing = shapes ? { marks, shapes: relativePath(shapes) } : { marks };
    if (tint) result.tinted = [...(result.tinted ?? []), { tint, ...drawing }];
    else Object.assign(result, drawing);
  }
  if (canvas.blanks.length > 0) result.blanks = canvas.blanks;
  return result;
}

export function enter(element: LiteElement, outer: Context): Context {
  const { transform, fill, 'data-blank': blank }: Attributes = element.attributes;
  return {
    frame: transform ? transformFrame(outer.frame, transform) : outer.frame,
    tint: fill && element.kind === 'g' ? tintOf(fill) : outer.tint,
    clip: outer.clip,
    blank: blank ?? outer.blank,
  };
}

function draw(element: LiteElement, outer: Context, canvas: Canvas): void {
  const context = enter(element, outer);
  const attributes: Attributes = element.attributes;
  if (attributes['data-caret']) {
    fillPolygons([corners(CARET)], { ...context, tint: 'blue' }, canvas);
  } else if (element.kind === 'g' || element.kind === 'svg') {
    const inner = element.kind === 'svg' ? enterViewport(attributes, context) : context;
    for (const child of element.children) if ('attributes' in child) draw(child, inner, canvas);
  } else if (element.kind === 'use') {
    drawGlyph(attributes.href?.slice(1) ?? '', context, canvas);
  } else if (context.blank) {
    canvas.blanks.push({ name: context.blank, ...placeRectangle(context.frame, rectangleOf(attributes)) });
  } else {
    fillPolygons(polygonsOf(element.kind, attributes), context, canvas);
  }
}

/** A nested `<svg>` shows a window, at the same scale, onto a stretched glyph. */
function enterViewport(attributes: Attributes, context: Context): Context {
  const viewport = rectangleOf(attributes);
  const [left = 0, top = 0] = numbersOf(attributes.viewBox);
  const [x, y] = place(context.frame, [viewport.x - left, viewport.y - top]);
  return { ...context, frame: { ...context.frame, x, y }, clip: placeRectangle(context.frame, viewport) };
}

function drawGlyph(id: string, { frame, tint, clip }: Context, canvas: Canvas): void {
  if (clip) {
    layerOf(canvas, tint).shapes += stretchedGlyph(id, frame, clip);
    return;
  }
  const { key, outline, startX, startY } = sizedGlyph(id, frame.scaleX);
  if (!outline) return;
  canvas.glyphs[key] = outline;
  // `| 0` turns -0 into 0, as JSON would.
  layerOf(canvas, tint).marks.push([key, Math.round(frame.x + startX) | 0, Math.round(frame.y + startY) | 0]);
}

function polygonsOf(kind: string, attributes: Attributes): Point[][] {
  const thickness = Number(attributes['stroke-width'] ?? TABLE_LINE_THICKNESS);
  switch (kind) {
    case 'rect': {
      const isFrame = attributes.fill === 'none' || attributes['data-frame'];
      return isFrame ? strokeRectangle(rectangleOf(attributes), thickness) : [corners(rectangleOf(attributes))];
    }
    case 'line': {
      const { x1, y1, x2, y2 } = attributes;
      return [stroke([Number(x1), Number(y1)], [Number(x2), Number(y2)], thickness)];
    }
    case 'polygon': {
      const points = attributes.points?.split(' ').map((point) => numbersOf(point)) ?? [];
      return [points.map(([x = 0, y = 0]) => [x, y])];
    }
    default:
      // Such as <text>, which MathJax falls back on when the font lacks a character.
      throw new Refusal('La formule contient un caractère que sa police ne sait pas dessiner.');
  }
}

function fillPolygons(polygons: Point[][], { frame, tint }: Context, canvas: Canvas): void {
  const layer = layerOf(canvas, tint);
  for (const points of polygons) layer.shapes += polygonPath(points.map((point) => place(frame, point)));
}

function layerOf(canvas: Canvas, tint: Tint | undefined): Required<Drawing> {
  const layer = canvas.layers.get(tint) ?? { marks: [], shapes: '' };
  canvas.layers.set(tint, layer);
  return layer;
}

function rectangleOf({ x = '0', y = '0', width, height }: Attributes): Rectangle {
  return { x: Number(x), y: Number(y), width: Number(width), height: Number(height) };
}

function numbersOf(list = ''): number[] {
  return list.split(/[ ,]/).map(Number);
}
