import fc from 'fast-check';
import { drawDrill } from './draw-drill.ts';

const FENCE = '```';
const VALUES = [
  '@poser a = -3',
  '@poser b = 12',
  '@poser c = 0',
  '@poser p = 0,25',
  '@poser q = 3/4',
  '@poser f(x) = 2x - 1',
];
const SEEDS = Array.from({ length: 200 }, (_, seed) => seed);

function draw(lines: string[], seed = 1) {
  const { body, problems } = drawDrill(lines.join('\n'), seed);
  expect(problems).toEqual([]);
  return body;
}

const outcomes = (...lines: string[]) => [...new Set(SEEDS.map((seed) => draw(lines, seed)))].sort();

describe('printing', () => {
  const rows = String.raw`
    {{1000*b}} € et {{a}} °C, soit {{q}} → 12~000 € et −3 °C, soit $\dfrac{3}{4}$
    $\dfrac{{{a}}}{{{b}}} + \dfrac{{a}}{{b}} + x^{{b}}$ → $\dfrac{-3}{12} + \dfrac{-3}{12} + x^{12}$
    $\dfrac{{x + b}}{{x + a}}$ → $\dfrac{x + 12}{x - 3}$
    $\e^{{{q}}x} + {{\rm e}}$ → $\e^{\frac{3}{4}x} + {{\rm e}}$
    $5 - {{a}} + {{q}}^2$ → $5 - \left(-3\right) + \left(\dfrac{3}{4}\right)^2$
    $y = {{f}}\e^x = {{f}}$ → $y = \left(2 x - 1\right)\e^x = 2 x - 1$
    $x {{+a}} {{+c}}{{+b}}$ → $x - 3 + 12$
    $2{{b}} + {{b}}{{a}} \to {{a}}^+$ → $2 \times 12 + 12 \times \left(-3\right) \to -3^+$
    $x {{"<="}}{{p}}$ → $x \leqslant 0{,}25$
    @départ {{q}}x - {{f}} = 1/{{q}} + {{a}}^2 → @départ (3/4)x - (2x - 1) = 1/(3/4) + (-3)^2
    @contrôle dérivée({{f}}e^{{a*x}} + {{b}}{{b}}) → @contrôle dérivée((2x - 1)e^(-3x) + 12*12)
    @réponse ensemble : {{{a}} ; {{p}}} → @réponse ensemble : {-3 ; 0,25}
    @erreur {{q}} : Pas {{q}}. → @erreur 3/4 : Pas $\dfrac{3}{4}$.`;
  test.each(
    rows
      .trim()
      .split(/\n\s*/)
      .map((row) => row.split(' → ')),
  )('%s', (line, expected) => {
    expect(draw([...VALUES, line])).toBe(expected.replace('~', '\u00a0'));
  });

  test('listings, their answers and their mistakes get Python', () => {
    const lines = (p: string) => [
      `${FENCE}python`,
      `u = ${p}`,
      FENCE,
      `\`f(${p})\``,
      `@trou a python : ${p}*u`,
      `@erreur ${p} : Non.`,
    ];
    expect(draw([...VALUES, ...lines('{{p}}')])).toBe(lines('0.25').join('\n'));
  });

  test('a figure gets notation, and its labels TeX or text', () => {
    expect(draw([...VALUES, `${FENCE}courbe`, 'point A{{(a ; q)}}, ${{p}}$, "{{a}} m"', FENCE])).toContain(
      'point A(-3 ; 3/4), $0{,}25$, "−3 m"',
    );
  });

  test('a block loses its indentation, and a listing keeps its own', () => {
    const listing = [`${FENCE}python`, 'for k in L:', '@si b > 0', '    s = s + k', '@fin', FENCE];
    const body = draw([...VALUES, '@si a < 0', ...listing.map((line) => `    ${line}`), '@fin']);
    expect(body).toBe(listing.filter((line) => !line.startsWith('@')).join('\n'));
  });

  test('an unindented listing inside an indented block keeps its indentation', () => {
    const listing = [`${FENCE}python`, 'for k in L:', '    s = s + k', FENCE];
    const body = draw([...VALUES, '@si a < 0', '  Exécuter :', ...listing, '@fin']);
    expect(body).toBe(['Exécuter :', ...listing].join('\n'));
  });
});

