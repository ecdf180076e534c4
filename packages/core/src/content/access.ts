import type { ItemSummary } from './items.ts';
import { hasTitle } from './source.ts';

export type Tier = 'free' | 'premium';

export function canOpen(item: { isPremium: boolean }, tier: Tier): boolean {
  return tier === 'premium' || !item.isPremium;
}

/** Names each public field, so that a field added to items later is private until it is listed here. */
export function summarise(item: ItemSummary): ItemSummary {
  const { id, type, title, order, isPremium, skills, level, minutes, slot, reviewer } = item;
  return { id, type, title: hasTitle(type) ? title : '', order, isPremium, skills, level, minutes, slot, reviewer };
}
