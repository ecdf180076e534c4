import { basename } from 'node:path/posix';
import { AUTHORING_LIMITS } from '@cahier/core/authoring/limits';
import { CHAPTER_FILE } from '@cahier/core/content/files/keywords';
import { readChapterFile } from '@cahier/core/content/files/read-chapter';
import { readItemFile } from '@cahier/core/content/files/read-items';
import type { ChapterSource, ItemSource, Problem } from '@cahier/core/content/source';
import { unzipSync } from 'fflate';
import { decode } from '../imports/decode.ts';
import { MACRO_FILE } from './macro-file.ts';

const MAX_UNZIPPED_BYTES = 3 * AUTHORING_LIMITS.fileBytes;

export interface Archive {
  chapter?: ChapterSource;
  items: { source: ItemSource; place: string }[];
  images: { name: string; bytes: Uint8Array }[];
  faults: string[];
  notes: string[];
}

/** Reads a zipped chapter folder. Bodies are not checked: an export holds drafts, and they come back as they were. */
export function readArchive(zip: Uint8Array): Archive {
  const archive: Archive = { items: [], images: [], faults: [], notes: [] };
  const files = unzip(zip);
  if (!files)
    return { ...archive, faults: ['Ce fichier n’est pas une archive zip, ou dépasse 30 Mo une fois ouvert.'] };
  if (files.filter(({ name }) => name === CHAPTER_FILE).length !== 1) {
    return { ...archive, faults: [`L’archive doit contenir un fichier ${CHAPTER_FILE}, et un seul.`] };
  }
  for (const { name, bytes } of files) {
    if (name === CHAPTER_FILE || name.endsWith('.md')) readText(name, bytes, archive);
    else if (/\.(png|jpeg)$/.test(name)) archive.images.push({ name, bytes });
    else if (name === MACRO_FILE) archive.notes.push(`Si une macro manque, coller ${name} dans la table des macros.`);
    else archive.notes.push(`Le fichier ${name} est ignoré.`);
  }
  if (archive.items.length <= AUTHORING_LIMITS.items) return archive;
  return { ...archive, items: [], faults: [`Une archive contient ${AUTHORING_LIMITS.items} contenus au plus.`] };
}

function readText(name: string, bytes: Uint8Array, archive: Archive): void {
  const report = (problems: Problem[]) =>
    archive.faults.push(...problems.map(({ line, message }) => `${name}, ligne ${line} : ${message}`));
  const { text, problem } = decode(bytes, 'utf-8');
  if (problem) {
    report([problem]);
  } else if (name === CHAPTER_FILE) {
    const { chapter, problems } = readChapterFile(text);
    archive.chapter = chapter;
    report(problems);
  } else {
    const { items, problems } = readItemFile(text);
    for (const { source, line } of items) archive.items.push({ source, place: `${name}, ligne ${line}` });
    report(problems.slice(0, AUTHORING_LIMITS.items));
  }
}

function unzip(zip: Uint8Array): Archive['images'] | undefined {
  let total = 0;
  try {
    const files = unzipSync(zip, {
      filter({ name, originalSize }) {
        total += originalSize;
        if (total > MAX_UNZIPPED_BYTES) throw new RangeError('The archive is too large.');
        // Folders, and the hidden files that macOS adds.
        return !name.endsWith('/') && !basename(name).startsWith('.');
      },
    });
    const named = Object.entries(files).map(([path, bytes]) => ({ name: basename(path), bytes }));
    return named.sort((a, b) => (a.name < b.name ? -1 : 1));
  } catch {
    return undefined;
  }
}
