import { z } from 'zod';
import {
  AUTHORING_LIMITS,
  ENCODINGS,
  IMPORT_FORMATS,
  ITEM_FILTERS,
  MACRO_NAME,
  SEPARATORS,
} from '../authoring/limits.ts';
import { GRADES } from '../content/grades.ts';
import { CONTENT_LIMITS, ID_PATTERN } from '../content/limits.ts';
import {
  type ChapterSource,
  ITEM_TYPES,
  type ItemSource,
  type ItemType,
  LEVELS,
  type Problem,
} from '../content/source.ts';
import { QUERY_MAX_LENGTH } from '../search/search.ts';

// The routes under `/authoring`. A write names the revision that it replaces, and gets 409 `stale` if that has moved on.

const id = z.string().regex(ID_PATTERN);
const revision = z.int32().nonnegative();
const line = z.string().trim().max(CONTENT_LIMITS.titleCharacters).regex(/^.*$/);
const file = z.base64().max(Math.ceil(AUTHORING_LIMITS.fileBytes / 3) * 4);
const skillIds = z.array(id).max(AUTHORING_LIMITS.skills);
const reviewer = z.string().trim().min(1).max(AUTHORING_LIMITS.reviewerCharacters);

/** A draft may be incomplete. Its body is trimmed as a content file's is, so that an export imports back the same. */
const itemSourceSchema = z.object({
  id,
  type: z.enum(ITEM_TYPES),
  title: line,
  isPremium: z.boolean(),
  skills: skillIds,
  level: z.literal(LEVELS).optional(),
  minutes: z.int().min(1).max(CONTENT_LIMITS.minutes).optional(),
  slot: id.optional(),
  body: z
    .string()
    .max(CONTENT_LIMITS.bodyCharacters)
    .overwrite((body) =>
      body
        .replace(/\r\n?/g, '\n')
        .replace(/^\s*\n/, '')
        .trimEnd(),
    ),
}) satisfies z.ZodType<ItemSource>;

const chapterSourceSchema = z.object({
  id,
  grade: z.enum(GRADES),
  order: z.int().min(0).max(10_000),
  title: line.min(1),
  theme: line.min(1),
  role: z.enum(['course', 'exam']),
  examWeight: z.int().min(0).max(100),
  skills: z.array(z.object({ id, title: line.min(1), prerequisites: skillIds })).max(AUTHORING_LIMITS.skills),
}) satisfies z.ZodType<ChapterSource>;

export const idParamsSchema = z.object({ id });
export const revisionSchema = z.object({ revision });
/** `to` counts from 0, among the items of the same type or the chapters of the same grade. */
export const moveSchema = z.object({ to: z.int32().nonnegative() });
export const offerSchema = z.object({ revision, take: z.boolean() });

/** Revision 0 creates. */
export const chapterEditSchema = z.object({ source: chapterSourceSchema, revision });
export const itemEditSchema = z.object({ chapterId: id, source: itemSourceSchema, revision });
export type ItemEdit = z.infer<typeof itemEditSchema>;
/** With a `reviewer`, the item is signed off as it is published. */
export const itemPublicationSchema = itemEditSchema.extend({ reviewer: reviewer.optional() });
export const draftsSchema = z.object({ items: z.array(z.object({ id, revision })).max(AUTHORING_LIMITS.items) });
/** Null takes the signature back. */
export const reviewSchema = z.object({ revision, reviewer: reviewer.nullable() });

export const itemQuerySchema = z.object({
  chapterId: id.optional(),
  grade: z.enum(GRADES).optional(),
  q: z.string().max(QUERY_MAX_LENGTH).optional(),
  filter: z.union([z.enum(ITEM_FILTERS), z.array(z.enum(ITEM_FILTERS))]).optional(),
});
export type ItemQuery = z.infer<typeof itemQuerySchema>;

/** `edited`: published, with a newer draft. `withdrawn`: published once, and no longer. */
export type Status = 'draft' | 'published' | 'edited' | 'withdrawn' | 'deleted';

export interface Versioned<Source> {
  draft: Source;
  revision: number;
  status: Status;
  /** An update from the shipped course, held back because an author had made changes. */
  offered: Source | null;
}

export interface ChapterRecord extends Versioned<ChapterSource> {
  version: number;
  counts: { items: number; published: number; reviewed: number; offers: number; reports: number };
}

export interface ItemRecord extends Versioned<ItemSource> {
  chapterId: string;
  reviewer: string | null;
}

/** A line of the tree. */
export interface ItemEntry {
  id: string;
  chapterId: string;
  type: ItemType;
  label: string;
  isPremium: boolean;
  slot?: string;
  revision: number;
  status: Status;
  isReviewed: boolean;
  hasOffer: boolean;
  reports: number;
}

export interface ItemList {
  items: ItemEntry[];
  total: number;
}

export interface PastVersion {
  source: ItemSource;
  publishedAt: string;
}

/** With problems, nothing was written. */
export interface PublicationReply {
  record: ItemRecord;
  problems: Problem[];
}

export interface FaultyItem {
  id: string;
  label: string;
  message: string;
}

export interface DraftsReply {
  published: number;
  refused: FaultyItem[];
}

export const imageUploadSchema = z.object({ file });

export interface StoredImage {
  id: string;
  uri: string;
  width: number;
  height: number;
}

export const latexSchema = z.object({ latex: z.string().max(AUTHORING_LIMITS.latexCharacters) });

export interface Conversion {
  text: string;
  /** What could not be converted, at its line in the LaTeX. */
  problems: Problem[];
}

export const macroParamsSchema = z.object({ name: z.string().regex(MACRO_NAME) });
export const macroSchema = z.object({ body: z.string().trim().min(1).max(AUTHORING_LIMITS.macroCharacters) });

export interface MacroChange {
  saved: number;
  skipped: Problem[];
  /** Published items that no longer compile. Students keep their last good form. */
  broken: FaultyItem[];
}

export const importSchema = z.object({
  format: z.enum(IMPORT_FORMATS),
  file,
  /** Without it, nothing is written. */
  commit: z.boolean().default(false),
  // An archive says all of the following for itself.
  chapterId: id.optional(),
  encoding: z.enum(ENCODINGS).default('utf-8'),
  separator: z.enum(SEPARATORS).optional(),
  isPremium: z.boolean().default(true),
  skills: skillIds.default([]),
});
export type ImportRequest = z.input<typeof importSchema>;
export type ImportOrder = z.output<typeof importSchema>;

export interface ImportRow {
  /** Where it stands in the file, in French: "Ligne 4". */
  place: string;
  type: ItemType;
  title: string;
  body: string;
  effect: 'new' | 'replaces' | 'unchanged';
  faults: string[];
}

export interface ImportPreview {
  rows: ImportRow[];
  /** Of the file as a whole. */
  faults: string[];
  /** What was left out on purpose, such as a title row. */
  notes: string[];
}

export interface ImportReply extends ImportPreview {
  /** Set once the drafts are written. */
  importedInto?: string;
}
