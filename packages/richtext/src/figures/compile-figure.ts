import type { Problem, Typeset } from '../document.ts';
import { keyword as fold } from '../markdown/keyword.ts';
import { assemble } from './assemble.ts';
import { layOutBoxPlots } from './charts/box-plots.ts';
import { layOutBars, layOutLines } from './charts/category-charts.ts';
import { layOutHistogram } from './charts/histogram.ts';
import { layOutPie } from './charts/pie.ts';
import { layOutNumberLine } from './diagrams/number-line.ts';
import { layOutTree } from './diagrams/tree.ts';
import { layOutUnitCircle } from './diagrams/unit-circle.ts';
import { layOutVenn } from './diagrams/venn.ts';
import type { Sketch } from './draw/canvas.ts';
import { Labels } from './draw/labels.ts';
import type { Figure } from './figure.ts';
import { layOutPlane } from './plane/lay-out-plane.ts';
import type { Context } from './read/context.ts';
import { atLine, Fault, refuse } from './read/fault.ts';
import { type Line, readLines } from './read/line.ts';
import { Scope } from './read/scope.ts';
import { readParameter, readReadouts } from './slider.ts';
import { layOutSpace } from './space/lay-out-space.ts';
import { layOutTable } from './tables/lay-out-table.ts';

const MAX_OPERATIONS = 12_000_000;
const MAX_BYTES = 60_000;
const MAX_SIDE = 1600;

/** Makes a sketch for each position of the slider, or a single one if there is none. */
type Layout = (lines: Line[], contexts: Context[], start: number) => Sketch[];

function oneByOne(layOut: (lines: Line[], context: Context) => Sketch): Layout {
  return (lines, contexts) => contexts.map((context) => layOut(lines, context));
}

const LAYOUTS = {
  courbe: (...input) => layOutPlane('graph', ...input),
  géométrie: (...input) => layOutPlane('geometry', ...input),
  nuage: (...input) => layOutPlane('scatter', ...input),
  signes: oneByOne(layOutTable),
  variations: oneByOne(layOutTable),
  arbre: oneByOne(layOutTree),
  venn: oneByOne(layOutVenn),
  'droite-graduée': oneByOne(layOutNumberLine),
  'cercle-trigo': oneByOne(layOutUnitCircle),
  solide: oneByOne(layOutSpace),
  barres: oneByOne(layOutBars),
  lignes: oneByOne(layOutLines),
  secteurs: oneByOne(layOutPie),
  histogramme: oneByOne(layOutHistogram),
  boîtes: oneByOne(layOutBoxPlots),
} satisfies Record<string, Layout>;

export type FigureKind = keyof typeof LAYOUTS;

const WITH_SLIDER: Layout[] = [
  LAYOUTS.courbe,
  LAYOUTS.géométrie,
  LAYOUTS.nuage,
  LAYOUTS['cercle-trigo'],
  LAYOUTS.barres,
];

function layoutOf(fenceName: string): Layout | undefined {
  return Object.entries(LAYOUTS).find(([kind]) => fold(kind) === fold(fenceName.trim()))?.[1];
}

export function isFigureKind(fenceName: string): boolean {
  return layoutOf(fenceName) !== undefined;
}

/** Lays out a fenced block. A problem's line counts from the first one inside the fence. */
export function compileFigure(
  fenceName: string,
  source: string,
  typeset: Typeset,
): { figure?: Figure; problems: Problem[] } {
  try {
    const layout = layoutOf(fenceName) ?? refuse(`« ${fenceName} » n'est pas une sorte de figure.`);
    const figure = build(layout, readLines(source), new Labels(typeset));
    if (Math.max(figure.width, figure.height) > MAX_SIDE) refuse('Cette figure est trop grande pour un écran.');
    if (JSON.stringify(figure).length > MAX_BYTES) {
      refuse('Cette figure est trop lourde : enlève des éléments ou des positions du curseur.');
    }
    return { figure, problems: [] };
  } catch (error) {
    if (!(error instanceof Fault)) throw error;
    return { problems: [{ line: error.line ?? 1, message: error.message }] };
  }
}

function build(layout: Layout, lines: Line[], labels: Labels): Figure {
  const starting = (keyword: string) => lines.filter((line) => line.keyword === keyword);
  const [descriptions, sliders, readouts] = [starting('description'), starting('curseur'), starting('affiche')];
  const drawn = lines.filter((line) => ![...descriptions, ...sliders, ...readouts].includes(line));
  if (drawn.length === 0) refuse('Cette figure est vide.');
  const unwanted = sliders[WITH_SLIDER.includes(layout) ? 1 : 0];
  if (unwanted) atLine(unwanted, () => refuse('Cette figure ne peut pas recevoir ce curseur.'));
  if (readouts[0] && !sliders[0]) atLine(readouts[0], () => refuse('« affiche » demande une ligne « curseur ».'));

  const budget = { operations: MAX_OPERATIONS };
  const plain = { labels, scope: new Scope(budget) };
  const [parameter] = sliders.map((line) => atLine(line, () => readParameter(line, plain)));
  const contexts = parameter?.values.map((value) => ({
    labels,
    scope: new Scope(budget, { [parameter.name]: value }),
  })) ?? [plain];
  const start = parameter?.start ?? 0;
  const sketches = layout(drawn, contexts, start);
  const slider = parameter && {
    start,
    parameter: parameter.readout,
    readouts: readReadouts(readouts, contexts, plain),
  };
  for (const line of lines) if (!descriptions.includes(line)) line.refuseUnreadOptions();

  const written = descriptions.map(({ text }) => text.replace(/^\p{L}+\s*:?\s*/u, '')).join(' ');
  const description = written || (sketches[start]?.sentences.join(' ') ?? '');
  return { ...assemble(sketches), description, ...(slider && { slider }) };
}
