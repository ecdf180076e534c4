import { canOpen } from '@cahier/core/content/access';
import type { ItemSummary } from '@cahier/core/content/items';
import { router } from 'expo-router';
import { useTier } from '../../data/entitlement/use-tier';
import { hrefOf, paywallHref } from './links';

type OpenItem = (
  item: Pick<ItemSummary, 'id' | 'type' | 'isPremium'>,
  chapterId: string,
  options?: { replace?: boolean },
) => void;

/** Opens an item's screen, or the paywall if it is locked. */
export function useOpenItem(): OpenItem {
  const tier = useTier();
  return (item, chapterId, { replace } = {}) => {
    const href = hrefOf(item, chapterId);
    if (!canOpen(item, tier)) router.push(paywallHref(href));
    else if (replace) router.replace(href);
    else router.push(href);
  };
}
