import fc from 'fast-check';
import { formulaPath } from './formula-path.ts';
import { CHARACTERS, COMMANDS, SYMBOLS } from './tex/allowed.ts';
import { FRENCH_MACROS } from './tex/french-macros.ts';
import { createTypesetter } from './typeset.ts';

const tex = String.raw;
const typeset = createTypesetter({
  macros: { Coord: tex`\left(#1;#2\right)`, loop: tex`\loop\loop`, link: tex`\href{a}{b}` },
});

function formulaOf(source, display = false) {
  const result = typeset(source, { display });
  if (!result.ok) throw new Error(`${source}: ${result.error}`);
  return { ...result.formula, ...formulaPath(result.formula, result.glyphs) };
}

describe('French notation', () => {
  test.each([
    ['2,72', '2{,}72'],
    ['A(1~;~-2)', 'A(1;-2)'],
    [tex`\np{12500.5}`, tex`12\,500{,}5`],
    [tex`\np[cm]{0,12345}`, tex`0{,}123\,45\,\mathrm{cm}`],
    ['|x| - |-3|', tex`|x| - \lvert -3 \rvert`],
    ['15% + 1', tex`15\% + 1`],
    ['x² ≤ f’(x)', tex`x^2 \leqslant f'(x)`],
    [tex`\Coord{1}{\frac12}`, tex`\left(1;\frac12\right)`],
    [tex`\vect u`, tex`\overrightarrow{u}`],
    [tex`a &= b \\ &= c`, tex`\begin{align*} a &= b \\ &= c \end{align*}`],
  ])('%s is drawn as %s', (typed, meant) => {
    expect(formulaOf(typed).path).toBe(formulaOf(meant).path);
  });

  test('a comma before a space stays punctuation', () => {
    expect(formulaOf('2, 72').width).toBeGreaterThan(formulaOf('2,72').width);
  });

  test('reversed brackets are spaced like ordinary ones', () => {
    expect(formulaOf(tex`x\in]-1;2[\cup]3;4]`).width).toBe(formulaOf(tex`x\in[-1;2]\cup[3;4]`).width);
  });

  test('a column separator is drawn on each row', () => {
    const { pieces } = formulaOf(tex`\begin{array}{@{}r!{=}l} x & 1 \\[3pt] y & 2 \end{array}`);
    expect(pieces[0].marks).toHaveLength(6);
  });

  test('every allowed symbol, character and macro can be drawn', () => {
    const macros = Object.keys(FRENCH_MACROS).map((name) => `\\${name}{x}`);
    const words = [...CHARACTERS].map((character) => tex`\text{${character}}`);
    expect([...SYMBOLS, ...CHARACTERS, ...words, ...macros].filter((source) => !typeset(source).ok)).toEqual([]);
  });
});

describe('line breaks', () => {
  test('a short formula is one piece', () => {
    expect(formulaOf('f(x) = 2x + 1').pieces).toHaveLength(1);
  });

  test('a long one breaks into pieces that fit a phone, even after a change of style', () => {
    const { pieces } = formulaOf(tex`\displaystyle f(x) = ${'3x^2 + '.repeat(12)} 1`);
    expect(Math.max(...pieces.map((piece) => piece.width))).toBeLessThanOrEqual(7000);
  });

  test('each step of a displayed chain starts with its relation', () => {
    const [equals] = formulaOf('=').pieces[0].marks[0];
    const { pieces } = formulaOf('A = (x + 1)(x - 3) = x^2 - 3x + x - 3 = x^2 - 2x - 3', true);
    expect(pieces.filter((piece) => piece.step).map((piece) => piece.marks[0][0])).toEqual([equals, equals, equals]);
  });
});

describe('placeholders', () => {
  test.each([tex`2\caret+x`, tex`\caret-x`, tex`x=\caret-1`, tex`\frac{1\caret}{2}`, tex`2,\caret5`, tex`2\caret,5`])(
    'the caret in %s moves nothing',
    (source) => {
      const { path, tinted } = formulaOf(source);
      expect(path).toBe(formulaOf(source.replace('\\caret', '')).path);
      expect(tinted).toEqual([{ tint: 'blue', path: expect.stringContaining('z') }]);
    },
  );

  test('a blank keeps its name and its place', () => {
    const { blanks } = formulaOf(tex`\dfrac{[[a]]}{[[b]]}`);
    expect(blanks.map(({ name, y, height }) => [name, y + height / 2 < 0])).toEqual([
      ['a', true],
      ['b', false],
    ]);
  });

  test('a colour covers its group only', () => {
    const [piece] = formulaOf(tex`a {\red b} c`).pieces;
    expect(piece.marks).toHaveLength(2);
    expect(piece.tinted).toEqual([{ tint: 'red', marks: [expect.anything()] }]);
  });
});

describe('hostile TeX', () => {
  test.each([
    ['a link', tex`\mmlToken{mi}[href="javascript:alert(1)"]{x}`, /\\mmlToken est inconnue/],
    ['a link in a macro', tex`\link`, /\\href est inconnue/],
    ['a link in words', tex`\text{\href{a}{b}}`, /\\href est inconnue/],
    ['a definition', tex`\DeclareMathOperator{\tan}{x}`, /inconnue/],
    ['a forged blank', tex`\data{blank=a}{x}`, /inconnue/],
    ['an endless macro', tex`\loop`, /sans fin/],
    ['a million columns', tex`\begin{alignat}{1000000}x\end{alignat}`, /environnement/],
    ['repeated columns', tex`\begin{array}{*{30}{*{30}{*{30}{c}}}}x\end{array}`, /colonnes/],
    ['a large table', tex`\begin{matrix}${'&'.repeat(200)}${'\\\\'.repeat(200)}\end{matrix}`, /cases/],
    [
      'a formula copied into each row',
      tex`\begin{array}{>{${'x'.repeat(190)}}c}${'x\\\\'.repeat(100)}\end{array}`,
      /colonnes/,
    ],
    ['a long sum', 'x+'.repeat(5000), /caractères/],
    ['a huge rule', tex`\rule{99999em}{99999em}`, /trop grande/],
    ['a huge space taken back', tex`\hspace{9999em}x\hspace{-9999em}`, /trop grande/],
    ['many macros', tex`\Oijk`.repeat(100), /symboles/],
    ['deep braces', `${'{'.repeat(900)}x${'}'.repeat(900)}`, /imbrication/],
    ['a style in a colour', tex`\color{url(a)}x`, /couleur/],
    ['a character that the font lacks', tex`\text{Я}`, /caractère/],
    ['a missing brace', tex`\frac{1}{2`, /accolade/],
    ['a missing argument', tex`\frac{1}`, /argument à \\frac/],
    ['a lone \\left', tex`\left( x`, /\\right/],
  ])('%s is refused, in French', (_name, source, message) => {
    expect(typeset(source)).toEqual({ ok: false, error: expect.stringMatching(message) });
  });

  test('any soup of tokens is refused or drawn with finite numbers', () => {
    const token = fc.oneof(fc.constantFrom(...COMMANDS), fc.constantFrom(...'{}{}[]()^_&;,x2 ', '{x}', '[[a]]'));
    const drawsOrRefuses = fc.property(fc.array(token, { maxLength: 6 }), (tokens) => {
      expect(JSON.stringify(typeset(tokens.join(' ')))).not.toMatch(/null|NaN|Infinity|undefined/);
    });
    fc.assert(drawsOrRefuses, { seed: 1, numRuns: 600 });
  });
});
