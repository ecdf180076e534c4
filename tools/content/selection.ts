import { basename, dirname, resolve, sep } from 'node:path';
import { readCourse, type Course, type CourseChapter } from '@cahier/server/catalogue/read-course';

/** A mistake in the command line. */
export class UsageError extends Error {}

/** The chapters that were asked for, with their own faults only. */
export interface Selection extends Course {
  all: CourseChapter[];
}

const isWithin = (inner: string, outer: string) => (resolve(inner) + sep).startsWith(resolve(outer) + sep);

/** A name is a chapter's id, its folder, a file in it or a folder above it. */
function isNamed(file: string, name: string): boolean {
  const folder = dirname(file);
  return basename(folder) === name || isWithin(folder, name) || isWithin(name, folder);
}

export async function selectChapters(directory: string, names: string[]): Promise<Selection> {
  const course = await readCourse(directory);
  const files = [...course.chapters, ...course.problems].map(({ file }) => file);
  const unknown = names.filter((name) => !files.some((file) => isNamed(file, name)));
  if (unknown.length > 0) throw new UsageError(`No chapter in ${directory} matches ${unknown.join(', ')}.`);

  const isChosen = ({ file }: { file: string }) => names.length === 0 || names.some((name) => isNamed(file, name));
  return {
    all: course.chapters,
    chapters: course.chapters.filter(isChosen),
    problems: course.problems.filter(isChosen),
  };
}
