import { readBody } from '@cahier/core/content/body/read-body';
import type { WrittenAnswer } from '@cahier/core/content/body/read-fields';
import type { ItemBody } from '@cahier/core/content/items';
import type { ItemSource, Problem, SourceText } from '@cahier/core/content/source';
import { drawDrill } from '@cahier/core/drills/draw-drill';

/** An item as a student meets it: a drill has its parameters filled in. */
export interface Draw {
  text: string;
  body: ItemBody<SourceText>;
  answers: WrittenAnswer[];
  /** Placed in the item as written. */
  problems: Problem[];
  /** The line of the item as written that a line of `text` comes from. */
  sourceLine: (line: number) => number;
}

export function drawItem({ type, body }: ItemSource, seed: number): Draw {
  if (type !== 'drill') return { ...readBody(type, body), text: body, sourceLine: (line) => line };
  const drawn = drawDrill(body, seed);
  const read = readBody('exercise', drawn.body);
  const sourceLine = (line: number) => drawn.lines[line - 1] ?? 1;
  const misread = read.problems.map((problem) => ({ ...problem, line: sourceLine(problem.line) }));
  return { ...read, text: drawn.body, problems: [...drawn.problems, ...misread], sourceLine };
}

export const hasQuestions = ({ type }: ItemSource): boolean => ['exercise', 'drill', 'question'].includes(type);
