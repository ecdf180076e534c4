import type { ChapterSource, ItemSource } from '@cahier/core/content/source';
import type { Macros } from '@cahier/richtext/document';
import type { Generated } from 'kysely';
import { sqlMigration } from '../database/sql-migration.ts';

/** Chapters and every kind of item share one lifecycle. */
interface Lifecycle<Source> {
  id: string;
  /** What authors edit. Students never see it. */
  draft: Source;
  published: Source | null;
  /** Every save, publication, unpublication and deletion adds one. Signing off and reordering do not. */
  revision: number;
  /** A deleted row stays, unpublished, so that its id is never reused. */
  deletedAt: Date | null;
  /** Of the source last seen in the shipped course. */
  shippedHash: string | null;
  /** The revision that the import left. Any other means that an author has touched the row. */
  shippedRevision: number | null;
  /** A shipped update held back because an author had touched the row. */
  offered: Source | null;
}

export interface CatalogueTables {
  chapters: Lifecycle<ChapterSource> & {
    version: Generated<number>;
    /** A digest of all that students can see of the chapter. Null while it is unpublished. */
    fingerprint: string | null;
    updatedAt: Date;
  };
  items: Lifecycle<ItemSource> & {
    chapterId: string;
    position: number;
    shippedPosition: number | null;
    /** The published source, ready to draw. */
    compiled: Uint8Array | null;
    compiledFormat: string | null;
    /** The macros that it used, as they were then. */
    compiledMacros: Macros | null;
    /** The name under which an author signed it off. */
    reviewer: string | null;
    reviewedAt: Date | null;
  };
  /** Each source that an item has been published with. */
  itemHistory: { id: Generated<number>; itemId: string; source: ItemSource; publishedAt: Date };
  macros: { name: string; body: string };
}

const LIFECYCLE = `
  id text primary key,
  draft jsonb not null,
  published jsonb,
  revision integer not null,
  deleted_at timestamptz,
  shipped_hash text,
  shipped_revision integer,
  offered jsonb,
  check (deleted_at is null or published is null)`;

export const catalogueMigration = sqlMigration(`
  create table chapters (
    ${LIFECYCLE},
    version integer not null default 0,
    fingerprint text,
    updated_at timestamptz not null
  );

  create table items (
    ${LIFECYCLE},
    chapter_id text not null references chapters,
    position integer not null,
    shipped_position integer,
    compiled bytea,
    compiled_format text,
    compiled_macros jsonb,
    reviewer text,
    reviewed_at timestamptz,
    check (published is null or compiled is not null)
  );
  create index on items (chapter_id, position);

  create table item_history (
    id bigint generated always as identity primary key,
    item_id text not null references items,
    source jsonb not null,
    published_at timestamptz not null
  );
  create index on item_history (item_id, id);

  create table macros (name text primary key, body text not null);
`);
