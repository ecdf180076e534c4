import type { Compile } from '@cahier/richtext/document';
import { compileBody } from '../src/content/compile-body.ts';
import type { ItemType } from '../src/content/source.ts';
import { BLUEPRINTS, type Blueprint } from '../src/exams/blueprints.ts';
import { buildPaper, type Paper } from '../src/exams/paper.ts';
import { createItem } from './coach-fixtures.ts';

const compileAsPlainText: Compile = (text) => ({
  document: { blocks: [{ type: 'paragraph', content: [text] }], glyphs: {} },
  problems: [],
});

export const SUM_DRILL = '@tirer a dans 1..999\nCalculer {{a}} + 1.\n@réponse nombre : {{a + 1}}\n@étape On ajoute.';

export function getBlueprint(id: Blueprint['id']): Blueprint {
  const blueprint = BLUEPRINTS.find((each) => each.id === id);
  if (!blueprint) throw new Error(`Unknown blueprint id: ${id}.`);
  return blueprint;
}

/** A paper made of these bodies, as an author writes them. They are named `exercise-1`, `drill-1` and so on. */
export function createPaper(
  id: Blueprint['id'],
  problems: string[],
  { drills = [] as string[], seed = 1, compile = compileAsPlainText } = {},
): Paper | undefined {
  const compileItems = (type: ItemType, bodies: string[]) =>
    bodies.map((body, index) => ({
      ...createItem(type, `${type}-${index + 1}`, { skills: [`${type}-skill-${index + 1}`] }),
      ...compileBody(type, body, compile).body,
      chapterId: 'bac',
      timesSat: 0,
    }));
  const choice = {
    blueprint: getBlueprint(id),
    seed,
    newPaperCount: 1,
    problems: compileItems('exercise', problems),
    drills: compileItems('drill', drills),
  };
  const items = [...choice.problems, ...choice.drills];
  return buildPaper(
    choice,
    [{ chapterId: 'bac', version: 1, tier: 'free', macros: {}, images: {}, locked: [], items }],
    compile,
  );
}
