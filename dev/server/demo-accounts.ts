import { randomUUID } from 'node:crypto';
import { hashPassword } from '@cahier/server/accounts/passwords';
import { createUser, findUser, setAuthor, type User } from '@cahier/server/accounts/users';
import type { Services } from '@cahier/server/services';
import { switchSubscription } from './local-store.ts';

export const DEMO_PASSWORD = 'cahier-demo';

/** Shared by all demo accounts, since tests create hundreds and Argon2 is slow by design. */
let demoPasswordHash: Promise<string> | undefined;

export interface DemoAccount {
  /** A new, unique address if left out. */
  email?: string;
  isAuthor?: boolean;
  /** With a monthly subscription that renews by itself. */
  premium?: boolean;
}

/** Makes an account with no e-mailed code. One that exists is left as it is. */
export async function addDemoAccount(services: Services, account: DemoAccount = {}): Promise<User> {
  const { db, clock } = services;
  const { email = `eleve-${randomUUID()}@example.com`, isAuthor = false } = account;
  const existing = await findUser(db, email);
  if (existing) return existing;

  demoPasswordHash ??= hashPassword(DEMO_PASSWORD);
  const user = await createUser(db, { email, passwordHash: await demoPasswordHash, createdAt: clock.now() });
  if (!user) throw new Error(`${email} was added twice at once.`);
  if (isAuthor) await setAuthor(db, email, true);
  if (account.premium) await switchSubscription(services, user.id, 'monthly');
  return { ...user, isAuthor };
}

/** The accounts that `npm run dev` adds and prints, by their role. */
export const DEMO_ACCOUNTS: Record<string, DemoAccount & { email: string }> = {
  free: { email: 'eleve@example.com' },
  premium: { email: 'premium@example.com', premium: true },
  author: { email: 'prof@example.com', isAuthor: true },
};
