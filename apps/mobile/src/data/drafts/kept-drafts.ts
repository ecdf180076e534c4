import type { Sitting } from '@cahier/core/exams/sitting';
import { forgetDrafts, readDraft } from './drafts';

// A mock exam or an author's unsaved text can hold hours of work, so these drafts wait for their owner's return.

export const EXAM_KEY_PREFIX = 'exam/';
export const SITTING_KEY = `${EXAM_KEY_PREFIX}sitting`;
/** The console keys each working copy by the API path of its record. */
export const WORKING_COPY_KEY_PREFIX = '/authoring/';

/** A marked exam's result is a synced record. */
export function isUnfinished(sitting: Sitting | undefined): boolean {
  return sitting !== undefined && sitting.stage !== 'marked';
}

export async function forgetDraftsOnSignOut(owner: string): Promise<void> {
  const sitting = (await readDraft(owner, SITTING_KEY))?.value as Sitting | undefined;
  const keptKeyPrefixes = [WORKING_COPY_KEY_PREFIX];
  if (isUnfinished(sitting)) keptKeyPrefixes.push(EXAM_KEY_PREFIX);
  await forgetDrafts(owner, keptKeyPrefixes);
}
