import { canOpen, type Tier } from '../content/access.ts';
import type { Chapter } from '../content/catalogue.ts';
import type { ItemSummary } from '../content/items.ts';

export interface StoredPack {
  version: number;
  tier: Tier;
  /** Needed only when the catalogue has another version, and so no longer says what the pack holds. */
  itemIds?: readonly string[];
}

/** What the student can open at this moment. */
export interface Reach {
  tier: Tier;
  /** With no connection, the packs on the device, by chapter id. */
  offline?: Readonly<Record<string, StoredPack>>;
}

export function canReach(item: ItemSummary, chapter: Chapter, { tier, offline }: Reach): boolean {
  if (chapter.status === 'draft' || !canOpen(item, tier)) return false;
  if (!offline) return true;
  const pack = offline[chapter.id];
  if (!pack || !canOpen(item, pack.tier)) return false;
  return pack.version === chapter.version || (pack.itemIds?.includes(item.id) ?? false);
}
