import { clipLine, RAY, WHOLE_LINE } from '../draw/clip.ts';
import { formatPoint } from '../draw/numbers.ts';
import { polygon } from '../draw/paths.ts';
import { spotsAlong, spotsWithin } from '../draw/spots.ts';
import {
  add,
  along,
  between,
  centroid,
  distance,
  heading,
  ORIGIN,
  sides,
  turned,
  unit,
  type Vec,
} from '../draw/vectors.ts';
import type { Colour } from '../figure.ts';
import { refuse } from '../read/fault.ts';
import type { Line } from '../read/line.ts';
import { nameTex } from '../read/notation.ts';
import { expectForm } from '../read/split.ts';
import { named, readStyle, type Style } from '../read/style.ts';
import { distinct, lineOfEquation } from './constructions.ts';
import type { Scene, View } from './scene.ts';

const NEAR_THE_MIDDLE = [0.5, 0.42, 0.58, 0.33, 0.67, 0.25, 0.75];
const NEAR_THE_ENDS = [0.92, 0.85, 0.08, 0.15, 0.77, 0.23, 0.68, 0.32, 0.6, 0.4];

function labelStroke(view: View, [from, to]: [Vec, Vec], style: Style, shares: number[]): void {
  const { label, side, colour } = style;
  if (!label) return;
  const outward = side ?? view.outward(centroid([from, to]));
  const spots = spotsAlong(label, [view.project(from), view.project(to)], shares, outward);
  // Spots alternate between the preferred side and the other.
  view.canvas.float(label, side ? spots.filter((_, index) => index % 2 === 0) : spots, colour);
}

/** Draws the line through two points right across the view, or only as far as `reach`. */
export function drawLine(view: View, [a, b]: [Vec, Vec], style: Style, reach = WHOLE_LINE): void {
  const inside = clipLine(view.project(a), view.project(b), reach, view.box);
  if (!inside) return;
  const ends: [Vec, Vec] = [along(a, b, inside.min), along(a, b, inside.max)];
  view.trace(...ends, { ...style, width: style.dashed ? 1.3 : 1.6 });
  labelStroke(view, ends, style, NEAR_THE_ENDS);
}

export function readLine(line: Line, scene: Scene, colour: Colour = 'blue'): void {
  const isEquation = scene.dimensions === 2 && line.content.includes('=');
  const isRay = line.keyword === 'demi-droite';
  const through = isEquation ? lineOfEquation(line.content, scene.scope) : distinct(scene.two(line.content));
  const style = readStyle(line, scene.labels, colour);
  if (isEquation) scene.landmarks.push(through[0]);
  scene.add(line, isEquation ? [] : through, (view) => {
    drawLine(view, through, style, isRay ? RAY : WHOLE_LINE);
    // Finding the equation is often the question, so the description gives what the eye would read instead.
    const where = isEquation ? `passant par ${through.map((point) => formatPoint(point)).join(' et ')}` : line.content;
    view.canvas.say(`${named(isRay ? 'Demi-droite' : 'Droite', style)} ${where}`);
  });
}

export function readSegments(line: Line, scene: Scene): void {
  const style = readStyle(line, scene.labels, 'text');
  const coding = line.value('codage');
  const marks = coding === undefined ? 0 : scene.scope.count(coding || '1', 3);
  const items = line.content.split(/(?<=\])[ ;]*(?=\[)/);
  const segments = items.map((item) => scene.two(item));
  scene.add(line, segments.flat(), (view) => {
    for (const [a, b] of segments) {
      view.trace(a, b, { ...style, width: style.colour === 'text' || style.dashed ? 1.4 : 2 });
      labelStroke(view, [a, b], style, NEAR_THE_MIDDLE);
      const direction = heading(view.project(a), view.project(b));
      for (let mark = 0; mark < marks; mark++) {
        const at = add(view.project(centroid([a, b])), direction, 4 * (mark - (marks - 1) / 2));
        view.canvas.tick(at, unit(add(turned(direction), direction, 0.4)), 5, { colour: 'red', width: 1.3 });
      }
    }
    const coded = marks ? `, marque de longueur à ${marks} trait${marks > 1 ? 's' : ''}` : '';
    view.canvas.say(named(`Segment ${items.join(', ')}`, style) + coded);
  });
}

export function readVector(line: Line, scene: Scene): void {
  const { from, to, name } = vectorEnds(line.content, scene);
  const tex = name && `\\vec{${name.charAt(0)}}${nameTex(name)?.slice(1) ?? ''}`.replace(/\{([ij])\}/, '{\\$1math}');
  const style = readStyle(line, scene.labels, 'blue', tex);
  scene.add(line, [from, to], (view) => {
    drawVector(view, [from, to], style);
    const [start, change] = [from, between(from, to)].map((point) => formatPoint(point, scene.dimensions));
    const title = name === undefined ? named(`Vecteur ${line.content}`, style) : named('Flèche', style);
    view.canvas.say(title + (view.graduated ? `, d'origine ${start}, de déplacement ${change}` : ''));
  });
}

export function drawVector(view: View, [from, to]: [Vec, Vec], style: Style, width = 2): void {
  const [tail, tip] = [view.project(from), view.project(to)];
  if (distance(tail, tip) < 1) return;
  const pen = { ...style, width, layer: 'curve' } as const;
  // The shaft stops inside the head, or its round end would blunt the tip.
  view.trace(from, along(from, to, Math.max(0, 1 - 4 / distance(tail, tip))), pen);
  view.canvas.arrowhead(tip, heading(tail, tip), pen);
  labelStroke(view, [from, to], style, NEAR_THE_MIDDLE);
}

function vectorEnds(text: string, scene: Scene): { from: Vec; to: Vec; name?: string } {
  if (!/^[a-z]| depuis /.test(text)) {
    const [from, to] = scene.two(text);
    return { from, to };
  }
  const [name, change, start] = expectForm(
    text,
    /^([a-z]\d*'*)? ?(.+?)(?: depuis (.+))?$/,
    'vecteur u(2 ; 1) depuis A',
  );
  const from = start ? scene.one(start) : ORIGIN;
  return {
    from,
    to: add(from, change.includes(';') ? scene.coordinates(change) : between(...scene.two(change))),
    name,
  };
}

export function drawPolygon(view: View, corners: Vec[], style: Style, filled: boolean): void {
  if (filled)
    view.canvas.shade(polygon(corners.map(view.project)), style.colour === 'text' ? 'blue' : style.colour, 0.14);
  for (const side of sides(corners)) view.trace(...side, style);
  if (style.label)
    view.canvas.float(style.label, spotsWithin(style.label, view.project(centroid(corners))), style.colour);
}

export function readPolygon(line: Line, scene: Scene): void {
  const corners = scene.list(line.content);
  if (corners.length < 3 || corners.length > 24) refuse('Un polygone a de 3 à 24 sommets.');
  const style = readStyle(line, scene.labels, 'text');
  const filled = line.has('rempli');
  scene.add(line, corners, (view) => {
    drawPolygon(view, corners, style, filled);
    view.canvas.say(named(`${['Triangle', 'Quadrilatère'][corners.length - 3] ?? 'Polygone'} ${line.content}`, style));
  });
}
