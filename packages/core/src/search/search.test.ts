import { plainText } from '@cahier/richtext/plain-text';
import fc from 'fast-check';
import { indexChapter } from './index-chapter.ts';
import { search } from './search.ts';
import { searchForm } from './search-form.ts';

const text = (words: string) => ({ blocks: [{ type: 'paragraph', content: [words] }], glyphs: {} });
const filler = 'Encore quelques mots. '.repeat(20);

const open = [
  {
    id: 'tangent',
    type: 'lesson',
    title: 'Tangentes',
    body: text(`${filler}Le nombre dérivé est la pente. ${filler}`),
  },
  { id: 'number', type: 'lesson', title: 'Nombre dérivé', body: text('L’équation x² = 1 dans ℝ, au nœud de l’arbre.') },
  {
    id: 'speed',
    type: 'exercise',
    title: 'Vitesse',
    statement: text('Une bille tombe.'),
    questions: [{ steps: [text('Réponse : quarante.')] }],
  },
];
const locked = { id: 'locked', type: 'lesson', title: 'Extremums' };
const chapter = {
  id: 'deriv',
  title: 'Dérivation',
  skills: [{ title: 'Étudier des variations' }],
  items: [...open, locked],
};
const entries = indexChapter(chapter, open, plainText);
const idsFor = (query: string) => search(entries, query).map((hit) => hit.id);

test.each(['nombre dérivé', 'NOMBRE DERIVE', '  dérivés   nombres ', 'nombre de\u0301rive\u0301', 'le nomb dérivé'])(
  '"%s" finds the lesson of that title, then the one that mentions it',
  (query) => expect(idsFor(query)).toEqual(['number', 'tangent']),
);

test.each(["l'equation", 'x2', 'noeud', 'NŒUD'])('"%s" matches as a keyboard types it', (query) => {
  expect(idsFor(query)).toEqual(['number']);
});

test.each(['', '   ', '.*', '\\', 'ente', 'pente girafe'])('"%s" finds nothing', (query) => {
  expect(idsFor(query)).toEqual([]);
});

test('a chapter is found by its title or its skills, without bringing all its items', () => {
  expect(idsFor('derivation')).toEqual(['deriv']);
  expect(idsFor('variations')).toEqual(['deriv']);
  expect(idsFor('derivation bille')).toEqual(['speed']);
});

test('an abbreviation finds the words that it stands for', () => {
  const continuity = { ...chapter, skills: [{ title: 'Appliquer le théorème des valeurs intermédiaires' }], items: [] };
  expect(search(indexChapter(continuity, [], plainText), 'TVI')).toHaveLength(1);
});

test('a locked item is found by its title alone, and a solution is never searched', () => {
  expect(search(entries, 'extremum')).toEqual([{ ...locked, chapterId: 'deriv', excerpt: '' }]);
  expect(idsFor('quarante')).toEqual([]);
});

test('the excerpt is a few whole words around the match, as they were written', () => {
  const [{ excerpt }] = search(entries, 'pente');
  expect(excerpt).toMatch(/^…(Encore|quelques|mots).* Le nombre dérivé est la pente\. .*(Encore|quelques|mots\.)…$/);
  expect(excerpt.length).toBeLessThan(170);
});

test('the search form of any text is as long as the text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (any) => searchForm(any).length === any.length),
    { seed: 1 },
  );
});
