import { TEXT_COMMANDS } from './allowed.ts';
import { readEnvironment } from './check-tokens.ts';
import { readArgument, readOption } from './tokens.ts';

const SMALL_SPACES = new Set([' ', '~', '\\,', '\\:', '\\;', '\\ ']);
const SIZED_DELIMITER = /^\\(left|right|middle|[bB]igg?[lr]?)$/;
const LENGTH = /^ ?-?[\d.,]+ ?[a-z]{2} ?$/;

type Opener = { token: string; separated: boolean };

/** TeX reads `2,5` as a list and `]-1;0[` or `|-3|` as a subtraction. This gives them their French meaning. */
export function applyFrenchSpacing(tokens: string[]): string[] {
  const result: string[] = [];
  const openers: Opener[] = [];
  let isInAbsoluteValue = false;
  for (let index = 0; index < tokens.length; index++) {
    const token = tokens[index] ?? '';
    const end = verbatimEnd(tokens, index);
    if (end > index) {
      result.push(...tokens.slice(index, end));
      index = end - 1;
    } else if (token === ',' && isInNumber(tokens[index - 1]) && isInNumber(tokens[index + 1])) {
      result.push('{,}');
    } else if (token === '[' || token === ']') {
      result.push(classifyBracket(token, openers));
    } else if (token === '|') {
      isInAbsoluteValue = !isInAbsoluteValue;
      const precedesSign = /^ ?[-+]/.test(tokens.slice(index + 1, index + 3).join(''));
      result.push(isInAbsoluteValue && precedesSign ? '\\mathopen{|}' : token);
    } else if (token === ';') {
      while (SMALL_SPACES.has(result.at(-1) ?? '')) result.pop();
      while (SMALL_SPACES.has(tokens[index + 1] ?? '')) index++;
      result.push('\\:;\\mkern1mu ');
      follow(token, openers);
    } else {
      result.push(token);
      follow(token, openers);
    }
  }
  return result;
}

function isInNumber(token = ''): boolean {
  return (token >= '0' && token <= '9') || token === '\\caret';
}

/** The end of what starts at `index` and is not maths (words, lengths, columns), or `index` if it is maths. */
function verbatimEnd(tokens: string[], index: number): number {
  const token = tokens[index] ?? '';
  const next = index + 1;
  if (token.length === 1) return index;
  if (TEXT_COMMANDS.has(token) || token === '\\hspace' || SIZED_DELIMITER.test(token)) {
    return readArgument(tokens, next, token).end;
  }
  if (token === '\\begin') return readEnvironment(tokens, next).end;
  const option = readOption(tokens, tokens[next] === ' ' ? next + 1 : next);
  if (token === '\\rule') return readArgument(tokens, readArgument(tokens, option?.end ?? next, token).end, token).end;
  if (option && (token === '\\sqrt' || token.startsWith('\\x'))) return option.end;
  return option && token === '\\\\' && LENGTH.test(option.tokens.join('')) ? option.end : index;
}

function follow(token: string, openers: Opener[]): void {
  const innermost = openers.at(-1);
  if (token === '(' || token === '{') openers.push({ token, separated: false });
  else if (token === ')' || token === '}') openers.pop();
  else if (innermost && (token === ';' || token === ',')) innermost.separated = true;
}

/** Whichever way it faces, a bracket closes an interval whose two bounds have been read. */
function classifyBracket(token: string, openers: Opener[]): string {
  const innermost = openers.at(-1);
  const closes = innermost?.token === ']' || (innermost?.token === '[' && (innermost.separated || token === ']'));
  if (closes) openers.pop();
  else openers.push({ token, separated: false });
  return closes ? `\\mathclose{${token}}` : `\\mathopen{${token}}`;
}
