import type {
  ConstantNode,
  FunctionNode,
  MathNode,
  OperatorNode,
  ParenthesisNode,
  RelationalNode,
  SymbolNode,
} from 'mathjs';
import { parse } from '../mathjs.ts';
import { call, ClaimError, letter, nth, number, type Term } from '../term.ts';
import { normalise, translate, type Vocabulary } from './translate.ts';

const CONSTANTS: Record<string, Term> = {
  e: call('exp', number(1)),
  pi: call('acos', number(-1)),
  inf: number(Infinity),
};

const OPERATORS: Record<string, string> = {
  add: '+',
  subtract: '-',
  multiply: '*',
  divide: '/',
  pow: '^',
  unaryMinus: 'negate',
  factorial: 'factorielle',
  equal: '=',
  unequal: '!=',
  smaller: '<',
  smallerEq: '<=',
  larger: '>',
  largerEq: '>=',
  and: 'et',
  or: 'ou',
  to: 'dans',
  mod: 'union',
  dotMultiply: 'inter',
  dotDivide: 'without',
};

function operation(mathjsName: string, args: Term[]): Term {
  if (mathjsName === 'unaryPlus') return nth(args, 0);
  if (mathjsName === 'pow' && args[0] === CONSTANTS.e) return call('exp', nth(args, 1));
  return call(OPERATORS[mathjsName] ?? mathjsName, ...args);
}

function toTerm(node: MathNode): Term {
  switch (node.type) {
    case 'ConstantNode':
      return number((node as ConstantNode).value);
    case 'ParenthesisNode':
      return toTerm((node as ParenthesisNode).content);
    case 'SymbolNode': {
      const { name } = node as SymbolNode;
      return CONSTANTS[name] ?? letter(name.replaceAll('$', "'"));
    }
    case 'OperatorNode':
      return operation((node as OperatorNode).fn, (node as OperatorNode).args.map(toTerm));
    case 'RelationalNode': {
      const { conditionals, params } = node as RelationalNode;
      const links = conditionals.map((name, index) => operation(name, params.slice(index, index + 2).map(toTerm)));
      return call('et', ...links);
    }
    case 'FunctionNode': {
      const { fn, args } = node as FunctionNode;
      if (fn.name === 'tuple' && args.length === 1) return toTerm(nth(args, 0));
      return call(fn.name.replaceAll('$', "'"), ...args.map(toTerm));
    }
    default:
      throw new SyntaxError(node.type);
  }
}

export function readTerm(text: string, vocabulary: Vocabulary): Term {
  try {
    return toTerm(parse(translate(normalise(text), vocabulary)));
  } catch (error) {
    throw error instanceof SyntaxError ? new ClaimError(`« ${text.trim()} » est illisible`) : error;
  }
}
