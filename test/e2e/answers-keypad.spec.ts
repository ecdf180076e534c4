import { delayCompilerChunk } from '../support/compiler-chunk.ts';
import { expect, test } from '../support/fixtures.ts';

test('a key that is held while the typesetter loads is typed', { tag: '@answers' }, async ({ page }) => {
  const releaseCompiler = await delayCompilerChunk(page);
  await page.goto('/exercise/t-ln-ex-aller-retour', { waitUntil: 'commit' });
  const key = page.getByRole('button', { name: '7', exact: true });

  await expect(key).toHaveText('7');
  await key.hover();
  await page.mouse.down();
  releaseCompiler();
  await key.locator('svg').waitFor();
  await page.mouse.up();

  await expect(page.getByRole('textbox', { name: /7$/ })).toBeAttached();
});
