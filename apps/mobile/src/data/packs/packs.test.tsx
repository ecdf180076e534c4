import { DAY_MS } from '@cahier/core/study/days';
import { backend, launch, PREMIUM_TEXT, pass, perform, setConnected, setUpDataTests } from '../../../test/data-harness';
import { disk } from '../../../test/doubles/expo-file-system';
import { useCatalogue } from '../catalogue/use-catalogue';
import { useDownloads } from './use-downloads';
import { usePack, usePacks } from './use-pack';

setUpDataTests();

function useChapterView() {
  const pack = usePack('vectors');
  return { pack, open: pack.data?.items.map(({ id }) => id), catalogue: useCatalogue(), ...useDownloads() };
}

const diskHoldsPremium = () => [...disk.files.values()].some((text) => text.includes(PREMIUM_TEXT));

async function launchWithDownload() {
  const app = await launch(useChapterView);
  await perform(() => app.current.download(['vectors']));
  return app;
}

async function launchAsSubscriber() {
  const app = await launchWithDownload();
  await app.signIn('lea');
  await app.entitle('lea', true, Date.now() + DAY_MS);
  return app;
}

function relaunchOffline(app: { quit(): void }, daysLater = 0) {
  app.quit();
  backend.reachable = false;
  jest.setSystemTime(Date.now() + daysLater * DAY_MS);
  return launch(useChapterView);
}

test('the catalogue and an opened chapter are still there after two months offline', async () => {
  const app = await relaunchOffline(await launch(useChapterView), 60);
  expect(app.current.catalogue.data?.chapters).toHaveLength(2);
  expect(app.current.open).toEqual(['free-1']);
  expect([app.current.packs, [...app.current.onDevice]]).toEqual([[], ['vectors']]);
});

test('a catalogue larger than all of AsyncStorage is kept too', async () => {
  backend.chapterIds = Array.from({ length: 20_000 }, (_, index) => `chapter-${index}`);
  const app = await relaunchOffline(await launch(useChapterView));
  expect(JSON.stringify(app.current.catalogue.data).length).toBeGreaterThan(6.3e6);
});

test('a chapter that is not on the device says so, and arrives with the connection', async () => {
  (await launch(useChapterView)).quit();
  backend.reachable = false;
  const app = await launch(function useView() {
    return { one: usePack('limits'), several: usePacks(['vectors', 'limits', 'vectors']) };
  });
  expect(app.current.one.status).toBe('offline');
  expect(app.current.several).toMatchObject({
    packs: [{ chapterId: 'vectors' }],
    unavailable: ['limits'],
    loading: false,
  });

  await setConnected(true);
  expect(app.current.several.packs).toHaveLength(2);
});

test('a year is downloaded with its sizes, marked when out of date, updated and removed', async () => {
  const app = await launch(useChapterView);
  expect(await perform(() => app.current.download(backend.chapterIds))).toBe(true);
  const limits = () => app.current.packs.find(({ chapterId }) => chapterId === 'limits');
  expect(limits()?.sizeBytes).toBe(disk.files.get('file:///documents/offline/pack-limits-1-free')?.length);
  expect(app.current.progress).toBeNull();

  backend.version = 2;
  await perform(app.current.catalogue.retry);
  expect(limits()?.updateAvailable).toBe(true);
  expect(app.current.pack.data?.version).toBe(2);

  await perform(() => app.current.download(['limits']));
  expect(limits()).toMatchObject({ version: 2, updateAvailable: false });
  await perform(() => app.current.remove(backend.chapterIds));
  expect([...disk.files.keys()]).toEqual(['file:///documents/offline/catalogue']);
});

test.each([
  ['storageFull', () => Object.assign(disk, { isFull: true })],
  ['downloadFailed', () => Object.assign(backend, { reachable: false })],
])('an update that ends in %s says so, and keeps the old pack', async (notice, breakSomething) => {
  (await launchWithDownload()).quit();
  backend.version = 2;
  const settings = await launch(useDownloads);
  breakSomething();
  expect(await perform(() => settings.current.download(backend.chapterIds))).toBe(false);
  expect([settings.notices, settings.current.progress]).toEqual([[notice], null]);

  expect((await relaunchOffline(settings)).current.pack.data?.version).toBe(1);
});

test.each(['{"format":1,"chapterId":"vec', '{"format":1,"chapterId":"vectors"}'])(
  'a pack damaged into %s is fetched again and stays downloaded',
  async (damaged) => {
    (await launchWithDownload()).quit();
    disk.files.set('file:///documents/offline/pack-vectors-1-free', damaged);
    const app = await relaunchOffline(await launch(useChapterView));
    expect(app.current.open).toEqual(['free-1']);
    expect(app.current.packs).toHaveLength(1);
  },
);

test('a purchase completes the downloaded chapters, open or not', async () => {
  const app = await launch(useChapterView);
  await perform(() => app.current.download(backend.chapterIds));
  await app.signIn('lea');
  await app.entitle('lea', true, Date.now() + DAY_MS);
  expect(app.current.open).toEqual(['free-1', 'paid-1']);
  expect(app.current.packs.map(({ tier }) => tier)).toEqual(['premium', 'premium']);
});

test('past the grace a pack is locked, and it is purged only once the server confirms', async () => {
  const inGrace = await relaunchOffline(await launchAsSubscriber(), 3.9);
  expect(inGrace.current.open).toEqual(['free-1', 'paid-1']);
  const app = await relaunchOffline(inGrace, 0.2);
  expect(app.current.pack.data).toMatchObject({ items: [{ id: 'free-1' }], locked: [{ id: 'paid-1' }] });
  expect(diskHoldsPremium()).toBe(true);

  backend.reachable = true;
  backend.subscribers = [];
  await app.entitle('lea', false, 0);
  expect(diskHoldsPremium()).toBe(false);
  expect((await relaunchOffline(app)).current.open).toEqual(['free-1']);
});

test("a subscriber's pack never serves the next student, even another subscriber", async () => {
  const app = await relaunchOffline(await launchAsSubscriber());
  await app.signIn('hugo');
  await app.entitle('hugo', true, Date.now() + DAY_MS);
  expect(app.current.open).toEqual(['free-1']);
  expect(diskHoldsPremium()).toBe(false);
});

test("an expired session does not trade a subscriber's download for the free version", async () => {
  const app = await launchAsSubscriber();
  Object.assign(backend, { version: 2, failure: [401, 'unauthenticated'] });
  await perform(app.current.catalogue.retry);
  await pass();
  expect(app.current.catalogue.data?.chapters[0]?.version).toBe(2);
  expect(app.current.open).toEqual(['free-1', 'paid-1']);
  expect(diskHoldsPremium()).toBe(true);
});
