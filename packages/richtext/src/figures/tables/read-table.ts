import { keyword as fold } from '../../markdown/keyword.ts';
import type { Label, Labels } from '../draw/labels.ts';
import { pairs } from '../draw/vectors.ts';
import type { Colour } from '../figure.ts';
import { atLine, refuse } from '../read/fault.ts';
import { type Line, readEach } from '../read/line.ts';
import { valueOf } from '../read/scope.ts';
import { readList, split, splitKeeping } from '../read/split.ts';
import { readStyle } from '../read/style.ts';

const MAX_VALUES = 10;
const MAX_ROWS = 8;

/** What a row holds under one value of the variable. Beside a double bar, there is a limit on each side. */
export type Stop = { isBarred: boolean; value?: Label; before?: Label; after?: Label };

/** What a row holds between two values. An arrow's `slope` is 1, 0 or -1. */
export type Stretch = { type: 'sign'; label: Label } | { type: 'arrow'; slope: number } | { type: 'hatched' };

export type Row = { type: 'sign' | 'variation'; heading: Label; colour: Colour; stops: Stop[]; stretches: Stretch[] };

export type Table = { variable: Label; values: Label[]; rows: Row[] };

type Cells = Pick<Row, 'stops' | 'stretches'>;

const SLOPES = new Map(Object.entries({ monte: 1, '↗': 1, descend: -1, '↘': -1, constante: 0, '→': 0 }));
const MOVES = new RegExp([...SLOPES.keys(), 'hachures'].join('|'), 'gi');

export function readTable([first, ...lines]: Line[], labels: Labels): Table {
  if (!first || lines.length === 0)
    refuse('Un tableau a une ligne de valeurs, puis des lignes « signe » ou « variations ».');
  const table = atLine(first, () => readValues(first, labels));
  const rowReader = (type: Row['type'], readCells: (text: string, labels: Labels) => Cells) => (line: Line) => {
    if (table.rows.length === MAX_ROWS) refuse(`Un tableau compte au plus ${MAX_ROWS} lignes.`);
    const [heading, text] = headed(line.content, type === 'sign' ? 'signe f(x) : + 0 -' : 'variations f : 1 monte 3');
    const cells = readCells(text, labels);
    const [found, expected] = [cells.stretches.length, table.values.length - 1];
    if (found !== expected) {
      refuse(
        `Il faut ${type === 'sign' ? 'un signe' : 'une flèche'} par intervalle, soit ${expected}, et non ${found}.`,
      );
    }
    const { colour } = readStyle(line, labels, type === 'sign' ? 'text' : 'blue');
    table.rows.push({ type, heading: labels.value(heading.replace(/^de /i, '')), colour, ...cells });
  };
  const [signe, variations] = [rowReader('sign', readSigns), rowReader('variation', readVariations)];
  readEach(lines, { signe, signes: signe, variation: variations, variations });
  return table;
}

function headed(text: string, example: string): [heading: string, cells: string] {
  const [heading, cells, extra] = split(text, /:/g);
  return heading && cells && extra === undefined ? [heading, cells] : refuse(`Écris par exemple « ${example} ».`);
}

function readValues(line: Line, labels: Labels): Table {
  const [variable, list] = headed(line.head, 'x : -inf ; 2 ; +inf');
  const values = readList(list);
  if (values.length < 2 || values.length > MAX_VALUES)
    refuse(`Donne de 2 à ${MAX_VALUES} valeurs, séparées par « ; ».`);
  const known = values.map(valueOf).filter((value) => !Number.isNaN(value));
  if (pairs(known).some(([a, b]) => a >= b)) refuse("Les valeurs doivent être dans l'ordre strictement croissant.");
  return { variable: labels.value(variable), values: values.map((value) => labels.value(value)), rows: [] };
}

function readSigns(text: string, labels: Labels): Cells {
  const stops: (Stop | undefined)[] = [undefined];
  const stretches: Stretch[] = [];
  for (const [token] of text.matchAll(/\[\[.*?\]\]|\$[^$]*\$|"[^"]*"|\|\||\p{L}+|[^\s;]/gu)) {
    if (['0', '|', '||', '‖'].includes(token)) {
      if (stops.at(-1)) refuse(`Il manque un signe avant « ${token} ».`);
      stops[stops.length - 1] =
        token === '0' ? { isBarred: false, value: labels.tex('0') } : { isBarred: token !== '|' };
      continue;
    }
    if (fold(token) === 'hachures') stretches.push({ type: 'hatched' });
    else if (/^[+–-]$/.test(token))
      stretches.push({ type: 'sign', label: labels.tex(token === '+' ? '+' : '-', 1.15) });
    else if (/^(\[\[|[$"?])/.test(token)) stretches.push({ type: 'sign', label: labels.value(token) });
    else refuse(`« ${token} » n'a pas de sens ici : écris +, -, 0, |, || ou hachures.`);
    stops.push(undefined);
  }
  return { stops: stops.map((stop) => stop ?? { isBarred: false }), stretches };
}

function readVariations(text: string, labels: Labels): Cells {
  const parts = splitKeeping(text, MOVES).map((part) => part.replace(/^; ?| ?;$/g, ''));
  const cells = parts.filter((_, index) => index % 2 === 0).map((cell) => split(cell, /\|\||‖/g));
  const labelOf = (source?: string) => (source ? labels.value(source) : undefined);
  const stops = cells.map(([before, after], index): Stop => {
    if (after === undefined) return { isBarred: false, value: labelOf(before) };
    if ((index === 0 && before) || (index === cells.length - 1 && after)) {
      refuse("Au bord du tableau, la limite s'écrit entre la double barre et la flèche.");
    }
    return { isBarred: true, before: labelOf(before), after: labelOf(after) };
  });
  const stretches = pairs(cells).map(([left, right], index): Stretch => {
    const move = parts[2 * index + 1] ?? '';
    const slope = SLOPES.get(fold(move));
    if (slope === undefined) return { type: 'hatched' };
    const [from = '', to = ''] = [left.at(-1), right[0]];
    const change = valueOf(to) - valueOf(from);
    if (!Number.isNaN(change) && Math.sign(change) !== slope) refuse(`« ${from} ${move} ${to} » est impossible.`);
    return { type: 'arrow', slope };
  });
  return { stops, stretches };
}
