import { buildPack, openPack } from './pack.ts';

const text = (word, glyph) => ({
  blocks: [{ type: 'image', id: `picture-${word}`, description: word }],
  glyphs: { [glyph]: `path-${word}` },
});
const card = (id, isPremium, word) => ({
  id,
  type: 'card',
  title: word,
  order: 0,
  isPremium,
  skills: [],
  chapterId: 'c',
  front: text(word, `${id}-1`),
  back: text(word, `${id}-2`),
});
const picture = (word) => ({ uri: `data:${word}`, width: 1, height: 1 });
const chapter = {
  chapterId: 'c',
  version: 3,
  macros: {},
  items: [card('a', false, 'public'), card('b', true, 'secret')],
  images: { 'picture-public': picture('public'), 'picture-secret': picture('secret') },
};

it('keeps every trace of a locked item out of a free pack', () => {
  const pack = buildPack({ ...chapter, tier: 'free' });
  expect(JSON.stringify(pack)).not.toContain('secret');
  expect(pack.locked).toEqual([{ id: 'b', type: 'card', title: '', order: 0, isPremium: true, skills: [] }]);
  expect(pack.images).toEqual({ 'picture-public': picture('public') });
});

it('gives each text its glyphs back after a trip through JSON', () => {
  const { items } = openPack(JSON.parse(JSON.stringify(buildPack({ ...chapter, tier: 'premium' }))));
  expect(items[1].back).toMatchObject(chapter.items[1].back);
});

it('turns a premium pack into the free one when the subscription lapses', () => {
  const opened = openPack(buildPack({ ...chapter, tier: 'premium' }));
  const { items, locked, images } = buildPack({ ...chapter, tier: 'free' });
  expect(buildPack({ ...opened, tier: 'free' })).toEqual(expect.objectContaining({ items, locked, images }));
});
