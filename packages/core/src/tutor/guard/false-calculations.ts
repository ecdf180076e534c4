import { evaluateFloat } from '@cahier/maths/evaluate/float';
import { findFalseSteps } from '@cahier/maths/tex/false-steps';
import type { Chain } from '@cahier/maths/tex/split-chains';
import { readTex } from '@cahier/maths/tex/to-notation';
import { unsigned } from '@cahier/maths/tree/shapes';
import type { Tree } from '@cahier/maths/tree/tree';
import { isConstant, variablesOf } from '@cahier/maths/tree/walk';
import type { Field } from '../../content/items.ts';
import type { Situation } from '../situation.ts';
import { isAsserted } from './assertions.ts';
import { isFalseDerivative, isFalseIntegral } from './calculus.ts';
import { areDifferent } from './compare-values.ts';
import { type Definitions, inlineDefinitions, parseDefinition } from './definitions.ts';
import { hasFalseDeduction, isFalseRestatement } from './false-deductions.ts';
import { type EqualityRole, getEqualityRole, isFalseIdentity } from './identities.ts';
import { type Mention, readMentions } from './mentions.ts';
import { collectNamedValues, contradictsNamedValues, inlineNamedValues, type NamedValue } from './named-values.ts';
import { chainAsTyped, chainsOf, spellingOf } from './notation.ts';
import { fieldsOf } from './secrets.ts';
import { type Known, knownFrom, writtenByStudent } from './values.ts';

