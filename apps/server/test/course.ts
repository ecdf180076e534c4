import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { readCourse } from '../src/catalogue/read-course.ts';
import { importCourse } from '../src/publishing/import-course.ts';
import type { TestServer } from './test-server.ts';

/** The files of a chapter that holds these items. */
export function chapterFiles(id: string, items: string[], { title = 'Logarithme népérien', grade = 'Terminale' } = {}) {
  const skills = `compétences:\n  - id: ${id}-calcul\n    titre: Calculer`;
  return {
    [`${id}/chapitre.yaml`]: `format: 1\nid: ${id}\ntitre: ${title}\nclasse: ${grade}\nthème: Analyse\nordre: 1\n${skills}\n`,
    [`${id}/cours.md`]: items.join('\n'),
  };
}

export const freeLesson = (id: string, body = `Texte de ${id}.`) => `=== cours ${id} : Leçon\n@gratuit\n${body}`;

/** Writes the files to a folder, and imports it as the whole course. */
export async function ship(server: TestServer, files: Record<string, string>) {
  const directory = await mkdtemp(join(tmpdir(), 'cahier-course-'));
  try {
    for (const [path, text] of Object.entries(files)) {
      await mkdir(dirname(join(directory, path)), { recursive: true });
      await writeFile(join(directory, path), text);
    }
    return await importCourse(server.services, await readCourse(directory));
  } finally {
    await rm(directory, { recursive: true });
  }
}

export async function removeContent({ db }: TestServer) {
  for (const table of ['itemHistory', 'items', 'chapters', 'macros'] as const) await db.deleteFrom(table).execute();
}
