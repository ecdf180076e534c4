import { bind, type Context, createContext } from '@cahier/maths/formulas/context';
import { FormulaError } from '@cahier/maths/formulas/errors';
import { defineFunction, evaluateFormula } from '@cahier/maths/formulas/evaluate-formula';
import { asBoolean } from '@cahier/maths/formulas/values';
import type { Problem } from '../content/source.ts';
import { allValues, assign, drawValues } from './draw-values.ts';
import { atLine, type Branch, type Statement, type TextLine } from './template.ts';

/** A line that the draw keeps, with the values in force there. */
export type KeptLine = TextLine & { line: number; context: Context };

interface Run {
  kept: KeptLine[];
  /** The line of each constraint that made the draw start again. */
  rejections: number[];
  drawCount: number;
  problems: Problem[];
}

const MAX_REJECTIONS = 2000;
const TRIES_PER_BRANCH = 30;
const MAX_LINES = 2000;

/** Runs the directives, again and again until every constraint holds. Nothing is printed yet. */
export function runTemplate(
  statements: Statement[],
  seed: number,
  problems: Problem[],
): Pick<Run, 'kept' | 'rejections'> {
  const run: Run = { kept: [], rejections: [], drawCount: 0, problems };
  if (!retry(statements, createContext(seed), run, Infinity) && problems.length === 0) {
    problems.push({ line: run.rejections.at(-1) ?? 1, message: 'Aucun tirage ne respecte cette contrainte.' });
  }
  return run;
}

/** Each of these functions gives the values in force afterwards, or undefined if the draw is rejected or faulty. */
function retry(statements: Statement[], context: Context, run: Run, tries: number): Context | undefined {
  const keptBefore = run.kept.length;
  for (let tried = 0; tried < tries && run.rejections.length < MAX_REJECTIONS; tried++) {
    const { drawCount } = run;
    const after = runAll(statements, context, run);
    if (after) return after;
    run.kept.length = keptBefore;
    if (run.problems.length > 0 || (run.drawCount === drawCount && tries < Infinity)) break;
  }
  return undefined;
}

function runAll(statements: Statement[], start: Context, run: Run): Context | undefined {
  return statements.reduce<Context | undefined>(
    (context, statement) => context && atLine(statement.line, run.problems, () => runOne(statement, context, run)),
    start,
  );
}

function runOne(statement: Statement, context: Context, run: Run): Context | undefined {
  const reject = (): undefined => void run.rejections.push(statement.line);
  context.spend(1);
  switch (statement.kind) {
    case 'text':
      if (run.kept.push({ ...statement, context }) > MAX_LINES) throw new FormulaError('Ce tirage est trop long.');
      return context;
    case 'draw':
      run.drawCount++;
      return drawValues(statement, context) ?? reject();
    case 'set':
      return assign(statement.target, evaluateFormula(statement.formula, context), context);
    case 'define':
      return bind(context, statement.name, defineFunction(statement.parameters, statement.formula, context));
    case 'require':
      return asBoolean(evaluateFormula(statement.condition, context)) ? context : reject();
    case 'if':
      return runBranch(statement.branches, context, run);
    case 'for':
      return allValues(statement.source, context).reduce<Context | undefined>((outer, value) => {
        outer?.spend(1);
        return outer && runAll(statement.body, assign(statement.target, value, outer), run);
      }, context);
  }
}

/** A branch is redrawn on its own first. Otherwise a case would come up as rarely as its constraints are met. */
function runBranch(branches: Branch[], context: Context, run: Run): Context | undefined {
  for (const { line, condition, body } of branches) {
    const applies = !condition || atLine(line, run.problems, () => asBoolean(evaluateFormula(condition, context)));
    if (applies === undefined) return undefined;
    if (applies) return retry(body, context, run, TRIES_PER_BRANCH);
  }
  return context;
}
