import type { Tier } from '@cahier/core/content/access';
import { buildPack, type OpenPack, openPack, type Pack } from '@cahier/core/content/pack';
import { takeTurns } from '@cahier/core/sync/in-turn';
import type { QueryClient, QueryKey } from '@tanstack/react-query';
import { ApiError } from '../api/api-client';
import { announce, type DeviceStore } from '../device-state';
import { type OfflinePack, openIfSound, pinPack, readPack, removePack, shelvePack, sweepPackFiles } from './pack-shelf';

const TIMEOUT_MS = 60_000;

/** Who is reading, and with what rights. */
export interface Reader {
  owner: string;
  tier: Tier;
}

export interface PackLibrary {
  /** From the device if it is there, otherwise from the server. */
  open: (chapterId: string, reader: Reader) => Promise<OpenPack>;
  /** Fetches the newest version, shows it wherever the chapter is open, and stores it. */
  refresh: (chapterId: string, signal?: AbortSignal) => Promise<{ pack: OpenPack; isStored: boolean }>;
  pin: (chapterId: string) => Promise<void>;
  remove: (chapterId: string) => Promise<void>;
  /** Erases the premium text that nobody here is entitled to any more. The free part of each pack stays. */
  purge: () => Promise<void>;
}

export const packKey = (chapterId: string, { owner, tier }: Reader): QueryKey => ['pack', chapterId, owner, tier];

export function readerOf(store: DeviceStore): Reader {
  const { replica, tier } = store.getState();
  return { owner: replica.owner, tier };
}

/** How much of a stored pack this reader gets. */
export function tierServed(entry: Pick<OfflinePack, 'owner' | 'tier'>, reader: Reader): Tier {
  return entry.tier === 'premium' && entry.owner === reader.owner ? reader.tier : 'free';
}

const freePartOf = (pack: OpenPack): Pack => buildPack({ ...pack, tier: 'free' });

function restrict(pack: OpenPack, tier: Tier): OpenPack {
  return pack.tier === 'premium' && tier === 'free' ? openPack(freePartOf(pack)) : pack;
}

export function createPackLibrary(store: DeviceStore, queryClient: QueryClient): PackLibrary {
  const inTurn = takeTurns();

  async function keep(pack: Pack, reader: Reader): Promise<void> {
    const { packs, expired, replica } = store.getState();
    const entry = packs[pack.chapterId];
    // With an expired session the server sends the free pack, which must not replace a subscriber's download.
    const wouldLosePremium = expired && entry && tierServed(entry, reader) === 'premium';
    if (replica.owner === reader.owner && !wouldLosePremium) await shelvePack(store, pack, reader.owner);
  }

  async function fetchAndKeep(chapterId: string, reader: Reader, signal?: AbortSignal) {
    const path = `/chapters/${encodeURIComponent(chapterId)}/pack`;
    const sent = await store.getState().api.request<Pack>('GET', path, { timeoutMs: TIMEOUT_MS, signal });
    const pack = openIfSound(sent, chapterId);
    if (!pack) throw new ApiError(0, 'bad_reply', 'This version of the app cannot read the chapter.');
    const isStored = await inTurn(() => keep(sent, reader)).then(
      () => true,
      () => false,
    );
    return { pack: restrict(pack, reader.tier), isStored };
  }

  async function readStored(chapterId: string, reader: Reader): Promise<OpenPack | undefined> {
    const entry = store.getState().packs[chapterId];
    const pack = entry && (await readPack(store, entry));
    return entry && pack && restrict(pack, tierServed(entry, reader));
  }

  async function open(chapterId: string, reader: Reader): Promise<OpenPack> {
    const wasPinned = store.getState().packs[chapterId]?.pinned;
    const stored = await inTurn(() => readStored(chapterId, reader));
    if (stored) return stored;
    const { pack, isStored } = await fetchAndKeep(chapterId, reader);
    if (!isStored) announce(store, 'storageFull');
    else if (wasPinned) await inTurn(() => pinPack(store, chapterId));
    return pack;
  }

  async function refresh(chapterId: string, signal?: AbortSignal) {
    const reader = readerOf(store);
    const fetched = await fetchAndKeep(chapterId, reader, signal);
    // A chapter that is not open stays out of memory, or downloading a year would fill it.
    queryClient.setQueryData<OpenPack>(packKey(chapterId, reader), (shown) =>
      shown?.tier === 'premium' && store.getState().expired ? shown : shown && fetched.pack,
    );
    return fetched;
  }

  async function purge(): Promise<void> {
    const { packs, replica, entitlement } = store.getState();
    for (const entry of Object.values(packs)) {
      // Merely past its date, a subscription may have been renewed: only the server's word erases anything.
      const isForfeit = entry.owner !== replica.owner || entitlement?.active === false;
      if (entry.tier === 'free' || !isForfeit) continue;
      const pack = await readPack(store, entry);
      if (pack)
        await shelvePack(store, freePartOf(pack), replica.owner).catch(() => removePack(store, entry.chapterId));
    }
    await sweepPackFiles();
  }

  async function remove(chapterId: string): Promise<void> {
    await inTurn(() => removePack(store, chapterId));
    await queryClient.invalidateQueries({ queryKey: ['pack', chapterId], refetchType: 'none' });
  }

  return { open, refresh, remove, pin: (id) => inTurn(() => pinPack(store, id)), purge: () => inTurn(purge) };
}
