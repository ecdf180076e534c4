import type { Session } from '@cahier/core/api/accounts';
import { takeTurns } from '@cahier/core/sync/in-turn';
import { forgetAllWork, forgetSentWork } from '@cahier/core/sync/owners';
import { keyValueStore } from '../../platform/key-value-store';
import { createApiClient } from '../api/api-client';
import type { Clock } from '../clock';
import { announce, type DeviceStore } from '../device-state';
import { forgetDrafts } from '../drafts/drafts';
import { forgetDraftsOnSignOut } from '../drafts/kept-drafts';
import { forgetEntitlement } from '../entitlement/entitlement-cache';
import { switchReminders } from '../reminders/reminder-switch';
import { syncOver } from '../sync/sync-runner';
import { cancelGuestMerge, finishGuestMerge, planGuestMerge } from './guest-merge';
import { type Owner, type OwnerServices, openOwner, ownerState, sessionState } from './owner';
import { readSession, removeSession, type StoredSession, writeSession } from './stored-session';

export interface Sessions {
  /** Opens whoever the storage says is signed in: at launch, and when another tab has changed that. */
  restore: () => Promise<void>;
  /** Resolves once the account's records are pulled, or could not be, so that the next screen knows its grade. */
  signIn: (session: Session, options: { mergeGuest: boolean }) => Promise<void>;
  /** Works offline. Unsent writes, an unfinished exam and unsaved console text stay on the device: warn about them first. */
  signOut: () => Promise<void>;
  /** For an account that was deleted: signs out and keeps nothing. */
  wipe: () => Promise<void>;
  /** Fetches a token with the present author flag. If that fails, the old one goes on serving. */
  renew: () => Promise<void>;
}

type ForgetWork = (userId: string) => Promise<void>;

async function forgetOnSignOut(userId: string): Promise<void> {
  await forgetSentWork(keyValueStore, userId);
  await forgetDraftsOnSignOut(userId);
}

async function forgetOnDeletion(userId: string): Promise<void> {
  await forgetAllWork(keyValueStore, userId);
  await forgetDrafts(userId);
}

export function createSessions(store: DeviceStore, apiUrl: string, clock: Clock): Sessions {
  const inTurn = takeTurns();
  let current: Owner | undefined;

  const services: OwnerServices = {
    apiUrl,
    clock,
    onStudyChange(owner) {
      if (owner === current) store.setState({ study: owner.replica.state });
    },
    onReachable(online) {
      if (online !== store.getState().online) store.setState({ online });
    },
    onTokenRefused(owner, reason) {
      owner.session &&= { user: owner.session.user };
      if (owner !== current) return;
      store.setState(sessionState(owner));
      announce(store, reason === 'deleted' ? 'accountDeleted' : 'sessionExpired');
      if (reason === 'deleted') void inTurn(() => leave(owner, forgetOnDeletion));
    },
  };

  async function enter(session: StoredSession | undefined, { pullFirst = false } = {}): Promise<void> {
    if (current && current.session?.user.id === session?.user.id) {
      current.session = session;
      await mergeGuestInto(current);
      return store.setState(sessionState(current));
    }
    const owner = await openOwner(session, services);
    await mergeGuestInto(owner);
    // A failure here is not the sign-in's: the usual retries take over.
    if (pullFirst) await syncOver(owner).catch(() => undefined);
    const state = await ownerState(owner);
    current?.close();
    current = owner;
    store.setState(state);
  }

  function mergeGuestInto({ replica }: Owner): Promise<void> {
    return finishGuestMerge(replica).catch(() => announce(store, 'saveFailed'));
  }

  async function forget(userId: string, forgetWork: ForgetWork): Promise<void> {
    await switchReminders(store, 'off');
    await forgetEntitlement(userId);
    await forgetWork(userId);
  }

  async function leave(owner: Owner | undefined, forgetWork: ForgetWork): Promise<void> {
    if (!owner?.session) return;
    if (owner === current) {
      await removeSession();
      await enter(undefined);
    }
    await forget(owner.session.user.id, forgetWork);
  }

  async function signIn(session: Session, mergeGuest: boolean): Promise<void> {
    const previous = current?.session?.user.id;
    // Another tab's last sync may have stored a cursor just after signing out had removed its records.
    if (previous !== session.user.id) await forgetSentWork(keyValueStore, session.user.id);
    await (mergeGuest ? planGuestMerge(session.user.id) : cancelGuestMerge());
    await writeSession(session);
    await enter(session, { pullFirst: true });
    if (previous && previous !== session.user.id) await forget(previous, forgetOnSignOut);
  }

  async function signOut(): Promise<void> {
    const token = current?.session?.token;
    await leave(current, forgetOnSignOut);
    if (!token) return;
    // Offline, the server's session is left to expire: its token is gone from the device either way.
    const farewell = createApiClient({ apiUrl, token: () => token });
    farewell.request('POST', '/auth/sign-out').catch(() => undefined);
  }

  async function renew(): Promise<void> {
    const owner = current;
    const before = owner?.session;
    if (!owner || !before?.token || !store.getState().online) return;
    const session = await owner.api.request<Session>('POST', '/auth/renew');
    if (session.token === before.token) return;
    await inTurn(async () => {
      if (current?.session !== before) return;
      await writeSession(session);
      await enter(session);
    });
  }

  return {
    restore: () => inTurn(async () => enter(await readSession())),
    signIn: (session, { mergeGuest }) => inTurn(() => signIn(session, mergeGuest)),
    signOut: () => inTurn(signOut),
    wipe: () => inTurn(() => leave(current, forgetOnDeletion)),
    renew: () => renew().catch(() => undefined),
  };
}
