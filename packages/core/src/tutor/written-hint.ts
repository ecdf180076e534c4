import type { Standing } from './situation.ts';

const NO_HINT =
  'Note ce que l’énoncé te donne et ce qu’il te demande. Si tu bloques encore, lis la correction une étape à la fois.';

/** What stands in for a reply that the guard stopped: the first hint not yet read, or else the last one. */
export function writtenHint({ hints, hintsShown }: Standing): string {
  return hints[hintsShown] ?? hints.at(-1) ?? NO_HINT;
}
