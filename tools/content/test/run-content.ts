import { execFile } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { afterAll } from '@jest/globals';

export function chapterFile(id: string, skills: Record<string, string[]> = { [`${id}-base`]: [] }) {
  const lines = Object.entries(skills).flatMap(([skill, needs]) => [
    `  - id: ${skill}`,
    '    titre: Calculer',
    `    prérequis: [${needs}]`,
  ]);
  return [
    'format: 1',
    `id: ${id}`,
    'titre: Essai',
    'classe: Terminale',
    'thème: Analyse',
    'ordre: 1',
    'compétences:',
    ...lines,
  ].join('\n');
}

const roots: string[] = [];
afterAll(() => roots.forEach((root) => rmSync(root, { recursive: true })));

/** A course in a temporary folder, and the real command pointed at it. */
export function makeCourse(files: Record<string, string>) {
  const root = mkdtempSync(join(tmpdir(), 'course-'));
  roots.push(root);
  const [course, cache] = [join(root, 'content'), join(root, 'cache')];

  function write(name: string, text: string) {
    mkdirSync(dirname(join(course, name)), { recursive: true });
    writeFileSync(join(course, name), text.replaceAll('~~~', '```'));
  }
  for (const [name, text] of Object.entries(files)) write(name, text);

  const run = (args: string[], input = '') =>
    new Promise<{ status: number; lines: string[]; errors: string }>((resolve) => {
      const command = ['--import', 'tsx', join(__dirname, '../main.ts'), ...args, '--course', course, '--cache', cache];
      const child = execFile(process.execPath, command, (error, output, errors) =>
        resolve({
          status: Number(error?.code ?? 0),
          lines: output.replaceAll(`${course}/`, '').trim().split('\n'),
          errors,
        }),
      );
      child.stdin?.end(input);
    });
  return { run, write, cache };
}
