import { type Canvas, GUIDE } from '../draw/canvas.ts';
import { type Label, type Labels, SMALL } from '../draw/labels.ts';
import { formatPoint } from '../draw/numbers.ts';
import { spotsAround } from '../draw/spots.ts';
import { contains, DOWN, LEFT, RIGHT, UP, type Vec, vec } from '../draw/vectors.ts';
import type { Colour } from '../figure.ts';
import { refuse } from '../read/fault.ts';
import type { Line } from '../read/line.ts';
import { nameTex } from '../read/notation.ts';
import { split, splitAfterBrackets } from '../read/split.ts';
import { named, readStyle } from '../read/style.ts';
import { construct } from './constructions.ts';
import { POINT_NAME, type Scene } from './scene.ts';

/** Places the points of a `point` or `points` line, and returns them. */
export function readPoints(line: Line, scene: Scene, colour: Colour = 'text'): Vec[] {
  const items = line.content.includes('=') ? [line.content] : splitAfterBrackets(line.content);
  if (items.length === 0) refuse('Écris par exemple « point A(2 ; -1) ».');
  return items.map((item) => {
    const name = POINT_NAME.exec(item)?.[0] ?? '';
    const rest = item.slice(name.length).trim();
    const point = rest.startsWith('=') ? construct(rest.slice(1).trim(), scene) : scene.coordinates(rest);
    if (name) scene.name(name, point);
    if (line.has('cache')) return point;

    const style = readStyle(line, scene.labels, colour, nameTex(name));
    const hollow = line.has('creux');
    scene.add(line, [point], ({ canvas, project, outward, graduated, box }) => {
      if (!contains(box, project(point))) return;
      canvas.dot(project(point), style.colour, { hollow, radius: style.colour === 'text' ? 2.8 : 3.6 });
      canvas.name(project(point), style, outward(point));
      if (graduated) canvas.say(`${named('Point', style)} ${formatPoint(point, scene.dimensions)}`);
      else if (style.label) canvas.say(named('Point', style) + (rest.startsWith('=') ? ` ${rest}` : ''));
    });
    return point;
  });
}

/** The labels that `guides $a$ ; $f(a)$` puts on each axis. Undefined if the line asks for no guides. */
export function readGuides(line: Line, labels: Labels): (Label | undefined)[] | undefined {
  const text = line.value('guides');
  if (text === undefined) return undefined;
  return split(text, /;/g).map((source) => (source ? labels.value(source, SMALL) : undefined));
}

/** Dashes from a point to the axes, with each label on the far side of its axis. */
export function drawGuides(canvas: Canvas, at: Vec, crossing: Vec, [onX, onY]: (Label | undefined)[]): void {
  const feet = [
    { foot: vec(at.x, crossing.y), label: onX, side: at.y > crossing.y + 1 ? UP : DOWN },
    { foot: vec(crossing.x, at.y), label: onY, side: at.x < crossing.x - 1 ? RIGHT : LEFT },
  ];
  for (const { foot, label, side } of feet) {
    canvas.line(at, foot, GUIDE);
    if (label) canvas.float(label, spotsAround(label, foot, side), 'text');
  }
}
