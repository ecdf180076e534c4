import type { AnswerForm, AnswerKind, AnswerSpec } from '@cahier/maths/answers/spec';
import { fold, keywordReader } from '../../text/fold.ts';

export const KIND_KEYWORDS: Record<AnswerKind, string> = {
  number: 'nombre',
  expression: 'expression',
  interval: 'intervalle',
  set: 'ensemble',
  tuple: 'coordonnées',
  equation: 'équation',
  limit: 'limite',
  sign: 'signe',
  antiderivative: 'primitive',
  vector: 'vecteur',
  line: 'droite',
  python: 'python',
};

export const FORM_KEYWORDS: Record<AnswerForm, string> = {
  any: 'libre',
  calculated: 'calculée',
  expanded: 'développée',
  factored: 'factorisée',
  canonical: 'canonique',
  irreducible: 'irréductible',
  decimal: 'décimale',
  scientific: 'scientifique',
  radical: 'racine',
  singleFraction: 'fraction',
  power: 'puissance',
  singleLn: 'ln',
  singleExp: 'exp',
  reduced: 'réduite',
};

const kindNamed = keywordReader(KIND_KEYWORDS);
const formNamed = keywordReader(FORM_KEYWORDS);

/** Reads "nombre, arrondi 2, unité cm", the part of an answer's line before its colon. */
export function readAnswerSpec(head: string, expected: string): { spec: AnswerSpec } | { error: string } {
  const [kindWord = '', ...options] = splitOptions(head);
  const kind = kindNamed(kindWord);
  if (!kind) return { error: `« ${kindWord} » n’est pas un type de réponse. Au choix : ${list(KIND_KEYWORDS)}.` };

  let spec: AnswerSpec = { kind, expected };
  for (const text of options) {
    const option = readOption(text);
    if (!option) return { error: `L’option « ${text} » est inconnue ou incomplète.` };
    spec = { ...spec, ...option };
  }

  // Without a form, retyping the question would pass for its answer.
  if (kind === 'number') return { spec: { form: 'calculated', ...spec } };
  if (kind === 'expression' && !spec.form)
    return { error: `Une expression précise sa forme : ${list(FORM_KEYWORDS)}.` };
  return { spec };
}

/** A comma before a digit is a decimal comma. */
export function splitOptions(head: string): string[] {
  return head.split(/\s*,(?!\d)\s*/);
}

function readOption(text: string): Partial<AnswerSpec> | undefined {
  const [, word = '', value = ''] = /^(\S+)\s*(.*)$/.exec(text) ?? [];
  if (!value) {
    const form = formNamed(word);
    return form && { form };
  }
  switch (fold(word)) {
    case 'arrondi':
      return /^\d$/.test(value) ? { round: Number(value) } : undefined;
    case 'tolerance':
      return /^\d+([.,]\d+)?$/.test(value) ? { tolerance: value } : undefined;
    case 'unite':
      return { unit: value };
    case 'constante':
      return value.length === 1 ? { constant: value } : undefined;
    case 'sur':
      return { domain: value };
    default:
      return undefined;
  }
}

function list(keywords: Record<string, string>): string {
  return Object.values(keywords).join(', ');
}
