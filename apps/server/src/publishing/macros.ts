import type { Macros } from '@cahier/richtext/document';
import type { Database } from '../database/database.ts';

export async function readMacros(db: Database): Promise<Macros> {
  const rows = await db.selectFrom('macros').selectAll().orderBy('name').execute();
  return Object.fromEntries(rows.map(({ name, body }) => [name, body]));
}

const commandsIn = (text: string): string[] => text.match(/(?<=\\)[a-zA-Z]+/g) ?? [];

/** The macros that a text names, and those that they name in turn. */
export function macrosUsedBy(text: string, macros: Macros): Macros {
  const bodies = new Map(Object.entries(macros));
  const used = new Set(commandsIn(text));
  // Iterating a Set also visits what is added on the way.
  for (const name of used) {
    for (const inner of commandsIn(bodies.get(name) ?? '')) used.add(inner);
  }
  return Object.fromEntries([...bodies].filter(([name]) => used.has(name)));
}
