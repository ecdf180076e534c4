import type { Block, Document, Glyphs, Images, Macros } from '@cahier/richtext/document';
import { canOpen, summarise, type Tier } from './access.ts';
import type { ContentItem, ItemSummary } from './items.ts';
import { mapTexts } from './texts.ts';

export const PACK_FORMAT = 1;

/** Items as they are stored or sent: each glyph and image stands once, however many texts use it. */
export interface PackedItems {
  items: ContentItem<Block[]>[];
  glyphs: Glyphs;
  images: Images;
}

interface PackHeader {
  chapterId: string;
  version: number;
  tier: Tier;
  /** For the drills, which are compiled on the device. */
  macros: Macros;
}

/** One chapter as one tier may see it. */
export interface Pack extends PackHeader, PackedItems {
  format: typeof PACK_FORMAT;
  locked: ItemSummary[];
}

/** A pack whose texts are ready to draw. */
export interface OpenPack extends PackHeader {
  items: ContentItem[];
  locked: ItemSummary[];
  images: Images;
}

/** The one access filter: nothing of a locked item but its summary gets past it, images included. */
export function buildPack(
  chapter: PackHeader & { items: ContentItem[]; images: Images; locked?: ItemSummary[] },
): Pack {
  const { chapterId, version, tier, macros, items, images, locked = [] } = chapter;
  const open = items.filter((item) => canOpen(item, tier));
  const closed = items.filter((item) => !canOpen(item, tier));
  return {
    format: PACK_FORMAT,
    chapterId,
    version,
    tier,
    macros,
    locked: [...locked, ...closed].map(summarise),
    ...packItems(open, images),
  };
}

export function openPack(pack: Pack): OpenPack {
  const { chapterId, version, tier, macros, locked, images } = pack;
  return { chapterId, version, tier, macros, locked, images, items: unpackItems(pack) };
}

export function packItems(items: ContentItem[], available: Images = {}): PackedItems {
  const glyphTables = new Set<Glyphs>();
  const imageTables = new Set([available]);
  const packed = convertItems(items, (document: Document) => {
    glyphTables.add(document.glyphs);
    if (document.images) imageTables.add(document.images);
    return document.blocks;
  });
  return { items: packed, glyphs: unite(glyphTables), images: usedImages(packed, unite(imageTables)) };
}

export function unpackItems({ items, glyphs, images }: PackedItems): ContentItem[] {
  return convertItems(items, (blocks): Document => ({ blocks, glyphs, images }));
}

function convertItems<From, To>(items: ContentItem<From>[], convert: (text: From) => To): ContentItem<To>[] {
  return items.map((item) => ({ ...summarise(item), chapterId: item.chapterId, ...mapTexts(item, convert) }));
}

function unite<Value>(tables: Set<Record<string, Value>>): Record<string, Value> {
  return Object.fromEntries([...tables].flatMap((table) => Object.entries(table)));
}

/** An image's id is a hash of its bytes, so it turns up only where a block or a drill's template refers to it. */
function usedImages(items: ContentItem<Block[]>[], images: Images): Images {
  const entries = Object.entries(images);
  if (entries.length === 0) return {};
  const written = JSON.stringify(items);
  return Object.fromEntries(entries.filter(([id]) => written.includes(id)));
}
