import { keyword as fold } from '../../markdown/keyword.ts';
import { Canvas, GUIDE, RULE, type Sketch } from '../draw/canvas.ts';
import { AXIS } from '../draw/frame.ts';
import { SMALL } from '../draw/labels.ts';
import { beside, inOrder, spotsWithin } from '../draw/spots.ts';
import {
  add,
  along,
  between,
  centroid,
  distance,
  dot,
  grown,
  heading,
  ORIGIN,
  scaled,
  turned,
  UP,
  unit,
  type Vec,
  vec,
} from '../draw/vectors.ts';
import { normalOf } from '../geometry/constructions.ts';
import { readPoints } from '../geometry/points.ts';
import { GEOMETRY_READERS } from '../geometry/readers.ts';
import { Scene, type View } from '../geometry/scene.ts';
import { drawPolygon, drawVector } from '../geometry/strokes.ts';
import type { Context } from '../read/context.ts';
import { refuse } from '../read/fault.ts';
import { dispatch, type Line, type Readers } from '../read/line.ts';
import { nameTex } from '../read/notation.ts';
import { rangeOf, span } from '../read/ranges.ts';
import { named, readStyle } from '../read/style.ts';
import { choosePerspective, type Depth, distanceToSegment } from './perspective.ts';
import { edgesOf, type Face, faceOf, hullOf, isHidden, sectionOf, splitByVisibility } from './polyhedra.ts';
import { SOLIDS, type Solid } from './solids.ts';

const MAX_FACES = 30;

class SpaceScene extends Scene {
  /** Whatever hides what is behind it. */
  readonly faces: Face[] = [];
  lastSolid: Face[] | undefined;
  depth: Depth = 'x';

  hideBehind(faces: Face[]): void {
    if (this.faces.push(...faces) > MAX_FACES) refuse(`Une figure compte au plus ${MAX_FACES} faces.`);
  }
}

const READERS: Readers<SpaceScene> = {
  ...Object.fromEntries(
    Object.entries(SOLIDS).map(([keyword, solid]) => [
      keyword,
      (line: Line, scene: SpaceScene) => readSolid(line, scene, solid),
    ]),
  ),
  repère: readFrame,
  section: readSection,
  plan: readPlane,
  ...GEOMETRY_READERS,
  point: readGuidedPoints,
  points: readGuidedPoints,
};

export function layOutSpace(lines: Line[], context: Context): Sketch {
  const scene = new SpaceScene(context, 3);
  // The axes reach past everything else, so they are read last.
  const isFrame = (line: Line) => Number(line.keyword === 'repere');
  for (const line of [...lines].sort((a, b) => isFrame(a) - isFrame(b))) dispatch(line, READERS, scene);
  if (scene.extent.length === 0) refuse('Place un solide, un repère ou des points.');

  const edges = edgesOf(scene.faces);
  const { project, toEye, width, height } = choosePerspective(scene.depth, scene.extent, edges);
  const box = grown({ left: 0, top: 0, right: width, bottom: height }, 20);
  const canvas = new Canvas(grown(box, 10));
  const middle = project(centroid(scene.extent));
  const isOnEdge = (point: Vec) => edges.some((edge) => distanceToSegment(point, ...edge) < 1e-6);
  const view: View = {
    canvas,
    box,
    project,
    graduated: lines.some(isFrame),
    outward: (point) => (distance(middle, project(point)) > 1 ? heading(middle, project(point)) : UP),
    trace(start, end, pen) {
      scene.scope.spend(400 * scene.faces.length);
      for (const { from, to, hidden } of splitByVisibility(start, end, (point) =>
        isHidden(point, scene.faces, toEye),
      )) {
        // Two dashed strokes on one line would fill each other's gaps.
        const parts =
          hidden && pen === AXIS
            ? splitByVisibility(from, to, isOnEdge).filter((part) => !part.hidden)
            : [{ from, to }];
        const stroke = hidden ? { ...pen, dashed: true, width: Math.min(pen.width ?? 1.1, 1.5) } : pen;
        for (const part of parts) canvas.line(project(part.from), project(part.to), stroke);
      }
    },
  };
  canvas.say("Figure de l'espace, en perspective");
  scene.draw(view);
  return canvas.finish();
}

