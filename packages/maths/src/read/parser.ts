import { toText } from '../print/to-text.ts';
import { call, divide, INFINITY, literal, multiply, power, variable } from '../tree/build.ts';
import { holdsBar, isExpression } from '../tree/shapes.ts';
import type { Comparator, Connective, Tree } from '../tree/tree.ts';
import { ungroup } from '../tree/walk.ts';
import { Cursor } from './cursor.ts';
import type { Token } from './tokens.ts';

const COMPARATORS: readonly Comparator[] = ['=', '≠', '≈', '<', '≤', '>', '≥'];

/** Recursive descent. The methods go from the loosest operator to the tightest. */
export class Parser extends Cursor {
  private readonly sequences: readonly string[];
  /** `|` and `[` can open or close. This is the one that would close, here. */
  private closer = '';

  constructor(tokens: Token[], length: number, sequences: readonly string[]) {
    super(tokens, length);
    this.sequences = sequences;
  }

  parse(): Tree {
    const items = this.items();
    if (this.next.kind !== 'end') throw this.failure('unexpectedSymbol');
    return items.length === 1 ? items[0] : { type: 'list', items };
  }

  private items(): [Tree, ...Tree[]] {
    const items: [Tree, ...Tree[]] = [this.disjunction()];
    while (this.take(';')) items.push(this.disjunction());
    return items;
  }

  private disjunction(): Tree {
    let left = this.conjunction();
    while (this.take('ou')) left = { type: 'or', left, right: this.conjunction() };
    return left;
  }

  private conjunction(): Tree {
    let left = this.comparison();
    while (this.take('et')) left = { type: 'and', left, right: this.comparison() };
    return left;
  }

  private comparison(): Tree {
    const first = this.union();
    if (this.take('∈')) return { type: 'member', left: first, right: this.union() };
    const items = [first];
    const comparators: Comparator[] = [];
    for (;;) {
      const comparator = COMPARATORS.find((symbol) => this.take(symbol));
      if (!comparator) return comparators.length ? { type: 'compare', items, comparators } : first;
      comparators.push(comparator);
      items.push(this.union());
    }
  }

  private union(): Tree {
    let left = this.intersection();
    while (this.sees('∪') || this.sees('\\')) {
      const type: Connective['type'] = this.advance().text === '∪' ? 'union' : 'without';
      const right = this.intersection();
      // « ℝ privé de 1 » leaves out the braces.
      const isElement = type === 'without' && isExpression(right);
      left = { type, left, right: isElement ? { type: 'set', items: [right] } : right };
    }
    return left;
  }

  private intersection(): Tree {
    let left = this.sum();
    while (this.take('∩')) left = { type: 'intersection', left, right: this.sum() };
    return left;
  }

  private sum(): Tree {
    let left = this.signed(() => this.product());
    while (this.sees('+') || this.sees('-')) {
      const minus = left.type === 'reals' || left.type === 'interval' ? 'without' : 'subtract';
      const type = this.advance().text === '+' ? 'add' : minus;
      left = { type, left, right: this.signed(() => this.product()) };
    }
    return left;
  }

  private signed(operand: () => Tree): Tree {
    if (!this.sees('-') && !this.sees('+')) return operand();
    const type = this.advance().text === '-' ? 'negate' : 'plus';
    return { type, operand: this.nested(this.closer, () => this.signed(operand)) };
  }

  /** Left to right, whether or not the sign is written: `1/2x` is half of x, as on a calculator. */
  private product(): Tree {
    let left = this.factor();
    for (;;) {
      if (this.take('×')) left = { type: 'multiply', left, right: this.signedFactor() };
      else if (this.take('/')) left = over(left, this.signedFactor());
      else if (this.take('÷')) left = divide(ungroup(left), this.divisor());
      else if (this.startsFactor()) left = multiply(left, this.factor());
      else return left;
    }
  }

  /** `2/3 ÷ 5/7` divides by the whole fraction. */
  private divisor(): Tree {
    const numerator = this.signedFactor();
    return this.take('/') ? over(numerator, this.signedFactor()) : ungroup(numerator);
  }

  private startsFactor(): boolean {
    const { kind, text } = this.next;
    if (kind === 'number' && this.previous?.kind === 'number') throw this.failure('missingOperator');
    if (kind === 'symbol') return text === '(' || ((text === '|' || text === '[') && text !== this.closer);
    return kind !== 'end' && kind !== 'reals';
  }

  private signedFactor(): Tree {
    return this.signed(() => this.factor());
  }

