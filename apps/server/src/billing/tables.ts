import type { Subscription } from '@cahier/core/billing/entitlement';
import type { Generated } from 'kysely';
import { sqlMigration } from '../database/sql-migration.ts';

export interface BillingTables {
  billingAccounts: { userId: string; billingId: string };
  subscriptions: Omit<Subscription, 'expiresAt' | 'checkedAt'> & {
    reference: string;
    userId: string;
    expiresAt: Date;
    isTest: boolean;
    /** A newer subscription has taken over. The row stays so that no one else can claim it. */
    isReplaced: Generated<boolean>;
    /** Orders the look-ups, by when they began. */
    lookUpNumber: number;
    checkedAt: Date;
    /** When to ask the store again, since a notification can get lost. */
    checkAfter: Date | null;
  };
}

export const billingMigration = sqlMigration(`
  create table billing_accounts (
    user_id uuid primary key references users on delete cascade,
    billing_id text not null unique
  );

  create sequence subscription_look_ups;

  create table subscriptions (
    store text not null,
    reference text not null,
    user_id uuid not null references users on delete cascade,
    plan text not null,
    status text not null,
    in_trial boolean not null,
    will_renew boolean not null,
    expires_at timestamptz not null,
    is_test boolean not null,
    is_replaced boolean not null default false,
    look_up_number bigint not null,
    checked_at timestamptz not null,
    check_after timestamptz,
    primary key (store, reference)
  );
  create index on subscriptions (user_id);
`);
