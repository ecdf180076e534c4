import type { ImportOrder } from '@cahier/core/api/authoring';
import { AUTHORING_LIMITS } from '@cahier/core/authoring/limits';
import { checkItem } from '@cahier/core/checks/check-item';
import type { Compile } from '@cahier/richtext/document';
import { type Bank, unreadable } from './bank.ts';
import { decode } from './decode.ts';
import { readCsv } from './read-csv.ts';
import { readMoodle } from './read-moodle.ts';

export interface BankFile extends Pick<ImportOrder, 'encoding' | 'separator'> {
  format: 'cards' | 'questions' | 'moodle';
  bytes: Uint8Array;
}

/** Reads a file of questions or cards, and puts each through the checks that publishing will. */
export function readBank({ format, bytes, encoding, separator }: BankFile, compile: Compile): Bank {
  const { text, problem } = decode(bytes, encoding);
  if (problem) {
    const suggestion = encoding === 'utf-8' ? 'Windows-1252 pour un CSV d’Excel' : 'sans doute UTF-8';
    const advice = `Choisir le bon (${suggestion}). Un classeur ou un paquet Anki s’exporte d’abord en texte.`;
    return unreadable(`Ligne ${problem.line} : ${problem.message} ${advice}`);
  }
  if (!text.trim()) return unreadable('Ce fichier est vide.');
  if (format !== 'moodle' && /^\s*<(\?xml|quiz)\b/.test(text))
    return unreadable('Ce fichier est du XML : choisir le format Moodle.');
  const bank = format === 'moodle' ? readMoodle(text) : readCsv(text, format, separator);
  if (bank.faults.length > 0) return bank;
  if (bank.rows.length === 0) return unreadable('Ce fichier ne contient rien à importer.');
  if (bank.rows.length > AUTHORING_LIMITS.items) {
    return unreadable(
      `Un import prend ${AUTHORING_LIMITS.items} lignes au plus, et ce fichier en a ${bank.rows.length} : le couper.`,
    );
  }

  const type = format === 'cards' ? 'card' : 'question';
  // Few files have explanations, and a draft can wait for its own.
  const lacksExplanation = (body: string) => body.endsWith('\n@explication');
  const rows = bank.rows.map((row) => {
    if (row.faults.length > 0) return row;
    const { problems } = checkItem(
      { type, body: lacksExplanation(row.body) ? `${row.body} …` : row.body },
      { compile },
    );
    return { ...row, faults: problems.map(({ message }) => message) };
  });
  const unexplained = rows.filter(({ body }) => lacksExplanation(body)).length;
  const notes =
    unexplained > 0 ? [`Questions sans explication, à compléter avant de les publier : ${unexplained}.`] : [];
  return { rows, faults: [], notes: [...bank.notes, ...notes] };
}
