import { sqlMigration } from '../database/sql-migration.ts';

export interface ImageFile {
  /** A hash of the bytes. */
  id: string;
  format: 'png' | 'jpeg';
  width: number;
  height: number;
  bytes: Uint8Array;
}

export interface AuthoringTables {
  images: ImageFile;
}

export const authoringMigration = sqlMigration(`
  create table images (
    id text primary key,
    format text not null,
    width integer not null,
    height integer not null,
    bytes bytea not null
  );
`);
