import { compileBody } from '@cahier/core/content/compile-body';
import { createCompiler } from '@cahier/richtext/compile';
import { plainText } from '@cahier/richtext/plain-text';
import iconv from 'iconv-lite';
import { readBank } from './read-bank.ts';

const compile = createCompiler();
const read = (format, content, options = {}) =>
  readBank({ format, bytes: Buffer.from(content), encoding: 'utf-8', ...options }, compile);
const faultsOf = (bank) => [
  ...bank.faults,
  ...bank.rows.flatMap(({ place, faults }) => faults.map((fault) => `${place} : ${fault}`)),
];
function bodies(format, content, options?) {
  const bank = read(format, content, options);
  expect(faultsOf(bank)).toEqual([]);
  return bank.rows.map(({ body }) => body);
}

describe('questions in a table', () => {
  const ROWS = [
    ['Question', 'Réponse', 'Mauvaise réponse 1', 'Mauvaise réponse 2', 'Tolérance', 'Explication'],
    ['Un œuf coûte 0,25 €. Et deux, à 0,01 près ?', '0,5', '', '', '0,01', 'On double.'],
    ['La dérivée de $x^2$ ?', '$2x$', '$x$', '$2$', '', 'C’est le cours.'],
  ];
  const EXPECTED = [
    'Un œuf coûte 0,25 €. Et deux, à 0,01 près ?\n@réponse nombre, tolérance 0,01 : 0,5\n@explication On double.',
    'La dérivée de $x^2$ ?\n@bon $2x$\n@mauvais $x$\n@mauvais $2$\n@explication C’est le cours.',
  ];
  const write = (separator: string, ending = '\n') =>
    ROWS.map((row) => row.map((cell) => (cell.includes(separator) ? `"${cell}"` : cell)).join(separator) + ending).join(
      '',
    );

  test.each([
    ['commas', write(',')],
    ['semicolons and Windows line ends', write(';', '\r\n')],
    ['tabs', write('\t')],
    ['a byte-order mark', `\uFEFF${write(';')}`],
    ['empty rows', `\n${write(';', '\n;;;;;\n\n')}`],
    ['a title row', `Quiz, chapitre 1;;;;;\n${write(';')}`],
    ['Excel’s separator line', `sep=;\n${write(';')}`],
    ['decimal points and exponents', write(';').replace(';0,5;;;0,01;', ';0.5;;;1,00E-02;')],
    ['another header case', write(';').replace('Question;Réponse', ' QUESTION ;reponse')],
  ])('read the same with %s', (_name, content) => {
    expect(bodies('questions', content)).toEqual(EXPECTED);
  });

  test.each(['windows-1252', 'utf-16'])('in %s are refused with the cause, then read once it is chosen', (encoding) => {
    const bytes = iconv.encode(write(';'), encoding);
    expect(read('questions', bytes).faults).toEqual([expect.stringContaining('n’est pas UTF-8')]);
    expect(bodies('questions', bytes, { encoding })).toEqual(EXPECTED);
  });

  test('in UTF-8 are refused when Windows-1252 is chosen', () => {
    expect(read('questions', write(';'), { encoding: 'windows-1252' }).faults).toEqual([
      expect.stringContaining('n’est pas WINDOWS-1252'),
    ]);
  });

  test.each([
    ['A;B;C', '6;7;9;b', '@mauvais 6\n@bon 7\n@mauvais 9'],
    ['Réponse A;Réponse B;Réponse C', '6;;7;C', '@mauvais 6\n@bon 7'],
    ['A;B;C', '5;6;7;A et C', '@bon 5\n@mauvais 6\n@bon 7'],
    ['Choix 1;Choix 2', '6;7;2', '@mauvais 6\n@bon 7'],
    ['Proposition 1;Proposition 2', '7;6;7', '@bon 7\n@mauvais 6'],
  ])('read the choice columns %s with the row %s', (header, row, expected) => {
    expect(bodies('questions', `Question;${header};Bonne réponse\nPremier ?;${row}`)).toEqual([
      `Premier ?\n${expected}\n@explication`,
    ]);
  });

  test.each([
    ['Question;A;B;Réponse\nPair ?;2;3;2', 'Ligne 2 : « 2 » peut être le texte d’un choix ou le rang'],
    ['Question;A;B;Réponse\nPair ?;2;3;D', 'Ligne 2 : « D » ne désigne aucun'],
    ['<?xml version="1.0"?>\n<quiz></quiz>', 'format Moodle'],
    ['Question;Réponse\nPair ?;V', 'Ligne 2 : « V » est une lettre seule'],
    ['Combien ?;3\nEt là ?;4', 'ligne d’en-tête'],
    ['Question;Réponse\n\nCombien ?;01-févr', 'Ligne 3 : « 01-févr » est une date'],
    ['Question;Réponse\nCombien ?;1.234', 'Ligne 2 : « 1.234 » est ambigu'],
    ['Question;Réponse\nCombien ?;', 'Ligne 2 : La réponse est vide'],
    ['Question,Réponse\nCombien ?,0,5', 'Ligne 2 : « 5 » est dans une colonne en trop'],
    ['Question;Réponse\nUn ?;1\nCombien ?;"3\nDeux ?;2', 'Ligne 3 : un guillemet'],
    ['Question;Réponse 1;Réponse 2\nCombien ?;1;2', 'Mauvaise réponse'],
    [`Question;Réponse\n${'Combien ?;1\n'.repeat(501)}`, '500 lignes au plus'],
    [' \n', 'vide'],
  ])('%#: name the cause of a refusal', (content, cause) => {
    expect(faultsOf(read('questions', content))).toEqual([expect.stringContaining(cause)]);
  });

  test('say what was left out, and what is still to write', () => {
    expect(read('questions', 'Titre;;\nQuestion;Réponse;Auteur\nEst-ce juste ?;VRAI;Moi')).toMatchObject({
      rows: [{ body: 'Est-ce juste ?\n@vrai\n@explication', faults: [] }],
      notes: ['Titre', 'Auteur', 'sans explication'].map((word) => expect.stringContaining(word)),
    });
  });
});

