import type { CodePurpose } from '@cahier/core/api/accounts';
import type { Generated } from 'kysely';
import { sqlMigration } from '../database/sql-migration.ts';

export interface AccountTables {
  users: { id: Generated<string>; email: string; passwordHash: string; isAuthor: Generated<boolean>; createdAt: Date };
  /** A session outlives its user, unlinked, so that their other devices learn of the deletion. */
  sessions: { idHash: string; userId: string | null; expiresAt: Date };
  codes: { emailHash: string; purpose: CodePurpose; codeHash: string; tries: number; expiresAt: Date };
  throttles: { keyHash: string; count: number; expiresAt: Date };
}

export const accountsMigration = sqlMigration(`
  create table users (
    id uuid primary key default gen_random_uuid(),
    email text not null unique,
    password_hash text not null,
    is_author boolean not null default false,
    created_at timestamptz not null
  );

  create table sessions (
    id_hash text primary key,
    user_id uuid references users on delete set null,
    expires_at timestamptz not null
  );
  create index on sessions (user_id);

  create table codes (
    email_hash text not null,
    purpose text not null,
    code_hash text not null,
    tries integer not null,
    expires_at timestamptz not null,
    primary key (email_hash, purpose)
  );

  create table throttles (
    key_hash text primary key,
    count integer not null,
    expires_at timestamptz not null
  );
`);
