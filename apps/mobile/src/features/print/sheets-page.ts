import type { ItemOfType } from '@cahier/core/content/items';
import { contentStrings } from '../content/strings';
import { documentMarkup } from './document-markup';
import { tag } from './markup';
import { printablePage } from './page';

/** Each revision sheet starts a page. */
export function sheetsPage(sheets: ItemOfType<'sheet'>[]): string {
  const sections = sheets.map(({ title, body }) =>
    tag('section', {}, tag('header', {}, tag('h1', {}, title)), tag('div', { class: 'sheet' }, documentMarkup(body))),
  );
  return printablePage(contentStrings.fr.types.sheet, sections);
}
