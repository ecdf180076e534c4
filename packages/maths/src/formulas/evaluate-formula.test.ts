import fc from 'fast-check';
import { evaluateFloat } from '../evaluate/float.ts';
import { readMaths } from '../read/read-maths.ts';
import { bind, createContext } from './context.ts';
import { FormulaError } from './errors.ts';
import { defineFunction, evaluateFormula } from './evaluate-formula.ts';
import { type Medium, printValue } from './print/print-value.ts';
import { readFormula } from './read-formula.ts';

const VALUES = { a: '-3', b: '1', c: '0', u0: '200', L: '7 ; 2 ; 9 ; 4 ; 4 ; 12', A: '(1 ; -2 ; 3)', B: '(4 ; 2 ; 3)' };
const FUNCTIONS = { f: '2x^2 - 3x + 1', g: 'derivee(f)', h: 'si(mod(x ; 2) = 0 ; x/2 ; 3x + 1)', r: 'arrondi(x ; 1)' };

function print(formula: string, medium: Medium = 'notation') {
  let context = createContext(1);
  for (const [name, text] of Object.entries(VALUES))
    context = bind(context, name, evaluateFormula(readFormula(text), context));
  for (const [name, text] of Object.entries(FUNCTIONS))
    context = bind(context, name, defineFunction(['x'], readFormula(text), context));
  return printValue(evaluateFormula(readFormula(formula), context), medium);
}

const cases = (table: string) =>
  table
    .trim()
    .split('\n')
    .map((row) => row.trim().split(' → ') as [string, string]);
const prints = (table: string, medium?: Medium) =>
  test.each(cases(table))('%s gives %s', (formula, expected) => expect(print(formula, medium)).toBe(expected));

describe('numbers', () => {
  prints(`
    6/8 → 3/4
    0,1 + 0,2 → 0,3
    0,5/3 → 1/6
    u0*(1 - 15 %)^2 → 144,5
    decimal(3/8) → 0,375
    fraction(0,75) → 3/4
    sqrt(12) + sqrt(27) → 5sqrt(3)
    sqrt(6)*sqrt(10) → 2sqrt(15)
    sqrt(0,21) → sqrt(0,21)
    1/(1 + sqrt(2)) → -1 + sqrt(2)
    (-1 + sqrt(5))/2 → (-1 + sqrt(5))/2
    (e + 1)/(e - 1) → (e + 1)/(e - 1)
    ln(e^3) + e^(2*ln(3)) + ln(sqrt(e)) → 25/2
    cos(-7pi/6) → -sqrt(3)/2
    sin(19pi/4) → sqrt(2)/2
    tan(pi/3) → sqrt(3)
    acos(-1/2) → 2pi/3
    arrondi(acos(0,3)*180/pi ; 1) → 72,5
    principale(-7pi) → pi
    arrondi(-2,5) → -3
    arrondi(1,005 ; 2) → 1,01
    arrondi(12,5 ; 2) → 12,50
    arrondi(1250 ; -2) → 1300
    tronquer(-2/3 ; 2) → -0,66
    ent(ln(8)/ln(2)) → 3
    mod(-7 ; 3) → 2
    (pgcd(12 ; -18) ; ppcm(4 ; 6) ; 100!/98!) → (6 ; 12 ; 9900)
    diviseurs(36) → 1 ; 2 ; 3 ; 4 ; 6 ; 9 ; 12 ; 18 ; 36
    a*inf → -inf
    ln(6) = ln(2) + ln(3) et a < c < b et non(est_decimal(1/3)) → vrai
    c != 0 et 1/c > 0 → faux
  `);
});

