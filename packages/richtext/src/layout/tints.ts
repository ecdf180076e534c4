import type { Tint } from '../document.ts';
import { Refusal } from '../tex/refusal.ts';

const NAMES: [Tint | undefined, string[]][] = [
  [undefined, ['black', 'noir']],
  ['blue', ['blue', 'bleu', 'cyan']],
  ['red', ['red', 'rouge']],
  ['green', ['green', 'vert', 'teal']],
  ['orange', ['orange', 'brown']],
  ['purple', ['purple', 'violet', 'magenta']],
  ['grey', ['gray', 'grey', 'gris']],
];

/** Black stands for the text's own colour, which is light on a dark page. */
export function tintOf(colour: string): Tint | undefined {
  const entry = NAMES.find(([, names]) => names.includes(colour));
  if (!entry)
    throw new Refusal(`La couleur ${colour} est inconnue : choisis blue, red, green, orange, purple ou gray.`);
  return entry[0];
}
