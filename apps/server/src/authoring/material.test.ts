import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import sharp from 'sharp';
import { startAuthoring } from '../../test/author.ts';
import { removeContent } from '../../test/course.ts';
import { useTestServer } from '../../test/test-server.ts';
import { loadChapter } from '../catalogue/published.ts';

const server = useTestServer();
let author: Awaited<ReturnType<typeof startAuthoring>>;
beforeEach(async () => {
  author = await startAuthoring(server);
});

const picture = (background: string, width = 40) =>
  sharp({ create: { width, height: width / 2, channels: 3, background } });
const upload = async (bytes) => author.post('/images', { file: (await bytes).toString('base64') });
const showing = ({ id }) => `![Un dessin](image:${id})`;
const listed = async () => (await author.get(`/items?chapterId=${author.chapterId}`)).items;
const exported = async () => Buffer.from((await author.get(`/chapters/${author.chapterId}/export`)).file, 'base64');

describe('an image', () => {
  test('travels in the pack, but only for those who may open its item', async () => {
    const [free, premium, draft] = await Promise.all(
      ['red', 'green', 'blue'].map((colour) => upload(picture(colour).png().toBuffer())),
    );
    await author.publish(await author.add({ body: showing(free) }));
    await author.publish(await author.add({ body: showing(premium), isPremium: true }));
    await author.add({ body: showing(draft) });

    expect((await author.pack()).images).toEqual({ [free.id]: { uri: free.uri, width: 40, height: 20 } });
    const { pack } = await loadChapter(server.db, author.chapterId, 'premium');
    expect(Object.keys(pack.images).sort()).toEqual([free.id, premium.id].sort());
  });

  test('is shrunk, turned upright and stripped of its metadata', async () => {
    const photo = await upload(picture('red', 4000).withMetadata({ orientation: 6 }).jpeg().toBuffer());
    expect(photo).toMatchObject({ width: 800, height: 1600 });
    expect((await sharp(Buffer.from(photo.uri.split(',')[1], 'base64')).metadata()).exif).toBeUndefined();
  });

  test('is refused unless it is a whole PNG or JPEG, and must exist to be published', async () => {
    const cutShort = (await picture('red', 400).png().toBuffer()).subarray(0, 100);
    for (const bytes of [Buffer.from(''), Buffer.from('texte'), picture('red').gif().toBuffer(), cutShort]) {
      await expect(upload(bytes)).rejects.toThrow('bad_image');
    }
    expect(
      (await author.publish(await author.add({ body: `Voir :\n\n${showing({ id: 'absente' })}` }))).problems,
    ).toMatchObject([{ line: 3 }]);
  });
});

test('a pasted macro serves published items, follows its edits, and says what its removal breaks', async () => {
  expect(await author.post('/macros', { latex: '\\newcommand{\\proba}[1]{P\\left(#1\\right)}' })).toMatchObject({
    saved: 1,
  });
  const { draft, problems } = await author.publish(await author.add({ body: '$\\proba{A}$' }));
  expect(problems).toEqual([]);
  const before = await author.pack();
  await author.call('PUT', '/macros/proba', { body: 'p(#1)' });
  const after = await author.pack();
  expect([after.version, after.items]).toEqual([before.version + 1, expect.not.arrayContaining(before.items)]);

  expect((await author.call('DELETE', '/macros/proba')).json().broken).toMatchObject([{ id: draft.id }]);
  expect(await author.pack()).toEqual(after);
});

test('a file of cards is previewed, then imported whole or not at all, once, into drafts', async () => {
  const sound = 'Recto;Verso\nUn;$1$\nDeux;$2$\n';
  expect((await author.import('cards', sound)).rows).toHaveLength(2);
  const refused = await author.import('cards', `${sound}Trois;$\\trois$`, { commit: true });
  expect(refused.rows.filter(({ faults }) => faults.length > 0)).toMatchObject([{ place: 'Ligne 4' }]);
  expect(await listed()).toEqual([]);

  await Promise.all([1, 2].map(() => author.import('cards', sound, { commit: true })));
  expect(await listed()).toMatchObject([
    { label: 'Un', status: 'draft' },
    { label: 'Deux', status: 'draft' },
  ]);
});

describe('an exported chapter', () => {
  test('imports back unchanged, here or on an empty server', async () => {
    const image = await upload(picture('orange').png().toBuffer());
    await author.publish(await author.add({ body: `\n\n${showing(image)}\r\n\r\nFin.  \n`, minutes: 5 }));
    await author.add({
      type: 'exercise',
      title: 'Titre : suite',
      body: 'Inachevé $',
      level: 3,
      slot: 'espace',
      isPremium: true,
      skills: ['a'],
    });
    await author.add({ type: 'card', title: '', body: '' });
    const zip = await exported();
    expect(strFromU8(unzipSync(zip)[`${author.chapterId}/exercices.md`])).toContain('@sujet espace');

    const before = await listed();
    const again = await author.import('chapter', zip, { commit: true });
    expect(again.rows.map(({ effect }) => effect)).toEqual(['unchanged', 'unchanged', 'unchanged']);
    expect(await listed()).toEqual(before);

    await removeContent(server);
    await server.db.deleteFrom('images').execute();
    expect(await author.import('chapter', zip, { commit: true })).toMatchObject({ importedInto: author.chapterId });
    expect(unzipSync(await exported())).toEqual(unzipSync(zip));
    expect((await author.pack()).error).toBe('not_found');
  });

  test('is refused when a draft would not come back the same', async () => {
    await author.add({ title: 'Piège', body: 'Texte\n=== cours autre : Titre' });
    await expect(exported()).rejects.toThrow('Piège');
  });

  test('cannot take the id of another chapter’s item', async () => {
    const other = await (await startAuthoring(server)).add();
    const files = {
      ...unzipSync(await exported()),
      'cours.md': strToU8(`=== cours neuf : A\nA\n=== cours ${other.draft.id} : B\nB`),
    };
    const reply = await author.import('chapter', zipSync(files), { commit: true });
    expect(reply.rows.map(({ faults }) => faults.length)).toEqual([0, 1]);
    expect(await listed()).toEqual([]);
  });

  test('is refused with a reason when it is no archive, or too large a one', async () => {
    for (const content of ['texte', zipSync({ 'cours.md': new Uint8Array(31_000_000) }, { level: 1 })]) {
      expect((await author.import('chapter', content)).faults).toMatchObject([expect.stringContaining('archive zip')]);
    }
  });
});
