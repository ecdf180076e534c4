import { readdir, readFile } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { CHAPTER_FILE } from '@cahier/core/content/files/keywords';
import { readChapterFile } from '@cahier/core/content/files/read-chapter';
import { readItemFile, type WrittenItem } from '@cahier/core/content/files/read-items';
import type { ChapterSource, Problem } from '@cahier/core/content/source';

export interface FileProblem extends Problem {
  file: string;
}

export interface CourseItem extends WrittenItem {
  file: string;
}

export interface CourseChapter {
  source: ChapterSource;
  file: string;
  items: CourseItem[];
}

export interface Course {
  chapters: CourseChapter[];
  /** Faults in the files' structure, and repeated ids. Bodies are not looked at. */
  problems: FileProblem[];
}

/** Reads every folder under `directories` that has a chapter file, or `only` the folders with those names. */
export async function readCourse(directories: string | string[], { only }: { only?: string[] } = {}): Promise<Course> {
  const folders = (await Promise.all([directories].flat().map(findChapterFolders))).flat();
  const wanted = folders.filter((folder) => !only || only.includes(basename(folder)));
  const read = await Promise.all(wanted.map(readChapterFolder));
  const unique = withoutRepeatedIds(read.flatMap((course) => course.chapters));
  return { chapters: unique.chapters, problems: [...read, unique].flatMap((course) => course.problems) };
}

/** Places a problem of an item's body in the item's file. */
export function locate(item: CourseItem, { line, message }: Problem): FileProblem {
  return { file: item.file, line: item.bodyLine + line - 1, message };
}

export function describeProblem({ file, line, message }: FileProblem): string {
  return `${file}:${line}: ${message}`;
}

async function findChapterFolders(directory: string): Promise<string[]> {
  const paths = await readdir(directory, { recursive: true });
  const chapterFiles = paths.filter((path) => basename(path) === CHAPTER_FILE);
  return chapterFiles.map((path) => join(directory, dirname(path))).sort();
}

const readText = async (file: string): Promise<string> => new TextDecoder().decode(await readFile(file));

const inFile = <Found>(file: string, found: Found[]): (Found & { file: string })[] =>
  found.map((each) => ({ ...each, file }));

async function readChapterFolder(folder: string): Promise<Course> {
  const file = join(folder, CHAPTER_FILE);
  const { chapter, problems: chapterProblems } = readChapterFile(await readText(file));
  const problems = inFile(file, chapterProblems);
  const items: CourseItem[] = [];

  const names = (await readdir(folder)).filter((name) => name.endsWith('.md') && !name.startsWith('.'));
  for (const name of names.sort()) {
    const itemFile = join(folder, name);
    const read = readItemFile(await readText(itemFile));
    items.push(...inFile(itemFile, read.items));
    problems.push(...inFile(itemFile, read.problems));
  }
  return { chapters: chapter ? [{ source: chapter, file, items }] : [], problems };
}

function withoutRepeatedIds(chapters: CourseChapter[]): Course {
  const problems: FileProblem[] = [];
  const firstUses = () => {
    const places = new Map<string, string>();
    return ({ source: { id }, file, line = 1 }: { source: { id: string }; file: string; line?: number }): boolean => {
      const place = places.get(id);
      if (place) problems.push({ file, line, message: `L’identifiant « ${id} » est déjà pris (${place}).` });
      else places.set(id, `${file}:${line}`);
      return !place;
    };
  };
  const isNewItem = firstUses();
  const unique = chapters
    .filter(firstUses())
    .map((chapter) => ({ ...chapter, items: chapter.items.filter(isNewItem) }));
  return { chapters: unique, problems };
}
