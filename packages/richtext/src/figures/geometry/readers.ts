import { spotsWithin } from '../draw/spots.ts';
import { refuse } from '../read/fault.ts';
import type { Line, Readers } from '../read/line.ts';
import { readStyle } from '../read/style.ts';
import { readAngle } from './angles.ts';
import { readPoints } from './points.ts';
import type { Scene } from './scene.ts';
import { readLine, readPolygon, readSegments, readVector } from './strokes.ts';

function readText(line: Line, scene: Scene): void {
  const point = scene.one(line.content);
  const {
    label = refuse('Écris par exemple « texte (1 ; 2), "zone" ».'),
    colour,
    side,
  } = readStyle(line, scene.labels, 'text');
  scene.add(line, [point], ({ canvas, project }) => {
    if (side) canvas.writeBeside(label, project(point), side, colour);
    else canvas.float(label, spotsWithin(label, project(point)), colour);
    canvas.say(`Inscription : ${label.speech}`);
  });
}

/** The lines that mean the same in the plane and in space. */
export const GEOMETRY_READERS: Readers<Scene> = {
  point: readPoints,
  points: readPoints,
  segment: readSegments,
  segments: readSegments,
  droite: readLine,
  'demi-droite': readLine,
  vecteur: readVector,
  polygone: readPolygon,
  triangle: readPolygon,
  angle: readAngle,
  texte: readText,
};
