import fc from 'fast-check';
import { readBody } from '../content/body/read-body.ts';
import { mapTexts } from '../content/texts.ts';
import { fieldAt } from './form-text.ts';
import { EMPTY_QUESTION, readQuestion, writeQuestion } from './question-form.ts';
import { readCard, readVideo, writeCard, writeVideo } from './simple-forms.ts';

const LINES = [
  'Un texte avec $x$.',
  '',
  '```python\n@decorateur\n```',
  '@bon $1$',
  '@MAUVAIS deux',
  '@mauvais\n```courbe\nf(x) = x\n```',
  '@vrai',
  '@faux',
  '@réponse nombre : 3',
  '@reponse Nombre, tolerance 0,5, unité cm, décimale : 2,5',
  '@réponse expression, sur ]0 ; 1[, factorisée : x(x+1)',
  '@trou a nombre : 1',
  '@libellé $S =$',
  '@erreur 2 : Non.',
  '@contrôle 1 + 2',
  '@explication Voilà.',
  '@verso Dos',
  '@youtube https://youtu.be/AAAAAAAAAAA',
  '@chaîne Maths',
  '@inconnue',
];

function meaningOf(type, text: string) {
  const { body, answers } = readBody(type, text);
  return [mapTexts(body, (each) => each.text), answers.map(({ claim }) => claim?.text)];
}

test.each([
  ['question', readQuestion, writeQuestion],
  ['card', readCard, writeCard],
  ['video', readVideo, writeVideo],
])('any %s that has a form means the same once the form has written it back', (type, read, write) => {
  const bodies = fc
    .sample(fc.array(fc.constantFrom(...LINES), { minLength: 1, maxLength: 5 }), { seed: 1, numRuns: 3000 })
    .map((lines) => lines.join('\n'));
  const withForm = bodies.filter(read);
  expect(withForm.length).toBeGreaterThan(50);
  for (const body of withForm)
    expect([body, meaningOf(type, write(read(body)))]).toEqual([body, meaningOf(type, body)]);
});

test('a typed answer is read into its fields, even unfinished', () => {
  expect(readQuestion('Combien ?\n@réponse nombre, arrondi 2, constante C :\n@erreur 1 : Non.')).toMatchObject({
    mode: 'typed',
    answer: { kind: 'nombre', round: '2', expected: '', otherOptions: ['constante C'] },
    details: '@erreur 1 : Non.',
  });
  expect(readQuestion(writeQuestion(EMPTY_QUESTION))).toEqual(EMPTY_QUESTION);
});

test('each line belongs to a field', () => {
  const body = 'Énoncé\n@bon A\nsuite\n@mauvais B\n@explication C';
  expect([1, 3, 4, 5].map((line) => fieldAt(body, line))).toEqual(['opening', 'choice0', 'choice1', 'explanation']);
});
