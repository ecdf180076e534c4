import { Cursor } from '../read/cursor.ts';
import { add, call, divide, fromFloat, literal, multiply, negate, power, subtract, variable } from '../tree/build.ts';
import type { Comparator, Tree } from '../tree/tree.ts';

export const ASSIGNMENT = '=';

const COMPARATORS: Record<string, Comparator> = { '==': '=', '!=': '≠', '<': '<', '<=': '≤', '>': '>', '>=': '≥' };
const OPERATIONS: Record<string, (left: Tree, right: Tree) => Tree> = {
  '+': add,
  '-': subtract,
  '*': multiply,
  '/': divide,
  '**': power,
  '//': (left, right) => call('floor', divide(left, right)),
  '%': (left, right) => call('%', left, right),
};
const MODULES = ['math', 'random', 'numpy', 'np'];

/** Python's grammar, onto the maths tree. Whatever maths has no node for is a call: `L[i]` is `[]`(L ; i). */
export class PythonParser extends Cursor {
  parse(): Tree {
    const statement = this.statement();
    const { kind } = this.next;
    if (kind !== 'end') throw this.failure(kind === 'symbol' ? 'unexpectedSymbol' : 'missingOperator');
    return statement;
  }

  private statement(): Tree {
    if (this.take('return')) return call('return', this.values());
    const target = this.values();
    if (this.take('=')) return call(ASSIGNMENT, target, this.values());
    const operation = Object.entries(OPERATIONS).find(([symbol]) => this.take(`${symbol}=`))?.[1];
    return operation ? call(ASSIGNMENT, target, operation(target, this.values())) : target;
  }

  private values(): Tree {
    const items = this.items();
    return items.length === 1 ? items[0] : { type: 'tuple', items };
  }

  private items(): [Tree, ...Tree[]] {
    const items: [Tree, ...Tree[]] = [this.comprehension()];
    while (this.take(',')) items.push(this.expression());
    return items;
  }

  private comprehension(): Tree {
    const element = this.expression();
    if (!this.take('for')) return element;
    const letter = this.atom();
    this.expect('in');
    const source = this.expression();
    return call('for', letter, source, element, ...(this.take('if') ? [this.expression()] : []));
  }

  private expression(): Tree {
    return this.deeper(() => {
      let left = this.conjunction();
      while (this.take('or')) left = { type: 'or', left, right: this.conjunction() };
      return left;
    });
  }

  private conjunction(): Tree {
    let left = this.comparison();
    while (this.take('and')) left = { type: 'and', left, right: this.comparison() };
    return left;
  }

  private comparison(): Tree {
    if (this.take('not'))
      return call(
        'not',
        this.deeper(() => this.comparison()),
      );
    const first = this.sum();
    if (this.take('in')) return call('in', first, this.sum());
    if (this.take('not')) {
      this.expect('in');
      return call('not', call('in', first, this.sum()));
    }
    const items = [first];
    const comparators: Comparator[] = [];
    for (;;) {
      const comparator = Object.entries(COMPARATORS).find(([symbol]) => this.take(symbol))?.[1];
      if (!comparator) return comparators.length ? { type: 'compare', items, comparators } : first;
      comparators.push(comparator);
      items.push(this.sum());
    }
  }

  private sum(): Tree {
    return this.chain(['+', '-'], () => this.chain(['*', '/', '//', '%'], () => this.factor()));
  }

  private chain(symbols: string[], operand: () => Tree): Tree {
    let left = operand();
    for (;;) {
      const operation = OPERATIONS[symbols.find((symbol) => this.take(symbol)) ?? ''];
      if (!operation) return left;
      left = operation(left, operand());
    }
  }

  private factor(): Tree {
    const rest = (): Tree => this.deeper(() => this.factor());
    if (this.take('-')) return negate(rest());
    if (this.take('+')) return rest();
    const base = this.suffixed();
    return this.take('**') ? power(base, rest()) : base;
  }

  private suffixed(): Tree {
    let tree = this.atom();
    for (;;) {
      if (this.sees('(')) {
        if (tree.type !== 'variable') throw this.failure('missingOperator');
        tree = call(tree.name, ...this.enclosed('(', ')'));
      } else if (this.take('[')) {
        tree = this.indexed(tree);
      } else if (this.take('.')) {
        const { text } = this.advance();
        const isModule: boolean = tree.type === 'variable' && MODULES.includes(tree.name);
        tree = isModule ? variable(text) : call(`.${text}`, tree, ...this.enclosed('(', ')'));
      } else {
        return tree;
      }
    }
  }

  private indexed(list: Tree): Tree {
    const bounds = [this.sees(':') ? literal('0') : this.expression()];
    if (this.take(':')) bounds.push(this.sees(']') ? variable('None') : this.expression());
    this.expect(']');
    return call('[]', list, ...bounds);
  }

  private atom(): Tree {
    if (this.sees('[')) return call('list', ...this.enclosed('[', ']'));
    if (this.take('(')) {
      const inside = this.values();
      this.expect(')');
      return inside;
    }
    const token = this.advance();
    if (token.kind === 'name') return variable(token.text);
    if (token.kind !== 'number') throw this.failure('missingOperand', token);
    const [mantissa = '', exponent] = token.text.split('e');
    const number = literal(mantissa.replace(/^\./, '0.').replace(/\.$/, ''));
    return exponent ? multiply(number, power(literal('10'), fromFloat(Number(exponent)))) : number;
  }

  private enclosed(opener: string, closer: string): Tree[] {
    this.expect(opener);
    const items = this.sees(closer) ? [] : this.items();
    this.expect(closer);
    return items;
  }
}
