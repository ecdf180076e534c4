import { toTex } from '@cahier/maths/print/to-tex';
import { readMaths } from '@cahier/maths/read/read-maths';
import type { Vocabulary } from '@cahier/maths/read/tokens';
import type { Tree } from '@cahier/maths/tree/tree';
import { ungroup } from '@cahier/maths/tree/walk';
import { refuse } from './fault.ts';

/** The reader would take `acos(a)` for the product a × cos(a), and draw a wrong figure. */
const INVERSE_TRIGONOMETRIC_CALL = /\ba(?:rc)?(?:cos|sin|tan)(?=\()/;

export function readTree(text: string, vocabulary?: Vocabulary): Tree {
  const inverseName = INVERSE_TRIGONOMETRIC_CALL.exec(text)?.[0];
  if (inverseName)
    refuse(`La fonction « ${inverseName} » n'existe pas dans une figure. Un produit s'écrit « a cos(x) ».`);
  const reading = readMaths(text, vocabulary);
  if (reading.ok) return reading.tree;
  if (reading.error.code === 'empty') refuse('Il manque une valeur.');
  const place = reading.error.text ? `à partir de « ${reading.error.text} »` : 'à la fin';
  return refuse(`« ${text} » est illisible ${place}. Un texte s'écrit entre guillemets, du TeX entre « $ ».`);
}

/** Drills put brackets round negative numbers and fractions, which a cell does not need. */
export function valueTex(text: string): string {
  // The reader takes `f'(x)` for a product, and would space it as one.
  return /^[a-zA-Z]'*\([a-z]\)$/.test(text) ? text : toTex(ungroup(readTree(text)));
}

/** The TeX of a letter with an index or primes, such as `A`, `R1`, `u_n` or `B'`. */
export function nameTex(text: string): string | undefined {
  const [, letter, digits, index = digits, primes] =
    /^([A-Za-zΩ])(?:(\d+)|_[({]?([\w+-]+)[)}]?)?('*)$/.exec(text) ?? [];
  return letter && `${letter === 'Ω' ? '\\Omega' : letter}${index ? `_{${index}}` : ''}${primes}`;
}
