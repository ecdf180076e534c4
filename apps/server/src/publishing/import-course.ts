import { sql } from 'kysely';
import pLimit from 'p-limit';
import type { Course, CourseItem, FileProblem } from '../catalogue/read-course.ts';
import { type ChapterImport, importChapter } from './import-chapter.ts';
import type { Publisher } from './publish.ts';
import { recompileStale } from './recompile.ts';
import { withdrawMissing } from './withdraw.ts';

/** Enough to keep every thread compiling while a chapter is being written. */
const CHAPTERS_AT_ONCE = 3;

export interface ImportReport extends ChapterImport {
  withdrawn: number;
  recompiled: number;
}

type OnProgress = (doneChapters: number, totalChapters: number) => void;

/** Brings the database up to date with the shipped course. It never overwrites what an author has touched. */
export function importCourse(services: Publisher, course: Course, onProgress?: OnProgress): Promise<ImportReport> {
  return services.db.transaction().execute(async (lock) => {
    // Of servers that start together, the later ones wait here and then find nothing left to do.
    await sql`select pg_advisory_xact_lock(hashtext('import the course'))`.execute(lock);

    // First, so that an item which changes chapter has left the old one when it joins the new.
    const withdrawn = await withdrawMissing(services, course);
    const chapters = await importChapters(services, course, onProgress);
    const recompiled = await recompileStale(services);
    return {
      published: chapters.reduce((sum, chapter) => sum + chapter.published, 0),
      offered: chapters.reduce((sum, chapter) => sum + chapter.offered, 0),
      withdrawn,
      recompiled: recompiled.length,
      problems: [
        ...course.problems,
        ...chapters.flatMap((chapter) => chapter.problems),
        ...recompiled.flatMap(({ itemId, problems }) => problems.map((problem) => ({ ...problem, file: itemId }))),
      ],
    };
  });
}

export function describeImport({ published, recompiled, withdrawn, offered, problems }: ImportReport): string {
  return `${published} items published, ${recompiled} recompiled, ${withdrawn} withdrawn, ${offered} updates left to authors, ${problems.length} problems`;
}

function importChapters(services: Publisher, course: Course, onProgress?: OnProgress): Promise<ChapterImport[]> {
  const isMisread = (item: CourseItem): boolean => course.problems.some((problem) => isInSettings(problem, item));
  const inTurn = pLimit(CHAPTERS_AT_ONCE);
  let done = 0;
  return Promise.all(
    course.chapters.map(async (chapter) => {
      const imported = await inTurn(() => importChapter(services, chapter, isMisread));
      done += 1;
      if (imported.published > 0) onProgress?.(done, course.chapters.length);
      return imported;
    }),
  );
}

function isInSettings({ file, line }: FileProblem, item: CourseItem): boolean {
  return file === item.file && line >= item.line && line < item.bodyLine;
}
