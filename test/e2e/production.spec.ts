import { appendFile, cp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { buildTestServer } from '../../apps/server/test/build-test-server.ts';
import { createDeployment, type Deployment } from '../../apps/server/test/deployment.ts';
import { DEMO_PASSWORD } from '../../dev/server/demo-accounts.ts';
import { generateServiceWorker } from '../../tools/web/service-worker.ts';
import { field, markLessonRead, signIn, untilSynced } from '../support/account.ts';
import { exportApp } from '../support/export-app.ts';
import { test as base, expect } from '../support/fixtures.ts';
import { hasUpdateWaiting, untilReadyForOffline, WITH_SERVICE_WORKER } from '../support/offline.ts';
import { button, shown, startAsGuest } from '../support/study.ts';

// These journeys use the production entry points of the app and the server, with no optional setting.

const EXPORT_TIMEOUT_MS = 900_000;
const PACK_URL = '**/api/chapters/*/pack';
const SYNC_URL = '**/api/sync';
const LESSON_TEXT = 'On lance un dé équilibré';

type Server = Awaited<ReturnType<Deployment['startServer']>>;

const test = base.extend<{ deployment: Deployment; server: Server }, { buildDirectory: string }>({
  buildDirectory: [
    async ({}, use) => {
      const webExport = await exportApp('apps/mobile');
      const directory = await buildTestServer();
      await cp(webExport, join(directory, 'web'), { recursive: true });
      await use(directory);
      await rm(directory, { recursive: true });
    },
    { scope: 'worker', timeout: EXPORT_TIMEOUT_MS },
  ],
  deployment: async ({ buildDirectory }, use) => {
    const deployment = await createDeployment(buildDirectory);
    await use(deployment);
    await deployment.destroy();
  },
  server: async ({ deployment }, use) => use(await deployment.startServer()),
  baseURL: ({ server }, use) => use(server.url),
});

const createLogin = async (server: Server) => ({ ...(await server.signIn()), password: DEMO_PASSWORD });

const readStoredProgress = ({ db }: Server) =>
  db.selectFrom('studyRecords').select('value').where('entity', '=', 'progress').execute();

/** Replaces the web app by a release whose page has an element `#next-release`. */
async function deployNextRelease(webRoot: string) {
  await appendFile(join(webRoot, 'index.html'), '<template id="next-release"></template>');
  for (const name of ['index.html.br', 'index.html.gz', 'sw.js.br', 'sw.js.gz']) await rm(join(webRoot, name));
  await generateServiceWorker(webRoot);
}

test.describe('the production build', { tag: '@production' }, () => {
  // In one worker, so that the app is exported once.
  test.describe.configure({ mode: 'default' });

  test('shows a guest a lesson, and no dev panel', async ({ page }) => {
    await startAsGuest(page);
    await page.goto('/read/t-demo-cours');
    await expect(shown(page, LESSON_TEXT)).toBeVisible();
    await expect(button(page, 'Dev panel')).toHaveCount(0);
  });

  test('says that sign-up, purchases and AI help are unavailable', async ({ page, server, consoleErrors }) => {
    consoleErrors.allow(/status of 503/);
    await page.goto('/sign-up');
    await field(page, 'Adresse e-mail').fill('lea@example.com');
    await field(page, 'Choisis un mot de passe').fill('trois petits théorèmes');
    await button(page, 'Recevoir mon code').click();
    await expect(shown(page, 'Les e-mails ne partent pas')).toBeVisible();

    await signIn(page, await createLogin(server));
    await page.goto('/paywall');
    await expect(page.getByText('L’abonnement se prend dans l’application pour téléphone')).toBeVisible();
    await expect(shown(page, 'questions à l’IA par jour')).toBeHidden();
    await page.goto('/exercise/t-demo-ex');
    await button(page, 'Demander à l’IA').click();
    await expect(page.getByText('L’aide de l’IA n’est pas disponible')).toBeVisible();
  });

  test('shows an error for a corrupt pack, and the lesson after a retry', async ({ page, context }) => {
    await context.route(PACK_URL, async (route) => {
      const pack = await (await route.fetch()).text();
      await route.fulfill({ contentType: 'application/json', body: pack.slice(0, pack.length / 2) });
    });
    await startAsGuest(page);
    await page.goto('/read/t-demo-cours');
    await expect(shown(page, 'Ça n’a pas marché')).toBeVisible();

    await context.unroute(PACK_URL);
    await button(page, 'Réessayer').click();
    await expect(shown(page, LESSON_TEXT)).toBeVisible();
  });

  test('offers a retry when a pack request hangs', async ({ page, context }) => {
    await context.route(PACK_URL, () => {});
    await page.clock.install();
    await startAsGuest(page);
    await page.goto('/read/t-demo-cours');
    await expect(async () => {
      await page.clock.fastForward('01:00');
      expect(await button(page, 'Réessayer').isVisible()).toBe(true);
    }).toPass();
  });

  test.describe('with its service worker', () => {
    test.use(WITH_SERVICE_WORKER);

    test('keeps a queued write through a killed server and an app update', async ({
      page,
      context,
      deployment,
      server,
      consoleErrors,
    }) => {
      consoleErrors.allow(/net::ERR_(CONNECTION_|EMPTY_RESPONSE)|fetching the script/);
      await signIn(page, await createLogin(server));
      await page.goto('/chapter/t-demo');
      await page.getByRole('switch', { name: 'Télécharger' }).click();
      await expect(page.getByRole('switch', { name: /Hors ligne/ })).toBeChecked();
      await untilReadyForOffline(page);
      await server.stop('SIGKILL');
      // The previous release must not send the write once the server is back.
      await context.route(SYNC_URL, (route) => route.abort('connectionrefused'));
      await markLessonRead(page);

      await deployNextRelease(join(deployment.buildDirectory, 'web'));
      await deployment.startServer({ PORT: new URL(server.url).port });
      await expect.poll(() => hasUpdateWaiting(page)).toBe(true);
      await page.reload({ waitUntil: 'commit' });
      await expect(page.locator('#next-release')).toBeAttached();
      expect(await readStoredProgress(server)).toEqual([]);

      await context.unroute(SYNC_URL);
      await page.goto('/');
      await untilSynced(page);
      expect(await readStoredProgress(server)).toMatchObject([{ value: { itemId: 't-demo-cours', state: 'read' } }]);
    });
  });
});
