import { randomUUID } from 'node:crypto';
import type { ItemRecord, PublicationReply } from '@cahier/core/api/authoring';
import type { Pack } from '@cahier/core/content/pack';
import type { ChapterSource, ItemSource } from '@cahier/core/content/source';
import { expect, type Locator, type Page } from '@playwright/test';
import { signIn } from './account.ts';
import type { Backend } from './backend.ts';

/** Authors' chapters go in Seconde, out of the way of the journeys that list the other grades. */
export const AUTHORING_GRADE = 'Seconde';
export const LAPTOP = { viewport: { width: 1366, height: 800 } };
export const PHONE = { viewport: { width: 390, height: 844 } };

export const uniqueTitle = () => `Atelier ${randomUUID().slice(0, 8)}`;
export const press = (within: Page | Locator, name: string) =>
  within.getByRole('button', { name, exact: true }).click();
export const preview = (page: Page) => page.getByRole('region', { name: 'Aperçu' });
export const visible = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

/** Signs a new author in, and gives them a published chapter of their own. */
export async function startAsAuthor(page: Page, backend: Backend, settings: Partial<ChapterSource> = {}) {
  const as = await backend.createAccount({ isAuthor: true });
  const post = <Reply>(path: string, body: unknown) => backend.call<Reply>('POST', `/authoring${path}`, { as, body });
  const chapterId = randomUUID();
  const source = {
    id: chapterId,
    title: uniqueTitle(),
    grade: 'first',
    order: 900,
    theme: 'Ateliers',
    role: 'course',
    examWeight: 0,
    skills: [],
    ...settings,
  };
  await post('/chapters/save', { source, revision: 0 });
  if (source.role === 'course') await post('/chapters/publish', { source, revision: 1 });
  await signIn(page, as);

  return {
    post,
    chapterId,
    title: source.title,
    pack: () => backend.call<Pack>('GET', `/chapters/${chapterId}/pack`),
    read: (id: string) => backend.call<ItemRecord>('GET', `/authoring/items/${id}`, { as }),
    /** A free, published item. */
    async add(item: Partial<ItemSource>) {
      const edit = {
        chapterId,
        source: { id: randomUUID(), type: 'lesson', title: 'Leçon', isPremium: false, skills: [], ...item },
      };
      await post('/items/save', { ...edit, revision: 0 });
      const { record, problems } = await post<PublicationReply>('/items/publish', { ...edit, revision: 1 });
      expect(problems).toEqual([]);
      return record.draft;
    },
  };
}

/** In a form. */
export async function publish(page: Page) {
  const action = page.getByRole('button', { name: 'Publier', exact: true });
  const reply = page.waitForResponse(/\/publish$/);
  await action.click();
  expect((await (await reply).json()).problems ?? []).toEqual([]);
  await expect(action).toHaveAttribute('aria-busy', 'false');
  await expect(action).toBeDisabled();
}

export async function chooseFile(page: Page, action: string, name: string, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await press(page, action);
  await (await chooser).setFiles({ name, buffer, mimeType: 'application/octet-stream' });
}
