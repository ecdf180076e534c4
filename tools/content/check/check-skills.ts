import { readFileSync } from 'node:fs';
import { findCycle } from '@cahier/core/content/prerequisite-cycle';
import type { Skill } from '@cahier/core/content/source';
import type { CourseChapter, FileProblem } from '@cahier/server/catalogue/read-course';

/**
 * Checks the skills that the `chosen` chapters declare and use, against `all` of them.
 * When only a part is checked, a skill is taken on trust if its id belongs to no chapter at hand.
 */
export function checkSkills(chosen: CourseChapter[], all: CourseChapter[], isPartial: boolean): FileProblem[] {
  const declared = all.flatMap(({ source }) => source.skills);
  const skills = new Map(declared.map((skill) => [skill.id, skill]));
  const isUnknown = (id: string) =>
    !skills.has(id) && (!isPartial || all.some(({ source }) => id.startsWith(`${source.id}-`)));

  function faultsOf({ id, prerequisites }: Skill): string[] {
    const cycle = findCycle(id, skills);
    const faults = prerequisites
      .filter(isUnknown)
      .map((unknown) => `Le prérequis « ${unknown} » de ${id} n'existe pas.`);
    if (declared.filter((skill) => skill.id === id).length > 1)
      faults.push(`La compétence « ${id} » est déclarée deux fois.`);
    if (cycle) faults.push(`Les prérequis tournent en rond : ${cycle.join(' → ')}.`);
    return faults;
  }

  return chosen.flatMap(({ source, file, items }) => [
    ...source.skills.flatMap((skill) =>
      faultsOf(skill).map((message) => ({ file, line: lineOfSkill(file, skill.id), message })),
    ),
    ...items.flatMap((item) =>
      item.source.skills
        .filter(isUnknown)
        .map((id) => ({ file: item.file, line: item.line, message: `La compétence « ${id} » n'existe pas.` })),
    ),
  ]);
}

function lineOfSkill(file: string, id: string): number {
  const lines = readFileSync(file, 'utf8').split('\n');
  return Math.max(1, lines.findIndex((line) => /\bid: *([\w-]+)/.exec(line)?.[1] === id) + 1);
}
