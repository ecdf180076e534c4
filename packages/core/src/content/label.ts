import type { ItemSource } from './source.ts';

const LABEL_CHARACTERS = 100;

/** What authors know an item by: its title or, for a quiz question or a card, its first words. */
export function labelOf({ title, body }: Pick<ItemSource, 'title' | 'body'>): string {
  const opening = body.split(/^(?:@|```)/m, 1)[0] ?? '';
  const words = [...(title || opening).replace(/\s+/g, ' ').trim()];
  return words.slice(0, LABEL_CHARACTERS).join('') + (words.length > LABEL_CHARACTERS ? '…' : '');
}
