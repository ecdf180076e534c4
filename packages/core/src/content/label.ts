import type { ItemSource } from './source.ts';

const LABEL_WORDS = 18;

/** What authors know an item by: its title or, for a quiz question or a card, its first words, in Markdown. */
export function labelOf({ title, body }: Pick<ItemSource, 'title' | 'body'>): string {
  if (title) return title;
  const opening = body.split(/^ *(?:@|```|\||!\[)/m, 1)[0] ?? '';
  // A formula counts as one word, so that it is never cut.
  const words = opening.replaceAll('$$', '$').match(/(?:\$[^$]+\$|\\\(.+?\\\)|\S)+/g) ?? [];
  return words.slice(0, LABEL_WORDS).join(' ') + (words.length > LABEL_WORDS ? '…' : '');
}
