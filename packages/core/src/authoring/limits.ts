export const AUTHORING_LIMITS = {
  /** Of an image, a table or an archive, as it is picked. */
  fileBytes: 10_000_000,
  /** In one import, one archive or one publication. */
  items: 500,
  latexCharacters: 100_000,
  macros: 500,
  macroCharacters: 1000,
  skills: 100,
  reviewerCharacters: 60,
  searchHits: 100,
} as const;

export const ITEM_FILTERS = ['draft', 'premium', 'unreviewed', 'reported', 'offered'] as const;
export type ItemFilter = (typeof ITEM_FILTERS)[number];

export const IMPORT_FORMATS = ['cards', 'questions', 'moodle', 'chapter'] as const;
export type ImportFormat = (typeof IMPORT_FORMATS)[number];

export const ENCODINGS = ['utf-8', 'windows-1252', 'utf-16', 'macintosh'] as const;
export const SEPARATORS = ['semicolon', 'comma', 'tab'] as const;

export const MACRO_NAME = /^[a-zA-Z]{1,40}$/;
