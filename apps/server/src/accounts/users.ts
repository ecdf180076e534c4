import type { Account } from '@cahier/core/api/accounts';
import type { Selectable } from 'kysely';
import type { Database } from '../database/database.ts';
import type { AccountTables } from './tables.ts';

type UserRow = Selectable<AccountTables['users']>;
export type User = Omit<UserRow, 'passwordHash'>;

export function toAccount({ id, email, isAuthor, createdAt }: User): Account {
  return { id, email, isAuthor, createdAt: createdAt.toISOString() };
}

export function findUser(db: Database, email: string): Promise<UserRow | undefined> {
  return db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
}

/** Gives nothing when the address is taken. */
export function createUser(db: Database, user: Omit<UserRow, 'id' | 'isAuthor'>): Promise<User | undefined> {
  return db
    .insertInto('users')
    .values(user)
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning(['id', 'email', 'isAuthor', 'createdAt'])
    .executeTakeFirst();
}

/** Says whether the address has an account. The change applies from that user's next request. */
export async function setAuthor(db: Database, email: string, isAuthor: boolean): Promise<boolean> {
  const result = await db.updateTable('users').set({ isAuthor }).where('email', '=', email).executeTakeFirst();
  return result.numUpdatedRows > 0;
}
