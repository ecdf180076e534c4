import type { Reach, StoredPack } from '@cahier/core/coach/reach';
import { useMemo } from 'react';
import { useCatalogue } from '../../data/catalogue/use-catalogue';
import { useDeviceFields } from '../../data/device-context';
import { tierServed } from '../../data/packs/pack-library';
import type { PackIndex } from '../../data/packs/pack-shelf';
import { usePacks } from '../../data/packs/use-pack';
import { useOnline } from '../../data/use-online';

const NO_PACKS: PackIndex = {};

export function useReach(): Reach {
  const online = useOnline();
  const { tier, owner, index } = useDeviceFields(({ tier, replica, packs }) => ({
    tier,
    owner: replica.owner,
    // Online, the index is not needed, and each stored pack would make every screen plan again.
    index: online ? NO_PACKS : packs,
  }));
  const chapters = useCatalogue().data?.chapters ?? [];
  const outdated = online ? [] : chapters.filter(({ id, version }) => (index[id]?.version ?? version) !== version);
  const { packs } = usePacks(outdated.map(({ id }) => id));

  return useMemo(() => {
    if (online) return { tier };
    const stored = Object.values(index).map((entry): [string, StoredPack] => {
      const itemIds = packs.find(({ chapterId }) => chapterId === entry.chapterId)?.items.map(({ id }) => id);
      return [entry.chapterId, { version: entry.version, tier: tierServed(entry, { owner, tier }), itemIds }];
    });
    return { tier, offline: Object.fromEntries(stored) };
  }, [online, tier, owner, index, packs]);
}
