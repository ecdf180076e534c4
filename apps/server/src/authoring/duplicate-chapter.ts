import type { ChapterRecord } from '@cahier/core/api/authoring';
import { createCopyTitle } from '@cahier/core/authoring/copy-title';
import { changeChapter } from '../publishing/change-chapter.ts';
import type { Publisher } from '../publishing/publish.ts';
import { saveChapter } from './chapters.ts';
import { createId } from './create-id.ts';
import { addDrafts } from './items.ts';
import { expectRevision } from './lifecycle.ts';
import { findChapter, listItemDrafts } from './records.ts';

/** Copies the drafts of a chapter and its items. Skills get new ids too, since each belongs to one chapter. */
export function duplicateChapter(services: Publisher, id: string, revision: number): Promise<ChapterRecord> {
  return changeChapter(services, id, async (transaction) => {
    await expectRevision(transaction, 'chapters', id, revision);
    const { draft: original } = await findChapter(transaction, id);
    const drafts = await listItemDrafts(transaction, id);

    const copiedSkillIds = new Map(original.skills.map((skill) => [skill.id, createId(skill.title)]));
    const mapSkillId = (skillId: string) => copiedSkillIds.get(skillId) ?? skillId;
    const source = {
      ...original,
      id: createId(original.title),
      title: createCopyTitle(original.title),
      skills: original.skills.map((skill) => ({
        ...skill,
        id: mapSkillId(skill.id),
        prerequisites: skill.prerequisites.map(mapSkillId),
      })),
    };
    await saveChapter({ ...services, db: transaction }, { source, revision: 0 });
    await addDrafts(
      transaction,
      source.id,
      drafts.map((draft) => ({ ...draft, id: createId(source.id), skills: draft.skills.map(mapSkillId) })),
    );
    return findChapter(transaction, source.id);
  });
}
