import { UndefinedValue } from '@cahier/maths/formulas/errors';
import type { Directive } from '../content/body/directives.ts';
import type { Problem } from '../content/source.ts';
import { fillLine } from './fill-line.ts';
import { settingsOf } from './media.ts';
import { readTemplate } from './read-template.ts';
import { findRepeats } from './repeats.ts';
import { type KeptLine, runTemplate } from './run-template.ts';
import { atLine } from './template.ts';

export interface DrawnDrill {
  /** The body of an exercise. Empty when there are problems. */
  body: string;
  /** The template's line for each line of `body`. */
  lines: number[];
  /** The line of each constraint that made the draw start again. */
  rejections: number[];
  /** At lines of the template. */
  problems: Problem[];
}

/** The exercise that a seed makes of a drill: see docs/content/drills.md. */
export function drawDrill(template: string, seed: number): DrawnDrill {
  return prepareDrill(template)(seed);
}

/** Reads the template once, for several draws. */
export function prepareDrill(template: string): (seed: number) => DrawnDrill {
  const unreadable: Problem[] = [];
  const statements = readTemplate(template, unreadable);
  return (seed) => {
    const problems = [...unreadable];
    const { kept, rejections } = runTemplate(problems.length > 0 ? [] : statements, seed, problems);
    const printed = print(kept, problems);
    return { body: joined(printed), lines: printed.map(({ line }) => line), rejections, problems };
  };
}

interface PrintedLine {
  text: string;
  line: number;
  directive?: Directive;
}

function print(kept: KeptLine[], problems: Problem[]): PrintedLine[] {
  const settings = settingsOf(kept);
  const dropped = new Set<Directive | undefined>();
  const printed: PrintedLine[] = [];

  for (const [index, keptLine] of kept.entries()) {
    const { directive, media = [] } = settings[index] ?? {};
    atLine(keptLine.line, problems, () => {
      try {
        printed.push({ text: fillLine(keptLine, media), line: keptLine.line, directive });
      } catch (error) {
        // A faulty method may lead nowhere with these numbers.
        if (error instanceof UndefinedValue && (directive?.name === 'mistake' || directive?.name === 'wrong'))
          dropped.add(directive);
        else throw error;
      }
    });
    if (problems.length > 0) return [];
  }

  const defined = printed.filter(({ directive }) => !dropped.has(directive));
  const repeats = new Set(findRepeats(joined(defined)).map(({ line }) => defined[line - 1]?.directive));
  return defined.filter(({ directive }) => !directive || !repeats.has(directive));
}

function joined(lines: PrintedLine[]): string {
  return lines.map(({ text }) => text).join('\n');
}
