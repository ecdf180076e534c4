import { differentiate } from '../analysis/differentiate.ts';
import { createPrepare, FUNCTION_NAMES } from '../evaluate.ts';
import { STATISTICS } from '../functions/statistics.ts';
import { call, ClaimError, isCall, letter, lettersOf, nth, substitute, type Call, type Term } from '../term.ts';
import type { Prepare } from '../value.ts';
import { readTerm } from './read-term.ts';
import { rewrite, SHORTHAND_NAMES } from './shorthands.ts';
import { normalise, type Vocabulary } from './translate.ts';

export interface Claim {
  /** With its definitions and shorthands expanded. */
  term: Term;
  /** With only its named values filled in. */
  written: Term;
  /** Knows the sequences that the claim defines. */
  prepare: Prepare;
}

/** How a claim names the stored answer. */
const ANSWER = 'reponse';

const MAX_DEPTH = 200;
const WORDS = [...FUNCTION_NAMES, ...SHORTHAND_NAMES, 'proba', 'verifie', 'equadiff', 'particuliere'];
const DEFINED_NAME = /(?:^|;)\s*(\p{L}[\p{L}\d_]*'?)\s*(\([^()]*\))?\s*(?:=|dans\b|suit\b)/gu;

function vocabularyOf(definitions: string): Vocabulary {
  const functions = new Set(WORDS);
  const names = new Set([ANSWER]);
  for (const [, name = '', parameters] of definitions.matchAll(DEFINED_NAME)) {
    functions.delete(name);
    if (parameters) functions.add(name.replace("'", ''));
    else names.add(name);
  }
  return { functions, names };
}

function nameOf(term: Term): string {
  if (term.kind === 'number' || isCall(term, 'exp', 'acos'))
    throw new ClaimError('un nombre, e ou pi ne se définit pas');
  return term.name;
}

/** The part after `avec`, sorted into random draws, recurrences and plain abbreviations. */
function sortDefinitions(terms: Term[]) {
  const all = terms.map((term) => {
    if (!isCall(term, '=', 'dans'))
      throw new ClaimError('après « avec », écrire « a = … », « f(x) = … » ou « X suit … »');
    const head = nth(term.args, 0);
    const parameters = head.kind === 'call' ? head.args : [];
    return { name: nameOf(head), parameters, body: nth(term.args, 1), isDraw: term.name === 'dans' };
  });
  const sequences = all.filter(({ parameters }) => parameters[0]?.kind === 'number').map(({ name }) => name);
  return {
    draws: all.filter(({ isDraw }) => isDraw),
    recurrences: all.filter(({ name }) => sequences.includes(name)),
    abbreviations: all.filter(({ name, isDraw }) => !isDraw && !sequences.includes(name)),
  };
}

export function readClaim(text: string, answer: Term): Claim {
  const [main = '', ...rest] = normalise(text).split(/\bavec\b/);
  const vocabulary = vocabularyOf(rest.join(';'));
  const defined = readTerm(rest.join(';'), vocabulary);
  const { draws, recurrences, abbreviations } = sortDefinitions(isCall(defined, 'tuple') ? defined.args : [defined]);

  /** The law of a term, over the draws that it depends on, or over all of them. */
  const lawOf = (term: Term, overAll = false): Term =>
    draws.reduceRight<Term>(
      (inner, { name, body }) =>
        overAll || lettersOf(inner).includes(name) ? { ...call('draw', inner, expand(body)), bound: name } : inner,
      term,
    );
  const chanceOf = (event: Term) => call('moyenne', lawOf(event));

  function expandCall({ name, args }: Call): Term {
    if (name === 'proba')
      return args[1] ? call('/', chanceOf(call('et', ...args)), chanceOf(args[1])) : chanceOf(nth(args, 0));
    if (name in STATISTICS && args.length === 1) return call(name, lawOf(nth(args, 0), name === 'compte'));
    return rewrite(name, args);
  }

  function expand(term: Term, depth = 0, parameters: string[] = []): Term {
    if (depth > MAX_DEPTH) throw new ClaimError('définition circulaire, ou suite sans premier terme');
    if (term.kind === 'number' || parameters.includes(term.name)) return term;
    if (term.name === ANSWER) return answer;
    const stem = abbreviations.some(({ name }) => name === term.name) ? term.name : term.name.replace(/'+$/, '');
    const definition = abbreviations.find(({ name }) => name === stem);
    const args = term.kind === 'call' ? term.args.map((arg) => expand(arg, depth + 1, parameters)) : [];
    if (!definition) return term.kind === 'call' ? expandCall({ ...term, args }) : term;

    if (definition.parameters.some(({ kind }) => kind !== 'letter'))
      throw new ClaimError(`${stem} n'a pas de premier terme`);
    const names = definition.parameters.map(nameOf);
    let body = expand(definition.body, depth + 1, names);
    for (let order = stem.length; order < term.name.length; order++) body = differentiate(body, nth(names, 0));
    return substitute(body, Object.fromEntries(names.map((name, index) => [name, args[index]])));
  }

  const rules = recurrences.map(({ name, parameters, body }) => ({
    name,
    index: nth(parameters, 0),
    body: expand(body, 0, parameters.flatMap(lettersOf)),
  }));
  const written = readTerm(main, vocabulary);
  if (isCall(written, 'verifie') !== lettersOf(call('tuple', written, defined)).includes(ANSWER)) {
    throw new ClaimError('« vérifie » et « réponse » vont ensemble');
  }
  const values = lettersOf(written).map((name) => [name, expand(letter(name))] as const);
  return {
    term: expand(written),
    written: substitute(written, Object.fromEntries(values)),
    prepare: createPrepare(rules),
  };
}
