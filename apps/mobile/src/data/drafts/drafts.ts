import { takeTurns } from '@cahier/core/sync/in-turn';
import { parseStored } from '@cahier/core/sync/key-value-store';
import { fileStore } from '../../platform/file-store';
import { announce, type DeviceStore } from '../device-state';

// A draft is half-done work: a quiz, an exercise, an exam. It can be large, so it is a file, and it is never synced.

export interface Draft {
  version: number;
  value: unknown;
}

const inTurn = takeTurns();
/** By file name. While one version is being written, only the latest of those that follow is kept. */
const unwritten = new Map<string, Draft | null>();

const prefixOf = (owner: string) => `draft-${owner}-`;
const fileOf = (owner: string, key: string) =>
  prefixOf(owner) + key.replace(/[^a-z\d-]/g, (character) => `_${character.charCodeAt(0)}_`);

function remember(store: DeviceStore, key: string, draft: Draft | null): void {
  store.setState(({ drafts }) => ({ drafts: { ...drafts, [key]: draft } }));
}

export async function loadDraft(store: DeviceStore, key: string): Promise<void> {
  const { owner } = store.getState().replica;
  const text = await inTurn(() => fileStore.read(fileOf(owner, key))).catch(() => undefined);
  const { replica, drafts } = store.getState();
  if (replica.owner === owner && drafts[key] === undefined) remember(store, key, parseStored<Draft>(text) ?? null);
}

/** Shows at once, since typing cannot wait for the disk. Null removes the draft. */
export function saveDraft(store: DeviceStore, key: string, draft: Draft | null): void {
  const file = fileOf(store.getState().replica.owner, key);
  remember(store, key, draft);
  unwritten.set(file, draft);
  inTurn(async () => {
    const latest = unwritten.get(file);
    if (!unwritten.delete(file)) return;
    await (latest ? fileStore.write(file, JSON.stringify(latest)) : fileStore.remove(file));
  }).catch(() => announce(store, 'saveFailed'));
}

async function filesOf(owner: string): Promise<string[]> {
  return (await fileStore.names()).filter((name) => name.startsWith(prefixOf(owner)));
}

/** Whether `owner` has a stored draft whose key starts with `keyPrefix`. */
export function hasDrafts(owner: string, keyPrefix: string): Promise<boolean> {
  return inTurn(async () => (await filesOf(owner)).some((file) => file.startsWith(fileOf(owner, keyPrefix))));
}

export function moveDrafts(from: string, to: string): Promise<void> {
  return inTurn(async () => {
    for (const file of await filesOf(from)) {
      const text = await fileStore.read(file);
      if (text) await fileStore.write(file.replace(prefixOf(from), prefixOf(to)), text);
      await fileStore.remove(file);
    }
  });
}

export function forgetDrafts(owner: string): Promise<void> {
  return inTurn(async () => {
    for (const file of await filesOf(owner)) await fileStore.remove(file);
  });
}
