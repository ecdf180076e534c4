import { unnamed } from '../answers/answer-shape.ts';
import { mistypedLetter, sequencesOf } from '../answers/read-answer.ts';
import type { UnreadableReason } from '../answers/reasons.ts';
import { splitLabel } from '../read/label.ts';
import { normalizeTimesSigns } from '../read/phrases.ts';
import { MAX_LENGTH } from '../read/read-maths.ts';
import { isCondition } from '../solve/conditions.ts';
import { isRealSet, isSolved, joinConditions } from '../solve/real-sets.ts';
import { isExpression, sidesOfEquation } from '../tree/shapes.ts';
import type { Tree } from '../tree/tree.ts';
import { isConstant, nodesOf, substitute, variablesOf } from '../tree/walk.ts';
import { checkCalculation, checkSideCalculation } from './calculation.ts';
import { type Clause, splitClauses } from './clauses.ts';
import { checkDomainLine } from './domain-lines.ts';
import { combine, compareValues, type Exercise, OK, UNDECIDED } from './exercise.ts';
import { checkNumericSideLine, NumericSideLines } from './numeric-side-lines.ts';
import { checkQuotedFormula, inferFunctions, usesFunctionLetters } from './quoted-formulas.ts';
import { readLine } from './read-line.ts';
import { asCondition, givesSolutions, withExactValues, resolveNamedSolutions } from './resolution.ts';
import { type DeferredResult, ResolutionState } from './resolution-state.ts';
import type { LineResult } from './results.ts';
import { checkRemarks, type Definitions, remarksOf } from './side-lines.ts';
import { checkAlwaysTrue, checkPremise } from './statements.ts';
import { getTrinomialValues } from './trinomial.ts';

/** Naming a mistake tries many rewritings of a line, so lines are held shorter than answers. */
const MAX_NODES = 200;
const ROOT_INDEX = /(?<=[a-zA-Z])_?[12₁₂](?=\s*=)/;

const unreadable = (reason: UnreadableReason): LineResult => ({ status: 'unreadable', reason });
export const TOO_LONG = unreadable({ code: 'tooLong', position: 0, text: '' });
const NOT_A_CONDITION = unreadable({ code: 'wrongKind', kind: 'equation' });

/** Follows a piece of working line by line, remembering where it has got to. */
export class Follower {
  private readonly exercise: Exercise;
  private readonly letters: string[];
  private readonly resolution: ResolutionState;
  private readonly numericSideLines: NumericSideLines;
  /** The last step of the main line, as typed, with the student's own letters. */
  private reached: Tree;
  /** The steps typed since then in branches of a resolution, latest first. */
  private branchSteps: Tree[] = [];
  private definitions: Definitions = {};

  constructor(exercise: Exercise) {
    this.exercise = exercise;
    this.letters = variablesOf(exercise.start);
    this.resolution = new ResolutionState(exercise);
    this.numericSideLines = new NumericSideLines(exercise);
    this.reached = exercise.start;
  }

  check(text: string, lineIndex: number, isHandedIn: boolean): LineResult {
    if (text.length > MAX_LENGTH) return TOO_LONG;
    if (text.trim() === '') return unreadable({ code: 'empty', position: 0, text: '' });
    const clauses = splitClauses(this.letters.includes('x') ? text : normalizeTimesSigns(text));
    if (!clauses) return UNDECIDED;
    if (clauses.length === 0) return isHandedIn ? UNDECIDED : { status: 'comment' };

    // « avec X = eˣ » goes first, since it defines a letter of the step before it.
    const isDefinition = (clause: Clause): boolean => clause.role === 'premise' && /^\s*[a-z]\s*=/i.test(clause.text);
    const ordered = [...clauses.filter(isDefinition), ...clauses.filter((clause) => !isDefinition(clause))];
    return combine(
      ordered.map((clause) => this.checkClause(clause, lineIndex, isHandedIn && clause === ordered.at(-1))),
    );
  }

  /** The results of earlier lines that depend on how the working ends. */
  finish(isHandedIn: boolean): DeferredResult[] {
    return [...this.resolution.finish(isHandedIn), ...this.numericSideLines.finish(isHandedIn)];
  }

