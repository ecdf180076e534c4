import type { Compile } from '@cahier/richtext/document';
import type { ItemType } from '../content/source.ts';
import { checkItem } from './check-item.ts';

const compile: Compile = (text) => ({
  document: { blocks: [], glyphs: {} },
  problems: text
    .split('\n')
    .flatMap((line, index) => (line.includes('\\oups') ? { line: index + 1, message: 'Commande inconnue.' } : [])),
});

const check = (type: ItemType, ...lines: string[]) => checkItem({ type, body: lines.join('\n') }, { compile }).problems;
const at = (line: number, message: string) => [{ line, message: expect.stringContaining(message) }];
const exercise = (...lines: string[]) => check('exercise', ...lines, '@étape Voilà.');
const drill = (...lines: string[]) => check('drill', '@tirer a dans -9..9', ...lines, '@étape Voilà.');

describe('answers', () => {
  test('the stored one is readable and in its form', () => {
    expect(exercise('Calcule.', '@réponse nombre, irréductible : 6/8')).toEqual(at(2, 'irréductible'));
    expect(exercise('Résous.', '@réponse intervalle : ]1 ; ')).toEqual(at(2, 'ne se lit pas'));
    expect(exercise('Calcule.', '@réponse nombre, arrondi 2 : sqrt(2)')).toEqual([]);
  });

  test('a first line of working is readable, and a blank is shown', () => {
    expect(exercise('Résous.', '@réponse nombre : 2', '@départ 2x = *4')).toEqual(at(2, '@départ'));
    expect(exercise('Complète [[a]].', '@trou b nombre : 2')).toEqual(at(2, '[[b]]'));
  });

  test('a known mistake is wrong', () => {
    expect(exercise('Calcule.', '@réponse nombre : 1/2', '@erreur 2 : Non.', '@erreur 0,5 : Non.')).toEqual(
      at(4, 'acceptée'),
    );
  });

  test('retyping the question does not pass', () => {
    const statement = 'Développer $A = (x + 1)^2$.';
    expect(exercise(statement, '@réponse expression, libre : x^2 + 2x + 1')).toEqual(at(2, 'Recopier « (x + 1)^2 »'));
    expect(exercise(statement, '@réponse expression, développée : x^2 + 2x + 1')).toEqual([]);
    expect(exercise('Calculer $2 \\times (9 - 6)$.', '@réponse nombre, libre : 6')).toEqual(at(2, 'Recopier'));
  });

  test('a result may happen to be one of the data', () => {
    expect(exercise('$P(A) = \\dfrac{1}{3}$. Calculer $P_B(A)$.', '@réponse nombre : 1/3')).toEqual([]);
  });
});

describe('choices', () => {
  test('differ in value', () => {
    expect(exercise('Combien ?', '@bon $\\ln 6$', '@mauvais $\\ln 2 + \\ln 3$')).toEqual(at(3, 'même valeur'));
  });

  test('unless they are all right, or the question is about their writing', () => {
    expect(exercise('Lesquels ?', '@bon $\\ln 6$', '@bon $\\ln 2 + \\ln 3$', '@mauvais $\\ln 5$')).toEqual([]);
    expect(exercise('Son écriture scientifique ?', '@bon $3,2 \\times 10^2$', '@mauvais $32 \\times 10$')).toEqual([]);
  });
});

describe('chains of equalities', () => {
  test.each([
    '$\\Delta = 4 - 12 = -9$, donc il n’y a pas de solution.',
    'Pour tout réel $x$, $(x + 1)^2 = x^2 + 1$.',
    '::: erreur\n:::\n$2 + 3 = 6$',
    '::: question\n::: réponse\n$2 + 3 = 6$\n:::',
  ])('%s is reported', (text) => {
    expect(check('lesson', 'Début.', '', text)).toEqual(at(text.startsWith(':') ? 5 : 3, 'est fausse'));
  });

  test.each([
    '::: erreur fréquente\nÉcrire ceci.\n\n$\\sqrt{9 + 16} = 3 + 4$\n:::',
    'L’égalité $2 \\times 3 + 1 = 8$ est fausse.',
    'On aurait $2 + 2 = 5$.',
    'Par défaut, $\\frac23 \\approx 0,66$.',
    'Pour tout réel $x$, l’équation équivaut à $x^2 = 2x$.',
    '```python\nprint("$1 + 1 = 3$")\n```',
  ])('%s is left alone', (text) => {
    expect(check('lesson', text)).toEqual([]);
  });

  test('a statement, a choice and a mistake may be false, but not a step', () => {
    const wrong = '$1 + 1 = 3$';
    const lines = [
      wrong,
      '@question A',
      `@bon ${wrong}`,
      '@mauvais 2',
      `@étape ${wrong}`,
      '@question B',
      '@réponse nombre : 2',
      `@erreur 3 : ${wrong}`,
    ];
    expect(exercise(...lines)).toEqual(at(5, '« 1 + 1 = 3 »'));
  });
});

describe('drills', () => {
  test('a sound one passes', () => {
    expect(
      drill('Calculer ${{a}}^2$.', '@réponse nombre : {{a^2}}', '@erreur {{2a}} : Non.', '@étape ${{a}}^2 = {{a^2}}$'),
    ).toEqual([]);
  });

  test('a fault of some draws is reported once, at its line of the template', () => {
    expect(drill('{{a}}', '@si a < 0', '$\\oups$', '@fin')).toEqual(at(4, 'Commande inconnue. (tirage'));
    expect(drill('{{a}}', '@étape $\\sqrt{{a^2}} = {{a}}$')).toEqual(at(3, 'est fausse'));
  });

  test.each([
    ['${{a^0}}x$', '1x'],
    ['${{0*a}}\\e^x$', '0\\e'],
    ['$x^{{a^0}}$', 'x^{1}'],
    ['$x + {{"-"}}3$', '+ -'],
  ])('%s prints %s', (text, slip) => {
    expect(drill(`{{a}} ${text}`)).toEqual(at(2, `« ${slip} »`));
  });

  test('the author may write 0x on purpose', () => {
    expect(drill('$0x = {{a}}$ et ${{2,1}}x$')).toEqual([]);
  });

  test('a placeholder left open', () => {
    expect(drill('{{a}} et {{a} €')).toEqual(at(2, 'mal refermé'));
  });

  test('too few statements', () => {
    expect(drill('{{signe(a)}}')).toEqual(at(1, 'que 3 énoncé'));
  });

  test('a constraint that is too rarely met', () => {
    expect(drill('@tirer b dans 1..250', '@imposer b = 1', '{{a}}')).toEqual(at(3, 'essais par tirage'));
  });
});
