import type { ImportOrder, ImportReply, ImportRow } from '@cahier/core/api/authoring';
import { isImportable } from '@cahier/core/authoring/import-preview';
import { CONTENT_LIMITS } from '@cahier/core/content/limits';
import type { ChapterSource, ItemSource } from '@cahier/core/content/source';
import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { Publisher } from '../../publishing/publish.ts';
import { hashSource } from '../../publishing/shipped.ts';
import { describeImage, storeImage } from '../images.ts';
import { addDrafts } from '../items.ts';
import { NEXT_REVISION } from '../lifecycle.ts';
import type { ImageFile } from '../tables.ts';
import type { Archive } from './read-archive.ts';

interface StoredItem {
  chapterId: string;
  draft: ItemSource;
  deletedAt: Date | null;
}

/** Brings an exported chapter back as drafts. What is published, and what the archive lacks, stay as they are. */
export async function importArchive(
  { db, clock, compiler }: Publisher,
  { file, commit }: ImportOrder,
): Promise<ImportReply> {
  const archive = await compiler.run('readArchive', Buffer.from(file, 'base64'));
  const { chapter, items, notes } = archive;
  const { images, faults: imageFaults } = await readImages(archive);
  const faults = [...archive.faults, ...imageFaults];
  if (!chapter) return { rows: [], faults, notes };

  const sources = items.map(({ source }) => source);
  const stored = await findStored(db, sources);
  const rows = items.map(({ source, place }): ImportRow => {
    const { id, type, title, body } = source;
    const fault = faultOf(source, chapter.id, sources, stored.get(id));
    return { place, type, title, body, effect: effectOf(source, stored.get(id)), faults: fault ? [fault] : [] };
  });
  const preview = { rows, faults, notes: [`Chapitre « ${chapter.title} ».`, ...notes] };
  if (!commit || !isImportable(preview)) return preview;

  await db.transaction().execute(async (transaction) => {
    await writeChapterDraft(transaction, chapter, clock.now());
    await addDrafts(
      transaction,
      chapter.id,
      sources.filter(({ id }) => !stored.has(id)),
    );
    for (const draft of sources.filter(({ id }, index) => stored.has(id) && rows[index]?.effect !== 'unchanged')) {
      await transaction
        .updateTable('items')
        .set({ ...NEXT_REVISION, draft, deletedAt: null })
        .where('id', '=', draft.id)
        .execute();
    }
    for (const image of images) await storeImage(transaction, image);
  });
  return { ...preview, importedInto: chapter.id };
}

async function findStored(db: Database, sources: ItemSource[]): Promise<Map<string, StoredItem>> {
  const ids = sources.map(({ id }) => id);
  const rows = await db
    .selectFrom('items')
    .select(['id', 'chapterId', 'draft', 'deletedAt'])
    .where(sql<boolean>`id = any(${ids})`)
    .execute();
  return new Map(rows.map((row) => [row.id, row]));
}

/** A deleted item may come back under its id, which students' progress points at. No other item may take it. */
function faultOf(source: ItemSource, chapterId: string, all: ItemSource[], stored?: StoredItem): string | undefined {
  const isAnother = stored && (stored.chapterId !== chapterId || stored.draft.type !== source.type);
  if (isAnother || all.find(({ id }) => id === source.id) !== source)
    return `L’identifiant « ${source.id} » est déjà celui d’un autre contenu.`;
  if (source.body.length > CONTENT_LIMITS.bodyCharacters)
    return `Le texte dépasse ${CONTENT_LIMITS.bodyCharacters} caractères.`;
  return undefined;
}

function effectOf(source: ItemSource, stored?: StoredItem): ImportRow['effect'] {
  if (!stored || stored.deletedAt) return 'new';
  return hashSource(stored.draft) === hashSource(source) ? 'unchanged' : 'replaces';
}

/** Also takes the chapter's lock, whether or not its draft changes. */
async function writeChapterDraft(db: Database, draft: ChapterSource, now: Date): Promise<void> {
  await db
    .insertInto('chapters')
    .values({ id: draft.id, draft, revision: 1, updatedAt: now })
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet({ draft, deletedAt: null, revision: sql`chapters.revision + 1` })
        .where(sql<boolean>`chapters.draft <> excluded.draft or chapters.deleted_at is not null`),
    )
    .execute();
}

async function readImages(archive: Archive): Promise<{ images: ImageFile[]; faults: string[] }> {
  const images: ImageFile[] = [];
  const faults: string[] = [];
  for (const { name, bytes } of archive.images) {
    const image = await describeImage(bytes).catch(() => undefined);
    if (image && name === `${image.id}.${image.format}`) images.push(image);
    else faults.push(`L’image ${name} ne vient pas d’un export : la retirer, puis l’ajouter dans la console.`);
  }
  return { images, faults };
}
