import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import serveStatic from '@fastify/static';
import Fastify from 'fastify';
import { generateServiceWorker } from '../../tools/web/service-worker.ts';
import { expect, test } from '../support/fixtures.ts';
import { hasUpdateWaiting, untilReadyForOffline } from '../support/offline.ts';

/** Replaces the site by a page and a lazy chunk that both name their version. */
async function deploy(site: string, version: string, chunk = version) {
  await rm(site, { recursive: true, force: true });
  await mkdir(site, { recursive: true });
  await writeFile(join(site, 'index.html'), `<head><title>${version}</title><link rel="icon" href="/icon.png"></head>`);
  await writeFile(join(site, `${version}.js`), chunk);
  await generateServiceWorker(site);
}

test.describe('the service worker', { tag: '@production' }, () => {
  test('keeps the old version for open tabs, and updates when the only tab reloads', async ({ page, context }) => {
    const site = test.info().outputPath('site');
    await deploy(site, 'old');
    const server = Fastify({ forceCloseConnections: true });
    server.register(serveStatic, { root: site });
    const address = await server.listen({ host: '127.0.0.1', port: 0 });
    try {
      await page.goto(address);
      await untilReadyForOffline(page);
      await deploy(site, 'new');
      await expect.poll(() => hasUpdateWaiting(page)).toBe(true);

      const second = await context.newPage();
      await second.goto(address);
      await expect(second).toHaveTitle('old');
      expect(await hasUpdateWaiting(second)).toBe(true);
      expect(await page.evaluate(async () => (await fetch('/old.js')).text())).toBe('old');

      await second.close();
      await expect.poll(() => page.evaluate(async () => (await navigator.locks.query()).held?.length)).toBe(1);
      await page.reload({ waitUntil: 'commit' });
      await expect(page).toHaveTitle('new');
    } finally {
      await page.close();
      await server.close();
    }
  });

  test('is not built if a file is too large to be kept offline', async () => {
    await expect(deploy(test.info().outputPath('site'), 'huge', ' '.repeat(11e6))).rejects.toThrow(/huge\.js/);
  });
});
