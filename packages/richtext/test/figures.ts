import { readFileSync } from 'node:fs';
import { compileFigure } from '../src/figures/compile-figure.ts';
import type { Figure, PathShape } from '../src/figures/figure.ts';
import { createTypesetter } from '../src/typeset.ts';

const typeset = createTypesetter();

export const documentedFigures = [
  ...readFileSync('docs/content/figures.md', 'utf8').matchAll(/^```(\S+)\n([^]*?)^```/gm),
].map(([, kind = '', source = '']) => ({ kind, source }));

export function compile(kind: string, ...lines: string[]) {
  return compileFigure(kind, lines.join('\n'), typeset);
}

export function draw(kind: string, ...lines: string[]): Figure {
  const { figure, problems } = compile(kind, ...lines);
  if (!figure) throw new Error(JSON.stringify(problems));
  return figure;
}

/** Each separate stroke of the matching paths, as its numbers. */
export function strokes(figure: Figure, matches: (shape: PathShape) => unknown): number[][] {
  return figure.shapes
    .flatMap((shape) => (shape.type === 'path' && matches(shape) ? shape.d.split('M').slice(1) : []))
    .map((stroke) => stroke.match(/-?[\d.]+/g)?.map(Number) ?? []);
}

/** The labels drawn as plain text, such as the numbers of an axis. */
export function listTexts(figure: Figure): string[] {
  return figure.shapes.flatMap((shape) => (shape.type === 'text' ? shape.text : []));
}
