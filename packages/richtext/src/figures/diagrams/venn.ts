import { Canvas, RULE, type Sketch } from '../draw/canvas.ts';
import type { Label } from '../draw/labels.ts';
import { arc, circle, joined, type Outline, rectangle } from '../draw/paths.ts';
import { add, polar, RIGHT, vec } from '../draw/vectors.ts';
import type { Context } from '../read/context.ts';
import { refuse } from '../read/fault.ts';
import { type Line, readEach } from '../read/line.ts';
import { readList, splitKeeping } from '../read/split.ts';
import { readStyle } from '../read/style.ts';

const RADIUS = 60;
const OFFSET = 34;
const [FIRST, SECOND] = [vec(-OFFSET, 0), vec(OFFSET, 0)];
const UNIVERSE = { left: -140, top: -88, right: 140, bottom: 76 };

/** The angle, from its centre, at which the first circle meets the second. */
const MEET = Math.acos(OFFSET / RADIUS);

/** In the order of `effectifs`. */
const REGIONS = [
  { isIn: [true, false], centre: vec(-60, 0) },
  { isIn: [true, true], centre: vec(0, 0) },
  { isIn: [false, true], centre: vec(60, 0) },
  { isIn: [false, false], centre: vec(112, 56) },
];

/** Every region is bounded by an arc of the first circle going down, and one of the second going back up. */
function outlineOf([inFirst, inSecond]: boolean[]): Outline {
  const down = arc(FIRST, RADIUS, MEET, inSecond ? -MEET : 2 * Math.PI - MEET);
  const up = arc(SECOND, RADIUS, Math.PI + MEET, inFirst ? Math.PI - MEET : 3 * Math.PI - MEET);
  const inner = joined(down, up);
  return inFirst || inSecond ? inner : { ...inner, d: rectangle(UNIVERSE).d + inner.d };
}

function membership(text: string, names: string[]): (isIn: boolean[]) => boolean {
  const [first = '', word = 'et', second = first, extra] = splitKeeping(text, / (?:et|ou) /gi);
  const tests = [first, second].map((term) => {
    const name = term.replace(/^non /i, '');
    if (extra || !names.includes(name)) refuse(`Écris par exemple « colorie ${names.join(' et non ')} ».`);
    return (isIn: boolean[]) => isIn[names.indexOf(name)] === (name === term);
  });
  return (isIn) => (/et/i.test(word) ? tests.every((test) => test(isIn)) : tests.some((test) => test(isIn)));
}

export function layOutVenn(lines: Line[], { labels }: Context): Sketch {
  const canvas = new Canvas();
  let names = ['A', 'B'];
  let counts: Label[] = [];
  const shaded: string[] = [];
  readEach(lines, {
    ensembles(line) {
      names = readList(line.content);
      if (names.length !== 2) refuse('Donne deux ensembles, par exemple « ensembles A ; B ».');
    },
    univers: (line) =>
      canvas.writeBeside(labels.event(line.content), vec(UNIVERSE.left, UNIVERSE.bottom - 15), RIGHT, 'text', 9),
    effectifs(line) {
      counts = readList(line.content).map((count) => labels.value(count));
      if (counts.length < 3 || counts.length > 4) refuse('Donne 3 ou 4 effectifs : A seul, les deux, B seul, aucun.');
    },
    colorie(line) {
      const holds = membership(line.content, names);
      const { colour } = readStyle(line, labels, 'blue');
      for (const { isIn } of REGIONS) if (holds(isIn)) canvas.shade(outlineOf(isIn), colour, 0.25);
      shaded.push(line.content);
    },
  });

  const [a, b] = names.map((name, index) => {
    const [centre, direction, colour] = index
      ? ([SECOND, polar(1.1), 'red'] as const)
      : ([FIRST, polar(Math.PI - 1.1), 'blue'] as const);
    const label = labels.event(name);
    canvas.stroke(circle(centre, RADIUS), { colour, width: 1.8 });
    canvas.writeBeside(label, add(centre, direction, RADIUS), direction, colour, 9);
    return label.speech;
  });
  canvas.stroke(rectangle(UNIVERSE), RULE);
  canvas.say(`Diagramme de Venn de ${a} et ${b}`);
  const places = [`Dans ${a} seulement`, 'Dans les deux', `Dans ${b} seulement`, 'Dans aucun des deux'];
  REGIONS.forEach(({ centre }, index) => {
    const count = counts[index];
    if (!count) return;
    canvas.write(count, centre);
    canvas.say(`${places[index]} : ${count.speech}`);
  });
  for (const part of shaded) canvas.say(`Partie coloriée : ${part}`);
  return canvas.finish();
}
