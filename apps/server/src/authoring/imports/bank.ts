import type { ImportPreview } from '@cahier/core/api/authoring';

/** One question or card of a file, in the content format. */
export interface BankRow {
  place: string;
  body: string;
  faults: string[];
}

/** What a file of questions or cards holds. */
export interface Bank extends Omit<ImportPreview, 'rows'> {
  rows: BankRow[];
}

export function unreadable(message: string): Bank {
  return { rows: [], notes: [], faults: [message] };
}
