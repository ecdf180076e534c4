import { keyword as fold } from '../../markdown/keyword.ts';
import { type Axis, readAxis } from '../draw/axis.ts';
import type { Sketch } from '../draw/canvas.ts';
import { clipPolyline } from '../draw/clip.ts';
import { Frame } from '../draw/frame.ts';
import { SMALL } from '../draw/labels.ts';
import { formatPoint, roughly } from '../draw/numbers.ts';
import { polyline } from '../draw/paths.ts';
import { beside, inOrder } from '../draw/spots.ts';
import {
  add,
  centroid,
  contains,
  DOWN,
  distance,
  heading,
  LEFT,
  ORIGIN,
  unit,
  type Vec,
  vec,
} from '../draw/vectors.ts';
import { drawGuides, readGuides, readPoints } from '../geometry/points.ts';
import { GEOMETRY_READERS } from '../geometry/readers.ts';
import { drawVector, readLine } from '../geometry/strokes.ts';
import type { Context } from '../read/context.ts';
import { atLine, refuse } from '../read/fault.ts';
import { dispatch, type Line, type Readers } from '../read/line.ts';
import { readArea, readAxisInterval, readRectangles } from './areas.ts';
import { readCircle } from './circles.ts';
import {
  BY_FORMULA,
  BY_POINTS,
  readAsymptote,
  readCurveThroughPoints,
  readFormulaCurve,
  readSecant,
  readTangent,
} from './curves.ts';
import { type PlaneKind, PlaneScene, type PlaneView } from './plane-scene.ts';
import { readCobweb, readSequence } from './sequences.ts';
import { chooseWindow } from './window.ts';

const READERS: Readers<PlaneScene> = {
  x: (line, scene) => Object.assign(scene.wishes.x, readAxis(line, scene)),
  y: (line, scene) => Object.assign(scene.wishes.y, readAxis(line, scene)),
  repère: (line, scene) => {
    Object.assign(scene.shows, { axes: true, grid: true, basis: fold(line.content) === 'vecteurs' });
    if (fold(line.content) === 'orthonorme') scene.hasEqualUnits = true;
  },
  grille: (_, scene) => Object.assign(scene.shows, { grid: true }),
  orthonormé: (_, scene) => {
    scene.hasEqualUnits = true;
  },
  sans: (line, { shows }) => {
    const what = fold(line.content);
    if (what === 'grille') shows.grid = false;
    else if (what === 'graduations') shows.ticks = false;
    else if (what === 'repere') Object.assign(shows, { axes: false, grid: false });
    else refuse('Écris « sans grille », « sans graduations » ou « sans repère ».');
  },
  ...GEOMETRY_READERS,
  point: readGuidedPoints,
  points: readGuidedPoints,
  droite: (line, scene) => readLine(line, scene, scene.curves.length > 0 ? 'purple' : 'blue'),
  cercle: readCircle,
  tangente: readTangent,
  sécante: readSecant,
  asymptote: readAsymptote,
  aire: readArea,
  intervalle: readAxisInterval,
  rectangles: readRectangles,
  suite: readSequence,
  escalier: readCobweb,
};

function readGuidedPoints(line: Line, scene: PlaneScene): void {
  const points = readPoints(line, scene, scene.kind === 'scatter' ? 'blue' : 'text');
  const guides = readGuides(line, scene.labels);
  if (line.has('cache')) return;
  scene.add(line, [], ({ canvas, frame, project, box, hasSlider }) => {
    for (const point of points) {
      const isInSight = contains(box, project(point));
      if (!isInSight && !hasSlider) refuse(`Le point ${formatPoint(point)} sort de la fenêtre.`);
      if (!isInSight || !guides) continue;
      drawGuides(canvas, project(point), frame.crossing, guides);
      if (guides[0]) frame.guideValues.x.push(point.x);
      if (guides[1]) frame.guideValues.y.push(point.y);
    }
  });
}

/** One sketch for each context. `start` is the one that shows first. */
export function layOutPlane(kind: PlaneKind, lines: Line[], contexts: Context[], start: number): Sketch[] {
  const scenes = contexts.map((context) => readScene(new PlaneScene(context, kind), lines));
  const main = scenes[start];
  if (!main) return [];
  const { x, y, width, height } = chooseWindow(main, scenes);
  return scenes.map((scene) => drawScene(scene, new Frame(x, y, width, height, scene.labels), scenes.length > 1));
}

function readScene(scene: PlaneScene, lines: Line[]): PlaneScene {
  for (const line of lines) {
    if (BY_FORMULA.test(line.head)) atLine(line, () => readFormulaCurve(line, scene));
    else if (BY_POINTS.test(line.head)) atLine(line, () => readCurveThroughPoints(line, scene));
    else dispatch(line, READERS, scene);
  }
  return scene;
}

function viewOf(scene: PlaneScene, frame: Frame, hasSlider: boolean): PlaneView {
  const { canvas, box } = frame;
  const project = (point: Vec) => frame.project(point);
  const isFlat = scene.extent.every(({ y }) => y === scene.extent[0]?.y);
  // Labels point away from here. Points in a row are all named from above.
  const middle = add(project(centroid(scene.extent)), DOWN, isFlat ? 10 * box.right : 0);
  return {
    frame,
    hasSlider,
    canvas,
    box,
    project,
    graduated: scene.shows.grid || (scene.shows.axes && scene.shows.ticks),
    trace(from, to, pen) {
      for (const part of clipPolyline([project(from), project(to)], box)) canvas.stroke(polyline(...part), pen);
    },
    outward: (point) =>
      scene.kind === 'geometry' && distance(middle, project(point)) > 1
        ? heading(middle, project(point))
        : unit(vec(1, -1)),
  };
}

function drawScene(scene: PlaneScene, frame: Frame, hasSlider: boolean): Sketch {
  const { axes, grid, ticks, basis } = scene.shows;
  const view = viewOf(scene, frame, hasSlider);
  const told = ({ min, max, title }: Axis) =>
    `${title ? `(${title.speech}) ` : ''}de ${roughly(min)} à ${roughly(max)}`;
  if (axes) frame.canvas.say(`Repère, abscisses ${told(frame.x)}, ordonnées ${told(frame.y)}`);
  else frame.canvas.say(grid ? 'Figure sur un quadrillage' : 'Figure plane');

  if (grid) frame.drawGrid();
  if (axes) frame.drawAxes();
  if (basis) {
    const style = { colour: 'text', dashed: false } as const;
    drawVector(view, [ORIGIN, vec(1, 0)], { ...style, label: scene.labels.tex('\\vec{\\imath}'), side: DOWN }, 1.5);
    drawVector(view, [ORIGIN, vec(0, 1)], { ...style, label: scene.labels.tex('\\vec{\\jmath}'), side: LEFT }, 1.5);
  }
  scene.draw(view);
  if (!axes) return frame.canvas.finish();

  const meetAtOrigin = distance(frame.crossing, frame.project(ORIGIN)) < 0.01;
  if (meetAtOrigin && !scene.points.has('O')) {
    const label = ticks && !basis ? scene.labels.text('0', SMALL) : scene.labels.tex('O', SMALL);
    frame.canvas.float(label, inOrder([beside(label, frame.crossing, unit(vec(-0.8, 1)), 8)]), 'grey', {
      optional: true,
    });
  }
  if (ticks && !basis)
    for (const axis of ['x', 'y'] as const) frame.graduate(axis, { skipZero: meetAtOrigin, holdStill: hasSlider });
  return frame.canvas.finish();
}
