import type { ReportReason } from '@cahier/core/content/reports';
import type { Generated } from 'kysely';
import { sqlMigration } from '../database/sql-migration.ts';

export interface ReportTables {
  /** Nothing links a report to its sender: no account, no address, and the day rather than the time. */
  reports: {
    id: string;
    rank: Generated<number>;
    itemId: string;
    seed: number | null;
    aiAnswer: string | null;
    reason: ReportReason;
    comment: string;
    day: string;
  };
}

export const reportsMigration = sqlMigration(`
  create table reports (
    id text primary key,
    rank bigint generated always as identity,
    item_id text not null references items,
    seed bigint,
    ai_answer text,
    reason text not null,
    comment text not null,
    day date not null
  );
  create index on reports (item_id);
`);
