import { isDeepStrictEqual } from 'node:util';
import { isCall, nth, type Term } from '../term.ts';

function isLiteral(term: Term): boolean {
  return term.kind !== 'call' || (isCall(term, 'negate', 'tuple', 'set', 'interval') && term.args.every(isLiteral));
}

/** True for a bare value, for the answer itself, and for either in a wrapper that computes nothing. */
export function restates(claim: Term, answer: Term): boolean {
  if (isLiteral(claim) || isDeepStrictEqual(claim, answer)) return true;
  if (!isCall(claim, 'solutions', 'verifie', 'droite', 'plan')) return false;
  const inner = nth(claim.args, 0);
  return isDeepStrictEqual(inner, answer) || (isCall(inner, '=') && inner.args.every((side) => restates(side, answer)));
}
