import { parseArgs } from 'node:util';
import { COMMANDS } from './commands.ts';
import { UsageError } from './selection.ts';

const USAGE = `Usage: content ${Object.keys(COMMANDS).join('|')} [chapters] [options]. See docs/content/checks.md.`;

function wholeNumber(option: string, text: string, least: number): number {
  if (!/^\d{1,15}$/.test(text) || Number(text) < least)
    throw new UsageError(`--${option} takes a whole number from ${least}.`);
  return Number(text);
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      course: { type: 'string', default: 'content' },
      cache: { type: 'string', default: '.cache/content-passes' },
      oembed: { type: 'string', default: 'https://www.youtube.com/oembed' },
      seed: { type: 'string', default: '1' },
      seeds: { type: 'string', default: '25' },
      blind: { type: 'boolean', default: false },
      unverified: { type: 'boolean', default: false },
    },
  });
  const [name = '', ...chapters] = positionals;
  const command = COMMANDS[name];
  if (!command) throw new UsageError(USAGE);
  await command({
    chapters,
    directory: values.course,
    cacheDirectory: values.cache,
    oembedUrl: values.oembed,
    seed: wholeNumber('seed', values.seed, 0),
    seeds: wholeNumber('seeds', values.seeds, 1),
    blind: values.blind,
    unverified: values.unverified,
  });
}

await main().catch((error: NodeJS.ErrnoException) => {
  const isMisuse = error instanceof UsageError || error.code === 'ENOENT' || error.code?.startsWith('ERR_PARSE_ARGS');
  if (!isMisuse) throw error;
  console.error(error.message);
  process.exitCode = 2;
});
