import { Canvas, type Sketch } from '../draw/canvas.ts';
import { AXIS } from '../draw/frame.ts';
import { SMALL } from '../draw/labels.ts';
import { formatPi, roughly } from '../draw/numbers.ts';
import { arc, circle } from '../draw/paths.ts';
import { beside, inOrder, spotsOutside } from '../draw/spots.ts';
import { add, boxAround, grown, ORIGIN, polar, UP, unit, vec } from '../draw/vectors.ts';
import { type Colour, FIGURE_WIDTH } from '../figure.ts';
import { drawAngle } from '../geometry/angles.ts';
import { lineOfEquation } from '../geometry/constructions.ts';
import { drawGuides, readGuides } from '../geometry/points.ts';
import type { View } from '../geometry/scene.ts';
import { drawLine } from '../geometry/strokes.ts';
import type { Context } from '../read/context.ts';
import { type Line, readEach } from '../read/line.ts';
import { clamp, readEnds } from '../read/ranges.ts';
import { named, readStyle, type Style } from '../read/style.ts';
import { readMarks } from './marks.ts';

const RADIUS = 106;
const REACH = RADIUS + 18;
const TURN = 2 * Math.PI;

const square = (reach: number) => grown(boxAround([ORIGIN]), reach);
const told = (angle: number) => formatPi(angle) ?? roughly(angle);

export function layOutUnitCircle(lines: Line[], context: Context): Sketch {
  const { scope, labels } = context;
  const canvas = new Canvas(square(FIGURE_WIDTH / 2));
  const project = ({ x, y }: { x: number; y: number }) => vec(RADIUS * x, -RADIUS * y);
  const view: View = {
    canvas,
    project,
    box: square(REACH),
    graduated: true,
    trace: (from, to, pen) => canvas.line(project(from), project(to), pen),
    outward: () => UP,
  };
  const readTurn = ({ content }: Line): [number, number] => {
    const [from, to] = /^de /i.test(content) ? readEnds(content, scope) : [0, scope.number(content)];
    return [from, clamp(to, { min: from - TURN, max: from + TURN })];
  };
  const nameAt = (angle: number, { label, side, colour }: Style) => {
    if (label) canvas.float(label, spotsOutside(label, polar(angle, RADIUS), side ?? polar(angle)), colour);
  };
  const point = (line: Line) => {
    const guides = readGuides(line, labels);
    for (const { value, style, isNamed, hollow } of readMarks(line, context, 'blue')) {
      canvas.dot(polar(value, RADIUS), style.colour, { hollow, radius: 3.4 });
      nameAt(value, style);
      if (guides) drawGuides(canvas, polar(value, RADIUS), ORIGIN, guides);
      canvas.say(`${isNamed ? named('Point', style) : 'Point'} associé à ${told(value)}`);
    }
  };

  canvas.say('Cercle trigonométrique');
  canvas.arrow(vec(-REACH + 8, 0), vec(REACH, 0), AXIS);
  canvas.arrow(vec(0, REACH - 8), vec(0, -REACH), AXIS);
  canvas.stroke(circle(ORIGIN, RADIUS), { colour: 'text' });
  readEach(lines, {
    point,
    points: point,
    angle(line) {
      const [from, to] = readTurn(line);
      const style = readStyle(line, labels, 'green');
      const radius = 24 + 9 * lines.filter(({ keyword }) => keyword === 'angle').indexOf(line);
      for (const side of [from, to]) canvas.line(ORIGIN, polar(side, RADIUS), { colour: 'text', width: 1.2 });
      drawAngle(canvas, ORIGIN, radius, [from, to], style);
      if (Math.abs(to - from) > 0.45) tipArc(canvas, radius, from, to, style.colour);
      canvas.say(`${named('Angle', style)} de ${told(from)} à ${told(to)}`);
    },
    arc(line) {
      const [from, to] = readTurn(line);
      const style = readStyle(line, labels, 'orange');
      canvas.stroke(arc(ORIGIN, RADIUS, from, to), { ...style, width: 3.6, layer: 'curve' });
      nameAt((from + to) / 2, style);
      canvas.say(`${named('Arc', style)} de ${told(from)} à ${told(to)}`);
    },
    droite(line) {
      drawLine(view, lineOfEquation(line.content, scope), readStyle(line, labels, 'purple'));
      canvas.say(`Droite d'équation ${line.content}`);
    },
    sens() {
      const [radius, from, to] = [RADIUS + 36, 0.4, 0.72];
      canvas.stroke(arc(ORIGIN, radius, from, to - 0.02), AXIS);
      tipArc(canvas, radius, from, to, 'grey');
      canvas.write(labels.tex('+'), polar((from + to) / 2, radius + 11), 'grey');
      canvas.say("Le sens direct est l'inverse de celui des aiguilles d'une montre");
    },
  });

  for (const [label, at, sides] of [
    [labels.tex('O', SMALL), ORIGIN, [vec(-1, 1), vec(1, 1), vec(-1, -1)]],
    [labels.text('1', SMALL), vec(RADIUS, 0), [vec(1, 1), vec(-1, 1)]],
    [labels.text('1', SMALL), vec(0, -RADIUS), [vec(-1, -1), vec(-1, 1)]],
  ] as const) {
    canvas.float(label, inOrder(sides.map((side) => beside(label, at, unit(side), 6))), 'grey', { optional: true });
  }
  return canvas.finish();
}

function tipArc(canvas: Canvas, radius: number, from: number, to: number, colour: Colour): void {
  const behind = polar(to - (Math.sign(to - from) * 6) / radius, radius);
  canvas.arrowhead(polar(to, radius), unit(add(polar(to, radius), behind, -1)), { colour, width: 1 });
}