// These patterns apply to the folded prose around a formula.
const EQUALS_IN_WORDS =
  /(?<!\b(?:de|d'|du|et|par|en|a|pour|avec|dans|sur|fois|plus|moins|\w+ant) ?)#,? (?:ca |cela |ce qui |qui )?(?:vaut|fait|font|donne|represente(?:nt)?|est egale? a|egale|est|c'est|c'est-a-dire|a pour coordonnees|(?:tu|on) obtien[st])( environ)? $/;
const DERIVATIVE_IN_WORDS =
  /(?:(?:derivee|(?<=derivee.*)celle) de #,? (?:est|vaut|c'est)|# (?:a pour derivee|se derive en)|(?:derivant|derives?) #,? (?:tu|on) (?:obtien[st]|trouves?))(?: donc| bien| simplement)? $/;
const ANTIDERIVATIVE_IN_WORDS =
  /(?:primitive de #,? (?:est|c'est)|# (?:a|admet) pour primitive)(?: donc| bien| simplement)? $/;
const UNFINISHED_OPERAND = /^ (fois|plus|moins|sur|divisee?|multipliee?|au|de (plus|moins))\b/;
const HYPOTHESIS = /\b(si|quand|lorsque|cas|suppos\w+|essaie|teste)\b|\b(pour|ou) $/;

const CONDITIONAL_FORMULA = /\\(iff|implies|(Long)?([lL]eft)?[rR]ightarrow|begin\{cases\})/;
const DEGREES = /(?<=\\(?:cos|sin|tan)\s*\(?)(\d+)\s*(?:\^\{\\circ\}|\^\\circ|\\degres|°)/g;
const BINOMIAL = /\\[dt]?binom\s*(\{\d+\}|\d)\s*(\{\d+\}|\d)/g;

interface Context {
  definitions: Definitions;
  /** The exercise's own formulas, which passed the content checks. */
  trusted: Known;
  namedValues: NamedValue[];
  fields: Field<string>[];
  defaultRole: EqualityRole;
}

/** The TeX of each formula that a reply asserts and that is certainly false. */
export function findFalseCalculations(situation: Situation, mentions: Mention[]): string[] {
  const fromStudent = writtenByStudent(situation);
  const exerciseContext = buildContext(situation);
  const replyContext: Context = { ...exerciseContext, definitions: new Map(exerciseContext.definitions) };

  return mentions.flatMap((mention) => {
    if (mention.tex.includes('mapsto')) replyContext.definitions.clear();
    for (const [name, body] of findDefinitions([mention])) {
      replyContext.definitions.set(name, body);
      if (!exerciseContext.definitions.has(name)) exerciseContext.definitions.set(name, body);
    }
    // Once a reply has defined an f of its own, it may mean either f.
    const contexts = mention.inExample ? [replyContext] : [replyContext, exerciseContext];
    const isFalse = contexts.every((context) => isFalseMention(mention, context));
    return isFalse && isAsserted(mention, fromStudent) ? mention.tex : [];
  });
}

function buildContext({ statement, earlier, current }: Situation): Context {
  const wording = [statement, ...[...earlier, current].map(({ lead }) => lead), current.prompt].join('\n\n');
  const texts = [wording, ...current.hints, ...current.steps];
  const asksForRewriting = fieldsOf(current).some(
    ({ spec, start }) => spec.kind === 'expression' || spec.kind === 'limit' || /^[^=<>]+$/.test(start ?? ''),
  );
  return {
    definitions: new Map(findDefinitions(readMentions(wording)).reverse()),
    trusted: knownFrom(texts),
    namedValues: collectNamedValues(
      texts,
      earlier.flatMap(({ steps }) => steps),
    ),
    fields: fieldsOf(current),
    defaultRole: asksForRewriting ? 'identity' : 'unknown',
  };
}

function findDefinitions(mentions: Mention[]): [string, Tree][] {
  return mentions
    .filter(({ before }) => !/equation|resou/.test(before))
    .flatMap(({ chains }) => chains.map(parseDefinition))
    .filter((definition) => definition !== undefined);
}

function isFalseMention(mention: Mention, context: Context): boolean {
  if (findFalseSteps(expandNotation(mention.tex)).length > 0) return true;
  if (hasFalseDeduction(mention) || isFalseRestatement(mention, context.fields) || isFalseInWords(mention, context))
    return true;
  if (contradictsEarlierDerivative(mention)) return true;
  if (CONDITIONAL_FORMULA.test(mention.tex)) return false;
  return mention.chains.some(
    (chain) =>
      hasFalseComparison(chain) ||
      hasFalseFirstEquality(chain, mention, context) ||
      contradictsExercise(chain, mention, context),
  );
}

/** Rewrites binomial coefficients and angles in degrees, which the engine does not parse. */
function expandNotation(tex: string): string {
  return tex.replace(BINOMIAL, '\\frac{$1!}{$2! \\times ($1 - $2)!}').replace(DEGREES, '{\\frac{$1 \\pi}{180}}');
}

/** An inequality between two numbers, or an equality between two tuples: `findFalseSteps` checks neither. */
function hasFalseComparison({ members, relations }: Chain): boolean {
  return relations.some((relation, index) => {
    const [left, right] = members.slice(index, index + 2).map(readTex);
    if (!left || !right) return false;
    if (relation === '=') return left.type === 'tuple' && areDifferent(left, right);
    const difference = evaluateFloat(left) - evaluateFloat(right);
    if (/^(<|\\le(q|qslant)?)$/.test(relation)) return difference > 1e-9;
    return /^(>|\\ge(q|qslant)?)$/.test(relation) && difference < -1e-9;
  });
}

/** `findFalseSteps` skips the first equality of a chain with variables, because it may be an equation. */
function hasFalseFirstEquality({ members, relations }: Chain, mention: Mention, context: Context): boolean {
  const [leftTex = '', rightTex = ''] = members;
  const spelling = spellingOf(chainAsTyped({ members: [leftTex, rightTex], relations: ['='] }));
  if (relations[0] !== '=' || context.trusted.has(spelling)) return false;

  const differentiatedTex = /^\((.+)\)\s*'$/.exec(leftTex)?.[1];
  if (differentiatedTex) return isFalseDerivative(differentiatedTex, rightTex);

  const right = readTex(rightTex);
  if (!right) return false;
  const inlinedTex = inlineNamedValues(
    inlineDefinitions(leftTex, context.definitions),
    mention.inExample ? [] : context.namedValues,
  );
  const left = readTex(inlinedTex);
  if (!left) return isFalseIntegral(leftTex, right);

  const role = getEqualityRole(mention, context.defaultRole);
  if (inlinedTex === leftTex) return isFalseIdentity(left, right, role);
  // `f'(x) = 0` may be an equation, unlike `f(3) = 0` or `f'(x) = 2x`.
  const mayBeEquation = variablesOf(left).length > 1 || (role !== 'identity' && !isConstant(left) && isConstant(right));
  return !mayBeEquation && areDifferent(left, right);
}

/** "v′(x) = sin x, donc v(x) = cos x". */
function contradictsEarlierDerivative({ chains, earlier }: Mention): boolean {
  const earlierChains = earlier.flatMap(chainsOf);
  return chains.some((chain) => {
    const [head = '', body = ''] = chain.members;
    const derivative = earlierChains.find(
      ({ members, relations }) => members[0] === head.replace('(', "'(") && relations[0] === '=',
    );
    return (
      head.includes('(') &&
      parseDefinition(chain) !== undefined &&
      isFalseDerivative(body, derivative?.members[1] ?? '')
    );
  });
}

function contradictsExercise(chain: Chain, { inExample, before }: Mention, { namedValues }: Context): boolean {
  return !inExample && !HYPOTHESIS.test(before) && contradictsNamedValues(chain, namedValues);
}

/** "3 × 4 font 14", "f(3) vaut 3", "la dérivée de x³ est 2x²". */
function isFalseInWords(mention: Mention, context: Context): boolean {
  const { before, after, earlier } = mention;
  if (UNFINISHED_OPERAND.test(after)) return false;
  const [subjectTex = '', tex = ''] = [earlier.at(-1), mention.tex].map((formula) =>
    formula?.replace(/^[xt]\s*\\mapsto/, ''),
  );
  if (DERIVATIVE_IN_WORDS.test(before)) return isFalseDerivative(subjectTex, tex);
  if (ANTIDERIVATIVE_IN_WORDS.test(before)) return isFalseDerivative(tex, subjectTex);

  const verb = EQUALS_IN_WORDS.exec(before);
  if (!verb) return false;
  // "Un quart vaut 10 €" leaves out what it is a quarter of.
  if (/^\d+\/\d+$/.test(subjectTex)) return false;
  const relation = verb[1] ? '≈' : '=';
  if (contradictsExercise({ members: [subjectTex, tex], relations: [relation] }, mention, context)) return true;
  const inlinedTex = expandNotation(inlineDefinitions(subjectTex, context.definitions));
  const subject = readTex(inlinedTex);
  // "2 donne 5" is about an input and its image.
  if (!subject || !isConstant(subject) || (inlinedTex === subjectTex && unsigned(subject).tree.type === 'number'))
    return false;
  return relation === '≈'
    ? findFalseSteps(`${inlinedTex} \\approx ${tex}`).length > 0
    : areDifferent(subject, readTex(tex));
}
