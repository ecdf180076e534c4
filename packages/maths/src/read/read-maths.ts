import type { Tree } from '../tree/tree.ts';
import { type ReadError, ReadFailure } from './errors.ts';
import { Parser } from './parser.ts';
import { tokenize, type Vocabulary } from './tokens.ts';

export const MAX_LENGTH = 1000;
/** Bounds the size of the tree, and so the depth of everything that walks it. */
const MAX_TOKENS = 500;

export type Reading = { ok: true; tree: Tree } | { ok: false; error: ReadError };

/** The one reader of typed maths. It never throws on bad input. */
export function readMaths(text: string, vocabulary: Vocabulary = {}): Reading {
  try {
    if (text.length > MAX_LENGTH) throw new ReadFailure('tooLong', MAX_LENGTH);
    const tokens = tokenize(text, vocabulary);
    if (tokens.length === 0) throw new ReadFailure('empty', 0);
    const excess = tokens[MAX_TOKENS];
    if (excess) throw new ReadFailure('tooLong', excess.position);
    return { ok: true, tree: new Parser(tokens, text.length, vocabulary.sequences ?? []).parse() };
  } catch (failure) {
    if (failure instanceof ReadFailure) return { ok: false, error: failure.error };
    throw failure;
  }
}
