import { isSolved, joinConditions } from '../solve/real-sets.ts';
import { ZERO } from '../tree/build.ts';
import { splitOn } from '../tree/shapes.ts';
import type { Tree } from '../tree/tree.ts';
import { type BranchKind, classifyBranch, isAboutPartOf, isEquation } from './branches.ts';
import { checkInsideDomain } from './domain-lines.ts';
import { type Exercise, OK, UNDECIDED } from './exercise.ts';
import { checkResolution } from './resolution.ts';
import type { LineResult, Mistake } from './results.ts';
import { areEquivalent, checkNeverTrue } from './statements.ts';

export interface ResolutionStep {
  lineIndex: number;
  /** In the letters of the exercise. */
  condition: Tree;
  /** Typed as a set, such as `S = {1 ; 2}`. */
  isSet: boolean;
  givesSolutions: boolean;
}

/** A result for an earlier line, known only once every line is read. */
export interface DeferredResult {
  lineIndex: number;
  result: LineResult;
}

interface Branch {
  kind: BranchKind;
  opening: ResolutionStep;
  reached: Tree;
  /** The mistake of `opening` when it is read as a step of the main line. */
  mistake: Mistake;
}

/**
 * The main line of a resolution and its open branches. The line that opens a branch is accepted provisionally:
 * `finish` marks it wrong if the working ends without completing the branches or returning to the main line.
 */
export class ResolutionState {
  private readonly exercise: Exercise;
  private main: Tree;
  private branches: Branch[] = [];
  private lastStep?: ResolutionStep;
  private readonly rejected: Tree[] = [];
  private readonly deferred: DeferredResult[] = [];

  constructor(exercise: Exercise) {
    this.exercise = exercise;
    this.main = exercise.start;
  }

  get isInBranch(): boolean {
    return this.branches.length > 0;
  }

  checkStep(step: ResolutionStep, statedRoots: Tree[]): LineResult {
    const result = checkResolution(this.main, step.condition, this.exercise);
    const branchResult = result.status === 'wrong' && this.checkInBranch(step, result.mistake, statedRoots);
    if (!branchResult || this.branches.at(-1)?.kind === 'case') this.lastStep = step;
    if (branchResult) return branchResult;

    const firstCase = this.branches.find(({ kind }) => kind === 'case');
    if (firstCase && !this.areBranchesComplete()) this.deferred.push(toFailure(firstCase));
    this.branches = [];
    this.main = step.condition;
    return result;
  }

  checkRejection(condition: Tree): LineResult {
    this.rejected.push(condition);
    this.branches = this.branches.filter(({ kind }) => kind !== 'auxiliary');
    return checkNeverTrue(condition, this.exercise);
  }

  finish(isHandedIn: boolean): DeferredResult[] {
    const branch = this.branches.find(({ kind }) => kind !== 'auxiliary') ?? this.branches.at(-1);
    if (branch && !this.areBranchesComplete()) {
      const failure = toFailure(branch);
      return [...this.deferred, !isHandedIn && this.isPlausible(branch) ? { ...failure, result: UNDECIDED } : failure];
    }
    if (!isHandedIn || !this.lastStep?.givesSolutions) return this.deferred;

    const { lineIndex, condition } = this.lastStep;
    const isRejected = (part: Tree): boolean => this.rejected.some((rejected) => areEquivalent(part, rejected, {}));
    const kept = this.lastStep.isSet ? [condition] : splitOn(condition, 'or').filter((part) => !isRejected(part));
    return [...this.deferred, { lineIndex, result: checkInsideDomain(joinConditions('or', kept), this.exercise) }];
  }

  /** Undefined when `step` belongs to the main line. */
  private checkInBranch(step: ResolutionStep, mistake: Mistake, statedRoots: Tree[]): LineResult | undefined {
    const { condition, isSet } = step;
    if (mistake.code === 'undefinedValue' || (isSet && this.branches.length > 1)) return undefined;
    const branch = this.branches.at(-1);
    // A condition of the domain is solved over ℝ, since inside the domain it always holds.
    const setting = branch?.kind === 'auxiliary' ? { ...this.exercise, start: ZERO } : this.exercise;
    const result = branch && checkResolution(branch.reached, condition, setting);
    const isBeingSolved = (branch?.kind === 'case' || branch?.kind === 'signStudy') && !isSolved(branch.reached);
    const solvesBranch =
      isBeingSolved && !isSet && isSolved(condition) && isEquation(condition) === isEquation(branch.reached);
    if (branch && (result?.status === 'ok' || solvesBranch)) {
      if (result?.status === 'ok') branch.reached = condition;
      return result;
    }

    const kind = isSet ? undefined : classifyBranch(condition, this.main, statedRoots, this.exercise);
    if (!kind) return undefined;
    this.branches.push({ kind, opening: step, reached: condition, mistake });
    return OK;
  }

  /** Whether the cases of an equation, or the consequences of a system, together have the solutions of the main line. */
  private areBranchesComplete(): boolean {
    const parts = this.branches.filter(({ kind }) => kind === 'case' || kind === 'consequence');
    const conditions = parts.map(({ opening }) => opening.condition);
    const joined = joinConditions(parts[0]?.kind === 'case' ? 'or' : 'and', conditions);
    return parts.length > 0 && areEquivalent(joined, this.main, this.exercise);
  }

  /** Whether an unfinished branch is more likely deliberate than a faulty step. */
  private isPlausible({ kind, opening: { condition }, mistake }: Branch): boolean {
    if ('part' in mistake) return false;
    return (
      kind === 'auxiliary' || kind === 'consequence' || (!isSolved(condition) && isAboutPartOf(condition, this.main))
    );
  }
}

function toFailure({ opening, mistake }: Branch): DeferredResult {
  return { lineIndex: opening.lineIndex, result: { status: 'wrong', mistake } };
}
