import { comparePython } from '../python/compare-python.ts';
import { readPython } from '../python/read-python.ts';
import { isDefined } from '../solve/conditions.ts';
import type { Tree } from '../tree/tree.ts';
import { isConstant, variablesOf } from '../tree/walk.ts';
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
  if (!answer.ok) return unreadable(answer.error);
  const check = (tree: Tree): Judgement => CHECKS[spec.kind](expected.tree, tree, options.rules);
  const judgement = check(answer.tree);
  if (judgement.verdict !== 'incorrect' || spec.kind === 'python') return judgement;

  const slip = letterSlip(spec.kind, expected.tree, answer.tree) ?? commaSlip(spec, given, check);
  return slip ? unreadable(slip) : judgement;
}

function read({ kind, unit, round }: AnswerSpec, text: string, expected?: Tree): AnswerReading {
  if (kind === 'python') return readPython(text, expected);
  if (kind === 'sign') return readSign(text);
  return readAnswer(text, { kind, unit, round, sequences: expected && sequencesOf(expected) });
}

function isUndefinedNumber(kind: AnswerKind, tree: Tree): boolean {
  return kind !== 'python' && isConstant(tree) && isDefined(tree) === false;
}

function faultyQuestion(details: Omit<UndecidedReason, 'code'>): Judgement {
  return { verdict: 'undecided', reason: { code: 'faultyQuestion', ...details } };
}

/** Letters after a number are most often a unit that nobody asked for. */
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
