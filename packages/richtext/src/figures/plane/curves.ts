import { formatPoint, roughly, sum } from '../draw/numbers.ts';
import { spotsAlong } from '../draw/spots.ts';
import { contains, distance, pairs, type Vec, vec } from '../draw/vectors.ts';
import { lineOfEquation } from '../geometry/constructions.ts';
import { drawLine } from '../geometry/strokes.ts';
import { type RealFunction, strictDerivative } from '../read/calculus.ts';
import { refuse } from '../read/fault.ts';
import type { Line } from '../read/line.ts';
import { nameTex } from '../read/notation.ts';
import { type Interval, rangeOf, readInterval } from '../read/ranges.ts';
import { expectForm, readList, splitAfterBrackets } from '../read/split.ts';
import { named, readStyle, type Style, seriesColour } from '../read/style.ts';
import { describeCurve } from './features.ts';
import { interpolate } from './interpolate.ts';
import type { PlaneScene, PlaneView } from './plane-scene.ts';
import { sampleCurve, smoothOutline } from './sampling.ts';

export const BY_FORMULA = /^([a-zA-Z]\d?'{0,2}) ?\(([a-z])\) ?=(.*)$/;
export const BY_POINTS = /^([a-z]\d?'{0,2}) passe par (.*)$/i;

const INK_COST = 20;
const REALS: Interval = { min: -Infinity, max: Infinity, includesMin: false, includesMax: false };

export function readFormulaCurve(line: Line, scene: PlaneScene): void {
  const [name, variable, formula] = expectForm(line.head, BY_FORMULA, 'f(x) = 2x + 1');
  const evaluate = scene.scope.expression(formula, [variable]);
  const interval = line.value('sur');
  const domain = interval === undefined ? REALS : readInterval(interval, scene.scope);
  addCurve(line, scene, name, (x) => evaluate({ [variable]: x }), domain);
}

export function readCurveThroughPoints(line: Line, scene: PlaneScene): void {
  const [name, list] = expectForm(line.head, BY_POINTS, 'f passe par (0 ; 1) (2 ; 3)');
  const knots = splitAfterBrackets(list).map((item) => {
    const values = readList(expectForm(item, /^\((.+;.+)\)$/, '(2 ; -1)')[0]);
    const [x = 0, y = 0, slope] = values.map((value) => scene.scope.number(value));
    return { x, y, slope };
  });
  if (knots.length < 2 || pairs(knots).some(([a, b]) => a.x >= b.x)) {
    refuse('Donne au moins deux points, par abscisses strictement croissantes.');
  }
  const f = interpolate(knots, line.has('brisee'));
  const charged: RealFunction = (x) => {
    scene.scope.spend(knots.length);
    return f(x);
  };
  scene.extent.push(...knots.map(({ x, y }) => vec(x, y)));
  addCurve(line, scene, name, charged, { ...rangeOf(knots.map(({ x }) => x)), includesMin: true, includesMax: true });
}

function addCurve(line: Line, scene: PlaneScene, name: string, f: RealFunction, domain: Interval): void {
  const { min, max, includesMin, includesMax } = domain;
  const earlier = scene.colourOf(name);
  const colour = earlier ?? seriesColour(new Set(scene.curves.map((curve) => curve.name)).size);
  const style = readStyle(line, scene.labels, colour, earlier ? undefined : `\\mathcal{C}_{${nameTex(name)}}`);
  scene.scope.define(name, (x) =>
    (includesMin ? x >= min : x > min) && (includesMax ? x <= max : x < max) ? f(x) : NaN,
  );
  if (line.has('cache') || line.has('cachee')) return;
  scene.curves.push({ name, f, domain, colour: style.colour });

  scene.add(line, [], (view) => {
    const { canvas, frame } = view;
    const stretches = sampleCurve(f, domain, frame);
    // A curve that scribbles all over the window costs far more to draw than to compute.
    scene.scope.spend(INK_COST * sum(stretches.flatMap(pairs).map((step) => distance(...step))));
    if (stretches.length === 0 && !view.hasSlider) refuse('Cette courbe ne passe pas dans la fenêtre.');
    for (const stretch of stretches) canvas.stroke(smoothOutline(stretch), { ...style, width: 2.2, layer: 'curve' });
    for (const x of [min, max]) {
      const end = frame.project(vec(x, f(x)));
      // Another piece may supply the value that this one leaves out.
      const hollow = !(Math.abs(scene.scope.named(name)(x) - f(x)) < 1e-9);
      if (contains(frame.box, end)) canvas.dot(end, style.colour, { hollow });
    }
    labelCurve(view, stretches, style);
    canvas.say(`${named('Courbe', style)} : ${describeCurve(f, stretches, frame)}`);
  });
}

/** Textbooks name a curve near one of its ends, the right one for choice. */
function labelCurve({ canvas }: PlaneView, stretches: Vec[][], { label, colour, side }: Style): void {
  const steps = stretches.flatMap(pairs);
  if (!label) return;
  const spots = [0.95, 0.9, 0.85, 0.8, 0.05, 0.1, 0.15, 0.72, 0.22, 0.64, 0.3, 0.56, 0.4].flatMap((share, rank) => {
    const step = steps[Math.floor(share * steps.length)];
    return (step ? spotsAlong(label, step, [0.5], side) : []).map((spot) => ({
      ...spot,
      penalty: spot.penalty + rank,
    }));
  });
  canvas.float(label, spots, colour);
}

export function pointOn(f: RealFunction, x: number): Vec {
  return Math.abs(f(x)) < 1e12 ? vec(x, f(x)) : refuse(`La fonction n'a pas de valeur en ${roughly(x)}.`);
}

function tangentAt(f: RealFunction, x: number): [Vec, Vec] {
  const contact = pointOn(f, x);
  const slope = strictDerivative(f)(x);
  if (!Number.isFinite(slope)) refuse(`La fonction n'est pas dérivable en ${roughly(x)}.`);
  return [contact, vec(x + 1, contact.y + slope)];
}

export function readTangent(line: Line, scene: PlaneScene): void {
  const [name, x] = expectForm(line.content, /^(?:à )?(\S+) en (.+)$/i, 'tangente f en 2');
  const [contact, next] = tangentAt(scene.scope.named(name), scene.scope.number(x));
  const style = readStyle(line, scene.labels, 'orange');
  scene.add(line, [contact], (view) => {
    drawLine(view, [contact, next], style);
    view.canvas.say(`${named('Tangente', style)} au point ${formatPoint(contact)}, passant par ${formatPoint(next)}`);
  });
}

export function readSecant(line: Line, scene: PlaneScene): void {
  const [name, first, second] = expectForm(line.content, /^(?:à )?(\S+) en (.+) et (.+)$/i, 'sécante f en 1 et 3');
  const f = scene.scope.named(name);
  const [a, b] = [pointOn(f, scene.scope.number(first)), pointOn(f, scene.scope.number(second))];
  const style = readStyle(line, scene.labels, 'green');
  // A slider may bring the two points together, which is how the tangent is introduced.
  const through: [Vec, Vec] = Math.abs(a.x - b.x) < 1e-9 ? tangentAt(f, a.x) : [a, b];
  scene.add(line, [a, b], (view) => {
    drawLine(view, through, style);
    for (const end of [a, b].map(view.project))
      if (contains(view.box, end)) view.canvas.dot(end, style.colour, { radius: 2.8 });
    view.canvas.say(`${named('Sécante', style)} par ${formatPoint(a)} et ${formatPoint(b)}`);
  });
}

export function readAsymptote(line: Line, scene: PlaneScene): void {
  const through = lineOfEquation(line.content, scene.scope);
  const style = { ...readStyle(line, scene.labels, 'purple'), dashed: true };
  scene.landmarks.push(through[0]);
  scene.add(line, [], (view) => {
    drawLine(view, through, style);
    view.canvas.say(`${named('Droite en pointillés', style)} d'équation ${line.content}`);
  });
}
