import type { ItemEntry } from '@cahier/core/api/authoring';
import { ITEM_TYPES } from '@cahier/core/content/source';
import { isLive } from './status';

/** What students see and nobody has signed off, in the tree's order. With `afterId`, only what follows that item. */
export function leftToReview(entries: ItemEntry[], afterId?: string): ItemEntry[] {
  const ordered = ITEM_TYPES.flatMap((type) => entries.filter((entry) => entry.type === type));
  return ordered
    .slice(ordered.findIndex(({ id }) => id === afterId) + 1)
    .filter(({ status, isReviewed }) => isLive(status) && !isReviewed);
}
