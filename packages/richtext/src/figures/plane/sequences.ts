import { GUIDE } from '../draw/canvas.ts';
import { SMALL } from '../draw/labels.ts';
import { formatPoint, roughly } from '../draw/numbers.ts';
import { beside, inOrder } from '../draw/spots.ts';
import { along, contains, DOWN, distance, heading, pairs, UP, vec } from '../draw/vectors.ts';
import { drawLine } from '../geometry/strokes.ts';
import { refuse } from '../read/fault.ts';
import type { Line } from '../read/line.ts';
import { readEnds } from '../read/ranges.ts';
import { expectForm, MAX_LIST_LENGTH } from '../read/split.ts';
import { named, readStyle, seriesColour } from '../read/style.ts';
import { pointOn } from './curves.ts';
import type { PlaneScene } from './plane-scene.ts';

const MAX_STEPS = 30;
const DOT_COST = 1500;

function firstTerm(line: Line, scene: PlaneScene): number {
  return scene.scope.number(line.value('depart') ?? refuse('Donne le premier terme, par exemple « , départ 2 ».'));
}

export function readSequence(line: Line, scene: PlaneScene): void {
  const form = /^([a-zA-Z])_?\(?n( ?\+ ?1)?\)? ?=(.+)$/;
  const [name, isRecursive, formula] = expectForm(line.content, form, 'suite u(n) = 2n + 1, de 0 à 10');
  const [first, last] = readEnds(`de ${line.value('de') ?? '0 à 10'}`, scene.scope);
  if (!Number.isInteger(first) || last < first || last - first >= MAX_LIST_LENGTH) {
    refuse(`Les rangs sont des entiers croissants, ${MAX_LIST_LENGTH} au plus.`);
  }
  scene.scope.spend(DOT_COST * (last - first));
  const previous = `${name}_n`;
  const term = scene.scope.expression(formula, isRecursive ? ['n', previous] : ['n'], [name]);
  let value = isRecursive ? firstTerm(line, scene) : term({ n: first });
  const points = Array.from({ length: last - first + 1 }, (_, index) => {
    const n = first + index;
    if (index > 0) value = isRecursive ? term({ n: n - 1, [previous]: value }) : term({ n });
    return Math.abs(value) < 1e12 ? vec(n, value) : refuse(`Le terme de rang ${n} est trop grand ou n'existe pas.`);
  });
  const style = readStyle(line, scene.labels, seriesColour(scene.sequences++), `(${name}_n)`);

  scene.add(line, points, ({ canvas, project, box }) => {
    const dots = points.map(project).filter((dot) => contains(box, dot));
    for (const dot of dots) canvas.dot(dot, style.colour, { radius: points.length > 35 ? 1.8 : 3.2 });
    const labelled = dots.at(-2) ?? dots[0];
    if (labelled) canvas.name(labelled, style, UP);
    const told = points
      .filter((_, index) => index < 6 || index === points.length - 1)
      .map((point) => formatPoint(point));
    canvas.say(`${named('Suite', style)} de ${points.length} points, dont ${told.join(', ')}`);
  });
}

export function readCobweb(line: Line, scene: PlaneScene): void {
  const f = scene.scope.named(line.content);
  const count = scene.scope.count(line.value('nombre') ?? '4', MAX_STEPS, 0);
  const [name] = expectForm(line.value('nom') ?? 'u', /^([a-zA-Z])$/, 'nom u');
  const { colour } = readStyle(line, scene.labels, 'red');
  const showsTerms = !line.has('sans nom');
  let term = firstTerm(line, scene);
  const terms = [term];
  const corners = [vec(term, 0)];
  while (terms.length <= count) {
    const onCurve = pointOn(f, term);
    term = onCurve.y;
    terms.push(term);
    corners.push(onCurve, vec(term, term));
  }

  scene.add(line, corners, (view) => {
    const { canvas, project, box } = view;
    drawLine(view, [vec(0, 0), vec(1, 1)], { colour: 'grey', dashed: false, label: scene.labels.tex('y = x', SMALL) });
    for (const [from, to] of pairs(corners)) {
      view.trace(from, to, { colour, width: 1.3 });
      const [start, end] = [project(from), project(to)];
      const tip = along(start, end, 0.6);
      if (distance(start, end) > 22 && contains(box, tip))
        canvas.arrowhead(tip, heading(start, end), { colour, width: 1 });
    }
    terms.forEach((value, rank) => {
      const foot = project(vec(value, 0));
      if (!showsTerms || rank > 5 || !contains(box, foot)) return;
      if (rank > 0) view.trace(vec(value, value), vec(value, 0), GUIDE);
      const label = scene.labels.tex(`${name}_{${rank}}`);
      canvas.float(label, inOrder([beside(label, foot, DOWN, 4)]), colour, { optional: true });
    });
    canvas.say(
      `Construction, avec la droite y = x, des termes successifs ${terms.slice(0, 8).map(roughly).join(' ; ')}`,
    );
  });
}
