import { summarise, type Tier } from '@cahier/core/content/access';
import { CATALOGUE_FORMAT, type Catalogue } from '@cahier/core/content/catalogue';
import type { Grade } from '@cahier/core/content/grades';
import type { ItemSummary } from '@cahier/core/content/items';
import { buildPack, type Pack } from '@cahier/core/content/pack';
import type { ChapterSource, ItemSource } from '@cahier/core/content/source';
import type { Macros } from '@cahier/richtext/document';
import { type NotNull, sql } from 'kysely';
import { decodeCompiled } from '../compiler/compiled-item.ts';
import type { Database } from '../database/database.ts';
import { readInSnapshot } from '../database/snapshot.ts';
import { loadChapterImages } from './images.ts';

// Every read made for a student starts from these two queries, which never select a draft.

const publishedChapters = (db: Database) =>
  db
    .selectFrom('chapters')
    .select(['published', 'version', 'updatedAt'])
    .where('published', 'is not', null)
    .$narrowType<{ published: NotNull }>();

const publishedItems = (db: Database) =>
  db
    .selectFrom('items')
    .select(['chapterId', 'reviewer', sql<ItemRow['settings']>`published - 'body'`.as('settings')])
    .where('published', 'is not', null)
    .orderBy('position')
    .orderBy('id');

interface ItemRow {
  settings: Omit<ItemSummary, 'order'>;
  reviewer: string | null;
}

/** The order counts published items alone, so that it gives no draft away. */
function toSummary({ settings, reviewer }: ItemRow, index: number): ItemSummary {
  return summarise({ ...settings, order: index + 1, ...(reviewer && { reviewer }) });
}

export function loadCatalogue(db: Database): Promise<Catalogue> {
  return readInSnapshot(db, async (snapshot) => {
    const rows = await publishedChapters(snapshot).orderBy(sql`published -> 'order'`).orderBy('id').execute();
    const items = await publishedItems(snapshot).execute();
    const chapters = rows.map(({ published, version, updatedAt }) => ({
      ...published,
      status: 'published' as const,
      version,
      updatedAt: updatedAt.toISOString(),
      items: items.filter((item) => item.chapterId === published.id).map(toSummary),
    }));
    return { format: CATALOGUE_FORMAT, chapters };
  });
}

/** A published chapter as one tier may see it. */
export function loadChapter(
  db: Database,
  chapterId: string,
  tier: Tier,
): Promise<{ chapter: ChapterSource; pack: Pack } | undefined> {
  return readInSnapshot(db, async (snapshot) => {
    const chapter = await publishedChapters(snapshot).where('id', '=', chapterId).executeTakeFirst();
    if (!chapter) return undefined;
    const rows = await publishedItems(snapshot)
      .select(['compiled', 'compiledMacros'])
      .where('chapterId', '=', chapterId)
      .$narrowType<{ compiled: NotNull; compiledMacros: NotNull }>()
      .execute();

    const items = rows.map((row, index) => decodeCompiled(row.compiled, toSummary(row, index), chapterId));
    const macros = Object.fromEntries(rows.flatMap((row) => Object.entries(row.compiledMacros)));
    const images = await loadChapterImages(snapshot, chapterId);
    const pack = buildPack({ chapterId, version: chapter.version, tier, items, macros, images });
    return { chapter: chapter.published, pack };
  });
}

export interface PublishedSource {
  source: ItemSource;
  grade: Grade;
  macros: Macros;
}

/** An item as it was written, if it and its chapter are published. The caller checks who may open it. */
export async function loadPublishedSource(db: Database, itemId: string): Promise<PublishedSource | undefined> {
  const item = await publishedItems(db)
    .select(['published', 'compiledMacros'])
    .where('id', '=', itemId)
    .$narrowType<{ published: NotNull; compiledMacros: NotNull }>()
    .executeTakeFirst();
  if (!item) return undefined;
  const chapter = await publishedChapters(db).where('id', '=', item.chapterId).executeTakeFirst();
  return chapter && { source: item.published, grade: chapter.published.grade, macros: item.compiledMacros };
}
