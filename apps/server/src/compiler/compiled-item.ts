import { brotliCompressSync, brotliDecompressSync, constants } from 'node:zlib';
import type { ContentItem, ItemBody, ItemSummary } from '@cahier/core/content/items';
import { PACK_FORMAT, type PackedItems, packItems, unpackItems } from '@cahier/core/content/pack';
import type { ItemSource } from '@cahier/core/content/source';
import { DOCUMENT_FORMAT } from '@cahier/richtext/document';

/** Items stored under another format are compiled again when the server starts. */
export const COMPILED_FORMAT = `${PACK_FORMAT}.${DOCUMENT_FORMAT}`;

const QUICK = { params: { [constants.BROTLI_PARAM_QUALITY]: 4 } };

export function encodeCompiled(source: ItemSource, body: ItemBody): Uint8Array {
  const { body: _written, ...settings } = source;
  return brotliCompressSync(JSON.stringify(packItems([{ ...settings, chapterId: '', order: 0, ...body }])), QUICK);
}

/** An item's place can change after it was compiled, so the caller gives it. */
export function decodeCompiled(compiled: Uint8Array, summary: ItemSummary, chapterId: string): ContentItem {
  const [item] = unpackItems(JSON.parse(brotliDecompressSync(compiled).toString()) as PackedItems);
  return { ...item, ...summary, chapterId } as ContentItem;
}
