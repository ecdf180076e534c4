import { stringify } from 'yaml';
import { GRADE_NAMES } from '../grades.ts';
import { type ChapterSource, ITEM_TYPES, type ItemSource, type ItemType } from '../source.ts';
import { CHAPTER_FILE, CONTENT_FORMAT, ROLE_KEYWORDS } from './keywords.ts';
import { writeItem } from './write-item.ts';

const FILE_NAMES: Record<ItemType, string> = {
  lesson: 'cours.md',
  sheet: 'fiche.md',
  exercise: 'exercices.md',
  drill: 'entrainements.md',
  question: 'quiz.md',
  card: 'cartes.md',
  video: 'videos.md',
};

/** A chapter's folder, as texts by file name. Reading them gives the same chapter and items. */
export function writeChapterFiles(chapter: ChapterSource, items: ItemSource[]): Record<string, string> {
  const files: Record<string, string> = { [CHAPTER_FILE]: writeChapter(chapter) };
  for (const type of ITEM_TYPES) {
    const ofType = items.filter((item) => item.type === type);
    if (ofType.length > 0) files[FILE_NAMES[type]] = ofType.map(writeItem).join('\n');
  }
  return files;
}

function writeChapter(chapter: ChapterSource): string {
  const file = {
    format: CONTENT_FORMAT,
    id: chapter.id,
    titre: chapter.title,
    classe: GRADE_NAMES[chapter.grade],
    thème: chapter.theme,
    ordre: chapter.order,
    poids: chapter.examWeight,
    rôle: ROLE_KEYWORDS[chapter.role],
    compétences: chapter.skills.map((skill) => ({ id: skill.id, titre: skill.title, prérequis: skill.prerequisites })),
  };
  return stringify(file, { aliasDuplicateObjects: false });
}
