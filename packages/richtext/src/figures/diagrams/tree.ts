import { Canvas, type Sketch } from '../draw/canvas.ts';
import { clipLine, SEGMENT } from '../draw/clip.ts';
import { labelBox, tallest, widest } from '../draw/labels.ts';
import { sum } from '../draw/numbers.ts';
import { offLine } from '../draw/spots.ts';
import { along, grown, heading, RIGHT, scaled, turned, UP, type Vec, vec } from '../draw/vectors.ts';
import { FIGURE_WIDTH } from '../figure.ts';
import type { Context } from '../read/context.ts';
import type { Line } from '../read/line.ts';
import { type Branch, leavesOf, readBranches } from './read-tree.ts';

const NODE_GAP = 5;
const NOTE_GAP = 14;
const FAMILY_GAP = 8;

type Node = { branch: Branch; y: number; nodes: Node[] };

/** Where a level's events are written. */
type Column = { left: number; width: number };

export function layOutTree(lines: Line[], context: Context): Sketch {
  const { branches, headings } = readBranches(lines, context);
  const canvas = new Canvas();
  const columns = placeColumns(branches);
  const nodes = placeNodes(branches, { y: 0 });
  canvas.say(`Arbre${headings.length > 0 ? ` (${headings.map(({ speech }) => speech).join(', puis ')})` : ''}`);
  canvas.dot(vec(0, middleOf(nodes)), 'grey', { radius: 2.2 });
  drawNodes(canvas, vec(0, middleOf(nodes)), nodes, columns, []);
  columns.forEach(({ left, width }, level) => {
    const heading = headings[level];
    if (heading) canvas.writeBeside(heading, vec(left + width / 2, 0), UP, 'grey', 4);
  });
  return canvas.finish();
}

function placeColumns(branches: Branch[]): Column[] {
  const levels: Branch[][] = [];
  for (let level = branches; level.length > 0; level = level.flatMap((branch) => branch.branches)) levels.push(level);
  const widths = levels.map((level) => widest(level.map(({ event }) => event)));
  const notes = widest(leavesOf(branches).map(({ style }) => style.label));
  const spare = FIGURE_WIDTH - sum(widths) - (notes && notes + NOTE_GAP) - 2 * NODE_GAP * levels.length - 4;
  let right = -NODE_GAP;
  return levels.map((level, index) => {
    const length = Math.max(widest(level.map(({ weight }) => weight)) + 26, Math.min(100, spare / levels.length));
    const column = { left: right + 2 * NODE_GAP + length, width: widths[index] ?? 0 };
    right = column.left + column.width;
    return column;
  });
}

function middleOf(nodes: Node[]): number {
  return ((nodes[0]?.y ?? 0) + (nodes.at(-1)?.y ?? 0)) / 2;
}

/** Leaves are stacked from `cursor` down, with room for their weights. A parent faces the middle of its children. */
function placeNodes(branches: Branch[], cursor: { y: number }): Node[] {
  const weights = tallest(branches.map(({ weight }) => weight));
  const events = tallest(branches.flatMap(({ event, style }) => [event, style.label]));
  const pitch = Math.max(events + 10, weights && (branches.length > 2 ? 1.5 * weights + 14 : 1.3 * weights + 21));
  return branches.map((branch) => {
    const nodes = placeNodes(branch.branches, cursor);
    cursor.y += nodes.length > 0 ? FAMILY_GAP : pitch;
    return { branch, nodes, y: nodes.length > 0 ? middleOf(nodes) : cursor.y - pitch / 2 };
  });
}

function drawNodes(canvas: Canvas, from: Vec, nodes: Node[], [column, ...columns]: Column[], path: string[]): void {
  if (!column || nodes.length === 0) return;
  const told = nodes.map(
    ({ branch: { event, weight } }) => event.speech + (weight ? `, probabilité ${weight.speech}` : ''),
  );
  canvas.say(`${path.length > 0 ? `Après ${path.join(' puis ')}` : 'Au départ'} : ${told.join(' ; ')}`);

  nodes.forEach(({ branch, y, nodes: children }, rank) => {
    const { event, style } = branch;
    const centre = vec(column.left + column.width / 2, y);
    const isOuter = rank === 0 || rank === nodes.length - 1;
    drawBranch(canvas, branch, from, vec(column.left - NODE_GAP, y), isOuter ? Math.sign(rank - 0.5) : 0);
    canvas.write(event, centre, style.colour);
    const end = vec(column.left + column.width, y);
    if (style.label && children.length > 0) canvas.writeBeside(style.label, centre, UP, 'grey', event.height);
    else if (style.label) canvas.writeBeside(style.label, end, RIGHT, style.colour, NOTE_GAP);
    drawNodes(canvas, vec(end.x + NODE_GAP, y), children, columns, [...path, event.speech]);
  });
}

/** The weight goes above the branch (`side` -1), below it (1), or in a gap cut in it (0). */
function drawBranch(canvas: Canvas, { weight, style }: Branch, from: Vec, to: Vec, side: number): void {
  const isPlain = style.colour === 'text';
  const pen = { ...style, colour: isPlain ? 'grey' : style.colour, width: isPlain ? 1.2 : 2 };
  if (!weight) return canvas.line(from, to, pen);
  const normal = scaled(turned(heading(from, to)), -side);
  const centre = offLine(weight, along(from, to, side ? 0.56 : 0.64), normal, 3);
  canvas.write(weight, centre, isPlain ? 'blue' : style.colour);
  const gap = side ? undefined : clipLine(from, to, SEGMENT, grown(labelBox(weight, centre), 3));
  canvas.line(from, along(from, to, gap?.min ?? 1), pen);
  if (gap) canvas.line(along(from, to, gap.max), to, pen);
}
