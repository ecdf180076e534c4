import type { Session } from '@cahier/core/api/accounts';
import { type Entitlement, NO_ENTITLEMENT } from '@cahier/core/billing/entitlement';
import { summarise } from '@cahier/core/content/access';
import { CATALOGUE_FORMAT } from '@cahier/core/content/catalogue';
import { buildPack } from '@cahier/core/content/pack';
import type { StudyRecord } from '@cahier/core/study/records';
import NetInfo from '@react-native-community/netinfo';
import { act, renderHook } from '@testing-library/react-native';
import { chapterOf, itemsOf } from '../../../packages/core/test/study-fixtures';
import { systemClock } from '../src/data/clock';
import { DataProvider } from '../src/data/data-provider';
import { useDevice } from '../src/data/device-context';
import { useNotices } from '../src/data/notices';
import { erasePhone } from './doubles/erase-phone';

// The real data layer and the real adapters, over the native doubles and a server that a test can steer.

export const PREMIUM_TEXT = 'for subscribers only';

export const sessionOf = (id: string, token = id): Session => ({
  token,
  user: { id, email: `${id}@example.com`, isAuthor: false, createdAt: '2027-01-01T00:00:00Z' },
});

const newBackend = () => ({
  reachable: true,
  /** The status and code that answer any request with a token. */
  failure: undefined as [number, string] | undefined,
  refusesWrites: false,
  version: 1,
  chapterIds: ['vectors', 'limits'],
  subscribers: ['lea'],
  entitlements: {} as Record<string, Partial<Entitlement>>,
  /** By token, in the order received. */
  records: {} as Record<string, StudyRecord[]>,
  paths: [] as string[],
});

export const backend = newBackend();

function itemsIn(chapterId: string) {
  const drills = [...itemsOf('drill', 1, 'free'), ...itemsOf('drill', 1, 'paid', true)];
  return drills.map((item) => ({ ...item, chapterId, template: item.isPremium ? PREMIUM_TEXT : 'for all' }));
}

function answer(path: string, token: string, body: string): object {
  const { version, chapterIds, subscribers, refusesWrites } = backend;
  if (path === '/catalogue') {
    const chapters = chapterIds.map((id) => chapterOf(id, itemsIn(id).map(summarise), { version }));
    return { format: CATALOGUE_FORMAT, chapters };
  }
  if (path.endsWith('/pack')) {
    const chapterId = path.split('/')[2];
    const tier = subscribers.includes(token) ? 'premium' : 'free';
    return buildPack({ chapterId, version, tier, items: itemsIn(chapterId), macros: {}, images: {} });
  }
  if (path === '/billing/entitlement') {
    return { entitlement: { ...NO_ENTITLEMENT, ...backend.entitlements[token] }, serverTime: Date.now() };
  }
  if (path !== '/sync') return sessionOf(token);
  const { cursor, writes } = JSON.parse(body);
  const log = (backend.records[token] ??= []);
  if (!refusesWrites) log.push(...writes.flatMap(({ payload }) => payload));
  return {
    results: writes.map(({ id }) => ({ id, refusal: refusesWrites ? 'No.' : undefined })),
    records: log.slice(cursor?.sequence ?? 0),
    cursor: { epoch: 'first', sequence: log.length },
    more: false,
    reset: !cursor,
    serverTime: Date.now(),
  };
}

async function fetchFromBackend(url: string, { headers, body }: RequestInit) {
  const path = url.replace('/api', '');
  const token = headers.authorization?.replace('Bearer ', '');
  backend.paths.push(path);
  if (!backend.reachable) throw new TypeError('Network request failed');
  const [status, error] = (token && backend.failure) ?? [200];
  const text = JSON.stringify(error ? { error, message: error } : answer(path, token, body));
  return { ok: status === 200, status, text: async () => text };
}

/** Gives each test of the file a new phone, a new backend and a clock that moves only through `pass`. */
export function setUpDataTests(): void {
  beforeEach(() => {
    jest.useFakeTimers({ now: new Date(2027, 0, 11, 18) });
    erasePhone();
    Object.assign(backend, newBackend());
    globalThis.fetch = fetchFromBackend;
  });
  afterEach(() => jest.useRealTimers());
}

/** Lets time go by, then lets whatever it set off run to its end, renders included. */
export async function pass(ms = 0): Promise<void> {
  for (const step of [ms, 1, 1, 1]) await act(() => jest.advanceTimersByTimeAsync(step));
}

/** Runs an action, and what follows from it at once. */
export async function perform<Result>(action: () => Result): Promise<Awaited<Result>> {
  const result = await act(async () => action());
  await pass();
  return result;
}

export async function setConnected(isConnected: boolean): Promise<void> {
  backend.reachable = isConnected;
  await perform(() => jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0]({ isConnected }));
}

/** Starts the app from what the phone holds. `app.current` is what `useView` last returned. */
export async function launch<View>(useView: () => View) {
  const notices: string[] = [];
  function useEverything() {
    useNotices((notice) => notices.push(notice));
    return { view: useView(), device: useDevice() };
  }
  const { result, unmount } = renderHook(useEverything, {
    wrapper: ({ children }) => (
      <DataProvider apiUrl="" clock={systemClock}>
        {children}
      </DataProvider>
    ),
  });
  await pass();
  const { sessions, purchases } = result.current.device;
  return {
    get current() {
      return result.current.view;
    },
    notices,
    quit: unmount,
    signIn: (id: string, mergeGuest = false) => perform(() => sessions.signIn(sessionOf(id), { mergeGuest })),
    signOut: () => perform(sessions.signOut),
    entitle(id: string, active: boolean, expiresAt: number) {
      backend.entitlements[id] = { active, expiresAt, plan: 'monthly' };
      return perform(purchases.reconcile);
    },
  };
}
