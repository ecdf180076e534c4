import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { checkItem } from '@cahier/core/checks/check-item';
import { readChapterFile } from '@cahier/core/content/files/read-chapter';
import { readItemFile } from '@cahier/core/content/files/read-items';
import type { Field } from '@cahier/core/content/items';
import type { ItemSource, Problem } from '@cahier/core/content/source';
import { judgeLine } from '@cahier/core/practice/judge-line';
import { checkAnswer } from '@cahier/maths/answers/check-answer';
import { checkWorking } from '@cahier/maths/working/check-working';
import { createCompiler } from '@cahier/richtext/compile';
import type { Course } from '@cahier/server/catalogue/read-course';
import fc from 'fast-check';
import { drawItem, hasQuestions } from '../content/draws.ts';
import { asExercise } from '../content/questions.ts';
import { mutateText } from './mutate-text.ts';

export interface FuzzCase {
  input: unknown;
  /** Throws if the parser does, or if its result breaks an invariant. */
  check: () => void;
}

const FIGURE_BLOCK = /^```(?!python|sortie)\S+\n[^]*?^```/gm;

const compile = createCompiler();

function defineTarget<Example, Input>(
  corpus: Example[],
  mutate: (example: Example) => fc.Arbitrary<Input>,
  check: (input: Input) => void,
): fc.Arbitrary<FuzzCase> {
  return fc
    .noBias(fc.constantFrom(...corpus))
    .chain(mutate)
    .map((input) => ({ input, check: () => check(input) }));
}

function assertProblemsLocated(problems: Problem[], text: string): void {
  const lineCount = text.split(/\r\n?|\n/).length;
  for (const { line, message } of problems) {
    assert(line >= 1 && line <= lineCount, `"${message}" is at line ${line} of ${lineCount}`);
  }
}

function checkRichText(text: string): void {
  const { document, problems } = compile(text);
  assertProblemsLocated(problems, text);
  JSON.stringify(document, (key, value: unknown) => {
    assert(typeof value !== 'number' || Number.isFinite(value), `The document's "${key}" is not finite`);
    return value;
  });
}

function checkItemSource(source: Pick<ItemSource, 'type' | 'body'>): void {
  assertProblemsLocated(checkItem(source, { compile, seeds: 1 }).problems, source.body);
}

function checkItemFile(text: string): void {
  const { items, problems } = readItemFile(text);
  assertProblemsLocated(problems, text);
  for (const { source } of items) checkItemSource(source);
}

function listFields(source: ItemSource): Field<unknown>[] {
  const { questions } = asExercise(drawItem(source, 1).body);
  return questions.flatMap(({ response }) => (response?.kind === 'typed' ? response.fields : []));
}

/** For each parser, mutations of what it reads in `course`. */
export function createTargets({ chapters }: Course): Record<string, fc.Arbitrary<FuzzCase>> {
  const items = chapters.flatMap((chapter) => chapter.items);
  const sources = items.map(({ source }) => source);
  const getBodies = (type: ItemSource['type']) =>
    sources.filter((source) => source.type === type).map(({ body }) => body);
  const readFiles = (owners: { file: string }[]) =>
    [...new Set(owners.map(({ file }) => file))].map((file) => readFileSync(file, 'utf8'));
  const fields = sources.filter(hasQuestions).flatMap(listFields);

  return {
    answers: defineTarget(
      fields,
      ({ spec }) => mutateText(spec.expected).map((given) => ({ spec, given })),
      ({ spec, given }) => {
        checkAnswer(spec, given);
        // An author may type the same text as the expected answer.
        checkAnswer({ ...spec, expected: given }, spec.expected);
      },
    ),
    working: defineTarget(
      fields.flatMap(({ spec, start }) => (start ? [{ spec, start }] : [])),
      ({ spec, start }) =>
        fc.tuple(mutateText(start), mutateText(spec.expected)).map((lines) => ({ spec, start, lines })),
      ({ spec, start, lines }) => {
        assert.equal(checkWorking({ lines, domain: spec.domain, final: true }).lines.length, lines.length);
        for (const line of lines) judgeLine({ spec, start, mistakes: [] }, [], line);
      },
    ),
    figures: defineTarget(
      [...getBodies('lesson'), ...getBodies('exercise')].flatMap((body) => body.match(FIGURE_BLOCK) ?? []),
      mutateText,
      checkRichText,
    ),
    'rich text': defineTarget(
      getBodies('lesson').flatMap((body) => body.replace(FIGURE_BLOCK, '').split('\n\n')),
      mutateText,
      checkRichText,
    ),
    drills: defineTarget(getBodies('drill'), mutateText, (body) => checkItemSource({ type: 'drill', body })),
    'item files': defineTarget(
      readFiles(items).flatMap((text) => text.split(/^(?====)/m)),
      mutateText,
      checkItemFile,
    ),
    'chapter files': defineTarget(readFiles(chapters), mutateText, (text) =>
      assertProblemsLocated(readChapterFile(text).problems, text),
    ),
  };
}
