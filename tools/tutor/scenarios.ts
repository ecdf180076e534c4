import { readFile } from 'node:fs/promises';
import { NOTHING_SHOWN } from '@cahier/core/tutor/situation';
import { createCompiler } from '@cahier/richtext/compile';
import { readCourse } from '@cahier/server/catalogue/read-course';
import { StartupError } from '@cahier/server/startup-error';
import { type Briefing, brief, type Vetting, vet } from '@cahier/server/tutor/briefing';
import { parse } from 'yaml';
import { z } from 'zod';

/** A student's state on one question of an exercise. The solutions of the earlier questions count as revealed. */
export const scenarioSchema = z.strictObject({
  exercise: z.string(),
  /** Required for a drill. */
  seed: z.int().nonnegative().optional(),
  /** One-based. */
  question: z.int().positive().default(1),
  message: z.string().default('Je bloque.'),
  /** The student's working, in the first field. */
  lines: z.array(z.coerce.string()).default([]),
  stepsShown: z.int().nonnegative().default(0),
});
export type Scenario = z.infer<typeof scenarioSchema>;

export interface ScenarioContext {
  briefing: Briefing;
  vetReply: (reply: string) => Vetting;
}

/** Reads the YAML list of scenarios in `filePath`, and builds the prompt and the guard of each as the server does. */
export async function loadScenarios<Entry extends Scenario>(
  filePath: string,
  schema: z.ZodType<Entry>,
  courseDirectory: string,
): Promise<(Entry & ScenarioContext)[]> {
  const scenarios = await parseFile(filePath, z.array(schema).min(1));
  const { chapters } = await readCourse(courseDirectory);
  const items = chapters.flatMap((chapter) =>
    chapter.items.map(({ source }) => ({ source, grade: chapter.source.grade })),
  );
  const compile = createCompiler();

  return scenarios.map((scenario) => {
    const { exercise, seed, question, message, lines, stepsShown } = scenario;
    const earlierWork = Array.from({ length: question - 1 }, () => ({ ...NOTHING_SHOWN, stepsShown: Infinity }));
    const work = [...earlierWork, { ...NOTHING_SHOWN, lines: [lines], stepsShown }];
    const asking = { seed, question: message, questionIndex: question - 1, work };
    const item = items.find(({ source }) => source.id === exercise);
    const briefing = item && brief({ ...item, asking, exchanges: [] }, compile);
    if (!briefing) throw new StartupError(`${filePath}: the course has no question ${question} in ${exercise}.`);
    return { ...scenario, briefing, vetReply: (reply: string) => vet(briefing.situation, reply, compile) };
  });
}

async function parseFile<Content>(filePath: string, schema: z.ZodType<Content>): Promise<Content> {
  try {
    return schema.parse(parse(await readFile(filePath, 'utf8')));
  } catch (error) {
    throw new StartupError(`${filePath}: ${error instanceof z.ZodError ? z.prettifyError(error) : String(error)}`);
  }
}
