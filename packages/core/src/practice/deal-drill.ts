import { createRandom, shuffle } from '@cahier/maths/random';

/** The draw for one turn of endless practice. Every drill comes up once before any comes back. */
export function dealDrill<Drill>(drills: readonly Drill[], seed: number, turn: number): { drill: Drill; seed: number } {
  const drill = shuffle(drills, createRandom(seed))[turn % drills.length];
  if (drill === undefined) throw new Error('There is no drill to deal.');
  return { drill, seed: seed + turn };
}
