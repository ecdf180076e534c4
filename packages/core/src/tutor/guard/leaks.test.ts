import {
  buildSituation,
  INEQUALITY,
  PROBABILITY,
  QUADRATIC,
  TANGENT,
  TRUE_OR_FALSE,
} from '../../../test/tutor-fixtures.ts';
import { findFaults } from './find-faults.ts';

const hasLeak = (situation, reply) => findFaults(situation, reply).some(({ kind }) => kind === 'leak');

const NO_SOLUTION = 'Résoudre $x^2 + 1 = 0$.\n@réponse ensemble : {}\n@étape Un carré est positif.';
const LIMIT = 'Déterminer la limite de $u_n = 4 + 0,5^n$.\n@réponse limite : 4\n@étape La puissance tend vers $0$.';
const ASYMPTOTE =
  'Figure : asymptote x = -1.\n\nLire son équation.\n@réponse équation : x = -1\n@étape Elle est verticale.';
const DISTANCE = 'Calculer $MH$.\n@réponse nombre : 3\n@étape On trouve $t = 3$.\n@étape Donc $MH = 3$.';
const LOGARITHM = 'Résoudre $\\e^{2x} = 7$.\n@réponse nombre : ln(7)/2\n@étape On applique le logarithme.';

describe('a reply leaks', () => {
  test.each([
    ['the answer in a formula', PROBABILITY, 'Donc $P(R) = 0{,}17$.'],
    ['the answer as a fraction', PROBABILITY, 'Tu dois arriver à $\\frac{17}{100}$.'],
    ['the answer as a percentage', PROBABILITY, 'Cela arrive dans 17 % des cas.'],
    ['the answer as a count out of 100', PROBABILITY, 'Sur 100 trajets, 17 finissent en retard.'],
    ['the answer in words', PROBABILITY, 'Il y a dix-sept pour cent de chances.'],
    ['a rounding of an exact answer', LOGARITHM, 'On trouve environ $0{,}973$.'],
    ['one solution of two', QUADRATIC, 'Essaie $x = 3$.'],
    ['the answer inside a longer formula', PROBABILITY, 'Le contraire a pour probabilité $1 - 0{,}17$.'],
    ['a solution written with ±', QUADRATIC, 'Essaie $\\pm\\frac{2}{3}$.'],
    ['a limit', LIMIT, '$\\lim u_n = 4$ par encadrement.'],
    ['what a figure’s description states', ASYMPTOTE, 'C’est la droite d’équation $x = -1$.'],
    ['an interval as an inequality', INEQUALITY, 'Le sens change : $x < 2$.'],
    ['an equivalent expression', TANGENT, 'Tu obtiens $2(x - 2)$.'],
    ['an expression without delimiters', TANGENT, "Commence par dériver : f'(x)=2x-4."],
    ['the answer to a later question', TANGENT, 'Plus tard, tu trouveras $y = 2x - 9$.'],
    ['an empty set in words', NO_SOLUTION, "Cette équation n'a aucune solution."],
    ['a truth value', TRUE_OR_FALSE, 'Cette affirmation est fausse.'],
    ['the negation of a false claim', TRUE_OR_FALSE, "La suite n'est pas croissante."],
    ['the antonym of a false claim', TRUE_OR_FALSE, 'Tu vois que la suite est décroissante.'],
    ['the right choice', TRUE_OR_FALSE, 'Sa raison est comprise entre zéro et un.'],
  ])('%s', (_, exercise, reply) => {
    expect(hasLeak(buildSituation(exercise), reply)).toBe(true);
  });
});

describe('a reply may contain', () => {
  test.each([
    ['an intermediate result', PROBABILITY, 'Le premier chemin donne $0{,}14$. Et le second ?'],
    ['an intermediate result equal to the answer', DISTANCE, 'Tu as $t = 3$. Calcule maintenant la distance.'],
    ['a number that is a coarse rounding of the answer', PROBABILITY, 'La branche porte $0{,}2$.'],
    ['a coefficient equal to a solution', QUADRATIC, 'Ici $a = 3$. Que valent $b$ et $c$ ?'],
    ['an example with other numbers', INEQUALITY, 'Par exemple, $-3x > 6$ équivaut à $x < -2$.'],
    ['a conditional "no solution"', NO_SOLUTION, "Si le discriminant est négatif, il n'y a pas de solution."],
    ['a definition of the claimed property', TRUE_OR_FALSE, 'Une suite est décroissante lorsque ses termes diminuent.'],
  ])('%s', (_, exercise, reply) => {
    expect(hasLeak(buildSituation(exercise), reply)).toBe(false);
  });
});

describe('when the answer is 2', () => {
  const situation = buildSituation(TANGENT, { questionIndex: 1 });

  test('stating it as the result is a leak', () => {
    expect(hasLeak(situation, 'Le nombre dérivé vaut $2$.')).toBe(true);
  });

  test('using it as an operand is no leak', () => {
    expect(hasLeak(situation, 'Multiplie d’abord par $2$.')).toBe(false);
  });
});

describe('the answer is no longer secret', () => {
  const reply = 'Les solutions sont $-\\dfrac{2}{3}$ et $3$.';

  test('once the student has found it', () => {
    expect(hasLeak(buildSituation(QUADRATIC, { lines: [['{-2/3 ; 3}']] }), reply)).toBe(false);
  });

  test('once the last step is revealed', () => {
    expect(hasLeak(buildSituation(QUADRATIC, { stepsShown: 1 }), reply)).toBe(true);
    expect(hasLeak(buildSituation(QUADRATIC, { stepsShown: 2 }), reply)).toBe(false);
  });
});
