import type { Label } from './draw/labels.ts';
import { formatNumber, formatPi } from './draw/numbers.ts';
import type { Readout } from './figure.ts';
import type { Context } from './read/context.ts';
import { atLine, refuse } from './read/fault.ts';
import type { Line } from './read/line.ts';
import { readTree } from './read/notation.ts';
import { readRange, span } from './read/ranges.ts';
import { expectForm } from './read/split.ts';

const MAX_POSITIONS = 41;
const MAX_READOUTS = 2;

export type Parameter = { name: string; values: number[]; start: number; readout: Readout };

export function readParameter(line: Line, { scope, labels }: Context): Parameter {
  const [letter, bounds] = expectForm(line.content, /^(\S+) (de .+)$/i, 'curseur a de 0 à 5, pas 0,5');
  const tree = readTree(letter);
  if (tree.type !== 'variable') refuse(`« ${letter} » ne peut pas nommer un curseur : choisis une autre lettre.`);
  const range = readRange(bounds, scope);
  const [stepText, startText] = [line.value('pas'), line.value('depart')];
  const step = stepText === undefined ? span(range) / 20 : scope.positive(stepText);
  const count = Math.floor(span(range) / step + 1e-6) + 1;
  if (count < 2 || count > MAX_POSITIONS) refuse(`Un curseur a de 2 à ${MAX_POSITIONS} positions : change son pas.`);
  // Without rounding, a slider that passes through 0 could stop at 1e-17 instead.
  const values = Array.from({ length: count }, (_, index) => Number((range.min + index * step).toFixed(12)));
  const start =
    startText === undefined ? Math.floor(count / 2) : Math.round((scope.number(startText) - range.min) / step);
  if (start < 0 || start >= count) refuse('Le départ du curseur doit être entre ses bornes.');
  const inPi = /pi|π/.test(stepText ?? '');
  const texts = values.map((value) => (inPi && formatPi(value) ? `= ${formatPi(value)}` : statement(value, 3)));
  return { name: tree.name, values, start: Math.abs(start), readout: readoutOf(labels.value(letter), texts) };
}

/** Call it after the layout, which defines the functions in each context. */
export function readReadouts(lines: Line[], contexts: Context[], { labels, scope }: Context): Readout[] {
  return lines.map((line, index) =>
    atLine(line, () => {
      if (index === MAX_READOUTS) refuse(`Un curseur affiche au plus ${MAX_READOUTS} valeurs.`);
      const decimals = scope.count(line.value('arrondi') ?? '2', 6, 0);
      const values = contexts.map((context) => statement(context.scope.expression(line.content, [])({}), decimals));
      const title = line.label() ?? (/int[ée]grale/.test(line.content) ? '"intégrale"' : line.content);
      return readoutOf(labels.value(title), values);
    }),
  );
}

/** French notation keeps `=` for exact values. */
function statement(value: number, decimals: number): string {
  if (!Number.isFinite(value)) return 'n’existe pas';
  const isExact = Math.abs(value - Number(value.toFixed(decimals))) < 1e-7;
  return `${isExact ? '=' : '≈'} ${formatNumber(value, decimals)}`;
}

function readoutOf({ runs, speech }: Label, values: string[]): Readout {
  const label = runs.map((run) => (run.type === 'formula' ? run.formula : run.type === 'text' ? run.text : run.name));
  return { label, speech, values };
}
