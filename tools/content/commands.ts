import { text } from 'node:stream/consumers';
import { describeProblem, type FileProblem } from '@cahier/server/catalogue/read-course';
import { checkSkills } from './check/check-skills.ts';
import { selectChapters } from './selection.ts';

export interface Options {
  chapters: string[];
  directory: string;
  cacheDirectory: string;
  oembedUrl: string;
  seed: number;
  seeds: number;
  blind: boolean;
  unverified: boolean;
}

async function select({ directory, chapters }: Options) {
  const selection = await selectChapters(directory, chapters);
  const items = selection.chapters.flatMap((chapter) => chapter.items);
  return { ...selection, items, sources: items.map(({ source }) => source) };
}

const readInputLines = async () => (await text(process.stdin)).split(/\r?\n/).filter((line) => line.trim() !== '');

function printProblems(problems: FileProblem[]): void {
  const sorted = problems.toSorted((a, b) => a.file.localeCompare(b.file) || a.line - b.line);
  for (const problem of sorted) console.log(describeProblem(problem));
}

function reportFaults(problems: FileProblem[], checked: string): void {
  printProblems(problems);
  console.log(`Checked ${checked}: ${problems.length} fault(s).`);
  if (problems.length > 0) process.exitCode = 1;
}

// Each command imports what it needs: MathJax and the oracle take most of a short run to load.
export const COMMANDS: Record<string, (options: Options) => Promise<void>> = {
  async check(options) {
    const { checkItems } = await import('./check/check-items.ts');
    const { chapters, all, items, problems } = await select(options);
    const faults = [
      ...problems,
      ...checkSkills(chapters, all, options.chapters.length > 0),
      ...(await checkItems(items, options)),
    ];
    reportFaults(faults, `${items.length} item(s) in ${chapters.length} chapter(s)`);
  },

  async stats(options) {
    const { measureCourse } = await import('./stats.ts');
    const { stats, unverified } = await measureCourse((await select(options)).chapters);
    if (!options.unverified) return console.log(JSON.stringify(stats));
    printProblems(unverified);
    console.log(`${stats.answers.verified} of ${stats.answers.total} answers verified.`);
  },

  async sample(options) {
    const { sources } = await select(options);
    if (options.blind) return console.log((await import('./blind/paper.ts')).setPaper(sources, options.seed).text);
    const { sampleItems } = await import('./sample.ts');
    for (const sample of sampleItems(sources, options.seed)) console.log(JSON.stringify(sample));
  },

  async mark(options) {
    const [{ setPaper }, { markPaper }] = await Promise.all([import('./blind/paper.ts'), import('./blind/mark.ts')]);
    const { entries } = setPaper((await select(options)).sources, options.seed);
    const { agreements, disagreements, unanswered, strays } = markPaper(entries, await readInputLines());
    for (const line of disagreements) console.log(line);
    for (const line of strays) console.log(`Unknown or repeated key: ${line}`);
    if (unanswered.length > 0) console.log(`Unanswered: ${unanswered.join(' ')}`);
    console.log(
      `${agreements} agreement(s), ${disagreements.length} disagreement(s), ${unanswered.length} unanswered.`,
    );
    if (agreements < entries.length || strays.length > 0) process.exitCode = 1;
  },

  async typeset() {
    const { typesetLine } = await import('./typeset.ts');
    for (const line of await readInputLines()) console.log(JSON.stringify(typesetLine(line)));
  },

  async 'check-videos'(options) {
    const { checkVideos } = await import('./check-videos.ts');
    const videos = (await select(options)).items.filter(({ source }) => source.type === 'video');
    reportFaults(await checkVideos(videos, options.oembedUrl), `${videos.length} video(s)`);
  },
};
