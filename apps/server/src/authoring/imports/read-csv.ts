import type { ImportOrder } from '@cahier/core/api/authoring';
import { EMPTY_QUESTION, type QuestionForm, writeQuestion } from '@cahier/core/authoring/question-form';
import { writeCard } from '@cahier/core/authoring/simple-forms';
import { fold } from '@cahier/core/text/fold';
import { escapeText } from '../plain-text.ts';
import { type Bank, type BankRow, unreadable } from './bank.ts';
import { findRightChoices } from './csv-choices.ts';
import { type Column, columnNamed } from './csv-columns.ts';
import { readTable } from './csv-table.ts';
import { toDecimal } from './decimal.ts';
import { fromHtml } from './from-html.ts';

type Format = 'cards' | 'questions';

const NO_HEADER = 'Il manque la ligne d’en-tête, avec au moins les colonnes « Question » et « Réponse ».';

/** Cells that a program has already spoilt, or that mean something only to it. */
const SPOILT: [RegExp, string][] = [
  [
    /^\d\d?-(janv|févr|mars|avr|mai|juin|juil|août|sept|oct|nov|déc)\.?$|^\d\d\/\d\d\/20\d\d$/,
    'est une date, sans doute une fraction changée par le tableur : mettre la colonne au format Texte.',
  ],
  [
    /^#(NOM\?|NAME\?|VALEUR!|VALUE!|DIV\/0!|REF!|N\/A)$/,
    'est une erreur du tableur : mettre la colonne au format Texte.',
  ],
  [/\{\{c\d+::/, 'est un texte à trous d’Anki : seules les cartes recto verso s’importent.'],
];
const HTML = /<\/(b|i|u|p|div|span|sub|sup)>|<(br|img)\b[^<>]*>|&(nbsp|lt|gt|amp);|\[sound:/i;

export function readCsv(text: string, format: Format, separator?: ImportOrder['separator']): Bank {
  const table = readTable(text, separator);
  if ('faults' in table) return table;

  const namesIn = (cells: string[]) => cells.map((cell) => columnNamed(cell, format));
  // Only titles, which fill one cell, may stand above the header.
  const firstIndex = Math.max(
    0,
    table.rows.findIndex(({ cells }) => cells.filter(Boolean).length > 1),
  );
  const header = table.rows[firstIndex]?.cells ?? [];
  const hasHeader = namesIn(header).includes('prompt') && namesIn(header).includes('right');
  if (!hasHeader && format === 'questions') return unreadable(NO_HEADER);

  const columns = hasHeader ? namesIn(header) : (['prompt', 'right'] as const);
  const ignored = hasHeader ? header.map((name, index) => (columns[index] ? '' : name)) : [];
  const titles = table.rows.slice(0, hasHeader ? firstIndex : 0);
  const rows = table.rows.slice(hasHeader ? firstIndex + 1 : 0).map(({ line, cells }): BankRow => {
    const stray = cells.find((cell, index) => cell && !columns[index] && !ignored[index]);
    const faults = stray ? [`« ${stray} » est dans une colonne en trop : vérifier le séparateur et l’en-tête.`] : [];
    const valuesOf = (column: Column) => cells.filter((cell, index) => cell && columns[index] === column);
    // Empty cells are kept, so that a letter designates the same column in every row.
    const choiceCells = cells.filter((_cell, index) => columns[index] === 'choice');
    faults.push(...cells.filter((_cell, index) => columns[index]).flatMap(spoilageOf));
    const toText = (cell = '') => toMarkdown(cell, table.isHtml, faults);
    const body =
      format === 'cards'
        ? writeCard({
            front: valuesOf('prompt').map(toText).join('\n\n'),
            back: valuesOf('right').map(toText).join('\n\n'),
          })
        : writeQuestion(toQuestion(valuesOf, choiceCells, toText, faults));
    return { place: `Ligne ${line}`, body, faults };
  });

  const notes = [
    ...titles.map(({ line, cells }) => `La ligne ${line}, « ${cells.join('')} », est prise pour un titre et ignorée.`),
    ...ignored.filter(Boolean).map((name) => `La colonne « ${name} » est inconnue et ignorée.`),
    ...(hasHeader ? [] : ['Sans en-tête « Recto » et « Verso », la première ligne est lue comme une carte.']),
  ];
  return { rows, notes, faults: [] };
}

function spoilageOf(cell: string): string[] {
  return SPOILT.filter(([pattern]) => pattern.test(cell)).map(([, cause]) => `« ${cell} » ${cause}`);
}

function toMarkdown(cell: string, isHtml: boolean, faults: string[]): string {
  const text = cell.replace(/\[\/?(\$\$?)\]/g, '$1').replace(/\[\/?latex\]/g, '');
  // Older versions of Anki write HTML without saying so.
  if (isHtml || HTML.test(text)) return fromHtml(text, faults);
  return escapeText(text, { keepLineBreaks: true });
}

function toQuestion(
  valuesOf: (column: Column) => string[],
  choiceCells: string[],
  toText: (cell: string) => string,
  faults: string[],
): QuestionForm {
  const [right, wrong] = [valuesOf('right'), valuesOf('wrong')];
  const [expected = ''] = right;
  const question = {
    ...EMPTY_QUESTION,
    prompt: valuesOf('prompt').map(toText).join('\n\n'),
    explanation: valuesOf('explanation').map(toText).join('\n\n'),
  };
  if (!expected) faults.push('La réponse est vide.');
  if (choiceCells.some(Boolean)) {
    const rightIndices = right.flatMap((key) => findRightChoices(key, choiceCells, faults));
    const choices = [...choiceCells, ...wrong].flatMap((cell, index) =>
      cell ? [{ text: toText(cell), isRight: rightIndices.includes(index) }] : [],
    );
    return { ...question, choices };
  }
  if (wrong.length > 0) {
    const choices = [...right, ...wrong].map((cell, index) => ({ text: toText(cell), isRight: index < right.length }));
    return { ...question, choices };
  }
  if (right.length > 1)
    faults.push('Toutes les réponses sont données pour bonnes : nommer les autres colonnes « Mauvaise réponse ».');
  if (/^(vrai|faux)$/.test(fold(expected)))
    return { ...question, mode: 'trueFalse', truth: fold(expected) === 'vrai', choices: [] };

  if (/^[A-Z]$/.test(expected) && valuesOf('kind').length === 0)
    faults.push(`« ${expected} » est une lettre seule : ajouter les colonnes A, B, C…, ou écrire Vrai ou Faux.`);
  if (/^-?[1-9]\d{0,2}\.\d{3}$/.test(expected))
    faults.push(`« ${expected} » est ambigu : écrire une virgule décimale, ou le nombre sans point.`);
  const [[kind = 'nombre'], [form = ''], [tolerance = ''], [unit = '']] = [
    valuesOf('kind'),
    valuesOf('form'),
    valuesOf('tolerance'),
    valuesOf('unit'),
  ];
  return {
    ...question,
    mode: 'typed',
    answer: { ...question.answer, kind, form, unit, tolerance: toDecimal(tolerance), expected: toDecimal(expected) },
  };
}
