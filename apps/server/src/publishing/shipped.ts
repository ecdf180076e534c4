import { createHash } from 'node:crypto';
import type { ChapterSource, ItemSource } from '@cahier/core/content/source';
import stableStringify from 'fast-json-stable-stringify';

export interface ShippedState {
  revision: number;
  shippedRevision: number | null;
  shippedHash: string | null;
}

/** The order of keys is left out of it, as PostgreSQL does not keep that. */
export function hashSource(source: ChapterSource | ItemSource): string {
  return createHash('sha256').update(stableStringify(source)).digest('base64url');
}

function isUntouched(row: ShippedState): boolean {
  return row.revision === row.shippedRevision;
}

/** What the import does with a shipped source, given the row that has its id. */
export function importStep(source: ChapterSource | ItemSource, row?: ShippedState): 'publish' | 'offer' | 'keep' {
  if (row?.shippedHash === hashSource(source)) return 'keep';
  return !row || isUntouched(row) ? 'publish' : 'offer';
}
