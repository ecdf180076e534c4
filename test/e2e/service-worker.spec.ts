import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import serveStatic from '@fastify/static';
import type { Page } from '@playwright/test';
import Fastify from 'fastify';
import { generateServiceWorker } from '../../tools/web/service-worker.ts';
import { test as base, expect } from '../support/fixtures.ts';
import { hasUpdateWaiting, untilReadyForOffline, WITH_SERVICE_WORKER } from '../support/offline.ts';

/** Replaces the site by a page, a script and a lazy chunk that each name their version. */
async function deployVersion(siteDirectory: string, version: string, lazyChunk = version) {
  await rm(siteDirectory, { recursive: true, force: true });
  await mkdir(siteDirectory, { recursive: true });
  const head = `<head><title>${version}</title><link rel="icon" href="data:,"></head>`;
  await writeFile(join(siteDirectory, 'index.html'), `${head}<script src="/app-${version}.js" defer></script>`);
  await writeFile(join(siteDirectory, `app-${version}.js`), `console.log('${version} started');`);
  await writeFile(join(siteDirectory, `chunk-${version}.js`), lazyChunk);
  await generateServiceWorker(siteDirectory);
}

const test = base.extend<{ siteDirectory: string }>({
  siteDirectory: ({}, use, testInfo) => use(testInfo.outputPath('site')),
  baseURL: async ({ siteDirectory }, use) => {
    await deployVersion(siteDirectory, 'old');
    const server = Fastify({ forceCloseConnections: true });
    server.register(serveStatic, { root: siteDirectory });
    await use(await server.listen({ host: '127.0.0.1', port: 0 }));
    await server.close();
  },
});

test.use(WITH_SERVICE_WORKER);

async function openWithUpdateWaiting(page: Page, siteDirectory: string) {
  await page.goto('/');
  await untilReadyForOffline(page);
  await deployVersion(siteDirectory, 'new');
  await expect.poll(() => hasUpdateWaiting(page)).toBe(true);
}

test.describe('the service worker', { tag: '@production' }, () => {
  test('keeps the old version and its lazy chunks while another tab is open', async ({
    page,
    context,
    siteDirectory,
  }) => {
    await openWithUpdateWaiting(page, siteDirectory);
    const secondTab = await context.newPage();
    const firstMessage = secondTab.waitForEvent('console');
    await secondTab.goto('/');

    expect((await firstMessage).text()).toBe('old started');
    expect(await hasUpdateWaiting(secondTab)).toBe(true);
    expect(await page.evaluate(async () => (await fetch('/chunk-old.js')).text())).toBe('old');
  });

  test('updates when the only tab reloads, without starting the old version', async ({ page, siteDirectory }) => {
    await openWithUpdateWaiting(page, siteDirectory);
    const firstMessage = page.waitForEvent('console');
    await page.reload({ waitUntil: 'commit' });

    expect((await firstMessage).text()).toBe('new started');
    await expect(page).toHaveTitle('new');
  });

  test('is not built if a file is too large to be kept offline', async ({ siteDirectory }) => {
    await expect(deployVersion(siteDirectory, 'huge', ' '.repeat(11e6))).rejects.toThrow(/chunk-huge\.js/);
  });
});
