import { BLANK } from '../blanks.ts';
import { Refusal } from './refusal.ts';

const TOKEN = new RegExp(String.raw`\\[a-zA-Z]+|\\.|${BLANK.source}|.`, 'gu');

/** Commands, blanks and single characters. White space becomes one space. */
export function tokenise(tex: string): string[] {
  return tex.replace(/\s+/g, ' ').match(TOKEN) ?? [];
}

function isWordCommand(token: string): boolean {
  return /^\\[a-zA-Z]+$/.test(token);
}

export function joinTokens(tokens: string[]): string {
  let tex = '';
  let previous = '';
  for (const token of tokens) {
    tex += previous.length > 1 && /^[a-zA-Z]/.test(token) && isWordCommand(previous) ? ` ${token}` : token;
    previous = token;
  }
  return tex;
}

/** `end` is the index just past the argument. */
export type Argument = { tokens: string[]; end: number };

/** Reads a braced group, or else one token. */
export function readArgument(tokens: string[], from: number, command: string): Argument {
  const start = tokens[from] === ' ' ? from + 1 : from;
  const first = tokens[start];
  if (first === undefined || first === '}') throw new Refusal(`Il manque un argument à ${command}.`);
  if (first !== '{') return { tokens: [first], end: start + 1 };
  let depth = 0;
  for (let index = start; index < tokens.length; index++) {
    if (tokens[index] === '{') depth++;
    if (tokens[index] === '}' && --depth === 0) return { tokens: tokens.slice(start + 1, index), end: index + 1 };
  }
  throw new Refusal('Il manque une accolade fermante.');
}

/** Reads `[…]` if it starts exactly at `from`. */
export function readOption(tokens: string[], from: number): Argument | undefined {
  const close = tokens[from] === '[' ? tokens.indexOf(']', from) : -1;
  return close < 0 ? undefined : { tokens: tokens.slice(from + 1, close), end: close + 1 };
}
