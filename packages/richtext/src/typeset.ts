import { LRUCache } from 'lru-cache';
import type { Macros, Typeset, TypesetResult } from './document.ts';
import { layOut } from './layout/mathjax.ts';
import { piecesOf } from './layout/pieces.ts';
import { speak } from './speech/speak.ts';
import { createMacroTable } from './tex/expand-macros.ts';
import { prepareTex } from './tex/prepare-tex.ts';
import { Refusal } from './tex/refusal.ts';

const CACHED_CHARACTERS = 300_000;

// Keyed by the TeX once its macros are expanded, so every typesetter can share it.
const cache = new LRUCache<string, TypesetResult>({
  maxSize: CACHED_CHARACTERS,
  sizeCalculation: (_result, key) => key.length,
});

export function createTypesetter({ macros }: { macros?: Macros } = {}): Typeset {
  const table = createMacroTable(macros);
  return (source, { display = false } = {}) => {
    try {
      return typesetPrepared(prepareTex(source, table), display);
    } catch (error) {
      // MathJax also throws plain errors on some malformed input, and one formula must not fail its whole page.
      return { ok: false, error: error instanceof Refusal ? error.message : 'La formule ne peut pas être composée.' };
    }
  };
}

function typesetPrepared(tex: string, display: boolean): TypesetResult {
  const key = `${display ? 'display' : 'text'} ${tex}`;
  let result = cache.get(key);
  if (!result) {
    const root = layOut(tex, display);
    const { pieces, glyphs } = piecesOf(root, display);
    result = { ok: true, formula: { pieces, speech: speak(root.node) }, glyphs };
    cache.set(key, result);
  }
  return result;
}
