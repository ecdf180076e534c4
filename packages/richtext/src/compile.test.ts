import fc from 'fast-check';
import { createCompiler } from './compile.ts';
import { plainText } from './plain-text.ts';

const compile = createCompiler();
const formula = (speech) => ({ type: 'formula', formula: expect.objectContaining({ speech }) });
const paragraph = (...content) => ({ type: 'paragraph', content });

function blocksOf(...lines) {
  const { document, problems } = compile(lines.join('\n'));
  expect(problems).toEqual([]);
  return document.blocks;
}

test('the four delimiters open a formula, and a displayed one interrupts its paragraph', () => {
  expect(blocksOf('Si $a$ et \\(b\\), $$c$$ puis \\[d\\].')).toEqual([
    paragraph('Si ', formula('a'), ' et ', formula('b'), ','),
    formula('c'),
    paragraph('puis'),
    formula('d'),
  ]);
});

test('Markdown means nothing inside a formula', () => {
  expect(blocksOf('$$', 'a_1 * b_2', '- c * d', '$$')).toEqual([formula('a indice 1 fois b indice 2 moins c fois d')]);
  expect(blocksOf('| $|x|$ | b |', '| :-- | --- |', '| 1 | [[a]] |')).toEqual([
    {
      type: 'table',
      align: ['left', 'center'],
      head: [[formula('valeur absolue de x')], ['b']],
      rows: [[['1'], [{ type: 'blank', name: 'a' }]]],
    },
  ]);
});

test('macros work outside dollars', () => {
  expect(blocksOf('Dans \\R, \\np{1200} points.')).toEqual([
    paragraph('Dans ', formula('R'), ', ', formula('1200'), ' points.'),
  ]);
});

test('a unit stays on the line of the formula before it', () => {
  expect(blocksOf('$AB = 80$ m au total')[0].content[1]).toBe('\u00A0m au total');
});

test('French typography applies to words and never to code', () => {
  expect(blocksOf("L'**aire** : «12 500 m» ? `a : '$b$'` 3 \\$")).toEqual([
    paragraph(
      'L’',
      { type: 'text', text: 'aire', bold: true },
      '~: «~12~500~m~»~? '.replaceAll('~', '\u00A0'),
      { type: 'text', text: "a : '$b$'", code: true },
      ' 3 $',
    ),
  ]);
});

test('boxes nest, close after a list, and ignore accents and case', () => {
  expect(
    blocksOf(
      '::: PROPRIETE Signe de $a$',
      '::: démonstration',
      '3. Un',
      ':::',
      ':::',
      ':::erreur fréquente',
      'Non',
      ':::',
    ),
  ).toEqual([
    {
      type: 'box',
      kind: 'property',
      title: ['Signe de ', formula('a')],
      blocks: [{ type: 'box', kind: 'proof', blocks: [{ type: 'list', start: 3, items: [[paragraph('Un')]] }] }],
    },
    { type: 'box', kind: 'mistake', blocks: [paragraph('Non')] },
  ]);
});

test('a question holds its answer', () => {
  expect(blocksOf('::: question', 'Combien', '::: réponse', 'Deux', ':::')).toEqual([
    { type: 'reveal', question: [paragraph('Combien')], answer: [paragraph('Deux')] },
  ]);
});

test('Python is highlighted and keeps its indentation, blanks and dollars', () => {
  expect(blocksOf('```python fragment', 'while [[a]]:', '\tu2 = 1.5 # $x$', '```', '```sortie', '3', '```')).toEqual([
    {
      type: 'listing',
      language: 'python',
      lines: [
        [{ type: 'keyword', text: 'while' }, ' ', { type: 'blank', name: 'a' }, ':'],
        ['    u2 = ', { type: 'number', text: '1.5' }, ' ', { type: 'comment', text: '# $x$' }],
      ],
    },
    { type: 'listing', language: 'output', lines: [['3']] },
  ]);
});

test('HTML and links stay text, and only uploaded images are shown', () => {
  expect(blocksOf('<b>a</b> [b](https://example.test) ![Un cône](image:c0ffee)')).toEqual([
    paragraph('<b>a</b> [b](https://example.test)'),
    { type: 'image', id: 'c0ffee', description: 'Un cône' },
  ]);
});

test('a refused formula is shown as it was typed', () => {
  expect(compile('Soit $\\oups x$.').document.blocks).toEqual([paragraph('Soit \\oups x.')]);
});

test.each([
  ['$\\oups$', /\\oups est inconnue/],
  ['Soit $x', /pas refermée/],
  ['Soit \\frac{1}{2}', /entre deux \$/],
  ['::: astuce\n:::', /« astuce » est inconnu/],
  ['::: exemple', /pas refermé/],
  [':::', /ne ferme aucun/],
  ['::: question\nQuoi\n:::', /réponse/],
  ['![Un cône](https://example.test/a.png)', /image:identifiant/],
  ['```pyhton\n```', /« pyhton » est inconnu/],
])('%j is reported at its line, after a formula of several lines', (fault, message) => {
  expect(compile(`$$\na\n$$\n\n${fault}`).problems).toEqual([{ line: 5, message: expect.stringMatching(message) }]);
});

test('Windows line ends, a byte order mark and decomposed accents change nothing', () => {
  const text = '## Été\n\n::: méthode\n$\\text{é}$\n:::\n';
  expect(compile(`\uFEFF${text.replaceAll('\n', '\r\n').normalize('NFD')}`)).toEqual(compile(text));
});

test('a document holds the glyphs of its own formulas and no others, cached or not', () => {
  compile('$x + y$ $z$');
  const { blocks, glyphs } = compile('$x + y$').document;
  expect(Object.keys(glyphs)).toEqual(blocks[0].content[0].formula.pieces[0].marks.map(([key]) => key));
});

test('any text compiles to plain JSON with no marker left in it', () => {
  const fragment = fc.constantFrom(
    ...[
      '$',
      '$$',
      '$x$',
      '\\(',
      '\\]',
      '\\',
      '\n',
      '\n\n',
      '\t',
      ':::',
      '::: question',
      '::: réponse',
      '```',
      '`',
      '~~~',
    ],
    ...['- ', '> ', '| a ', '|---', '**', '# ', '[[a]]', '![', '](image:a)', 'mot ', '\\np{'],
  );
  const compiles = fc.property(fc.array(fragment, { maxLength: 25, size: 'max' }), (fragments) => {
    const { document } = compile(fragments.join(''));
    expect(JSON.parse(JSON.stringify(document))).toEqual(document);
    expect(plainText(document.blocks)).not.toMatch(/[\uE000\uE001]/);
  });
  fc.assert(compiles, { seed: 1, numRuns: 1000 });
});

test('a figure opened on the last line is reported at that line', () => {
  expect(compile('Texte\n```courbe').problems).toContainEqual({ line: 2, message: 'Cette figure est vide.' });
});