  private checkClause({ role, text: typed }: Clause, lineIndex: number, isHandedIn: boolean): LineResult {
    const { start } = this.exercise;
    const text = start.type === 'derivative' ? typed.replace(/([uvw]['’′]?)\([a-z]\)/g, '$1   ') : typed;
    if (role === 'step' && isExpression(start)) return this.calculate(text, lineIndex);

    const vocabulary = { sets: !this.letters.includes('R'), sequences: sequencesOf(start) };
    const reading = readLine(role === 'rejection' ? text.replace(ROOT_INDEX, '') : text, vocabulary);
    if (!reading.ok) return unreadable(reading.error);
    const aside =
      role !== 'rejection' &&
      (this.stepAside(reading.tree) ?? (isHandedIn ? undefined : checkDomainLine(reading.tree, this.exercise)));
    if (aside) return aside;
    if (role === 'step') return this.resolve(reading.tree, lineIndex, isHandedIn);

    const condition = asCondition(resolveNamedSolutions(reading.tree, this.exercise.letter), this.letters);
    if (!condition) return NOT_A_CONDITION;
    const statement = this.expandLetters(condition);
    const refusal = this.refusalOf(statement);
    if (refusal) return refusal;
    return role === 'premise'
      ? checkPremise(statement, this.expandLetters(this.reached), this.exercise)
      : this.resolution.checkRejection(statement);
  }

  private calculate(text: string, lineIndex: number): LineResult {
    const { start } = this.exercise;
    const isDerivative = start.type === 'derivative';
    const whole = readLine(text, {});
    const aside = whole.ok && this.stepAside(whole.tree);
    if (aside) return aside;

    const { label, rest } = splitLabel(text);
    // In `x = 2x − x`, the first x is a member of the chain, not a name.
    const isMember = [...this.letters, 'e'].includes(/^[^(\s]*/.exec(label ?? '')?.[0] ?? '');
    const reading = readLine(isMember ? text : rest, { sequences: sequencesOf(start) });
    if (!reading.ok) return unreadable(reading.error);
    let line = this.expandLetters(reading.tree);
    if (isDerivative && usesFunctionLetters(line, this.exercise)) {
      const functions = inferFunctions(line, start.operand, this.exercise);
      if (!functions) return UNDECIDED;
      line = substitute(line, functions);
    }
    const refusal = this.refusalOf(line);
    if (refusal) return refusal;

    const recallsFunction =
      isDerivative && label && !/['’′]/.test(label) && compareValues(start.operand, line, this.exercise) === 'equal';
    if (recallsFunction) return OK;
    const sideResult =
      (label === undefined || isMember) &&
      (checkSideCalculation(this.reached, line, this.exercise) ??
        this.numericSideLines.check(line, lineIndex, this.reached));
    if (sideResult) return sideResult;
    const firstSign = label !== undefined && /^[^=]*≈/.test(text.replace(label, '')) ? '≈' : '=';
    const { result, reached = this.reached } = checkCalculation(this.reached, line, firstSign, this.exercise);
    this.reached = reached;
    this.numericSideLines.recordStep(reached);
    return result;
  }

  private resolve(line: Tree, lineIndex: number, isHandedIn: boolean): LineResult {
    const sideResult = checkNumericSideLine(line, this.expandLetters(this.reached), this.exercise);
    // A side calculation does not conclude an unsolved equation.
    if (sideResult) return isHandedIn && !givesSolutions(this.reached) ? combine([sideResult, UNDECIDED]) : sideResult;

    const { start, letter } = this.exercise;
    const typed = sidesOfEquation(start) ? resolveNamedSolutions(line, letter) : line;
    const condition = asCondition(typed, this.letters);
    if (!condition) return NOT_A_CONDITION;

    const exact = withExactValues(condition, this.expandLetters(this.reached), letter);
    const after = this.expandLetters(exact);
    const refusal = this.refusalOf(after);
    if (refusal) return refusal;

    const isSet = isRealSet(unnamed(typed));
    // `b² − 4ac = 25`, or the verification of a solution.
    const isNumericAside = !isSet && isConstant(after) && (!isConstant(typed) || isSolved(this.reached));
    if (isNumericAside && checkAlwaysTrue(this.expandLetters(condition), this.exercise).status === 'ok') return OK;

    const step = {
      lineIndex,
      condition: after,
      isSet,
      givesSolutions: this.letters.length === 1 && givesSolutions(typed),
    };
    const result = this.resolution.checkStep(step, Object.values(this.definitions).filter(isConstant));
    this.branchSteps = this.resolution.isInBranch ? [exact, ...this.branchSteps] : [];
    if (!this.resolution.isInBranch) this.reached = substitute(exact, this.getImplicitValues(exact));
    return result;
  }

  private stepAside(line: Tree): LineResult | undefined {
    if (nodesOf(line).length > MAX_NODES) return TOO_LONG;
    const remarks = remarksOf(line, this.exercise, (name) => this.canDefine(name));
    if (!remarks) return this.checkAboutDiscriminant(line) ?? checkQuotedFormula(line, this.exercise);
    const { result, definitions } = checkRemarks(remarks, this.getContext(), this.definitions, this.exercise);
    this.definitions = definitions;
    return result;
  }

  /** Checks `√Δ = 5`. Undefined for a line with any other letter. */
  private checkAboutDiscriminant(line: Tree): LineResult | undefined {
    const isAboutDiscriminant = isCondition(line) && /^[Δδ]$/.test(variablesOf(line).join());
    return isAboutDiscriminant ? checkAlwaysTrue(this.expandLetters(line), this.exercise) : undefined;
  }

  private canDefine(name: string): boolean {
    const { start } = this.exercise;
    return isExpression(start) ? start.type === 'derivative' && /^[uvw]'?$/.test(name) : !(name in this.definitions);
  }

  /** The lines that a side line may be about. */
  private getContext(): Tree {
    return joinConditions('and', [...this.branchSteps, this.reached]);
  }

  /** Rewrites `line` in the letters of the exercise. */
  private expandLetters(line: Tree): Tree {
    return substitute(line, { ...this.getImplicitValues(line), ...this.definitions });
  }

  /** The values of a, b, c, Δ, α and β, which `line` may use without defining them. */
  private getImplicitValues(line: Tree): Definitions {
    const names = variablesOf(line).filter((name) => !this.letters.includes(name) && !(name in this.definitions));
    return names.length > 0 ? getTrinomialValues(this.getContext(), names) : {};
  }

  private refusalOf(line: Tree): LineResult | undefined {
    if (nodesOf(line).length > MAX_NODES) return TOO_LONG;
    const slip = mistypedLetter(line, this.letters);
    return slip && unreadable(slip);
  }
}