describe('cards', () => {
  test('come from Anki with their formulas and emphasis, without its own columns', () => {
    const anki = [
      '#separator:tab',
      '#html:true',
      '#notetype column:1',
      '#tags column:4',
      'Basique\tDérivée de \\(x_1^2\\)&nbsp;?\t<b>Facile</b><br>[$]2x_1[/$]<br>\tanalyse',
      'Basique\t"Si \\(a &lt; b\\), ""alors"" ?"\t<div>\\[a - b &lt; 0\\]</div>\t',
    ];
    expect(bodies('cards', anki.join('\n'))).toEqual([
      'Dérivée de \\(x_1^2\\)\u00A0?\n@verso **Facile**\\\n$2x_1$',
      'Si \\(a < b\\), "alors" ?\n@verso \\[a - b < 0\\]',
    ]);
  });

  test.each(['2*3*4', '- 3', '> 0', '@verso', '1. Un', '# 3', 'u_n et v_n', '---', '0,5'])(
    'show the cell %s as it was typed',
    (cell) => {
      const { body } = compileBody('card', bodies('cards', `Recto;Verso\nQuoi ?;${cell}`)[0], compile);
      expect([body.back.blocks[0].type, plainText(body.back.blocks)]).toEqual(['paragraph', cell]);
    },
  );

  test('skip a title row that has no delimiter', () => {
    expect(bodies('cards', 'Cartes, chapitre 3\nRecto;Verso\nMoitié ?;0,5')).toEqual(['Moitié ?\n@verso 0,5']);
  });

  test.each([
    ['\\[v_n =<br>v_0\\]', '\\[v_n = v_0\\]'],
    ['<b>Si</b> 0<x et x>1', '**Si** 0<x et x>1'],
  ])('keep the maths of the HTML cell %s', (cell, expected) => {
    expect(bodies('cards', `#html:true\nQuoi ?\t${cell}`)).toEqual([`Quoi ?\n@verso ${expected}`]);
  });

  test('with an image or a cloze are refused, not emptied', () => {
    expect(faultsOf(read('cards', 'Voir <img src="a.png">\tOui\nLe {{c1::carré}}\tExtra'))).toEqual([
      expect.stringMatching(/Ligne 1.*images/),
      expect.stringMatching(/Ligne 2.*trous/),
    ]);
  });
});

describe('Moodle questions', () => {
  const html = (tag: string, text: string, attributes = '') =>
    `<${tag} format="html" ${attributes}><text><![CDATA[${text}]]></text></${tag}>`;
  const question = (type: string, text: string, rest: string) =>
    `<question type="${type}"><name><text>Q</text></name>${html('questiontext', text)}${html('generalfeedback', '<p>Voilà.<br></p>')}${rest}</question>`;
  const quiz = (...questions: string[]) =>
    `<?xml version="1.0" encoding="UTF-8"?>\n<quiz><question type="category"><category><text>top</text></category></question>${questions.join('\n')}</quiz>`;
  const choices = (...fractions: number[]) =>
    fractions.map((fraction, index) => html('answer', `<p>${index}</p>`, `fraction="${fraction}"`)).join('');

  test('of each supported type become quiz questions', () => {
    const xml = quiz(
      question('multichoice', '<p>Que vaut $$x_0$$ en m<sup>2</sup> ?</p>', `<single>true</single>${choices(50, 100)}`),
      question(
        'multichoice',
        '<table><tr><td>\\(|x|\\)</td><td>1</td></tr><tr><td>y</td><td></td></tr></table>',
        `<single>false</single>${choices(50, 50, -100)}`,
      ),
      question(
        'truefalse',
        'Sûr ?',
        '<answer fraction="0"><text>true</text></answer><answer fraction="100"><text>false</text><feedback/></answer>',
      ),
      question(
        'numerical',
        'Combien ?',
        '<answer fraction="100"><text>2.5</text><tolerance>1.0E-7</tolerance></answer><units><unit><multiplier>1</multiplier><unit_name>cm</unit_name></unit></units>',
      ),
    );
    expect(bodies('moodle', xml).map((body) => body.replace('\n@explication Voilà.', ''))).toEqual([
      'Que vaut \\(x_0\\) en m\\({}^{2}\\) ?\n@mauvais 0\n@bon 1',
      '| \\(|x|\\) | 1 |\n| --- | --- |\n| y |  |\n@bon 0\n@bon 1\n@mauvais 2',
      'Sûr ?\n@faux',
      'Combien ?\n@réponse nombre, tolérance 0,0000001, unité cm : 2,5',
    ]);
  });

  test.each([
    [quiz(question('essay', 'Raconter.', '')), 'Question 1 (Q) : Les questions de type « essay »'],
    [quiz(question('multichoice', 'Quoi ?', choices(0, 0))), '100 %'],
    [quiz(question('multichoice', '<img src="@@PLUGINFILE@@/a.png">', choices(0, 100))), 'images'],
    ['<quiz>\n<question></quiz>', 'Ligne 2'],
    ['<html></html>', 'Moodle XML'],
    ['<!DOCTYPE quiz [<!ENTITY a "b">]><quiz/>', 'entités'],
  ])('%#: name the cause of a refusal', (xml, cause) => {
    expect(faultsOf(read('moodle', xml))).toEqual([expect.stringContaining(cause)]);
  });
});