describe('drawing', () => {
  test('ranges, steps and exceptions', () => {
    expect(outcomes('@tirer p dans 0,1..0,5 pas 0,1 sauf 0,3 ; 0,4', '{{p}}')).toEqual(['0,1', '0,2', '0,5']);
  });

  test('values that go together, with keywords inside their texts', () => {
    expect(outcomes('@tirer (m ; n) parmi ("un ; pas deux" ; 1) ; ("dans 1..2" ; 2)', '{{m}}={{n}}')).toEqual([
      'dans 1..2=2',
      'un ; pas deux=1',
    ]);
  });

  test('points and loops', () => {
    expect(outcomes('@tirer A dans (0..1 ; 2) sauf (0 ; 2)', '@pour k dans 1..2', '{{A[k]}}', '@fin')).toEqual([
      '1\n2',
    ]);
  });

  test('any seed gives one draw, which meets the constraints', () => {
    const lines = ['@tirer L[3] distincts dans 1..9', '@imposer somme(L) = 15', '{{L}}'];
    fc.assert(
      fc.property(fc.integer(), (seed) => {
        const body = draw(lines, seed);
        const [a = 0, b = 0, c = 0] = new Set(body.split(' ; ').map(Number));
        expect([a + b + c, draw(lines, seed)]).toEqual([15, body]);
      }),
      { seed: 1 },
    );
  });

  test('a demanding case comes up about as often as an easy one', () => {
    const lines = ['@tirer cas parmi 1 ; 2', '@si cas = 1', '@tirer a dans 1..10', '@imposer a = 1', '@fin', '{{cas}}'];
    expect(SEEDS.filter((seed) => draw(lines, seed) === '1').length).toBeGreaterThan(80);
  });

  test('each drawn line knows its line in the template', () => {
    const { body, lines } = drawDrill(
      '@poser a = 2\r\n@si a = 1\r\nun\r\n@sinon si a = 2\r\ndeux\r\n@sinon\r\nplus\r\n@fin\r\nfin',
      1,
    );
    expect({ body, lines }).toEqual({ body: 'deux\nfin', lines: [5, 9] });
  });
});

describe('dropping', () => {
  test('a mistake that is right, repeated or undefined', () => {
    const kept = ['Calcule.', '@réponse nombre : 1/2', '@erreur 2 : Inverse.'];
    const dropped = ['@erreur {{0,5}} : Juste,', 'en fait.', '@erreur {{4/2}} : Encore.', '@erreur {{1/0}} : Rien.'];
    expect(draw([...kept, ...dropped, '@étape Voilà.'])).toBe([...kept, '@étape Voilà.'].join('\n'));
  });

  test('a wrong choice with the value of another', () => {
    const body = draw(['Combien ?', '@mauvais {{0,5}}', '@bon $\\frac12$', '@mauvais 3', '@mauvais {{6/2}}']);
    expect(body).toBe('Combien ?\n@bon $\\frac12$\n@mauvais 3');
  });
});

test('functions cannot call each other without end', () => {
  const template = '@poser f(x) = x\n@pour k dans 1..500\n@poser f(x) = si(x > 0 ; f(x) ; 0)\n@fin\n{{f(1)}}';
  expect(drawDrill(template, 1).problems).toEqual([{ line: 5, message: expect.stringContaining('Trop de fonctions') }]);
});

test.each([
  ['@tirer a de 1 à 5', 's’écrit comme'],
  ['@tirer e dans 1..5', 'a déjà un sens'],
  ['@tirer p dans 0,1..0,9', 'pas 0,1'],
  ['@poser (a ; b) = (1 ; 2 ; 3)', '2 noms pour 3 valeurs'],
  ['@imposer 1 > 2', 'Aucun tirage'],
  ['@si 1 < 2', 'Il manque le @fin'],
  ['@si 1 <\n@sinon\n@fin', 'il manque une valeur'],
  ['@sinon', 'ne suit aucun @si'],
  ['Soit {{k}}.', 'ni tiré ni posé'],
  ['Soit {{1/0}}.', 'Division par zéro'],
  ['@pour k dans 1..9999\n@fin', '500 valeurs au plus'],
])('%s is refused at its line', (text, message) => {
  expect(drawDrill(`Énoncé\n${text}`, 1)).toMatchObject({
    body: '',
    problems: [{ line: 2, message: expect.stringContaining(message) }],
  });
});
