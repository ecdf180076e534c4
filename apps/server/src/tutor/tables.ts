import type { AgeBand } from '@cahier/core/tutor/consent';
import type { Document } from '@cahier/richtext/document';
import type { Generated } from 'kysely';
import { sqlMigration } from '../database/sql-migration.ts';

interface AiRequest {
  userId: string;
  id: string;
  rank: Generated<number>;
  exerciseId: string;
  seed: number | null;
  questionIndex: number;
  question: string;
  status: 'pending' | 'done' | 'failed';
  /** A retry adds one, so that the late end of an earlier try changes nothing. */
  tries: Generated<number>;
  /** The day whose quota it was taken from. */
  day: string;
  /** Whether it also counts against the operator's cap on free questions. */
  isCapped: boolean;
  answer: string | null;
  aiGenerated: Generated<boolean>;
  document: Document | null;
  documentFormat: number | null;
  createdAt: Date;
  expiresAt: Date;
}

export interface TutorTables {
  aiRequests: AiRequest;
  aiUsage: { userId: string; day: string; count: number; expiresAt: Date };
  aiConsents: { userId: string; provider: string; ageBand: AgeBand; parentAgrees: boolean; givenAt: Date };
}

export const tutorMigration = sqlMigration(`
  create table ai_requests (
    user_id uuid not null references users on delete cascade,
    id text not null,
    rank bigint generated always as identity,
    exercise_id text not null,
    seed bigint,
    question_index integer not null,
    question text not null,
    status text not null check (status in ('pending', 'done', 'failed')),
    tries integer not null default 1,
    day date not null,
    is_capped boolean not null,
    answer text,
    ai_generated boolean not null default false,
    document jsonb,
    document_format integer,
    created_at timestamptz not null,
    expires_at timestamptz not null,
    primary key (user_id, id),
    check ((status = 'done') = (answer is not null and document is not null))
  );
  create index on ai_requests (expires_at);

  create table ai_usage (
    user_id uuid not null references users on delete cascade,
    day date not null,
    count integer not null check (count >= 0),
    expires_at timestamptz not null,
    primary key (user_id, day)
  );

  create table ai_consents (
    user_id uuid primary key references users on delete cascade,
    provider text not null,
    age_band text not null,
    parent_agrees boolean not null,
    given_at timestamptz not null
  );
`);
