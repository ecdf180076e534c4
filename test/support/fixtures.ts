import { randomUUID } from 'node:crypto';
import { type BrowserContext, type BrowserContextOptions, test as base, expect, type Page } from '@playwright/test';
import { TIMELINE_HEADER } from '../../dev/server/timeline.ts';
import { type Backend, createBackend } from './backend.ts';

/** Chromium's own report of each request made while a journey has switched the network off. */
const OFFLINE = /net::ERR_INTERNET_DISCONNECTED/;

interface ConsoleErrors {
  /** Lets through what this journey causes on purpose, such as `/status of 400/` for a wrong password. */
  allow(pattern: RegExp): void;
  watch(context: BrowserContext): void;
  unexpected(): string[];
}

interface Fixtures {
  consoleErrors: ConsoleErrors;
  backend: Backend;
  /** A page that shares the journey's server and clock, and none of its storage. */
  newDevice: (options?: BrowserContextOptions) => Promise<Page>;
}

export const test = base.extend<Fixtures>({
  extraHTTPHeaders: ({ extraHTTPHeaders }, use) => use({ ...extraHTTPHeaders, [TIMELINE_HEADER]: randomUUID() }),

  consoleErrors: [
    async ({ context }, use) => {
      const errors: string[] = [];
      const allowed = [OFFLINE];
      const watch = (watched: BrowserContext) => {
        watched.on('weberror', (thrown) => errors.push(thrown.error().stack ?? thrown.error().message));
        watched.on('console', (message) => {
          if (message.type() === 'error') errors.push(`${message.text()} (${message.location().url})`);
        });
      };
      watch(context);
      const unexpected = () => errors.filter((error) => !allowed.some((pattern) => pattern.test(error)));
      await use({ watch, unexpected, allow: (pattern) => allowed.push(pattern) });
      expect(unexpected(), 'errors in the console').toEqual([]);
    },
    { auto: true },
  ],

  backend: ({ request }, use) => use(createBackend(request)),

  newDevice: async ({ browser, consoleErrors }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      consoleErrors.watch(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
