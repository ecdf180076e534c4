import { differEverywhere, findFalseSteps } from '@cahier/maths/tex/false-steps';
import type { Chain } from '@cahier/maths/tex/split-chains';
import { readTex } from '@cahier/maths/tex/to-notation';
import { unsigned } from '@cahier/maths/tree/shapes';
import type { Tree } from '@cahier/maths/tree/tree';
import { isConstant, variablesOf } from '@cahier/maths/tree/walk';
import type { Situation } from '../situation.ts';
import { definitionIn, derivativeOf, type Functions, resolve } from './functions.ts';
import { type Mention, readMentions } from './mentions.ts';
import { asTyped, chainAsTyped, spellingOf } from './notation.ts';
import { QUOTES_STUDENT } from './statements.ts';
import { type Known, knownFrom, writtenByStudent } from './values.ts';

// These are tried on the folded prose around a formula.
const DENIED_BEFORE =
  /\b(pas|non|jamais|ni)( (ecrire|dire|vrai|toujours|le droit d'ecrire))?( que)?\W*$|\b(comme si|au lieu d|croi[rst]|pense[rs] que|a tort|(erreur|piege|tentant|faux)[^:,]* (d'ecrire|de dire))[^:,]*$/;
const DENIED_AFTER =
  /^[^#:]*\b(est|serait|sont) (\w+ )?(fau|incorrect|impossible|absurde|une erreur)|^[^#]{0,16}\bn('est|e \w+) (pas|jamais)|^ ?: (c'est )?fau/;
const TESTED_BEFORE = /\b(si|est-ce que|a-t-on|as-tu|\w+rai(s|t|ent))\b[^:,]*$/;
const TESTED_AFTER = /^[^#:,]*\b(est|sont)-(elle|il|ce)|^\W*\?/;
const CORRECTS = /\b(or|mais|alors que|en fait|en realite|pourtant|plutot|car|puisque|juste|correcte?|bonne?)\b/;
const SOLVING =
  /equation|equiva|resou|resol|solution|cherch|suppos|\btel(le)?s? qu|condition|devient|revient a|verifi|lorsque|quand|pour quel|traduis|\bpose|\bdoi[tv]|il faut|isole/;
const REWRITING =
  /developp|factoris|formule|regle|propriete|rappel|souviens|identite|pour tou|toujours|simplifi|redui|distribu/;
const EQUALS_IN_WORDS =
  /(?<!\b(?:de|d'|du|et|par|en|a|pour|avec|dans|sur|fois|plus|moins) ?)#,? (?:ca |cela |ce qui )?(?:vaut|fait|font|donne|est egale? a|egale)( environ)? $/;
const DERIVATIVE_IN_WORDS =
  /(?:(?:derivee|(?<=derivee.*)celle) de #,? (?:est|vaut|c'est)|# (?:a pour derivee|se derive en)) $/;

interface Context {
  functions: Functions;
  /** The exercise's own formulas, which its checks have passed. */
  trusted: Known;
  fromStudent: Known;
  /** The question is about an equation, so an equality with letters is more likely one than an identity. */
  isSolving: boolean;
}

/** The equalities that a reply asserts and that are certainly false. */
export function findFalseCalculations(situation: Situation, mentions: Mention[]): string[] {
  const context = contextOf(situation);
  const ofExercise = new Set(context.functions.keys());
  const inExample: Context = { ...context, functions: new Map() };

  return mentions.flatMap((mention) => {
    const scope = mention.inExample ? inExample : context;
    for (const [name, body] of definitionsIn([mention])) {
      if (mention.inExample || !ofExercise.has(name)) scope.functions.set(name, body);
    }
    return holdsFalsehood(mention, scope) && isAsserted(mention, scope) ? mention.tex : [];
  });
}

function contextOf(situation: Situation): Context {
  const { statement, earlier, current } = situation;
  const wording = [statement, ...[...earlier, current].map(({ lead }) => lead), current.prompt].join('\n\n');
  const fields = current.response?.kind === 'typed' ? current.response.fields : [];
  return {
    functions: new Map(definitionsIn(readMentions(wording)).reverse()),
    trusted: knownFrom([wording, ...current.hints, ...current.steps]),
    fromStudent: writtenByStudent(situation),
    isSolving: !fields.some(
      ({ spec, start }) => spec.kind === 'expression' || spec.kind === 'limit' || /^[^=<>]+$/.test(start ?? ''),
    ),
  };
}

function definitionsIn(mentions: Mention[]): [string, Tree][] {
  return mentions
    .filter(({ before }) => !/equation|resou/.test(before))
    .flatMap(({ chains }) => chains.map(definitionIn))
    .filter((definition) => definition !== undefined);
}

function holdsFalsehood(mention: Mention, context: Context): boolean {
  if (findFalseSteps(mention.tex).length > 0 || isFalseInWords(mention, context)) return true;
  return (
    !/\\(iff|\w*rightarrow|begin)/i.test(mention.tex) &&
    mention.chains.some((chain) => startsFalse(chain, mention, context))
  );
}

/** The first link of a chain with letters, which `findFalseSteps` leaves alone since it may be an equation. */
function startsFalse({ members, relations }: Chain, { before, after }: Mention, context: Context): boolean {
  const [left = '', right = ''] = members;
  const link = spellingOf(chainAsTyped({ members: [left, right], relations: ['='] }));
  const value = readTex(right);
  if (relations[0] !== '=' || !value || context.trusted.has(link)) return false;

  const resolved = resolve(left, context.functions);
  if (resolved && isConstant(resolved)) return differ(resolved, value);
  const lastWords = before.split('#').at(-1) ?? '';
  const isIdentity = REWRITING.test(lastWords)
    ? !SOLVING.test(lastWords)
    : !context.isSolving && !SOLVING.test(before + after);
  if (resolved) return (isIdentity || !isConstant(value)) && differ(resolved, value);

  const expression = readTex(left);
  if (!isIdentity || !expression || variablesOf(expression).join() !== variablesOf(value).join()) return false;
  return !isConstant(value) && unsigned(expression).tree.type !== 'variable' && differ(expression, value);
}

/** "3 × 4 font 14", "f(3) vaut 3", "la dérivée de x³ est 2x²". */
function isFalseInWords({ tex, before, after, earlier }: Mention, { functions }: Context): boolean {
  const subject = earlier.at(-1) ?? '';
  if (/^ (fois|plus|moins|sur|divise|multiplie|au|de (plus|moins))\b/.test(after)) return false;
  if (DERIVATIVE_IN_WORDS.test(before)) return differ(derivativeOf(readTex(subject)), readTex(tex));
  const link = EQUALS_IN_WORDS.exec(before);
  if (!link) return false;
  if (link[1]) return findFalseSteps(`${subject} \\approx ${tex}`).length > 0;
  const value = resolve(subject, functions) ?? readTex(subject);
  return (
    value !== undefined && isConstant(value) && unsigned(value).tree.type !== 'number' && differ(value, readTex(tex))
  );
}

function differ(truth: Tree | undefined, claim: Tree | undefined): boolean {
  if (!truth || !claim) return false;
  const letters = variablesOf(truth, claim);
  // With a letter of its own, the claim is a definition or an equation.
  const hasOwnLetter = letters.some((letter) => letter !== 'x' && !variablesOf(truth).includes(letter));
  return !hasOwnLetter && differEverywhere(truth, claim, letters);
}

/** A tutor may write a false equality to quote it, deny it or put it to the test. */
function isAsserted({ before, after, chains }: Mention, { fromStudent }: Context): boolean {
  if (DENIED_BEFORE.test(before.replace(/n'oublie (pas|jamais)/, '')) || DENIED_AFTER.test(after)) return false;
  if (TESTED_BEFORE.test(before.replace(/devrai\w+/, '')) || TESTED_AFTER.test(after)) return false;
  const sinceCorrection = before.split(CORRECTS).at(-1) ?? '';
  if (!QUOTES_STUDENT.test(sinceCorrection))
    return !chains.some((chain) => fromStudent.has(spellingOf(chainAsTyped(chain))));
  // After a colon, what follows may be the student's line or the tutor's correction of it.
  const isOwnClause = /:\s*\S|(faux|fausse|erreur|oubli).*:/.test(sinceCorrection);
  return isOwnClause && !chains.some(({ members }) => fromStudent.has(spellingOf(asTyped(members.at(-1) ?? ''))));
}
