import { Canvas, type Pen, RULE, type Sketch } from '../draw/canvas.ts';
import { clipLine, clipPolyline, SEGMENT } from '../draw/clip.ts';
import { labelBox, tallest, widest } from '../draw/labels.ts';
import { sum } from '../draw/numbers.ts';
import { polyline, rectangle } from '../draw/paths.ts';
import { along, type Box, boxAround, grown, pairs, type Vec, vec } from '../draw/vectors.ts';
import { FIGURE_WIDTH } from '../figure.ts';
import type { Context } from '../read/context.ts';
import type { Line } from '../read/line.ts';
import { describeTable } from './describe-table.ts';
import { type Row, readTable, type Table } from './read-table.ts';

const PADDING = 6;
const BAR_GAP = 1.6;
const LIMIT_GAP = 5;
const BAR: Pen = { colour: 'text', width: 1 };

/** A row's box, without its heading, and the abscissa of each value. */
type Band = Box & { columns: number[] };

const valuesOf = (row: Row) => row.stops.flatMap(({ value, before, after }) => [value, before, after]);
const signsOf = (row: Row) => row.stretches.map((stretch) => (stretch.type === 'sign' ? stretch.label : undefined));

export function layOutTable(lines: Line[], { labels }: Context): Sketch {
  const table = readTable(lines, labels);
  const canvas = new Canvas();
  const left = Math.max(22, widest([table.variable, ...table.rows.map((row) => row.heading)])) + 2 * PADDING;
  const { columns, right } = placeColumns(table, left);

  let bottom = tallest([table.variable, ...table.values]) + 2 * PADDING + 4;
  canvas.shade(rectangle({ left: 0, top: 0, right, bottom }), 'blue', 0.08);
  canvas.write(table.variable, vec(left / 2, bottom / 2));
  table.values.forEach((value, index) => canvas.write(value, vec(columns[index] ?? 0, bottom / 2)));

  for (const row of table.rows) {
    const band = { left, right, top: bottom, bottom: bottom + heightOf(row), columns };
    canvas.line(vec(0, band.top), vec(right, band.top), RULE);
    canvas.write(row.heading, vec(left / 2, (band.top + band.bottom) / 2));
    drawStops(canvas, row, band);
    drawStretches(canvas, row, band);
    if (row.type === 'variation') drawVariations(canvas, row, band);
    bottom = band.bottom;
  }
  canvas.line(vec(left, 0), vec(left, bottom), RULE);
  canvas.stroke(rectangle({ left: 0, top: 0, right, bottom }), RULE);
  for (const sentence of describeTable(table)) canvas.say(sentence);
  return canvas.finish();
}

function heightOf(row: Row): number {
  const least = tallest([row.heading, ...signsOf(row)]) + 2 * PADDING + 4;
  return row.type === 'sign' ? least : Math.max(least, 62 + tallest(valuesOf(row)));
}

/** Each interval gets the room that its contents need, then the narrowest are widened until the table fills a phone. */
function placeColumns({ values, rows }: Table, left: number): { columns: number[]; right: number } {
  const cellsOf = (row: Row) =>
    row.stops.map(({ value, before, after }) => ({
      before: before ? before.width + LIMIT_GAP : widest([value]) / 2,
      after: after ? after.width + LIMIT_GAP : widest([value]) / 2,
    }));
  const reaches = [values.map(({ width }) => ({ before: width / 2, after: width / 2 })), ...rows.map(cellsOf)];
  const inside = (row: Row | undefined, index: number) => {
    if (!row) return 12;
    return row.type === 'sign' ? widest([signsOf(row)[index]]) + 2 * PADDING + 4 : 24;
  };
  const gaps = pairs(values).map((_, index) =>
    Math.max(
      ...reaches.map(
        (cells, rank) => (cells[index]?.after ?? 0) + inside(rows[rank - 1], index) + (cells[index + 1]?.before ?? 0),
      ),
    ),
  );
  const first = left + PADDING + Math.max(...reaches.map((cells) => cells[0]?.before ?? 0));
  const trailing = PADDING + Math.max(...reaches.map((cells) => cells.at(-1)?.after ?? 0));

  let least = 0;
  while (first + sum(gaps.map((gap) => Math.max(gap, least + 1))) + trailing <= FIGURE_WIDTH - 6) least++;
  const widths = gaps.map((gap) => Math.max(gap, least));
  return {
    columns: values.map((_, index) => first + sum(widths.slice(0, index))),
    right: first + sum(widths) + trailing,
  };
}

