import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { openPack, type Pack } from '@cahier/core/content/pack';
import type { Page } from '@playwright/test';
import { signIn } from '../support/account.ts';
import { expect, test } from '../support/fixtures.ts';
import { findOverflow } from '../support/layout.ts';
import { answerQuizQuestion, expandDocument, flipCard, navigateTo, rateCard, revealExercise } from './open-items.ts';

const CONTENT_DIRECTORY = join(import.meta.dirname, '../../content');
const SCREENSHOT_DIRECTORY = process.env.COURSE_SCREENSHOTS;
/** TeX, drill placeholders, blanks, directives, box fences and bold markers that the compiler left as text. */
const RAW_MARKUP = /\\[a-zA-Z]{2,}|\$|\{\{|\[\[[a-z]\w*\]\]|^@\p{L}+|:::|```|\*\*\p{L}{3}|undefined|NaN/gmu;

const chapterIds = readdirSync(CONTENT_DIRECTORY).flatMap((grade) => readdirSync(join(CONTENT_DIRECTORY, grade)));

async function expectCleanScreen(page: Page, itemId: string) {
  expect.soft(await page.evaluate(findOverflow), `overflow in ${itemId}`).toEqual([]);
  const text = await page.evaluate(() => document.body.innerText);
  expect.soft(text.match(RAW_MARKUP), `raw markup in ${itemId}`).toBeNull();
}

/** Saves the screen's whole scrollable content, if COURSE_SCREENSHOTS names a directory. */
async function saveScreenshot(page: Page, name: string) {
  if (!SCREENSHOT_DIRECTORY) return;
  const viewport = page.viewportSize()!;
  const hiddenHeight = await page.evaluate(() =>
    Math.max(...[...document.querySelectorAll('main div')].map((one) => one.scrollHeight - one.clientHeight)),
  );
  await page.setViewportSize({ ...viewport, height: viewport.height + hiddenHeight });
  await page.screenshot({ path: join(SCREENSHOT_DIRECTORY, `${name}.png`) });
  await page.setViewportSize(viewport);
}

for (const chapterId of chapterIds) {
  test(`every item of ${chapterId} opens with no error, raw markup or overflow`, async ({ page, backend }) => {
    const account = await backend.createAccount({ premium: true });
    const { items } = openPack(await backend.call<Pack>('GET', `/chapters/${chapterId}/pack`, { as: account }));
    expect(items).not.toEqual([]);
    await signIn(page, account);

    for (const [index, { id, type }] of items.entries()) {
      if (type === 'question' || type === 'card') continue;
      const inspect = async (isComplete: boolean) => {
        await expectCleanScreen(page, id);
        if (isComplete) await saveScreenshot(page, join(chapterId, `${String(index).padStart(2, '0')}-${id}`));
      };
      await test.step(id, async () => {
        if (type === 'exercise' || type === 'drill') {
          await navigateTo(page, type === 'drill' ? `/drill/${chapterId}?item=${id}` : `/exercise/${id}`);
          await revealExercise(page, inspect);
        } else {
          await navigateTo(page, `/${type === 'video' ? 'video' : 'read'}/${id}`);
          await expandDocument(page);
          await inspect(type !== 'video');
        }
        await navigateTo(page, '/about');
      });
    }

    const questions = items.filter((item) => item.type === 'question');
    if (questions.length > 0) await navigateTo(page, `/quiz/${chapterId}`);
    for (const question of questions) {
      await answerQuizQuestion(page, question);
      await expectCleanScreen(page, question.id);
      await page.keyboard.press('Enter');
    }

    const cards = items.filter((item) => item.type === 'card');
    if (cards.length > 0) await navigateTo(page, `/cards/${chapterId}?all=1`);
    for (const index of cards.keys()) {
      await flipCard(page);
      await expectCleanScreen(page, `card ${index + 1}`);
      await rateCard(page);
    }
  });
}
