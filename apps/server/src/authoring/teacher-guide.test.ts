import { readFileSync } from 'node:fs';
import { checkItem } from '@cahier/core/checks/check-item';
import { TYPE_KEYWORDS } from '@cahier/core/content/files/keywords';
import { BOX_LABELS } from '@cahier/richtext/box-labels';
import { createCompiler } from '@cahier/richtext/compile';
import { FIGURE_EXAMPLES } from '@cahier/richtext/figures/examples';
import { readBank } from './imports/read-bank.ts';
import { convertLatex } from './latex/convert-latex.ts';
import { readDefinitions } from './latex/definitions.ts';

const guide = readFileSync('docs/guide-enseignant.md', 'utf8');
const compile = createCompiler();

/** The guide names each example's fence after what it is. */
const examples = [...guide.matchAll(/^(`{3,})(\S+)\n([^]*?)\n\1$/gm)].map(([, , name, text]) => ({ name, text }));

function bankFaults(format, text: string) {
  const { rows, faults } = readBank({ format, bytes: Buffer.from(text), encoding: 'utf-8' }, compile);
  return [...faults, ...rows.flatMap((row) => row.faults)];
}

const CHECKS = {
  ...Object.fromEntries(
    Object.entries(TYPE_KEYWORDS).map(([type, name]) => [
      name,
      (body) => checkItem({ type, body }, { compile }).problems,
    ]),
  ),
  latex: (latex) => convertLatex({ latex, macros: {} }).problems,
  macros: (latex) => readDefinitions({ latex, macros: {} }).skipped,
  cartes: (text) => bankFaults('cards', text),
  questions: (text) => bankFaults('questions', text),
};

test.each(examples)('example %#, $name, has no fault', ({ name, text }) => {
  expect(CHECKS[name](text)).toEqual([]);
});

test.each(guide.match(/(?<=`)@réponse [^`]+/g))('%s has no fault', (line) => {
  expect(CHECKS.quiz(`Quoi ?\n${line}\n@explication Voilà.`)).toEqual([]);
});

test('every type of item, box and figure has an example', () => {
  expect(new Set(examples.map(({ name }) => name))).toEqual(new Set(Object.keys(CHECKS)));
  for (const label of Object.values(BOX_LABELS)) expect(guide).toContain(`::: ${label.toLowerCase()}`);
  for (const { kind } of FIGURE_EXAMPLES) expect(guide).toContain(`\`\`\`${kind}\n`);
});
