import { join } from 'node:path';
import { summarise } from '@cahier/core/content/access';
import { CATALOGUE_FORMAT } from '@cahier/core/content/catalogue';
import { compileBody } from '@cahier/core/content/compile-body';
import { buildPack } from '@cahier/core/content/pack';
import { createCompiler } from '@cahier/richtext/compile';
import { readCourse } from '@cahier/server/catalogue/read-course';
import { fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { systemClock } from '../src/data/clock';
// Loaded here, so that compiling the app on a cold cache does not count against the first test's time limit.
import '../src/features/shell/deferred-screens';
import '../src/features/shell/root-layout';
import { type Services, ServicesContext } from '../src/services';
import { pass } from './data-harness';

// The real routes, screens and phone adapters, over the native doubles.

/** What the server would answer a guest about the journeys' course, by path. */
export async function fixtureReplies(): Promise<Record<string, unknown>> {
  const compile = createCompiler();
  const course = await readCourse(join(__dirname, '../../../test/content'));
  const chapters = course.chapters.map(({ source: chapter, items }) => ({
    ...chapter,
    version: 1,
    items: items.map(({ source }, order) => ({
      ...summarise({ ...source, order }),
      ...compileBody(source.type, source.body, compile).body,
      chapterId: chapter.id,
    })),
  }));
  const packs = chapters.map(({ id, version, items }) => [
    `/api/chapters/${id}/pack`,
    buildPack({ chapterId: id, version, tier: 'free', items, macros: {}, images: {} }),
  ]);
  const listed = chapters.map((chapter) => ({ ...chapter, items: chapter.items.map(summarise) }));
  return { ...Object.fromEntries(packs), '/api/catalogue': { format: CATALOGUE_FORMAT, chapters: listed } };
}

/** A path with no reply fails as the network does. */
export async function renderApp(
  initialUrl: string,
  replies: Record<string, unknown>,
  services: Partial<Services> = {},
) {
  globalThis.fetch = async (path) => {
    if (!(path in replies)) throw new TypeError('Network request failed');
    return { ok: true, status: 200, text: async () => JSON.stringify(replies[path]) };
  };
  const value = { apiUrl: '', clock: systemClock, ...services };
  renderRouter(join(__dirname, '../src/app'), {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={value}>{children}</ServicesContext>,
  });
  await settle();
}

/** Long enough for animations and the pause after typing. */
export const settle = () => pass(500);

export async function tap(role: string, name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await settle();
}
