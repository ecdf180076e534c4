import { BLANK } from '../../blanks.ts';
import type { Formula, Typeset } from '../../document.ts';
import { formulaPath, UNITS_PER_EM } from '../../formula-path.ts';
import type { Colour, Shape } from '../figure.ts';
import { refuse } from '../read/fault.ts';
import { nameTex, valueTex } from '../read/notation.ts';
import { sum } from './numbers.ts';
import { rounded } from './paths.ts';
import type { Box, Vec } from './vectors.ts';

const MAX_FORMULAS = 200;
const FORMULA_SIZE = 15;
const TEXT_SIZE = 13;
export const SMALL = 0.9;

const BLANK_BOX = { width: 40, ascent: 17, depth: 9 };

/** Figtree's advances, in ems. Text is drawn from its middle, which halves the error of this estimate. */
const ADVANCES: [RegExp, number][] = [
  [/[\sijlI.,;:!’|]/, 0.25],
  [/[ftr()[\]/1-]/, 0.39],
  [/[mwMW%]/, 0.86],
  [/[A-ZÀ-Ý0−]/, 0.65],
];

type Run = { width: number; ascent: number; depth: number; size: number } & (
  | { type: 'text'; text: string }
  | { type: 'formula'; formula: Formula }
  | { type: 'blank'; name: string }
);

/** One measured line of text, formulas or a blank. */
export type Label = { runs: Run[]; width: number; height: number; ascent: number; speech: string };

/** Makes labels. Their `scale` is 1 for the usual size. */
export class Labels {
  private readonly typeset: Typeset;
  private readonly formulas = new Map<string, Formula>();

  constructor(typeset: Typeset) {
    this.typeset = typeset;
  }

  text(text: string, scale = 1): Label {
    return labelOf([textRun(text, scale)]);
  }

  tex(tex: string, scale = 1): Label {
    return labelOf([this.formulaRun(tex, scale)]);
  }

  /** Text, in quotes or not, in which `$…$` is TeX. */
  free(source: string, scale = 1): Label {
    if (BLANK.test(source)) refuse("Un trou s'écrit seul, à la place d'une valeur, sans guillemets ni « $ ».");
    if (/^"[^"]*$/.test(source)) refuse(`Il manque un guillemet après ${source}.`);
    const parts = source.replace(/^"(.*)"$/, '$1').split('$');
    if (parts.length % 2 === 0) refuse(`Il manque un « $ » dans ${source}.`);
    const runOf = (part: string, index: number) => (index % 2 ? this.formulaRun(part, scale) : textRun(part, scale));
    return labelOf(parts.flatMap((part, index) => (part ? [runOf(part, index)] : [])));
  }

  /** A value in students' notation, a blank, a question mark or a free label. */
  value(source: string, scale = 1): Label {
    const [blank, name] = BLANK.exec(source) ?? [];
    if (name && blank === source) return labelOf([{ type: 'blank', name, size: TEXT_SIZE, ...BLANK_BOX }]);
    return /["$]|^(\?|…|\.\.\.)$/.test(source) ? this.free(source, scale) : this.tex(valueTex(source), scale);
  }

  /** Like a value, except that several letters make a word rather than a product. `non A` is A with a bar. */
  event(source: string): Label {
    const negated = /^non (.+)$/i.exec(source)?.[1];
    const tex = nameTex(negated ?? source) ?? /^\$([^$]+)\$$/.exec(negated ?? source)?.[1];
    if (tex) return this.tex(negated ? `\\overline{${tex}}` : tex);
    return source.startsWith('[[') ? this.value(source) : this.free(source);
  }

  private formulaRun(tex: string, scale: number): Run {
    let formula = this.formulas.get(tex);
    if (!formula) {
      if (this.formulas.size === MAX_FORMULAS) refuse(`Une figure compte au plus ${MAX_FORMULAS} formules.`);
      const result = this.typeset(tex, { display: true });
      formula = result.ok ? result.formula : refuse(result.error);
      this.formulas.set(tex, formula);
    }
    const { width, ascent, depth } = formulaPath(formula, {});
    // Stacked fractions are set a little smaller, or they would dwarf their neighbours.
    const size = rounded(FORMULA_SIZE * (ascent + depth > 1.6 * UNITS_PER_EM ? 0.85 : scale));
    const unit = size / UNITS_PER_EM;
    return { type: 'formula', formula, size, width: width * unit, ascent: ascent * unit, depth: depth * unit };
  }
}

function textRun(source: string, scale: number): Run {
  const text = source.replace(/'/g, '’');
  const size = rounded(TEXT_SIZE * scale);
  const ems = sum([...text].map((character) => ADVANCES.find(([kind]) => kind.test(character))?.[1] ?? 0.56));
  return { type: 'text', text, size, width: ems * size, ascent: 0.8 * size, depth: 0.1 * size };
}

function labelOf(runs: Run[]): Label {
  // Short labels all get the same box, so that those in a row share a baseline.
  const ascent = Math.max(0, ...runs.map((run) => Math.max(run.ascent, 0.7 * run.size)));
  const depth = Math.max(0, ...runs.map((run) => Math.max(run.depth, 0.1 * run.size)));
  const speech = runs.map(speechOf).join('');
  return { runs, width: sum(runs.map((run) => run.width)), height: ascent + depth, ascent, speech };
}

function speechOf(run: Run): string {
  if (run.type === 'blank') return `case ${run.name} à compléter`;
  return run.type === 'text' ? run.text : run.formula.speech;
}

export function labelBox({ width, height }: Label, { x, y }: Vec): Box {
  return { left: x - width / 2, top: y - height / 2, right: x + width / 2, bottom: y + height / 2 };
}

export function labelShapes(label: Label, centre: Vec, colour: Colour): Shape[] {
  const box = labelBox(label, centre);
  const y = rounded(box.top + label.ascent);
  let right = box.left;
  return label.runs.map((run): Shape => {
    const { size, width } = run;
    const x = rounded(right);
    right += width;
    if (run.type === 'formula') return { type: 'formula', pieces: run.formula.pieces, x, y, size, colour };
    if (run.type === 'blank') {
      return { type: 'blank', name: run.name, x, y: rounded(box.top), width, height: label.height };
    }
    // SVG drops the spaces at each end of a text, so they become an offset.
    const spaces = Number(run.text.startsWith(' ')) - Number(run.text.endsWith(' '));
    return { type: 'text', text: run.text.trim(), x: rounded(x + width / 2 + (spaces * size) / 8), y, size, colour };
  });
}

export function widest(labels: (Label | undefined)[]): number {
  return Math.max(0, ...labels.map((label) => label?.width ?? 0));
}

export function tallest(labels: (Label | undefined)[]): number {
  return Math.max(0, ...labels.map((label) => label?.height ?? 0));
}
