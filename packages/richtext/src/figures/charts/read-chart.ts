import { type AxisWishes, readAxis } from '../draw/axis.ts';
import type { Context } from '../read/context.ts';
import { atLine, refuse } from '../read/fault.ts';
import { type Line, type Readers, readEach } from '../read/line.ts';
import { readList } from '../read/split.ts';
import { readStyle, type Style, seriesColour } from '../read/style.ts';

export type Series = { line: Line; values: number[]; style: Style };

export type Chart = { series: Series[]; x: AxisWishes; y: AxisWishes; showsValues: boolean };

/** `keyword` starts a line of values, of which there may be `most`. `readers` are for the chart's other lines. */
type Grammar = { keyword: string; most: number; readers?: (chart: Chart) => Readers };

export function readNumbers(line: Line, { scope }: Context): number[] {
  return readList(line.content).map((value) => scope.number(value));
}

/** Reads the lines that all charts share. */
export function readChart(
  lines: Line[],
  context: Context,
  { keyword, most, readers }: Grammar,
): Chart & { first: Series } {
  const chart: Chart = { series: [], x: {}, y: {}, showsValues: false };
  readEach(lines, {
    [keyword](line) {
      const style = readStyle(line, context.labels, seriesColour(chart.series.length));
      chart.series.push({ line, values: readNumbers(line, context), style });
    },
    x: (line) => Object.assign(chart.x, readAxis(line, context)),
    y: (line) => Object.assign(chart.y, readAxis(line, context)),
    valeurs(line) {
      if (line.content) refuse(`« valeurs » s'écrit seul. Les nombres vont sur une ligne « ${keyword} ».`);
      chart.showsValues = true;
    },
    ...readers?.(chart),
  });
  const extra = chart.series[most];
  if (extra)
    atLine(extra.line, () => refuse(`Ce graphique accepte au plus ${most} ligne${most > 1 ? 's' : ''} de valeurs.`));
  return { ...chart, first: chart.series[0] ?? refuse(`Il manque une ligne « ${keyword} ».`) };
}

export function expectLength({ line, values }: Series, length: number, reason: string): void {
  if (values.length !== length)
    atLine(line, () => refuse(`Il faut ${length} valeurs (${reason}), et non ${values.length}.`));
}

export function expectCounts({ line, values }: Series): void {
  if (values.some((value) => value < 0) || !values.some((value) => value > 0)) {
    atLine(line, () => refuse('Ces valeurs doivent être positives, et pas toutes nulles.'));
  }
}

/** Drills put brackets round negative numbers, and a hyphen is too short for a minus sign. */
export function readCategories(line: Line): string[] {
  return readList(line.content).map((name) => name.replace(/^\(?-([\d,]+)\)?$/, '−$1'));
}
