import type { Label, Labels } from '../draw/labels.ts';
import { DOWN, LEFT, RIGHT, UP, type Vec } from '../draw/vectors.ts';
import type { Colour } from '../figure.ts';
import type { Line } from './line.ts';

/** `side` is where the author wants the label. */
export type Style = { colour: Colour; dashed: boolean; label?: Label; side?: Vec };

const COLOURS: Record<string, Colour> = {
  bleu: 'blue',
  rouge: 'red',
  vert: 'green',
  orange: 'orange',
  violet: 'purple',
  gris: 'grey',
  noir: 'text',
};

const SIDES: Record<string, Vec> = { dessus: UP, dessous: DOWN, gauche: LEFT, droite: RIGHT };

const SERIES_COLOURS: Colour[] = ['blue', 'red', 'green', 'orange', 'purple', 'grey'];

export function seriesColour(index: number): Colour {
  return SERIES_COLOURS[index % SERIES_COLOURS.length] ?? 'blue';
}

/** The options that any drawing line accepts. `tex` is the label of a line that gives none. */
export function readStyle(line: Line, labels: Labels, colour: Colour, tex?: string): Style {
  const source = line.label() ?? (tex && `$${tex}$`);
  return {
    colour: chosen(line, COLOURS) ?? colour,
    dashed: line.has('pointilles'),
    label: !line.has('sans nom') && source ? labels.free(source) : undefined,
    side: chosen(line, SIDES),
  };
}

function chosen<T>(line: Line, choices: Record<string, T>): T | undefined {
  return Object.entries(choices).find(([name]) => line.has(name))?.[1];
}

/** For descriptions: `Droite d`, or `Droite` if it has no label. */
export function named(noun: string, { label }: { label?: Label }): string {
  return label ? `${noun} ${label.speech}` : noun;
}
