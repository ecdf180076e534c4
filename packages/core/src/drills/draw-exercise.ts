import type { Compile, Images } from '@cahier/richtext/document';
import { compileBody } from '../content/compile-body.ts';
import type { ExerciseBody } from '../content/items.ts';
import { drawDrill } from './draw-drill.ts';

/** One draw of a drill, ready to show. Undefined if that draw is faulty. */
export function drawExercise(
  template: string,
  seed: number,
  compile: Compile,
  images: Images,
): ExerciseBody | undefined {
  const drawn = drawDrill(template, seed);
  if (drawn.problems.length > 0) return undefined;
  const { body, problems } = compileBody('exercise', drawn.body, (markdown) => {
    const compiled = compile(markdown);
    return { ...compiled, document: { ...compiled.document, images } };
  });
  return problems.length === 0 && body.type === 'exercise' ? body : undefined;
}
