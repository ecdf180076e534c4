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

export async function readDraft(owner: string, key: string): Promise<Draft | undefined> {
  return parseStored<Draft>(await inTurn(() => fileStore.read(fileOf(owner, key))));
}

export async function loadDraft(store: DeviceStore, key: string): Promise<void> {
  const { owner } = store.getState().replica;
  const draft = await readDraft(owner, key).catch(() => undefined);
  const { replica, drafts } = store.getState();
  if (replica.owner === owner && drafts[key] === undefined) remember(store, key, draft ?? null);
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

/** Where both owners have a draft with the same key, each keeps their own. */
export function moveDrafts(from: string, to: string): Promise<void> {
  return inTurn(async () => {
    const existingFiles = await filesOf(to);
    for (const file of await filesOf(from)) {
      const targetFile = file.replace(prefixOf(from), prefixOf(to));
      if (existingFiles.includes(targetFile)) continue;
      const text = await fileStore.read(file);
      if (text) await fileStore.write(targetFile, text);
      await fileStore.remove(file);
    }
  });
}

export function forgetDrafts(owner: string, keptKeyPrefixes: string[] = []): Promise<void> {
  const isKept = (file: string) => keptKeyPrefixes.some((keyPrefix) => file.startsWith(fileOf(owner, keyPrefix)));
  return inTurn(async () => {
    for (const file of await filesOf(owner)) if (!isKept(file)) await fileStore.remove(file);
  });
}
