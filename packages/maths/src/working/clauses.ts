import { EQUIVALENCE, overwrite, withoutPhrases } from '../read/phrases.ts';
import { findWords } from '../read/words.ts';
import { rewriteSentences } from './sentences.ts';

/** The mathematical part of a line between two French words, with the role that those words give it. */
export interface Clause {
  /** A `premise` is said to hold on the whole domain, and a `rejection` nowhere on it. */
  role: 'step' | 'premise' | 'rejection';
  text: string;
}

/** Words that assert something which the checker cannot verify. */
const UNVERIFIABLE =
  /(^| )(n['’]\S+|ne|ni|non|pas|si|sinon|sauf|sans|entre|jamais|toujours|tous|toutes|aucune?|faux|fausse|vraie?|nul(le)?s?|zéro|deux|trois|double|triple|fois|divisé|multiplié|exposant|puissance|moitié|opposée?|infinité|solutions?|racines|grande?|petite?|\S*(croissant|érieur|positi|négati|différent)\S*)( |$)/;
const BEFORE_PREMISE = /(^| )(car|or|comme|puisque|parce|avec|où|pour|faut|sait|conditions?|existence|définie?)( |$)/;
const BEFORE_CONCLUSION = /(donc|alors|d['’]où|ainsi|on a|obtient|donne|trouve)$/;
const BEFORE_REJECTION = /interdite|rejette|exclut|élimine la/;
/** In « on divise par 3 », the 3 is no step. */
const BEFORE_OPERAND =
  /(^| )(par|de|à|en|sur|dans|avec|les?|forme|commun( est)?|fonction|(ajout|soustrai|retranch|enl[èe]v|retir|appliqu|isol|remplac|pass|met|utilis|élimin)\S*)$/;
const RELATION = /[=<>≤≥≠≈∈]/;
const REJECTED =
  /\(?((ce qui |qui |c['’])?est )?(impossible|absurde|exclue?|(à )?rejet(er|ée?)|ne convient pas|n['’]est pas (une )?solution|une valeur interdite)\)?/gi;
const STEP_SEPARATOR = new RegExp(`${EQUIVALENCE.source}|=>|⇒|⟹|->|→`);
const CONTRADICTION = '0 = 1';
const MAX_CLAUSES = 12;

/** Empty for a line of words alone. Undefined past `MAX_CLAUSES`, or when its words assert something unverifiable. */
export function splitClauses(line: string): Clause[] | undefined {
  const clauses = splitAtWords(overwrite(line, REJECTED));
  const matches = [...line.matchAll(REJECTED)];
  if (!clauses || clauses.length + matches.length > MAX_CLAUSES) return undefined;
  const rejections = matches.map(({ index }): Clause => {
    const subject = splitAtWords(overwrite(line.slice(0, index), REJECTED))?.at(-1);
    const text = subject?.text.split(/\b(?:ou|et)\b|;/).at(-1);
    // A lone « impossible » is about the line before.
    return text ? { role: 'rejection', text } : { role: 'step', text: CONTRADICTION };
  });
  // In « 2 ne convient pas », the 2 is no step.
  const isRejectedValue = ({ text }: Clause): boolean =>
    !RELATION.test(text) && rejections.some((rejection) => rejection.text.trim() === text.trim());
  return [...clauses.filter((clause) => !isRejectedValue(clause)), ...rejections];
}

function splitAtWords(line: string): Clause[] | undefined {
  const text = withoutPhrases(rewriteSentences(line));
  const words = findWords(text);
  if (words.some((word) => UNVERIFIABLE.test(word.text.toLowerCase()))) return undefined;
  if (words.length === 0) return toSteps(text === line ? overwrite(text, /^\s*(et|ou) /i) : trimPunctuation(text));

  const clauses: Clause[] = [];
  let precedingWords: string[] = [];
  let startIndex = 0;
  for (const word of [...words, { text: '', position: text.length }]) {
    // The padding keeps the positions of read errors relative to the whole line.
    const typed = text.slice(startIndex, word.position).padStart(word.position);
    const fragment = trimPunctuation(typed);
    if (fragment.trim() !== '' && !isMention(typed, precedingWords.join(' '), word.text)) {
      clauses.push(...toClauses(fragment, precedingWords.join(' ')));
      precedingWords = [];
    }
    precedingWords.push(word.text.toLowerCase());
    startIndex = word.position + word.text.length;
  }
  return clauses;
}

/** Whether `fragment` is a noun of its sentence, as in « les x² se simplifient » or « f est un produit ». */
function isMention(fragment: string, precedingWords: string, nextWord: string): boolean {
  if (nextWord === '' || RELATION.test(fragment) || /[:∅ℝ]/.test(fragment)) return false;
  return (
    /^(est|sont|se)$/.test(nextWord) ||
    (precedingWords !== '' && !BEFORE_CONCLUSION.test(precedingWords) && !BEFORE_REJECTION.test(precedingWords))
  );
}

function toClauses(fragment: string, precedingWords: string): Clause[] {
  const [head = ''] = fragment.split(/:|,\s|(?<=[<>≤≥≠][^=[\]]*);/);
  const rest = toSteps(trimPunctuation(fragment.slice(head.length).padStart(fragment.length)));
  if (BEFORE_OPERAND.test(precedingWords) && !RELATION.test(head)) return rest;

  const [first, ...steps] = toSteps(head);
  const role = getRole(precedingWords, head);
  return first && role !== 'step' ? [{ role, text: first.text }, ...steps, ...rest] : toSteps(fragment);
}

function getRole(precedingWords: string, text: string): Clause['role'] {
  if (BEFORE_CONCLUSION.test(precedingWords)) return 'step';
  if (BEFORE_REJECTION.test(precedingWords)) return text.includes('≠') ? 'premise' : 'rejection';
  return BEFORE_PREMISE.test(precedingWords) && RELATION.test(text) ? 'premise' : 'step';
}

function toSteps(text: string): Clause[] {
  return text
    .split(STEP_SEPARATOR)
    .filter((part) => part.trim() !== '')
    .map((part) => ({ role: 'step', text: overwrite(part, /,\s+$/) }));
}

/** Blanks out what joined the fragment to the words around it. */
function trimPunctuation(fragment: string): string {
  const text = overwrite(overwrite(fragment, /^([\s,:;)]|\.(?!\d)|(et|ou)\b)+/), /([\s,:;.(]|\bet)+$/);
  const hasUnopenedBracket = text.split(')').length > text.split('(').length;
  return hasUnopenedBracket && /^\s/.test(text) ? overwrite(text, /\)\s*$/) : text;
}
