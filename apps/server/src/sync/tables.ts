import type { Entity, StudyRecord } from '@cahier/core/study/records';
import { sqlMigration } from '../database/sql-migration.ts';

export interface SyncTables {
  /** Each type of record has a table of its own. They are partitions of this one, so that one statement serves all. */
  studyRecords: { userId: string; entity: Entity; key: string; value: StudyRecord['value']; sequence: number };
  /** `sequence` is that of the user's latest change. */
  syncHeads: { userId: string; sequence: number; recordCount: number; clampedWriteIds: string[] };
  /** One row. */
  syncEpoch: { epoch: string };
}

export const syncMigration = sqlMigration(`
  create table study_records (
    user_id uuid not null references users on delete cascade,
    entity text collate "C" not null,
    key text collate "C" not null,
    value jsonb not null,
    sequence bigint not null,
    primary key (user_id, key, entity)
  ) partition by list (entity);
  create index on study_records (user_id, sequence);

  create table item_progress partition of study_records for values in ('progress');
  create table card_states partition of study_records for values in ('cards');
  create table quiz_attempts partition of study_records for values in ('quizAttempts');
  create table active_days partition of study_records for values in ('activeDays');
  create table skill_evidence partition of study_records for values in ('evidence');
  create table reminders partition of study_records for values in ('reminders');
  create table profile_settings partition of study_records for values in ('settings');
  create table planned_tests partition of study_records for values in ('plannedTests');
  create table ticked_chapters partition of study_records for values in ('tickedChapters');
  create table exam_attempts partition of study_records for values in ('examAttempts');

  create table sync_heads (
    user_id uuid primary key references users on delete cascade,
    sequence bigint not null,
    record_count integer not null,
    clamped_write_ids text[] not null
  );

  create table sync_epoch (epoch uuid primary key);
  insert into sync_epoch values (gen_random_uuid());
`);
