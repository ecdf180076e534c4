import type { ItemSource, Problem } from '@cahier/core/content/source';
import type { Macros } from '@cahier/richtext/document';
import stableStringify from 'fast-json-stable-stringify';
import type { NotNull } from 'kysely';
import { COMPILED_FORMAT } from '../compiler/compiled-item.ts';
import { changeChapter } from './change-chapter.ts';
import { checkSource } from './check-source.ts';
import { macrosUsedBy, readMacros } from './macros.ts';
import type { Publisher } from './publish.ts';

export interface Recompiled {
  itemId: string;
  problems: Problem[];
}

interface StaleItem {
  published: ItemSource;
  compiledFormat: string | null;
}

/** Compiles again each published item whose macros or format have changed since. Sources and drafts are untouched. */
export async function recompileStale(services: Publisher): Promise<Recompiled[]> {
  const macros = await readMacros(services.db);
  const items = await services.db
    .selectFrom('items')
    .select(['chapterId', 'published', 'compiledFormat', 'compiledMacros'])
    .where('published', 'is not', null)
    .$narrowType<{ published: NotNull }>()
    .execute();
  const stale = items.filter(
    (item) =>
      item.compiledFormat !== COMPILED_FORMAT ||
      stableStringify(item.compiledMacros) !== stableStringify(macrosUsedBy(item.published.body, macros)),
  );

  const recompiled: Recompiled[] = [];
  for (const chapterId of new Set(stale.map((item) => item.chapterId))) {
    const ofChapter = stale.filter((item) => item.chapterId === chapterId);
    recompiled.push(...(await recompileChapter(services, chapterId, ofChapter, macros)));
  }
  return recompiled;
}

async function recompileChapter(
  services: Publisher,
  chapterId: string,
  items: StaleItem[],
  macros: Macros,
): Promise<Recompiled[]> {
  const checked = await Promise.all(
    items.map(async (item) => ({
      ...item,
      ...(await checkSource(services.compiler, item.published, { macros, seeds: 1 })),
    })),
  );
  await changeChapter(services, chapterId, async (transaction) => {
    for (const { published, compiledFormat, problems, columns } of checked) {
      // An item that a macro has broken keeps its last good form, provided that the app can still draw it.
      if (!columns || (problems.length > 0 && compiledFormat === COMPILED_FORMAT)) continue;
      await transaction
        .updateTable('items')
        .set(columns)
        .where('id', '=', published.id)
        .where('published', '=', published)
        .execute();
    }
  });
  return checked.map(({ published, problems }) => ({ itemId: published.id, problems }));
}
