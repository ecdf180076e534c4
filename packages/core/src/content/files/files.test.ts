import fc from 'fast-check';
import { GRADE_NAMES, GRADES } from '../grades.ts';
import { hasTitle, ITEM_TYPES } from '../source.ts';
import { readChapterFile } from './read-chapter.ts';
import { readItemFile } from './read-items.ts';
import { writeChapterFiles } from './write.ts';

const chapterFile = `format: 1
id: t-ln
titre: Logarithme
classe: terminale
Theme: Analyse
ordre: 6
compétences:
  - id: t-ln-algebre
    titre: Transformer
    prérequis: [1-exp-algebre]
`;

describe('a chapter file', () => {
  it('is read whatever the accents and case of its keys', () => {
    expect(readChapterFile(chapterFile).chapter).toEqual({
      id: 't-ln',
      grade: 'finalSpec',
      order: 6,
      title: 'Logarithme',
      theme: 'Analyse',
      role: 'course',
      examWeight: 50,
      skills: [{ id: 't-ln-algebre', title: 'Transformer', prerequisites: ['1-exp-algebre'] }],
    });
  });

  it.each([
    ['classe: terminale', 'classe: Troisième', 4, /Seconde, Première, Terminale/],
    ['format: 1', 'format: 2', 1, /format 1/],
    ['titre: Transformer', 'titre: Ln : règles', 9, /guillemets/],
    ['titre: Transformer', 'titre: *gras*', 9, /guillemets/],
    ['[1-exp-algebre]', '[Exp]', 10, /identifiant/],
  ])('names the line when "%s" becomes "%s"', (before, after, line, message) => {
    expect(readChapterFile(chapterFile.replace(before, after))).toEqual({
      problems: [{ line, message: expect.stringMatching(message) }],
    });
  });

  it('calls the first year Seconde', () => {
    expect(GRADES.map((grade) => GRADE_NAMES[grade])).toEqual(['Seconde', 'Première', 'Terminale']);
  });
});

describe('an item file', () => {
  const file =
    '# Exercices\n\n=== Exercice a-1 : Un titre : long\n@competences x, y\n@Durée 5 min\n@gratuit\n\nÉnoncé\n@étape Fait.\n\n=== carte a-2\nRecto\n@verso Verso\n';

  it('gives each item its settings, its body and their lines', () => {
    expect(readItemFile(file)).toEqual({
      problems: [],
      items: [
        {
          line: 3,
          bodyLine: 8,
          source: {
            id: 'a-1',
            type: 'exercise',
            title: 'Un titre : long',
            skills: ['x', 'y'],
            minutes: 5,
            isPremium: false,
            body: 'Énoncé\n@étape Fait.',
          },
        },
        {
          line: 11,
          bodyLine: 12,
          source: { id: 'a-2', type: 'card', title: '', skills: [], isPremium: true, body: 'Recto\n@verso Verso' },
        },
      ],
    });
  });

  it('reads the same when saved on Windows', () => {
    expect(readItemFile(file.replaceAll('\n', '\r\n'))).toEqual(readItemFile(file));
  });

  it.each([
    ['Du texte perdu\n=== carte a', 1, /n’appartient à rien/],
    ['=== devoir a : Titre', 1, /n’est pas un type/],
    ['=== cours Été : Titre', 1, /identifiant/],
    ['=== cours a', 1, /manque le titre/],
    ['=== carte a : Secret', 1, /pas de titre/],
    ['=== cours a : $x^2$', 1, /sans TeX/],
    ['=== cours a : Titre\n@gratuit non', 2, /Rien ne suit/],
    ['=== cours a : Titre\n\n@niveau 4', 3, /1, 2 ou 3/],
  ])('refuses %j', (text, line, message) => {
    expect(readItemFile(text).problems).toEqual([{ line, message: expect.stringMatching(message) }]);
  });
});

it('reads back any chapter that it writes', () => {
  const id = fc.stringMatching(/^[a-z0-9][a-z0-9-]{0,8}$/);
  const title = fc.stringMatching(/^[A-Zé0-9*#][a-z :’,#"]{0,20}[a-z?]$/);
  const chapter = fc.record({
    id,
    grade: fc.constantFrom(...GRADES),
    order: fc.nat(99),
    title,
    theme: title,
    role: fc.constantFrom('course', 'exam'),
    examWeight: fc.nat(100),
    skills: fc.array(fc.record({ id, title, prerequisites: fc.array(id) })),
  });
  const item = fc
    .record({
      id,
      type: fc.constantFrom(...ITEM_TYPES),
      title,
      isPremium: fc.boolean(),
      skills: fc.array(id),
      level: fc.constantFrom(undefined, 1, 2, 3),
      minutes: fc.constantFrom(undefined, 1, 240),
      body: fc.array(fc.constantFrom('Texte $x$', '@étape a', '====', 'a\n\n    b')).map((lines) => lines.join('\n')),
    })
    .map((drawn) => ({ ...drawn, title: hasTitle(drawn.type) ? drawn.title : '' }));

  const property = fc.property(chapter, fc.array(item), (source, items) => {
    const { 'chapitre.yaml': yaml, ...files } = writeChapterFiles(source, items);
    expect(readChapterFile(yaml).chapter).toEqual(source);
    const read = Object.values(files).flatMap((text) => readItemFile(text).items.map((written) => written.source));
    expect(read).toEqual(ITEM_TYPES.flatMap((type) => items.filter((written) => written.type === type)));
  });
  fc.assert(property, { seed: 27, numRuns: 60 });
});
