export interface Call {
  kind: 'call';
  name: string;
  args: Term[];
  /** The letter that the call binds in its first argument, as an integral binds x. */
  bound?: string;
}

export type Term = { kind: 'number'; value: number } | { kind: 'letter'; name: string } | Call;

/** A claim or an answer that the oracle cannot work out. The message is for the author. */
export class ClaimError extends Error {}

export const number = (value: number): Term => ({ kind: 'number', value });
export const letter = (name: string): Term => ({ kind: 'letter', name });
export const call = (name: string, ...args: Term[]): Call => ({ kind: 'call', name, args });

export function isCall<Name extends string>(term: Term, ...names: Name[]): term is Call & { name: Name } {
  return term.kind === 'call' && names.some((name) => name === term.name);
}

export function nth<Item>(args: readonly Item[], index: number): Item {
  const argument = args[index];
  if (argument === undefined) throw new ClaimError('il manque un argument ou un élément');
  return argument;
}

export function subterms(term: Term): Term[] {
  return term.kind === 'call' ? [term, ...term.args.flatMap(subterms)] : [term];
}

/** The free letters, in alphabetical order. */
export function lettersOf(term: Term): string[] {
  if (term.kind !== 'call') return term.kind === 'letter' ? [term.name] : [];
  // Every letter of a system, or of the equation of a line, a plane or a circle, is its own.
  if (['systeme', 'droite', 'plan', 'centre', 'rayon'].includes(term.name) && term.args.some((arg) => isCall(arg, '=')))
    return [];
  const letters = term.args.flatMap((arg, index) => lettersOf(arg).filter((name) => index > 0 || name !== term.bound));
  return [...new Set(letters)].sort();
}

export function variableOf(term: Term, usual = ['x', 't', 'k', 'n']): string {
  const letters = lettersOf(term);
  const variable = usual.find((name) => letters.includes(name));
  if (!variable && letters.length > 1) throw new ClaimError(`quelle est la variable : ${letters.join(', ')} ?`);
  return variable ?? letters[0] ?? 'x';
}

export function substitute(term: Term, values: Record<string, Term | undefined>): Term {
  if (term.kind !== 'call') return term.kind === 'letter' ? (values[term.name] ?? term) : term;
  const inside = term.bound ? { ...values, [term.bound]: undefined } : values;
  return { ...term, args: term.args.map((arg, index) => substitute(arg, index === 0 ? inside : values)) };
}

/** Left side minus right side. */
export function residualOf(equation: Term): Term {
  if (!isCall(equation, '=')) throw new ClaimError('une équation est attendue');
  return call('-', ...equation.args);
}
