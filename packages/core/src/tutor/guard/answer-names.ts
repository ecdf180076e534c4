import type { AnswerKind } from '@cahier/maths/answers/spec';
import type { Field } from '../../content/items.ts';
import { proseOf } from '../../text/spans.ts';
import { plainProse, readMentions } from './mentions.ts';
import { spellingOf } from './notation.ts';
import { valuesOf } from './values.ts';

/** How a reply may refer to an answer. */
export interface AnswerNames {
  /** The spellings of the formulas that name it, such as `f'(3)`. */
  names: Set<string>;
  /** The folded words that name it, such as "vitesse". */
  nouns: string[];
  /** What it is a number of, as in "combien de solutions". */
  counted?: string;
}

const NOUN = /(?<=\b(?:l'|(?:l[ae]|les|sa|son|ses|quel(?:le)?s?) ))[a-z]{4,}/g;
const COUNTED = /(?<=(?:combien|nombre(?: \w+)?) d(?:e |'))[a-z]+/;
const NAMES_BY_KIND: Partial<Record<AnswerKind, { names: string[]; nouns: string[] }>> = {
  set: {
    names: ['s', 'x', 'x0', 'x1', 'x2', 't', 't1', 't2'],
    nouns: ['racine', 'abscisse', "s'annule", 'antecedent'],
  },
  limit: {
    names: ['f', 'fx', 'ft', 'un', 'y', 'l', 'ℓ'],
    nouns: [
      'limite',
      'fonction tend',
      'suite',
      'le tout',
      'les termes',
      'les points',
      'les deux bornes',
      'courbe',
      'quotient',
      'produit',
      'somme',
      'fraction',
      'expression',
    ],
  },
};
/** The usual letters for a term of the question. */
const NAMES_BY_NOUN: [RegExp, string[]][] = [
  [/l'abscisse|quel reel/, ['x']],
  [/raison/, ['q', 'r']],
  [/coefficient directeur|pente/, ['a', 'm']],
  [/\b(rang|entier|combien)\b/, ['n']],
];
/** The French for a notation or a term of the question. */
const NOUNS_BY_WORDING: [RegExp, string[]][] = [
  [/\\int/, ['integrale', "l'aire"]],
  [/\bP[(_]/, ['probabilite']],
  [/\bE\(/, ['esperance', 'moyenne']],
  [/\bV\(/, ['variance']],
  [/\\sigma/, ['ecart type', 'ecart-type']],
  [/\\Delta/, ['discriminant']],
  [/\\cdot/, ['produit scalaire']],
  [/'\(-?\d|coefficient directeur|pente|taux de variation/, ['nombre derive', 'pente', 'coefficient directeur']],
  [/maxim/, ['maxim', 'culmine']],
  [/minim/, ['minim']],
];

/** Reads the names of the answer to `field` from its label, the question's `wording` and the solution's `steps`. */
export function findAnswerNames({ spec, label = '' }: Field<string>, wording = '', steps: string[] = []): AnswerNames {
  const prose = plainProse(proseOf(wording));
  const byKind = wording ? NAMES_BY_KIND[spec.kind] : undefined;
  const namesInSolution = valuesOf(readMentions(steps.at(-1) ?? ''))
    .filter(({ typed }) => spellingOf(typed) === spellingOf(spec.expected))
    .slice(-1)
    .flatMap(({ names }) => names.map(spellingOf));
  const names = [
    ...findFormulaNames(label),
    ...findFormulaNames(wording),
    ...namesInSolution,
    ...(byKind?.names ?? []),
  ];
  return {
    names: new Set([...names, ...NAMES_BY_NOUN.flatMap(([pattern, letters]) => (pattern.test(prose) ? letters : []))]),
    nouns: [
      ...(prose.match(NOUN) ?? []).map((noun) => noun.replace(/s$/, '')),
      ...NOUNS_BY_WORDING.flatMap(([pattern, nouns]) => (pattern.test(wording) ? nouns : [])),
      ...(byKind?.nouns ?? []),
    ],
    counted: COUNTED.exec(prose)?.[0],
  };
}

/** Whether `spelling` is that of a number or an infinity. */
export function isBareValue(spelling: string): boolean {
  return /^[-+]?([\d,]+%?|inf)$/.test(spelling);
}

/** The `u_n` of `lim u_n`. */
export function stripLimitOperator(typed: string): string {
  return typed.replace(/^lim\s*(limits)?\s*(_\s*\((?:[^()]|\([^()]*\))*\))?/, '');
}

/** `h(x)` is also named `h`, and `h` is also named `h(x)`. */
function findFormulaNames(markdown: string): string[] {
  return valuesOf(readMentions(markdown))
    .flatMap(({ typed }) => [
      typed,
      stripLimitOperator(typed),
      typed.replace(/^(\w)\s*\([a-z]\)$/, '$1'),
      typed.replace(/^[fgh]$/, '$&(x)'),
    ])
    .map(spellingOf)
    .filter((name) => !isBareValue(name));
}
