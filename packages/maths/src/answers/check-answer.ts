import { comparePython } from '../python/compare-python.ts';
import { readPython } from '../python/read-python.ts';
import { withoutPhrases, normalizeTimesSigns } from '../read/phrases.ts';
import { MAX_LENGTH } from '../read/read-maths.ts';
import { findWords } from '../read/words.ts';
import { isDefined } from '../solve/conditions.ts';
import type { Tree } from '../tree/tree.ts';
import { isConstant, mentions, variablesOf } from '../tree/walk.ts';
import { BY_EQUALITY, unreadable } from './judgements.ts';
import { checkLine, checkTuple, checkVector } from './kinds/coordinates.ts';
import { checkEquation } from './kinds/equation.ts';
import { checkAntiderivative, checkExpression } from './kinds/functions.ts';
import { checkInterval } from './kinds/interval.ts';
import { checkSet } from './kinds/set.ts';
import { checkValue } from './kinds/value.ts';
import { type AnswerReading, mistypedLetter, readAnswer, sequencesOf } from './read-answer.ts';
import { readSign } from './read-sign.ts';
import type { Judgement, UndecidedReason, UnreadableReason } from './reasons.ts';
import { type Rules, readRules } from './rules.ts';
import type { AnswerKind, AnswerSpec } from './spec.ts';
import { findUnit } from './units.ts';

const CHECKS: Record<AnswerKind, (expected: Tree, given: Tree, rules: Rules) => Judgement> = {
  number: checkValue,
  limit: checkValue,
  sign: checkValue,
  expression: checkExpression,
  antiderivative: checkAntiderivative,
  interval: checkInterval,
  set: checkSet,
  tuple: checkTuple,
  vector: checkVector,
  line: checkLine,
  equation: checkEquation,
  python: (expected, given) => BY_EQUALITY[comparePython(expected, given)],
};

/** Judges the value first, then the form. It never throws: a spec that cannot be used gives `faultyQuestion`. */
export function checkAnswer(spec: AnswerSpec, given: string): Judgement {
  const expected = read(spec, spec.expected);
  if (!expected.ok) return faultyQuestion({ field: 'expected', cause: expected.error });
  if (isUndefinedNumber(spec.kind, expected.tree))
    return faultyQuestion({ field: 'expected', cause: { code: 'undefinedValue' } });
  const options = readRules(spec);
  if ('faultyField' in options) return faultyQuestion({ field: options.faultyField });

  const answer = read(spec, given, expected.tree);
  if (!answer.ok) return unreadable(findUnitSlip(spec, given) ?? answer.error);
  const check = (tree: Tree): Judgement => CHECKS[spec.kind](expected.tree, tree, options.rules);
  const judgement = check(answer.tree);
  if (judgement.verdict !== 'incorrect' || spec.kind === 'python') return judgement;

  const wordSlip = isConstant(answer.tree)
    ? undefined
    : (findUnitSlip(spec, given) ?? findWordSlip(given, answer.tree));
  const slip = wordSlip ?? letterSlip(spec.kind, expected.tree, answer.tree) ?? commaSlip(spec, given, check);
  return slip ? unreadable(slip) : judgement;
}

function read({ kind, unit, round }: AnswerSpec, text: string, expected?: Tree): AnswerReading {
  if (kind === 'python') return readPython(text, expected);
  if (kind === 'sign') return readSign(text);
  const mayUseXAsTimes =
    expected && (kind === 'number' || kind === 'expression') && !mentions(expected, 'x') && text.length <= MAX_LENGTH;
  return readAnswer(mayUseXAsTimes ? normalizeTimesSigns(text) : text, {
    kind,
    unit,
    round,
    sequences: expected && sequencesOf(expected),
  });
}

function isUndefinedNumber(kind: AnswerKind, tree: Tree): boolean {
  return kind !== 'python' && isConstant(tree) && isDefined(tree) === false;
}

function faultyQuestion(details: Omit<UndecidedReason, 'code'>): Judgement {
  return { verdict: 'undecided', reason: { code: 'faultyQuestion', ...details } };
}

function findUnitSlip(spec: AnswerSpec, given: string): UnreadableReason | undefined {
  const typed = spec.kind === 'number' && given.length <= MAX_LENGTH ? findUnit(given) : undefined;
  if (!typed) return undefined;
  const value = read(spec, given.slice(0, given.lastIndexOf(typed)));
  return value.ok && isConstant(value.tree) ? { code: 'unexpectedUnit', typed, expected: spec.unit } : undefined;
}

/** The reader takes a short word, such as « car », for a product of variables. */
function findWordSlip(given: string, tree: Tree): UnreadableReason | undefined {
  const word = findWords(withoutPhrases(given)).find(({ text }) =>
    [...text].every((letter) => letter === 'e' || mentions(tree, letter)),
  );
  return word && { code: 'unknownWord', ...word };
}

function letterSlip(kind: AnswerKind, expected: Tree, given: Tree): UnreadableReason | undefined {
  const wantsNumber = (kind === 'number' || kind === 'limit') && isConstant(expected);
  return wantsNumber && !isConstant(given) ? { code: 'wrongKind', kind } : mistypedLetter(given, variablesOf(expected));
}

/** `{1,2}` holds one decimal number. When `{1;2}` is the answer, the student is asked again. */
function commaSlip(spec: AnswerSpec, given: string, check: (tree: Tree) => Judgement): UnreadableReason | undefined {
  if (spec.kind !== 'set' || !given.includes(',') || given.includes(';')) return undefined;
  const meant = read(spec, given.replaceAll(',', ';'));
  const isSlip = meant.ok && check(meant.tree).verdict === 'correct';
  return isSlip ? { code: 'strayComma', position: given.indexOf(','), text: ',' } : undefined;
}
