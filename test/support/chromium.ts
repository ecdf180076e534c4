import type { LaunchOptions } from '@playwright/test';
import which from 'which';

/** The headless shell comes first: it has no browser UI to draw. */
const COMMANDS = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  'chrome',
];

/**
 * The toolbar's WebUI pages cost CPU in every new context. This list replaces Playwright's own, so it repeats the two
 * features that would delay input and navigation.
 */
const DISABLED_FEATURES = [
  'InitialWebUI',
  'PreloadTopChromeWebUI',
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'PaintHolding',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
];

function findChromium(): string {
  const candidates = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : COMMANDS;
  const found = candidates.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!found) throw new Error('Chromium was not found: put it on PATH, or set CHROMIUM_PATH to its executable.');
  return found;
}

/** The computer's own Chromium, in which no host but this computer resolves. */
export function chromiumOptions(extraArgs: string[] = []): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
      '--no-proxy-server',
      `--disable-features=${DISABLED_FEATURES.join()}`,
      ...extraArgs,
    ],
  };
}