  private factor(): Tree {
    let operand = this.atom();
    for (;;) {
      if (this.take('!')) operand = { type: 'factorial', operand };
      else if (this.take('%')) operand = { type: 'percent', operand };
      else if (this.take("'")) operand = { type: 'derivative', operand: ungroup(operand) };
      else return this.take('^') ? power(operand, this.exponent()) : operand;
    }
  }

  private exponent(): Tree {
    if (this.take('{')) return this.enclosed('}', () => this.sum());
    return ungroup(this.nested(this.closer, () => this.signedFactor()));
  }

  private atom(): Tree {
    const token = this.advance();
    const { kind, text } = token;
    if (kind === 'number') return literal(text);
    if (kind === 'name') return this.named(text);
    if (kind === 'constant') return { type: 'constant', name: text === 'e' ? 'e' : 'pi' };
    if (kind === 'function') return this.nested(this.closer, () => this.application(text));
    if (kind === 'reals') return realsOf(text);
    if (text === '(') return this.bracketed();
    if (text === '[' || text === ']') return this.squareBracketed(text);
    if (text === '{') return { type: 'set', items: this.enclosed('}', () => (this.sees('}') ? [] : this.items())) };
    if (text === '|') return this.enclosed('|', () => call('abs', this.sum()));
    if (text === '∞') return INFINITY;
    if (text === '∅') return { type: 'set', items: [] };
    throw this.failure('missingOperand', token);
  }

  private bracketed(): Tree {
    const items = this.enclosed(')', () => this.items());
    return items.length === 1 ? { type: 'group', operand: items[0] } : { type: 'tuple', items };
  }

  /** An interval, or the outer brackets of `2[(x-1)² - 4]`. */
  private squareBracketed(opener: string): Tree {
    const left = this.nested('', () => this.sum());
    if (opener === '[' && this.take(']')) return { type: 'group', operand: left };
    this.expect(';');
    const right = this.nested('[', () => this.sum());
    const rightClosed = this.take(']');
    if (!rightClosed) this.expect('[');
    return { type: 'interval', left, right, leftClosed: opener === '[', rightClosed };
  }

  private named(letter: string): Tree {
    const index = this.subscript(letter);
    let name = letter;
    if (index)
      name +=
        index.type === 'number' || index.type === 'variable'
          ? `_${toText(index)}`
          : `_(${toText(index).replace(/ /g, '')})`;
    while (this.take("'")) name += "'";
    return variable(name);
  }

  private subscript(letter: string): Tree | undefined {
    const { kind, text, afterSpace } = this.next;
    const isTerm = this.sequences.includes(letter) && (text === '(' || text === 'n');
    const isNumbered = kind === 'number' && !afterSpace && !text.includes('.');
    if (!isTerm && !isNumbered && !this.take('_')) return undefined;
    if (this.take('{')) return this.enclosed('}', () => this.sum());
    return this.next.kind === 'name' ? variable(this.advance().text) : ungroup(this.atom());
  }

  private application(name: string): Tree {
    // cos²(x) is (cos x)².
    const exponent = this.take('^') ? ungroup(this.atom()) : undefined;
    const items = this.take('(') ? this.enclosed(')', () => this.items()) : [this.bareArgument(name)];
    return exponent ? power(call(name, ...items), exponent) : call(name, ...items);
  }

  /** `sin 2x` takes all of `2x`, up to a space or another function. A root takes one factor: `√2x` is x√2. */
  private bareArgument(name: string): Tree {
    return this.signed(() => {
      let argument = ungroup(this.factor());
      while (name !== 'sqrt' && !this.next.afterSpace && ['name', 'constant'].includes(this.next.kind)) {
        argument = multiply(argument, this.factor());
      }
      return argument;
    });
  }

  private enclosed<T>(closer: string, read: () => T): T {
    const inside = this.nested(closer, read);
    this.expect(closer);
    return inside;
  }

  private nested<T>(closer: string, read: () => T): T {
    const outer = this.closer;
    this.closer = closer;
    const inside = this.deeper(read);
    this.closer = outer;
    return inside;
  }
}

/** `2x/3` is one fraction, but `1/2 × 3/4` is two. */
function over(numerator: Tree, denominator: Tree): Tree {
  if (numerator.type === 'multiply' && holdsBar(numerator.left))
    return { ...numerator, right: over(numerator.right, denominator) };
  return divide(ungroup(numerator), ungroup(denominator));
}

function realsOf(typed: string): Tree {
  const starred = /[*×]/.test(typed);
  if (/[+⁺₊]/.test(typed)) return { type: 'reals', sign: '+', starred };
  return /[-−⁻₋]/.test(typed) ? { type: 'reals', sign: '-', starred } : { type: 'reals', starred };
}
