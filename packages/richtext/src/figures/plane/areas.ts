import { keptIn } from '../draw/clip.ts';
import { describeInterval, drawInterval } from '../draw/interval.ts';
import { roughly } from '../draw/numbers.ts';
import { joined, rectangle } from '../draw/paths.ts';
import { spotsWithin } from '../draw/spots.ts';
import { boxAround, centroid, distance, type Vec, vec } from '../draw/vectors.ts';
import type { RealFunction } from '../read/calculus.ts';
import type { Line } from '../read/line.ts';
import { clamp, overlap, readInterval, span, subdivide } from '../read/ranges.ts';
import { expectForm } from '../read/split.ts';
import { named, readStyle } from '../read/style.ts';
import { pointOn } from './curves.ts';
import type { PlaneScene } from './plane-scene.ts';
import { smoothOutline } from './sampling.ts';

const MAX_RECTANGLES = 100;
const AREA_COST = 20_000;

export function readArea(line: Line, scene: PlaneScene): void {
  const form = /^(?:entre |sous )?(\S+)(?: et (\S+))? sur (.+)$/i;
  const [upper, lower, bounds] = expectForm(line.content, form, 'aire f sur [1 ; 3]');
  const f = scene.scope.named(upper);
  const g = lower ? scene.scope.named(lower) : () => 0;
  const interval = readInterval(bounds, scene.scope);
  scene.scope.spend(AREA_COST);
  const style = readStyle(line, scene.labels, scene.colourOf(upper) ?? 'blue');
  const corners = [interval.min, interval.max].flatMap((x) => [vec(x, f(x)), vec(x, g(x))]);

  scene.add(
    line,
    corners.filter(({ x, y }) => Number.isFinite(x + y)),
    ({ canvas, frame, box }) => {
      const range = overlap(interval, frame.x);
      if (span(range) <= 0) return;
      // An open bound may have no value, so the edges are taken just inside.
      const xs = subdivide({ min: range.min + span(range) * 1e-7, max: range.max - span(range) * 1e-7 }, 160);
      const edge = (side: RealFunction) => xs.map((x) => keptIn(box, frame.project(pointOn(side, x))));
      const [top, bottom] = [edge(f), edge(g)];
      canvas.shade(joined(smoothOutline(top), smoothOutline([...bottom].reverse())), style.colour, 0.22);

      const slices = top.map((point, index): [Vec, Vec] => [point, bottom[index] ?? point]);
      for (const slice of [slices[0], slices.at(-1)]) {
        if (slice) canvas.line(...slice, { colour: style.colour, width: 1, layer: 'guide' });
      }
      // The label goes where the region is tall, and not too near its edges.
      const roominess = slices.map((slice, index) => distance(...slice) * index * (slices.length - index));
      const roomiest = slices[roominess.indexOf(Math.max(...roominess))] ?? [];
      if (style.label) canvas.float(style.label, spotsWithin(style.label, centroid(roomiest)), style.colour);
      const other = lower ? `celle de ${lower}` : "l'axe des abscisses";
      const where = `pour x de ${roughly(interval.min)} à ${roughly(interval.max)}`;
      canvas.say(`${named('Domaine colorié', style)} entre la courbe de ${upper} et ${other}, ${where}`);
    },
  );
}

export function readRectangles(line: Line, scene: PlaneScene): void {
  const [name, bounds] = expectForm(line.content, /^(\S+) sur (.+)$/i, 'rectangles f sur [0 ; 2], nombre 4');
  const f = scene.scope.named(name);
  const interval = readInterval(bounds, scene.scope);
  const count = scene.scope.count(line.value('nombre') ?? '4', MAX_RECTANGLES);
  const width = span(interval) / count;
  const rule = Math.max(
    0,
    ['a gauche', 'au milieu', 'a droite'].findIndex((option) => line.has(option)),
  );
  const { colour } = readStyle(line, scene.labels, 'orange');
  const tops = subdivide(interval, count)
    .slice(0, -1)
    .map((x) => vec(x, pointOn(f, clamp(x + (width * rule) / 2, interval)).y));
  scene.add(line, [...tops, vec(interval.max, 0)], ({ canvas, project, box }) => {
    for (const { x, y } of tops) {
      const corners = [vec(x, 0), vec(x + width, y)].map((corner) => keptIn(box, project(corner)));
      canvas.paint(
        rectangle(boxAround(corners)),
        { fill: colour, opacity: 0.22, stroke: colour, width: count > 30 ? 0.5 : 1 },
        'fill',
      );
    }
    const height = `de hauteur prise ${['à gauche', 'au milieu', 'à droite'][rule]} sur la courbe de ${name}`;
    canvas.say(
      `${count} rectangles de même largeur entre ${roughly(interval.min)} et ${roughly(interval.max)}, ${height}`,
    );
  });
}

export function readAxisInterval(line: Line, scene: PlaneScene): void {
  const interval = readInterval(line.content, scene.scope);
  const isVertical = line.has('vertical');
  const style = readStyle(line, scene.labels, 'green');
  const pointAt = (value: number) => (isVertical ? vec(0, value) : vec(value, 0));
  scene.add(line, [interval.min, interval.max].filter(Number.isFinite).map(pointAt), ({ canvas, frame, box }) => {
    const onAxis = (value: number) =>
      keptIn(box, isVertical ? vec(frame.crossing.x, frame.toY(value)) : vec(frame.toX(value), frame.crossing.y));
    drawInterval(canvas, interval, [onAxis(interval.min), onAxis(interval.max)], style);
    canvas.say(`${describeInterval(interval, style)}, sur l'axe des ${isVertical ? 'ordonnées' : 'abscisses'}`);
  });
}
