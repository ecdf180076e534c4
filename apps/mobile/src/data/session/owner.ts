import { tierOf } from '@cahier/core/billing/entitlement';
import type { KeyValueStore } from '@cahier/core/sync/key-value-store';
import { GUEST, Replica } from '@cahier/core/sync/replica';
import { keyValueStore } from '../../platform/key-value-store';
import { randomId } from '../../platform/random-id';
import { type ApiClient, createApiClient } from '../api/api-client';
import type { Clock } from '../clock';
import type { OwnerState } from '../device-state';
import { readEntitlement } from '../entitlement/entitlement-cache';
import type { StoredSession } from './stored-session';

/** One account's, or the guest's, hold on the storage and the network. Once closed, it can touch neither. */
export interface Owner {
  /** Undefined for the guest. */
  session: StoredSession | undefined;
  replica: Replica;
  api: ApiClient;
  close(): void;
}

export interface OwnerServices {
  apiUrl: string;
  clock: Clock;
  onStudyChange: (owner: Owner) => void;
  onReachable: (reachable: boolean) => void;
  onTokenRefused: (owner: Owner, reason: 'expired' | 'deleted') => void;
}

export async function openOwner(session: StoredSession | undefined, services: OwnerServices): Promise<Owner> {
  const { apiUrl, clock, onStudyChange, onReachable, onTokenRefused } = services;
  const lifetime = new AbortController();
  const store: KeyValueStore = {
    ...keyValueStore,
    // A sync that is still storing its reply must not bring back what signing out has just removed.
    update: (key, change) =>
      lifetime.signal.aborted
        ? Promise.reject(new Error('The account was closed.'))
        : keyValueStore.update(key, change),
  };
  const host = {
    store,
    now: () => clock.now(),
    utcOffsetMinutes: (timeMs: number) => -new Date(timeMs).getTimezoneOffset(),
    newId: randomId,
  };
  const owner: Owner = {
    session,
    replica: new Replica(host, session?.user.id ?? GUEST, () => onStudyChange(owner)),
    api: createApiClient({
      apiUrl,
      lifetime: lifetime.signal,
      token: () => owner.session?.token,
      onReachable,
      onTokenRefused(reason, token) {
        if (token === owner.session?.token) onTokenRefused(owner, reason);
      },
    }),
    close: () => lifetime.abort(),
  };
  await owner.replica.load();
  return owner;
}

export function sessionState({ session }: Owner): Pick<OwnerState, 'user' | 'expired'> {
  return { user: session?.user ?? null, expired: session !== undefined && session.token === undefined };
}

export async function ownerState(owner: Owner): Promise<OwnerState> {
  const { replica, api } = owner;
  const entitlement = await readEntitlement(replica.owner);
  const tier = tierOf(entitlement, replica.now());
  const today = replica.today();
  return { ...sessionState(owner), api, replica, study: replica.state, entitlement, tier, today, drafts: {} };
}
