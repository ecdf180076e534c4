import type { ChapterSource, ItemType } from '../source.ts';

export const CONTENT_FORMAT = 1;
export const CHAPTER_FILE = 'chapitre.yaml';

/** A bare row of equals signs is Markdown's own: it underlines a heading. */
export const ITEM_HEADER = /^===[ \t]*[^=\s]/;

export const TYPE_KEYWORDS: Record<ItemType, string> = {
  lesson: 'cours',
  sheet: 'fiche',
  exercise: 'exercice',
  drill: 'entraînement',
  question: 'quiz',
  card: 'carte',
  video: 'vidéo',
};

export const SETTING_KEYWORDS = {
  skills: 'compétences',
  free: 'gratuit',
  level: 'niveau',
  minutes: 'durée',
  slot: 'sujet',
} as const;

export const ROLE_KEYWORDS: Record<ChapterSource['role'], string> = { course: 'cours', exam: 'examen' };
