import { fold } from '../text/fold.ts';

const STEM_CHARACTERS = 48;

/** A permanent id that still says what it names. `unique` is a short random word. */
export function newId(name: string, unique: string): string {
  const words =
    fold(name)
      .slice(0, STEM_CHARACTERS)
      .match(/[a-z0-9]+/g) ?? [];
  return [...words, unique].join('-');
}
