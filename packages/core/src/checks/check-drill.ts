import type { Compile } from '@cahier/richtext/document';
import { readBody } from '../content/body/read-body.ts';
import type { ItemBody } from '../content/items.ts';
import type { Problem, SourceText } from '../content/source.ts';
import { textsOf } from '../content/texts.ts';
import { type DrawnDrill, prepareDrill } from '../drills/draw-drill.ts';
import { checkBody } from './check-body.ts';
import { checkPrinting } from './check-printing.ts';

export const DEFAULT_SEEDS = 25;
const LEAST_STATEMENTS = 6;
/** Variety is judged on as many draws as it takes, up to this, so that it does not depend on `seeds`. */
const DRAWS_FOR_VARIETY = 80;
const MOST_TRIES_PER_DRAW = 100;

/** Checks the draws of seeds 1 to `seeds`. A faulty line is reported for its first faulty draw only. */
export function checkDrill(template: string, compile: Compile, seeds: number): Problem[] {
  const draw = prepareDrill(template);
  const checkDraw = drawChecker(template, compile);
  const problems: Problem[] = [];
  const statements = new Set<string>();
  const rejections: number[] = [];
  let seed = 0;

  while (seed < seeds || (statements.size < LEAST_STATEMENTS && seed < DRAWS_FOR_VARIETY)) {
    const drawn = draw(++seed);
    const read = readBody('exercise', drawn.body);
    const found = drawn.problems.length > 0 || seed > seeds ? drawn.problems : checkDraw(drawn, read);
    const fresh = found.filter(({ line }) => !problems.some((known) => known.line === line));
    problems.push(...fresh.map(({ line, message }) => ({ line, message: `${message} (tirage ${seed})` })));
    if (drawn.problems.length > 0) return problems;
    statements.add(statementOf(read.body));
    rejections.push(...drawn.rejections);
  }

  if (statements.size < LEAST_STATEMENTS) {
    const message = `Cet entraînement ne donne que ${statements.size} énoncé(s) : il en faut au moins ${LEAST_STATEMENTS}.`;
    problems.push({ line: 1, message });
  }
  // Fewer seeds get the usual allowance, so that publishing never refuses what the full check accepts.
  if (rejections.length > MOST_TRIES_PER_DRAW * Math.max(seed, DEFAULT_SEEDS)) {
    const message = `Il faut environ ${Math.round(rejections.length / seed)} essais par tirage : choisir d’abord la réponse, puis en déduire l’énoncé.`;
    problems.push({ line: mostFrequent(rejections), message });
  }
  return problems;
}

function drawChecker(
  template: string,
  compile: Compile,
): (drawn: DrawnDrill, read: ReturnType<typeof readBody>) => Problem[] {
  const written = template.split('\n');
  const compiled = new Set<string>();

  // Typesetting is the slow part, and other digits cannot make it fail, except in a figure.
  const checkTypesetting = ({ text, line }: SourceText): Problem[] => {
    const shape = /```(?!python|sortie)\S/.test(text) ? text : text.replace(/\d+/g, '0');
    if (compiled.has(shape)) return [];
    compiled.add(shape);
    return compile(text).problems.map((problem) => ({ ...problem, line: line + problem.line - 1 }));
  };

  return ({ lines }, read) => {
    const templateLine = (line: number): number => lines[line - 1] ?? 1;
    const texts = textsOf(read.body);
    return [
      ...read.problems,
      ...texts.flatMap(checkTypesetting),
      ...texts.flatMap((text) => checkPrinting(text, (line) => written[templateLine(line) - 1] ?? '')),
      ...checkBody(read),
    ].map(({ line, message }) => ({ line: templateLine(line), message }));
  };
}

function statementOf(body: ItemBody<SourceText>): string {
  if (body.type !== 'exercise') return '';
  const asked = body.questions.flatMap(({ lead, prompt, response }) => [
    lead,
    prompt,
    ...(response?.kind === 'typed' ? response.fields.map(({ label }) => label) : (response?.choices ?? [])),
  ]);
  return [body.statement, ...asked].map((part) => part?.text).join('\n');
}

function mostFrequent(lines: number[]): number {
  const count = (wanted: number): number => lines.filter((line) => line === wanted).length;
  return [...new Set(lines)].reduce((best, line) => (count(line) > count(best) ? line : best));
}
