import { mark } from '../../../../packages/core/test/study-fixtures';
import { backend, launch, pass, perform, setConnected, setUpDataTests } from '../../test/data-harness';
import { asyncStorage } from '../../test/doubles/async-storage';
import { disk } from '../../test/doubles/expo-file-system';
import { keychain } from '../../test/doubles/expo-secure-store';
import { useDraft } from './drafts/use-draft';
import { useRecords } from './records/use-records';
import { useSave } from './records/use-save';
import { useSession } from './session/use-session';
import { useOnline } from './use-online';
import { useToday } from './use-today';
import { useSync } from './sync/use-sync';

setUpDataTests();

function useStudent() {
  const solved = useRecords(({ progress }) => Object.keys(progress).sort());
  const time = { online: useOnline(), today: useToday() };
  return { solved, save: useSave(), ...time, ...useSync(), ...useSession(), ...useDraft<string>('quiz/Vectors') };
}

async function launchAsLea() {
  const app = await launch(useStudent);
  await app.signIn('lea');
  return app;
}

const solve = (app: Awaited<ReturnType<typeof launchAsLea>>, id: string) => perform(() => app.current.save(mark(id)));
const sentBy = (token: string) => (backend.records[token] ?? []).flatMap(({ value }) => value.itemId ?? []);
const countSyncs = () => backend.paths.filter((path) => path === '/sync').length;
const everythingStored = () => JSON.stringify([...asyncStorage.texts, ...disk.files, ...keychain]);

describe('syncing', () => {
  test('a burst of writes goes up in one request, with no toast', async () => {
    const app = await launchAsLea();
    backend.paths = [];
    for (const id of ['a', 'b', 'c']) await solve(app, id);
    await pass(60_000);
    expect([sentBy('lea'), countSyncs(), app.current.waiting, app.notices]).toEqual([['a', 'b', 'c'], 1, 0, []]);
  });

  test('offline work waits through a restart, and goes up on reconnection', async () => {
    const before = await launchAsLea();
    await setConnected(false);
    await solve(before, 'a');
    before.quit();
    const app = await launch(useStudent);
    expect(app.current).toMatchObject({ online: false, waiting: 1, solved: ['a'] });

    await setConnected(true);
    expect([sentBy('lea'), app.current.waiting, app.notices]).toEqual([['a'], 0, ['backlogSynced']]);
  });

  test('a network that leads nowhere counts as offline until the server answers again', async () => {
    const app = await launchAsLea();
    backend.reachable = false;
    await solve(app, 'a');
    await pass(60_000);
    expect(app.current.online).toBe(false);
    backend.reachable = true;
    await pass(31_000);
    expect([app.current.online, sentBy('lea')]).toEqual([true, ['a']]);
  });

  test('a failing server is tried less and less often, and never given up', async () => {
    const app = await launchAsLea();
    Object.assign(backend, { paths: [], failure: [503, 'unavailable'] });
    await solve(app, 'a');
    await pass(64_100);
    expect([6, 7]).toContain(countSyncs());
    backend.failure = undefined;
    await pass(300_000);
    expect(sentBy('lea')).toEqual(['a']);
  });

  test('a refused write is told once, stays shown, and can be retried', async () => {
    const app = await launchAsLea();
    backend.refusesWrites = true;
    await solve(app, 'a');
    await pass(60_000);
    expect(app.current).toMatchObject({ solved: ['a'], waiting: 0, refused: [{ refusal: 'No.' }] });
    expect(app.notices).toEqual(['writeRefused']);

    backend.refusesWrites = false;
    await perform(() => app.current.retry(app.current.refused[0].id));
    expect([app.current.refused, sentBy('lea')]).toEqual([[], ['a']]);
  });

  test('a 401 pauses and wipes nothing, and signing in again resumes', async () => {
    const app = await launchAsLea();
    Object.assign(backend, { paths: [], failure: [401, 'unauthenticated'] });
    await solve(app, 'a');
    await pass(600_000);
    expect(app.current).toMatchObject({ expired: true, user: { id: 'lea' }, waiting: 1 });
    expect([countSyncs(), app.notices]).toEqual([1, ['sessionExpired']]);

    backend.failure = undefined;
    await app.signIn('lea');
    expect(sentBy('lea')).toEqual(['a']);
  });

  test('a 410 wipes all that the device holds of the account', async () => {
    const app = await launchAsLea();
    await app.entitle('lea', true, Date.now());
    await perform(() => app.current.setDraft('half done'));
    backend.failure = [410, 'account_deleted'];
    await solve(app, 'a');
    await pass(1000);
    expect(app.current).toMatchObject({ user: null, solved: [], draft: undefined });
    expect(app.notices).toEqual(['accountDeleted']);
    expect(everythingStored()).not.toMatch(/\blea\b/);
  });
});

describe('a shared phone', () => {
  test('unsent writes wait for their owner, and are all that signing out leaves', async () => {
    const app = await launchAsLea();
    await solve(app, 'delivered');
    await pass(1000);
    await setConnected(false);
    await solve(app, 'unsent');
    await app.signOut();
    expect(everythingStored()).not.toContain('delivered');

    await setConnected(true);
    await app.signIn('hugo');
    expect([app.current.solved, sentBy('hugo')]).toEqual([[], []]);
    await app.signOut();
    await app.signIn('lea');
    expect(app.current.solved).toEqual(['delivered', 'unsent']);
    expect(sentBy('lea')).toEqual(['delivered', 'unsent']);
  });

  test("a guest's work stays theirs if the merge is declined, and moves if it is accepted", async () => {
    const app = await launch(useStudent);
    await solve(app, 'a');
    await perform(() => app.current.setDraft('half done'));
    await app.signIn('hugo', false);
    expect(app.current).toMatchObject({ solved: [], draft: undefined });
    expect(await app.current.guestHasWork()).toBe(true);

    await app.signOut();
    await app.signIn('lea', true);
    expect([app.current.draft, sentBy('lea')]).toEqual(['half done', ['a']]);
    expect(await app.current.guestHasWork()).toBe(false);
  });

  test('a token that the keychain kept through an uninstall is erased', async () => {
    (await launchAsLea()).quit();
    asyncStorage.reset();
    expect((await launch(useStudent)).current.user).toBeNull();
    expect(keychain.size).toBe(0);
  });
});

test('a save that fails is told, and not shown as done', async () => {
  const app = await launch(useStudent);
  asyncStorage.capacityBytes = 0;
  expect(await solve(app, 'a')).toBe(false);
  expect([app.current.solved, app.notices]).toEqual([[], ['saveFailed']]);
});

test('a draft survives a restart until it is cleared', async () => {
  const first = await launch(useStudent);
  await perform(() => ['1', '12', '123'].forEach((typed) => first.current.setDraft(typed)));
  first.quit();
  const second = await launch(useStudent);
  expect(second.current.draft).toBe('123');
  await perform(second.current.clearDraft);
  second.quit();
  expect((await launch(useStudent)).current).toMatchObject({ loaded: true, draft: undefined });
});

test('the day turns at midnight in an app left open', async () => {
  jest.setSystemTime(new Date(2027, 0, 11, 23, 58, 30));
  const app = await launch(useStudent);
  await pass(89_000);
  expect(app.current.today).toBe('2027-01-11');
  await pass(1000);
  expect(app.current.today).toBe('2027-01-12');
});
