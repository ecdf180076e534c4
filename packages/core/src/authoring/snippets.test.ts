import { createCompiler } from '@cahier/richtext/compile';
import { checkItem } from '../checks/check-item.ts';
import { BOX_SNIPPETS, DRILL_SNIPPETS, EXERCISE_SNIPPETS, FORMULA_SNIPPETS, TEXT_SNIPPETS } from './snippet-menus.ts';
import { insertSnippet, type Snippet } from './snippets.ts';
import { STARTERS } from './starters.ts';

const compile = createCompiler();
const problemsOf = (type, body: string) => checkItem({ type, body }, { compile }).problems;

/** Square quotes mark the selection, before and after. */
function insert(marked: string, snippet: Snippet) {
  const { text, selection } = insertSnippet(
    marked.replace(/[「」]/g, ''),
    { start: marked.indexOf('「'), end: marked.indexOf('」') - 1 },
    snippet,
  );
  return {
    text,
    marked: `${text.slice(0, selection.start)}「${text.slice(selection.start, selection.end)}」${text.slice(selection.end)}`,
  };
}

test.each([
  ['Soit 「」.', 'maths', '\\sqrt{‹x›}', 'Soit $\\sqrt{「x」}$.'],
  ['Soit $1 + 「2y」$.', 'maths', '\\sqrt{‹x›}', 'Soit $1 + \\sqrt{「2y」} $.'],
  ['5 \\$ et $$a$$ 「」', 'maths', '‹x›^2', '5 \\$ et $$a$$ $「x」^2$'],
  ['Avant.\n「Un mot.」Après.', 'block', '## ‹Titre›', 'Avant.\n\n## 「Un mot.」\n\nAprès.'],
  ['「」', 'block', '---', '---「」'],
])('inserts into %j', (before, kind, text, after) => {
  expect(insert(before, { kind, text }).marked).toBe(after);
});

test.each(['lesson', 'sheet', 'exercise', 'drill'])('a new %s can be published as it is', (type) => {
  expect(problemsOf(type, STARTERS[type].body)).toEqual([]);
});

test.each([...FORMULA_SNIPPETS, ...BOX_SNIPPETS, ...TEXT_SNIPPETS])('$title compiles', (snippet) => {
  expect(problemsOf('lesson', insert('Texte 「」', snippet).text)).toEqual([]);
});

test.each(EXERCISE_SNIPPETS)('$title fits an exercise', (snippet) => {
  const answer = /^@(réponse|bon)/.test(snippet.text) ? '' : '@réponse nombre : 1';
  const exercise = `@question Combien ?\n@étape Voici.\n${answer}「」\n@question Pourquoi ?\n@étape Voilà.`;
  expect(problemsOf('exercise', insert(exercise, snippet).text)).toEqual([]);
});

test.each(DRILL_SNIPPETS)('$title fits a drill', (snippet) => {
  expect(problemsOf('drill', insert(`${STARTERS.drill.body} 「」`, snippet).text)).toEqual([]);
});
