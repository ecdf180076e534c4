import { CONTENT_LIMITS } from './limits.ts';
import { hasTitle, type ItemSource } from './source.ts';

/** What is wrong with an item's title, in French. */
export function titleFault({ type, title }: Pick<ItemSource, 'type' | 'title'>): string | undefined {
  if (hasTitle(type) !== (title !== '')) return title ? 'Ce type de contenu n’a pas de titre.' : 'Il manque le titre.';
  if (title.length > CONTENT_LIMITS.titleCharacters)
    return `Le titre dépasse ${CONTENT_LIMITS.titleCharacters} caractères.`;
  if (/[$\\]/.test(title)) return 'Un titre est du texte simple, sans TeX : écrire x², √x, ℝ.';
  return undefined;
}
