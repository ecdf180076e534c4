import type { Migration } from 'kysely';
import { type AccountTables, accountsMigration } from '../accounts/tables.ts';

// Each subject declares its tables and their migration in its own `tables.ts`, and is listed here.
// A table of personal data has `user_id references users on delete cascade`: export and deletion rely on it.

export type Tables = AccountTables;

/** Run in the order of their names. */
export const MIGRATIONS: Record<string, Migration> = {
  '001-accounts': accountsMigration,
};
