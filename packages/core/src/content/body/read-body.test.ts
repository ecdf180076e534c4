import fc from 'fast-check';
import { ITEM_TYPES } from '../source.ts';
import { mapTexts } from '../texts.ts';
import { DIRECTIVE_KEYWORDS } from './directives.ts';
import { readBody } from './read-body.ts';
import { readVideoId } from './youtube.ts';

const read = (type, ...lines) => {
  const result = readBody(type, lines.join('\n'));
  return { ...result, body: mapTexts(result.body, ({ text }) => text) };
};

describe('an exercise', () => {
  it('needs no @question when it has only one', () => {
    const { body, problems } = read('exercise', 'Calculer.', '@REPONSE nombre : 3/4', '@etape', '', 'On simplifie.');
    expect(problems).toEqual([]);
    expect(body).toMatchObject({
      statement: 'Calculer.',
      questions: [
        {
          steps: ['On simplifie.'],
          response: { fields: [{ spec: { kind: 'number', expected: '3/4', form: 'calculated' } }] },
        },
      ],
    });
  });

  it('gives each part, detail and claim to its own question and field', () => {
    const { body, answers, problems } = read(
      'exercise',
      '@question Un',
      '@trou a nombre, tolérance 0,01, unité cm : 0,5',
      '@trou b expression, factorisée, sur ]0 ; +inf[ : x(x+1)',
      '@erreur x^2 : Il manque : un terme.',
      '@contrôle x^2 + x',
      '@étape A',
      '@partie Partie B',
      '@question Deux',
      '@faux',
      '@barème 0,75 : Contre-exemple',
      '@étape B',
    );
    expect(problems).toEqual([]);
    expect(body.questions[0].response.fields).toMatchObject([
      { blank: 'a', spec: { tolerance: '0,01', unit: 'cm' }, mistakes: [] },
      {
        blank: 'b',
        spec: { form: 'factored', domain: ']0 ; +inf[' },
        mistakes: [{ given: 'x^2', explanation: 'Il manque : un terme.' }],
      },
    ]);
    expect(body.questions[1]).toMatchObject({
      lead: 'Partie B',
      response: { kind: 'trueFalse', truth: false, correctIndex: null },
      rubric: [{ points: 0.75, text: 'Contre-exemple' }],
    });
    expect(answers.map(({ line, claim }) => [line, claim])).toEqual([
      [2, undefined],
      [3, { text: 'x^2 + x', line: 5 }],
    ]);
    expect(JSON.stringify(body)).not.toContain('x^2 + x');
  });

  it('leaves an @ inside a listing alone', () => {
    expect(read('lesson', '```python', '@cache', '```')).toMatchObject({
      problems: [],
      body: { body: '```python\n@cache\n```' },
    });
  });
});

it('makes several right choices a multiple question', () => {
  const { body } = read('question', 'Lesquels ?', '@bon 2', '@mauvais 4', '@bon 3', '@explication Premiers.');
  expect(body.response).toEqual({ kind: 'multiple', choices: ['2', '4', '3'], correctIndexes: [0, 2] });
});

it.each([
  ['exercise', 'Énoncé\n@réponse nombre : 1', 2, /aucune @étape/],
  ['exercise', 'Énoncé\n@réponse expression : 2x\n@étape A', 2, /précise sa forme/],
  ['exercise', 'Énoncé\n@réponse nombre, tolérance -1 : 2\n@étape A', 2, /tolérance -1/],
  ['exercise', 'Énoncé\n@libellé x\n@réponse nombre : 1\n@étape A', 2, /vient après/],
  ['exercise', 'Énoncé\n@vrai\n@étape A', 2, /se justifie/],
  ['exercise', 'Énoncé\n@étape A\n@question Q\n@étape B', 2, /manque une @question/],
  ['exercise', 'Énoncé\n@étape A\n@barème 0,3 : Soin', 3, /quarts de point/],
  ['exercise', 'Énoncé\n@étape A\n@solution B', 3, /@solution n’existe pas/],
  ['question', 'Q\n@mauvais a\n@mauvais b\n@explication E', 2, /Aucun choix/],
  ['question', 'Q\n@bon a\n@mauvais b', 1, /manque @explication/],
  ['card', 'Recto\n@verso A\n@verso B', 3, /déjà donné/],
  ['lesson', 'Texte\n```courbe\nf', 2, /pas refermé/],
  ['lesson', 'Texte\n=== cours b : Autre', 2, /===/],
  ['video', '@youtube "><script>\n@chaîne X', 1, /YouTube/],
])('refuses the %s %j', (type, text, line, message) => {
  expect(readBody(type, text).problems).toEqual([{ line, message: expect.stringMatching(message) }]);
});

it('refuses an oversized body', () => {
  expect(readBody('lesson', 'a'.repeat(40_001)).problems).toEqual([
    { line: 1, message: expect.stringMatching(/40000/) },
  ]);
});

it.each([
  'abcDEF123_-',
  ' https://youtu.be/abcDEF123_-?si=xyz ',
  'https://www.youtube.com/watch?app=desktop&v=abcDEF123_-&t=12s',
  'm.youtube.com/shorts/abcDEF123_-',
  'https://www.youtube-nocookie.com/embed/abcDEF123_-',
])('finds the video in %s', (address) => {
  expect(readVideoId(address)).toBe('abcDEF123_-');
});

it('places every problem on a line of the body, whatever is written', () => {
  const directive = fc.constantFrom(...Object.values(DIRECTIVE_KEYWORDS).map((keyword) => `@${keyword} `), '', '```');
  const rest = fc.oneof(fc.constantFrom('', 'nombre : 1', 'a nombre : 1', '0,5 : x'), fc.string());
  const lines = fc.array(
    fc.tuple(directive, rest).map((parts) => parts.join('')),
    { minLength: 1 },
  );
  const property = fc.property(fc.constantFrom(...ITEM_TYPES), lines, (type, body) =>
    readBody(type, body.join('\n')).problems.every(({ line }) => line >= 1 && line <= body.length),
  );
  fc.assert(property, { seed: 27, numRuns: 500 });
});
