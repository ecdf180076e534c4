import type { Account, Session } from '@cahier/core/api/accounts';
import { parseStored } from '@cahier/core/sync/key-value-store';
import { keyValueStore } from '../../platform/key-value-store';
import { tokenStore } from '../../platform/token-store';
import { readValue, writeValue } from '../stored-values';

export const SESSION_KEY = 'session';

export interface StoredSession {
  user: Account;
  /** Absent when the secure store has lost it, as on a phone restored from a backup. */
  token?: string;
}

/** The token is stored with its user's id: after a crash between two writes, it cannot sign for someone else. */
interface OwnedToken {
  userId: string;
  token: string;
}

export async function readSession(): Promise<StoredSession | undefined> {
  const user = await readValue<Account>(SESSION_KEY);
  if (!user) return undefined;
  const owned = parseStored<OwnedToken>(await tokenStore.read().catch(() => undefined));
  return { user, token: owned?.userId === user.id ? owned.token : undefined };
}

export async function writeSession({ user, token }: Session): Promise<void> {
  await tokenStore.write(JSON.stringify({ userId: user.id, token } satisfies OwnedToken));
  await writeValue(SESSION_KEY, user);
}

export async function removeSession(): Promise<void> {
  await tokenStore.remove();
  await keyValueStore.remove([SESSION_KEY]);
}
