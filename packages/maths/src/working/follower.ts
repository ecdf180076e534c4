import { mistypedLetter, sequencesOf } from '../answers/read-answer.ts';
import type { UnreadableReason } from '../answers/reasons.ts';
import { splitLabel } from '../read/label.ts';
import { EQUIVALENCE, withoutPhrases } from '../read/phrases.ts';
import { MAX_LENGTH } from '../read/read-maths.ts';
import { compare, variable } from '../tree/build.ts';
import { isExpression, sidesOfEquation } from '../tree/shapes.ts';
import type { Tree } from '../tree/tree.ts';
import { isConstant, nodesOf, substitute, variablesOf } from '../tree/walk.ts';
import { checkCalculation } from './calculation.ts';
import { checkDomainLine, checkInsideDomain } from './domain-lines.ts';
import { combine, compareValues, type Exercise, OK } from './exercise.ts';
import { readLine } from './read-line.ts';
import { asCondition, checkResolution, givesSolutions, withExactValues } from './resolution.ts';
import type { LineResult } from './results.ts';
import { checkRemarks, type Definitions, remarksOf } from './side-lines.ts';

/** Naming a mistake tries many rewritings of a line, so lines are held shorter than answers. */
const MAX_NODES = 200;

const unreadable = (reason: UnreadableReason): LineResult => ({ status: 'unreadable', reason });
export const TOO_LONG = unreadable({ code: 'tooLong', position: 0, text: '' });

/** Follows a piece of working line by line, remembering where it has got to. */
export class Follower {
  private readonly exercise: Exercise;
  private readonly letters: string[];
  /** As typed, with the student's own letters. */
  private reached: Tree;
  private definitions: Definitions = {};

  constructor(exercise: Exercise) {
    this.exercise = exercise;
    this.letters = variablesOf(exercise.start);
    this.reached = exercise.start;
  }

  check(text: string, isHandedIn: boolean): LineResult {
    if (text.length > MAX_LENGTH) return TOO_LONG;
    if (isExpression(this.exercise.start)) return this.calculate(withoutPhrases(text));
    const parts = text.split(EQUIVALENCE).filter((part) => part.trim() !== '');
    if (parts.length < 2) return this.resolve(text, isHandedIn);
    return combine(parts.map((part, index) => this.resolve(part, isHandedIn && index === parts.length - 1)));
  }

  private calculate(typed: string): LineResult {
    const { start } = this.exercise;
    const isDerivative = start.type === 'derivative';
    const text = isDerivative ? typed.replace(/([uvw]['’′]?)\([a-z]\)/g, '$1   ') : typed;
    const whole = readLine(text, {});
    const aside = whole.ok && this.stepAside(whole.tree, (name) => isDerivative && /^[uvw]'?$/.test(name));
    if (aside) return aside;

    const { label, rest } = splitLabel(text);
    // In `x = 2x − x`, the first x is a member of the chain, not a name.
    const isMember = this.letters.includes(/^[^(\s]*/.exec(label ?? '')?.[0] ?? '');
    const reading = readLine(isMember ? text : rest, { sequences: sequencesOf(start) });
    if (!reading.ok) return unreadable(reading.error);
    const line = substitute(reading.tree, this.definitions);
    const refusal = this.refusalOf(line);
    if (refusal) return refusal;

    const recallsFunction =
      isDerivative && label && !/['’′]/.test(label) && compareValues(start.operand, line, this.exercise) === 'equal';
    if (recallsFunction) return OK;
    const firstSign = label !== undefined && /^[^=]*≈/.test(text.replace(label, '')) ? '≈' : '=';
    const { result, reached = this.reached } = checkCalculation(this.reached, line, firstSign, this.exercise);
    this.reached = reached;
    return result;
  }

  private resolve(text: string, isHandedIn: boolean): LineResult {
    const { start, letter } = this.exercise;
    const reading = readLine(text, { sets: !this.letters.includes('R'), sequences: sequencesOf(start) });
    if (!reading.ok) return unreadable(reading.error);
    const aside =
      this.stepAside(reading.tree, (name) => !(name in this.definitions)) ??
      (isHandedIn ? undefined : checkDomainLine(reading.tree, this.exercise));
    if (aside) return aside;

    const isBareSolution = sidesOfEquation(start) && isExpression(reading.tree) && isConstant(reading.tree);
    const typed = isBareSolution ? compare(variable(letter), '=', reading.tree) : reading.tree;
    const condition = asCondition(typed, this.letters);
    if (!condition) return unreadable({ code: 'wrongKind', kind: 'equation' });

    const before = substitute(this.reached, this.definitions);
    const exact = withExactValues(condition, before, letter);
    const after = substitute(exact, this.definitions);
    const refusal = this.refusalOf(after);
    if (refusal) return refusal;
    this.reached = exact;
    const result = checkResolution(before, after, this.exercise);
    const concludes = isHandedIn && this.letters.length === 1 && givesSolutions(typed);
    return concludes ? combine([result, checkInsideDomain(after, this.exercise)]) : result;
  }

  private stepAside(line: Tree, canDefine: (name: string) => boolean): LineResult | undefined {
    const remarks = remarksOf(line, this.exercise, canDefine);
    if (!remarks) return undefined;
    if (nodesOf(line).length > MAX_NODES) return TOO_LONG;
    const { result, definitions } = checkRemarks(remarks, this.reached, this.definitions, this.exercise);
    this.definitions = definitions;
    return result;
  }

  private refusalOf(line: Tree): LineResult | undefined {
    if (nodesOf(line).length > MAX_NODES) return TOO_LONG;
    const slip = mistypedLetter(line, this.letters);
    return slip && unreadable(slip);
  }
}