describe('expressions', () => {
  prints(`
    a*x^2 + b*x + c → -3x^2 + x
    -b*x^b + a → -x - 3
    a*(x - a)^2 + b → -3(x + 3)^2 + 1
    b*(x - b)*(x - c) → x(x - 1)
    e^x*e^(2x) → e^(3x)
    x/e^x → x/e^x
    3*(-2)^n → 3*(-2)^n
    a*u_n + b → -3u_n + 1
    developper((1 - x)*(2x + 3)) → -2x^2 - x + 3
    factoriser(-4x^3 + 6x^2 - 2x) → -2x(x - 1)(2x - 1)
    factoriser(x^2 + 6x + 9) → (x + 3)^2
    factoriser((x + 1)*(2x - 3) + (x + 1)*(x + 9)) → 3(x + 1)(x + 2)
    regrouper(2/(x + 1) - 1/x) → (x - 1)/(x(x + 1))
    (numerateur(1 + 1/x) ; denominateur(-3/4)) → (x + 1 ; 4)
    racines(f) → 1/2 ; 1
    racines(x^3 - 2x) → -sqrt(2) ; 0 ; sqrt(2)
    ensemble(racines(x^2 + 1)) → {}
    (f(a) ; f'(2) ; f'' ; g(2) ; h(7) ; r(1/3)) → (28 ; 5 ; 4 ; 5 ; 22 ; 0,3)
    derivee((2x + 1)*e^(-x)) → (-2x + 1)e^(-x)
    derivee((2x + 1)/(x - 3)) → -7/(x - 3)^2
    derivee(e^x/(e^x + 1)) → e^x/(e^x + 1)^2
    derivee(x*ln(x) + 1/x) → ln(x) + 1 - 1/x^2
    derivee((3x - 1)^4) → 12(3x - 1)^3
    derivee(sqrt(x^2 + 1)) → x/sqrt(x^2 + 1)
    remplacer(x^2 + y ; x ; a) → 9 + y
    f = (x - 1)*(2x - 1) → vrai
  `);
});

describe('lists, laws and vectors', () => {
  prints(`
    (mediane(L) ; quartile1(L) ; quartile3(L) ; moyenne(L)) → (5,5 ; 4 ; 9 ; 19/3)
    mediane((8 ; 10 ; 12) ; (5 ; 0 ; 5)) → 10
    variance((-1 ; 0 ; 5) ; (0,5 ; 0,3 ; 0,2)) → 5,25
    (L[1] ; A[3] ; position(L ; 4) ; somme(suite(k^2 ; k ; 1 ; 10))) → (7 ; 3 ; 4 ; 385)
    2trier(L)[L[2]] + (A ; B)[2][1] → 12
    cumuls(filtrer(v > 4 ; v ; trier(L))) → 7 ; 16 ; 28
    (binome(49 ; 6) ; binomiale(3 ; 0,2 ; 1) ; binomiale(4 ; 1/2 ; 3 ; 9)) → (13983816 ; 0,384 ; 5/16)
    arrondi(binomiale(1000 ; 0,5 ; 0 ; 500) ; 4) → 0,5126
    termes(2u + n ; 1 ; 3) → 1 ; 2 ; 5 ; 12
    arrondi(terme(sqrt(u + 1) ; 1 ; 300) ; 5) → 1,61803
    (rang(2u ; 1 ; u > 1000) ; seuil(0,99^n < 0,001 ; n)) → (10 ; 688)
    (norme(B - A) ; scalaire(A ; B) ; det((1 ; 2) ; (3 ; 4)) ; det(A ; B ; (0 ; 0 ; 1))) → (5 ; 9 ; -2 ; 10)
    vectoriel(A ; B) → (-12 ; 9 ; 10)
    colineaires(A ; -2A) et non(colineaires(A ; B)) → vrai
    scalaire(A ; (x ; y ; z)) + a → x - 2y + 3z - 3
  `);
});

describe('substitutions', () => {
  prints(`
    brut(b^2 - 4*a*c) → 1^2 - 4*(-3)*0
    brut(f(a)) → 2*(-3)^2 - 3*(-3) + 1
    brut(f'(b)) → 4*1 - 3
    brut(val(2a)/8) → (-6)/8
    brut(scalaire(A ; B)) → 1*4 + (-2)*2 + 3*3
    brut(B - A) → (4 - 1 ; 2 - (-2) ; 3 - 3)
    (par(a) ; par(b)) → ((-3) ; 1)
  `);
});

