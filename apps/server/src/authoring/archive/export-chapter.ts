import { readItemFile } from '@cahier/core/content/files/read-items';
import { writeChapterFiles } from '@cahier/core/content/files/write';
import { writeItem } from '@cahier/core/content/files/write-item';
import { labelOf } from '@cahier/core/content/label';
import type { ItemSource } from '@cahier/core/content/source';
import { strToU8, zipSync } from 'fflate';
import { findImagesOf } from '../../catalogue/images.ts';
import type { Database } from '../../database/database.ts';
import { ApiError } from '../../http/errors.ts';
import { macrosUsedBy, readMacros } from '../../publishing/macros.ts';
import { hashSource } from '../../publishing/shipped.ts';
import { findChapter, listItemDrafts } from '../records.ts';
import { MACRO_FILE, writeDefinitions } from './macro-file.ts';

/** A chapter's drafts as a zipped content folder, with the images and the macros that they use. */
export async function exportChapter(db: Database, chapterId: string): Promise<Uint8Array> {
  const chapter = await findChapter(db, chapterId);
  const items = await listItemDrafts(db, chapterId);
  items.forEach(refuseIfAltered);

  const bodies = items.map(({ body }) => body);
  const definitions = writeDefinitions(macrosUsedBy(bodies.join('\n'), await readMacros(db)));
  const texts = { ...writeChapterFiles(chapter.draft, items), ...(definitions && { [MACRO_FILE]: definitions }) };
  const folder: Record<string, Uint8Array> = {};
  for (const [name, text] of Object.entries(texts)) folder[name] = strToU8(text);
  for (const { id, format, bytes } of await findImagesOf(db, bodies)) folder[`${id}.${format}`] = bytes;
  return zipSync({ [chapterId]: folder });
}

/** A draft may hold what a file cannot, such as a line that reads as another item's header. */
function refuseIfAltered(item: ItemSource): void {
  const {
    items: [read],
    problems: [problem],
  } = readItemFile(writeItem(item));
  if (read && hashSource(read.source) === hashSource(item)) return;
  const cause = problem?.message ?? 'Une de ses lignes serait lue comme un en-tête ou un réglage.';
  throw new ApiError(422, 'unexportable', `« ${labelOf(item) || item.id} » : ${cause}`);
}
