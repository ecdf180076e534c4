import type { Tier } from '@cahier/core/content/access';
import type { Grade } from '@cahier/core/content/grades';
import { openPack } from '@cahier/core/content/pack';
import { indexChapter, type SearchEntry } from '@cahier/core/search/index-chapter';
import { plainText } from '@cahier/richtext/plain-text';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import type { Database } from '../database/database.ts';
import { type Precompressed, precompress } from '../http/precompressed.ts';
import { findEdition, listEditions } from './editions.ts';
import { loadCatalogue, loadChapter } from './published.ts';

const MEGABYTE = 1024 * 1024;
/** Frees the entries of replaced editions, which are never read again. */
const UNUSED_ENTRY_TTL_MS = 24 * 60 * 60 * 1000;
/** A search reads every chapter's index, so a limit below their total size would reload them all each time. */
const MAX_INDEX_BYTES = 256 * MEGABYTE;

export interface Library {
  catalogue(): Promise<Precompressed | undefined>;
  pack(chapterId: string, tier: Tier): Promise<Precompressed | undefined>;
  searchEntries(tier: Tier, grade?: Grade): Promise<SearchEntry[]>;
}

type Load<Value> = () => Promise<Value | undefined>;

/** Readers who ask for the same key at once share one load. */
function createCache<Value extends object>(maxBytes: number, bytesOf: (value: Value) => number) {
  // A cold server is asked for every chapter at once. Parallel loads would take all its memory and connections.
  const limitLoads = pLimit(1);
  const cache = new LRUCache<string, Value, Load<Value>>({
    maxSize: maxBytes,
    sizeCalculation: bytesOf,
    fetchMethod: (_key, _stale, { context: load }) => limitLoads(load),
    ignoreFetchAbort: true,
    ttl: UNUSED_ENTRY_TTL_MS,
    ttlAutopurge: true,
    updateAgeOnGet: true,
  });
  return (key: string, load: Load<Value>) => cache.fetch(key, { context: load });
}

/**
 * What students read, kept in memory. Each call first asks the database for the present edition and uses that as the
 * key, so nothing needs invalidating and a publication on another server shows at once.
 */
export function createLibrary(db: Database): Library {
  const replies = createCache<Precompressed>(64 * MEGABYTE, ({ br, gzip }) => br.length + gzip.length);
  // Each text is held twice, as written and folded, at two bytes a character.
  const indexes = createCache<SearchEntry[]>(MAX_INDEX_BYTES, (entries) => 2 * JSON.stringify(entries).length);

  return {
    async catalogue() {
      const stamps = (await listEditions(db)).map(({ stamp }) => stamp);
      return replies(`catalogue ${stamps.join()}`, async () => precompress(await loadCatalogue(db)));
    },

    async pack(chapterId, tier) {
      const edition = await findEdition(db, chapterId);
      if (!edition) return undefined;
      return replies(`${tier} ${edition.stamp}`, async () => {
        const loaded = await loadChapter(db, chapterId, tier);
        return loaded && precompress(loaded.pack);
      });
    },

    async searchEntries(tier, grade) {
      const entries: SearchEntry[] = [];
      for (const { chapterId, stamp } of await listEditions(db, grade)) {
        entries.push(...((await indexes(`${tier} ${stamp}`, () => loadIndex(db, chapterId, tier))) ?? []));
      }
      return entries;
    },
  };
}

async function loadIndex(db: Database, chapterId: string, tier: Tier): Promise<SearchEntry[] | undefined> {
  const loaded = await loadChapter(db, chapterId, tier);
  if (!loaded) return undefined;
  const { items, locked } = openPack(loaded.pack);
  return indexChapter({ ...loaded.chapter, items: [...items, ...locked] }, items, plainText);
}