function drawStops(canvas: Canvas, row: Row, { top, bottom, columns }: Band): void {
  const middle = (top + bottom) / 2;
  row.stops.forEach(({ isBarred, value }, index) => {
    const x = columns[index] ?? 0;
    if (isBarred) for (const side of [-BAR_GAP, BAR_GAP]) canvas.line(vec(x + side, top), vec(x + side, bottom), BAR);
    if (isBarred || row.type === 'variation') return;
    if (value) canvas.write(value, vec(x, middle), row.colour);
    if (index === 0 || index === columns.length - 1) return;
    const clearance = value ? 8 : 0;
    canvas.line(vec(x, top), vec(x, middle - clearance), { ...RULE, width: 0.6 });
    canvas.line(vec(x, middle + clearance), vec(x, bottom), { ...RULE, width: 0.6 });
  });
}

function drawStretches(canvas: Canvas, row: Row, band: Band): void {
  const { top, bottom, columns } = band;
  pairs(columns).forEach(([from, to], index) => {
    const stretch = row.stretches[index];
    if (stretch?.type === 'sign') canvas.write(stretch.label, vec((from + to) / 2, (top + bottom) / 2), row.colour);
    if (stretch?.type !== 'hatched') return;
    const clearance = (stop: number) => (row.type === 'variation' ? widest([row.stops[stop]?.value]) / 2 : 0) + BAR_GAP;
    const left = index === 0 ? band.left : from + clearance(index);
    const right = index === columns.length - 2 ? band.right : to - clearance(index + 1);
    for (let x = left - (bottom - top); x < right; x += 7) {
      const [hatch] = clipPolyline([vec(x, bottom), vec(x + bottom - top, top)], { left, top, right, bottom });
      if (hatch) canvas.stroke(polyline(...hatch), { ...RULE, width: 0.6 });
    }
  });
}

/** The heights of an arrow's ends, from 0 to 1. Arrows that follow on in one direction share the climb. */
function levelsOf({ stops, stretches }: Row, columns: number[], index: number): [number, number] {
  const slopeAt = (rank: number) => {
    const stretch = stretches[rank];
    return stretch?.type === 'arrow' ? stretch.slope : NaN;
  };
  const runFrom = (slope: number) => {
    const continues = (rank: number, stop: number) => !stops[stop]?.isBarred && [0, slope].includes(slopeAt(rank));
    let [first, last] = [index, index];
    while (continues(first - 1, first)) first--;
    while (continues(last + 1, last + 1)) last++;
    const climbs = pairs(columns).map(([from, to], rank) =>
      rank >= first && rank <= last && slopeAt(rank) ? to - from : 0,
    );
    const level = (stop: number) => 0.5 + slope * (sum(climbs.slice(0, stop)) / sum(climbs) - 0.5);
    return sum(climbs) > 0 ? ([level(index), level(index + 1)] satisfies [number, number]) : undefined;
  };
  return runFrom(slopeAt(index) || 1) ?? runFrom(-1) ?? [0.5, 0.5];
}

function drawVariations(canvas: Canvas, row: Row, { top, bottom, columns }: Band): void {
  const endAt = (index: number, side: 'before' | 'after', level: number) => {
    const stop = row.stops[index];
    const label = stop?.value ?? stop?.[side];
    const shift = stop?.isBarred ? LIMIT_GAP + widest([label]) / 2 : 0;
    const inset = PADDING + (label?.height ?? 6) / 2;
    const x = (columns[index] ?? 0) + (side === 'after' ? shift : -shift);
    const centre = vec(x, bottom - inset - level * (bottom - top - 2 * inset));
    if (label) canvas.write(label, centre);
    return { centre, box: grown(label ? labelBox(label, centre) : boxAround([centre]), 4) };
  };
  row.stretches.forEach((stretch, index) => {
    if (stretch.type !== 'arrow') return;
    const [start, end] = levelsOf(row, columns, index);
    const [tail, tip] = [endAt(index, 'after', start), endAt(index + 1, 'before', end)];
    const at = (share: number): Vec => along(tail.centre, tip.centre, share);
    const covered = (box: Box) => clipLine(tail.centre, tip.centre, SEGMENT, box) ?? SEGMENT;
    canvas.arrow(at(covered(tail.box).max), at(covered(tip.box).min), { colour: row.colour, width: 1.4 });
  });
}
