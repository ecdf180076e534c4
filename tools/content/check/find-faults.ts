import { checkItem } from '@cahier/core/checks/check-item';
import type { ItemSource, Problem } from '@cahier/core/content/source';
import { createCompiler } from '@cahier/richtext/compile';
import { recompute } from './recompute.ts';

export interface Job {
  item: ItemSource;
  seeds: number;
}

const compile = createCompiler();

/** Every check of one item. The oracle stops at a drill's first faulty draw. */
export default async function findFaults({ item, seeds }: Job): Promise<Problem[]> {
  const { problems } = checkItem(item, { compile, seeds });
  if (item.type !== 'drill') return [...problems, ...(await recompute(item, 1)).problems];

  for (let seed = 1; seed <= seeds; seed++) {
    const faults = (await recompute(item, seed)).problems;
    if (faults.length > 0)
      return [...problems, ...faults.map(({ line, message }) => ({ line, message: `${message} (tirage ${seed})` }))];
  }
  return problems;
}
