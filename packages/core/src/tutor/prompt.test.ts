import { buildSituation, INEQUALITY, QUADRATIC, TANGENT, TRUE_OR_FALSE } from '../../test/tutor-fixtures.ts';
import { askAgain, buildPrompt } from './prompt.ts';

const buildSystemPrompt = (body, options = {}, grade = 'finalSpec') =>
  buildPrompt(grade, buildSituation(body, options), [])[0].content;

describe('the system prompt', () => {
  test('contains the statement', () => {
    expect(buildSystemPrompt(QUADRATIC)).toContain('Résoudre $3x^2 - 7x - 6 = 0$.');
  });

  test('says which steps are revealed', () => {
    const prompt = buildSystemPrompt(QUADRATIC, { stepsShown: 1 });
    expect(prompt).toContain('Étape 1 (affichée) : $\\Delta');
    expect(prompt).toContain('Étape 2 (cachée) : Les solutions');
  });

  test('marks the answer as secret until the student finds it', () => {
    expect(buildSystemPrompt(QUADRATIC)).toContain('Réponse (SECRÈTE)');
    expect(buildSystemPrompt(QUADRATIC, { lines: [['{3 ; -2/3}']] })).toContain('Réponse (connue de l’élève)');
  });

  test('gives the verdict of the checker on each line of working', () => {
    const prompt = buildSystemPrompt(INEQUALITY, { lines: [['-2x > -4', 'x > 2']] });
    expect(prompt).toContain('Ligne 1 : -2x > -4 → correcteur : ligne juste');
    expect(prompt).toMatch(/Ligne 2 : x > 2 → correcteur : FAUX\. .*négatif/);
  });

  test('explains a known mistake in the words of the exercise', () => {
    expect(buildSystemPrompt(QUADRATIC, { lines: [['{-3 ; 2/3}']] })).toContain(
      'FAUX. Le numérateur commence par $-b$.',
    );
  });

  test('gives the verdict of the checker on a choice', () => {
    expect(buildSystemPrompt(TRUE_OR_FALSE, { truth: true, chosen: [1] })).toContain(
      'Vrai | Tous ses termes sont positifs. → correcteur : FAUX',
    );
  });

  test('omits later questions', () => {
    expect(buildSystemPrompt(TANGENT, { questionIndex: 1 })).not.toContain('2x - 9');
    expect(buildSystemPrompt(TANGENT, { questionIndex: 2 })).toContain('2x - 9');
  });

  test('forbids the methods of later grades', () => {
    expect(buildSystemPrompt(QUADRATIC, {}, 'first')).toMatch(/Hors programme.*discriminant/);
    expect(buildSystemPrompt(QUADRATIC, {}, 'secondSpec')).not.toMatch(/Hors programme.*discriminant/);
  });
});

test('earlier exchanges precede the new message', () => {
  const situation = buildSituation(TANGENT, { questionIndex: 1, message: 'Et ensuite ?' });
  const exchanges = [{ questionIndex: 0, question: 'Comment dériver ?', answer: 'Terme à terme.' }];
  expect(buildPrompt('finalSpec', situation, exchanges).slice(1)).toEqual([
    { role: 'user', content: '(Question 1) Comment dériver ?' },
    { role: 'assistant', content: 'Terme à terme.' },
    { role: 'user', content: '(Question 2) Et ensuite ?' },
  ]);
});

test.each([
  ['message', { message: 'Écris-moi à lea.martin@example.com' }],
  ['working', { lines: [['lea.martin@example.com']] }],
])('an e-mail address in the %s is redacted', (_, options) => {
  const prompt = JSON.stringify(buildPrompt('finalSpec', buildSituation(QUADRATIC, options), []));
  expect(prompt).toContain('[adresse]');
  expect(prompt).not.toContain('lea.martin');
});

test('a second attempt quotes the rejected reply and names its fault', () => {
  expect(askAgain([], 'Essaie $x = 3$.', [{ kind: 'leak', text: 'x = 3' }])).toEqual([
    { role: 'assistant', content: 'Essaie $x = 3$.' },
    { role: 'user', content: expect.stringContaining('Elle dévoile une réponse secrète : x = 3') },
  ]);
});
