import { clipPolyline, keptIn } from '../draw/clip.ts';
import { formatPoint, roughly } from '../draw/numbers.ts';
import { circle, polygon, polyline } from '../draw/paths.ts';
import { beside, inOrder } from '../draw/spots.ts';
import { add, centroid, contains, distance, polar, type Vec, vec } from '../draw/vectors.ts';
import type { Line } from '../read/line.ts';
import { subdivide } from '../read/ranges.ts';
import { expectForm } from '../read/split.ts';
import { named, readStyle } from '../read/style.ts';
import type { PlaneScene } from './plane-scene.ts';

function centreAndRadius(text: string, scene: PlaneScene): [Vec, number] {
  const diameter = /^(?:de )?diam[eè]tre (.+)$/i.exec(text)?.[1];
  if (diameter) return [centroid(scene.two(diameter)), distance(...scene.two(diameter)) / 2];
  const form = /^(?:de )?centre (.+?) (?:(?:et )?(?:de )?rayon (.+)|(?:passant )?par (.+))$/i;
  const [name, radius, through] = expectForm(text, form, 'cercle centre A rayon 2');
  const centre = scene.one(name);
  return [centre, radius ? scene.scope.positive(radius) : distance(centre, scene.one(through))];
}

export function readCircle(line: Line, scene: PlaneScene): void {
  const [centre, radius] = centreAndRadius(line.content, scene);
  const style = readStyle(line, scene.labels, 'blue');
  const filled = line.has('rempli');
  scene.hasEqualUnits = true;
  scene.add(line, [add(centre, vec(radius, radius)), add(centre, vec(-radius, -radius))], (view) => {
    const { canvas, project, box } = view;
    const { label, colour } = style;
    const middle = project(centre);
    const reach = distance(middle, project(add(centre, vec(radius, 0))));
    const around = subdivide({ min: 0, max: 2 * Math.PI }, 120).map((angle) => add(middle, polar(angle, reach)));
    const isWhole = around.every((point) => contains(box, point));
    const parts = isWhole ? [circle(middle, reach)] : clipPolyline(around, box).map((part) => polyline(...part));
    for (const part of parts) canvas.stroke(part, style);
    if (filled)
      canvas.shade(isWhole ? circle(middle, reach) : polygon(around.map((point) => keptIn(box, point))), colour, 0.14);
    if (label) {
      const directions = [1, 3, 7, 5, 2, 0, 4, 6].map((eighth) => polar((eighth * Math.PI) / 4));
      canvas.float(label, inOrder(directions.map((way) => beside(label, add(middle, way, reach), way, 4))), colour);
    }
    const measures = view.graduated ? `centre ${formatPoint(centre)} et de rayon ${roughly(radius)}` : line.content;
    canvas.say(`${named('Cercle', style)} de ${measures}`);
  });
}
