import { type ReadErrorCode, ReadFailure } from './errors.ts';
import type { Token } from './tokens.ts';

const MAX_DEPTH = 40;

/** What a recursive-descent parser needs to go through its tokens. */
export class Cursor {
  private readonly tokens: Token[];
  private readonly end: Token;
  private index = 0;
  private depth = 0;

  constructor(tokens: Token[], textLength: number) {
    this.tokens = tokens;
    this.end = { kind: 'end', text: '', position: textLength, afterSpace: false };
  }

  protected get next(): Token {
    return this.tokens[this.index] ?? this.end;
  }

  protected get previous(): Token | undefined {
    return this.tokens[this.index - 1];
  }

  protected advance(): Token {
    return this.tokens[this.index++] ?? this.end;
  }

  protected sees(symbol: string): boolean {
    const { kind, text } = this.next;
    return kind === 'symbol' && text === symbol;
  }

  protected take(symbol: string): boolean {
    const found = this.sees(symbol);
    if (found) this.index++;
    return found;
  }

  protected expect(symbol: string): void {
    if (!this.take(symbol)) throw this.failure(this.next.kind === 'end' ? 'unclosedBracket' : 'unexpectedSymbol');
  }

  protected deeper<T>(read: () => T): T {
    if (++this.depth > MAX_DEPTH) throw this.failure('tooDeep');
    const inside = read();
    this.depth--;
    return inside;
  }

  protected failure(code: ReadErrorCode, token = this.next): ReadFailure {
    return new ReadFailure(code, token.position, token.text);
  }
}
