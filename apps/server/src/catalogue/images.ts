import { imagesIn } from '@cahier/core/content/images';
import type { Problem } from '@cahier/core/content/source';
import type { Images } from '@cahier/richtext/document';
import { sql } from 'kysely';
import type { ImageFile } from '../authoring/tables.ts';
import type { Database } from '../database/database.ts';

// An image has no address. It travels inside the packs of those who may open an item that shows it, and so works offline.

export function inline({ format, bytes, width, height }: ImageFile): Images[string] {
  return { uri: `data:image/${format};base64,${Buffer.from(bytes).toString('base64')}`, width, height };
}

export async function findImagesOf(db: Database, bodies: string[]): Promise<ImageFile[]> {
  const ids = bodies.flatMap(imagesIn).map(({ id }) => id);
  return ids.length === 0
    ? []
    : db.selectFrom('images').selectAll().where(sql<boolean>`id = any(${ids})`).orderBy('id').execute();
}

/** Those of a chapter's published items, premium ones included: `buildPack` keeps what the reader may see. */
export async function loadChapterImages(db: Database, chapterId: string): Promise<Images> {
  const body = sql<string>`published ->> 'body'`;
  const rows = await db
    .selectFrom('items')
    .select(body.as('body'))
    .where('chapterId', '=', chapterId)
    .where(body, 'like', '%(image:%')
    .execute();
  const images = await findImagesOf(
    db,
    rows.map((row) => row.body),
  );
  return Object.fromEntries(images.map((image) => [image.id, inline(image)]));
}

export async function checkImages(db: Database, body: string): Promise<Problem[]> {
  const stored = await findImagesOf(db, [body]);
  return imagesIn(body)
    .filter(({ id }) => !stored.some((image) => image.id === id))
    .map(({ line }) => ({ line, message: 'Cette image est introuvable : l’ajouter de nouveau dans la console.' }));
}
