import { checkItem } from '@cahier/core/checks/check-item';
import type { ItemSource, Problem } from '@cahier/core/content/source';
import type { Situation } from '@cahier/core/tutor/situation';
import { createCompiler } from '@cahier/richtext/compile';
import type { Compile, Macros } from '@cahier/richtext/document';
import { LRUCache } from 'lru-cache';
import type { BankFile } from '../authoring/imports/read-bank.ts';
import { type BriefingTask, brief, vet } from '../tutor/briefing.ts';
import { encodeCompiled } from './compiled-item.ts';

/** A compiler is slow to make and remembers the formulas that it has typeset. */
const compilers = new LRUCache<string, Compile>({
  max: 4,
  memoMethod: (macros) => createCompiler({ macros: JSON.parse(macros) as Macros }),
});

const compilerFor = (macros: Macros): Compile => compilers.memo(JSON.stringify(macros));

interface CheckTask {
  source: ItemSource;
  macros: Macros;
  /** How many draws of a drill to check. */
  seeds: number;
}

function check({ source, macros, seeds }: CheckTask): { compiled: Uint8Array; problems: Problem[] } {
  const { body, problems } = checkItem(source, { compile: compilerFor(macros), seeds });
  return { compiled: encodeCompiled(source, body), problems };
}

interface LatexTask {
  latex: string;
  macros: Macros;
}

/** What the pool can run, by name. The readers of authors' files load on first use, as most threads never need them. */
const TASKS = {
  check,
  compileText: ({ text, macros }: { text: string; macros: Macros }) => compilerFor(macros)(text).document,
  briefTutor: (task: BriefingTask & { macros: Macros }) => brief(task, compilerFor(task.macros)),
  vetReply: ({ situation, reply, macros }: { situation: Situation; reply: string; macros: Macros }) =>
    vet(situation, reply, compilerFor(macros)),
  convertLatex: async (task: LatexTask) => (await import('../authoring/latex/convert-latex.ts')).convertLatex(task),
  readDefinitions: async (task: LatexTask) => (await import('../authoring/latex/definitions.ts')).readDefinitions(task),
  readArchive: async (zip: Uint8Array) => (await import('../authoring/archive/read-archive.ts')).readArchive(zip),
  readBank: async ({ file, macros }: { file: BankFile; macros: Macros }) =>
    (await import('../authoring/imports/read-bank.ts')).readBank(file, compilerFor(macros)),
};
export type Tasks = typeof TASKS;

export default function runTask({ name, task }: { name: keyof Tasks; task: never }): unknown {
  return TASKS[name](task);
}
