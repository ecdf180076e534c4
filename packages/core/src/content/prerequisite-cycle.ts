import type { Skill } from './source.ts';

/** A chain of prerequisites that leads from a skill back to it. */
export function findCycle(start: string, skills: Map<string, Skill>): string[] | undefined {
  const seen = new Set<string>();
  const paths = [[start]];
  for (const path of paths) {
    for (const next of skills.get(path.at(-1) ?? start)?.prerequisites ?? []) {
      if (next === start) return [...path, next];
      if (!seen.has(next)) paths.push([...path, next]);
      seen.add(next);
    }
  }
  return undefined;
}
