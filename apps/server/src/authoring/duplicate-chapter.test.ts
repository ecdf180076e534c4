import { startAuthoring } from '../../test/author.ts';
import { useTestServer } from '../../test/test-server.ts';

const server = useTestServer();
const SKILLS = [
  { id: 'calculer', title: 'Calculer', prerequisites: ['compter'] },
  { id: 'sommer', title: 'Sommer', prerequisites: ['calculer'] },
];

let author: Awaited<ReturnType<typeof startAuthoring>>;
beforeEach(async () => {
  author = await startAuthoring(server, { skills: SKILLS });
});

async function duplicateChapter() {
  const chapter = await author.post(`/chapters/${author.chapterId}/duplicate`, { revision: author.chapter.revision });
  return { chapter, items: (await author.get(`/items?chapterId=${chapter.draft.id}`)).items };
}

test('the copy holds the remaining items in order, as unreviewed drafts', async () => {
  await author.publish(await author.add({ title: 'B' }), {}, 'Mme Germain');
  await author.act(await author.add({ title: 'Supprimée' }), 'delete');
  await author.add({ title: 'A' });
  expect(await duplicateChapter()).toMatchObject({
    chapter: { status: 'draft', draft: { title: 'Suites (copie)' } },
    items: ['B', 'A'].map((label) => ({ label, status: 'draft', isReviewed: false })),
  });
});

test('the original’s pack does not change', async () => {
  await author.publish(await author.add());
  const expected = await author.pack();
  await duplicateChapter();
  expect(await author.pack()).toEqual(expected);
});

test('references follow the copied skills, and keep those of other chapters', async () => {
  await author.add({ skills: ['sommer', 'compter'] });
  const { chapter, items } = await duplicateChapter();
  const [first, second] = chapter.draft.skills;
  expect(first.id).not.toBe('calculer');
  expect([first.prerequisites, second.prerequisites]).toEqual([['compter'], [first.id]]);
  expect((await author.get(`/items/${items[0].id}`)).draft.skills).toEqual([second.id, 'compter']);
});
