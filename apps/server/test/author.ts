import type { ChapterSource, ItemSource } from '@cahier/core/content/source';
import type { TestServer } from './test-server.ts';

let count = 0;

export const chapterSource = (settings: Partial<ChapterSource> = {}): ChapterSource => ({
  id: `chapitre-${++count}`,
  grade: 'finalSpec',
  order: count,
  title: 'Suites',
  theme: 'Analyse',
  role: 'course',
  examWeight: 50,
  skills: [],
  ...settings,
});

/** An author at work in the console, in a published chapter of their own. */
export async function startAuthoring(server: TestServer, settings?: Partial<ChapterSource>) {
  const session = await server.signIn({ email: 'prof@example.com', isAuthor: true });
  const call = (method, path: string, body?) => server.request(method, `/api/authoring${path}`, { as: session, body });
  const succeed = async (method, path: string, body?) => {
    const reply = await call(method, path, body);
    if (reply.statusCode >= 300) throw new Error(`${path} answered ${reply.body}`);
    return reply.body ? reply.json() : undefined;
  };
  const post = (path: string, body?) => succeed('POST', path, body);

  const source = chapterSource(settings);
  const chapterId = source.id;
  await post('/chapters/save', { source, revision: 0 });
  const chapter = await post('/chapters/publish', { source, revision: 1 });
  const edit = (record, changes) => ({
    chapterId: record.chapterId,
    source: { ...record.draft, ...changes },
    revision: record.revision,
  });

  return {
    session,
    chapter,
    chapterId,
    call,
    post,
    get: (path: string) => succeed('GET', path),
    add(item: Partial<ItemSource> = {}) {
      const draft = {
        id: `contenu-${++count}`,
        type: 'lesson',
        title: 'Leçon',
        isPremium: false,
        skills: [],
        body: 'Un texte.',
      };
      return post('/items/save', edit({ chapterId, draft, revision: 0 }, item));
    },
    save: (record, changes: Partial<ItemSource>) => post('/items/save', edit(record, changes)),
    async publish(record, changes: Partial<ItemSource> = {}, reviewer?: string) {
      const reply = await post('/items/publish', { ...edit(record, changes), reviewer });
      return { ...reply.record, problems: reply.problems };
    },
    act: (record, action: string, body = {}) =>
      post(`/items/${record.draft.id}/${action}`, { revision: record.revision, ...body }),
    import: (format: string, content: string | Uint8Array, options = {}) =>
      post('/import', { format, chapterId, file: Buffer.from(content).toString('base64'), ...options }),
    /** The chapter as a guest gets it. */
    pack: async (id = chapterId) => (await server.request('GET', `/api/chapters/${id}/pack`)).json(),
  };
}
