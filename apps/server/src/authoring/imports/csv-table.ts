import type { ImportOrder } from '@cahier/core/api/authoring';
import Papa from 'papaparse';
import { type Bank, unreadable } from './bank.ts';

const DELIMITERS = new Map(
  Object.entries({ semicolon: ';', tab: '\t', comma: ',', pipe: '|', colon: ':', space: ' ' }),
);
/** Anki opens its exports with lines such as `#separator:tab` and `#tags column:3`. */
const ANKI_SETTING =
  /^#(separator|html|tags|columns|notetype|deck|if matches|(?:tags|notetype|deck|guid) column):(.*)$/i;

export interface Table {
  /** Those with something in them. `line` is the row's number in a spreadsheet. */
  rows: { line: number; cells: string[] }[];
  isHtml: boolean;
}

export function readTable(text: string, separator?: ImportOrder['separator']): Table | Bank {
  const lines = text.split('\n');
  const settings = new Map<string, string>();
  for (const line of lines) {
    const [, name, value = ''] = ANKI_SETTING.exec(line.replace(/^sep=(.)$/, '#separator:$1')) ?? [];
    if (!name) break;
    settings.set(name.toLowerCase(), value.toLowerCase());
  }

  const named = separator ?? settings.get('separator');
  const content = lines.slice(settings.size).join('\n');
  // A title typed in a text editor has no delimiter, which hides that of a short table.
  const afterTitle = content.trimStart().replace(/^.*\n/, '');
  const delimiter = named ? (DELIMITERS.get(named) ?? named) : (findDelimiter(content) ?? findDelimiter(afterTitle));
  if (!delimiter) return unreadable('Le séparateur des colonnes n’est pas reconnu : le choisir.');

  const {
    data,
    errors: [error],
  } = Papa.parse<string[]>(content, { delimiter });
  const lineOf = (index: number) => settings.size + index + 1;
  if (error) return unreadable(`Ligne ${lineOf(error.row ?? 0)} : un guillemet est mal placé ou n’est pas refermé.`);

  const ankiColumns = [...settings].flatMap(([name, value]) => (name.endsWith(' column') ? [Number(value) - 1] : []));
  const rows = data.map((cells, index) => ({
    line: lineOf(index),
    cells: cells.filter((_cell, column) => !ankiColumns.includes(column)).map((cell) => cell.normalize().trim()),
  }));
  return { rows: rows.filter(({ cells }) => cells.some(Boolean)), isHtml: settings.get('html') === 'true' };
}

/** Asked of the parser apart, as it needs empty rows skipped and the row numbers need them kept. */
function findDelimiter(content: string): string | undefined {
  const { meta, errors } = Papa.parse(content, {
    delimitersToGuess: [';', '\t', ',', '|'],
    skipEmptyLines: 'greedy',
    preview: 1,
  });
  return errors.some(({ type }) => type === 'Delimiter') ? undefined : meta.delimiter;
}
