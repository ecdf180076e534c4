import type { ImportOrder, ImportReply, ImportRow } from '@cahier/core/api/authoring';
import { isImportable } from '@cahier/core/authoring/import-preview';
import { changeChapter } from '../../publishing/change-chapter.ts';
import { readMacros } from '../../publishing/macros.ts';
import type { Publisher } from '../../publishing/publish.ts';
import { createId } from '../create-id.ts';
import { addDrafts } from '../items.ts';
import { notFound } from '../lifecycle.ts';
import { listItemDrafts } from '../records.ts';
import type { BankFile } from './read-bank.ts';

/** Adds a file's questions or cards to a chapter, as drafts. Those that it already has are not added twice. */
export async function importBank(
  services: Publisher,
  order: ImportOrder & Pick<BankFile, 'format'>,
): Promise<ImportReply> {
  const { chapterId, format, encoding, separator, isPremium, skills } = order;
  if (!chapterId) throw notFound();
  const file = { format, encoding, separator, bytes: Buffer.from(order.file, 'base64') };
  const bank = await services.compiler.run('readBank', { file, macros: await readMacros(services.db) });
  const type = format === 'cards' ? 'card' : 'question';

  return changeChapter(services, chapterId, async (transaction) => {
    const drafts = await listItemDrafts(transaction, chapterId);
    const known = new Set(drafts.map(({ body }) => body));
    const rows = bank.rows.map((row): ImportRow => {
      const effect = known.has(row.body) ? 'unchanged' : 'new';
      known.add(row.body);
      return { ...row, type, title: '', effect };
    });
    const preview = { ...bank, rows };
    if (!order.commit || !isImportable(preview)) return preview;

    const sources = rows
      .filter(({ effect }) => effect === 'new')
      .map((row) => ({
        id: createId(chapterId),
        type: row.type,
        title: '',
        isPremium,
        skills,
        body: row.body,
      }));
    await addDrafts(transaction, chapterId, sources);
    return { ...preview, importedInto: chapterId };
  });
}