function readSolid(line: Line, scene: SpaceScene, { noun, example, counts, vertices: build }: Solid): void {
  const names = line.content.split(/ ?(?=[A-ZΩ])/);
  if (!counts.includes(names.length) || !names.every(nameTex))
    refuse(`Nomme les sommets, par exemple « ${noun.toLowerCase()} ${example} ».`);
  const isPlaced = names.every((name) => scene.points.has(name));
  const vertices = isPlaced ? scene.list(line.content) : build(names.length, line, scene.scope);
  if (!isPlaced) vertices.forEach((vertex, index) => scene.name(names[index] ?? '', vertex));
  if (!isPlaced) scene.depth = 'y';
  const faces = hullOf(vertices);
  if (faces.length < 4) refuse('Ces sommets sont dans un même plan.');
  scene.hideBehind(faces);
  scene.lastSolid = faces;

  const { colour } = readStyle(line, scene.labels, 'text');
  const labels = isPlaced || line.has('sans nom') ? [] : names.map((name) => scene.labels.event(name));
  scene.add(line, vertices, ({ canvas, trace, project, outward }) => {
    const edges = edgesOf(faces);
    for (const edge of edges) trace(...edge, { colour });
    vertices.forEach((vertex, index) =>
      canvas.name(project(vertex), { label: labels[index], colour }, outward(vertex)),
    );
    const told = edges.map((ends) =>
      ends
        .map((end) => names[vertices.indexOf(end)])
        .sort()
        .join(''),
    );
    canvas.say(`${noun} ${line.content}, d'arêtes ${told.sort().join(', ')}`);
  });
}

function readSection(line: Line, scene: SpaceScene): void {
  const through = scene.three(line.content);
  const corners = sectionOf(
    scene.lastSolid ?? refuse('Place un solide avant sa section.'),
    through[0],
    normalOf(through),
  );
  if (corners.length < 3) refuse('Ce plan ne traverse pas le solide.');
  const style = readStyle(line, scene.labels, 'blue');
  scene.add(line, corners, (view) => {
    drawPolygon(view, corners, style, true);
    view.canvas.say(`${named('Section', style)} par le plan ${line.content} : un polygone à ${corners.length} côtés`);
  });
}

function readPlane(line: Line, scene: SpaceScene): void {
  const [a, b, c] = scene.three(line.content);
  const face = faceOf([a, b, add(b, between(a, c)), c], normalOf([a, b, c]));
  const { label, ...style } = readStyle(line, scene.labels, 'blue');
  scene.hideBehind([face]);
  scene.add(line, face.corners, (view) => {
    drawPolygon(view, face.corners, style, true);
    if (label) view.canvas.float(label, spotsWithin(label, view.project(along(b, c, 0.16))), style.colour);
    view.canvas.say(`Plan ${label?.speech ?? line.content}`);
  });
}

/** A point's guides go down to the ground, then across to the x and y axes. */
function readGuidedPoints(line: Line, scene: SpaceScene): void {
  const points = readPoints(line, scene);
  if (!line.has('guides')) return;
  for (const point of points) {
    const foot = vec(point.x, point.y);
    scene.add(line, [foot], ({ trace }) => {
      for (const end of [point, vec(point.x, 0), vec(0, point.y)]) trace(foot, end, GUIDE);
    });
  }
}

const AXES: [name: string, vector: string, direction: Vec][] = [
  ['x', '\\imath', vec(1, 0, 0)],
  ['y', '\\jmath', vec(0, 1, 0)],
  ['z', 'k', vec(0, 0, 1)],
];

function readFrame(line: Line, scene: SpaceScene): void {
  const { labels } = scene;
  const showsBasis = fold(line.content) === 'vecteurs';
  const reached = scene.extent.length > 0 ? [...scene.extent] : [vec(2, 2, 2)];
  const rangeAlong = (direction: Vec) => rangeOf([0, 1, ...reached.map((point) => dot(point, direction))]);
  const size = Math.max(...AXES.map(([, , direction]) => span(rangeAlong(direction))));
  const isOriginNamed = [...scene.points.values()].some((point) => distance(point, ORIGIN) === 0);

  for (const [name, vector, direction] of AXES) {
    const { min, max } = rangeAlong(direction);
    const [start, tip] = [
      scaled(direction, min && min - size / 10),
      scaled(direction, max + size * (name === scene.depth ? 0.45 : 0.25)),
    ];
    scene.add(line, [start, tip], (view) => {
      const { canvas, project } = view;
      const way = heading(project(start), project(tip));
      const side = name === 'z' || name === scene.depth ? vec(-1, name === 'z' ? 0 : -0.5) : scaled(turned(way), -1);
      view.trace(start, tip, AXIS);
      canvas.arrowhead(project(tip), way, AXIS);
      canvas.name(project(tip), { label: labels.tex(name), colour: 'grey' }, way);
      if (showsBasis)
        drawVector(
          view,
          [ORIGIN, direction],
          { colour: 'text', dashed: false, label: labels.tex(`\\vec{${vector}}`), side },
          1.5,
        );
      if (size > 15) return;
      for (let value = Math.ceil(min); value <= max; value++) {
        if (value !== 0) canvas.tick(project(scaled(direction, value)), turned(way), 2.5, RULE);
      }
      const one = labels.text('1', SMALL);
      if (!showsBasis && size > 1.5)
        canvas.float(one, inOrder([beside(one, project(direction), unit(side), 6)]), 'grey', { optional: true });
    });
  }
  scene.add(line, [], ({ canvas, project }) => {
    if (!isOriginNamed) canvas.name(project(ORIGIN), { label: labels.tex('O'), colour: 'grey' }, vec(-1, -0.5));
    canvas.say("Repère de l'espace, d'axes x, y et z");
  });
}