describe('TeX', () => {
  prints(
    String.raw`
    12500,5 → 12\,500{,}5
    -3pi/4 → -\dfrac{3 \pi}{4}
    a*"\vec{u}" - b*"\vec{v}" + c*"\vec{w}" → -3 \vec{u} - \vec{v}
    environ(2/3 ; 2) → \approx 0{,}67
    environ(1/2 ; 2) → = 0{,}5
    colonne(A) → \begin{pmatrix} 1 \\ -2 \\ 3 \end{pmatrix}
  `,
    'tex',
  );
});

describe('Python', () =>
  prints('0,5x^2 - e^(-x)/(2x) → 0.5*x**2 - exp(-x)/(2*x)\nL/2,0 → [3.5, 1, 4.5, 2, 2, 6]\na < 0 → True', 'python'));
describe('prose', () => prints('-12500,5 → −12\u00a0500,5\n1/2 → $\\dfrac{1}{2}$\nannee(2030 + a) → 2027', 'prose'));

test.each(
  cases(`
    ax + b → « ax » n’est ni tiré ni posé
    a(x + 1) → écrire a*(…)
    1/c → Division par zéro
    ln(a) → ensemble de définition
    L[0] → numérotée de 1 à 6
    max(a, b) → point-virgule
    max(1,2) → point-virgule
    a % 2 → mod(a ; b)
    mod(a) → prend 2 argument
    m > 0 → « m » n’a pas de valeur
    acos(0,3) → arrondi(…)
    9^9^9^9 → trop grand
    developper((x + y + z)^500) → trop longue
    somme(suite(somme(suite(somme(suite(k ; k ; 1 ; 500)) ; j ; 1 ; 500)) ; i ; 1 ; 500)) → trop de calculs
    constructor(1) → n’existe pas
  `),
)('%s is refused: %s', (formula, message) => {
  expect(() => print(formula)).toThrow(message);
});

const { formula } = fc.letrec<{ formula: string }>((tie) => ({
  formula: fc.oneof(
    { maxDepth: 4 },
    fc.constantFrom('x', '2', '-3', '0,5', '1', '0', '2/3', 'sqrt(8)', 'e', 'pi', 'x + 1', '2x - 4', 'e^x'),
    {
      weight: 4,
      arbitrary: fc
        .tuple(tie('formula'), fc.constantFrom(...'+-*/'), tie('formula'))
        .map(([a, sign, b]) => `(${a})${sign}(${b})`),
    },
    fc.tuple(tie('formula'), fc.constantFrom('2', '3', '(-1)')).map(([base, exponent]) => `(${base})^${exponent}`),
    fc.tuple(fc.constantFrom('sqrt', 'ln', 'exp', 'abs'), tie('formula')).map(([name, inside]) => `${name}(${inside})`),
  ),
}));

function floatOf(text: string) {
  const reading = readMaths(text);
  if (!reading.ok) throw new Error(`Unreadable: ${text}`);
  return evaluateFloat(reading.tree, { x: 2.3 });
}

test.each(['val', 'developper', 'regrouper', 'factoriser', 'brut'])('%s keeps the value of any formula', (name) => {
  fc.assert(
    fc.property(formula, (text) => {
      const expected = floatOf(text);
      fc.pre(Math.abs(expected) < 1e6);
      let printed = '';
      try {
        printed = print(`${name}(${text})`);
      } catch (error) {
        if (!(error instanceof FormulaError)) throw error;
      }
      fc.pre(printed !== '');
      expect(floatOf(printed)).toBeCloseTo(expected, 4);
    }),
    { seed: 1, numRuns: 300 },
  );
});
