import type { Tier } from '@cahier/core/content/access';
import { type OpenPack, openPack, PACK_FORMAT, type Pack } from '@cahier/core/content/pack';
import { parseStored } from '@cahier/core/sync/key-value-store';
import { fileStore } from '../../platform/file-store';
import { keyValueStore } from '../../platform/key-value-store';
import type { DeviceStore } from '../device-state';
import { readValue } from '../stored-values';

export const PACK_INDEX_KEY = 'packs';
const FILE_PREFIX = 'pack-';

export interface OfflinePack {
  chapterId: string;
  version: number;
  tier: Tier;
  /** For a premium pack, who fetched it: it is whole for nobody else. */
  owner?: string;
  sizeBytes: number;
  downloadedAt: number;
  /** The student asked to keep it, rather than just opening it. */
  pinned: boolean;
}

/** By chapter id. */
export type PackIndex = Readonly<Record<string, OfflinePack>>;

const fileOf = ({ chapterId, version, tier }: Pack | OfflinePack) => `${FILE_PREFIX}${chapterId}-${version}-${tier}`;

/** Undefined unless this is a whole pack of that chapter, in the format that the app reads. */
export function openIfSound(pack: Pack | undefined, chapterId: string): OpenPack | undefined {
  if (pack?.format !== PACK_FORMAT || pack.chapterId !== chapterId) return undefined;
  try {
    return openPack(pack);
  } catch {
    return undefined;
  }
}

export async function loadPackIndex(store: DeviceStore): Promise<void> {
  store.setState({ packs: (await readValue<PackIndex>(PACK_INDEX_KEY)) ?? {} });
}

/** The index is the commit point: a file is written before it is listed, and deleted after it is not. */
async function changeEntry(
  store: DeviceStore,
  chapterId: string,
  change: (entry: OfflinePack | undefined) => OfflinePack | undefined,
): Promise<void> {
  let packs: PackIndex = {};
  let unlisted: string | undefined;
  await keyValueStore.update(PACK_INDEX_KEY, (text) => {
    const { [chapterId]: before, ...others } = parseStored<PackIndex>(text) ?? {};
    const after = change(before);
    if (before && (!after || fileOf(after) !== fileOf(before))) unlisted = fileOf(before);
    packs = after ? { ...others, [chapterId]: after } : others;
    return JSON.stringify(packs);
  });
  store.setState({ packs });
  if (unlisted) await fileStore.remove(unlisted);
}

export async function shelvePack(store: DeviceStore, pack: Pack, fetchedBy: string): Promise<void> {
  const { chapterId, version, tier } = pack;
  const text = JSON.stringify(pack);
  await fileStore.write(fileOf(pack), text);
  const owner = tier === 'premium' ? fetchedBy : undefined;
  const sizeBytes = new TextEncoder().encode(text).length;
  const entry = { chapterId, version, tier, owner, sizeBytes, downloadedAt: store.getState().replica.now() };
  await changeEntry(store, chapterId, (before) => ({ ...entry, pinned: before?.pinned ?? false }));
}

export function pinPack(store: DeviceStore, chapterId: string): Promise<void> {
  return changeEntry(store, chapterId, (entry) => entry && { ...entry, pinned: true });
}

export async function removePack(store: DeviceStore, chapterId: string): Promise<void> {
  // Here the file goes first: on a full disk, the index cannot be written until there is room.
  const entry = store.getState().packs[chapterId];
  if (entry) await fileStore.remove(fileOf(entry));
  await changeEntry(store, chapterId, () => undefined);
}

/** A pack that is damaged, or whose file is gone, is dropped. */
export async function readPack(store: DeviceStore, entry: OfflinePack): Promise<OpenPack | undefined> {
  const text = await fileStore.read(fileOf(entry)).catch(() => undefined);
  const pack = openIfSound(parseStored<Pack>(text), entry.chapterId);
  // Another tab may have replaced it since this one read the index.
  const unlessReplaced = (listed?: OfflinePack) => (listed && fileOf(listed) !== fileOf(entry) ? listed : undefined);
  if (!pack) await changeEntry(store, entry.chapterId, unlessReplaced);
  return pack;
}

/** Deletes the files that a crash left unlisted. */
export async function sweepPackFiles(): Promise<void> {
  const files = (await fileStore.names()).filter((name) => name.startsWith(FILE_PREFIX));
  const listed = new Set(Object.values((await readValue<PackIndex>(PACK_INDEX_KEY)) ?? {}).map(fileOf));
  for (const file of files) if (!listed.has(file)) await fileStore.remove(file);
}
