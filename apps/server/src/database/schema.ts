import type { Migration } from 'kysely';
import { type AccountTables, accountsMigration } from '../accounts/tables.ts';
import { type AuthoringTables, authoringMigration } from '../authoring/tables.ts';
import { type BillingTables, billingMigration } from '../billing/tables.ts';
import { type CatalogueTables, catalogueMigration } from '../catalogue/tables.ts';
import { type ReportTables, reportsMigration } from '../reports/tables.ts';
import { type SyncTables, syncMigration } from '../sync/tables.ts';
import { type TutorTables, tutorMigration } from '../tutor/tables.ts';

// Each subject declares its tables and their migration in its own `tables.ts`, and is listed here.
// A table of personal data has `user_id references users on delete cascade`: export and deletion rely on it.

export type Tables = AccountTables &
  CatalogueTables &
  SyncTables &
  BillingTables &
  TutorTables &
  ReportTables &
  AuthoringTables;

/** Run in the order of their names. */
export const MIGRATIONS: Record<string, Migration> = {
  '001-accounts': accountsMigration,
  '002-catalogue': catalogueMigration,
  '003-sync': syncMigration,
  '004-billing': billingMigration,
  '005-tutor': tutorMigration,
  '006-reports': reportsMigration,
  '007-authoring': authoringMigration,
};
