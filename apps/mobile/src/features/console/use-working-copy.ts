import type { Versioned } from '@cahier/core/api/authoring';
import { useQueryClient } from '@tanstack/react-query';
import stableStringify from 'fast-json-stable-stringify';
import { useEffect, useRef } from 'react';
import { useDraft } from '../../data/drafts/use-draft';
import { keyOf } from './server';

interface Unsaved<Source> {
  source: Source;
  /** The server's draft when these changes were begun. */
  base: Source;
}

export interface WorkingCopy<Source> {
  loaded: boolean;
  source: Source;
  isUnsaved: boolean;
  /** Another author has saved since these changes were begun. */
  hasConflict: boolean;
  change: (changes: Partial<Source>) => void;
  /** Ends a conflict in favour of this copy, which then replaces the other at the next save. */
  keepMine: () => void;
  discard: () => void;
  /** To call once the server holds `source`. What was typed while it was on its way stays unsaved. */
  settle: (record: Versioned<Source>) => void;
}

const isSame = (a: unknown, b: unknown) => stableStringify(a) === stableStringify(b);

export function useHasUnsaved(path: string): boolean {
  return useDraft(path).draft !== undefined;
}

/** What an author is typing over the record at `path`. Each keystroke is kept on the device until the server has it. */
export function useWorkingCopy<Source>(path: string, saved: Source): WorkingCopy<Source> {
  const queryClient = useQueryClient();
  const { loaded, draft, setDraft, clearDraft } = useDraft<Unsaved<Source>>(path);
  const source = draft?.source ?? saved;
  const isUnsaved = !isSame(source, saved);
  const base = isUnsaved && draft ? draft.base : saved;

  const latest = useRef(source);
  useEffect(() => {
    latest.current = source;
    // Also when a save went through and its reply was lost.
    if (draft && !isUnsaved) clearDraft();
  }, [source, draft, isUnsaved, clearDraft]);

  return {
    loaded,
    source,
    isUnsaved,
    hasConflict: !isSame(base, saved),
    change: (changes) => setDraft({ source: { ...source, ...changes }, base }),
    keepMine: () => setDraft({ source, base: saved }),
    discard: clearDraft,
    settle(record) {
      queryClient.setQueryData(keyOf(path), record);
      if (isSame(latest.current, source)) clearDraft();
      else setDraft({ source: latest.current, base: record.draft });
    },
  };
}
