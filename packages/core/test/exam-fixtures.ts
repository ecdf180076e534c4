import type { Compile } from '@cahier/richtext/document';
import { compileBody } from '../src/content/compile-body.ts';
import type { ItemType } from '../src/content/source.ts';
import { BLUEPRINTS, type Blueprint } from '../src/exams/blueprints.ts';
import { buildPaper, type Paper } from '../src/exams/paper.ts';
import { itemOf } from './coach-fixtures.ts';

const asPlainText: Compile = (text) => ({
  document: { blocks: [{ type: 'paragraph', content: [text] }], glyphs: {} },
  problems: [],
});

export const SUM_DRILL = '@tirer a dans 1..999\nCalculer {{a}} + 1.\n@réponse nombre : {{a + 1}}\n@étape On ajoute.';

export function blueprintOf(id: Blueprint['id']): Blueprint {
  const blueprint = BLUEPRINTS.find((each) => each.id === id);
  if (!blueprint) throw new Error(`No blueprint is named ${id}.`);
  return blueprint;
}

/** A paper made of these bodies, as an author writes them. They are named `exercise-1`, `drill-1` and so on. */
export function paperOf(
  id: Blueprint['id'],
  problems: string[],
  { drills = [] as string[], seed = 1, compile = asPlainText } = {},
): Paper | undefined {
  const itemsFrom = (type: ItemType, bodies: string[]) =>
    bodies.map((body, index) => ({
      ...itemOf(type, `${type}-${index + 1}`, { skills: [`${type}-skill-${index + 1}`] }),
      ...compileBody(type, body, compile).body,
      chapterId: 'bac',
      timesSat: 0,
    }));
  const choice = {
    blueprint: blueprintOf(id),
    seed,
    problems: itemsFrom('exercise', problems),
    drills: itemsFrom('drill', drills),
  };
  const items = [...choice.problems, ...choice.drills];
  return buildPaper(
    choice,
    [{ chapterId: 'bac', version: 1, tier: 'free', macros: {}, images: {}, locked: [], items }],
    compile,
  );
}
