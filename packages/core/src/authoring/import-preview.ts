import type { ImportPreview } from '../api/authoring.ts';

/** An import is all or nothing: one fault stops it. */
export function isImportable({ rows, faults }: ImportPreview): boolean {
  return faults.length === 0 && rows.every((row) => row.faults.length === 0);
}
