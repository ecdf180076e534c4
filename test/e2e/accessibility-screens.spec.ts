import { AxeBuilder } from '@axe-core/playwright';
import type { CDPSession, Page } from '@playwright/test';
import { expect, test } from '../support/fixtures.ts';
import { findClippedText, findOverflow } from '../support/layout.ts';
import { SCREEN_VISITS } from '../support/screen-visits.ts';
import { shown } from '../support/study.ts';

const DEFAULT_FONT_SIZE = 16;
const PAGE_COLORS = { light: 'rgb(247, 248, 252)', dark: 'rgb(16, 20, 42)' };
/** The themes differ only in their colours, so the dark one needs only these rules. */
const COLOR_RULES = ['color-contrast', 'link-in-text-block'];

/** With `runOnly` undefined, runs all of axe's default rules. */
async function findSeriousViolations(page: Page, runOnly?: string[]) {
  // By default, each run injects the whole of axe again and opens a second page for cross-origin frames.
  const isInjected = await page.evaluate(() => 'axe' in window);
  const { violations } = await new AxeBuilder({ page, axeSource: isInjected ? '/* already injected */' : undefined })
    .setLegacyMode()
    .options({ runOnly, resultTypes: ['violations'], reporter: 'no-passes' })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

async function setTheme(page: Page, colorScheme: keyof typeof PAGE_COLORS) {
  await page.emulateMedia({ colorScheme });
  await page.waitForFunction(
    (expectedColor) => document.querySelector('main').style.backgroundColor === expectedColor,
    PAGE_COLORS[colorScheme],
  );
}

/** Changes the browser's font size setting, which the app treats as it does a phone's `fontScale`. */
async function setFontScale(page: Page, session: CDPSession, fontScale: number) {
  const selector = 'main [style*=font-size]';
  const previousSize = await page.evaluate((css) => document.querySelector<HTMLElement>(css).style.fontSize, selector);
  await session.send('Page.setFontSizes', { fontSizes: { standard: DEFAULT_FONT_SIZE * fontScale } });
  await page.waitForFunction(
    ([css, size]) => document.querySelector<HTMLElement>(css).style.fontSize !== size,
    [selector, previousSize],
  );
}

// With no animation, each screen is at rest when it is checked.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

test('200 % text doubles the interface text and the course text', { tag: '@production' }, async ({ page, context }) => {
  await page.goto('/read/t-demo-cours');
  await expect(shown(page, 'On lance un dé équilibré')).toHaveCSS('font-size', '17px');
  await setFontScale(page, await context.newCDPSession(page), 2);
  await expect(shown(page, 'On lance un dé équilibré')).toHaveCSS('font-size', '34px');
  await expect(shown(page, 'Marquer comme lu')).toHaveCSS('font-size', '32px');
});

// One visit serves all three checks, since reaching a screen costs more than checking it.
test.describe('axe in both themes, and 200 % text', { tag: '@production' }, () => {
  for (const [groupName, visitScreens] of Object.entries(SCREEN_VISITS)) {
    test(groupName, async ({ page, context, backend }) => {
      test.slow();
      const session = await context.newCDPSession(page);
      const checkScreen = async (stateName: string) => {
        expect.soft(await findSeriousViolations(page), `${stateName}, light`).toEqual([]);
        await setTheme(page, 'dark');
        expect.soft(await findSeriousViolations(page, COLOR_RULES), `${stateName}, dark`).toEqual([]);
        await setFontScale(page, session, 2);
        expect.soft(await page.evaluate(findOverflow), `${stateName}, 200 %`).toEqual([]);
        expect.soft(await page.evaluate(findClippedText), `${stateName}, 200 %`).toEqual([]);
        await Promise.all([setTheme(page, 'light'), setFontScale(page, session, 1)]);
      };
      await visitScreens(page, checkScreen, backend);
    });
  }
});
